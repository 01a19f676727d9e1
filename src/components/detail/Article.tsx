import { useEffect, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme';
import { EmptyState } from '../EmptyState';
import { Text } from '../Text';

/** The web view has no timeout of its own. */
const LOAD_TIMEOUT_MS = 20_000;

export function Article({ url }: { url: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { ArticleView } = useServices();
  const openUrl = useOpenUrl();
  const [isLoading, setIsLoading] = useState(true);
  // Separate from isLoading, because Android reports a load before the error of the same request.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useAnnouncement(errorMessage);

  useEffect(() => {
    if (!isLoading || errorMessage) return;
    const timer = setTimeout(() => setErrorMessage(t('wiki.offline')), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, errorMessage, t]);

  function retryLoad() {
    setErrorMessage(null);
    setIsLoading(true);
  }

  if (errorMessage) {
    return (
      <ScrollView contentContainerStyle={styles.error}>
        <EmptyState message={errorMessage} action={{ label: t('common.retry'), onPress: retryLoad }} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.article}>
      <ArticleView
        url={url}
        label={t('wiki.label')}
        onLoad={() => setIsLoading(false)}
        onNetworkError={() => setErrorMessage(t('wiki.offline'))}
        onHttpError={(statusCode) => setErrorMessage(t('wiki.httpError', { statusCode }))}
        onExternalLink={openUrl}
      />
      {isLoading && (
        <View style={[styles.loading, { backgroundColor: colors.background }]}>
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text color="textSecondary" isCentered>
            {t('wiki.loading')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  article: { flex: 1 },
  error: { flexGrow: 1, paddingHorizontal: spacing.sm },
  loading: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
