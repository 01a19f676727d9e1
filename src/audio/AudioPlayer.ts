import type { VideoPlayer, VideoPlayerEvents } from 'expo-video';

/** A Metro asset id or a file URI. */
export type MediaSource = number | string;

export type AudioPlayerEvents = Pick<
  VideoPlayerEvents,
  'statusChange' | 'playingChange' | 'playToEnd' | 'timeUpdate'
>;

/** The part of expo-video's player that the app uses. */
export type AudioPlayer = Pick<
  VideoPlayer,
  | 'play'
  | 'pause'
  | 'release'
  | 'volume'
  | 'loop'
  | 'currentTime'
  | 'playbackRate'
  | 'preservesPitch'
  | 'audioMixingMode'
  | 'keepScreenOnWhilePlaying'
  | 'timeUpdateEventInterval'
> & {
  addListener<Name extends keyof AudioPlayerEvents>(
    name: Name,
    listener: AudioPlayerEvents[Name],
  ): { remove(): void };
};

export type CreatePlayer = (source: MediaSource) => AudioPlayer;
