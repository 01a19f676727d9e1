import { groupMonthRanges } from './months';

it('joins a range across the new year', () => {
  expect(groupMonthRanges([1, 2, 3, 11, 12])).toEqual([{ first: 11, last: 3 }]);
});

it('separates spring and autumn passage', () => {
  expect(groupMonthRanges([4, 5, 9])).toEqual([
    { first: 4, last: 5 },
    { first: 9, last: 9 },
  ]);
});
