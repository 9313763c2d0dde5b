import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useDevice } from './useRuntime';

/** True while this screen is the focused one and the app is in the foreground. */
export function useIsScreenVisible() {
  const { appState } = useDevice();
  const isAppActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  return useIsFocused() && isAppActive;
}
