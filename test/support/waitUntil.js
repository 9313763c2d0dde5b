import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Long enough for a cold function on a busy machine. Lower it to see failures sooner. */
export const WAIT_TIMEOUT_MS = Number(process.env.FINDLING_WAIT_TIMEOUT_MS ?? 45_000);

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(
  readValue,
  { timeoutMs = WAIT_TIMEOUT_MS, intervalMs = POLL_INTERVAL_MS } = {},
) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await delay(intervalMs);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${readValue}`);
}
