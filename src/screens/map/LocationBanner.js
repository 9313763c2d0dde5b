import { useState } from 'react';

import { Banner } from '../../components/status/Banner';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';

const NOTICES = {
  askable: {
    message: 'Allow location to see which places are near you.',
    actionLabel: 'Allow location',
    runAction: (device) => device.location.requestPermission(),
  },
  blocked: {
    message: 'Location is off for Findling. Allow it to see what’s near you.',
    actionLabel: 'Open Settings',
    runAction: (device) => device.system.openSettings(),
  },
  servicesOff: {
    message: 'Location services are off. Turn them on in your phone’s settings.',
    actionLabel: 'Check again',
  },
};

/** Says why the map cannot show the user, for each `status` of useLocation that needs it. */
export function LocationBanner({ status, onAccessChange }) {
  const device = useDevice();
  const [dismissedStatus, setDismissedStatus] = useState(null);
  const notice = NOTICES[status];

  const [requestAccess] = useAction(async () => {
    await notice.runAction?.(device);
    onAccessChange();
  });

  if (!notice || status === dismissedStatus) return null;
  return (
    <Banner
      icon="navigate-outline"
      tone="accent"
      message={notice.message}
      action={{ label: notice.actionLabel, onPress: requestAccess }}
      onDismiss={() => setDismissedStatus(status)}
    />
  );
}
