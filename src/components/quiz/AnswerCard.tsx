import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bird, Recording } from '@/catalog/types';
import { useLanguage, useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useBirdPlayback } from '@/hooks/useBirdPlayback';
import type { AnswerOutcome } from '@/quiz/scoring';
import { radii, spacing, type ColorName } from '@/theme';
import { BirdImage } from '../bird/BirdImage';
import { BirdName } from '../bird/BirdName';
import { BirdThumbnail } from '../bird/BirdThumbnail';
import { Icon } from '../Icon';
import { PlayIndicator } from '../PlayIndicator';
import { Touchable } from '../Touchable';
import { OutcomeBadge } from './OutcomeBadge';
import type { CardLayout } from './roundLayout';

/** The first two apply before Check. */
export type AnswerState = 'unselected' | 'selected' | 'neutral' | AnswerOutcome;

const STATE_COLORS: Record<AnswerState, { fill: ColorName; border: ColorName; content: ColorName }> = {
  unselected: { fill: 'surface', border: 'surface', content: 'text' },
  selected: { fill: 'primary', border: 'primary', content: 'onFill' },
  neutral: { fill: 'surface', border: 'surface', content: 'text' },
  correct: { fill: 'correct', border: 'correct', content: 'onFill' },
  wrong: { fill: 'wrong', border: 'wrong', content: 'onFill' },
  missed: { fill: 'background', border: 'correct', content: 'text' },
};
/** From this width the label has room for larger text and an icon. */
const WIDE_LABEL_MIN_WIDTH = 156;

type Props = {
  bird: Bird;
  recording: Recording;
  state: AnswerState;
  layout: CardLayout;
  onToggle: (birdId: string) => void;
  onCheck: () => void;
};

/** Selects its bird before Check, and plays it afterwards. */
export const AnswerCard = memo(function AnswerCard({
  bird,
  recording,
  state,
  layout: { labelWidth, height, imageAspectRatio, thumbnailSize },
  onToggle,
  onCheck,
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = bird.names[useLanguage()];
  const { isPlaying, playbackLabel, togglePlayback } = useBirdPlayback(recording);
  const { fill, border, content } = STATE_COLORS[state];
  const isChecked = state !== 'unselected' && state !== 'selected';
  const outcome = isChecked && state !== 'neutral' ? state : null;
  const hasWideLabel = labelWidth >= WIDE_LABEL_MIN_WIDTH;

  const interactionProps = isChecked
    ? {
        label: outcome ? `${name}, ${t(`outcome.${outcome}`)}` : name,
        accessibilityHint: playbackLabel,
        // Android keeps the Check action if the prop is merely removed.
        accessibilityActions: [],
        onPress: togglePlayback,
      }
    : {
        label: name,
        'aria-selected': state === 'selected',
        accessibilityActions: [{ name: 'check', label: t('play.check') }],
        onAccessibilityAction: onCheck,
        onPress: () => onToggle(bird.id),
      };
  const cardStyle = {
    minHeight: height,
    backgroundColor: colors[fill],
    borderColor: colors[border],
  };

  return (
    <Touchable {...interactionProps} style={[styles.card, state === 'missed' && styles.missed, cardStyle]}>
      {imageAspectRatio !== undefined && (
        <View style={styles.image}>
          <BirdImage bird={bird} frameAspectRatio={imageAspectRatio} />
          {outcome && <OutcomeBadge outcome={outcome} isOnImage />}
        </View>
      )}
      <View style={[styles.label, hasWideLabel && styles.wideLabel]}>
        {thumbnailSize !== undefined && <BirdThumbnail bird={bird} size={thumbnailSize} />}
        <View style={styles.name}>
          <BirdName bird={bird} variant={hasWideLabel ? 'bodyStrong' : 'captionStrong'} color={content} />
          {outcome && !imageAspectRatio && <OutcomeBadge outcome={outcome} isOnImage={false} />}
        </View>
        {hasWideLabel && state !== 'unselected' && (
          <Icon name={isChecked ? 'volume-up' : 'check-circle'} color={content} />
        )}
      </View>

      {isPlaying && (
        <View style={styles.playIndicator}>
          <PlayIndicator isPlaying size={26} />
        </View>
      )}
    </Touchable>
  );
});

const BORDER_WIDTH = 3;
const INNER_RADIUS = radii.card - BORDER_WIDTH;

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.card, borderWidth: BORDER_WIDTH },
  missed: { borderStyle: 'dashed' },
  image: {
    flexGrow: 1,
    overflow: 'hidden',
    borderTopLeftRadius: INNER_RADIUS,
    borderTopRightRadius: INNER_RADIUS,
  },
  label: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  wideLabel: { paddingHorizontal: spacing.sm },
  name: { flex: 1 },
  playIndicator: { position: 'absolute', right: spacing.xs, bottom: 7 },
});
