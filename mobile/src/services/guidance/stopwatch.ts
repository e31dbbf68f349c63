import type { Fix } from "@/lib/fix";
import type { Clock } from "../types";

/** Elapsed time that runs on while either the clock or the fixes do, and never goes back. */
export interface Stopwatch {
  elapsedMs(): number;
  noteFixes(fixes: readonly Fix[]): void;
}

/** A longer gap may be a cached fix followed by a fresh one, so the clock alone measures it. */
const LONGEST_FIX_GAP_MS = 10_000;

export function createStopwatch(clock: Clock): Stopwatch {
  let totalMs = 0;
  let clockMs = clock.nowMs();
  let fixMs = -Infinity;

  const sinceLastFixMs = (): number => Math.max(0, clock.nowMs() - clockMs);

  return {
    elapsedMs: () => totalMs + sinceLastFixMs(),
    noteFixes(fixes) {
      let byFixesMs = 0;
      for (const { timeMs } of fixes) {
        if (!(timeMs > fixMs)) continue;
        if (timeMs - fixMs <= LONGEST_FIX_GAP_MS) byFixesMs += timeMs - fixMs;
        fixMs = timeMs;
      }
      totalMs += Math.max(byFixesMs, sinceLastFixMs());
      clockMs = clock.nowMs();
    },
  };
}
