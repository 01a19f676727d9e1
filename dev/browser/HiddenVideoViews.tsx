import { createVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import type { MediaSource } from '@/audio/AudioPlayer';
import { useStore } from '@/hooks/useStore';
import { Store } from '@/state/Store';

const livePlayers = new Store<{ id: number; player: VideoPlayer }[]>([]);
let nextPlayerId = 0;

export function createBrowserPlayer(source: MediaSource): VideoPlayer {
  const player = createVideoPlayer(source);
  const entry = { id: nextPlayerId++, player };
  livePlayers.setState([...livePlayers.getState(), entry]);
  player.release = () => livePlayers.setState(livePlayers.getState().filter((other) => other !== entry));
  return player;
}

/** A browser rejects a play() that a pause() overtakes, and expo-video does not handle that promise. */
export function ignoreInterruptedPlay(): void {
  window.addEventListener('unhandledrejection', (event) => {
    const reason: unknown = event.reason;
    if (reason instanceof DOMException && reason.name === 'AbortError' && reason.message.includes('play()'))
      event.preventDefault();
  });
}

/** In a browser, expo-video plays only through a mounted view. */
export function HiddenVideoViews() {
  return (
    <div hidden>
      {useStore(livePlayers).map(({ id, player }) => (
        <VideoView key={id} player={player} nativeControls={false} />
      ))}
    </div>
  );
}
