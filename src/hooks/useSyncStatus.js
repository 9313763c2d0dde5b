import { useStore } from 'zustand';

import { useAccount, useTables } from './useAccount';
import { describeSyncStatus } from '../domain/syncStatus';
import { selectUnsyncedEntries } from '../store/unsyncedRows';

export function useSyncStatus() {
  const { isConnected, isReachable, isAuthenticated, localError, restoreProgress } = useStore(
    useAccount().sync.store,
  );
  const status = {
    isOffline: isConnected === false || !isReachable,
    isSessionExpired: isAuthenticated === false,
    localError,
    pendingCount: useTables((tables) => selectUnsyncedEntries(tables).pendingEntries.length),
    failedCount: useTables((tables) => selectUnsyncedEntries(tables).failedEntries.length),
    isRestoring: useTables((tables) => !tables.cursors.get('items')?.isComplete),
    restoreProgress,
  };
  return { ...status, label: describeSyncStatus(status) };
}
