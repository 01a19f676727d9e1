import { useTranslation } from '@/context/LanguageContext';
import { useLayout } from '@/hooks/useLayout';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

/** Omitted for large text, because its callers also show both counts as text. */
export function MasteryRing({ masteredCount, birdCount }: { masteredCount: number; birdCount: number }) {
  const { t } = useTranslation();
  if (useLayout().isLargeText) return null;
  return (
    <ProgressRing
      size={68}
      fraction={masteredCount / Math.max(1, birdCount)}
      label={t('mastery.summary', { count: masteredCount, total: birdCount })}
    >
      <Text variant="title">{masteredCount}</Text>
    </ProgressRing>
  );
}
