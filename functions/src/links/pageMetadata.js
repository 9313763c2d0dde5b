import { resolveWebUrl } from './fetchPage.js';
import { isInterstitialPage } from './interstitials.js';
import { readJsonLd } from './jsonLd.js';
import { readOpenGraph } from './openGraph.js';
import { parseHtml } from './parseHtml.js';
import { cleanTitleLine } from '../../shared/detection/titleNoise.js';

/**
 * Returns `{ kind, title, siteName, imageUrl, position, address }` from the result of `fetchPage`.
 * Any of them may be absent, and an interstitial gives none.
 */
export function readPageMetadata({ url, html }) {
  const $ = parseHtml(html);
  const openGraph = readOpenGraph($);
  const pageTitle = cleanTitleLine(openGraph.title ?? $('title').not('svg title').first().text());
  if (isInterstitialPage($, pageTitle)) return {};

  const entity = readJsonLd($);
  return {
    // Open Graph has `place` where JSON-LD has `Restaurant`, and a film's page can be an `Article`.
    kind: entity.kind === 'link' ? openGraph.kind : (entity.kind ?? openGraph.kind),
    title: entity.name ? cleanTitleLine(entity.name) : pageTitle,
    siteName: openGraph.siteName,
    imageUrl: resolveWebUrl(openGraph.imageUrl, url) ?? resolveWebUrl(entity.imageUrl, url),
    position: entity.position ?? openGraph.position,
    address: entity.address || openGraph.address,
  };
}
