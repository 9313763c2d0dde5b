export const KIND_ICONS = {
  film: 'film-outline',
  book: 'book-outline',
  song: 'musical-notes-outline',
  link: 'link-outline',
  photo: 'image-outline',
  place: 'location-outline',
  restaurant: 'restaurant-outline',
};

export const KIND_LABELS = {
  film: 'Film',
  book: 'Book',
  song: 'Song',
  link: 'Link',
  photo: 'Photo',
  place: 'Place',
  restaurant: 'Restaurant',
};
