import { getCalendarDay } from '@/quiz/calendarDay';
import { buildBird, buildBirds, buildCard } from '../../test/builders';
import { SessionDriver } from '../../test/SessionDriver';
import { estimateMinutes, planDailyPractice } from './practicePlan';

const NOW = new Date(2027, 3, 10, 12);
const TODAY = getCalendarDay(NOW);

function planToday(birds, schedule, stats = {}) {
  return planDailyPractice(birds, { schedule, stats }, NOW);
}

function buildDueSchedule(birdCount) {
  return Object.fromEntries(buildBirds(birdCount).map((bird) => [bird.id, buildCard({ dueDay: TODAY })]));
}

it('takes due birds, the most overdue first', () => {
  const schedule = {
    'bird-1': buildCard({ dueDay: TODAY }),
    'bird-2': buildCard({ dueDay: TODAY + 1 }),
    'bird-3': buildCard({ dueDay: TODAY - 5 }),
  };

  expect(planToday(buildBirds(3), schedule).reviewBirdIds).toEqual(['bird-3', 'bird-1']);
});

it('takes the three commonest new birds', () => {
  expect(planToday(buildBirds(9).reverse(), {}).newBirdIds).toEqual(['bird-1', 'bird-2', 'bird-3']);
});

it('prefers a bird that sings this month to a commoner silent one', () => {
  const birds = [
    buildBird('silent', { learningOrder: 1, singingMonths: [5] }),
    buildBird('singing', { learningOrder: 2 }),
  ];

  expect(planToday(birds, {}).newBirdIds).toEqual(['singing', 'silent']);
});

it('introduces a due bird that was never identified before other new birds', () => {
  const plan = planToday(buildBirds(9), { 'bird-9': buildCard() }, { 'bird-9': { played: 1, correct: 0 } });

  expect(plan).toEqual({ reviewBirdIds: [], newBirdIds: ['bird-9', 'bird-1', 'bird-2'] });
});

it('adds no new birds to a backlog', () => {
  expect(planToday(buildBirds(60), buildDueSchedule(40)).newBirdIds).toEqual([]);
});

it.each([6, 10, 40])('plans three minutes with %d birds due', (dueCount) => {
  expect(estimateMinutes(planToday(buildBirds(60), buildDueSchedule(dueCount)))).toBe(3);
});

describe('a practice session', () => {
  const startPractice = (plan) => new SessionDriver(buildBirds(9)).startSession({ mode: 'practice', plan });
  const listTargets = (driver) => driver.session.rounds.flatMap((round) => round.targetBirdIds);

  it('asks due birds first and, when it is short, each new bird twice', () => {
    const driver = startPractice({ reviewBirdIds: ['bird-5'], newBirdIds: ['bird-1'] }).finishSession();

    expect(listTargets(driver)).toEqual(['bird-5', 'bird-1', 'bird-1']);
  });

  it('asks a missed bird again three rounds later', () => {
    const driver = startPractice({ reviewBirdIds: buildBirds(6).map((bird) => bird.id), newBirdIds: [] });
    const [missedBirdId] = driver.round.targetBirdIds;

    driver.answerRound([]);

    expect(listTargets(driver.finishSession()).lastIndexOf(missedBirdId)).toBe(3);
  });

  it('ends although every answer is wrong', () => {
    const driver = startPractice({ reviewBirdIds: ['bird-1', 'bird-2'], newBirdIds: [] }).finishSession(
      () => [],
    );

    expect(driver.session.rounds).toHaveLength(8);
  });
});
