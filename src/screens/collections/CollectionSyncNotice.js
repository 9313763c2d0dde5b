import { Banner } from '../../components/status/Banner';
import { FailedRowBanner } from '../../components/status/FailedRowBanner';
import { describeExcessEntries } from '../../domain/collections';

/** Says why the collection cannot be pushed, and what to do. `onEdit` shows the remove buttons. */
export function CollectionSyncNotice({ collection, onEdit }) {
  const excessText = describeExcessEntries(collection);

  if (excessText) {
    return (
      <Banner
        tone="warning"
        title="Too many saves to sync"
        message={`Saves were added on two phones. ${excessText}`}
        action={{ label: 'Choose saves to remove', onPress: onEdit }}
      />
    );
  }
  if (collection.syncState !== 'failed') return null;
  return (
    <FailedRowBanner
      tableName="collections"
      rowId={collection.id}
      title="This collection didn’t sync"
      message="Your changes are still on this phone."
    />
  );
}
