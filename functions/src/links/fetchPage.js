import axios from 'axios';
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent';

import { isInterstitialRedirect } from './interstitials.js';
import { unwrapRedirectorUrl } from '../../shared/detection/redirectors.js';
import { isStorableUrl } from '../../shared/detection/urls.js';

export const PAGE_MAX_BYTES = 1024 * 1024;
export const MAX_REDIRECTS = 8;
const FETCH_TIMEOUT_MS = 6000;

const REQUEST_HEADERS = {
  Accept: 'text/html,application/xhtml+xml;q=0.9,*/*;q=0.1',
  'Accept-Language': 'en,*;q=0.5',
  'User-Agent': 'Mozilla/5.0 (compatible; FindlingBot/1.0; link preview)',
};
const HTML_TYPE_PATTERN = /^(?:text\/html|application\/xhtml\+xml)/i;
const CHARSET_PATTERN = /charset=["']?([\w-]+)/i;

/** Returns the absolute form of `reference`, or null unless an item can store it. */
export function resolveWebUrl(reference, baseUrl) {
  if (!reference || !URL.canParse(reference, baseUrl)) return null;
  const { href } = new URL(reference, baseUrl);
  return isStorableUrl(href) ? href : null;
}

function findRedirectUrl({ status, headers }, url) {
  if (status < 300 || status >= 400 || !headers.location) return null;
  // Node reads headers as Latin-1, and browsers read an unescaped Location as UTF-8.
  const locationUrl = resolveWebUrl(Buffer.from(headers.location, 'latin1').toString(), url);
  if (!locationUrl) return null;
  const redirectUrl = unwrapRedirectorUrl(locationUrl);
  return isInterstitialRedirect(url, redirectUrl) ? null : redirectUrl;
}

// Metadata is near the start of a page, so a longer page is cut and not refused.
async function readLimitedBytes(decompressedStream) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of decompressedStream) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount >= PAGE_MAX_BYTES) break;
  }
  return Buffer.concat(chunks, Math.min(byteCount, PAGE_MAX_BYTES));
}

async function readHtml({ status, headers, data }) {
  const contentType = headers['content-type'] ?? 'text/html';
  // Some bot challenges come with status 202.
  if (status !== 200 || !HTML_TYPE_PATTERN.test(contentType)) return null;
  return { bytes: await readLimitedBytes(data), charset: CHARSET_PATTERN.exec(contentType)?.[1] };
}

/**
 * Follows redirects from `startUrl` and returns `{ url, html }`: the last URL reached, and its
 * `{ bytes, charset }` or null. A network error goes to `onFetchError` and still returns that URL,
 * since a resolved short link is useful without its page. `timeoutMs` covers all requests together.
 * The default agents refuse a private address on each connection, after DNS resolution.
 */
export async function fetchPage(startUrl, options) {
  const {
    httpAgent = globalHttpAgent,
    httpsAgent = globalHttpsAgent,
    timeoutMs = FETCH_TIMEOUT_MS,
    onFetchError,
  } = options;
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  const requestConfig = {
    headers: REQUEST_HEADERS,
    httpAgent,
    httpsAgent,
    maxRedirects: 0,
    // Through a proxy, the agents would check the proxy's address and not the page's.
    proxy: false,
    responseType: 'stream',
    signal: abortController.signal,
    validateStatus: null,
  };

  let url = unwrapRedirectorUrl(startUrl);
  try {
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECTS; redirectCount += 1) {
      const response = await axios.get(url, requestConfig);
      const redirectUrl = findRedirectUrl(response, url);
      if (!redirectUrl) return { url, html: await readHtml(response) };
      url = redirectUrl;
    }
    return { url: startUrl, html: null };
  } catch (error) {
    onFetchError(error);
    return { url, html: null };
  } finally {
    clearTimeout(timer);
    // Closes the connections whose bodies were not read to the end.
    abortController.abort();
  }
}
