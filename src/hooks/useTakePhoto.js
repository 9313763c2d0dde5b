import { useConfirm } from './useConfirm';
import { useDevice } from './useRuntime';

/** Returns an async function that resolves to the URI of a new photo, or to null without one. */
export function useTakePhoto() {
  const { photos, system } = useDevice();
  const requestConfirmation = useConfirm();

  async function offerSettings() {
    const choice = await requestConfirmation({
      title: 'The camera is off for Findling',
      message: 'Allow it in Settings to take a photo.',
      confirmLabel: 'Open Settings',
    });
    if (choice === 'confirm') await system.openSettings();
  }

  return async function takePhoto() {
    const permission = await photos.requestCameraPermission();
    if (permission === 'granted') return photos.takePhoto();
    if (permission === 'blocked') await offerSettings();
    return null;
  };
}
