import { listWeeklyAccuracy } from './history';

it('sums the days of each week that ends today', () => {
  const history = [
    { day: 80, played: 10, correct: 2 },
    { day: 94, played: 2, correct: 0 },
    { day: 100, played: 6, correct: 6 },
  ];

  expect(listWeeklyAccuracy(history, 100, 3)).toEqual([
    { weeksAgo: 2, percentage: 20 },
    { weeksAgo: 1, percentage: null },
    { weeksAgo: 0, percentage: 75 },
  ]);
});
