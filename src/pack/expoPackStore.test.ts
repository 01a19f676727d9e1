// The installer's tests also run against this store. This file covers what is specific to expo-file-system.
import { Directory, File, Paths } from '../../test/pack/fakeExpoFileSystem';
import { writeFiles } from '../../test/pack/packBuilders';
import { PackFixture, VERSION_1_FILES } from '../../test/pack/packFixture';
import { loadInstalledPack } from './installedPack';

let fixture: PackFixture;

beforeEach(async () => {
  fixture = await PackFixture.start('expo');
});
afterEach(async () => {
  jest.restoreAllMocks();
  await fixture.close();
});

it('resolves the document directory on first use, not at creation', () => {
  const store = fixture.createStore();
  Paths.document = new Directory('file:///container/Documents');

  expect(store.getFileUri('v1-a', 'jay/song.mp3')).toBe(
    'file:///container/Documents/packs/v1-a/jay/song.mp3',
  );
});

it('lists no directory before the first installation', async () => {
  expect(await fixture.store.listDirectories()).toEqual([]);
});

it('does not list a file as a directory', async () => {
  writeFiles(fixture.storeDirectory, { '.DS_Store': '', 'v1-a/media.json': '' });

  expect(await fixture.store.listDirectories()).toEqual(['v1-a']);
});

it('reads the free space from the device', async () => {
  Paths.availableDiskSpace = 1234;

  expect(await fixture.store.getFreeBytes()).toBe(1234);
});

it('checks an installed pack with one listing per bird', async () => {
  await fixture.installPack(VERSION_1_FILES, 1);
  const infoSpy = jest.spyOn(Directory.prototype, 'info');

  await loadInstalledPack(fixture.store, 'v1-a');

  expect(infoSpy).toHaveBeenCalledTimes(2);
});

it.each([
  ['Unable to download a file: response has status: 503', 'http'],
  ['Unable to download a file: response has status 503', 'http'],
  ['java.net.SocketTimeoutException: timeout', 'timeout'],
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'diskFull'],
  ['java.net.UnknownHostException: Unable to resolve host', 'network'],
])('maps the native error "%s" to the code %s', async (message, expectedCode) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  await expect(fixture.installPack(VERSION_1_FILES, 1)).rejects.toMatchObject({ code: expectedCode });
});

it('maps a localized error to the code diskFull when no space is left', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async () => {
    Paths.availableDiskSpace = 0;
    throw new Error('Unable to download a file: Nicht genügend Speicherplatz');
  });

  await expect(fixture.installPack(VERSION_1_FILES, 1)).rejects.toMatchObject({ code: 'diskFull' });
});

it('maps a failure to create a directory to the code storage', async () => {
  jest.spyOn(Directory.prototype, 'create').mockImplementation(() => {
    throw new Error('Unable to create: directory already exists or could not be created');
  });

  await expect(fixture.installPack(VERSION_1_FILES, 1)).rejects.toMatchObject({ code: 'storage' });
});
