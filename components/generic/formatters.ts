import {memoize} from 'es-toolkit';
import {i18n} from '../../translation';
import {formatBytes} from '../../translation/formatters';

// Constructing an Intl formatter takes milliseconds on Android, too long for a list row.
const getFormats = memoize((languageTag: string) => ({
  time: new Intl.DateTimeFormat(languageTag, {
    timeStyle: 'short',
  }),
  day: new Intl.DateTimeFormat(languageTag, {day: 'numeric', month: 'short'}),
  dayWithYear: new Intl.DateTimeFormat(languageTag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  }),
  number: new Intl.NumberFormat(languageTag),
}));

function formatDay(date: Date, now: Date): string {
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (date.toDateString() === now.toDateString()) {
    return i18n.t('common.today');
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return i18n.t('common.yesterday');
  }
  const {day, dayWithYear} = getFormats(i18n.language);
  return (date.getFullYear() === now.getFullYear() ? day : dayWithYear).format(
    date,
  );
}

/** Formats as "Today, 9:15" or "4 Jan, 11:02", in the interface language and the local time zone. */
export function formatDateTime(
  value: Date | string | number,
  now: Date = new Date(),
): string {
  const date = new Date(value);
  return `${formatDay(date, now)}, ${getFormats(i18n.language).time.format(
    date,
  )}`;
}

export function formatNumber(value: number): string {
  return getFormats(i18n.language).number.format(value);
}

export function formatSize(sizeBytes: number): string {
  return formatBytes(sizeBytes, i18n.language);
}

/** The no-break space keeps the dot from starting a line. */
export const DETAIL_SEPARATOR = '\u00a0· ';

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(
  ...details: (string | false | undefined)[]
): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
