import fs from 'node:fs';
import { formatImportSummary, importMedia } from './importMedia';
import { readBirdMedia } from './mediaDirectory';
import type { ProgressListener } from './progress';
import { type SourceLists, writeSourceLists } from './sourceEntries';
import { NOTES_EXPRESSION, writeAudioFile, writeImageFile } from './testing/mediaFixtures';
import { hashFiles, listFiles, setUpTemporaryDirectory } from './testing/temporaryDirectory';

const CREDIT = {
  birdId: 'robin',
  author: 'Ada',
  license: 'CC BY 4.0',
  sourcePageUrl: 'https://example.org/1',
};
const SONG = { ...CREDIT, file: 'a.wav', type: 'song' };
const PHOTO = { ...CREDIT, file: 'a.png' };

const resolvePath = setUpTemporaryDirectory();
const readRobinMedia = () => readBirdMedia(resolvePath('output'), 'robin');

function runImport({ recordings = [], images = [] }: Partial<SourceLists>, onProgress?: ProgressListener) {
  writeSourceLists(resolvePath('source'), { recordings, images });
  return importMedia({
    sourceDirectory: resolvePath('source'),
    outputDirectory: resolvePath('output'),
    birdIds: ['robin'],
    mediaKind: 'field',
    onProgress,
  });
}

beforeEach(async () => {
  await writeAudioFile(resolvePath('source/a.wav'), NOTES_EXPRESSION, 1);
  await writeImageFile(resolvePath('source/a.png'));
});

describe('output', () => {
  it('indexes a recording with its credit', async () => {
    await runImport({ recordings: [SONG] });

    expect(readRobinMedia().recordings).toEqual([
      {
        id: 'robin-field-song-1',
        birdId: 'robin',
        file: 'robin/song-1.mp3',
        durationSec: 1,
        type: 'song',
        origin: 'field',
        credit: 'Ada',
        license: 'CC-BY-4.0',
        sourceUrl: 'https://example.org/1',
        spectrogramFile: 'robin/song-1-spectrogram.webp',
        spectrogramMaxHz: 4000,
      },
    ]);
  });

  it('indexes an image with its credit', async () => {
    await runImport({ images: [{ ...PHOTO, focusX: 0.2 }] });

    expect(readRobinMedia().images).toEqual([
      {
        birdId: 'robin',
        imageFile: 'robin/image.webp',
        thumbnailFile: 'robin/thumbnail.webp',
        imageOrigin: 'photo',
        imageCredit: 'Ada',
        imageLicense: 'CC-BY-4.0',
        imageSourceUrl: 'https://example.org/1',
        imageAspectRatio: 1.5,
        focusX: 0.2,
        focusY: 0.5,
      },
    ]);
  });

  it('gives two recordings of one type separate files', async () => {
    await runImport({ recordings: [SONG, { ...SONG, startSec: 0.25 }] });

    expect(readRobinMedia().recordings.map(({ file }) => file)).toEqual([
      'robin/song-1.mp3',
      'robin/song-2.mp3',
    ]);
  });

  it('reports progress after each entry', async () => {
    const onProgress = jest.fn();

    await runImport({ recordings: [SONG], images: [PHOTO] }, onProgress);

    expect(onProgress.mock.calls).toEqual([
      [1, 2],
      [2, 2],
    ]);
  });

  it('lists skipped entries with the reason in the summary', async () => {
    const summary = await runImport({ recordings: [{ ...SONG, license: 'CC-BY-ND-4.0' }], images: [PHOTO] });

    expect(formatImportSummary(summary).split('\n')).toEqual([
      'Skipped:',
      '  recordings.json[0] (file=a.wav): license="CC-BY-ND-4.0" is NoDerivatives',
      'Imported recordings: 0, images: 1, birds: 1. Skipped entries: 1.',
    ]);
  });
});

describe('a second import', () => {
  const COMBINED_FILES = [
    'image.webp',
    'index.json',
    'song-1-spectrogram.webp',
    'song-1.mp3',
    'thumbnail.webp',
  ];

  it('keeps earlier recordings when it has only images', async () => {
    await runImport({ recordings: [SONG] });

    await runImport({ images: [PHOTO] });

    expect(listFiles(resolvePath('output/robin'))).toEqual(COMBINED_FILES);
  });

  it('keeps the earlier image when it has only recordings', async () => {
    await runImport({ images: [PHOTO] });

    await runImport({ recordings: [SONG] });

    expect(listFiles(resolvePath('output/robin'))).toEqual(COMBINED_FILES);
  });

  it('removes the files of replaced recordings', async () => {
    await runImport({ recordings: [SONG] });

    await runImport({ recordings: [{ ...SONG, type: 'call' }] });

    expect(listFiles(resolvePath('output/robin'))).toEqual([
      'call-1-spectrogram.webp',
      'call-1.mp3',
      'index.json',
    ]);
  });

  it('leaves earlier media intact when one entry fails', async () => {
    await runImport({ images: [PHOTO] });
    const earlierHashes = hashFiles(resolvePath('output'));
    fs.writeFileSync(resolvePath('source/a.wav'), '<html>');

    await expect(runImport({ recordings: [SONG], images: [{ ...PHOTO, author: 'Bo' }] })).rejects.toThrow(
      'Nothing was imported',
    );

    expect(hashFiles(resolvePath('output'))).toEqual(earlierHashes);
  });
});

describe('errors', () => {
  it('names an entry without a credit', async () => {
    await expect(runImport({ images: [{ ...PHOTO, author: '' }] })).rejects.toThrow(
      'images.json[0] (file=a.png): author: Required',
    );
  });

  it('names an undecodable recording', async () => {
    fs.writeFileSync(resolvePath('source/a.wav'), '<html>');

    await expect(runImport({ recordings: [SONG] })).rejects.toThrow(
      'recordings.json[0] (file=a.wav): ffmpeg failed',
    );
  });

  it('names an undecodable image', async () => {
    fs.writeFileSync(resolvePath('source/a.png'), 'text');

    await expect(runImport({ images: [PHOTO] })).rejects.toThrow(
      'images.json[0] (file=a.png): Input file contains unsupported image format',
    );
  });

  it('names a silent recording', async () => {
    await writeAudioFile(resolvePath('source/a.wav'), '0');

    await expect(runImport({ recordings: [SONG] })).rejects.toThrow(
      'recordings.json[0] (file=a.wav): audio is silent',
    );
  });

  it('names an excerpt that starts after the end of its file', async () => {
    await expect(runImport({ recordings: [{ ...SONG, startSec: 5 }] })).rejects.toThrow(
      '(file=a.wav): audio from startSec=5 lasts 0 s',
    );
  });
});
