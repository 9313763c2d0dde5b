import { createContext, useCallback, useContext } from 'react';

import { describeError } from '../domain/errors';

export const ToastContext = createContext(null);

/**
 * Returns `showToast({ message, variant, action })`, which replaces the current toast. `variant` is
 * 'info', 'success' or 'error'; `action` is `{ label, onPress }`.
 */
export function useToast() {
  return useContext(ToastContext);
}

/** Returns `showError(error)`, which shows the sentence that describeError gives. */
export function useErrorToast() {
  const showToast = useToast();
  return useCallback(
    (error) => showToast({ message: describeError(error), variant: 'error' }),
    [showToast],
  );
}
