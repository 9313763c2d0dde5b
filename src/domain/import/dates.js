import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import { ImportError, RowError } from './errors';
import { shortenText } from '../../../functions/shared/text';

const QUOTED_TEXT_MAX_LENGTH = 40;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.] ?(\d{1,2})[-/.] ?(\d{1,2})\.?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})([-/.]) ?(\d{1,2})[-/.] ?(\d{4}|\d{2})\b/;
const TIME_PATTERN =
  /(?:T|,? (?:at )?)(\d{1,2})(:\d{2}(?::\d{2}(?:[.,]\d+)?)?)\s?([AP]M)?\s?(Z|UTC|GMT)?([+-]\d{2}:?\d{2})?$/i;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const NAMED_MONTH_FORMATS = ['d MMMM yy', 'd MMMM yyyy', 'MMMM d yy', 'MMMM d yyyy'];
/** Two-digit years are read as 1970 to 2069. */
const REFERENCE_DATE = new Date(2020, 0, 1);
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);

/** Returns 'day-first' or 'month-first' when only one of them can read `text`, otherwise null. */
function getImpliedOrder(text) {
  const [, first, separator, second] = text.match(YEAR_LAST_PATTERN) ?? [];
  if (Number(second) > 12) return 'month-first';
  if (Number(first) > 12 || separator === '.') return 'day-first';
  return null;
}

function isAmbiguousDate(text) {
  const match = text.match(YEAR_LAST_PATTERN);
  return match !== null && getImpliedOrder(text) === null && Number(match[1]) !== Number(match[3]);
}

/** Returns the order of day and month on which `texts` agree, or null. */
export function findDateOrder(texts) {
  const orders = new Set(texts.map(getImpliedOrder).filter(Boolean));
  return orders.size === 1 ? [...orders][0] : null;
}

/** Returns the day in `text` as yyyy-MM-dd, or '' when it cannot be read. */
function normalizeDay(text, dateOrder) {
  const [, year, month, day] = text.match(YEAR_FIRST_PATTERN) ?? [];
  if (year) return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

  const dayAndMonth = (getImpliedOrder(text) ?? dateOrder) === 'day-first' ? 'd M' : 'M d';
  const formats = YEAR_LAST_PATTERN.test(text)
    ? [`${dayAndMonth} yy`, `${dayAndMonth} yyyy`]
    : NAMED_MONTH_FORMATS;
  const words = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(/(?:(\d)(?:st|nd|rd|th))?[-/., ]+/g, '$1 ');
  for (const dayFormat of formats) {
    const date = parse(words, dayFormat, REFERENCE_DATE);
    if (date.getFullYear() >= 1000) return format(date, 'yyyy-MM-dd');
  }
  return '';
}

function normalizeTime([, hourText, minutesAndSeconds, meridiem, utcName, offset]) {
  const afternoonHours = meridiem?.toUpperCase() === 'PM' ? 12 : 0;
  const hour = meridiem ? (Number(hourText) % 12) + afternoonHours : hourText;
  return `T${String(hour).padStart(2, '0')}${minutesAndSeconds}${offset ?? (utcName ? 'Z' : '')}`;
}

/** The digit count tells a spreadsheet's day number, yyyyMMdd, and Unix time in s, ms or µs apart. */
function parseNumericDate(digits) {
  if (digits.length === 5) return addDays(SPREADSHEET_EPOCH, Number(digits)).getTime();
  if (digits.length === 8) return parseISO(digits).getTime();
  const millisecondsPerUnit = { 9: 1000, 10: 1000, 12: 1, 13: 1, 16: 0.001 }[digits.length];
  return Math.round(Number(digits) * millisecondsPerUnit);
}

function parseDateText(text, dateOrder) {
  const [, digits] = text.match(/^(\d+)(\.\d+)?$/) ?? [];
  if (digits) return parseNumericDate(digits);
  const timeMatch = text.match(TIME_PATTERN);
  const day = normalizeDay(text.slice(0, timeMatch?.index), dateOrder);
  return day ? parseISO(timeMatch ? day + normalizeTime(timeMatch) : day).getTime() : NaN;
}

function createAmbiguousDateError(text, { fileName, rowNumber }) {
  const dateReadings = ['day-first', 'month-first'].map((dateOrder) => ({
    dateOrder,
    label: format(parseDateText(text, dateOrder), 'd MMMM yyyy'),
  }));
  return new ImportError(
    'ambiguous-dates',
    `The date “${text}” in row ${rowNumber} of “${fileName}” could be ${dateReadings[0].label} ` +
      `or ${dateReadings[1].label}, and the other dates don’t settle it.`,
    { dateReadings },
  );
}

/**
 * Returns the time in `text` in ms, or null when there is none. A date without a time zone is
 * local. `entry` is named in the error when `text` needs a `dateOrder` and none is given.
 */
export function parseDate(text, dateOrder, entry) {
  if (!text || text === '0') return null;
  const timeMs = parseDateText(text, dateOrder);
  if (Number.isNaN(timeMs)) {
    throw new RowError(
      `“${shortenText(text, QUOTED_TEXT_MAX_LENGTH)}” isn’t a date. Write it like 2024-12-31.`,
    );
  }
  if (!dateOrder && isAmbiguousDate(text)) throw createAmbiguousDateError(text, entry);
  return timeMs;
}
