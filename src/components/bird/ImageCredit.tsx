import type { Bird } from '@/catalog/types';
import { useTranslation } from '@/context/LanguageContext';
import { formatImageCredit } from '@/i18n/credits';
import { Text } from '../Text';

export function ImageCredit({ bird }: { bird: Bird }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary">
      {formatImageCredit(bird, t)}
    </Text>
  );
}
