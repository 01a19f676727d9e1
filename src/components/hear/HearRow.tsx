import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useBirdPlayback } from '@/hooks/useBirdPlayback';
import { spacing } from '@/theme';
import { BirdNames } from '../bird/BirdName';
import { BirdThumbnail } from '../bird/BirdThumbnail';
import { IconButton } from '../IconButton';
import { PlayIndicator } from '../PlayIndicator';
import { RowContent } from '../Row';
import { Touchable } from '../Touchable';

type Props = {
  bird: Bird;
  /** The bird is shown in the detail pane beside the list. */
  isSelected: boolean;
  onSelect: (birdId: string) => void;
  onOpenDetail: (birdId: string) => void;
};

export const HearRow = memo(function HearRow({ bird, isSelected, onSelect, onOpenDetail }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = bird.names[useLanguage()];
  const { isPlaying, playbackLabel, togglePlayback } = useBirdPlayback(bird.recordings[0]);
  const idleColor = isSelected ? colors.surface : colors.background;

  return (
    <View
      style={[
        styles.row,
        { backgroundColor: isPlaying ? colors.surfaceStrong : idleColor, borderColor: colors.surface },
      ]}
    >
      <Touchable
        label={playbackLabel}
        onPress={() => {
          togglePlayback();
          onSelect(bird.id);
        }}
        onLongPress={() => onOpenDetail(bird.id)}
        style={styles.main}
      >
        <View>
          <BirdThumbnail bird={bird} />
          {isPlaying && (
            <View style={styles.indicator}>
              <PlayIndicator isPlaying size={28} />
            </View>
          )}
        </View>
        <RowContent>
          <BirdNames bird={bird} />
        </RowContent>
      </Touchable>
      <IconButton
        label={t('detail.open', { name })}
        icon="info-circle"
        color="primary"
        onPress={() => onOpenDetail(bird.id)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm, borderBottomWidth: 1 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.screen,
    paddingVertical: spacing.sm,
  },
  // On the thumbnail's corner, so that a long name does not reflow when it starts playing.
  indicator: { position: 'absolute', right: -6, bottom: -2 },
});
