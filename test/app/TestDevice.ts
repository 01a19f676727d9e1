import seedrandom from 'seedrandom';
import type { MediaSource } from '@/audio/AudioPlayer';
import type { RecordingEntry } from '@/catalog/mediaIndex';
import type { Progress } from '@/quiz/progress';
import type { QuizRound } from '@/quiz/session';
import type { AppServices } from '@/services/AppServices';
import { WebArticleView } from '@/services/WebArticleView';
import { Store } from '@/state/Store';
import { DOCUMENTS } from '@/storage/appStorage';
import { bundledCatalog } from '../../generated/catalog';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { FakePlayer } from '../fakes/FakePlayer';
import { FakePackStore } from '../pack/FakePackStore';
import { buildPackMedia } from '../pack/packBuilders';
import { parseStoredProgress, requireCurrentRound } from '../storedState';

// Jest gives every asset the same id, and tests must tell the recordings apart.
const assetIds = Object.fromEntries(
  Object.keys(bundledCatalog.assetIds).map((file, index) => [file, index + 1]),
);

export const TEST_CATALOG = { ...bundledCatalog, assetIds };
export const PRO_MEDIA = buildPackMedia(
  bundledCatalog.birds.filter((bird) => bird.edition === 'pro').map((bird) => bird.id),
);

/** A phone made of fakes. It outlives a rendered app, so rendering on it again is a restart. */
export class TestDevice {
  readonly keyValueStore = new FakeKeyValueStore();
  readonly billing = new FakeBilling();
  readonly packStore = new FakePackStore();
  readonly isScreenReaderEnabled = new Store(false);
  readonly announcements: string[] = [];
  readonly moveFocus = jest.fn();
  readonly unreadableBirdIds = new Set<string>();
  now = new Date(2027, 3, 10, 12);
  private readonly recordingsByPlayer = new Map<FakePlayer, RecordingEntry>();
  private readonly random = seedrandom('device');

  constructor() {
    this.packStore.publishPack(PRO_MEDIA, 1);
  }

  get livePlayers(): FakePlayer[] {
    return [...this.recordingsByPlayer.keys()].filter((player) => !player.isReleased);
  }

  get playingPlayers(): FakePlayer[] {
    return this.livePlayers.filter((player) => player.isPlaying);
  }

  get playingRecordings(): RecordingEntry[] {
    return this.playingPlayers.flatMap((player) => this.recordingsByPlayer.get(player) ?? []);
  }

  get playingBirdIds(): string[] {
    return this.playingRecordings.map((recording) => recording.birdId);
  }

  get storedProgress(): Progress {
    return parseStoredProgress(this.keyValueStore.values.get(DOCUMENTS.progress.key));
  }

  get storedRound(): QuizRound {
    return requireCurrentRound(this.storedProgress);
  }

  createServices(): AppServices {
    return {
      bundledCatalog: TEST_CATALOG,
      keyValueStore: this.keyValueStore,
      billing: this.billing,
      packUrl: 'https://content.test/pack',
      packStore: this.packStore,
      createPlayer: (source) => this.createPlayer(source),
      ArticleView: WebArticleView,
      screenReader: {
        isEnabled: this.isScreenReaderEnabled,
        announce: (message) => this.announcements.push(message),
        moveFocus: this.moveFocus,
      },
      getNow: () => this.now,
      random: this.random,
    };
  }

  private createPlayer(source: MediaSource): FakePlayer {
    const recording = [...bundledCatalog.media.recordings, ...PRO_MEDIA.recordings].find(
      ({ file }) => assetIds[file] === source || String(source).endsWith(file),
    );
    if (!recording) throw new Error(`No recording for source=${source}`);
    const player = new FakePlayer(this.unreadableBirdIds.has(recording.birdId) ? 'error' : 'ready');
    this.recordingsByPlayer.set(player, recording);
    return player;
  }
}
