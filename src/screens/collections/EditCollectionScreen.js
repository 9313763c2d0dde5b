import { StyleSheet } from 'react-native';

import {
  DescriptionField,
  TitleField,
  VisibilityField,
} from '../../components/collections/CollectionFields';
import { useCollectionForm } from '../../components/collections/useCollectionForm';
import { useConfirmSharing } from '../../components/collections/useConfirmSharing';
import { Button } from '../../components/controls/Button';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBack } from '../../hooks/useGoBack';
import { saveCollection, updateCollection } from '../../store/collections';
import { listCollectionItems } from '../../store/selectors';
import { SPACING } from '../../theme/metrics';

/** Edits the collection with `route.params.collectionId`, or creates one without that parameter. */
export function EditCollectionScreen({ navigation, route }) {
  const account = useAccount();
  const goBack = useGoBack();
  const confirmSharing = useConfirmSharing();
  const collection = useRow('collections', route.params?.collectionId);
  const { control, formState, handleSubmit } = useCollectionForm(collection);
  const { dirtyFields, isDirty } = formState;
  const allowLeaving = useDiscardGuard(isDirty);

  async function createCollection(fields) {
    const { id } = await saveCollection(account, fields);
    allowLeaving();
    navigation.replace('CollectionDetail', { collectionId: id });
  }

  async function saveChanges(fields) {
    // An unchanged field is omitted, so another phone's edit that arrived meanwhile is kept.
    const changes = Object.fromEntries(
      Object.entries(fields).filter(([name]) => dirtyFields[name]),
    );
    const items = listCollectionItems(collection, account.database.getTables().items);
    const sharedItems = changes.visibility ? await confirmSharing(items, [fields]) : [];
    if (!sharedItems) return;

    await updateCollection(account, collection.id, changes, { sharedItems });
    allowLeaving();
    goBack();
  }

  const [submitForm, isSaving] = useAction(() =>
    handleSubmit(collection ? saveChanges : createCollection)(),
  );

  return (
    <FormScreen
      header={<TopBar leading="close" />}
      footer={
        <Button
          label={collection ? 'Save changes' : 'Create collection'}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
      contentStyle={styles.form}
    >
      <ScreenIntro
        title={collection ? 'Edit collection.' : 'A new collection.'}
        accent="collection."
      />
      <TitleField control={control} autoFocus={!collection} />
      <DescriptionField control={control} />
      <VisibilityField control={control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.xl, paddingTop: SPACING.sm },
});
