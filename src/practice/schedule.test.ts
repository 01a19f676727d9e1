import { getMasteryLevel, reviewCard } from './schedule';

function answerCorrectly(days, card = undefined) {
  return days.reduce((current, day) => reviewCard(current, true, day), card);
}

it.each([
  [[], 'new'],
  [[1], 'learning'],
  [[1, 1, 1], 'learning'],
  [[1, 2], 'learning'],
  [[1, 2, 9], 'mastered'],
])('rates correct answers on the days %j as %s', (days, expectedLevel) => {
  expect(getMasteryLevel(answerCorrectly(days))).toBe(expectedLevel);
});

it('loses mastery on a miss', () => {
  expect(getMasteryLevel(reviewCard(answerCorrectly([1, 2, 3]), false, 4))).toBe('learning');
});

it('makes a missed bird due the next day', () => {
  expect(reviewCard(answerCorrectly([1, 5, 20]), false, 60).dueDay).toBe(61);
});

it('lengthens the interval with each review on its due day', () => {
  const first = answerCorrectly([0]);
  const second = answerCorrectly([first.dueDay], first);

  expect(second.dueDay - second.reviewDay).toBeGreaterThan(first.dueDay);
});

it('counts a day once when a time zone change repeats it', () => {
  expect(answerCorrectly([5, 4, 5]).streak).toBe(1);
});

it('continues the streak after a clock that was a year ahead is corrected', () => {
  expect(answerCorrectly([370, 5, 6]).streak).toBe(2);
});
