const MS_PER_DAY = 86_400_000;

/** Returns the local calendar date as days since 1970-01-01, so that a day ends at the user's midnight. */
export function getCalendarDay(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** Returns local midnight of `calendarDay`. */
export function getDayStart(calendarDay: number): Date {
  return new Date(1970, 0, 1 + calendarDay);
}
