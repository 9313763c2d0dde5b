import { Banner } from '../../components/Banner';
import { describeExcessEntries } from '../../domain/collections';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { retryFailedRow } from '../../store/unsyncedRows';

/** Says why the collection cannot be pushed, and what to do. `onEdit` shows the remove buttons. */
export function CollectionSyncNotice({ collection, onEdit }) {
  const account = useAccount();
  const [retryPush] = useAction(() => retryFailedRow(account, 'collections', collection.id));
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
    <Banner
      tone="danger"
      title="This collection didn’t sync"
      message="Your changes are still on this phone."
      action={{ label: 'Retry', icon: 'refresh', onPress: retryPush }}
    />
  );
}
