import { StyleSheet, View } from 'react-native';

import { usePendingCondition } from './usePendingCondition';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/graphics/Icon';
import { AppText } from '../../components/text/AppText';
import { useDiscardRow, useRetryRow } from '../../hooks/useFailedRow';
import { SPACING } from '../../theme/metrics';

const ROW_NOUNS = { messages: 'message', notes: 'note' };

function StatusLabel({ icon, tone, style, children }) {
  return (
    <View style={[styles.label, style]}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

export function PendingStatus({ style }) {
  const pendingCondition = usePendingCondition();

  return (
    <StatusLabel icon="time-outline" tone="muted" style={style}>
      {pendingCondition ? `Sends ${pendingCondition}` : 'Sending'}
    </StatusLabel>
  );
}

/** Retry and Discard for a failed row of the table 'messages' or 'notes'. */
export function FailedStatus({ tableName, rowId }) {
  const noun = ROW_NOUNS[tableName];

  const retryRow = useRetryRow(tableName, rowId);
  const discardRow = useDiscardRow(tableName, rowId, {
    title: `Discard this ${noun}?`,
    message: 'It was never sent, so it will be gone for good.',
  });

  return (
    <View style={styles.failure}>
      <StatusLabel icon="alert-circle-outline" tone="danger">
        Not sent
      </StatusLabel>
      <Button
        variant="text"
        size="small"
        label="Retry"
        aria-label={`Retry ${noun}`}
        onPress={retryRow}
      />
      <Button
        variant="text"
        size="small"
        label="Discard"
        aria-label={`Discard ${noun}`}
        onPress={discardRow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: 5 },
  text: { flexShrink: 1 },
  failure: { alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
