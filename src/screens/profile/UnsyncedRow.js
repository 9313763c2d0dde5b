import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { shortenText } from '../../../functions/shared/text';
import { IconButton } from '../../components/controls/IconButton';
import { Icon } from '../../components/graphics/Icon';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/lists/ListRow';
import { describeExcessEntries } from '../../domain/collections';
import { useRow } from '../../hooks/useAccount';
import { useDiscardRow, useRetryRow } from '../../hooks/useFailedRow';
import { SPACING } from '../../theme/metrics';

const TITLE_PREVIEW_LENGTH = 60;

const ROW_TYPES = {
  profile: { label: 'Profile', icon: 'person-outline' },
  items: { label: 'Save', deletedLabel: 'Deleted save', icon: 'bookmark-outline' },
  collections: { label: 'Collection', deletedLabel: 'Deleted collection', icon: 'albums-outline' },
  notes: { label: 'Note', deletedLabel: 'Deleted note', icon: 'create-outline' },
  follows: { label: 'Follow', deletedLabel: 'Unfollow', icon: 'people-outline' },
  blocks: { label: 'Block', deletedLabel: 'Unblock', icon: 'ban-outline' },
  messages: { label: 'Message', icon: 'chatbubble-outline' },
};

function describeRowState(tableName, row) {
  const excessText = tableName === 'collections' && !row.deletedAt && describeExcessEntries(row);
  if (excessText) return excessText;
  return row.syncState === 'failed' ? 'Couldn’t sync' : 'Waiting';
}

function FailedRowActions({ tableName, row, title }) {
  const retryRow = useRetryRow(tableName, row.id);
  const discardRow = useDiscardRow(tableName, row.id, {
    title: 'Discard this change?',
    message: row.baseRow
      ? 'It goes back to how it was at the last sync.'
      : 'It exists only on this phone, so it will be gone for good.',
  });

  return (
    <View style={styles.actions}>
      <IconButton icon="trash-outline" label={`Discard ${title}`} onPress={discardRow} />
      <IconButton icon="refresh" variant="accent" label={`Retry ${title}`} onPress={retryRow} />
    </View>
  );
}

/** A pending or failed row of any table. */
export const UnsyncedRow = memo(function UnsyncedRow({ tableName, row }) {
  const person = useRow('people', row.followeeId ?? row.blockedId);
  const { label, deletedLabel, icon } = ROW_TYPES[tableName];
  const text = row.title ?? row.body ?? row.displayName ?? person?.displayName ?? 'Someone';
  const title = shortenText(text, TITLE_PREVIEW_LENGTH);
  const hasFailed = row.syncState === 'failed';

  return (
    <>
      <ListRow
        icon={icon}
        iconTone={hasFailed ? 'danger' : 'secondary'}
        title={title}
        subtitle={`${row.deletedAt ? deletedLabel : label} · ${describeRowState(tableName, row)}`}
        trailing={
          hasFailed ? (
            <FailedRowActions tableName={tableName} row={row} title={title} />
          ) : (
            <Icon name="time-outline" tone="warning" />
          )
        }
      />
      <Divider />
    </>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
