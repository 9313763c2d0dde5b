export const LIBRARY_KINDS = ['film', 'book', 'song', 'link', 'photo'];
export const PLACE_KINDS = ['place', 'restaurant'];
export const ITEM_KINDS = [...LIBRARY_KINDS, ...PLACE_KINDS];

export function isPlaceKind(kind) {
  return PLACE_KINDS.includes(kind);
}
