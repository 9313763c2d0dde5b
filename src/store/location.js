import pTimeout from 'p-timeout';

import { UserFacingError } from '../domain/errors';

export const LOCATION_TIMEOUT_MS = 15_000;

const LOCATION_ERROR_MESSAGES = {
  askable: 'Findling needs your permission to use this location.',
  blocked: 'Location is off for Findling. You can allow it in Settings.',
  servicesOff: 'Location services are off on this phone. Turn them on and try again.',
  noFix: 'Couldn’t find where you are. Move nearer a window or outside, and try again.',
};

/** `reason` is a key of LOCATION_ERROR_MESSAGES. */
class LocationError extends UserFacingError {
  constructor(reason, options) {
    super(LOCATION_ERROR_MESSAGES[reason], options);
    this.reason = reason;
  }
}

/** Asks for permission if needed, and returns `{ lat, lng, accuracyMeters }`. */
export async function findCurrentPosition({ location }) {
  if (!(await location.hasServicesEnabled())) throw new LocationError('servicesOff');

  const permission = await location.requestPermission();
  if (permission !== 'granted') throw new LocationError(permission);

  try {
    return await pTimeout(location.getCurrentPosition(), { milliseconds: LOCATION_TIMEOUT_MS });
  } catch (error) {
    throw new LocationError('noFix', { cause: error });
  }
}
