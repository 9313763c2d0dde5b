/** Conditions that a user changes in the phone's Settings, and so by leaving the app. */
const SETTINGS_CONDITIONS = ['hasLocationServices', 'locationPermission', 'notificationPermission'];

export function createAppState({ conditions }) {
  function subscribeToState(listener) {
    function reportVisibility() {
      listener(!document.hidden);
    }
    document.addEventListener('visibilitychange', reportVisibility);
    const unsubscribeFromConditions = conditions.subscribe((current, previous) => {
      if (SETTINGS_CONDITIONS.every((name) => current[name] === previous[name])) return;
      listener(false);
      listener(true);
    });

    return () => {
      document.removeEventListener('visibilitychange', reportVisibility);
      unsubscribeFromConditions();
    };
  }

  return { isActive: () => !document.hidden, subscribe: subscribeToState };
}
