import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { AvatarPicker } from './AvatarPicker';
import { useHandleAvailability } from './useHandleAvailability';
import { DISPLAY_NAME_MAX_LENGTH, HANDLE_MAX_LENGTH } from '../../../functions/shared/limits';
import { displayNameSchema, handleSchema } from '../../../functions/shared/schemas';
import { useAccount, useRow } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { HandleTakenError, saveProfile } from '../../store/profile';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { FormField } from '../forms/FormField';
import { FormScreen } from '../layout/FormScreen';
import { getAvatarUri } from '../people/PersonAvatar';

const resolver = standardSchemaResolver(
  v.object({
    handle: handleSchema,
    displayName: displayNameSchema,
    avatarUri: v.nullable(v.string()),
  }),
);

function getDefaultValues(device, profile) {
  if (!profile) return { handle: '', displayName: '', avatarUri: null };
  const { handle, displayName } = profile;
  return { handle, displayName, avatarUri: getAvatarUri(device, profile) };
}

/** The screen that creates the user's profile or edits it. `children` go above the fields. */
export function ProfileForm({ header, submitLabel, onSaved, children }) {
  const account = useAccount();
  const profile = useRow('profile', account.userId);
  const { control, formState, handleSubmit, setError, setValue } = useForm({
    resolver,
    defaultValues: getDefaultValues(account.device, profile),
    mode: 'onTouched',
  });
  const { dirtyFields, isDirty } = formState;
  const { handle, displayName, avatarUri } = useWatch({ control });
  const handleFeedback = useHandleAvailability(handle, profile?.handle);
  const allowLeaving = useDiscardGuard(isDirty);

  const [submitProfile, isSaving] = useAction(
    handleSubmit(async (values) => {
      const changedEntries = Object.entries(values).filter(([field]) => dirtyFields[field]);
      try {
        await saveProfile(account, Object.fromEntries(changedEntries));
      } catch (error) {
        if (!(error instanceof HandleTakenError)) throw error;
        setError('handle', { message: error.message });
        return;
      }
      allowLeaving();
      onSaved?.();
    }),
  );

  return (
    <FormScreen
      header={header}
      footer={<Button label={submitLabel} onPress={submitProfile} isLoading={isSaving} />}
      contentStyle={styles.content}
    >
      {children}
      <AvatarPicker
        imageUri={avatarUri}
        name={displayName}
        onChange={(uri) => setValue('avatarUri', uri, { shouldDirty: true })}
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        prefix="@"
        hint="Letters, digits and underscores"
        maxLength={HANDLE_MAX_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...handleFeedback}
      />
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        maxLength={DISPLAY_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitProfile}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 26, paddingTop: SPACING.md },
});
