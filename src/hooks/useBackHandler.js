import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** Calls `onBack` instead of navigating on Android back. The handler enabled last takes the press. */
export function useBackHandler(onBack, isEnabled = true) {
  const handleBack = useStableCallback(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [handleBack, isEnabled]);
}
