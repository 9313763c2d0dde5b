import { decodePercentEscapes, parseWebUrl } from './urls.js';

/** Pages that only forward to the URL in one of their parameters. */
const REDIRECTORS = [
  { pattern: /^consent\.(?:google|youtube)\.[a-z.]{2,6}\//, parameter: 'continue' },
  { pattern: /^google\.[a-z.]{2,6}\/sorry\//, parameter: 'continue' },
  { pattern: /^google\.[a-z.]{2,6}\/url$/, parameter: 'url' },
  { pattern: /^google\.[a-z.]{2,6}\/url$|^youtube\.com\/redirect$/, parameter: 'q' },
  { pattern: /^maps\.app\.goo\.gl\/$/, parameter: 'link' },
  { pattern: /^lm?\.(?:facebook|instagram|messenger|threads)\.com\//, parameter: 'u' },
  { pattern: /^out\.reddit\.com\/|\.safelinks\.protection\.outlook\.com\/$/, parameter: 'url' },
  { pattern: /^duckduckgo\.com\/l\/$/, parameter: 'uddg' },
];

const AMP_VIEWER_PATTERN = /^https:\/\/(?:www\.)?google\.[a-z.]{2,6}\/amp\/s\/(?=\w)/;

function readUrlParameter(query, name) {
  const pair = query.split('&').find((candidate) => candidate.startsWith(`${name}=http`));
  return pair && decodePercentEscapes(pair.slice(name.length + 1)).replace(/ /g, '%20');
}

/** Returns the URL that a known redirector or consent page forwards to, or else `url` itself. */
export function unwrapRedirectorUrl(url) {
  if (AMP_VIEWER_PATTERN.test(url)) return url.replace(AMP_VIEWER_PATTERN, 'https://');
  const parts = url.includes('=http') ? parseWebUrl(url) : null;
  if (!parts) return url;
  const targetUrls = REDIRECTORS.filter(({ pattern }) => pattern.test(parts.host + parts.path)).map(
    ({ parameter }) => readUrlParameter(parts.query, parameter),
  );
  return targetUrls.find((targetUrl) => targetUrl && parseWebUrl(targetUrl)) ?? url;
}
