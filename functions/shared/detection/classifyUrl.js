import { hasIsbn } from './isbn.js';
import { readPlace } from './maps/placeReaders.js';
import { findSiteRules } from './siteRules.js';
import { formatSlug } from './slugs.js';
import { decodeFormText } from './urls.js';

export const UNCLASSIFIED = {
  kind: null,
  siteName: null,
  name: null,
  position: null,
  address: null,
  isMapLink: false,
};

const ISBN_SLUG_RULE = { pattern: /\/97[89]\d{10}-([^/.]+)/ };

function applyRule(rule, target) {
  const match = rule.pattern.exec(target);
  if (!match) return null;
  if (!rule.readers) return { name: match[1] ? formatSlug(decodeFormText(match[1])) : null };

  const place = readPlace(rule.readers, target);
  const isPlace = place.position || place.name || place.address || rule.idPattern?.test(target);
  return isPlace ? { ...place, isMapLink: true } : null;
}

/**
 * Returns what the site rules say about the parts from `parseWebUrl`:
 * `{ kind, siteName, name, position, address }`, each null if unknown, and `isMapLink`.
 */
export function classifyUrl({ host, path, query, fragment }) {
  // Escaping keeps a pattern for the path from matching inside a parameter.
  const target = path + (query && `?${query.replace(/\//g, '%2F')}`) + (fragment && `#${fragment}`);
  for (const rule of findSiteRules(host)) {
    const fields = applyRule(rule, target);
    if (fields) return { ...UNCLASSIFIED, kind: rule.kind, siteName: rule.name, ...fields };
  }
  // Most bookshops and publishers put the ISBN in the path, so they need no rule.
  if (!hasIsbn(path)) return UNCLASSIFIED;
  return { ...UNCLASSIFIED, kind: 'book', ...applyRule(ISBN_SLUG_RULE, path) };
}
