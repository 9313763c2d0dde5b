import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EmptyState } from './EmptyState';
import { SkeletonRows } from './SkeletonRows';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SPACING } from '../../theme/metrics';

/** Replaces `subject` ("Your circle") until sync has pulled it, and says what blocks the pull. */
export function PendingPullState({ subject }) {
  const navigation = useNavigation();
  const { isOffline, isSessionExpired, blockingError } = useSyncStatus();

  if (!isOffline && !isSessionExpired && !blockingError) return <SkeletonRows />;
  return (
    <EmptyState
      isCompact
      icon="cloud-offline-outline"
      title={isOffline ? 'You’re offline.' : 'Sync is paused.'}
      message={`${subject} will load as soon as this phone can sync.`}
      action={{ label: 'See sync status', onPress: () => navigation.navigate('SyncStatus') }}
      style={styles.emptyState}
    />
  );
}

const styles = StyleSheet.create({
  emptyState: { marginTop: SPACING.xl },
});
