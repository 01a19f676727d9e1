import { addDays } from 'date-fns/addDays';
import { buildBirds } from '../../test/builders';
import { SessionDriver } from '../../test/SessionDriver';

const PAIR_DRILL = { mode: 'pairDrill', poolBirdIds: ['bird-1', 'bird-2'] };

describe('the schedule', () => {
  it('is fed by a single-bird quiz round', () => {
    const driver = new SessionDriver(buildBirds(4)).startQuiz();
    const { targetBirdIds } = driver.round;

    driver.answerRound();

    expect(Object.keys(driver.progress.schedule)).toEqual(targetBirdIds);
  });

  it('is fed by an exam', () => {
    const driver = new SessionDriver(buildBirds(4)).startSession({
      mode: 'exam',
      poolBirdIds: ['bird-3'],
      questionCount: 1,
    });

    expect(Object.keys(driver.finishSession().progress.schedule)).toEqual(['bird-3']);
  });

  it('is not fed by rounds with several birds', () => {
    expect(
      new SessionDriver(buildBirds(4)).startQuiz({ simultaneous: 2 }).finishSession().progress.schedule,
    ).toEqual({});
  });

  it('is not fed by a pair drill', () => {
    expect(
      new SessionDriver(buildBirds(4)).startSession(PAIR_DRILL).finishSession().progress.schedule,
    ).toEqual({});
  });
});

it.each([
  [9, 0],
  [8, 1],
])('after a pair drill with %d correct, %d confusions remain', (correctCount, expectedLength) => {
  const driver = new SessionDriver(buildBirds(4));
  driver.progress = {
    ...driver.progress,
    confusions: [{ targetBirdId: 'bird-2', selectedBirdId: 'bird-1', count: 3 }],
  };

  driver
    .startSession(PAIR_DRILL)
    .finishSession((round) => (round.index < correctCount ? round.targetBirdIds : []));

  expect(driver.progress.confusions).toHaveLength(expectedLength);
});

describe('after 10,000 rounds on 200 days', () => {
  const driver = new SessionDriver(buildBirds(160));

  beforeAll(() => {
    for (let day = 0; day < 200; day++) {
      driver.now = addDays(driver.now, 1);
      driver.startQuiz({ rounds: 50, choices: 12 }).finishSession((round) => [round.choiceBirdIds[0]]);
    }
  });

  it('the document is below 500 kB', () => {
    expect(JSON.stringify(driver.progress).length).toBeLessThan(500_000);
  });

  it('the totals still count every round', () => {
    expect(Object.values(driver.progress.stats).reduce((sum, stat) => sum + stat.played, 0)).toBe(10_000);
  });
});
