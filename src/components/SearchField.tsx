import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useLayout } from '@/hooks/useLayout';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 100;

type Props = { query: string; resultCount: number; onChange: (query: string) => void };

export function SearchField({ query, resultCount, onChange }: Props) {
  const { t } = useTranslation();
  const { birds } = useCatalog();
  const { screenReader } = useServices();
  const { isLargeText } = useLayout();
  const label = t('search.label', { count: birds.length });
  return (
    <TextField
      role="searchbox"
      icon="search"
      label={label}
      placeholder={isLargeText ? t('search.shortLabel') : label}
      value={query}
      maxLength={MAX_QUERY_LENGTH}
      onChangeText={onChange}
      onSubmitEditing={() => screenReader.announce(t('common.birdCount', { count: resultCount }))}
      autoCapitalize="none"
      enterKeyHint="search"
      trailingAction={
        query !== '' && (
          <IconButton
            label={t('search.clear')}
            icon="times-circle"
            color="textSecondary"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
