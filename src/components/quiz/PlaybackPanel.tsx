import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useLayout } from '@/hooks/useLayout';
import { useStore } from '@/hooks/useStore';
import { opacities, spacing } from '@/theme';
import { HeroCard } from '../Card';
import { PlayIndicator } from '../PlayIndicator';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { PanelSize } from './roundLayout';
import { SoundWave } from './SoundWave';

type Props = {
  title: string;
  subtitle: string;
  size: PanelSize;
  onTogglePlayback: () => void;
  isDisabled?: boolean;
  trailingAction?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function PlaybackPanel({
  title,
  subtitle,
  size,
  onTogglePlayback,
  isDisabled = false,
  trailingAction,
  style,
}: Props) {
  const { t } = useTranslation();
  const { isShort, isLargeText } = useLayout();
  const isPlaying = useStore(useMixer().mixStatus) === 'playing';
  const isStacked = size === 'large' || size === 'narrow';

  return (
    <HeroCard style={[styles.panel, style]}>
      <View style={[styles.controls, !isStacked && styles.row]}>
        <Touchable
          label={t(isPlaying ? 'audio.pause' : 'audio.play')}
          disabled={isDisabled}
          onPress={onTogglePlayback}
          style={isDisabled && styles.disabled}
        >
          <PlayIndicator isPlaying={isPlaying} playingIcon="pause" size={size === 'large' ? 120 : 56} />
        </Touchable>
        <View accessible style={isStacked ? styles.stackedText : styles.rowText}>
          {(size === 'large' || !isLargeText) && (
            <Text variant={isShort ? 'heading' : 'title'} isCentered={isStacked}>
              {title}
            </Text>
          )}
          <Text color="textSecondary" isCentered={isStacked}>
            {subtitle}
          </Text>
        </View>
        {trailingAction}
      </View>
      {(size === 'medium' || size === 'large') && <SoundWave isPlaying={isPlaying} />}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', padding: spacing.md },
  controls: { alignItems: 'center', gap: spacing.md },
  row: { flexDirection: 'row', marginRight: -spacing.sm },
  rowText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  disabled: { opacity: opacities.disabled },
});
