import { AppState } from 'react-native';

// iOS reports 'inactive' under a permission dialog, while the app is still on screen.
function isForegroundState(state) {
  return state !== 'background';
}

function isActive() {
  return isForegroundState(AppState.currentState);
}

function subscribeToAppState(listener) {
  let wasActive = isActive();
  const subscription = AppState.addEventListener('change', (state) => {
    if (isForegroundState(state) === wasActive) return;
    wasActive = isForegroundState(state);
    listener(wasActive);
  });
  return () => subscription.remove();
}

export const appState = { isActive, subscribe: subscribeToAppState };
