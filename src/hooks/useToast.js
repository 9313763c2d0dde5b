import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * Returns `showToast({ message, variant, action })`, which replaces the current toast. `variant` is
 * 'info', 'success' or 'error'; `action` is `{ label, onPress }`.
 */
export function useToast() {
  return useContext(ToastContext);
}
