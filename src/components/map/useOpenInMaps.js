import { Platform } from 'react-native';

import { UserFacingError } from '../../domain/errors';
import { buildMapsAppUrl } from '../../domain/map/mapsAppUrl';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';

/** Returns a function that opens `place` in the phone's maps app. */
export function useOpenInMaps(place) {
  const { system } = useDevice();

  const [openInMaps] = useAction(async () => {
    try {
      await system.openUrl(buildMapsAppUrl(place, Platform.OS));
    } catch (error) {
      throw new UserFacingError('This phone has no maps app to open it in.', { cause: error });
    }
  });
  return openInMaps;
}
