import { useState } from 'react';
import { View } from 'react-native';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { FeatureRow } from '../FeatureRow';
import { Text } from '../Text';

const PAGE_SIZE = 10;

type Props = {
  entries: { text: string; candidateBirdIds: string[] }[];
  selectedBirdIds: string[];
  onToggle: (birdId: string) => void;
};

export function AmbiguousEntries({ entries, selectedBirdIds, onToggle }: Props) {
  const { t } = useTranslation();
  const { getBirdName } = useCatalog();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <Card>
      <FeatureRow
        icon="question"
        title={`${t('paste.ambiguous')} · ${entries.length}`}
        text={t('paste.ambiguousHint')}
      />
      {entries.slice(0, visibleCount).map(({ text, candidateBirdIds }, index) => (
        <View key={index}>
          <Text variant="bodyStrong">{text}</Text>
          <ChipRow>
            {candidateBirdIds.map((birdId) => (
              <Chip
                key={birdId}
                role="checkbox"
                label={getBirdName(birdId)}
                isSelected={selectedBirdIds.includes(birdId)}
                onPress={() => onToggle(birdId)}
              />
            ))}
          </ChipRow>
        </View>
      ))}
      {entries.length > visibleCount && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
