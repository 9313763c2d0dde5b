import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';

import { collectionFormSchema } from '../../domain/collections';

const resolver = standardSchemaResolver(collectionFormSchema);

/** Returns the react-hook-form of `collection`, or of a new collection when it is undefined. */
export function useCollectionForm(collection) {
  return useForm({
    resolver,
    defaultValues: {
      title: collection?.title ?? '',
      description: collection?.description ?? '',
      visibility: collection?.visibility ?? 'private',
    },
  });
}
