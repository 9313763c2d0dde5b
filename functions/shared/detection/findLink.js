import { LinkifyIt } from 'linkify-it';

// linkify-it ends a URL at a dash or an apostrophe in a name, and misses one that follows Japanese
// text, so it only finds where a domain without a scheme starts.
const bareDomainFinder = new LinkifyIt({ fuzzyLink: true }).tlds(
  ['app', 'apple', 'blog', 'codes', 'dev', 'google', 'link', 'news', 'xyz'],
  true,
);

export const WEB_SCHEME_PATTERN = /https?:\/\//i;
// Spaces, quotation marks, the punctuation of Chinese and Japanese, symbols and emoji.
const URL_END_PATTERN =
  /[\0-\x1f\s<>“”«»…、。，！？；：（）「」『』【】《》\u200b\u2190-\u2bff\ud800-\udfff]/;
const TRAILING_PUNCTUATION = `.,;:!?*'"’`;
// These paths end in a name with its punctuation, such as /wiki/Airplane!
const NAME_PATH_PATTERN = /\/wiki\/|last\.fm\/music\//;
// Tracker and messaging apps write "?q=38.69, -9.21", where the space would end the URL.
const SPACED_COORDINATES_PATTERN = /([=@]-?\d{1,2}\.\d+,) (?=-?\d{1,3}\.\d)/;
// Apps leave the spaces in a query or a label unescaped.
const GEO_URI_PATTERN =
  /\bgeo:(?=[-+\d?])[^\s?()]*(?: -?\d+\.\d+)?(?:\?.*| ?\(.*\))?|\bgoogle\.navigation:.+/i;

/** App URIs that have a web address, which is stored in their place. */
const APP_URIS = [
  {
    pattern: /\bspotify:(?:user:[\w.-]+:)?(track|album|playlist|artist|episode|show):(\w+)/i,
    webUrl: 'https://open.spotify.com/$1/$2',
  },
  { pattern: /\b(?:ge0|om|cm):\/\/([\w-]{10}\S*)/, webUrl: 'https://omaps.app/$1' },
  { pattern: /\bcomgooglemaps:\/\/\/?(\?\S+)/, webUrl: 'https://maps.google.com/$1' },
  { pattern: /\bmaps:\/{0,3}(\?\S+)/, webUrl: 'https://maps.apple.com/$1' },
  { pattern: /\bwaze:\/\/\/?(\?\S+)/, webUrl: 'https://waze.com/ul$1' },
  { pattern: /(?:^|\s)\/\/\/([a-z]+\.[a-z]+\.[a-z]+)\b/, webUrl: 'https://w3w.co/$1' },
];

function createLink(text, url, startIndex, length) {
  return { url, textBefore: text.slice(0, startIndex), textAfter: text.slice(startIndex + length) };
}

/** Returns the index of the first bracket that closes one opened before `token`, or its length. */
function findOuterBracketIndex(token) {
  let depth = 0;
  for (const match of token.matchAll(/[()[\]]/g)) {
    depth += '(['.includes(match[0]) ? 1 : -1;
    if (depth < 0) return match.index;
  }
  return token.length;
}

/** Returns the URL at `startIndex`, without the punctuation of the sentence around it. */
function readUrlText(text, startIndex) {
  const [token] = text.slice(startIndex).split(URL_END_PATTERN, 1);
  if (NAME_PATH_PATTERN.test(token) && text.split(/[\r\n]/).includes(token)) return token;

  let length = findOuterBracketIndex(token);
  while (length > 0 && TRAILING_PUNCTUATION.includes(token[length - 1])) length -= 1;
  return token.slice(0, length);
}

function findWebLink(sharedText) {
  const text = sharedText.replace(SPACED_COORDINATES_PATTERN, '$1');
  const match = WEB_SCHEME_PATTERN.exec(text);
  if (!match) return null;
  const [scheme] = match;
  const urlText = readUrlText(text, match.index);
  const url = scheme.toLowerCase() + urlText.slice(scheme.length);
  return createLink(text, url, match.index, urlText.length);
}

function findAppLink(text) {
  const appUri = APP_URIS.find(({ pattern }) => pattern.test(text));
  if (!appUri) return null;
  const match = appUri.pattern.exec(text);
  const [uri] = match;
  return createLink(text, uri.replace(appUri.pattern, appUri.webUrl), match.index, uri.length);
}

function findGeoLink(text) {
  const match = GEO_URI_PATTERN.exec(text);
  return match && createLink(text, match[0], match.index, match[0].length);
}

// "Dr.No" and "Loved it.It was long" are not domains.
function isBareDomain({ schema, raw }) {
  return schema === '' && !/\.[A-Z][a-z]+$/.test(raw.split('/')[0]);
}

function findBareDomainLink(text) {
  const match = text.includes('.') && bareDomainFinder.match(text)?.find(isBareDomain);
  if (!match) return null;
  const urlText = readUrlText(text, match.index);
  return createLink(text, `https://${urlText}`, match.index, urlText.length);
}

/**
 * Returns the link in `text` as `{ url, textBefore, textAfter }`, or null. `url` is an http(s) URL
 * or a geo URI.
 */
export function findLink(text) {
  return findWebLink(text) ?? findAppLink(text) ?? findGeoLink(text) ?? findBareDomainLink(text);
}
