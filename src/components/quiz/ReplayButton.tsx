import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useProgressDispatch } from '@/hooks/useProgress';
import { spacing } from '@/theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

/** `remainingCount` is `Infinity` for unlimited replays. */
export const ReplayButton = memo(function ReplayButton({ remainingCount }: { remainingCount: number }) {
  const { t } = useTranslation();
  const mixer = useMixer();
  const dispatch = useProgressDispatch();
  const isLimited = Number.isFinite(remainingCount);

  function replayMix() {
    mixer.restartMix();
    dispatch({ type: 'countReplay' });
  }

  return (
    <View>
      <IconButton
        label={isLimited ? t('play.replayLimited', { count: remainingCount }) : t('play.replay')}
        icon="redo"
        isDisabled={remainingCount <= 0}
        onPress={replayMix}
      />
      {isLimited && (
        <Text aria-hidden variant="captionStrong" color="textSecondary" isCentered style={styles.count}>
          {remainingCount}×
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ count: { marginTop: -spacing.md, pointerEvents: 'none' } });
