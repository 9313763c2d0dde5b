import { useDevice } from './useRuntime';

/** Returns an async function that resolves to the URI of one picked photo, or to null without one. */
export function usePickPhoto() {
  const { photos } = useDevice();

  return async function pickPhoto() {
    const [pickedUri = null] = await photos.pickFromLibrary({ maxCount: 1 });
    return pickedUri;
  };
}
