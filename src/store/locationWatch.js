async function readLocationStatus(location) {
  // With services off, iOS also reports the permission as denied.
  if (!(await location.hasServicesEnabled())) return 'servicesOff';
  return location.getPermission();
}

/**
 * Reports `{ status, position }` until the returned function is called. It never prompts.
 * `status` is a permission or 'servicesOff'; `position` is null until there is a fix.
 */
export function watchLocation({ location }, listener) {
  let isStopped = false;
  let stopWatching;

  async function startWatching() {
    const status = await readLocationStatus(location);
    const isGranted = status === 'granted';
    const lastKnownPosition = isGranted ? await location.getLastKnownPosition() : null;
    if (isStopped) return;

    listener({ status, position: lastKnownPosition });
    if (isGranted) {
      stopWatching = location.watchPosition((position) => listener({ status, position }));
    }
  }

  // A failed native call is reported as 'servicesOff', whose banner offers a retry.
  startWatching().catch((error) => {
    console.warn('Reading the location failed; reporting status servicesOff.', error);
    if (!isStopped) listener({ status: 'servicesOff', position: null });
  });

  return function stopWatchingLocation() {
    isStopped = true;
    stopWatching?.();
  };
}
