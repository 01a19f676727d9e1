import { Card } from '@/components/Card';
import { DeleteButton } from '@/components/DeleteButton';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { useStore } from '@/hooks/useStore';

export function ErrorLogScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { errorLog } = useStorage();
  const entries = useStore(errorLog);

  const clearButton = (
    <DeleteButton
      label={t('errorLog.clear')}
      title={t('errorLog.clearTitle')}
      message={t('errorLog.clearMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => errorLog.update(() => [])}
    />
  );
  return (
    <Screen title={t('errorLog.title')} layout="custom" headerAction={entries.length > 0 && clearButton}>
      <List
        variant="cards"
        data={entries}
        renderItem={({ item }) => (
          <Card accessible>
            <Text variant="captionStrong" color="textSecondary">
              {new Date(item.loggedAt).toLocaleString(language)}
            </Text>
            <Text selectable variant="caption">
              {item.message}
            </Text>
          </Card>
        )}
        ListHeaderComponent={entries.length > 0 ? <Notice message={t('errorLog.hint')} /> : null}
        ListEmptyComponent={<EmptyState message={t('errorLog.empty')} />}
      />
    </Screen>
  );
}
