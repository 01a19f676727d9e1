import type { Month } from 'date-fns';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import { groupMonthRanges, MONTHS } from '@/catalog/months';
import type { Language } from '@/catalog/types';
import { getCalendarDay, getDayStart } from '@/quiz/calendarDay';
import type { BirdStat } from '@/quiz/statistics';

const DATE_LOCALES = { de, en: enUS, fr };
const BYTES_PER_MEGABYTE = 1_000_000;

export function formatMonth(month: number, language: Language, width: 'wide' | 'narrow' = 'wide'): string {
  return DATE_LOCALES[language].localize.month((month - 1) as Month, { width });
}

export function formatMonthRanges(months: readonly number[], language: Language, t: TFunction): string {
  if (months.length === MONTHS.length) return t('months.allYear');
  const ranges = groupMonthRanges(months).map((range) => {
    const first = formatMonth(range.first, language);
    return range.first === range.last
      ? first
      : t('months.range', { first, last: formatMonth(range.last, language) });
  });
  return ranges.join(', ');
}

export function formatBirdStat(
  stat: BirdStat | undefined,
  today: number,
  language: Language,
  t: TFunction,
): string {
  if (!stat) return t('statistics.notPlayed');
  const identified = t('statistics.identified', { correct: stat.correct, played: stat.played });
  return `${identified} · ${formatLastSeen(stat.lastSeenAt, today, language, t)}`;
}

/** Counts calendar days, so that late last night is "yesterday". */
function formatLastSeen(lastSeenAt: string, today: number, language: Language, t: TFunction): string {
  const day = getCalendarDay(new Date(lastSeenAt));
  if (day >= today) return t('common.today');
  if (day === today - 1) return t('common.yesterday');
  return formatDistanceStrict(getDayStart(day), getDayStart(today), {
    addSuffix: true,
    locale: DATE_LOCALES[language],
  });
}

export function formatPercentage(percentage: number | null, t: TFunction): string {
  return percentage === null ? '–' : t('common.percentage', { percentage });
}

export function formatMegabytes(bytes: number, language: Language): string {
  return (bytes / BYTES_PER_MEGABYTE).toLocaleString(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}
