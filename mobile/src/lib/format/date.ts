import dayjs, { type ConfigType } from 'dayjs';

const INDIA_UTC_OFFSET_MS = 330 * 60_000;

/** Formats as the API's calendar date: 2027-01-18. */
export function formatIsoDate(date: ConfigType): string {
  return dayjs(date).format('YYYY-MM-DD');
}

/** Formats as the API's month: 2027-01. */
export function formatIsoMonth(date: ConfigType): string {
  return dayjs(date).format('YYYY-MM');
}

/** Returns the ISO calendar date of `instant` in the IANA zone `timeZone`. */
export function getDateInTimeZone(instant: Date, timeZone: string): string {
  // Hermes on iOS can reject this name (facebook/hermes#1100). Its offset is constant.
  if (timeZone === 'Asia/Kolkata') {
    return new Date(instant.getTime() + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
  }
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Formats as "18 Jan". */
export function formatShortDate(date: ConfigType): string {
  return dayjs(date).format('D MMM');
}

/** Formats as "18 Jan 2027". */
export function formatDate(date: ConfigType): string {
  return dayjs(date).format('D MMM YYYY');
}

/** Formats as "18 Jan" in the current year, and as "18 Jan 2026" in another. */
export function formatCompactDate(date: ConfigType): string {
  return dayjs().isSame(date, 'year') ? formatShortDate(date) : formatDate(date);
}

/** Formats as "Monday, 18 Jan" in the current year, and as "18 Jan 2026" in another. */
export function formatWeekdayDate(date: ConfigType): string {
  return dayjs().isSame(date, 'year') ? dayjs(date).format('dddd, D MMM') : formatDate(date);
}

/** Formats as "23–26 Jan 2027", naming a month or a year twice only when it changes. */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = dayjs(startDate);
  const endText = formatDate(endDate);
  if (startDate === endDate) {
    return endText;
  }
  if (start.isSame(endDate, 'month')) {
    return `${start.date()}–${endText}`;
  }
  const startText = start.isSame(endDate, 'year') ? formatShortDate(start) : formatDate(start);
  return `${startText} – ${endText}`;
}

/** Formats as "Jan". */
export function formatShortMonthName(date: ConfigType): string {
  return dayjs(date).format('MMM');
}

/** Formats as "January 2027". */
export function formatMonth(date: ConfigType): string {
  return dayjs(date).format('MMMM YYYY');
}

/** Formats as "January". */
export function formatMonthName(date: ConfigType): string {
  return dayjs(date).format('MMMM');
}

/** Formats as "9:32 am". */
export function formatTime(instant: ConfigType): string {
  return dayjs(instant).format('h:mm a');
}
