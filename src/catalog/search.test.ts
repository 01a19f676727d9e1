import { readCatalogFacts } from '../../test/birdFacts';
import fixtures from '../../test/fixtures/birdNames.json';
import { sortBirdsByName } from './collation';
import { createBirdSearch } from './search';
import type { Language } from './types';

const birds = readCatalogFacts();

function searchNames(query: string, language: Language): string[] {
  const searchBirds = createBirdSearch(sortBirdsByName(birds, language), language);
  return searchBirds(query).map((bird) => bird.names[language]);
}

describe('createBirdSearch', () => {
  it.each(fixtures.search)('finds the expected birds for "$query" in $language', (fixture) => {
    const results = createBirdSearch(birds, fixture.language as Language)(fixture.query);

    expect(results.map((bird) => bird.id)).toEqual(expect.arrayContaining(fixture.expectedIncludedBirdIds));
  });

  it('returns all birds for a blank query', () => {
    expect(createBirdSearch(birds, 'de')('  ')).toBe(birds);
  });

  it.each(['.*', '🐦', 'дрозд'])('returns no bird for %s', (query) => {
    expect(searchNames(query, 'de')).toEqual([]);
  });

  it('matches from one character', () => {
    expect(searchNames('y', 'en').slice(0, 2)).toEqual(['Yellow Wagtail', 'Yellowhammer']);
  });

  it('matches an alias', () => {
    expect(searchNames('dompfaff', 'de')).toEqual(['Gimpel']);
  });

  it('matches a former scientific name', () => {
    expect(searchNames('parus caeruleus', 'en')).toEqual(['Blue Tit']);
  });

  it('matches a query that mixes umlaut spellings', () => {
    expect(searchNames('mönchsgrasmuecke', 'de')).toEqual(['Mönchsgrasmücke']);
  });

  it('ignores names in other languages', () => {
    expect(searchNames('amsel', 'en')).toEqual([]);
  });

  it('ranks a name prefix above a word prefix', () => {
    expect(searchNames('redstart', 'en')).toEqual(['Redstart', 'Black Redstart']);
  });

  it('ranks a word prefix above a substring', () => {
    expect(searchNames('crest', 'en').slice(1, 4)).toEqual(['Great Crested Grebe', 'Firecrest', 'Goldcrest']);
  });

  it('ranks a substring of the name above a prefix of an alias', () => {
    // The Kleiber matches through its alias "Spechtmeise".
    expect(searchNames('specht', 'de').slice(-2)).toEqual(['Schwarzspecht', 'Kleiber']);
  });
});
