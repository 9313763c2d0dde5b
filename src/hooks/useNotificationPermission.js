import { useEffect, useState } from 'react';

import { useAction } from './useAction';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useDevice } from './useRuntime';

/**
 * Returns `[permission, requestPermission]`. The permission is null at first, and is read again
 * whenever the screen becomes visible, because the user can change it in the system's settings.
 */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const isScreenVisible = useIsScreenVisible();
  const [permission, setPermission] = useState(null);
  const [readPermission] = useAction(async () =>
    setPermission(await notifications.getPermission()),
  );
  const [requestPermission] = useAction(async () =>
    setPermission(await notifications.requestPermission()),
  );

  useEffect(() => {
    if (isScreenVisible) readPermission();
  }, [isScreenVisible, readPermission]);

  return [permission, requestPermission];
}
