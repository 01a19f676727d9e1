import type { AudioPlayer } from './AudioPlayer';

const LOAD_TIMEOUT_MS = 8000;
/** A player also reports a short pause while it buffers, seeks or, on iOS, loops. */
const INTERRUPTION_DEBOUNCE_MS = 300;
export const POSITION_INTERVAL_SEC = 0.25;

type Track = { player: AudioPlayer; offsetSec: number };

type PlayerGroupListeners = {
  /** The system paused a player, for a phone call or unplugged headphones. */
  onInterrupt(): void;
  onEnd(): void;
  onError(trackIndex: number, error: Error): void;
  onPosition?(positionSec: number): void;
};

/** Players that start, pause and are released together. */
export class PlayerGroup {
  private readonly loadTimers = new Map<AudioPlayer, ReturnType<typeof setTimeout>>();
  private readonly interruptionTimers = new Map<AudioPlayer, ReturnType<typeof setTimeout>>();
  private readonly subscriptions: { remove(): void }[] = [];
  private isPlayRequested = false;
  private isLooping = false;
  private playbackRate = 1;

  constructor(
    private tracks: Track[],
    private readonly listeners: PlayerGroupListeners,
  ) {
    tracks.forEach((track, trackIndex) => {
      // iOS defaults to 'doNotMix', and Android ignores phone calls in 'mixWithOthers'.
      track.player.audioMixingMode = 'auto';
      track.player.keepScreenOnWhilePlaying = false;
      track.player.preservesPitch = true;
      this.observeLoading(track, trackIndex);
      this.observePlayback(track.player);
    });
  }

  /** Starts all players in one tick, as soon as all are ready. */
  play(volume: number): void {
    // Assigned before every play, because ducking on Android overwrites a player's volume.
    this.setVolume(volume);
    this.isPlayRequested = true;
    this.startIfReady();
  }

  pause(): void {
    this.isPlayRequested = false;
    this.interruptionTimers.forEach((timer) => clearTimeout(timer));
    for (const { player } of this.tracks) player.pause();
  }

  seekTo(positionSec: number): void {
    for (const { player } of this.tracks) player.currentTime = positionSec;
  }

  seekToOffsets(): void {
    for (const { player, offsetSec } of this.tracks) player.currentTime = offsetSec;
  }

  setVolume(volume: number): void {
    for (const { player } of this.tracks) player.volume = volume / Math.sqrt(this.tracks.length);
  }

  setLooping(isLooping: boolean): void {
    this.isLooping = isLooping;
    for (const { player } of this.tracks) player.loop = isLooping;
  }

  setPlaybackRate(playbackRate: number): void {
    this.playbackRate = playbackRate;
    this.startIfReady();
  }

  release(): void {
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.loadTimers.forEach((timer) => clearTimeout(timer));
    this.pause();
    for (const { player } of this.tracks) {
      player.timeUpdateEventInterval = 0;
      player.release();
    }
    this.tracks = [];
  }

  private startIfReady(): void {
    if (!this.isPlayRequested || this.loadTimers.size > 0) return;
    for (const { player } of this.tracks) {
      // Assigned only here, because on iOS the assignment itself starts playback.
      player.playbackRate = this.playbackRate;
      player.play();
      if (this.listeners.onPosition) player.timeUpdateEventInterval = POSITION_INTERVAL_SEC;
    }
  }

  private observeLoading({ player, offsetSec }: Track, trackIndex: number): void {
    const reportError = (message: string) => this.listeners.onError(trackIndex, new Error(message));
    // iOS can stay in 'loading' without ever reporting an error.
    const loadTimer = setTimeout(
      () => reportError(`Not ready after timeoutMs=${LOAD_TIMEOUT_MS}`),
      LOAD_TIMEOUT_MS,
    );
    this.loadTimers.set(player, loadTimer);
    this.subscriptions.push(
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'error') reportError(error?.message ?? 'Player reported status=error');
        // 'readyToPlay' is reported again after each seek.
        if (status !== 'readyToPlay' || !this.loadTimers.has(player)) return;
        clearTimeout(loadTimer);
        this.loadTimers.delete(player);
        if (offsetSec > 0) player.currentTime = offsetSec;
        this.startIfReady();
      }),
    );
  }

  private observePlayback(player: AudioPlayer): void {
    let isBuffering = false;
    const scheduleInterruption = () => {
      const timer = setTimeout(() => {
        if (isBuffering) scheduleInterruption();
        else this.listeners.onInterrupt();
      }, INTERRUPTION_DEBOUNCE_MS);
      this.interruptionTimers.set(player, timer);
    };

    this.subscriptions.push(
      player.addListener('statusChange', ({ status }) => {
        isBuffering = status === 'loading';
      }),
      player.addListener('playingChange', ({ isPlaying }) => {
        clearTimeout(this.interruptionTimers.get(player));
        // A headset button reaches one player only.
        if (isPlaying && !this.isPlayRequested) player.pause();
        if (!isPlaying && this.isPlayRequested) scheduleInterruption();
      }),
      // Native players also report the end of each loop.
      player.addListener('playToEnd', () => {
        if (!this.isLooping) this.listeners.onEnd();
      }),
      player.addListener('timeUpdate', ({ currentTime }) => this.listeners.onPosition?.(currentTime)),
    );
  }
}
