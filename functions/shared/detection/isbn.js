const ISBN_13_PATTERN = /(?:^|[^\da-z]|isbn)(97[89](?:-?\d){10})(?![\da-z])/i;
const TYPED_ISBN_PATTERN = /^(?:ISBN(?:-1[03])?:? ?[\d-]{9,16}[\dX]|97[89](?:-?\d){10})$/i;

/** Returns whether `text` contains an ISBN-13 with a correct check digit. */
export function hasIsbn(text) {
  const match = ISBN_13_PATTERN.exec(text);
  if (!match) return false;
  const digits = [...match[1].replace(/-/g, '')].map(Number);
  const checksum = digits.reduce((sum, digit, index) => sum + digit * (index % 2 ? 3 : 1), 0);
  return checksum % 10 === 0;
}

export function isTypedIsbn(text) {
  return TYPED_ISBN_PATTERN.test(text);
}
