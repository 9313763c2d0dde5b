import { useEffect, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';
import { storePhotos } from '../../store/drafts';

/**
 * Returns `[draft, clearDraft]`. `draft` holds the photos that the camera or the picker returned
 * after Android had ended the app behind it, or is null.
 */
export function useRecoveredDraft() {
  const device = useDevice();
  const [draft, setDraft] = useState(null);

  const [recoverPhotos] = useAction(async () => {
    const photoUris = await device.photos.claimPendingPhotos();
    if (photoUris.length > 0) setDraft(await storePhotos(device, photoUris));
  });

  useEffect(() => {
    recoverPhotos();
  }, [recoverPhotos]);

  return [draft, () => setDraft(null)];
}
