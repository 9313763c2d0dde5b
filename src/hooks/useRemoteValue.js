import { useEffect } from 'react';
import useSWR from 'swr';

import { useAccount } from './useAccount';

const SWR_OPTIONS = {
  dedupingInterval: 0,
  loadingTimeout: 0,
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
};

/**
 * Calls `fetchValue` when the screen opens, when the array `key` changes and when the phone comes
 * back online. A null `key` requests nothing. For data that a screen asks for and sync does not pull.
 */
export function useRemoteValue(key, fetchValue, options) {
  const { sync, userId } = useAccount();
  const { data, error, isValidating, mutate } = useSWR(key && [userId, ...key], fetchValue, {
    ...SWR_OPTIONS,
    ...options,
  });

  useEffect(
    () =>
      sync.store.subscribe((state, previousState) => {
        if (state.isConnected && !previousState.isConnected) mutate();
      }),
    [mutate, sync],
  );

  return {
    value: data,
    error: isValidating ? undefined : error,
    isLoading: isValidating,
    reload: () => mutate(),
  };
}
