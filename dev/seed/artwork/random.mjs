const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator, so that the same `seedText` always draws the same artwork. */
export function createRandom(seedText) {
  let state = [...seedText].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % MODULUS,
    1,
  );

  function pickNumber(min, max) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return { pickNumber, pickElement: (list) => list[Math.floor(pickNumber(0, list.length))] };
}
