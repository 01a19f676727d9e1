import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { useColors } from '@/context/ThemeContext';
import { spacing } from '@/theme';
import { EmptyState } from './EmptyState';

/** Logs a render error and offers to mount the navigator again, which starts at Home. */
export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const { logError } = useStorage();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => logError('Render failed', error)}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { flexGrow: 1, padding: spacing.screen } });
