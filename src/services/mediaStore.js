import { buildMediaUrl, parseMediaUrl } from '../../functions/shared/mediaUrls';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Stores photos through the app's own functions. */
export function createMediaStore({ callFunction, functionsUrl, readBase64 }) {
  return {
    /** Uploads the JPEG at `localUri`, and returns the URL at which others can load it. */
    async put(localUri) {
      const jpegBase64 = await readBase64(localUri);
      const { mediaId } = await callFunction(
        'uploadMedia',
        { jpegBase64 },
        { timeoutMs: UPLOAD_TIMEOUT_MS },
      );
      return buildMediaUrl(functionsUrl, mediaId);
    },

    async remove(url) {
      await callFunction('deleteMedia', { mediaId: parseMediaUrl(url).mediaId });
    },
  };
}
