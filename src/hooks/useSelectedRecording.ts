import { useState } from 'react';
import type { Bird, Recording } from '@/catalog/types';
import { useMixer } from '@/context/MixerContext';
import { useStoreSelector } from './useStore';

/** Returns the bird's recording that is playing, else the one selected last, else its first. */
export function useSelectedRecording(bird: Bird) {
  const mixer = useMixer();
  const [selectedId, setSelectedId] = useState(bird.recordings[0].id);
  const recordingId = useStoreSelector(mixer.soloRecording, (solo) =>
    solo?.birdId === bird.id ? solo.id : selectedId,
  );
  const recording = bird.recordings.find(({ id }) => id === recordingId) ?? bird.recordings[0];

  function playRecording(selected: Recording) {
    setSelectedId(selected.id);
    mixer.playSolo(selected);
  }

  return { recording, playRecording };
}
