import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/layout/Card';
import { Banner } from '../../components/status/Banner';
import { ProgressBar } from '../../components/status/ProgressBar';
import { AppText } from '../../components/text/AppText';
import { describeError } from '../../domain/errors';
import { formatCount } from '../../domain/formatCount';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { CORRUPTION_NOTICE_KEY } from '../../store/corruption';
import { selectValue, writeValue } from '../../store/values';
import { SPACING } from '../../theme/metrics';

/** The sync and storage conditions that the user should know of, above the saves. */
export function LibraryNotices() {
  const navigation = useNavigation();
  const status = useSyncStatus();
  const isPaused = status.isSessionExpired || Boolean(status.blockingError);

  function openSyncStatus() {
    navigation.navigate('SyncStatus');
  }

  return (
    <>
      {status.isSessionExpired && (
        <Banner
          tone="warning"
          icon="key-outline"
          title="Your session has ended"
          message="Your saves are safe on this phone, and sync once you’re signed in."
          action={{ label: 'Sign in again', onPress: openSyncStatus }}
          style={styles.notice}
        />
      )}
      {status.blockingError && (
        <Banner
          tone="warning"
          title="Sync is paused"
          message={describeError(status.blockingError)}
          style={styles.notice}
        />
      )}
      {status.failedCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(status.failedCount, 'change')} didn’t sync`}
          message="Nothing is lost. It’s all still on this phone."
          action={{ label: 'Review', onPress: openSyncStatus }}
          style={styles.notice}
        />
      )}
      <CorruptionNotice />
      {status.isRestoring && !isPaused && <RestoreNotice {...status} />}
    </>
  );
}

function CorruptionNotice() {
  const { database } = useAccount();
  const hasNotice = useTables((tables) => selectValue(tables, CORRUPTION_NOTICE_KEY));
  const [dismissNotice] = useAction(() => writeValue(database, CORRUPTION_NOTICE_KEY, null));

  if (!hasNotice) return null;
  return (
    <Banner
      tone="warning"
      title="Some data on this phone was damaged"
      message="Everything that had synced comes back from your account. Anything that hadn’t may be missing."
      onDismiss={dismissNotice}
      style={styles.notice}
    />
  );
}

function RestoreNotice({ isOffline, restoreProgress }) {
  const { sync } = useAccount();
  const [retrySync, isRetrying] = useAction(sync.syncNow);
  const { restoredCount = 0, totalCount = 0 } = restoreProgress ?? {};
  const progress = totalCount > 0 ? Math.min(restoredCount / totalCount, 1) : 0;

  if (isOffline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Waiting for a connection"
        message="Your library isn’t all on this phone yet. You can keep saving in the meantime."
        action={{ label: 'Try again', isLoading: isRetrying, onPress: retrySync }}
        style={styles.notice}
      />
    );
  }
  return (
    <Card style={[styles.notice, styles.restoreCard]}>
      <View style={styles.restoreHeading}>
        <AppText variant="button" style={styles.restoreTitle}>
          Restoring your library
        </AppText>
        <AppText variant="label">{Math.round(progress * 100)}%</AppText>
      </View>
      <ProgressBar label="Restoring your library" progress={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: SPACING.xs },
  restoreCard: { gap: SPACING.md, paddingBottom: SPACING.lg },
  restoreHeading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  restoreTitle: { flex: 1 },
});
