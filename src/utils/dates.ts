import { FORMAT_LOCALE } from '@/i18n';

import { preventLineBreaks } from './text';

const DATE_ONLY_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function formatIsoDate(isoDate: string, options: Intl.DateTimeFormatOptions): string {
  // `Date` reads a date without a time as UTC midnight, which is the previous day in America.
  const date = new Date(DATE_ONLY_PATTERN.test(isoDate) ? `${isoDate}T00:00:00` : isoDate);
  return new Intl.DateTimeFormat(FORMAT_LOCALE, options).format(date);
}

/** "Jan 10, 2027" in the US locale. */
export function formatDate(isoDate: string): string {
  return formatIsoDate(isoDate, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** "Jan 10, 9:41 AM" in the US locale. */
export function formatDateTime(isoDate: string): string {
  return formatIsoDate(isoDate, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "Mar 14 – Mar 18" in the US locale. Hermes has no `Intl.DateTimeFormat.formatRange`. */
export function formatDateRange(startIsoDate: string, endIsoDate: string): string {
  const [start, end] = [startIsoDate, endIsoDate].map((isoDate) =>
    preventLineBreaks(formatIsoDate(isoDate, { day: 'numeric', month: 'short' })),
  );
  return start === end ? start : `${start} – ${end}`;
}
