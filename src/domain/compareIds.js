/** Orders two rows by ascending id, as Firestore does among equal values. */
export function compareIds(first, second) {
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}
