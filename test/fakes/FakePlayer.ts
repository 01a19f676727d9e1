import { EventEmitter } from 'node:events';
import type { AudioPlayer, AudioPlayerEvents } from '@/audio/AudioPlayer';

export const LOAD_DELAY_MS = 20;

type LoadResult = 'ready' | 'error' | 'stall';

/** Behaves as expo-video's player does: it loads asynchronously, reports errors by event, and throws after release. */
export class FakePlayer implements AudioPlayer {
  volume = 1;
  loop = false;
  currentTime = 0;
  playbackRate = 1;
  preservesPitch = true;
  audioMixingMode: AudioPlayer['audioMixingMode'] = 'doNotMix';
  keepScreenOnWhilePlaying = true;
  timeUpdateEventInterval = 0;

  isPlaying = false;
  isReleased = false;
  private isReady = false;
  private isPlayRequested = false;
  private readonly emitter = new EventEmitter();
  private readonly loadTimer: ReturnType<typeof setTimeout>;

  constructor(loadResult: LoadResult = 'ready') {
    this.loadTimer = setTimeout(() => this.finishLoading(loadResult), LOAD_DELAY_MS);
  }

  addListener<Name extends keyof AudioPlayerEvents>(name: Name, listener: AudioPlayerEvents[Name]) {
    this.emitter.on(name, listener);
    return { remove: () => void this.emitter.off(name, listener) };
  }

  play(): void {
    this.requestPlayback(true);
  }

  /** Called by a test, it is the system's pause for a phone call or unplugged headphones. */
  pause(): void {
    this.requestPlayback(false);
  }

  release(): void {
    if (this.isReleased || this.isPlaying) {
      throw new Error(`release() called with isReleased=${this.isReleased}, isPlaying=${this.isPlaying}`);
    }
    clearTimeout(this.loadTimer);
    this.isReleased = true;
    // Assigning a property now throws too.
    Object.freeze(this);
  }

  finishLoading(result: LoadResult): void {
    if (result === 'error')
      this.emitter.emit('statusChange', { status: 'error', error: { message: 'Source error' } });
    if (result !== 'ready') return;
    this.isReady = true;
    this.requestPlayback(this.isPlayRequested);
    this.emitter.emit('statusChange', { status: 'readyToPlay' });
  }

  startBuffering(): void {
    this.isReady = false;
    this.requestPlayback(this.isPlayRequested);
    this.emitter.emit('statusChange', { status: 'loading' });
  }

  advanceTo(currentTime: number): void {
    this.currentTime = currentTime;
    if (this.timeUpdateEventInterval > 0) this.emitter.emit('timeUpdate', { currentTime });
  }

  /** As on iOS, a looping player also reports a pause and the end before it starts again. */
  playToEnd(): void {
    this.pause();
    this.emitter.emit('playToEnd');
    if (this.loop) this.play();
  }

  private requestPlayback(isPlayRequested: boolean): void {
    if (this.isReleased) throw new Error('Player used after release()');
    this.isPlayRequested = isPlayRequested;
    const isPlaying = isPlayRequested && this.isReady;
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    this.emitter.emit('playingChange', { isPlaying });
  }
}
