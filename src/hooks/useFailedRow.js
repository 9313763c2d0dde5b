import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';
import { discardFailedRow, retryFailedRow } from '../store/unsyncedRows';

/** Returns a function that queues the failed row for another push. */
export function useRetryRow(tableName, rowId) {
  const account = useAccount();
  const [retryRow] = useAction(() => retryFailedRow(account, tableName, rowId));
  return retryRow;
}

/** Returns a function that discards the failed row once the user confirms `title` and `message`. */
export function useDiscardRow(tableName, rowId, { title, message }) {
  const account = useAccount();
  const requestConfirmation = useConfirm();

  const [discardRow] = useAction(async () => {
    const dialog = { title, message, confirmLabel: 'Discard', isDestructive: true };
    const choice = await requestConfirmation(dialog);
    if (choice === 'confirm') await discardFailedRow(account, tableName, rowId);
  });
  return discardRow;
}
