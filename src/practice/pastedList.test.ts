import * as fc from 'fast-check';
import { readCatalogFacts } from '../../test/birdFacts';
import fixtures from '../../test/fixtures/birdNames.json';
import { createNameIndex } from './nameIndex';
import { MAX_PASTED_LENGTH, parsePastedList } from './pastedList';

const birds = readCatalogFacts();
const nameIndex = createNameIndex(birds);
const EMPTY_RESULT = {
  status: 'parsed',
  birdIds: [],
  duplicateCount: 0,
  ambiguousEntries: [],
  unknownEntries: [],
};

function parseText(text: string) {
  return parsePastedList(text, nameIndex);
}

describe('parsePastedList', () => {
  it.each(fixtures.pastedLists)('returns the expected entries for fixture %#', (fixture) => {
    expect(parseText(fixture.text)).toMatchObject({
      birdIds: fixture.expectedBirdIds,
      ambiguousEntries: (fixture.expectedAmbiguousEntries ?? []).map((text) => ({ text })),
      unknownEntries: fixture.expectedUnmatchedEntries ?? [],
    });
  });

  it.each([
    ['numbering', '1.Zaunkönig\n(2) Kohlmeise'],
    ['alphabetic numbering', 'a. Zaunkönig\nIV. Kohlmeise'],
    ['bullets', '- Zaunkönig\no Kohlmeise'],
    ['checkboxes', '☑ Zaunkönig\n- [x] Kohlmeise'],
    ['section letters', 'Z\nZaunkönig\nK\nKohlmeise'],
    ['quotes', '„Zaunkönig“, « Mésange charbonnière »'],
    ['counts', '3x Zaunkönig\nKohlmeise (2 Ex.)'],
    ['numeric columns', '1\tZaunkönig\t12.03.2026\tx\n2,"Kohlmeise",07:30,4'],
    ['dates with month names', 'Zaunkönig;12. März 2026\nKohlmeise;1 May 2026'],
    ['genus and species columns', 'Troglodytes;troglodytes\nParus;major'],
    ['a Markdown table', '| Zaunkönig | Wren |\n|---|---|\n| Kohlmeise | Great Tit |'],
    ['a second name after a dash', 'Zaunkönig – Troglodytes troglodytes\nKohlmeise-Parus major'],
    ['a second name after a space', 'Wren Troglodytes troglodytes\nParus major Kohlmeise'],
    ['author citations', 'Troglodytes troglodytes (Linnaeus, 1758)\nParus major L.'],
    ['"und"', 'Zaunkönig und Kohlmeise'],
    ['"and"', 'Wren, and Great Tit.'],
    ['"et"', 'Troglodyte mignon et Mésange charbonnière'],
    ['inverted names', 'Wren, Eurasian\nTit, Great (Parus major)'],
    ['names separated by spaces', 'Zaunkönig Kohlmeise'],
    ['decomposed accents', 'Zaunko\u0308nig\nMe\u0301sange charbonnie\u0300re'],
    ['no-break spaces', 'Zaunkönig\u00a0und\u00a0Kohlmeise'],
    ['a byte order mark and soft hyphens', '\ufeffZaun\u00adkönig\nKohl\u00admeise'],
    ['carriage returns', 'Zaunkönig\rKohlmeise'],
  ])('parses a list with %s', (_kind, text) => {
    expect(parseText(text)).toEqual({ ...EMPTY_RESULT, birdIds: ['troglodytes-troglodytes', 'parus-major'] });
  });

  it('returns any selection of catalog birds in the pasted order', () => {
    const languages = fc.constantFrom('de', 'en', 'fr');
    const separators = fc.constantFrom('\n', ', ', ',', ';', '\t', ' / ');

    fc.assert(
      fc.property(fc.shuffledSubarray(birds), languages, separators, (selection, language, separator) => {
        const text = selection.map((bird) => bird.names[language]).join(separator);

        expect(parseText(text)).toEqual({ ...EMPTY_RESULT, birdIds: selection.map((bird) => bird.id) });
      }),
      { seed: 1 },
    );
  });

  it.each([
    'Redstart, Black',
    'Redstart, Black (Phoenicurus ochruros)',
    'Redstart, Black\tPhoenicurus ochruros',
  ])('does not match the noun of the inverted name %s as a second bird', (text) => {
    expect(parseText(text)).toEqual({ ...EMPTY_RESULT, birdIds: ['phoenicurus-ochruros'] });
  });

  it('counts each repetition of a bird as a duplicate', () => {
    expect(parseText('Amsel, Amsel\nBlackbird')).toMatchObject({
      birdIds: ['turdus-merula'],
      duplicateCount: 2,
    });
  });

  it('lists the candidates of a group name', () => {
    expect(parseText('Baumläufer')).toEqual({
      ...EMPTY_RESULT,
      ambiguousEntries: [
        { text: 'Baumläufer', candidateBirdIds: ['certhia-brachydactyla', 'certhia-familiaris'] },
      ],
    });
  });

  it.each(['Rotkelchen', 'Rotkehlchen singend', 'American Robin', 'Robin, American', 'Robin (American)'])(
    'returns the near miss %s as ambiguous',
    (text) => {
      expect(parseText(text)).toEqual({
        ...EMPTY_RESULT,
        ambiguousEntries: [{ text, candidateBirdIds: ['erithacus-rubecula'] }],
      });
    },
  );

  it('does not match a short name beside an unknown scientific name', () => {
    expect(parseText('Robin\tTurdus migratorius')).toMatchObject({
      birdIds: [],
      ambiguousEntries: [{ text: 'Robin (Turdus migratorius)' }],
    });
  });

  it('does not match a species whose name consists of two catalog names', () => {
    expect(parseText('Magpie Robin')).toMatchObject({
      birdIds: [],
      ambiguousEntries: [{ text: 'Magpie Robin' }],
    });
  });

  it.each(['Berglaubsänger (Phylloscopus bonelli)', 'Crested Lark', 'Pipit spioncelle', 'Дрозд'])(
    'returns %s as unknown',
    (text) => {
      expect(parseText(text)).toEqual({ ...EMPTY_RESULT, unknownEntries: [text] });
    },
  );

  it.each(['Amsel, Bergpieper', 'Amsel\tBergpieper', 'Amsel / Bergpieper', 'Amsel Turdus merula Bergpieper'])(
    'reports the unknown text beside the match in %s',
    (text) => {
      expect(parseText(text)).toEqual({
        ...EMPTY_RESULT,
        birdIds: ['turdus-merula'],
        unknownEntries: ['Bergpieper'],
      });
    },
  );

  it('reports a repeated value of an extra column once', () => {
    expect(parseText('Robin\tgarden\nWren\tgarden')).toEqual({
      ...EMPTY_RESULT,
      birdIds: ['erithacus-rubecula', 'troglodytes-troglodytes'],
      unknownEntries: ['garden'],
    });
  });

  it('returns no entries for blank text', () => {
    expect(parseText(' \n\t\n')).toEqual(EMPTY_RESULT);
  });

  it('parses text of the maximum length', () => {
    expect(parseText('Amsel'.padStart(MAX_PASTED_LENGTH))).toMatchObject({ birdIds: ['turdus-merula'] });
  });

  it('rejects text of 100,001 characters', () => {
    expect(parseText('a'.repeat(100_001))).toEqual({ status: 'tooLong' });
  });
});
