import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Bird } from '@/catalog/types';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import { formatImageCredit, formatRecordingCredit } from '@/i18n/credits';
import { radii, spacing } from '@/theme';
import { BirdNames } from '../bird/BirdName';
import { BirdPlayButton } from '../bird/BirdPlayButton';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';

type Props = {
  bird: Bird;
  positionText: string;
  isCaptionVisible: boolean;
  onPrevious: () => void;
  onNext: () => void;
};

/** Floats above the pager, and lets touches between its parts through. */
export function GalleryControls({ bird, positionText, isCaptionVisible, onPrevious, onNext }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = bird.names[useLanguage()];
  const { isLandscape, isShort, isLargeText } = useLayout();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const scrimStyle = { backgroundColor: useColors().scrim };

  return (
    <View style={[styles.overlay, { top, right, bottom, left }]}>
      <Row style={styles.topRow}>
        <IconButton label={t('common.close')} icon="times" fill="scrim" onPress={() => navigation.goBack()} />
        <Text aria-hidden variant="bodyStrong" style={[styles.position, scrimStyle]}>
          {positionText}
        </Text>
        <IconButton
          label={t('detail.open', { name })}
          icon="info"
          fill="scrim"
          onPress={() => navigation.navigate('BirdDetail', { birdId: bird.id })}
        />
      </Row>
      <View style={[styles.bottom, isLandscape && styles.landscapeBottom]}>
        {isCaptionVisible && (
          <View accessible style={[styles.caption, isLandscape && styles.landscapeCaption, scrimStyle]}>
            <BirdNames bird={bird} variant={isShort || isLargeText ? 'heading' : 'display'} />
            <Text variant="caption">{formatImageCredit(bird, t)}</Text>
            <Text variant="caption">{formatRecordingCredit(bird.recordings[0], t)}</Text>
          </View>
        )}
        <Row style={[styles.transport, isLandscape && styles.landscapeTransport, scrimStyle]}>
          <IconButton label={t('gallery.previous')} icon="chevron-left" onPress={onPrevious} />
          <BirdPlayButton recording={bird.recordings[0]} />
          <IconButton label={t('gallery.next')} icon="chevron-right" onPress={onNext} />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  topRow: { gap: spacing.sm, pointerEvents: 'box-none' },
  position: { marginLeft: 'auto', paddingHorizontal: spacing.lg, paddingVertical: 14, borderRadius: 24 },
  bottom: { gap: spacing.md, pointerEvents: 'box-none' },
  landscapeBottom: { flexDirection: 'row', alignItems: 'flex-end' },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  landscapeCaption: { flexShrink: 1 },
  transport: { alignSelf: 'center', padding: spacing.xs, borderRadius: radii.pill },
  landscapeTransport: { alignSelf: 'flex-end', marginLeft: 'auto' },
});
