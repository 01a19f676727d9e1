import { useEffect } from 'react';
import type { Bird } from '@/catalog/types';
import { useMixer } from '@/context/MixerContext';
import { useServices } from '@/context/ServicesContext';
import { useLayout } from '@/hooks/useLayout';
import { useSelectedRecording } from '@/hooks/useSelectedRecording';
import { BirdImageCard } from '../bird/BirdImageCard';
import { Columns } from '../Columns';
import { RecordingCard } from '../detail/RecordingCard';
import { SongDescription } from '../detail/SongDescription';

export function BirdIntroduction({ bird, shouldAutoplay }: { bird: Bird; shouldAutoplay: boolean }) {
  const { isLargeText } = useLayout();
  const mixer = useMixer();
  const { screenReader } = useServices();
  const { recording, playRecording } = useSelectedRecording(bird);

  useEffect(() => {
    if (shouldAutoplay && !screenReader.isEnabled.getState()) mixer.playSolo(bird.recordings[0]);
  }, [bird, shouldAutoplay, mixer, screenReader]);

  return (
    <Columns
      isCentered
      first={
        <BirdImageCard bird={bird} recording={recording} nameVariant={isLargeText ? 'bodyStrong' : 'title'} />
      }
      second={
        <>
          <SongDescription bird={bird} />
          <RecordingCard bird={bird} recording={recording} onSelect={playRecording} />
        </>
      }
    />
  );
}
