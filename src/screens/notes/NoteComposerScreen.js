import { StyleSheet, View } from 'react-native';

import { LinkedItemField } from './LinkedItemField';
import { NoFollowersNotice } from './NoFollowersNotice';
import { useNoteForm } from './useNoteForm';
import { usePendingCondition } from './usePendingCondition';
import { NOTE_MAX_LENGTH } from '../../../functions/shared/limits';
import { Button } from '../../components/controls/Button';
import { AppTextInput } from '../../components/forms/AppTextInput';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { Icon } from '../../components/graphics/Icon';
import { FormScreen } from '../../components/layout/FormScreen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { AppText } from '../../components/text/AppText';
import { useGoBack } from '../../hooks/useGoBack';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { SPACING } from '../../theme/metrics';

function ComposerFootnote({ characterCount, hasError }) {
  return (
    <View style={styles.footnote}>
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={14} tone="secondary" />
        <AppText variant="caption" tone="secondary" style={styles.footnoteText}>
          Replies come to you privately
        </AppText>
      </View>
      <AppText
        variant="label"
        tone={hasError ? 'danger' : 'muted'}
        aria-label={`${characterCount} of ${NOTE_MAX_LENGTH} characters`}
      >
        {characterCount} / {NOTE_MAX_LENGTH}
      </AppText>
    </View>
  );
}

export function NoteComposerScreen({ navigation, route }) {
  const { haptics } = useDevice();
  const goBack = useGoBack();
  const showToast = useToast();
  const pendingCondition = usePendingCondition();
  const form = useNoteForm({ initialItemId: route.params?.itemId, onPublished: handlePublished });

  function handlePublished() {
    haptics.notifySuccess();
    const message = pendingCondition ? `Your note goes out ${pendingCondition}` : 'Note published';
    showToast({
      message,
      variant: 'success',
      action: { label: 'View', onPress: () => navigation.navigate('MyNotes') },
    });
    goBack();
  }

  function closeComposer() {
    if (!form.isBlank) showToast({ message: 'Draft kept for next time' });
    goBack();
  }

  const header = (
    <TopBar
      leading="close"
      onLeadingPress={closeComposer}
      trailing={
        <Button label="Publish" size="small" isDisabled={form.isBlank} onPress={form.submitForm} />
      }
    />
  );

  // A note that is too long fills the screen, so its error goes in the footer, above the keyboard.
  return (
    <FormScreen
      header={header}
      footer={form.bodyError && <FieldMessage message={form.bodyError} />}
      contentStyle={styles.content}
    >
      <ScreenIntro label="To everyone who follows you" title="Write a note." accent="note." />
      <NoFollowersNotice />
      <AppTextInput
        label="Note"
        placeholder="What’s worth passing on?"
        value={form.body}
        onChangeText={form.changeBody}
        autoFocus
        multiline
        scrollEnabled={false}
        style={styles.input}
      />
      <LinkedItemField item={form.linkedItem} onChange={form.changeItemId} />
      <ComposerFootnote
        characterCount={form.body.trim().length}
        hasError={Boolean(form.bodyError)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingTop: SPACING.md },
  input: { lineHeight: 28, marginTop: SPACING.sm, minHeight: 136 },
  footnote: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    justifyContent: 'flex-end',
  },
  privacyNote: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    maxWidth: '100%',
  },
  footnoteText: { flexShrink: 1 },
});
