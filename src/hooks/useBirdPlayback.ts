import type { Recording } from '@/catalog/types';
import { useMixer } from '@/context/AudioContext';
import { useStoreSelector } from './useStore';

/** Plays `recording` alone. `isPlaying` is true for any recording of its bird. */
export function useBirdPlayback(recording: Recording) {
  const mixer = useMixer();
  const isPlaying = useStoreSelector(mixer.soloRecording, (solo) => solo?.birdId === recording.birdId);
  return { isPlaying, togglePlayback: () => mixer.toggleSolo(recording) };
}
