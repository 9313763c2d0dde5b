import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Returns what a pending note or message waits for, such as "when you’re online", or null. */
export function usePendingCondition() {
  const { isOffline, isSessionExpired } = useSyncStatus();
  if (isOffline) return 'when you’re online';
  return isSessionExpired ? 'when you sign in again' : null;
}
