import { metersBetween } from "@elseway/shared";
import { stretchAt, type Course } from "./course";
import { pointAt } from "./line";
import type { Motion } from "./motion";
import { passesNear } from "./passes";
import { choosePass, facesAway, moveTo, positionAt, reachOf, type Position } from "./position";
import { extendRun, type Run } from "./rejoin";
import { AGREEING_FIXES, isGood, PLACING_ACCURACY_METERS } from "./rules";

/** A part of the route further than this beyond reach is a departure before it is a rejoin. */
const LEAP_METERS = 200;
const LOOK_BACK_METERS = 100;
/** A ship may leave or near its berth from any side. */
const HARBOUR_METERS = 500;
const BERTH_METERS = 20;
/** A heading that wobbles is not enough to leave a place that still fits. */
const CONVINCING_RUN_METERS = 10;
/** A heading is inferred once in 20 m, and one noisy fix can turn it right round. */
const CONVINCING_INFERRED_RUN_METERS = 40;

/** Where the user is in relation to the route. */
export interface Track {
  /** `approaching` is off a route that the user has yet to reach, as in a car park. */
  status: "on" | "off" | "approaching";
  /** What the latest fix did. `doubtful` placed the user, but faces another way than the route. */
  fit: "sure" | "doubtful" | "rejoined" | "none";
  position: Position;
  /** The furthest point that three good fixes in a row have reached, allowing for their error. */
  furthestMeters: number;
  /** Where the latest good fixes put the user. Empty until the route has been reached. */
  recentMeters: number[];
  /** Good fixes in a row that were too far from the route. */
  strikes: number;
  run: Run | null;
}

export interface TrackLimits {
  /** Nothing beyond this distance along the route can be reached yet. */
  limitMeters: number;
  /** No new route is coming, so a part of this one that is far beyond reach may be taken. */
  mayLeap: boolean;
}

export function trackFrom(position: Position, status: Track["status"]): Track {
  const furthestMeters = position.alongMeters;
  const recentMeters = furthestMeters > 0 ? [furthestMeters] : [];
  return { status, fit: "none", position, furthestMeters, recentMeters, strikes: 0, run: null };
}

/** How far from the line this fix may lie and still be on it. */
function toleranceOf({ ferries, rules }: Course, alongMeters: number, motion: Motion): number {
  if (stretchAt(ferries, alongMeters, -BERTH_METERS)) return Infinity;
  if (stretchAt(ferries, alongMeters, BERTH_METERS)) return HARBOUR_METERS;
  return rules.offRouteMeters + (isGood(motion) ? 0 : motion.accuracyMeters);
}

/** Looks for the user near their last position, and counts the fix for or against the route. */
function lookNearby(track: Track, motion: Motion, course: Course, reachMeters: number): Track {
  const { furthestMeters } = track;
  const toleranceMeters = toleranceOf(course, track.position.alongMeters, motion);
  const passes = passesNear(course.line, motion, toleranceMeters, {
    fromMeters: furthestMeters - LOOK_BACK_METERS,
    toMeters: reachMeters + LEAP_METERS,
  });
  const inReach = passes.filter(({ alongMeters }) => alongMeters <= reachMeters);
  const pass = choosePass(inReach, track.position, motion, course);

  const next: Track = { ...track, fit: "none" };
  if (pass) {
    next.status = "on";
    next.fit = facesAway(motion, pass) ? "doubtful" : "sure";
    next.position = moveTo(track.position, pass, motion, course);
  }
  if (!isGood(motion)) return next;

  if (pass) {
    const reachedMeters = pass.alongMeters - motion.accuracyMeters;
    next.recentMeters = [...track.recentMeters, reachedMeters].slice(-AGREEING_FIXES);
    if (next.recentMeters.length === AGREEING_FIXES) {
      next.furthestMeters = Math.max(furthestMeters, Math.min(...next.recentMeters));
    }
  }
  // A receiver that settles backwards onto the line is not a user going the wrong way.
  const isNearRest =
    next.fit === "sure" ||
    passes.some(({ alongMeters }) => alongMeters >= furthestMeters) ||
    metersBetween(motion, pointAt(course.line, furthestMeters)) <= toleranceMeters;
  next.strikes = isNearRest ? 0 : track.strikes + 1;
  return next;
}

function leave(track: Track): Track {
  return { ...track, status: track.recentMeters.length > 0 ? "off" : "approaching", fit: "none" };
}

function isConvincing(run: Run, { fit, position }: Track, { headingInferred }: Motion): boolean {
  if (run.fixes < AGREEING_FIXES) return false;
  if (fit !== "doubtful") return true;
  const isFar = Math.abs(run.alongMeters - position.alongMeters) > LEAP_METERS;
  const neededMeters =
    isFar && headingInferred ? CONVINCING_INFERRED_RUN_METERS : CONVINCING_RUN_METERS;
  return run.alongMeters - run.fromMeters >= neededMeters;
}

export function follow(
  before: Track,
  motion: Motion,
  course: Course,
  { limitMeters, mayLeap }: TrackLimits,
): Track {
  if (motion.accuracyMeters > PLACING_ACCURACY_METERS) return { ...before, fit: "none" };

  const reachMeters = Math.min(limitMeters, reachOf(before.position, motion, course.rules));
  const mayJoin = before.status === "approaching" && isGood(motion) && !motion.hasLeapt;
  const isExpected = before.status === "on" || mayJoin;
  const nearby: Track = isExpected
    ? lookNearby(before, motion, course, reachMeters)
    : { ...before, fit: "none" };
  if (nearby.fit === "sure" && nearby.strikes === 0) {
    return nearby.run ? { ...nearby, run: null } : nearby;
  }

  const run = extendRun(before.run, motion, course, limitMeters);
  const track = { ...nearby, run };
  if (run && isConvincing(run, track, motion)) {
    const isLeap = run.alongMeters > reachMeters + LEAP_METERS;
    if (!isLeap || (mayLeap && track.status !== "on")) {
      const position = positionAt(run.alongMeters, motion.speedMps, motion.timeMs);
      return { ...trackFrom(position, "on"), fit: "rejoined" };
    }
    if (isGood(motion)) return leave(track);
  }
  return track.status === "on" && track.strikes >= AGREEING_FIXES ? leave(track) : track;
}
