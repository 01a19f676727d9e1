import fs from 'node:fs';
import path from 'node:path';
import { readBirdFacts, readComparisonTips } from './birdFacts';
import { calculateSha256 } from './files';
import { parseLicense } from './license';
import { readPinnedSources } from './pinnedSources';
import { PROJECT_DIRECTORIES } from './projectDirectories';
import { listMissingMedia, selectBirdMedia } from './selectMedia';
import { listFiles } from './testing/temporaryDirectory';

const { contentDirectory, builtinDirectory } = PROJECT_DIRECTORIES;
const birds = readBirdFacts(contentDirectory).map((facts) => ({
  ...facts,
  ...selectBirdMedia(facts.id, { builtinDirectory, importedDirectory: null }),
}));
const lightBirds = birds.filter(({ edition }) => edition === 'light');

const isUnknownBirdId = (birdId: string) => !birds.some(({ id }) => id === birdId);
const listIds = (items: { id: string }[]) => items.map(({ id }) => id);
const sumFileSizes = (filePaths: string[]) =>
  filePaths.reduce((sum, filePath) => sum + fs.statSync(filePath).size, 0);

function findDuplicates<Value>(values: Value[]): Value[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('facts', () => {
  it('cover more than 30 Light birds', () => {
    expect(lightBirds.length).toBeGreaterThan(30);
  });

  it('cover more than 150 birds', () => {
    expect(birds.length).toBeGreaterThan(150);
  });

  it('give each bird its own learningOrder', () => {
    expect(findDuplicates(birds.map(({ learningOrder }) => learningOrder))).toEqual([]);
  });

  it('name only catalog birds in similarBirdIds', () => {
    expect(birds.flatMap(({ similarBirdIds }) => similarBirdIds).filter(isUnknownBirdId)).toEqual([]);
  });

  it('list no bird as similar to itself', () => {
    expect(listIds(birds.filter(({ id, similarBirdIds }) => similarBirdIds.includes(id)))).toEqual([]);
  });
});

describe('comparison tips', () => {
  const pairs = readComparisonTips(contentDirectory).map(({ birdIds }) => birdIds);

  it('name only catalog birds', () => {
    expect(pairs.flat().filter(isUnknownBirdId)).toEqual([]);
  });

  it('cover each pair once', () => {
    expect(findDuplicates(pairs.map((pair) => [...pair].sort().join()))).toEqual([]);
  });
});

describe('built-in media', () => {
  it('has an image and a recording for every bird', () => {
    expect(listIds(birds.filter((bird) => listMissingMedia(bird).length > 0))).toEqual([]);
  });

  it('has two recordings for every Light bird', () => {
    expect(listIds(lightBirds.filter(({ recordings }) => recordings.length < 2))).toEqual([]);
  });

  it('has recordings of 8–15 s', () => {
    const recordings = birds.flatMap((bird) => bird.recordings);

    expect(listIds(recordings.filter(({ durationSec }) => durationSec < 8 || durationSec > 15))).toEqual([]);
  });

  it('has no two files with the same hash', () => {
    const files = birds
      .flatMap((bird) => bird.files)
      .map((file) => ({ ...file, sha256: calculateSha256(fs.readFileSync(file.absolutePath)) }));
    const duplicateHashes = findDuplicates(files.map(({ sha256 }) => sha256));

    expect(files.filter(({ sha256 }) => duplicateHashes.includes(sha256))).toEqual([]);
  });

  it('takes at most 11 MB for the Light birds', () => {
    const filePaths = lightBirds.flatMap(({ files }) => files).map(({ absolutePath }) => absolutePath);

    expect(sumFileSizes(filePaths)).toBeLessThanOrEqual(11_000_000);
  });

  it('takes at most 35 MB in total', () => {
    const filePaths = listFiles(builtinDirectory).map((file) => path.join(builtinDirectory, file));

    expect(sumFileSizes(filePaths)).toBeLessThanOrEqual(35_000_000);
  });
});

describe('pinned sources', () => {
  const { recordings, images } = readPinnedSources(contentDirectory);
  const pins = [...recordings, ...images];

  it('have recordings of more than 150 birds', () => {
    expect(new Set(recordings.map(({ birdId }) => birdId)).size).toBeGreaterThan(150);
  });

  it('have at most one image per bird', () => {
    expect(findDuplicates(images.map(({ birdId }) => birdId))).toEqual([]);
  });

  it('name only catalog birds', () => {
    expect(pins.map(({ birdId }) => birdId).filter(isUnknownBirdId)).toEqual([]);
  });

  it('have licenses that the importer accepts', () => {
    expect(() => pins.map(({ license }) => parseLicense(license))).not.toThrow();
  });
});
