import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { REPORT_DETAILS_MAX_LENGTH } from '../../../functions/shared/limits';
import { REPORT_REASONS, reportDetailsSchema } from '../../../functions/shared/schemas';
import { describeError } from '../../domain/errors';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { FieldMessage } from '../forms/FieldMessage';
import { FormField } from '../forms/FormField';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../overlays/Sheet';
import { AppText } from '../text/AppText';

const REASON_LABELS = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  explicit: 'Sexual or violent content',
  other: 'Something else',
};

const reportFormSchema = v.object({
  reason: v.picklist(REPORT_REASONS, 'Choose a reason.'),
  details: reportDetailsSchema,
});

function ReasonPicker({ control }) {
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <>
      <ListGroup variant="plain">
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            title={REASON_LABELS[reason]}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ListGroup>
      {fieldState.error && <FieldMessage message={fieldState.error.message} />}
    </>
  );
}

function OpenReportSheet({ target, onClose }) {
  const { backend } = useAccount();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { reason: null, details: '' },
    resolver: standardSchemaResolver(reportFormSchema),
  });

  async function sendReport(fields) {
    try {
      await backend.submitReport({ ...target, ...fields });
    } catch (error) {
      setError('root', { message: describeError(error) });
      return;
    }
    onClose();
    showToast({ message: 'Report sent. Thank you.' });
  }
  const [submitForm, isSending] = useAction(() => handleSubmit(sendReport)());

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`Report this ${target.targetType}.`}
      accent={`${target.targetType}.`}
      hasChanges={Boolean(formState.dirtyFields.details)}
      footer={
        <>
          {formState.errors.root && <FieldMessage message={formState.errors.root.message} />}
          <Button label="Send report" isLoading={isSending} onPress={submitForm} />
        </>
      }
    >
      <AppText tone="secondary" style={styles.explanation}>
        It goes to the people who run Findling. Nobody else learns who sent it.
      </AppText>
      <ReasonPicker control={control} />
      <FormField
        control={control}
        name="details"
        label="Details (optional)"
        placeholder="What happened?"
        maxLength={REPORT_DETAILS_MAX_LENGTH}
        multiline
        style={styles.details}
      />
    </Sheet>
  );
}

/** Reports `target`, a `{ targetType, targetId, conversationId }`. Each opening starts blank. */
export function ReportSheet({ isOpen, ...props }) {
  return isOpen ? <OpenReportSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  explanation: { marginBottom: SPACING.sm },
  details: { marginTop: SPACING.sm },
});
