import { formatDecimalCoordinates } from './format';
import { hasPin } from './geodesy';

/**
 * Returns the URL that opens `place` in the maps app of `platform` ('ios' or 'android').
 * A place without a pin becomes a search for its title and address.
 */
export function buildMapsAppUrl(place, platform) {
  if (!hasPin(place)) {
    const query = encodeQueryValue([place.title, place.address].filter(Boolean).join(', '));
    return platform === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`;
  }

  const coordinates = formatDecimalCoordinates(place);
  const label = encodeQueryValue(place.title);
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${coordinates}&q=${label}`
    : `geo:${coordinates}?q=${coordinates}(${label})`;
}

// Parentheses delimit the label of a geo: URL, and encodeURIComponent leaves them as they are.
function encodeQueryValue(text) {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}
