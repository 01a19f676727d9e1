import fs from 'node:fs';
import { serializeJson, writeFileIfChanged } from './files';
import { readSourceDirectory } from './readSourceDirectory';
import { setUpTemporaryDirectory } from './testing/temporaryDirectory';

const ENTRY = { birdId: 'robin', file: 'audio/a.wav', type: 'song', author: 'Ada', license: 'CC-BY-4.0' };
const LABEL = 'recordings.json[0] (file=audio/a.wav)';

const resolvePath = setUpTemporaryDirectory();
const writeText = (file: string, text: string) => writeFileIfChanged(resolvePath(file), Buffer.from(text));
const readSource = () => readSourceDirectory(resolvePath('source'), ['robin', 'wren']);

function readEntries(entries: object[], listName = 'recordings.json') {
  writeFileIfChanged(resolvePath('source', listName), serializeJson(entries));
  return readSource();
}

beforeEach(() => writeText('source/audio/a.wav', 'a'));

describe('accepted input', () => {
  it('reads a list with a byte order mark', () => {
    writeText('source/recordings.json', `\ufeff${JSON.stringify([ENTRY])}`);

    expect(readSource().recordings).toMatchObject([ENTRY]);
  });

  it('reads a Windows path separator', () => {
    expect(readEntries([{ ...ENTRY, file: 'audio\\a.wav' }]).recordings).toHaveLength(1);
  });

  it('ignores the case of type', () => {
    expect(readEntries([{ ...ENTRY, type: 'Call' }]).recordings).toMatchObject([{ type: 'call' }]);
  });

  it.each([null, ''])('uses the default for startSec=%p', (startSec) => {
    expect(readEntries([{ ...ENTRY, startSec }]).recordings).toMatchObject([{ startSec: 0 }]);
  });

  it('joins the lines of a credit', () => {
    expect(readEntries([{ ...ENTRY, author: 'Ada\n  Byron' }]).recordings).toMatchObject([
      { author: 'Ada Byron' },
    ]);
  });

  it('accepts two excerpts of one file for one bird', () => {
    expect(readEntries([ENTRY, { ...ENTRY, startSec: 30 }]).errors).toEqual([]);
  });
});

describe('skipped entries', () => {
  it('skips a NonCommercial file', () => {
    expect(readEntries([{ ...ENTRY, license: 'CC-BY-NC-4.0' }])).toEqual({
      recordings: [],
      images: [],
      errors: [],
      skipped: [`${LABEL}: license="CC-BY-NC-4.0" is NonCommercial`],
    });
  });

  it('skips a bird outside the catalog', () => {
    expect(readEntries([{ ...ENTRY, birdId: 'dodo' }]).skipped).toEqual([
      `${LABEL}: birdId=dodo is not in the catalog`,
    ]);
  });
});

describe('invalid entries', () => {
  it.each([undefined, ' '])('rejects author=%p', (author) => {
    expect(readEntries([{ ...ENTRY, author }]).errors).toEqual([`${LABEL}: author: Required`]);
  });

  it('rejects a sourcePageUrl that is not a web address', () => {
    expect(readEntries([{ ...ENTRY, sourcePageUrl: 'XC12345' }]).errors).toEqual([
      `${LABEL}: sourcePageUrl: Expected an http or https URL`,
    ]);
  });

  it('rejects a file that does not exist', () => {
    fs.rmSync(resolvePath('source/audio/a.wav'));

    expect(readEntries([ENTRY]).errors).toEqual([`${LABEL}: file does not exist`]);
  });

  it('rejects a path outside the directory', () => {
    writeText('source2/b.wav', 'b');

    expect(readEntries([{ ...ENTRY, file: '../source2/b.wav' }]).errors).toEqual([
      'recordings.json[0] (file=../source2/b.wav): file is outside the source directory',
    ]);
  });

  it('rejects a symbolic link that leaves the directory', () => {
    fs.renameSync(resolvePath('source/audio'), resolvePath('outside'));
    fs.symlinkSync(resolvePath('outside'), resolvePath('source/audio'));

    expect(readEntries([ENTRY]).errors).toEqual([`${LABEL}: file is outside the source directory`]);
  });

  it('rejects a copy of a file for a second bird', () => {
    writeText('source/copy.wav', 'a');

    expect(readEntries([ENTRY, { ...ENTRY, birdId: 'wren', file: 'copy.wav' }]).errors).toEqual([
      `recordings.json[1] (file=copy.wav): birdId=wren has the same file as birdId=robin in ${LABEL}`,
    ]);
  });

  it('rejects a second image for a bird', () => {
    expect(readEntries([ENTRY, ENTRY], 'images.json').errors).toEqual([
      'images.json[1] (file=audio/a.wav): birdId=robin has more than one image',
    ]);
  });
});

describe('invalid directories', () => {
  it('throws when both lists are absent', () => {
    expect(readSource).toThrow('Found neither recordings.json nor images.json');
  });

  it('names a list that is not JSON', () => {
    writeText('source/recordings.json', '[{');

    expect(readSource).toThrow(/Cannot read .*recordings\.json: .*JSON/);
  });
});
