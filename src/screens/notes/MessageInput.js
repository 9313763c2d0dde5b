import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';

import { useStoredDraft } from './useStoredDraft';
import { messageBodySchema } from '../../../functions/shared/schemas';
import { IconButton } from '../../components/controls/IconButton';
import { FieldMessage } from '../../components/forms/FieldMessage';
import { PillField } from '../../components/forms/PillField';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { getMessageDraftKey, sendMessage } from '../../store/messages';
import { SPACING } from '../../theme/metrics';

const messageFormSchema = v.object({ body: messageBodySchema });

/** The message field and its send button. Unsent text is kept as the conversation's draft. */
export function MessageInput({ conversationId, autoFocus, onSent }) {
  const account = useAccount();
  const [draft, storeDraft] = useStoredDraft(getMessageDraftKey(conversationId));
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { body: draft ?? '' },
    mode: 'onChange',
    resolver: standardSchemaResolver(messageFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'body' });
  const { value: body, onChange: setBody } = field;
  const isBlank = body.trim() === '';

  function changeBody(text) {
    setBody(text);
    storeDraft(text.trim() ? text : null);
  }

  async function sendFields(fields) {
    storeDraft.flush();
    await sendMessage(account, conversationId, fields.body);
    reset({ body: '' });
    account.device.haptics.notifySelection();
    onSent();
  }
  const [submitForm] = useAction(() => handleSubmit(sendFields)());

  return (
    <>
      {!isBlank && fieldState.error && <FieldMessage message={fieldState.error.message} />}
      <View style={styles.row}>
        <PillField
          label="Message"
          placeholder="Message"
          value={body}
          onChangeText={changeBody}
          autoFocus={autoFocus}
          multiline
          style={styles.field}
        />
        <IconButton
          variant="accent"
          icon="arrow-up"
          label="Send"
          isDisabled={isBlank}
          onPress={submitForm}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
