import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollectionField } from './CollectionField';
import { LocationNotice } from './LocationNotice';
import { PhotoStrip } from './PhotoStrip';
import { SourceRow } from './SourceRow';
import { TitleRow } from './TitleRow';
import { useCurrentLocation } from './useCurrentLocation';
import { useQuickSaveForm } from './useQuickSaveForm';
import { COMMENT_MAX_LENGTH } from '../../../functions/shared/limits';
import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/forms/TextField';
import { KindPicker } from '../../components/items/KindPicker';
import { PrivacySwitch } from '../../components/items/PrivacySwitch';
import { ListGroup } from '../../components/lists/ListGroup';
import { Sheet } from '../../components/overlays/Sheet';
import { Banner } from '../../components/status/Banner';
import { findDuplicateItem } from '../../domain/duplicates';
import { formatCount } from '../../domain/formatCount';
import { hasContent } from '../../domain/quickSave';
import { useTables } from '../../hooks/useAccount';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';

function useDuplicateItem(itemId, { kind, title, url, lat, lng, address }) {
  const itemTable = useTables((tables) => tables.items);
  const duplicateItem = useMemo(
    () => findDuplicateItem(itemTable, { kind, title, url, lat, lng, address }),
    [itemTable, kind, title, url, lat, lng, address],
  );
  return duplicateItem?.id === itemId ? null : duplicateItem;
}

export function QuickSaveForm({ isOpen = true, onOpenItem, ...formOptions }) {
  const {
    form,
    values,
    imageUrl,
    collections,
    errors,
    updateForm,
    addPhotos,
    removePhoto,
    submitForm,
    isSaving,
    discardForm,
  } = useQuickSaveForm(formOptions);
  const location = useCurrentLocation((position) => updateForm({ position }));
  const duplicateItem = useDuplicateItem(form.id, values);
  const confirmDiscard = useConfirmDiscard();
  const [firstPhoto, ...extraPhotos] = form.photos;
  const itemCount = 1 + extraPhotos.length;
  const saveLabel = itemCount > 1 ? `Save all ${itemCount}` : 'Save';

  async function openDuplicate() {
    const hasAdditions = Boolean(form.comment) || form.photos.length > 0;
    if (hasAdditions && !(await confirmDiscard())) return;
    discardForm();
    onOpenItem(duplicateItem);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Quick save."
      accent="save."
      hasChanges={hasContent(form)}
      onClose={discardForm}
      footer={
        <Button
          label={duplicateItem ? 'Save again' : saveLabel}
          variant={duplicateItem ? 'secondary' : 'primary'}
          onPress={submitForm}
          isLoading={isSaving}
          isDisabled={location.isLocating}
        />
      }
    >
      <View style={styles.fields}>
        <SourceRow
          text={form.text}
          onChangeText={(text) => updateForm({ text })}
          onAddPhotos={addPhotos}
          location={location}
          hasPosition={form.position !== null}
        />
        <LocationNotice location={location} position={form.position} />
        {form.unreadablePhotoCount > 0 && (
          <Banner
            tone="danger"
            message={`${formatCount(form.unreadablePhotoCount, 'photo')} couldn’t be read. Try adding again.`}
          />
        )}
        {duplicateItem && (
          <Banner
            tone="accent"
            icon="bookmark"
            title="Already saved"
            message={duplicateItem.title}
            action={{ label: 'Open it', onPress: openDuplicate }}
          />
        )}
        <TitleRow
          values={values}
          imageUrl={imageUrl}
          photo={firstPhoto}
          error={errors.title}
          onChangeTitle={(title) => updateForm({ title })}
          onRemovePhoto={removePhoto}
        />
        {extraPhotos.length > 0 && <PhotoStrip photos={extraPhotos} onRemove={removePhoto} />}
        <KindPicker value={values.kind} onChange={(kind) => updateForm({ kind })} />
        <TextField
          label="Comment"
          placeholder="Why this one?"
          value={values.comment}
          onChangeText={(comment) => updateForm({ comment })}
          error={errors.comment}
          maxLength={COMMENT_MAX_LENGTH}
          multiline
        />
      </View>
      <ListGroup variant="plain">
        <CollectionField
          collections={collections}
          itemCount={itemCount}
          onChange={(collectionIds) => updateForm({ collectionIds })}
        />
        <PrivacySwitch
          isPrivate={values.isPrivate}
          onChange={(isPrivate) => updateForm({ isPrivate })}
        />
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
});
