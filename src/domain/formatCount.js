const numberFormat = new Intl.NumberFormat('en-US');

/** Returns "1,200" for 1200. */
export function formatNumber(number) {
  return numberFormat.format(number);
}

/** Returns "1 save" or "1,200 saves". `noun` must have a regular plural. */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
