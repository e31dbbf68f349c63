import { bearingBetween, metersBetween, movePoint } from "@elseway/shared";
import type { Fix } from "../fix";
import { secondsBetween } from "./fixGate";
import type { ModeRules } from "./rules";

/** A receiver at rest wanders less than this, unless its accuracy says otherwise. */
const WANDER_METERS = 20;
const STANDING_MPS = 0.4;
/** A receiver at rest can report speeds up to about this. */
const CLEARLY_MOVING_MPS = 1;
const FASTEST_REPORT_MPS = 150;
const LEAP_SLACK_METERS = 50;
/** A fix that misses its expected place by more accuracies than this is a real change of course. */
const NOISE_ACCURACIES = 3;

/** Over a longer gap the last speed says little about where the user is. */
export const PREDICTABLE_SECONDS = 3;

/** An accepted fix, with the speed and heading that the device left out worked out from others. */
export interface Motion extends Fix {
  speedMps: number;
  /** Null while standing, or until a move shows it. */
  heading: number | null;
  speedInferred: boolean;
  headingInferred: boolean;
  /** Since the fix before. */
  gapSeconds: number;
  /** Further from the fix before than the user can have gone, so one of the two is a stray. */
  hasLeapt: boolean;
  /** The last fix at which the user was clearly moving. */
  spot: Fix;
  /** The last fix that gave a heading. */
  headingSpot: Fix;
}

export function isStanding({ speedMps }: { speedMps: number }): boolean {
  return speedMps < STANDING_MPS;
}

/** The device itself says so. A speed worked out from positions can come from their jitter. */
export function reportsMoving({ speedMps, speedInferred }: Motion): boolean {
  return !speedInferred && !isStanding({ speedMps });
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

function isLeap(previous: Motion, fix: Fix, { topSpeedMps }: ModeRules): boolean {
  const fastestMps = Math.max(topSpeedMps, previous.speedMps, reportedSpeed(fix) ?? 0);
  const errorMeters = LEAP_SLACK_METERS + previous.accuracyMeters + fix.accuracyMeters;
  return metersBetween(previous, fix) > fastestMps * secondsBetween(previous, fix) + errorMeters;
}

export function readMotion(previous: Motion | null, fix: Fix, rules: ModeRules): Motion {
  const { spot = fix, headingSpot = fix, heading: lastHeading = null } = previous ?? {};
  const reportedMps = reportedSpeed(fix);
  const speedMps = reportedMps ?? (previous ? inferSpeed(previous, fix, rules) : 0);
  const reportedDegrees = reportedHeading(fix);
  const newHeading =
    reportedDegrees ?? (hasLeft(headingSpot, fix) ? bearingBetween(headingSpot, fix) : null);
  const gapSeconds = previous ? secondsBetween(previous, fix) : 0;
  return {
    lat: fix.lat,
    lng: fix.lng,
    timeMs: fix.timeMs,
    accuracyMeters: fix.accuracyMeters,
    speedMps,
    heading: isStanding({ speedMps }) ? null : (newHeading ?? lastHeading),
    speedInferred: reportedMps === null,
    headingInferred: reportedDegrees === null,
    gapSeconds,
    hasLeapt: previous !== null && isLeap(previous, fix, rules),
    spot: (reportedMps ?? 0) >= CLEARLY_MOVING_MPS || hasLeft(spot, fix) ? fix : spot,
    headingSpot: newHeading === null ? headingSpot : fix,
  };
}

/** A fix's share in a blend with its expected place: more when it is accurate or fast. */
export function trustIn({ speedMps, accuracyMeters }: Motion): number {
  const predictionErrorMeters = 2 + speedMps / 2;
  return predictionErrorMeters / (predictionErrorMeters + accuracyMeters);
}

/** A fix with less jitter. A reported velocity is far steadier than a position. */
export function steadied(previous: Motion | null, motion: Motion): Motion {
  if (!previous || motion.speedInferred || motion.heading === null) return motion;
  const seconds = secondsBetween(previous, motion);
  const expected = movePoint(previous, motion.speedMps * seconds, motion.heading);
  const missMeters = metersBetween(expected, motion);
  const isNoise = missMeters <= NOISE_ACCURACIES * motion.accuracyMeters;
  if (seconds > PREDICTABLE_SECONDS || !isNoise) return motion;
  const jitterMeters = missMeters * (1 - trustIn(motion));
  return { ...motion, ...movePoint(motion, jitterMeters, bearingBetween(motion, expected)) };
}
