import { useEffect, useState } from 'react';
import { safeParse } from 'valibot';

import { handleSchema } from '../../../functions/shared/schemas';
import { useAccount } from '../../hooks/useAccount';
import { HandleTakenError, isHandleAvailable } from '../../store/profile';

const DEBOUNCE_DELAY_MS = 350;

async function fetchFeedback(account, handle) {
  try {
    const isAvailable = await isHandleAvailable(account, handle);
    return isAvailable
      ? { success: `@${handle} is free` }
      : { error: new HandleTakenError(handle).message };
  } catch {
    return { hint: 'Checking a handle needs a connection.' };
  }
}

/** Returns the TextField props that say whether the typed handle is free, once typing pauses. */
export function useHandleAvailability(typedHandle, currentHandle) {
  const account = useAccount();
  const [lastCheck, setLastCheck] = useState(null);
  const { success: isValid, output: handle } = safeParse(handleSchema, typedHandle);
  const shouldCheck = isValid && handle !== currentHandle;

  useEffect(() => {
    if (!shouldCheck) return undefined;
    const timer = setTimeout(
      async () => setLastCheck({ handle, feedback: await fetchFeedback(account, handle) }),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [account, handle, shouldCheck]);

  return shouldCheck && lastCheck?.handle === handle ? lastCheck.feedback : {};
}
