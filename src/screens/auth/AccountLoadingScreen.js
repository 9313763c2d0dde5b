import { Button } from '../../components/controls/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/status/EmptyState';
import { ErrorState } from '../../components/status/ErrorState';
import { describeError } from '../../domain/errors';
import { useAccount } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';

const OFFLINE_MESSAGE = 'This phone needs a connection once, to fetch your account.';

/** Shown after sign-in, until the server has said whether the user has a profile. */
export function AccountLoadingScreen() {
  const { sync } = useAccount();
  const { isOffline, blockingError } = useSyncStatus();
  const confirmSignOut = useSignOut();

  if (!isOffline && !blockingError) {
    return (
      <ScrollScreen>
        <EmptyState title="Opening your library…" accent="library…" />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen footer={<Button label="Sign out" variant="text" onPress={confirmSignOut} />}>
      <ErrorState
        title="Can’t open your library yet."
        message={blockingError ? describeError(blockingError) : OFFLINE_MESSAGE}
        onRetry={sync.syncNow}
      />
    </ScrollScreen>
  );
}
