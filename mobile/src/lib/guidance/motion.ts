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

function reportedHeading({ heading, speedMps }: Fix): number | null {
  const isKnown = heading !== null && heading >= 0 && heading <= 360 && speedMps !== 0;
  return isKnown ? heading : null;
}

export function readMotion(previous: Motion | null, fix: Fix, rules: ModeRules): Motion {
  const spot = previous?.spot ?? fix;
  const wanderMeters = Math.max(WANDER_METERS, fix.accuracyMeters, spot.accuracyMeters);
  const movedMeters = metersBetween(spot, fix);
  const hasLeftSpot = movedMeters > wanderMeters;

  function inferSpeed(): number {
    if (!previous) return 0;
    const seconds = secondsBetween(spot, fix);
    const fastestMps = previous.speedMps + rules.topAccelerationMps2 * seconds;
    if (hasLeftSpot) return Math.min(movedMeters / seconds, fastestMps);
    // A zero is believed until the position shows that this device reports it while moving.
    if (fix.speedMps === 0 && !previous.speedInferred) return 0;
    const shouldHaveLeft = previous.speedMps * seconds > 2 * wanderMeters;
    return shouldHaveLeft ? 0 : previous.speedMps;
  }

  function inferHeading(): number | null {
    return hasLeftSpot ? bearingBetween(spot, fix) : (previous?.heading ?? null);
  }

  const reportedMps = reportedSpeed(fix);
  const speedMps = reportedMps ?? inferSpeed();
  const gapSeconds = previous ? secondsBetween(previous, fix) : USUAL_GAP_SECONDS;
  return {
    lat: fix.lat,
    lng: fix.lng,
    timeMs: fix.timeMs,
    accuracyMeters: fix.accuracyMeters,
    speedMps,
    heading: isStanding({ speedMps }) ? null : (reportedHeading(fix) ?? inferHeading()),
    speedInferred: reportedMps === null,
    gapSeconds,
    intervalSeconds: Math.min(gapSeconds, previous?.gapSeconds ?? gapSeconds),
    spot: hasLeftSpot || (reportedMps ?? 0) >= CLEARLY_MOVING_MPS ? fix : spot,
  };
}
