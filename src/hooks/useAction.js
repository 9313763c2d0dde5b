import { useRef, useState } from 'react';

import { useStableCallback } from './useStableCallback';
import { useErrorToast } from './useToast';

/**
 * Returns `[runAction, isRunning]`. `runAction` ignores calls while `action` is running, and resolves
 * to its result. If `action` throws, it shows the error in a toast and resolves to undefined.
 */
export function useAction(action) {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // The second press of a double tap can arrive before the state has been rendered.
  const isRunningRef = useRef(false);

  const runAction = useStableCallback(async (...args) => {
    if (isRunningRef.current) return undefined;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      return await action(...args);
    } catch (error) {
      showError(error);
      return undefined;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return [runAction, isRunning];
}
