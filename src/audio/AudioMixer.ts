import type { Recording } from '@/catalog/types';
import { Store } from '@/state/Store';
import type { LogError } from '@/storage/errorLog';
import type { AudioPlayer } from './AudioPlayer';
import { PlayerGroup } from './PlayerGroup';

type MixerOptions = {
  createPlayer: (recording: Recording) => AudioPlayer;
  getVolume: () => number;
  logError: LogError;
  onPlay: () => void;
  onSoloError: () => void;
};

type MixRequest = {
  tracks: { recording: Recording; offsetSec: number }[];
  isLooping: boolean;
  onUnreadable: (birdId: string) => void;
};

/** A `stopped` mix has not started yet or has played to its end. */
type MixStatus = 'stopped' | 'playing' | 'paused';

/** Owns all sound: a solo recording and a mix of up to six recordings. The two never play together. */
export class AudioMixer {
  readonly soloRecording = new Store<Recording | null>(null);
  readonly soloPositionSec = new Store(0);
  readonly mixStatus = new Store<MixStatus>('stopped');
  private solo: PlayerGroup | null = null;
  private mix: PlayerGroup | null = null;
  private isAppActive = true;

  constructor(private readonly options: MixerOptions) {}

  playSolo(recording: Recording, offsetSec = 0): void {
    if (!this.isAppActive) return;
    this.pauseAll();
    this.solo = new PlayerGroup([{ player: this.options.createPlayer(recording), offsetSec }], {
      onInterrupt: () => this.stopSolo(),
      onEnd: () => this.stopSolo(),
      onPosition: (positionSec) => this.soloPositionSec.setState(positionSec),
      onError: (_, error) => {
        this.stopSolo();
        this.logUnreadable(recording, error);
        this.options.onSoloError();
      },
    });
    this.startGroup(this.solo);
    this.soloRecording.setState(recording);
  }

  /** Stops the solo if it is any recording of the same bird; otherwise plays `recording`. */
  toggleSolo(recording: Recording): void {
    if (this.soloRecording.getState()?.birdId === recording.birdId) this.stopSolo();
    else this.playSolo(recording);
  }

  seekSolo(positionSec: number): void {
    this.solo?.seekTo(positionSec);
    this.soloPositionSec.setState(positionSec);
  }

  configureSolo({ isLooping, playbackRate }: { isLooping: boolean; playbackRate: number }): void {
    this.solo?.setLooping(isLooping);
    this.solo?.setPlaybackRate(playbackRate);
  }

  stopSolo(): void {
    if (!this.solo) return;
    this.solo.release();
    this.solo = null;
    this.soloRecording.setState(null);
  }

  /** Replaces the mix. It stays silent until `playMix`. */
  loadMix({ tracks, isLooping, onUnreadable }: MixRequest): void {
    this.releaseMix();
    const playerTracks = tracks.map(({ recording, offsetSec }) => ({
      player: this.options.createPlayer(recording),
      offsetSec,
    }));
    this.mix = new PlayerGroup(playerTracks, {
      onInterrupt: () => this.pauseAll(),
      onEnd: () => {
        this.mix?.pause();
        this.mix?.seekToOffsets();
        this.mixStatus.setState('stopped');
      },
      onError: (trackIndex, error) => {
        const track = tracks[trackIndex];
        if (!track) return;
        this.releaseMix();
        this.logUnreadable(track.recording, error);
        onUnreadable(track.recording.birdId);
      },
    });
    this.mix.setLooping(isLooping);
  }

  playMix(): void {
    if (!this.mix || !this.isAppActive) return;
    this.stopSolo();
    this.startGroup(this.mix);
    this.mixStatus.setState('playing');
  }

  toggleMix(): void {
    if (this.mixStatus.getState() === 'playing') this.pauseAll();
    else this.playMix();
  }

  restartMix(): void {
    this.mix?.seekToOffsets();
    this.playMix();
  }

  releaseMix(): void {
    this.mix?.release();
    this.mix = null;
    this.mixStatus.setState('stopped');
  }

  pauseAll(): void {
    this.stopSolo();
    if (this.mixStatus.getState() !== 'playing') return;
    this.mix?.pause();
    this.mixStatus.setState('paused');
  }

  /** expo-video pauses only players with a mounted view in the background, and these have none. */
  setAppActive(isAppActive: boolean): void {
    this.isAppActive = isAppActive;
    if (!isAppActive) this.pauseAll();
  }

  private startGroup(group: PlayerGroup): void {
    group.play(this.options.getVolume());
    this.options.onPlay();
  }

  private logUnreadable(recording: Recording, error: Error): void {
    this.options.logError(`Unreadable recording file=${recording.file}`, error);
  }
}
