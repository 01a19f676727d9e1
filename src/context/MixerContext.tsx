import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { AudioMixer } from '@/audio/AudioMixer';
import { useMediaSource } from '@/hooks/useMediaSource';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToast } from '@/hooks/useToast';
import { createRequiredContext } from './createRequiredContext';
import { useTranslation } from './LanguageContext';
import { useServices } from './ServicesContext';
import { useStorage } from './StorageContext';

const [MixerContext, useMixer] = createRequiredContext<AudioMixer>('MixerContext');
export { useMixer };

export function MixerProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { createPlayer } = useServices();
  const { settings, logError } = useStorage();
  const getMediaSource = useMediaSource();
  const showToast = useToast();

  const onSoloError = useStableCallback(() => showToast(t('audio.unreadable')));
  const onPlay = useStableCallback(() => {
    const { volume, headphoneNoticeShown } = settings.getState();
    if (volume === 0) {
      showToast(t('audio.muted'));
    } else if (!headphoneNoticeShown) {
      showToast(t('audio.headphoneNotice'));
      settings.update((current) => ({ ...current, headphoneNoticeShown: true }));
    }
  });

  const [mixer] = useState(
    () =>
      new AudioMixer({
        createPlayer: (recording) => createPlayer(getMediaSource(recording.file)),
        getVolume: () => settings.getState().volume,
        logError,
        onPlay,
        onSoloError,
      }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      mixer.setAppActive(state === 'active'),
    );
    return () => {
      subscription.remove();
      mixer.pauseAll();
    };
  }, [mixer]);

  return <MixerContext value={mixer}>{children}</MixerContext>;
}
