import { info as logInfo } from 'firebase-functions/logger';
import * as v from 'valibot';

import { webUrlSchema } from '../../shared/schemas.js';
import { defineCallable } from '../callable.js';
import { MINUTE_MS } from '../durations.js';

// The URL is left out, since it tells what the user saved.
function logFetchError(error) {
  logInfo('inspectLink could not fetch a page.', { code: error.code ?? error.name });
}

export const inspectLink = defineCallable(
  {
    name: 'inspectLink',
    schema: v.object({ url: webUrlSchema }),
    // Scrolling an imported library inspects each row that comes into view.
    rateLimit: { maxCalls: 1200, windowMs: 10 * MINUTE_MS },
    // Each call can hold a parsed page of some tens of megabytes.
    options: { memory: '1GiB', concurrency: 20, timeoutSeconds: 30 },
  },
  async ({ data }) => {
    // Every function loads index.js, and only this one needs axios and cheerio.
    const { inspectUrl } = await import('./inspectUrl.js');
    return inspectUrl(data.url, { onFetchError: logFetchError });
  },
);
