import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { useRuntime } from './useRuntime';
import { formatCount } from '../domain/formatCount';
import { selectUnsyncedEntries } from '../store/unsyncedRows';

function buildSignOutDialog(unsyncedCount) {
  if (unsyncedCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Your library leaves this phone, and comes back when you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsyncedCount, 'change')} not backed up`,
    message:
      'Signing out erases what has not synced yet. Stay signed in and get online to keep it.',
    confirmLabel: 'Erase and sign out',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns a function that asks, then signs out. */
export function useSignOut() {
  const { session } = useRuntime();
  const { database } = useAccount();
  const requestConfirmation = useConfirm();

  const [confirmSignOut] = useAction(async () => {
    const { pendingEntries, failedEntries } = selectUnsyncedEntries(database.getTables());
    const dialog = buildSignOutDialog(pendingEntries.length + failedEntries.length);
    if ((await requestConfirmation(dialog)) === 'confirm') await session.signOut();
  });
  return confirmSignOut;
}
