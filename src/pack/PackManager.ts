import { Store } from '@/state/Store';
import type { AppStorage } from '@/storage/appStorage';
import { loadInstalledPack, removeStaleDirectories, type InstalledPack } from './installedPack';
import { installPack, type PackPointer } from './installPack';
import { fetchManifest } from './manifest';
import { PackError, toPackError, type PackErrorCode } from './packError';
import type { PackStore } from './packStore';

type DownloadState =
  | { status: 'idle' | 'checking' | 'upToDate' | 'installed' }
  | { status: 'downloading'; receivedBytes: number; totalBytes: number }
  | { status: 'failed'; errorCode: Exclude<PackErrorCode, 'cancelled'> };

/** Holds the installed pack and the running download, independently of the visible screen. */
export class PackManager {
  readonly installedPack = new Store<InstalledPack | null>(null);
  readonly download = new Store<DownloadState>({ status: 'idle' });
  private abortController: AbortController | null = null;

  constructor(
    private readonly store: PackStore,
    private readonly storage: Pick<AppStorage, 'settings' | 'logError'>,
  ) {}

  /** Loads the pack that the settings point to and removes what interrupted downloads left behind. */
  async loadPack(): Promise<void> {
    const { settings, logError } = this.storage;
    // Unreadable settings hide the pointer, and the installed pack would be removed as stale.
    if (settings.status.getState() === 'readFailed') return;
    const { packDirectoryName } = settings.getState();
    try {
      if (packDirectoryName)
        this.installedPack.setState(await loadInstalledPack(this.store, packDirectoryName));
      await removeStaleDirectories(this.store, packDirectoryName);
    } catch (error) {
      logError(`Failed to load packDirectoryName=${packDirectoryName}`, error);
    }
  }

  /** Downloads the pack unless the installed one is complete and current. Ignored while a download runs. */
  async updatePack(packUrl: string, installId: string): Promise<void> {
    if (this.abortController) return;
    this.abortController = new AbortController();
    this.download.setState({ status: 'checking' });
    try {
      this.download.setState({
        status: await this.runUpdate(packUrl, installId, this.abortController.signal),
      });
    } catch (error) {
      const { code } = toPackError(error, 'storage');
      if (code !== 'cancelled') this.storage.logError('Failed to download the content pack', error);
      this.download.setState(
        code === 'cancelled' ? { status: 'idle' } : { status: 'failed', errorCode: code },
      );
    } finally {
      this.abortController = null;
    }
  }

  cancelDownload(): void {
    this.abortController?.abort();
  }

  private async runUpdate(
    packUrl: string,
    installId: string,
    signal: AbortSignal,
  ): Promise<'upToDate' | 'installed'> {
    if (this.storage.settings.status.getState() === 'readFailed') {
      throw new PackError(
        'storage',
        'The pack pointer cannot be saved while settings have status=readFailed',
      );
    }
    const request = { store: this.store, packUrl, signal };
    const manifest = await fetchManifest(request);
    const isComplete = this.installedPack.getState()?.missingFiles.size === 0;
    if (isComplete && manifest.contentVersion <= this.storage.settings.getState().contentVersion)
      return 'upToDate';

    await installPack({
      ...request,
      manifest,
      installId,
      onProgress: (progress) => this.download.setState({ status: 'downloading', ...progress }),
      savePointer: (pointer) => this.activatePack(pointer),
      onCleanupError: (error) => this.storage.logError('Failed to delete a pack directory', error),
    });
    return 'installed';
  }

  private async activatePack({ contentVersion, directoryName }: PackPointer): Promise<void> {
    const pack = await loadInstalledPack(this.store, directoryName);
    const { settings } = this.storage;
    const previous = settings.getState();
    settings.setState({ ...previous, contentVersion, packDirectoryName: directoryName });
    if (!(await settings.save())) {
      settings.update((current) => ({
        ...current,
        contentVersion: previous.contentVersion,
        packDirectoryName: previous.packDirectoryName,
      }));
      throw new PackError('storage', `Failed to save the pointer to directoryName=${directoryName}`);
    }
    this.installedPack.setState(pack);
  }
}
