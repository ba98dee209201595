const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps many phones from retrying at the same moment. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
