import { BOOK_SITES } from './sites/books.js';
import { FILM_SITES } from './sites/films.js';
import { LINK_SITES } from './sites/links.js';
import { MAP_SITES } from './sites/maps.js';
import { MUSIC_SITES } from './sites/music.js';
import { PLACE_SITES } from './sites/places.js';
import { RESTAURANT_SITES } from './sites/restaurants.js';

/** Subdomains that are about a site and never hold its catalogue. */
const CORPORATE_SUBDOMAINS = new Set(
  `about ads artists biz blog business careers community creators developer developers docs forum
  help jobs lbs news newsroom partner partners press restaurant status support wiki`.split(/\s+/),
);
const COUNTRY_SUFFIX_PATTERN = /\.(?:com?\.[a-z]{2}|com|[a-z]{2})$/;

/**
 * A table row is `[name, domains, ...patterns]`.
 * - `domains` is separated by spaces. A domain covers its subdomains, and `brand.*` covers the
 *   brand under .com and under each country's suffix.
 * - A pattern is tested on the URL's path, query and fragment. Its first group, if it has one, is
 *   the slug that gives the title.
 */
function createRules(kind, rows) {
  return rows.flatMap(([name, domains, ...patterns]) =>
    patterns.map((pattern) => ({ kind, name, domains, pattern })),
  );
}

export const SITE_RULES = [
  ...createRules('link', LINK_SITES),
  ...createRules('film', FILM_SITES),
  ...createRules('song', MUSIC_SITES),
  ...createRules('book', BOOK_SITES),
  ...createRules('restaurant', RESTAURANT_SITES),
  ...MAP_SITES.map((site) => ({ kind: 'place', pattern: /^/, ...site })),
  ...createRules('place', PLACE_SITES),
];

function indexRulesByDomain(rules) {
  const index = new Map();
  for (const rule of rules) {
    for (const domain of rule.domains.split(' ')) {
      index.set(domain, [...(index.get(domain) ?? []), rule]);
    }
  }
  return index;
}

const rulesByDomain = indexRulesByDomain(SITE_RULES);

/** Returns the rules for `host`, those of its most specific domain first. */
export function findSiteRules(host) {
  const dotIndex = host.indexOf('.');
  if (dotIndex < 0) return [];
  const isCorporate = CORPORATE_SUBDOMAINS.has(host.slice(0, dotIndex));
  return [].concat(
    rulesByDomain.get(host) ?? [],
    rulesByDomain.get(host.replace(COUNTRY_SUFFIX_PATTERN, '.*')) ?? [],
    isCorporate ? [] : findSiteRules(host.slice(dotIndex + 1)),
  );
}
