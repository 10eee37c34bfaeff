const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 5 * 60 * 1000;

/** Exponential backoff. `retryCount` is the number of earlier retries. */
export function getRetryDelay(retryCount: number): number {
  return Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
}
