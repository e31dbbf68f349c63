import { cheapest, clamp, metersBetween, turnBetween } from "@elseway/shared";
import type { Course } from "./course";
import { pointAt } from "./line";
import { isStanding, PREDICTABLE_SECONDS, trustIn, type Motion } from "./motion";
import { type Pass } from "./passes";
import type { ModeRules } from "./rules";

const REACH_SLACK_METERS = 25;
const SPEED_MARGIN = 1.5;
/** What a metre between a pass and the expected place costs, beside a metre from the fix. */
const SURPRISE_COST = 0.4;
/** Capped, so that heading can find a user who has turned round during a gap. */
const MOST_SURPRISE_AHEAD_METERS = 60;
const ALONG_ROUTE_DEGREES = 65;
/** The position goes back, or leaves a standstill, only for a fix further away than this. */
const HOLD_METERS = 15;

/** The one distance along the route, and what is needed to look for the next. */
export interface Position {
  alongMeters: number;
  speedMps: number;
  placedAtMs: number;
  /** When a fix last agreed with the route in heading as well as place. */
  sureAtMs: number;
}

export function positionAt(alongMeters: number, speedMps: number, timeMs: number): Position {
  return { alongMeters, speedMps, placedAtMs: timeMs, sureAtMs: timeMs };
}

/** The furthest distance along the route that speed and elapsed time allow. */
export function reachOf(position: Position, motion: Motion, rules: ModeRules): number {
  const seconds = Math.max(0, motion.timeMs - position.sureAtMs) / 1000;
  const seenMps = Math.max(position.speedMps, motion.speedMps);
  const possibleMps = Math.min(rules.topSpeedMps, seenMps + rules.topAccelerationMps2 * seconds);
  const travelMeters = Math.max(seenMps * SPEED_MARGIN, possibleMps) * seconds;
  return position.alongMeters + travelMeters + REACH_SLACK_METERS + motion.accuracyMeters;
}

export function facesAway({ heading }: Motion, pass: Pass): boolean {
  return heading !== null && Math.abs(turnBetween(heading, pass.bearing)) > ALONG_ROUTE_DEGREES;
}

/** How badly a pass fits a fix, in metres. */
export function misfitOf(pass: Pass, { heading }: Motion, rules: ModeRules): number {
  const shareAgainst = heading === null ? 0 : Math.abs(turnBetween(heading, pass.bearing)) / 180;
  return pass.asideMeters + rules.wrongWayCostMeters * shareAgainst;
}

function predict(position: Position, motion: Motion): number | null {
  const seconds = (motion.timeMs - position.placedAtMs) / 1000;
  if (seconds <= 0 || seconds > PREDICTABLE_SECONDS) return null;
  return position.alongMeters + ((position.speedMps + motion.speedMps) / 2) * seconds;
}

/** Of the passes within reach, the one that best continues the trip. */
export function choosePass(
  passes: readonly Pass[],
  position: Position,
  motion: Motion,
  { line, rules }: Course,
): Pass | undefined {
  const expectedMeters =
    predict(position, motion) ??
    position.alongMeters + metersBetween(pointAt(line, position.alongMeters), motion);
  return cheapest(passes, (pass) => {
    const aheadMeters = Math.min(pass.alongMeters - expectedMeters, MOST_SURPRISE_AHEAD_METERS);
    return misfitOf(pass, motion, rules) + SURPRISE_COST * Math.abs(aheadMeters);
  });
}

/** A blend of the fix and the prediction. */
function smooth(position: Position, motion: Motion, pass: Pass): number {
  const predictedMeters = predict(position, motion) ?? pass.alongMeters;
  const blendMeters = predictedMeters + trustIn(motion) * (pass.alongMeters - predictedMeters);
  // Someone who is missing a turn must not be carried round it by their speed.
  const mostMeters = facesAway(motion, pass) ? pass.alongMeters : Infinity;
  return clamp(blendMeters, pass.alongMeters - motion.accuracyMeters, mostMeters);
}

/** Moves the position to a pass. Jitter neither sends it back nor moves someone who stands. */
export function moveTo(position: Position, pass: Pass, motion: Motion, { line }: Course): Position {
  const holdMeters = Math.max(HOLD_METERS, motion.accuracyMeters);
  const aheadMeters = pass.alongMeters - position.alongMeters;
  const isHeld = isStanding(position) && isStanding(motion) && Math.abs(aheadMeters) <= holdMeters;
  const leastMeters = aheadMeters < -holdMeters ? 0 : position.alongMeters;
  const mostMeters = Math.min(line.lengthMeters, pass.alongMeters + holdMeters);
  return {
    alongMeters: isHeld
      ? position.alongMeters
      : clamp(smooth(position, motion, pass), leastMeters, mostMeters),
    speedMps: motion.speedMps,
    placedAtMs: motion.timeMs,
    sureAtMs: facesAway(motion, pass) ? position.sureAtMs : motion.timeMs,
  };
}
