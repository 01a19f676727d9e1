import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { MEDIA_INDEX_PATH } from '@/catalog/mediaIndex';
import { createExpoPackStore } from '@/pack/expoPackStore';
import { loadInstalledPack } from '@/pack/installedPack';
import { type InstallOptions, installPack, type PackPointer } from '@/pack/installPack';
import { listMediaPaths } from '@/pack/mediaFiles';
import type { PackStore } from '@/pack/packStore';
import { type PackServer, startPackServer } from '../../dev/packServer';
import { Directory, Paths } from './fakeExpoFileSystem';
import { createNodePackStore } from './nodePackStore';
import { buildManifest, buildPackFiles, buildPackMedia, type PackFiles, writePack } from './packBuilders';

jest.mock('expo-file-system', () => jest.requireActual<object>('./fakeExpoFileSystem'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, data: BufferSource) => crypto.subtle.digest(algorithm, data),
}));

export const STORE_TYPES = ['node', 'expo'] as const;
type StoreType = (typeof STORE_TYPES)[number];

export const PACK_MEDIA = buildPackMedia(['jay', 'wren']);
export const VERSION_1_FILES = buildPackFiles(PACK_MEDIA, 1);
export const VERSION_2_FILES = buildPackFiles(PACK_MEDIA, 2);

/** The real pack server, a store on a real temporary directory, and the saved pointer. */
export class PackFixture {
  pointer: PackPointer | null = null;
  store: PackStore;
  readonly packUrl: string;
  readonly storeDirectory: string;

  private constructor(
    private readonly storeType: StoreType,
    private readonly temporaryDirectory: string,
    readonly server: PackServer,
  ) {
    this.packUrl = `http://127.0.0.1:${server.port}/pack`;
    this.storeDirectory = join(temporaryDirectory, 'packs');
    this.store = this.createStore();
  }

  static async start(storeType: StoreType): Promise<PackFixture> {
    const temporaryDirectory = fs.mkdtempSync(join(tmpdir(), 'pirol-pack-'));
    Paths.document = new Directory(pathToFileURL(temporaryDirectory).href);
    Paths.availableDiskSpace = 10_000_000_000;
    const packDirectory = join(temporaryDirectory, 'host');
    const server = await startPackServer({ packDirectory, port: 0, host: '127.0.0.1' });
    return new PackFixture(storeType, temporaryDirectory, server);
  }

  /** Returns another store on the same directory, as a new process would create. */
  createStore(): PackStore {
    return this.storeType === 'expo' ? createExpoPackStore() : createNodePackStore(this.storeDirectory);
  }

  publishPack(files: PackFiles, contentVersion: number): void {
    writePack(join(this.temporaryDirectory, 'host'), files, contentVersion);
  }

  /** Publishes the pack and installs it, by default with the installId 'a'. */
  installPack(files: PackFiles, contentVersion: number, overrides?: Partial<InstallOptions>): Promise<void> {
    this.publishPack(files, contentVersion);
    return installPack({
      store: this.store,
      packUrl: this.packUrl,
      manifest: buildManifest(files, contentVersion),
      installId: 'a',
      signal: new AbortController().signal,
      onProgress: () => {},
      savePointer: async (pointer) => {
        this.pointer = pointer;
      },
      ...overrides,
    });
  }

  /** Reads every file of the pack that the pointer names, through its URI. Returns null without a pointer. */
  async readInstalledFiles(): Promise<PackFiles | null> {
    if (!this.pointer) return null;
    const { directoryName, media } = await loadInstalledPack(this.store, this.pointer.directoryName);
    const files: PackFiles = {};
    for (const path of [MEDIA_INDEX_PATH, ...listMediaPaths(media)]) {
      files[path] = fs.readFileSync(fileURLToPath(this.store.getFileUri(directoryName, path)), 'utf8');
    }
    return files;
  }

  /** Deletes a file or directory without using the store. `path` is relative to the store's root. */
  deletePath(path: string): void {
    fs.rmSync(join(this.storeDirectory, path), { recursive: true });
  }

  async close(): Promise<void> {
    await this.server.close();
    fs.rmSync(this.temporaryDirectory, { recursive: true });
  }
}

/** Fakes `setTimeout` and `Date`, and keeps the scheduling functions that the pack server needs. */
export function enableFakeTimeouts(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
