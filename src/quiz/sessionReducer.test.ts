import { buildBirds } from '../../test/builders';
import { SessionDriver } from '../../test/SessionDriver';

const CHECK_ACTION = { type: 'checkRound', answer: { selectedBirdIds: ['bird-1'] } };

function toggleAnswers(simultaneous, birdIds) {
  const driver = new SessionDriver(buildBirds(4)).startQuiz({ simultaneous });
  for (const birdId of birdIds) driver.dispatchAction({ type: 'toggleAnswer', birdId });
  return driver;
}

it('replaces the selection in a round with one bird', () => {
  expect(toggleAnswers(1, ['bird-1', 'bird-2']).round.selectedBirdIds).toEqual(['bird-2']);
});

it('caps the selection at the number of birds', () => {
  expect(toggleAnswers(2, ['bird-1', 'bird-2', 'bird-3']).round.selectedBirdIds).toEqual([
    'bird-1',
    'bird-2',
  ]);
});

it('deselects an answer on a second toggle', () => {
  expect(toggleAnswers(2, ['bird-1', 'bird-2', 'bird-1']).round.selectedBirdIds).toEqual(['bird-2']);
});

it.each([CHECK_ACTION, { type: 'toggleAnswer', birdId: 'bird-2' }, { type: 'countReplay' }])(
  'ignores $type in a checked round',
  (action) => {
    const driver = toggleAnswers(1, ['bird-1']);
    driver.dispatchAction(CHECK_ACTION);
    const checkedProgress = driver.progress;

    driver.dispatchAction(action);

    expect(driver.progress).toBe(checkedProgress);
  },
);

it('does not advance past an unchecked round', () => {
  const driver = toggleAnswers(1, []);

  driver.dispatchAction({ type: 'advanceRound' });

  expect(driver.session.currentRound).toBe(0);
});

it('leaves an excluded bird out for the rest of the quiz', () => {
  const driver = new SessionDriver(buildBirds(5)).startQuiz();

  driver.dispatchAction({ type: 'excludeBird', birdId: 'bird-1' });

  expect(driver.finishSession().session.rounds.flatMap((round) => round.choiceBirdIds)).not.toContain(
    'bird-1',
  );
});

it('ends early with its checked rounds when too few birds remain', () => {
  const driver = new SessionDriver(buildBirds(4)).startQuiz();
  driver.answerRound();

  driver.dispatchAction({ type: 'excludeBird', birdId: 'bird-1' });

  expect(driver.session).toMatchObject({
    state: 'finished',
    endedEarly: true,
    score: 1,
    rounds: [{ checked: true }],
  });
});
