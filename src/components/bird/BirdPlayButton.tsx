import type { Recording } from '@/catalog/types';
import { useBirdPlayback } from '@/hooks/useBirdPlayback';
import { PlayIndicator } from '../PlayIndicator';
import { Touchable } from '../Touchable';

export function BirdPlayButton({ recording, size = 56 }: { recording: Recording; size?: number }) {
  const { isPlaying, playbackLabel, togglePlayback } = useBirdPlayback(recording);
  return (
    <Touchable label={playbackLabel} onPress={togglePlayback}>
      <PlayIndicator isPlaying={isPlaying} size={size} />
    </Touchable>
  );
}
