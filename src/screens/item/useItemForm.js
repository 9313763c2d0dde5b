import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import {
  addressSchema,
  commentSchema,
  optionalWebUrlSchema,
  titleSchema,
} from '../../../functions/shared/schemas';
import { getImageUri } from '../../components/items/useThumbnail';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { updateItemWithPhoto } from '../../store/items';

const resolver = standardSchemaResolver(
  v.looseObject({
    title: titleSchema,
    url: optionalWebUrlSchema,
    comment: commentSchema,
    address: addressSchema,
  }),
);

function getFormValues(device, item) {
  return {
    title: item.title,
    kind: item.kind,
    url: item.url ?? '',
    comment: item.comment ?? '',
    address: item.address ?? '',
    isPrivate: item.isPrivate,
    photoUri: getImageUri(device, item),
  };
}

/**
 * The form of Edit item. It saves only the fields that the user changed, so that link metadata or
 * another phone's edit arriving while it is open is kept.
 */
export function useItemForm(item) {
  const account = useAccount();
  const goBack = useGoBack();
  const [defaultValues] = useState(() => getFormValues(account.device, item));
  const { control, handleSubmit } = useForm({ defaultValues, resolver, mode: 'onChange' });
  const values = useWatch({ control });
  // formState.dirtyFields is published only after validation, too late for the discard guard.
  const changedNames = Object.keys(values).filter((name) => values[name] !== defaultValues[name]);
  const allowLeaving = useDiscardGuard(changedNames.length > 0);

  async function saveChanges(parsedValues) {
    const changes = Object.fromEntries(changedNames.map((name) => [name, parsedValues[name]]));
    await updateItemWithPhoto(account, item.id, changes);
    allowLeaving();
    goBack();
  }

  const [submitForm, isSaving] = useAction(() => handleSubmit(saveChanges)());

  return { control, values, submitForm, isSaving };
}
