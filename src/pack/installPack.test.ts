import { writeFiles } from '../../test/pack/packBuilders';
import { PackFixture, STORE_TYPES, VERSION_1_FILES, VERSION_2_FILES } from '../../test/pack/packFixture';
import { removeStaleDirectories } from './installedPack';
import { fetchManifest } from './manifest';

describe.each(STORE_TYPES)('installPack with the %s store', (storeType) => {
  let fixture: PackFixture;

  beforeEach(async () => {
    fixture = await PackFixture.start(storeType);
  });
  afterEach(() => fixture.close());

  it('installs every file of the fetched manifest', async () => {
    fixture.publishPack(VERSION_1_FILES, 1);
    const { store, packUrl } = fixture;
    const manifest = await fetchManifest({ store, packUrl, signal: new AbortController().signal });

    await fixture.installPack(VERSION_1_FILES, 1, { manifest });

    expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
  });

  it('saves the version and a relative directory name', async () => {
    await fixture.installPack(VERSION_2_FILES, 2, { installId: 'k3x' });

    expect(fixture.pointer).toEqual({ contentVersion: 2, directoryName: 'v2-k3x' });
  });

  it('accepts a packUrl with a trailing slash', async () => {
    await fixture.installPack(VERSION_1_FILES, 1, { packUrl: `${fixture.packUrl}/` });

    expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
  });

  it('replaces a temporary directory that an attempt with the same installId left', async () => {
    writeFiles(fixture.storeDirectory, { 'tmp-a/jay/song.mp3': 'partial' });

    await fixture.installPack(VERSION_1_FILES, 1, { installId: 'a' });

    expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
  });

  it('refuses an installId that is not a path segment', async () => {
    await expect(fixture.installPack(VERSION_1_FILES, 1, { installId: 'a/b' })).rejects.toMatchObject({
      code: 'storage',
      message: 'directoryName=v1-a/b is not a valid path segment',
    });
  });

  it('refuses a concurrent call and completes the first', async () => {
    const results = await Promise.allSettled([
      fixture.installPack(VERSION_1_FILES, 1, { installId: 'a' }),
      fixture.installPack(VERSION_1_FILES, 1, { installId: 'b' }),
    ]);

    expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'storage' } }]);
    expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
  });

  it('keeps its directory when removeStaleDirectories runs before the pointer is saved', async () => {
    await fixture.installPack(VERSION_1_FILES, 1, {
      async savePointer(pointer) {
        await removeStaleDirectories(fixture.store, null);
        fixture.pointer = pointer;
      },
    });

    expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
  });

  describe('with version 1 installed', () => {
    beforeEach(() => fixture.installPack(VERSION_1_FILES, 1, { installId: 'a' }));

    it('updates to version 2', async () => {
      await fixture.installPack(VERSION_2_FILES, 2);

      expect(await fixture.readInstalledFiles()).toEqual(VERSION_2_FILES);
    });

    it('deletes the previous directory after an update', async () => {
      await fixture.installPack(VERSION_2_FILES, 2, { installId: 'b' });

      expect(await fixture.store.listDirectories()).toEqual(['v2-b']);
    });

    it('repairs a missing file by installing the same version', async () => {
      fixture.deletePath('v1-a/jay/song.mp3');

      await fixture.installPack(VERSION_1_FILES, 1, { installId: 'b' });

      expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
      expect(await fixture.store.listDirectories()).toEqual(['v1-b']);
    });

    it('refuses to install onto the directory in use', async () => {
      const installation = fixture.installPack(VERSION_1_FILES, 1, { installId: 'a' });

      await expect(installation).rejects.toMatchObject({
        code: 'storage',
        message: 'directoryName=v1-a already exists',
      });
      expect(await fixture.readInstalledFiles()).toEqual(VERSION_1_FILES);
    });

    it('succeeds and reports the error when the previous directory cannot be deleted', async () => {
      const onCleanupError = jest.fn();
      jest.spyOn(fixture.store, 'deleteDirectory').mockImplementation(async (directoryName) => {
        if (directoryName === 'v1-a') throw new Error('EBUSY');
      });

      await fixture.installPack(VERSION_2_FILES, 2, { onCleanupError });

      expect(await fixture.readInstalledFiles()).toEqual(VERSION_2_FILES);
      expect(onCleanupError).toHaveBeenCalledWith(new Error('EBUSY'));
    });
  });
});
