import { useIsFocused } from '@react-navigation/native';
import { memo, useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStore } from '@/hooks/useStore';
import { spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Row, RowContent } from './Row';

const RETRY_INTERVAL_MS = 10_000;

/** Shown below the header for as long as changes are not being saved. */
export const StorageBanner = memo(function StorageBanner() {
  const { settings, progress, lists } = useStorage();
  const statuses = [useStore(settings.status), useStore(progress.status), useStore(lists.status)];
  if (statuses.includes('writeFailed')) return <FailureBanner status="writeFailed" />;
  return statuses.includes('readFailed') ? <FailureBanner status="readFailed" /> : null;
});

function FailureBanner({ status }: { status: 'writeFailed' | 'readFailed' }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const { settings, progress, lists } = useStorage();
  const message = t(`storage.${status}`);
  const retryWrites = useCallback(
    () => [settings, progress, lists].forEach((document) => void document.save()),
    [settings, progress, lists],
  );

  useAnnouncement(message);
  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(retryWrites, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isFocused, retryWrites]);

  return (
    <Row style={[styles.banner, { backgroundColor: colors.surface }]}>
      <RowContent>
        <Notice isError message={message} />
      </RowContent>
      {status === 'writeFailed' && <IconButton label={t('common.retry')} icon="redo" onPress={retryWrites} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
