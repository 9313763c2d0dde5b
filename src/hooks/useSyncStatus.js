import { useStore } from 'zustand';

import { useAccount, useTables } from './useAccount';
import { describeSyncStatus } from '../domain/syncStatus';
import { hasPulledOwnRows } from '../store/selectors';
import { selectFailedCount, selectPendingCount } from '../store/unsyncedRows';

export function useSyncStatus() {
  const { isConnected, isReachable, isAuthenticated, blockingError, restoreProgress } = useStore(
    useAccount().sync.store,
  );
  const status = {
    isOffline: isConnected === false || !isReachable,
    isSessionExpired: isAuthenticated === false,
    blockingError,
    pendingCount: useTables(selectPendingCount),
    failedCount: useTables(selectFailedCount),
    isRestoring: useTables((tables) => !hasPulledOwnRows(tables, 'items')),
    restoreProgress,
  };
  return { ...status, label: describeSyncStatus(status) };
}
