import fc from 'fast-check';

import { SITE_RULES } from '../../../functions/shared/detection/siteRules';
import { ITEM_KINDS } from '../../../functions/shared/kinds';
import {
  ADDRESS_MAX_LENGTH,
  SHARED_TEXT_MAX_LENGTH,
  TITLE_MAX_LENGTH,
  URL_MAX_LENGTH,
} from '../../../functions/shared/limits';
import { parseSharedText } from '../../../functions/shared/parseSharedText';

const RUN_OPTIONS = { seed: 1995, numRuns: 2000 };
const LINK_PREFIXES = [
  'geo:',
  'javascript:',
  'file:///',
  'spotify:track:',
  'https://www.google.com/maps/place/',
  'https://www.google.com/maps/@',
  'https://www.google.com/url?q=',
  'https://maps.apple.com/?ll=',
  'https://yandex.ru/maps/?pt=',
  'https://osm.org/go/',
  'https://plus.codes/',
];
const SYNTAX_TOKENS = [...'/?&=#%,.()@+°NE \n', '%E3', '%00', '?q=', '!3d', '!4d', '\ud83c', '🍜'];

const domains = SITE_RULES.flatMap((rule) => rule.domains.replaceAll('*', 'com').split(' '));
const degreesArbitrary = fc
  .integer({ min: -2_500_000, max: 2_500_000 })
  .map((value) => value / 1e4);
const tokenArbitrary = fc.oneof(
  fc.constantFrom(...SYNTAX_TOKENS, ...LINK_PREFIXES),
  fc.tuple(degreesArbitrary, degreesArbitrary).map((pair) => pair.join(',')),
  fc.string(),
  fc.string({ unit: 'binary' }),
);
const prefixArbitrary = fc.oneof(
  fc.constant(''),
  fc.constantFrom(...LINK_PREFIXES),
  fc.constantFrom(...domains).map((domain) => `https://${domain}/`),
);
const textArbitrary = fc
  .tuple(prefixArbitrary, fc.array(tokenArbitrary))
  .map(([prefix, tokens]) => prefix + tokens.join(''));

function assertForAnyText(isValidResult) {
  fc.assert(
    fc.property(textArbitrary, (text) => isValidResult(parseSharedText(text), text)),
    RUN_OPTIONS,
  );
}

test('returns a known kind and never throws', () => {
  assertForAnyText(({ kind }) => ITEM_KINDS.includes(kind));
});

test('returns only http(s) URLs that an item can store', () => {
  assertForAnyText(
    ({ url }) => url === null || (/^https?:\/\/\S+$/.test(url) && url.length <= URL_MAX_LENGTH),
  );
});

test('returns coordinates in range', () => {
  assertForAnyText(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
});

test('returns both coordinates or neither', () => {
  assertForAnyText(({ lat, lng }) => (lat === null) === (lng === null));
});

test('returns a title for any text that is not blank', () => {
  assertForAnyText(({ title }, text) => (title.trim() === '') === (text.trim() === ''));
});

test('keeps the title and address of long repetitive text within their limits', () => {
  const lengthArbitrary = fc.constantFrom(URL_MAX_LENGTH, SHARED_TEXT_MAX_LENGTH);
  const tokensArbitrary = fc.array(tokenArbitrary, { minLength: 1, maxLength: 3 });

  // A pattern with exponential backtracking would not finish on these inputs.
  const property = fc.property(
    prefixArbitrary,
    tokensArbitrary,
    lengthArbitrary,
    (prefix, tokens, length) => {
      const { title, address } = parseSharedText(prefix.padEnd(length, tokens.join('')));
      return title.length <= TITLE_MAX_LENGTH && (address ?? '').length <= ADDRESS_MAX_LENGTH;
    },
  );

  fc.assert(property, { ...RUN_OPTIONS, numRuns: 500 });
});
