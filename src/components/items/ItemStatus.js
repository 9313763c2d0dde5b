import { StyleSheet, View } from 'react-native';

import { getDoneLabel } from '../../domain/itemText';
import { useRetryRow } from '../../hooks/useFailedRow';
import { SPACING } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../graphics/Icon';

/** The private, done and pending marks of `item`, and a retry button once its push has failed. */
export function ItemStatus({ item, iconSize = 18 }) {
  const doneLabel = getDoneLabel(item);

  return (
    <View style={styles.marks}>
      {item.isPrivate && (
        <StatusMark label="Private" name="lock-closed-outline" tone="muted" size={iconSize - 2} />
      )}
      {doneLabel && (
        <StatusMark label={doneLabel} name="checkmark-circle" tone="success" size={iconSize} />
      )}
      {item.syncState === 'pending' && (
        <StatusMark label="Waiting to sync" name="time-outline" tone="warning" size={iconSize} />
      )}
      {item.syncState === 'failed' && <RetryButton item={item} />}
    </View>
  );
}

function StatusMark({ label, ...iconProps }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon {...iconProps} />
    </View>
  );
}

function RetryButton({ item }) {
  const retryRow = useRetryRow('items', item.id);

  return (
    <IconButton
      variant="plain"
      tone="danger"
      icon="refresh"
      label={`Retry syncing ${item.title}`}
      onPress={retryRow}
      style={styles.retryButton}
    />
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
  retryButton: { alignItems: 'flex-end' },
});
