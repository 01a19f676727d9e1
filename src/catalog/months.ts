export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

type MonthRange = { first: number; last: number };

/** Returns the month of `date` in local time, from 1 to 12. */
export function getMonth(date: Date): number {
  return date.getMonth() + 1;
}

/** Groups consecutive months; a range may wrap past December. All twelve months give no range. */
export function groupMonthRanges(months: readonly number[]): MonthRange[] {
  const firstMonths = months.filter((month) => !months.some((other) => getNextMonth(other) === month));
  return firstMonths.map((first) => {
    let last = first;
    while (months.includes(getNextMonth(last))) last = getNextMonth(last);
    return { first, last };
  });
}

function getNextMonth(month: number): number {
  return (month % 12) + 1;
}
