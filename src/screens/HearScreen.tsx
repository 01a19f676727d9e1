import { startTransition, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BirdDetailPane } from '@/components/detail/BirdDetailPane';
import { HearList } from '@/components/hear/HearList';
import { Screen } from '@/components/Screen';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { ScreenProps } from '@/navigation/routes';

const MAX_LIST_WIDTH = 400;

export function HearScreen({ navigation }: ScreenProps<'Hear'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const mixer = useMixer();
  const { birds, birdsById } = useCatalog();
  const { width, isWide, fontScale } = useLayout();
  const [selectedBirdId, setSelectedBirdId] = useState('');
  const selectedBird = birdsById.get(selectedBirdId) ?? birds[0];
  const listWidth = Math.min(MAX_LIST_WIDTH * fontScale, width * 0.44);

  // As a transition, rendering the detail pane does not delay the sound.
  const selectBird = useCallback((birdId: string) => startTransition(() => setSelectedBirdId(birdId)), []);
  const openDetail = useStableCallback((birdId: string) => {
    if (isWide) selectBird(birdId);
    else navigation.navigate('BirdDetail', { birdId });
  });

  return (
    <Screen
      title={t('hear.title')}
      layout="custom"
      onMagicTap={() => selectedBird && mixer.toggleSolo(selectedBird.recordings[0])}
    >
      <View style={styles.panes}>
        <View
          style={
            isWide ? [styles.listPane, { width: listWidth, borderColor: colors.surfaceStrong }] : styles.fill
          }
        >
          <HearList
            selectedBirdId={isWide ? selectedBird?.id : undefined}
            onSelect={selectBird}
            onOpenDetail={openDetail}
          />
        </View>
        {isWide && selectedBird && (
          <View style={styles.fill}>
            <BirdDetailPane bird={selectedBird} width={width - listWidth} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightWidth: 1 },
  fill: { flex: 1 },
});
