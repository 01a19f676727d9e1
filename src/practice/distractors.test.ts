import seedrandom from 'seedrandom';
import { buildBird, buildBirds, buildCard } from '../../test/builders';
import { selectDistractors } from './distractors';

const target = buildBird('target', { similarBirdIds: ['similar-1', 'similar-2'] });
const similarBirds = [
  buildBird('similar-1'),
  buildBird('similar-2'),
  buildBird('similar-3', { similarBirdIds: ['target'] }),
];

function selectIds(schedule, birds = [target, ...similarBirds, ...buildBirds(20)]) {
  return selectDistractors({ target, birds, schedule, newBirdIds: [], random: seedrandom('1') })
    .map((bird) => bird.id)
    .sort();
}

it.each([
  [0, 0],
  [1, 1],
  [2, 2],
  [7, 3],
])('at a streak of %d offers %d similar birds', (streak, expectedCount) => {
  expect(selectIds({ target: buildCard({ streak }) }).filter((id) => id.startsWith('similar'))).toHaveLength(
    expectedCount,
  );
});

it('prefers birds that the user has met', () => {
  expect(selectIds({ 'bird-4': buildCard(), 'bird-5': buildCard(), 'bird-6': buildCard() })).toEqual([
    'bird-4',
    'bird-5',
    'bird-6',
  ]);
});

it('falls back on similar birds when there are no others', () => {
  expect(selectIds({}, [target, ...similarBirds])).toEqual(['similar-1', 'similar-2', 'similar-3']);
});
