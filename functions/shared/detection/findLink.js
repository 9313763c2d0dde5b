import { LinkifyIt } from 'linkify-it';

// Most imported rows are one plain URL, which needs no search.
const PLAIN_URL_PATTERN = /^https?:\/\/[\w.-]+(?:[/?#](?:[!#-;=?-~]*[\w/=-])?)?$/;
const GEO_URI_PATTERN = /\b(?:geo:(?=[-+\d?])|google\.navigation:)[^\s?]*(?:\?[^\r\n]*)?/i;
const CJK_PUNCTUATION_PATTERN = /[、。，！？；：「」『』【】《》]/;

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
];

const linkifier = new LinkifyIt({ fuzzyLink: true, fuzzyEmail: true, urlAuth: true })
  .tlds(['app', 'apple', 'blog', 'codes', 'dev', 'google', 'link', 'news', 'xyz'], true)
  .add('//', null);

function createLink(text, url, startIndex, length) {
  return { url, textBefore: text.slice(0, startIndex), textAfter: text.slice(startIndex + length) };
}

function createWebLink(text, match) {
  // Chinese and Japanese put no space between a URL and the rest of the sentence.
  const [linkText] = match.raw.split(CJK_PUNCTUATION_PATTERN);
  const url = match.schema
    ? match.schema + linkText.slice(match.schema.length)
    : `https://${linkText}`;
  return createLink(text, url, match.index, linkText.length);
}

function findAppLink(text) {
  for (const { pattern, webUrl } of APP_URIS) {
    const match = pattern.exec(text);
    if (match) {
      return createLink(text, match[0].replace(pattern, webUrl), match.index, match[0].length);
    }
  }
  const geoMatch = GEO_URI_PATTERN.exec(text);
  return geoMatch && createLink(text, geoMatch[0], geoMatch.index, geoMatch[0].length);
}

// "Dr.No" and "Loved it.It was long" are not domains.
function isBareDomainLink({ schema, raw }) {
  return schema === '' && !/\.[A-Z][a-z]+$/.test(raw.split('/')[0]);
}

/**
 * Returns the link in `text` as `{ url, textBefore, textAfter }`, or null. `url` is an http(s) URL
 * or a geo URI. An http(s) URL is preferred to an app URI, and that to a bare domain.
 */
export function findLink(text) {
  if (PLAIN_URL_PATTERN.test(text)) return createLink(text, text, 0, text.length);

  const matches = linkifier.match(text) ?? [];
  const webMatch = matches.find(({ schema }) => schema === 'https:' || schema === 'http:');
  if (webMatch) return createWebLink(text, webMatch);

  const bareMatch = matches.find(isBareDomainLink);
  return findAppLink(text) ?? (bareMatch ? createWebLink(text, bareMatch) : null);
}
