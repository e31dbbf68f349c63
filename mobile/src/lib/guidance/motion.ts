import { bearingBetween, metersBetween } from "@elseway/shared";
import type { Fix } from "../fix";
import { secondsBetween } from "./fixGate";
import type { ModeRules } from "./rules";

/** A receiver at rest wanders less than this, unless its accuracy says otherwise. */
const WANDER_METERS = 20;
const STANDING_MPS = 0.4;
/** A receiver at rest can report speeds up to about this. */
const CLEARLY_MOVING_MPS = 1;
const FASTEST_REPORT_MPS = 150;
const USUAL_GAP_SECONDS = 1;

/** An accepted fix, with the speed and heading that the device left out worked out from others. */
export interface Motion extends Fix {
  speedMps: number;
  /** Null while standing, or until a move shows it. */
  heading: number | null;
  speedInferred: boolean;
  /** Since the fix before. */
  gapSeconds: number;
  /** When to expect the next fix. One long gap doesn't change it. */
  intervalSeconds: number;
  /** The last fix at which the user was clearly moving. */
  spot: Fix;
  /** The last fix that gave a heading. */
  headingSpot: Fix;
}

export function isStanding({ speedMps }: { speedMps: number }): boolean {
  return speedMps < STANDING_MPS;
}

export function secondsStopped(motion: Motion): number {
  return isStanding(motion) ? secondsBetween(motion.spot, motion) : 0;
}

function reportedSpeed({ speedMps }: Fix): number | null {
  return speedMps !== null && speedMps > 0 && speedMps <= FASTEST_REPORT_MPS ? speedMps : null;
}

/** Android says 0 when it has no heading. Someone who is truly going north is soon seen to be. */
function reportedHeading({ heading, speedMps }: Fix): number | null {
  const isKnown = heading !== null && heading > 0 && heading <= 360 && speedMps !== 0;
  return isKnown ? heading : null;
}

function hasLeft(spot: Fix, fix: Fix): boolean {
  return (
    metersBetween(spot, fix) > Math.max(WANDER_METERS, fix.accuracyMeters, spot.accuracyMeters)
  );
}

function inferSpeed(previous: Motion, fix: Fix, rules: ModeRules): number {
  const { spot, speedMps, speedInferred } = previous;
  const seconds = secondsBetween(spot, fix);
  const fastestMps = speedMps + rules.topAccelerationMps2 * seconds;
  if (hasLeft(spot, fix)) return Math.min(metersBetween(spot, fix) / seconds, fastestMps);
  // A zero is believed until the position shows that this device reports it while moving.
  if (fix.speedMps === 0 && !speedInferred) return 0;
  const shouldHaveLeft = speedMps * seconds > 2 * WANDER_METERS;
  return shouldHaveLeft ? 0 : speedMps;
}

export function readMotion(previous: Motion | null, fix: Fix, rules: ModeRules): Motion {
  const { spot = fix, headingSpot = fix, heading: lastHeading = null } = previous ?? {};
  const reportedMps = reportedSpeed(fix);
  const speedMps = reportedMps ?? (previous ? inferSpeed(previous, fix, rules) : 0);
  const newHeading =
    reportedHeading(fix) ?? (hasLeft(headingSpot, fix) ? bearingBetween(headingSpot, fix) : null);
  const gapSeconds = previous ? secondsBetween(previous, fix) : USUAL_GAP_SECONDS;
  return {
    lat: fix.lat,
    lng: fix.lng,
    timeMs: fix.timeMs,
    accuracyMeters: fix.accuracyMeters,
    speedMps,
    heading: isStanding({ speedMps }) ? null : (newHeading ?? lastHeading),
    speedInferred: reportedMps === null,
    gapSeconds,
    intervalSeconds: Math.min(gapSeconds, previous?.gapSeconds ?? gapSeconds),
    spot: (reportedMps ?? 0) >= CLEARLY_MOVING_MPS || hasLeft(spot, fix) ? fix : spot,
    headingSpot: newHeading === null ? headingSpot : fix,
  };
}
