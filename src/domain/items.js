import * as v from 'valibot';

import { replacePhoto } from './photos';
import { AUTOMATIC_EDIT_TIME, createRow, editRow } from './rows';
import { parseFields } from './validation';
import { isPlaceKind, ITEM_KINDS } from '../../functions/shared/kinds';
import { parseMediaUrl } from '../../functions/shared/mediaUrls';
import { parseSharedText } from '../../functions/shared/parseSharedText';
import {
  addressSchema,
  commentSchema,
  titleSchema,
  webUrlSchema,
} from '../../functions/shared/schemas';

const ITEM_SCHEMAS = {
  kind: v.picklist(ITEM_KINDS),
  title: titleSchema,
  url: v.nullable(webUrlSchema),
  comment: v.nullable(commentSchema),
  address: v.nullable(addressSchema),
};

const NO_PIN = { lat: null, lng: null };

export const EMPTY_ITEM_CONTENT = {
  title: null,
  url: null,
  comment: null,
  imageUrl: null,
  lat: null,
  lng: null,
  address: null,
  placeProviderId: null,
};

const ITEM_DEFAULTS = {
  ...EMPTY_ITEM_CONTENT,
  isPrivate: false,
  isImported: false,
  doneAt: null,
  isTitleCustom: false,
  isKindCustom: false,
  isInspected: false,
  originItemId: null,
  originCreatedAt: null,
};

/** Returns a new item. `fields` needs `id`, `ownerId`, `kind` and `title`. */
export function createItem({ localImagePath, ...fields }) {
  const item = createRow({
    ...ITEM_DEFAULTS,
    originUserId: fields.ownerId,
    ...parseFields(ITEM_SCHEMAS, fields),
  });
  return localImagePath ? replacePhoto('items', item, localImagePath) : item;
}

/** Returns a copy of another person's item, without their comment and with the same credit. */
export function createResavedItem(sourceItem, { id, ownerId }) {
  const { kind, title, url, imageUrl, lat, lng, address, placeProviderId } = sourceItem;
  const { isTitleCustom, isKindCustom, isInspected } = sourceItem;
  return createItem({
    id,
    ownerId,
    kind,
    title,
    url,
    imageUrl,
    lat,
    lng,
    address,
    placeProviderId,
    isTitleCustom,
    isKindCustom,
    isInspected,
    originItemId: sourceItem.id,
    originUserId: sourceItem.originUserId,
    originCreatedAt: sourceItem.originCreatedAt ?? sourceItem.createdAt,
  });
}

/** True when the credit belongs to someone other than the owner. */
export function isFoundByOther(item) {
  return item.originUserId !== item.ownerId;
}

/** Another link drops the old page's image. It moves a place only if it has a position itself. */
function getReplacedLinkChanges(item, { url, kind = item.kind }) {
  const imageUrl = parseMediaUrl(item.imageUrl) ? item.imageUrl : null;
  const { lat, lng, address } = parseSharedText(url);
  return isPlaceKind(kind) && lat !== null ? { imageUrl, lat, lng, address } : { imageUrl };
}

/** Applies the user's `changes`. `localImagePath` replaces the photo, or removes it when null. */
export function editItem(item, { localImagePath, ...fields }) {
  const changes = parseFields(ITEM_SCHEMAS, fields);
  function isChanged(field) {
    return field in changes && changes[field] !== item[field];
  }
  if (isChanged('title')) changes.isTitleCustom = true;
  if (isChanged('kind')) changes.isKindCustom = true;
  if (isChanged('url')) changes.isInspected = false;
  // Only a place shows its pin. On another kind, followers could read one that its owner cannot see.
  if (isChanged('kind') && !isPlaceKind(changes.kind)) Object.assign(changes, NO_PIN);

  const isLinkReplaced = isChanged('url') && item.url && changes.url;
  const linkChanges = isLinkReplaced ? getReplacedLinkChanges(item, changes) : {};
  const editedItem = editRow(item, { ...linkChanges, ...changes });
  return localImagePath === undefined
    ? editedItem
    : replacePhoto('items', editedItem, localImagePath);
}

/** A page can neither make a restaurant a plain place nor take a pin off the map. */
function canAdoptKind(item, kind) {
  if (item.isKindCustom) return false;
  if (kind === 'place') return item.kind !== 'restaurant';
  return isPlaceKind(kind) || item.lat === null;
}

/** Completes the item from its page's metadata, and keeps everything that the user chose. */
export function applyLinkMetadata(item, { kind, title, imageUrl, lat, lng, address }) {
  const changes = { isInspected: true };
  if (title && !item.isTitleCustom) changes.title = title;
  if (kind && canAdoptKind(item, kind)) changes.kind = kind;
  if (imageUrl && !item.imageUrl && !item.localImagePath) changes.imageUrl = imageUrl;
  if (isPlaceKind(changes.kind ?? item.kind)) {
    if (address && !item.address) changes.address = address;
    if (lat != null && item.lat === null) Object.assign(changes, { lat, lng });
  }
  return editRow(item, changes, AUTOMATIC_EDIT_TIME);
}
