import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAccount } from '../../hooks/useAccount';
import { useErrorToast } from '../../hooks/useToast';
import { selectValue, writeValue } from '../../store/values';

const WRITE_DELAY_MS = 400;
const DEBOUNCE_OPTIONS = { maxWait: 3000, flushOnExit: true };

/**
 * Returns the draft that was stored under `key` at mount, or null, and a debounced `storeDraft(draft)`.
 * Call `storeDraft.flush()` before an action that deletes the draft, or a late write would restore it.
 */
export function useStoredDraft(key) {
  const { database, device } = useAccount();
  const showError = useErrorToast();
  const [initialDraft] = useState(() => selectValue(database.getTables(), key));

  async function writeDraft(draft) {
    try {
      await writeValue(database, key, draft);
    } catch (error) {
      showError(error);
    }
  }
  const storeDraft = useDebouncedCallback(writeDraft, WRITE_DELAY_MS, DEBOUNCE_OPTIONS);

  // Timers stop in the background, where the system may also end the process.
  useEffect(() => device.appState.subscribe(storeDraft.flush), [device, storeDraft]);

  return [initialDraft, storeDraft];
}
