import { parseDate } from './dates';
import { RowError } from './errors';
import { refinePlaceKind } from '../../../functions/shared/detection/foodWords';
import { cleanText } from '../../../functions/shared/detection/titleNoise';
import { isStorableUrl } from '../../../functions/shared/detection/urls';
import { isPlaceKind } from '../../../functions/shared/kinds';
import { ADDRESS_MAX_LENGTH, TITLE_MAX_LENGTH } from '../../../functions/shared/limits';
import { parseSharedText } from '../../../functions/shared/parseSharedText';
import { shortenText } from '../../../functions/shared/text';

/** What the decoder puts in place of bytes that are not valid in the file's encoding. */
export const REPLACEMENT_CHARACTER = '\ufffd';
/** A bookmarklet or a `place:` query can contain a web address without being one. */
const OTHER_SCHEME_PATTERN = /^(?!https?:|spotify:)[a-z][a-z+-]*:/i;

function assertReadableText({
  title = '',
  url = '',
  address = '',
  comments = [],
  listTitles = [],
}) {
  const texts = [title, url, address, ...comments, ...listTitles];
  if (texts.some((text) => text.includes(REPLACEMENT_CHARACTER))) {
    throw new RowError('Some letters can’t be read. Save the file as UTF-8 and import it again.');
  }
}

/** Returns what the entry's link says about it, or nothing when it has no link. */
function detectFromUrl({ kind, title, url, isUrlOptional }) {
  if (!url) {
    if (isUrlOptional) return {};
    throw new RowError('It has no link.');
  }
  // Detection is the slowest step, and has nothing to add to a named film, book or song.
  if (title && kind && !isPlaceKind(kind) && isStorableUrl(url)) return { url };

  const encodedUrl = url.replace(/\s/g, '%20');
  const detected = OTHER_SCHEME_PATTERN.test(url) ? {} : parseSharedText(encodedUrl);
  // In a shared text, final punctuation ends the sentence. In a file, it is part of the link.
  if (isStorableUrl(encodedUrl)) return { ...detected, url: encodedUrl };
  if (!detected.url) throw new RowError('Its link isn’t a web address.');
  return detected;
}

function parseDegrees(text, maxDegrees) {
  const degrees = text ? Number(text.replace(',', '.').replace('−', '-')) : NaN;
  if (!(Math.abs(degrees) <= maxDegrees)) throw new RowError('Its coordinates aren’t on the map.');
  return degrees;
}

function parsePosition(entry) {
  if (!entry.lat && !entry.lng) return null;
  const lat = parseDegrees(entry.lat, 90);
  const lng = parseDegrees(entry.lng, 180);
  // Takeout writes [0, 0] for a place that it cannot locate.
  return lat === 0 && lng === 0 ? null : { lat, lng };
}

/**
 * Turns a format's entry into item fields, or throws a `RowError`. An entry has a `rowNumber` and,
 * each optional: the texts `kind`, `title`, `url`, `address`, `lat`, `lng`, `imageUrl`,
 * `createdDate` and `doneDate`; the text lists `comments` and `listTitles`; `isDone`,
 * `isUrlOptional` and `skipReason`.
 */
export function buildItem(entry, { fileName, dateOrders }) {
  if (entry.skipReason) throw new RowError(entry.skipReason);
  assertReadableText(entry);

  const givenTitle = cleanText(entry.title ?? '');
  const ownTitle = isStorableUrl(givenTitle) || givenTitle === entry.url ? '' : givenTitle;
  const address = cleanText(entry.address ?? '');
  const detected = detectFromUrl({ ...entry, title: ownTitle });
  const position = parsePosition(entry) ?? detected;
  const title = ownTitle || address || detected.title;
  if (!title) throw new RowError('It has no name or link.');

  const location = { fileName, rowNumber: entry.rowNumber };
  return {
    kind: refinePlaceKind(entry.kind ?? detected.kind, ownTitle || detected.title),
    title: shortenText(title, TITLE_MAX_LENGTH),
    isTitleCustom: ownTitle !== '',
    url: detected.url ?? null,
    imageUrl: isStorableUrl(entry.imageUrl ?? '') ? entry.imageUrl : null,
    lat: position.lat ?? null,
    lng: position.lng ?? null,
    address: shortenText(address, ADDRESS_MAX_LENGTH) || (detected.address ?? null),
    isPrivate: true,
    createdAt: parseDate(entry.createdDate, dateOrders.createdDate, location),
    isDone: Boolean(entry.isDone),
    doneAt: entry.isDone ? parseDate(entry.doneDate, dateOrders.doneDate, location) : null,
  };
}
