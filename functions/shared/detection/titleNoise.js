import { ADDRESS_MAX_LENGTH, TITLE_MAX_LENGTH } from '../limits.js';
import { collapseWhitespace, removeLoneSurrogates, shortenText, truncateText } from '../text.js';
import { SITE_RULES } from './siteRules.js';

// Bounds the work of the title patterns, and leaves room for a name followed by an address.
const TITLE_LINE_MAX_LENGTH = TITLE_MAX_LENGTH + ADDRESS_MAX_LENGTH;

/** What sites and their apps put around a name, which is the first group. */
const TITLE_TEMPLATES = [
  /^I (?:just )?used #?Shazam to discover (.+?)\.?$/,
  /(?:^| )(?:Listen to|Stream) (.+?)(?: #np)? on #?(?:SoundCloud|TIDAL|Deezer|Audiomack)\b/,
  /^Stream (.+?) \| Listen online/,
  /^Here[’']s an? (?:song|album|playlist) for you(?:…|\.{3}) ?(.+)/,
  /^(?:Check out|Have you seen|Seen|Watch|I[’']m watching) ["“](.+)["”]/,
  /^[^"“„«]{1,30}["“„«] ?(.+?) ?["”“»][^"“”»]{1,20} Netflix\b.{0,15}\?$/,
  /^I[’']ve found an? \w+ for you(?:…|\.{3}) ?(.+?)(?: 🔥)? Listen now on #?Deezer/,
  /^(?:Use|I[’']m using) Waze to drive to (.+?)(?:, arriving at .*)?$/,
  /^Hey,? I[’']m watching (.+?)\. Check it out/,
  /^I think you might like this book ?[-–:] ?["“](.+?)["”]/,
  /^Check out this (?:book|title|place|restaurant|movie|show|song|album) on [\w ]+: (.+)/,
  /^Check out (.+) on (?:Yelp|IMDb|Goodreads|Tripadvisor|OpenTable|Resy|Uber Eats|DoorDash|Booking\.com)\b/,
  /^(?:My|A) [★½]+ review of (.+?)(?: on Letterboxd)?$/,
  /^Watch (.+?) \| (?:Netflix|Prime Video|Disney\+|Hulu|HBO Max)/,
  /^(.+?) ⭐/,
  /^(.+?) - (?:song(?: and lyrics)?|Album|Single|EP|playlist) by .+ \| Spotify$/,
  /^(.+) by .+ \| Goodreads$/,
  /^(.+?)(?: directed by .+)? • (?:Reviews, film|Film) \+ cast • Letterboxd$/,
  /^(.+?) [-–] .+ [-–] (?:Tripadvisor|Yelp)$/,
  /^(.+?) – .+ - a MICHELIN Guide Restaurant$/,
  /^(.+?) - (?:movie: watch streaming|streaming tv show) online$/,
  /^Amazon\.[a-z.]+ ?: (.+?)(?:: \d{13}.*)?$/,
  /^(?:Node|Way|Relation): (.+) \(\d+\)/,
  /^分享.*?《(.+)》/,
  /^(.+?) ?\(豆瓣\)$/,
  /^\[(?:네이버 ?지도|카카오맵|NAVER Maps?|KakaoMap)\] ?(.*)/,
  /^Check out (?!this\b)(.+)/,
  /^["“«「【([]([^"“”«»「」【】()[\]]+)["”»」】)\]]$/,
];

const SITE_SUFFIX_PATTERN = /^(.+) ([-–—|•·/]|::|on|sur|auf|en|su) (.{2,40})$/;
const INVISIBLE_CHARACTER_PATTERN =
  /[\0-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufffc]/g;

function normalizeSiteName(name) {
  return name.toLowerCase().replace(/^the |\.com$|[\s.-]/g, '');
}

const siteNames = new Set(SITE_RULES.map(({ name }) => normalizeSiteName(name)));

/** Returns `text` on one line, without control characters and direction marks. */
export function cleanText(text) {
  return collapseWhitespace(removeLoneSurrogates(text).replace(INVISIBLE_CHARACTER_PATTERN, ''));
}

/** Returns `text` cleaned and short enough for `removeTitleNoise`. */
export function cleanTitleLine(text) {
  return truncateText(cleanText(text), TITLE_LINE_MAX_LENGTH);
}

/** Returns the optional `text` as an item's field: cleaned and within `maxLength`, or null. */
export function fitText(text, maxLength) {
  return (text && shortenText(cleanText(text), maxLength)) || null;
}

/** Returns whether `text` is one of `ownNames`, the names and the host of a link's own site. */
export function isOwnSiteName(text, ownNames) {
  const normalizedText = normalizeSiteName(text);
  return ownNames.some((name) => name && normalizeSiteName(name) === normalizedText);
}

function removeSiteSuffix(title, ownNames) {
  const match = SITE_SUFFIX_PATTERN.exec(title);
  if (!match) return title;
  const [, name, separator, suffix] = match;
  // A word such as "on" is also part of many titles, so only the link's own site counts after it.
  const isKnownSite = !/\w/.test(separator) && siteNames.has(normalizeSiteName(suffix));
  return isKnownSite || isOwnSiteName(suffix, ownNames) ? name : title;
}

/** Removes ratings, share phrases and the site's name from a page title or a line of a share. */
export function removeTitleNoise(title, ownNames) {
  const template = TITLE_TEMPLATES.find((pattern) => pattern.test(title));
  return removeSiteSuffix(template ? template.exec(title)[1] : title, ownNames).trim();
}
