import axios from 'axios';

import { buildMediaUrl, parseMediaUrl } from '../../functions/shared/mediaUrls';
import { BackendError } from '../domain/errors';

const UPLOAD_TIMEOUT_MS = 120_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;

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

    /** Returns the bytes of the JPEG at `url`. */
    async get(url, { signal } = {}) {
      const response = await axios
        .get(buildMediaUrl(functionsUrl, parseMediaUrl(url).mediaId), {
          responseType: 'arraybuffer',
          timeout: DOWNLOAD_TIMEOUT_MS,
          signal,
        })
        .catch((error) => {
          throw new BackendError(error.response ? 'refused' : 'unreachable', { cause: error });
        });
      return new Uint8Array(response.data);
    },

    async remove(url) {
      await callFunction('deleteMedia', { mediaId: parseMediaUrl(url).mediaId });
    },
  };
}
