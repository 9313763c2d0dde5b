export function createLocation(simulator) {
  const { conditions } = simulator;

  function readPosition() {
    const { locationPermission, hasLocationServices, position } = conditions.getState();
    return locationPermission === 'granted' && hasLocationServices ? position : null;
  }

  function watchPosition(listener) {
    function reportPosition() {
      const position = readPosition();
      if (position) listener(position);
    }
    queueMicrotask(reportPosition);
    return conditions.subscribe(reportPosition);
  }

  /** Stays pending while there is no fix, as the native call does. */
  function getCurrentPosition() {
    return new Promise((resolve) => {
      const stopWatching = watchPosition((position) => {
        stopWatching();
        resolve(position);
      });
    });
  }

  return {
    getPermission: async () => conditions.getState().locationPermission,
    requestPermission: () => simulator.requestPermission('locationPermission'),
    hasServicesEnabled: async () => conditions.getState().hasLocationServices,
    getLastKnownPosition: async () => readPosition(),
    getCurrentPosition,
    watchPosition,
  };
}
