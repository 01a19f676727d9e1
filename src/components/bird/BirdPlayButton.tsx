import type { Recording } from '@/catalog/types';
import { useBirdPlayback } from '@/hooks/useBirdPlayback';
import { PlayIndicator } from '../PlayIndicator';
import { Touchable } from '../Touchable';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '@/context/CatalogContext';

export function BirdPlayButton({ recording, size = 56 }: { recording: Recording; size?: number }) {
  const { t } = useTranslation();
  const name = useCatalog().getBirdName(recording.birdId);
  const { isPlaying, togglePlayback } = useBirdPlayback(recording);
  return (
    <Touchable label={t(isPlaying ? 'audio.stopBird' : 'audio.playBird', { name })} onPress={togglePlayback}>
      <PlayIndicator isPlaying={isPlaying} size={size} />
    </Touchable>
  );
}
