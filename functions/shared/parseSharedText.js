import { parseCaption } from './detection/caption.js';
import { classifyUrl, UNCLASSIFIED } from './detection/classifyUrl.js';
import { findLink } from './detection/findLink.js';
import { refinePlaceKind } from './detection/foodWords.js';
import { isTypedIsbn } from './detection/isbn.js';
import { parseGeoUri } from './detection/maps/geoUri.js';
import { parseTypedPlace } from './detection/maps/typedPlace.js';
import { unwrapRedirectorUrl } from './detection/redirectors.js';
import { findPhraseKind } from './detection/sharePhrases.js';
import { findPathTitle } from './detection/slugs.js';
import { fitText } from './detection/titleNoise.js';
import { parseWebUrl } from './detection/urls.js';
import { isPlaceKind } from './kinds.js';
import {
  ADDRESS_MAX_LENGTH,
  SHARED_TEXT_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  URL_MAX_LENGTH,
} from './limits.js';
import { truncateText } from './text.js';

const KIND_NOUNS = {
  film: 'Film',
  book: 'Book',
  song: 'Music',
  link: 'Link',
  place: 'Place',
  restaurant: 'Restaurant',
};
const FALLBACK_TITLE = 'Untitled';
const PIN_TITLE_DECIMALS = 4;

function createResult({ kind, title, url = null, position = null, address = null }) {
  return {
    kind,
    title: fitText(title, TITLE_MAX_LENGTH) ?? FALLBACK_TITLE,
    url,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    address: fitText(address, ADDRESS_MAX_LENGTH),
  };
}

function formatPinTitle({ lat, lng }) {
  return `Pin at ${lat.toFixed(PIN_TITLE_DECIMALS)}, ${lng.toFixed(PIN_TITLE_DECIMALS)}`;
}

/** Returns a title for a link that carries no name. */
function describeLink({ kind, siteName, position, address }, urlParts) {
  if (address) return address.split(',')[0];
  if (position) return formatPinTitle(position);
  if (siteName) return `${KIND_NOUNS[kind]} on ${siteName}`;
  return urlParts ? (findPathTitle(urlParts.path) ?? urlParts.host) : KIND_NOUNS.place;
}

function parseLink(link, { classification, url, urlParts }) {
  const kind = classification.kind ?? findPhraseKind(link.textBefore) ?? 'link';
  const isPlace = isPlaceKind(kind);
  const ownNames = [classification.siteName, urlParts?.host];
  const caption = parseCaption(link, { isPlace, ownNames });
  // A map link spells its name exactly, whereas a slug has lost its accents and punctuation.
  const shouldPreferUrlName = caption.isRemark || classification.position !== null;
  const name = shouldPreferUrlName
    ? (classification.name ?? caption.title)
    : (caption.title ?? classification.name);
  return createResult({
    kind: refinePlaceKind(kind, [name, caption.category].filter(Boolean).join(' ')),
    title: name ?? describeLink(classification, urlParts),
    url,
    position: classification.position,
    address: classification.address ?? caption.address,
  });
}

function parseGeoLink(link) {
  const classification = { ...UNCLASSIFIED, kind: 'place', ...parseGeoUri(link.url) };
  return parseLink(link, { classification, url: null, urlParts: null });
}

/** Drops trailing parameters until an item can store `url`. Returns '' if its path is too long. */
function fitUrl(url) {
  if (url.length <= URL_MAX_LENGTH) return url;
  const separatorIndexes = ['?', '&', '#'].map((mark) => url.lastIndexOf(mark, URL_MAX_LENGTH));
  return url.slice(0, Math.max(0, ...separatorIndexes));
}

function parseWebLink(link) {
  const url = fitUrl(unwrapRedirectorUrl(link.url));
  const urlParts = parseWebUrl(url);
  return urlParts && parseLink(link, { classification: classifyUrl(urlParts), url, urlParts });
}

function parsePlainText(text) {
  const place = parseTypedPlace(text);
  if (!place) return createResult({ kind: isTypedIsbn(text) ? 'book' : 'link', title: text });

  const { name, position, address } = place;
  const title = name || formatPinTitle(position);
  return createResult({ kind: refinePlaceKind('place', name), title, position, address });
}

/**
 * Detects what a shared link or text is, without the network. Returns
 * `{ kind, title, url, lat, lng, address }` within an item's limits, with null for absent values.
 * `url` is always http(s). `title` is empty only for blank text.
 */
export function parseSharedText(sharedText) {
  const text = truncateText(sharedText, SHARED_TEXT_MAX_LENGTH).trim();
  if (!text) return { kind: 'link', title: '', url: null, lat: null, lng: null, address: null };

  const link = findLink(text);
  if (!link) return parsePlainText(text);
  if (!link.url.startsWith('http')) return parseGeoLink(link);
  return parseWebLink(link) ?? parsePlainText(text);
}
