import { useRef, useState } from 'react';
import * as v from 'valibot';

import { useLinkPreview } from './useLinkPreview';
import { commentSchema, titleSchema } from '../../../functions/shared/schemas';
import { useConfirmSharing } from '../../components/collections/useConfirmSharing';
import { EMPTY_FORM, listItemFields, resolveForm } from '../../domain/quickSave';
import { isLiveRow } from '../../domain/rows';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { deletePhotos, storePhotos } from '../../store/drafts';
import { saveItems } from '../../store/items';

function findErrorMessage(schema, value) {
  return v.safeParse(schema, value).issues?.[0].message;
}

/** The state and actions of Quick save, starting from `draft`. `onSaved` receives the new items. */
export function useQuickSaveForm({ draft, onClose, onSaved }) {
  const account = useAccount();
  const confirmSharing = useConfirmSharing();
  const collectionTable = useTables((tables) => tables.collections);
  const [form, setForm] = useState(() => ({
    ...EMPTY_FORM,
    id: account.device.createId(),
    ...draft,
  }));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const storedPhotosRef = useRef(form.photos);

  const collections = form.collectionIds.map((id) => collectionTable.get(id)).filter(isLiveRow);
  const detectedValues = resolveForm(form, collections);
  const { kind, title, imageUrl } = useLinkPreview(detectedValues);
  // A position makes the save a place, whatever its page is.
  const values = { ...detectedValues, title, kind: form.position ? detectedValues.kind : kind };
  const titleError = findErrorMessage(titleSchema, values.title.trim() || values.fallbackTitle);
  const commentError = findErrorMessage(commentSchema, values.comment);

  function updateForm(changes) {
    setForm((currentForm) => ({ ...currentForm, ...changes }));
  }

  async function addPhotos(imageUris) {
    const { photos, unreadablePhotoCount } = await storePhotos(account.device, imageUris);
    storedPhotosRef.current = [...storedPhotosRef.current, ...photos];
    setForm((currentForm) => ({
      ...currentForm,
      photos: [...currentForm.photos, ...photos],
      unreadablePhotoCount,
    }));
  }

  /** A save that failed may still have stored some of its items. */
  function isUnusedPhoto({ id, path }) {
    const { items } = account.database.getTables();
    return [id, form.id].every((itemId) => items.get(itemId)?.localImagePath !== path);
  }

  async function closeForm() {
    await onClose();
    await deletePhotos(account.device, storedPhotosRef.current.filter(isUnusedPhoto));
  }

  const [discardForm] = useAction(closeForm);

  const [submitForm, isSaving] = useAction(async () => {
    setHasSubmitted(true);
    if (titleError || commentError) return;

    const sharedItems = await confirmSharing(listItemFields(form, values), collections);
    if (sharedItems === null) return;
    const isPrivate = values.isPrivate && sharedItems.length === 0;

    const fieldsList = listItemFields(form, { ...values, isPrivate });
    onSaved(await saveItems(account, fieldsList, { collectionIds: form.collectionIds }));
    await closeForm();
  });

  return {
    form,
    values,
    imageUrl,
    collections,
    errors: { title: hasSubmitted || values.title ? titleError : undefined, comment: commentError },
    updateForm,
    addPhotos,
    removePhoto: (removedPhoto) =>
      updateForm({ photos: form.photos.filter((photo) => photo !== removedPhoto) }),
    submitForm,
    isSaving,
    discardForm,
  };
}
