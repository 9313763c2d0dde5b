import { Banner } from '../../components/Banner';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { retryFailedRow } from '../../store/unsyncedRows';

export function FailedItemNotice({ item }) {
  const account = useAccount();
  const [retryPush] = useAction(() => retryFailedRow(account, 'items', item.id));

  return (
    <Banner
      tone="danger"
      title="This save didn’t sync"
      message="It’s still on this phone."
      action={{ label: 'Retry', icon: 'refresh', onPress: retryPush }}
    />
  );
}

/** Shows only when the push has to wait. Otherwise it would flash after every edit. */
export function PendingItemNotice({ item }) {
  const { isOffline, isSessionExpired } = useSyncStatus();
  const bannerProps = { tone: 'warning', icon: 'time-outline' };

  if (isOffline) {
    return (
      <Banner {...bannerProps} message="Saved on this phone. It syncs when you’re back online." />
    );
  }
  if (isSessionExpired) {
    return (
      <Banner {...bannerProps} message="Saved on this phone. It syncs when you sign in again." />
    );
  }
  if (item.hasPendingPhoto) {
    return <Banner {...bannerProps} message="Saved on this phone. Its photo is uploading." />;
  }
  return null;
}
