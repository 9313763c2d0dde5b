import { URL_MAX_LENGTH } from '../limits.js';

// The URL class is a slow polyfill on Hermes. A backslash ends the authority, as in browsers.
const WEB_URL_PATTERN = /^https?:\/\/([^/\\?#\s]+)([/\\][^?#\s]*)?(?:\?([^#\s]*))?(?:#(\S*))?$/i;
const HOST_AND_PORT_PATTERN = /^([^:[\]<>"%|^]+?|\[[\da-f:.]+\])\.?(?::(\d*))?$/i;
const DEVICE_SUBDOMAIN_PATTERN = /^(?:www\d?|m|mobile)\.(?=.+\.)/;

/** Splits an http(s) URL into its undecoded parts. Returns null for any other text. */
export function parseWebUrl(url) {
  const match = WEB_URL_PATTERN.exec(url);
  if (!match) return null;
  const authority = match[1];
  const hostMatch = HOST_AND_PORT_PATTERN.exec(authority.slice(authority.lastIndexOf('@') + 1));
  if (!hostMatch) return null;
  return {
    host: hostMatch[1].toLowerCase().replace(DEVICE_SUBDOMAIN_PATTERN, ''),
    port: hostMatch[2] ?? '',
    path: match[2] ?? '/',
    query: match[3] ?? '',
    fragment: match[4] ?? '',
  };
}

/** Returns whether an item can store `url`. */
export function isStorableUrl(url) {
  return url.length <= URL_MAX_LENGTH && WEB_URL_PATTERN.test(url);
}

/** Decodes percent escapes. Text with a malformed escape is returned as it is. */
export function decodePercentEscapes(text) {
  if (!text.includes('%')) return text;
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Decodes a part of a URL in which `+` stands for a space. */
export function decodeFormText(text) {
  return decodePercentEscapes(text.replace(/\+/g, ' ')).trim();
}

/** Returns the decoded, non-empty parameters of `query`. The first value of a name wins. */
export function parseQuery(query) {
  const parameters = new Map();
  for (const pair of query.split('&')) {
    const separatorIndex = pair.indexOf('=');
    if (separatorIndex < 1) continue;
    const name = decodeFormText(pair.slice(0, separatorIndex));
    const value = decodeFormText(pair.slice(separatorIndex + 1));
    if (value && !parameters.has(name)) parameters.set(name, value);
  }
  return parameters;
}
