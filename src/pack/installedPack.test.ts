import { writeFiles } from '../../test/pack/packBuilders';
import { PACK_MEDIA, PackFixture, STORE_TYPES, VERSION_1_FILES } from '../../test/pack/packFixture';
import { loadInstalledPack, removeStaleDirectories } from './installedPack';

const EMPTY_PACK = {
  directoryName: 'v1-a',
  media: { images: [], recordings: [] },
  missingFiles: new Set(['media.json']),
};

describe.each(STORE_TYPES)('with the %s store', (storeType) => {
  let fixture: PackFixture;

  beforeEach(async () => {
    fixture = await PackFixture.start(storeType);
  });
  afterEach(() => fixture.close());

  describe('loadInstalledPack', () => {
    beforeEach(() => fixture.installPack(VERSION_1_FILES, 1));

    it('returns the media index and no missing file for a complete pack', async () => {
      expect(await loadInstalledPack(fixture.store, 'v1-a')).toEqual({
        directoryName: 'v1-a',
        media: PACK_MEDIA,
        missingFiles: new Set(),
      });
    });

    it('reports a deleted file', async () => {
      fixture.deletePath('v1-a/wren/song.mp3');

      const { missingFiles } = await loadInstalledPack(fixture.store, 'v1-a');

      expect(missingFiles).toEqual(new Set(['wren/song.mp3']));
    });

    it('reports each file of a deleted subdirectory', async () => {
      fixture.deletePath('v1-a/jay');

      const { missingFiles } = await loadInstalledPack(fixture.store, 'v1-a');

      expect(missingFiles).toEqual(
        new Set(['jay/image.webp', 'jay/thumbnail.webp', 'jay/song.mp3', 'jay/song.webp']),
      );
    });

    it.each(['v1-a', 'v1-a/media.json'])('returns empty media when %s is deleted', async (path) => {
      fixture.deletePath(path);

      expect(await loadInstalledPack(fixture.store, 'v1-a')).toEqual(EMPTY_PACK);
    });

    it('returns empty media when the media index is malformed', async () => {
      writeFiles(fixture.storeDirectory, { 'v1-a/media.json': '{"images":[' });

      expect(await loadInstalledPack(fixture.store, 'v1-a')).toEqual(EMPTY_PACK);
    });

    it('rejects with the code storage when a read fails', async () => {
      jest.spyOn(fixture.store, 'readText').mockRejectedValue(new Error('EIO'));

      await expect(loadInstalledPack(fixture.store, 'v1-a')).rejects.toMatchObject({ code: 'storage' });
    });
  });

  describe('removeStaleDirectories', () => {
    beforeEach(() => {
      writeFiles(fixture.storeDirectory, {
        'v1-a/media.json': '',
        'v2-b/media.json': '',
        'tmp-c/jay/song.mp3': '',
      });
    });

    it('keeps only the current directory', async () => {
      await removeStaleDirectories(fixture.store, 'v1-a');

      expect(await fixture.store.listDirectories()).toEqual(['v1-a']);
    });

    it('deletes every directory when no pack is installed', async () => {
      await removeStaleDirectories(fixture.store, null);

      expect(await fixture.store.listDirectories()).toEqual([]);
    });

    it('rejects with the code storage when a deletion fails', async () => {
      jest.spyOn(fixture.store, 'deleteDirectory').mockRejectedValue(new Error('EBUSY'));

      await expect(removeStaleDirectories(fixture.store, null)).rejects.toMatchObject({ code: 'storage' });
    });
  });
});
