import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useStoredDraft } from './useStoredDraft';
import { noteBodySchema } from '../../../functions/shared/schemas';
import { quoteTitle } from '../../domain/collectionText';
import { isLiveRow } from '../../domain/rows';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useConfirm';
import { NOTE_DRAFT_KEY, publishNote } from '../../store/notes';

const noteFormSchema = v.object({ body: noteBodySchema, itemId: v.nullable(v.string()) });

/** The composer's fields, which start from the draft. `initialItemId` replaces the draft's item. */
export function useNoteForm({ initialItemId, onPublished }) {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const [draft, storeDraft] = useStoredDraft(NOTE_DRAFT_KEY);
  const { control, getValues, handleSubmit, reset } = useForm({
    defaultValues: { body: draft?.body ?? '', itemId: initialItemId ?? draft?.itemId ?? null },
    mode: 'onChange',
    resolver: standardSchemaResolver(noteFormSchema),
  });
  const { field: bodyField, fieldState } = useController({ control, name: 'body' });
  const { field: itemField } = useController({ control, name: 'itemId' });
  const item = useRow('items', itemField.value);
  const linkedItem = isLiveRow(item) ? item : null;
  const isBlank = bodyField.value.trim() === '';

  function changeField(field, value) {
    field.onChange(value);
    const values = getValues();
    storeDraft(values.body.trim() ? values : null);
  }

  function confirmSharing() {
    return requestConfirmation({
      title: 'Show this save to followers?',
      message: `${quoteTitle(linkedItem.title)} is private. A note can only link a save that your followers can see.`,
      confirmLabel: 'Show it and publish',
      secondaryLabel: 'Publish without it',
    });
  }

  async function publishFields(fields) {
    const answer = linkedItem?.isPrivate ? await confirmSharing() : undefined;
    if (answer === null) return;
    storeDraft.flush();
    await publishNote(account, { ...fields, shouldShareItem: answer === 'confirm' });
    reset({ body: '', itemId: null });
    onPublished();
    // An author who follows nobody has not been asked yet, and would miss the replies.
    await account.device.notifications.requestPermission();
  }
  const [submitForm] = useAction(() => handleSubmit(publishFields)());

  return {
    body: bodyField.value,
    bodyError: isBlank ? undefined : fieldState.error?.message,
    isBlank,
    linkedItem,
    changeBody: (body) => changeField(bodyField, body),
    changeItemId: (itemId) => changeField(itemField, itemId),
    submitForm,
  };
}
