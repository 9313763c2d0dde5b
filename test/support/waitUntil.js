import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(readValue, { timeoutMs = 60_000 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${readValue}`);
}
