import { StyleSheet, View } from 'react-native';

import { SyncStatusCard } from './SyncStatusCard';
import { UnsyncedRow } from './UnsyncedRow';
import { Button } from '../../components/controls/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { TopBar } from '../../components/layout/TopBar';
import { AppList } from '../../components/lists/AppList';
import { EmptyState } from '../../components/status/EmptyState';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { sendLoginCode } from '../../store/loginCodes';
import { retryAllFailedRows, selectUnsyncedEntries } from '../../store/unsyncedRows';
import { SPACING } from '../../theme/metrics';

function SyncButton({ navigation }) {
  const account = useAccount();
  const { isSessionExpired, failedCount } = useSyncStatus();

  const [renewSession, isSendingCode] = useAction(async () => {
    navigation.navigate('RenewSession', await sendLoginCode(account.backend, account.email));
  });
  const [syncEverything, isSyncing] = useAction(async () => {
    await retryAllFailedRows(account);
    await account.sync.syncNow();
  });

  if (isSessionExpired) {
    return <Button label="Sign in again" onPress={renewSession} isLoading={isSendingCode} />;
  }
  return (
    <Button
      label={failedCount > 0 ? 'Retry all' : 'Sync now'}
      variant={failedCount > 0 ? 'primary' : 'secondary'}
      onPress={syncEverything}
      isLoading={isSyncing}
    />
  );
}

export function SyncStatusScreen({ navigation }) {
  const { failedEntries, pendingEntries } = useTables(selectUnsyncedEntries);

  return (
    <Screen>
      <TopBar />
      <AppList
        data={[...failedEntries, ...pendingEntries]}
        keyExtractor={({ tableName, row }) => `${tableName}/${row.id}`}
        renderItem={({ item: entry }) => <UnsyncedRow {...entry} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenIntro label="Backup" title="Sync status." accent="status.">
              Everything is saved on this phone first, then copied to your account.
            </ScreenIntro>
            <SyncStatusCard />
          </View>
        }
        ListEmptyComponent={
          <EmptyState isCompact icon="checkmark" title="Nothing is waiting to sync." />
        }
      />
      <ScreenFooter>
        <SyncButton navigation={navigation} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  header: { gap: SPACING.xl, paddingVertical: SPACING.md },
});
