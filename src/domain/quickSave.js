// The Quick save form. A null `title`, `kind`, `comment` or `isPrivate` means that the user has not
// touched that field, so it follows the text, photos, position and collections.
import { formatShortDate } from './timeLabels';
import { refinePlaceKind } from '../../functions/shared/detection/foodWords';
import { findRemark } from '../../functions/shared/detection/remark';
import { isPlaceKind } from '../../functions/shared/kinds';
import { parseSharedText } from '../../functions/shared/parseSharedText';

export const EMPTY_FORM = {
  text: '',
  photos: [],
  unreadablePhotoCount: 0,
  position: null,
  collectionIds: [],
  title: null,
  kind: null,
  comment: null,
  isPrivate: null,
};

export function hasContent({ text, title, comment, position, photos }) {
  return Boolean(text || title || comment || position) || photos.length > 0;
}

function detectKind(form, detected) {
  if (form.position && !isPlaceKind(detected.kind)) return 'place';
  const isPlainText = detected.kind === 'link' && !detected.url;
  return isPlainText && form.photos.length > 0 ? 'photo' : detected.kind;
}

function getPhotoTitle() {
  return `Photo, ${formatShortDate(Date.now())}`;
}

/** A photo or a position can be saved without typing a title. */
function getFallbackTitle({ photos, position }) {
  if (position) return `Place, ${formatShortDate(Date.now())}`;
  return photos.length > 0 ? getPhotoTitle() : '';
}

/** A position says where the user is now, and anyone may follow them. */
function isPrivateByDefault({ position }, collections) {
  if (position) return true;
  return collections.length > 0 && collections.every(({ visibility }) => visibility === 'private');
}

function resolveLocation(kind, form, detected) {
  if (!isPlaceKind(kind)) return { lat: null, lng: null, address: null };
  const { lat, lng } = form.position ?? detected;
  return { lat, lng, address: detected.address };
}

/** Returns the values that the form shows. `collections` are the rows of `form.collectionIds`. */
export function resolveForm(form, collections) {
  const detected = parseSharedText(form.text);
  const title = form.title ?? detected.title;
  const kind = form.kind ?? refinePlaceKind(detectKind(form, detected), title);

  return {
    ...detected,
    kind,
    title,
    fallbackTitle: getFallbackTitle(form),
    ...resolveLocation(kind, form, detected),
    comment: form.comment ?? findRemark(form.text, detected.kind),
    isPrivate: form.isPrivate ?? isPrivateByDefault(form, collections),
    isTitleCustom: form.title !== null,
    isKindCustom: form.kind !== null,
  };
}

/**
 * Returns the fields of each item to save: one per extra photo, then the main item, which has the
 * first photo and the form's `id`. It is stored last, so its presence proves that all were stored.
 */
export function listItemFields({ id, photos }, { fallbackTitle, ...values }) {
  const [firstPhoto, ...extraPhotos] = photos;
  const title = values.title.trim() || fallbackTitle;
  const extraItems = extraPhotos.map((photo) => ({
    id: photo.id,
    kind: 'photo',
    title: values.kind === 'photo' ? title : getPhotoTitle(),
    comment: values.comment,
    isPrivate: values.isPrivate,
    localImagePath: photo.path,
  }));
  return [...extraItems, { ...values, id, title, localImagePath: firstPhoto?.path }];
}
