import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, secondaryLabel, cancelLabel,
 * isDestructive })`, which resolves to 'confirm', 'secondary', or null when the user cancels.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
