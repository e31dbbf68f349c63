/** How often fixes are delivered. A batch is one delivery: nothing can be said in the middle of it. */
export interface Cadence {
  lastGapSeconds: number;
  /** When to expect the next delivery. One long gap doesn't change it. */
  intervalSeconds: number;
}

/** A longer gap is an outage, and says nothing about when the next fix will come. */
const LONGEST_INTERVAL_SECONDS = 15;

export const EVERY_SECOND: Cadence = { lastGapSeconds: 1, intervalSeconds: 1 };

export function afterGap({ lastGapSeconds }: Cadence, gapSeconds: number): Cadence {
  if (gapSeconds > LONGEST_INTERVAL_SECONDS) return EVERY_SECOND;
  return { lastGapSeconds: gapSeconds, intervalSeconds: Math.min(gapSeconds, lastGapSeconds) };
}
