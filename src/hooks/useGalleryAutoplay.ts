import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Bird } from '@/catalog/types';
import { useMixer } from '@/context/MixerContext';
import { useServices } from '@/context/ServicesContext';
import { useSetting } from './useSetting';

/** Leaves a screen reader time to speak the bird's name. */
const SPOKEN_NAME_DELAY_MS = 2500;

/** Stops the previous page's bird and, with auto-play on, plays `bird`. */
export function useGalleryAutoplay(bird: Bird | undefined): void {
  const navigation = useNavigation();
  const mixer = useMixer();
  const { screenReader } = useServices();
  const [shouldAutoplay] = useSetting('galleryAutoplay');

  useEffect(() => {
    mixer.stopSolo();
    if (!bird || !shouldAutoplay) return;
    if (!screenReader.isEnabled.getState()) {
      mixer.playSolo(bird.recordings[0]);
      return;
    }

    const timer = setTimeout(() => {
      if (navigation.isFocused()) mixer.playSolo(bird.recordings[0]);
    }, SPOKEN_NAME_DELAY_MS);
    // Pressing Play during the delay replaces the auto-play.
    const unsubscribe = mixer.soloRecording.subscribe(() => clearTimeout(timer));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [bird, shouldAutoplay, mixer, screenReader, navigation]);
}
