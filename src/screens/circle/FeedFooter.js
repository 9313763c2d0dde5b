import { StyleSheet } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/status/Banner';
import { EmptyState } from '../../components/status/EmptyState';
import { SkeletonRows } from '../../components/status/SkeletonRows';
import { useRow } from '../../hooks/useAccount';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { FEED_CURSOR_ID } from '../../store/feed';
import { SPACING } from '../../theme/metrics';

export function FeedFooter({ isLoading, onLoadPress }) {
  const cursor = useRow('cursors', FEED_CURSOR_ID);
  const { isOffline } = useSyncStatus();

  if (!cursor?.hasOlderRows) {
    return (
      <EmptyState
        isCompact
        icon="checkmark"
        stampText="That is all · For now"
        title="You’re all caught up."
      />
    );
  }
  if (isOffline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="Earlier finds load when you’re back online."
        style={styles.footer}
      />
    );
  }
  if (isLoading) return <SkeletonRows rowCount={2} />;
  return (
    <Button
      label="Show earlier finds"
      variant="secondary"
      onPress={onLoadPress}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.xl },
});
