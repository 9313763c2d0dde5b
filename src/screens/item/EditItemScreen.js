import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ItemGoneScreen } from './ItemGoneScreen';
import { ItemPhotoField } from './ItemPhotoField';
import { useItem } from './useItem';
import { useItemForm } from './useItemForm';
import { isPlaceKind } from '../../../functions/shared/kinds';
import {
  ADDRESS_MAX_LENGTH,
  COMMENT_MAX_LENGTH,
  TITLE_MAX_LENGTH,
} from '../../../functions/shared/limits';
import { Button } from '../../components/controls/Button';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { FormField } from '../../components/forms/FormField';
import { WRAPPING_LINE_PROPS } from '../../components/forms/wrappingLineProps';
import { KindPicker } from '../../components/items/KindPicker';
import { PrivacySwitch } from '../../components/items/PrivacySwitch';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { Banner } from '../../components/status/Banner';
import { AppText } from '../../components/text/AppText';
import { hasPin } from '../../domain/map/geodesy';
import { SPACING } from '../../theme/metrics';

export function EditItemScreen({ route }) {
  const item = useItem(route.params.itemId);
  // The form outlives a deletion on another phone, so that the typed text can still be copied.
  const [initialItem] = useState(item);

  return initialItem ? <ItemForm item={initialItem} isDeleted={!item} /> : <ItemGoneScreen />;
}

function ItemForm({ item, isDeleted }) {
  const { control, values, submitForm, isSaving } = useItemForm(item);
  const isLosingPin = hasPin(item) && values.kind !== item.kind && !isPlaceKind(values.kind);
  const hasAddressField = Boolean(isPlaceKind(values.kind) || item.address || values.address);

  const footer = isDeleted ? (
    <Banner
      tone="danger"
      message="This save was deleted on another phone, so it can’t be edited."
    />
  ) : (
    <Button label="Save changes" isLoading={isSaving} onPress={submitForm} />
  );

  return (
    <FormScreen header={<TopBar leading="close" />} footer={footer} contentStyle={styles.form}>
      <ScreenIntro title="Edit save." accent="save." />
      <Controller
        control={control}
        name="photoUri"
        render={({ field }) => (
          <ItemPhotoField
            itemId={item.id}
            kind={values.kind}
            imageUri={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormField
        {...WRAPPING_LINE_PROPS}
        control={control}
        name="title"
        label="Title"
        variant="section"
        maxLength={TITLE_MAX_LENGTH}
      />
      <View style={styles.kindField}>
        <AppText variant="label">Kind</AppText>
        <Controller
          control={control}
          name="kind"
          render={({ field }) => <KindPicker value={field.value} onChange={field.onChange} />}
        />
        {isLosingPin && (
          <FieldMessage tone="warning" message="Only places have a pin, so saving removes it." />
        )}
      </View>
      <FormField
        control={control}
        name="url"
        label="Link"
        aria-label="Link address"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {hasAddressField && (
        <FormField
          {...WRAPPING_LINE_PROPS}
          control={control}
          name="address"
          label="Address"
          placeholder="Street and town"
          maxLength={ADDRESS_MAX_LENGTH}
        />
      )}
      <FormField
        control={control}
        name="comment"
        label="Comment"
        placeholder="Why this one?"
        multiline
        maxLength={COMMENT_MAX_LENGTH}
      />
      <Controller
        control={control}
        name="isPrivate"
        render={({ field }) => <PrivacySwitch isPrivate={field.value} onChange={field.onChange} />}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.lg, paddingTop: SPACING.md },
  kindField: { gap: SPACING.xs },
});
