const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/**
 * Returns an exponential delay with equal jitter. `failureCount` starts at 1,
 * and `random` is in [0, 1).
 */
export function calculateBackoffMs(
  failureCount: number,
  random: number,
): number {
  const ceilingMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return (ceilingMs / 2) * (1 + random);
}
