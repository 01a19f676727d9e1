import { downloadSources } from './downloadSources';
import { serializeJson, writeFileIfChanged } from './files';
import { readSourceDirectory } from './readSourceDirectory';
import { setUpFileServer } from './testing/fileServer';
import { setUpTemporaryDirectory } from './testing/temporaryDirectory';

const CREDIT = { birdId: 'robin', author: 'Ada', license: 'CC-BY-4.0' };
const SONG = { ...CREDIT, type: 'song', startSec: 3, durationSec: 9 };
const PHOTO = { ...CREDIT, focusX: 0.3, focusY: 0.6 };

const resolvePath = setUpTemporaryDirectory();
const { publishFile, setFault } = setUpFileServer(() => resolvePath('server'));
const runDownload = () =>
  downloadSources({ contentDirectory: resolvePath('content'), cacheDirectory: resolvePath('cache') });
const readCache = () => readSourceDirectory(resolvePath('cache'), ['robin']);

function writePins(listName: string, pins: object[]): void {
  writeFileIfChanged(resolvePath('content/media-sources', listName), serializeJson(pins));
}

beforeEach(() => {
  writePins('recordings.json', [{ ...SONG, ...publishFile('a.mp3', 'audio') }]);
  writePins('images.json', [{ ...PHOTO, ...publishFile('a.jpg', 'image') }]);
});

it('produces a source directory with the pinned credits, excerpts and focus points', async () => {
  await runDownload();

  expect(readCache()).toMatchObject({ recordings: [SONG], images: [PHOTO], errors: [] });
});

it('downloads a file with two excerpts once', async () => {
  const song = { ...SONG, ...publishFile('a.mp3', 'audio') };
  writePins('recordings.json', [song, { ...song, startSec: 30 }]);
  writePins('images.json', []);

  expect(await runDownload()).toEqual({ fileCount: 1, errors: [] });
});

it('reports the bird, URL and cause of a failed download', async () => {
  setFault('404', '.mp3');

  expect((await runDownload()).errors).toEqual([
    expect.stringMatching(/^birdId=robin url=http:.*a\.mp3: HTTP status 404$/),
  ]);
});

it('lists the remaining files after a failed download', async () => {
  setFault('reset', '.mp3');

  await runDownload();

  expect(readCache()).toMatchObject({ recordings: [], images: [PHOTO], errors: [] });
});
