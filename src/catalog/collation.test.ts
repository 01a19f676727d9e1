import { readCatalogFacts } from '../../test/birdFacts';
import { getSectionLetter, sortBirdsByName } from './collation';

const BIRD_IDS = ['cuculus-canorus', 'sturnus-vulgaris', 'turdus-merula'];
const birds = readCatalogFacts().filter((bird) => BIRD_IDS.includes(bird.id));

describe('sortBirdsByName', () => {
  it('sorts by the name in the given language', () => {
    expect(sortBirdsByName(birds, 'de').map((bird) => bird.names.de)).toEqual(['Amsel', 'Kuckuck', 'Star']);
  });

  it('sorts an accented letter with its base letter', () => {
    expect(sortBirdsByName(birds, 'fr').map((bird) => bird.names.fr)).toEqual([
      'Coucou gris',
      'Étourneau sansonnet',
      'Merle noir',
    ]);
  });

  it('does not mutate its input', () => {
    sortBirdsByName(birds, 'de');

    expect(birds.map((bird) => bird.id)).toEqual(BIRD_IDS);
  });
});

describe('getSectionLetter', () => {
  it.each([
    ['Amsel', 'A'],
    ['Étourneau sansonnet', 'E'],
  ])('lists %s under %s', (name, expectedLetter) => {
    expect(getSectionLetter(name)).toBe(expectedLetter);
  });
});
