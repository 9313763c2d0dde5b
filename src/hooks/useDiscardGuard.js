import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm } from './useConfirm';

const DISCARD_DIALOG = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns an async function that resolves to true if the user agrees to discard changes. */
export function useConfirmDiscard() {
  const requestConfirmation = useConfirm();

  return useCallback(
    async () => (await requestConfirmation(DISCARD_DIALOG)) === 'confirm',
    [requestConfirmation],
  );
}

/**
 * Asks before the screen is removed while `hasChanges`. Returns `allowLeaving()`, which turns the
 * guard off; call it after a save and before navigating.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const canLeaveRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (canLeaveRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    canLeaveRef.current = true;
  }, []);
}
