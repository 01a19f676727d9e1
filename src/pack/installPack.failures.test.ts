import { buildPackMedia } from '../../test/pack/packBuilders';
import {
  enableFakeTimeouts,
  PackFixture,
  STORE_TYPES,
  VERSION_1_FILES,
  VERSION_2_FILES,
} from '../../test/pack/packFixture';
import type { DownloadProgress } from './downloadFiles';
import { PackError, type PackErrorCode } from './packError';

describe.each(STORE_TYPES)('a failed update with the %s store', (storeType) => {
  let fixture: PackFixture;

  beforeEach(async () => {
    enableFakeTimeouts();
    fixture = await PackFixture.start(storeType);
    await fixture.installPack(VERSION_1_FILES, 1);
  });
  afterEach(() => fixture.close());

  async function expectRollback(installation: Promise<void>, expectedCode: PackErrorCode) {
    await expect(installation).rejects.toBeInstanceOf(PackError);
    await expect(installation).rejects.toMatchObject({ code: expectedCode });
    expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
    expect(await fixture.store.listDirectories()).toEqual(['v1-a']);
  }

  it.each([
    ['500', 'http'],
    ['404', 'http'],
    ['reset', 'network'],
    ['truncate', 'integrity'],
    ['corrupt', 'integrity'],
    ['captivePortal', 'integrity'],
  ] as const)(
    'rolls back after the fault %s on the last file, with the code %s',
    async (faultType, expectedCode) => {
      fixture.server.setFault(faultType, 'wren/song.webp');

      await expectRollback(fixture.installPack(VERSION_2_FILES, 2), expectedCode);
    },
  );

  it('rolls back when a response stalls', async () => {
    fixture.server.setFault('stall');
    function expireTimeouts({ receivedBytes }: DownloadProgress) {
      if (receivedBytes > 0) jest.advanceTimersByTime(20_000);
    }

    await expectRollback(fixture.installPack(VERSION_2_FILES, 2, { onProgress: expireTimeouts }), 'timeout');
  });

  it('rolls back when cancelled during a download', async () => {
    fixture.server.setFault('stall');
    const controller = new AbortController();
    function cancelInstallation({ receivedBytes }: DownloadProgress) {
      if (receivedBytes > 0) controller.abort();
    }

    const installation = fixture.installPack(VERSION_2_FILES, 2, {
      signal: controller.signal,
      onProgress: cancelInstallation,
    });

    await expectRollback(installation, 'cancelled');
  });

  it('rolls back when cancelled after the last download', async () => {
    const controller = new AbortController();
    const { readText } = fixture.store;
    jest.spyOn(fixture.store, 'readText').mockImplementationOnce((directoryName, path) => {
      controller.abort();
      return readText(directoryName, path);
    });

    await expectRollback(fixture.installPack(VERSION_2_FILES, 2, { signal: controller.signal }), 'cancelled');
  });

  it('downloads nothing when the free space does not cover the pack and a margin of 20 MB', async () => {
    jest.spyOn(fixture.store, 'getFreeBytes').mockResolvedValue(20_005_000);
    const downloadFile = jest.spyOn(fixture.store, 'downloadFile');

    await expectRollback(fixture.installPack(VERSION_2_FILES, 2), 'diskFull');
    expect(downloadFile).not.toHaveBeenCalled();
  });

  it('rolls back when the disk fills during the download', async () => {
    const { downloadFile } = fixture.store;
    jest.spyOn(fixture.store, 'downloadFile').mockImplementation(async (download) => {
      if (download.path === 'wren/song.mp3') throw new PackError('diskFull', 'ENOSPC');
      await downloadFile(download);
    });

    await expectRollback(fixture.installPack(VERSION_2_FILES, 2), 'diskFull');
  });

  it.each([
    ['is not JSON', '<html>'],
    ['does not match the schema', '{"images":[]}'],
    ['names a file that the manifest does not list', JSON.stringify(buildPackMedia(['owl']))],
  ])('rolls back when the media index %s', async (_description, mediaIndexText) => {
    const files = { ...VERSION_2_FILES, 'media.json': mediaIndexText };

    await expectRollback(fixture.installPack(files, 2), 'invalidManifest');
  });

  it('rolls back when the move fails', async () => {
    jest.spyOn(fixture.store, 'moveDirectory').mockRejectedValue(new Error('EIO'));

    await expectRollback(fixture.installPack(VERSION_2_FILES, 2), 'storage');
  });

  it('keeps version 1 when savePointer rejects without writing', async () => {
    const installation = fixture.installPack(VERSION_2_FILES, 2, {
      savePointer: () => Promise.reject(new Error('EIO')),
    });

    await expect(installation).rejects.toMatchObject({ code: 'storage' });
    expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
  });

  it('keeps version 2 when savePointer rejects after writing', async () => {
    const installation = fixture.installPack(VERSION_2_FILES, 2, {
      async savePointer(pointer) {
        fixture.pointer = pointer;
        throw new Error('EIO');
      },
    });

    await expect(installation).rejects.toMatchObject({ code: 'storage' });
    expect(await fixture.readInstalledFiles()).toEqual(VERSION_2_FILES);
  });

  it('succeeds on a retry', async () => {
    fixture.server.setFault('reset', 'wren/song.mp3');
    await expectRollback(fixture.installPack(VERSION_2_FILES, 2), 'network');
    fixture.server.setFault(null);

    await fixture.installPack(VERSION_2_FILES, 2, { installId: 'b' });

    expect(await fixture.readInstalledFiles()).toEqual(VERSION_2_FILES);
  });
});
