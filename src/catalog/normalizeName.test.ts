import { getNameKeys, normalizeName } from './normalizeName';

describe('normalizeName', () => {
  it.each([
    ['case and spaces', ' GREAT Tit ', 'greattit'],
    ['accents', 'Étourneau', 'etourneau'],
    ['decomposed accents', 'Me\u0301sange', 'mesange'],
    ['hyphens', 'Long\u2011tailed', 'longtailed'],
    ['apostrophes', "d’eau d'eau d´eau dʼeau", 'deaudeaudeaudeau'],
  ])('ignores %s', (_kind, name, expectedKey) => {
    expect(normalizeName(name)).toBe(expectedKey);
  });

  it.each([
    ['Kernbeißer', 'kernbeisser'],
    ['Œil', 'oeil'],
    ['europæa', 'europaea'],
  ])('expands the ligature in %s', (name, expectedKey) => {
    expect(normalizeName(name)).toBe(expectedKey);
  });
});

describe('getNameKeys', () => {
  it('returns both spellings of an umlaut', () => {
    expect(getNameKeys('Zaunkönig')).toEqual(['zaunkonig', 'zaunkoenig']);
  });

  it('returns one key for a name without umlauts', () => {
    expect(getNameKeys('Amsel')).toEqual(['amsel']);
  });
});
