import { readCatalogFacts } from '../../test/birdFacts';
import fixtures from '../../test/fixtures/birdNames.json';
import { createNameIndex } from './nameIndex';
import { matchTypedAnswer } from './typedAnswer';

const nameIndex = createNameIndex(readCatalogFacts());

describe('matchTypedAnswer', () => {
  it.each(fixtures.typedAnswers)('grades "$text" for $targetBirdId as $expectedCorrect', (fixture) => {
    expect(matchTypedAnswer(fixture.text, fixture.targetBirdId, nameIndex).isCorrect).toBe(
      fixture.expectedCorrect,
    );
  });

  it.each(['Gimpel', 'Dompfaff', 'bullfinch', 'Bouvreuil pivoine', 'Pyrrhula pyrrhula'])(
    'accepts the name %s',
    (text) => {
      expect(matchTypedAnswer(text, 'pyrrhula-pyrrhula', nameIndex)).toEqual({
        isCorrect: true,
        namedBirdId: 'pyrrhula-pyrrhula',
      });
    },
  );

  it.each([
    ['insertion', 'Kohlmeisse'],
    ['deletion', 'ohlmeise'],
    ['substitution', 'Kohlmaise'],
    ['transposition', 'Kohmleise'],
  ])('accepts one %s', (_kind, text) => {
    expect(matchTypedAnswer(text, 'parus-major', nameIndex).isCorrect).toBe(true);
  });

  it.each([
    ['two typos', 'Kolmaise'],
    ['a group name', 'Tit'],
    ['two names', 'Kohlmeise Blaumeise'],
    ['blank text', ' '],
  ])('names no bird for %s', (_kind, text) => {
    expect(matchTypedAnswer(text, 'parus-major', nameIndex)).toEqual({ isCorrect: false, namedBirdId: null });
  });

  it('rejects the name of another bird that is one edit from the target', () => {
    expect(matchTypedAnswer('Ringdrossel', 'turdus-philomelos', nameIndex)).toEqual({
      isCorrect: false,
      namedBirdId: 'turdus-torquatus',
    });
  });

  it('rejects a partial name of another bird that is one edit from the target', () => {
    expect(matchTypedAnswer('Crake', 'grus-grus', nameIndex).isCorrect).toBe(false);
  });

  it('identifies a misspelled wrong answer', () => {
    expect(matchTypedAnswer('Blaumaise', 'parus-major', nameIndex).namedBirdId).toBe('cyanistes-caeruleus');
  });

  it('names no bird for a wrong answer that is one edit from two birds', () => {
    expect(matchTypedAnswer('Dingdrossel', 'parus-major', nameIndex).namedBirdId).toBeNull();
  });
});
