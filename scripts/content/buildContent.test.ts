import fs from 'node:fs';
import { mediaIndexSchema } from '@/catalog/mediaIndex';
import type { BirdFacts } from '@/catalog/types';
import { buildContent, formatBuildSummary } from './buildContent';
import { readJsonFile, serializeJson, writeFileIfChanged } from './files';
import { buildBirdFacts, LOCALIZED_TEXT, storeImage, storeRecordings } from './testing/contentBuilders';
import { listFiles, setUpTemporaryDirectory } from './testing/temporaryDirectory';

const resolvePath = setUpTemporaryDirectory();
const readText = (file: string) => fs.readFileSync(resolvePath(file), 'utf8');
const writeJson = (file: string, value: unknown) =>
  writeFileIfChanged(resolvePath(file), serializeJson(value));
const readManifest = (): unknown => JSON.parse(readText('generated/pack/manifest.json'));
const readPackIndex = () => readJsonFile(resolvePath('generated/pack/v1/media.json'), mediaIndexSchema);
const listPackRecordingIds = () => readPackIndex().recordings.map(({ id }) => id);

function addBird(birdId: string, edition: BirdFacts['edition']): void {
  writeJson(`content/birds/${birdId}.json`, buildBirdFacts(birdId, edition));
  storeImage(resolvePath('builtin'), birdId, 'illustration');
  storeRecordings(resolvePath('builtin'), birdId, 'synthesized', ['call']);
}

function runBuild(importedDirectory: string | null = resolvePath('imported')) {
  return buildContent({
    contentDirectory: resolvePath('content'),
    builtinDirectory: resolvePath('builtin'),
    generatedDirectory: resolvePath('generated'),
    importedDirectory,
  });
}

beforeEach(() => {
  writeJson('content/pack.json', { contentVersion: 1 });
  writeJson('content/comparisons.json', [{ birdIds: ['robin', 'raven'], tip: LOCALIZED_TEXT }]);
  addBird('robin', 'light');
  addBird('raven', 'pro');
});

describe('catalog module', () => {
  it('contains the facts of Pro birds', () => {
    runBuild();

    expect(readText('generated/catalog.ts')).toContain('"id":"raven"');
  });

  it('requires the files of Light birds only', () => {
    runBuild();

    expect(readText('generated/catalog.ts').match(/".+": require\(.+\)/g)).toEqual([
      '"robin/image.webp": require("../builtin/robin/image.webp")',
      '"robin/thumbnail.webp": require("../builtin/robin/thumbnail.webp")',
      '"robin/call.mp3": require("../builtin/robin/call.mp3")',
      '"robin/call-spectrogram.webp": require("../builtin/robin/call-spectrogram.webp")',
    ]);
  });

  it('is not rewritten when it is unchanged', () => {
    runBuild();
    fs.utimesSync(resolvePath('generated/catalog.ts'), 0, 0);

    runBuild();

    expect(fs.statSync(resolvePath('generated/catalog.ts')).mtimeMs).toBe(0);
  });
});

describe('pack', () => {
  it('contains the media index and the files of Pro birds only', () => {
    runBuild();

    expect(listFiles(resolvePath('generated/pack'))).toEqual([
      'manifest.json',
      'v1/media.json',
      'v1/raven/call-spectrogram.webp',
      'v1/raven/call.mp3',
      'v1/raven/image.webp',
      'v1/raven/thumbnail.webp',
    ]);
  });

  it('lists the size and SHA-256 of a file in the manifest', () => {
    fs.writeFileSync(resolvePath('builtin/raven/image.webp'), 'abc');

    runBuild();

    expect(readManifest()).toHaveProperty('files.1', {
      path: 'raven/image.webp',
      bytes: 3,
      sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    });
  });

  it('keeps contentVersion when no Pro file changed', () => {
    runBuild();
    storeImage(resolvePath('imported'), 'robin', 'photo');

    runBuild();

    expect(readManifest()).toHaveProperty('contentVersion', 1);
  });

  it('replaces the version with the next one when a Pro file changed', () => {
    runBuild();
    storeImage(resolvePath('imported'), 'raven', 'photo');

    runBuild();

    expect(readManifest()).toHaveProperty('contentVersion', 2);
    expect(fs.readdirSync(resolvePath('generated/pack'))).toEqual(['manifest.json', 'v2']);
  });

  it('raises contentVersion to that of pack.json', () => {
    runBuild();
    writeJson('content/pack.json', { contentVersion: 7 });

    runBuild();

    expect(readManifest()).toHaveProperty('contentVersion', 7);
  });
});

describe('media selection', () => {
  it('combines field recordings with the built-in image', () => {
    storeRecordings(resolvePath('imported'), 'raven', 'field', ['call']);

    runBuild();

    expect(readText('generated/pack/v1/raven/call.mp3')).toBe('field');
    expect(readText('generated/pack/v1/raven/image.webp')).toBe('illustration');
  });

  it('combines a photo with the built-in recordings', () => {
    storeImage(resolvePath('imported'), 'raven', 'photo');

    runBuild();

    expect(readText('generated/pack/v1/raven/call.mp3')).toBe('synthesized');
    expect(readText('generated/pack/v1/raven/image.webp')).toBe('photo');
  });

  it('puts the type of the first built-in recording first', () => {
    storeRecordings(resolvePath('imported'), 'raven', 'field', ['song', 'call']);

    runBuild();

    expect(listPackRecordingIds()).toEqual(['raven-field-call', 'raven-field-song']);
  });

  it('ignores imported media when importedDirectory is null', () => {
    storeRecordings(resolvePath('imported'), 'raven', 'field', ['song']);

    runBuild(null);

    expect(listPackRecordingIds()).toEqual(['raven-synthesized-call']);
  });
});

describe('summary', () => {
  it('names the download command when all media is built-in', () => {
    expect(formatBuildSummary(runBuild())).toContain('Run `npm run content:download`');
  });

  it('counts the birds with imported media', () => {
    storeRecordings(resolvePath('imported'), 'raven', 'field', ['song', 'call']);

    expect(formatBuildSummary(runBuild())).toBe(
      'Media: field recordings for 1 and photos for 0 of 2 birds, otherwise built-in.',
    );
  });
});

describe('validation', () => {
  it('names a bird without media', () => {
    writeJson('content/birds/wren.json', buildBirdFacts('wren', 'light'));

    expect(runBuild).toThrow('birdId=wren has no image\n  birdId=wren has no recording');
  });

  it('names an indexed file that does not exist', () => {
    fs.rmSync(resolvePath('builtin/robin/call.mp3'));

    expect(runBuild).toThrow(/birdId=robin has no file .*call\.mp3/);
  });

  it('names the file and field of invalid facts', () => {
    writeJson('content/birds/robin.json', { ...buildBirdFacts('robin', 'light'), presentMonths: [13] });

    expect(runBuild).toThrow('robin.json: presentMonths.0: Number must be less than or equal to 12');
  });

  it('rejects an id that differs from the file name', () => {
    writeJson('content/birds/robin.json', buildBirdFacts('wren', 'light'));

    expect(runBuild).toThrow('id=wren does not match the file name');
  });

  it('rejects a comparison tip without a translation', () => {
    writeJson('content/comparisons.json', [{ birdIds: ['robin', 'raven'], tip: { de: 'Text', en: 'Text' } }]);

    expect(runBuild).toThrow('comparisons.json: 0.tip.fr: Required');
  });
});
