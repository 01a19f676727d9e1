import type { Recording } from '@/catalog/types';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useStoreSelector } from './useStore';

/** Plays `recording` alone. `isPlaying` is true for any recording of its bird. */
export function useBirdPlayback(recording: Recording) {
  const { t } = useTranslation();
  const name = useCatalog().getBirdName(recording.birdId);
  const mixer = useMixer();
  const isPlaying = useStoreSelector(mixer.soloRecording, (solo) => solo?.birdId === recording.birdId);
  return {
    isPlaying,
    playbackLabel: t(isPlaying ? 'audio.stopBird' : 'audio.playBird', { name }),
    togglePlayback: () => mixer.toggleSolo(recording),
  };
}
