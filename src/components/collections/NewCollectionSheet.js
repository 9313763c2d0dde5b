import { StyleSheet } from 'react-native';

import { TitleField, VisibilityField } from './CollectionFields';
import { useCollectionForm } from './useCollectionForm';
import { useAction } from '../../hooks/useAction';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';

/** The short form of a new collection, open while mounted. It awaits `onSubmit(fields)`. */
export function NewCollectionSheet({ onSubmit, onClose }) {
  const { control, formState, handleSubmit } = useCollectionForm();
  const [submitForm, isSaving] = useAction(() => handleSubmit(onSubmit)());

  return (
    <Sheet
      isOpen
      title="A new collection."
      accent="collection."
      hasChanges={formState.isDirty}
      footer={<Button label="Create collection" isLoading={isSaving} onPress={submitForm} />}
      onClose={onClose}
    >
      <TitleField control={control} autoFocus />
      <VisibilityField control={control} variant="plain" style={styles.visibility} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  visibility: { marginTop: SPACING.lg },
});
