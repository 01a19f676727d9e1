import calculateEditDistance from 'damerau-levenshtein';
import * as fc from 'fast-check';
import { readCatalogFacts } from '../../test/birdFacts';
import { createNameIndex, findExactBirdIds, findFuzzyBirdIds, findPartialBirdIds } from './nameIndex';

const nameIndex = createNameIndex(readCatalogFacts());

describe('createNameIndex', () => {
  it('maps each catalog name and alias to one bird', () => {
    expect([...nameIndex.birdIdsByKey].filter(([, birdIds]) => birdIds.length > 1)).toEqual([]);
  });
});

describe('findPartialBirdIds', () => {
  it.each([
    ['the end of a German compound', 'pieper', ['anthus-pratensis', 'anthus-trivialis']],
    ['the last English word', 'kite', ['milvus-migrans', 'milvus-milvus']],
    ['the first French word', 'moineau', ['passer-domesticus', 'passer-montanus']],
    ['a genus', 'certhia', ['certhia-brachydactyla', 'certhia-familiaris']],
  ])('matches %s', (_kind, key, expectedBirdIds) => {
    expect(findPartialBirdIds(key, nameIndex)).toEqual(expectedBirdIds);
  });
});

describe('findFuzzyBirdIds', () => {
  it('returns the same birds as a linear scan of all keys', () => {
    const keys = [...nameIndex.birdIdsByKey.keys()];
    const editedKeys = fc
      .tuple(fc.constantFrom(...keys), fc.nat(), fc.nat(2), fc.stringMatching(/^[a-z]{0,2}$/))
      .map(([key, offset, deleteCount, insertion]) => {
        const index = offset % (key.length + 1);
        return key.slice(0, index) + insertion + key.slice(index + deleteCount);
      });

    fc.assert(
      fc.property(editedKeys, (editedKey) => {
        const expectedBirdIds = keys
          .filter((key) => calculateEditDistance(editedKey, key).steps <= 1)
          .flatMap((key) => findExactBirdIds(key, nameIndex));

        expect(new Set(findFuzzyBirdIds(editedKey, nameIndex))).toEqual(new Set(expectedBirdIds));
      }),
      { seed: 1 },
    );
  });
});
