import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { AssetTotals } from '@/domain/asset';
import { getDay, getYear, type Day, type DayRange, type Month } from '@/domain/day';

import { formatCount, type Language, type Translate } from './translator';

const DATE_PATTERNS = {
  en: {
    monthDay: 'MMM d',
    shortDate: 'MMM d, yyyy',
    longDate: 'MMMM d, yyyy',
    weekday: 'EEEE',
    weekdayMonthDay: 'EEE, MMM d',
    weekdayDate: 'EEE, MMM d, yyyy',
    shortMonth: 'MMM yyyy',
    longMonth: 'MMMM yyyy',
    monthName: 'MMMM',
    shortMonthName: 'MMM',
    time12Hour: 'h:mm a',
  },
  zh: {
    monthDay: 'M月d日',
    shortDate: 'yyyy年M月d日',
    longDate: 'yyyy年M月d日',
    weekday: 'EEEE',
    weekdayMonthDay: 'M月d日 EEE',
    weekdayDate: 'yyyy年M月d日 EEE',
    shortMonth: 'yyyy年M月',
    longMonth: 'yyyy年M月',
    monthName: 'M月',
    shortMonthName: 'M月',
    time12Hour: 'a h:mm',
  },
};

const DATE_FNS_LOCALE_BY_LANGUAGE = { en: enUS, zh: zhCN };
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

export type DateStyle = keyof (typeof DATE_PATTERNS)['en'];

type SizeTotals = Pick<AssetTotals, 'byteCount' | 'unsizedCount'>;

export interface Formatter {
  formatCount(count: number): string;
  /** Decimal units, as both phones use, after a no-break space. Null reads as unknown. */
  formatBytes(byteCount: number | null): string;
  /** A sum of sizes, which says so while some are missing. */
  formatTotalSize(totals: SizeTotals): string;
  /** Such as "12 items · 184 MB". */
  formatItemsAndSize(totals: Omit<AssetTotals, 'reviewedCount'>): string;
  formatDuration(seconds: number): string;
  formatDate(dayOrMonth: Day | Month, style: DateStyle): string;
  /** A shared year is written once: last in English, first in Chinese. */
  formatDayRange(range: DayRange): string;
  /** "Today", "Yesterday", or the date, with its year unless that is the current one. */
  formatRelativeDay(day: Day): string;
  formatTime(time: number): string;
}

export function createFormatter(
  language: Language,
  t: Translate,
  uses24HourClock: boolean,
): Formatter {
  const patterns = DATE_PATTERNS[language];
  const options = { locale: DATE_FNS_LOCALE_BY_LANGUAGE[language] };

  function formatDate(dayOrMonth: Day | Month, style: DateStyle): string {
    return format(parseISO(dayOrMonth), patterns[style], options);
  }

  function formatTotalSize({ byteCount, unsizedCount }: SizeTotals): string {
    if (byteCount === 0 && unsizedCount > 0) return t('common.sizeCounting');
    const size = formatBytes(byteCount);
    return unsizedCount > 0 ? t('common.sizeStillCounting', { size }) : size;
  }

  return {
    formatCount,
    formatDuration,
    formatDate,
    formatBytes: (byteCount) =>
      byteCount === null ? t('common.sizeUnknown') : formatBytes(byteCount),
    formatTotalSize,
    formatItemsAndSize: (totals) =>
      `${t('common.itemCount', { count: totals.assetCount })} · ${formatTotalSize(totals)}`,
    formatDayRange({ fromDay, toDay }) {
      const isOneYear = getYear(fromDay) === getYear(toDay);
      const from = formatDate(fromDay, isOneYear && language === 'en' ? 'monthDay' : 'shortDate');
      const to = formatDate(toDay, isOneYear && language === 'zh' ? 'monthDay' : 'shortDate');
      return `${from} – ${to}`;
    },
    formatRelativeDay(day) {
      const today = getDay(Date.now());
      if (day === today) return t('common.today');
      if (day === getDay(subDays(Date.now(), 1))) return t('common.yesterday');
      return formatDate(day, getYear(day) === getYear(today) ? 'weekdayMonthDay' : 'weekdayDate');
    },
    formatTime: (time) => format(time, uses24HourClock ? 'HH:mm' : patterns.time12Hour, options),
  };
}

function formatBytes(byteCount: number): string {
  let value = byteCount;
  let unitIndex = 0;
  while (value >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex++;
  }
  const digitCount = unitIndex >= 2 && value < 99.95 ? 1 : 0;
  return `${value.toFixed(digitCount)}\u00A0${BYTE_UNITS[unitIndex]}`;
}

function formatDuration(seconds: number): string {
  const totalSeconds = Math.round(seconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const remainder = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${remainder}`
    : `${minutes}:${remainder}`;
}
