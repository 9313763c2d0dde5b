import { Banner } from '../../components/status/Banner';
import { FailedRowBanner } from '../../components/status/FailedRowBanner';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function FailedItemNotice({ item }) {
  return (
    <FailedRowBanner
      tableName="items"
      rowId={item.id}
      title="This save didn’t sync"
      message="It’s still on this phone."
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
