import { useTranslation } from 'react-i18next';
import type { Bird } from '@/catalog/types';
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
