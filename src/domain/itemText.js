import { formatDecimalCoordinates } from './map/format';
import { hasPin } from './map/geodesy';
import { parseWebUrl } from '../../functions/shared/detection/urls';

/** Each kind's word for an item that is done. A photo has none. */
export const DONE_LABELS = {
  film: 'Watched',
  book: 'Read',
  song: 'Listened',
  link: 'Read',
  place: 'Visited',
  restaurant: 'Visited',
};

/** Returns "Watched" for a film that is done, or null for an item that is not. */
export function getDoneLabel({ kind, doneAt }) {
  return doneAt === null ? null : (DONE_LABELS[kind] ?? null);
}

/** Returns "letterboxd.com", or null when `url` is null or not a web address. */
export function getHostLabel(url) {
  return parseWebUrl(url ?? '')?.host ?? null;
}

/** Returns the text that is shared to another app. The owner's comment is not part of it. */
export function formatItemShareText(item) {
  const location = item.address ?? (hasPin(item) ? formatDecimalCoordinates(item) : null);
  return [item.title, location, item.url].filter(Boolean).join('\n');
}
