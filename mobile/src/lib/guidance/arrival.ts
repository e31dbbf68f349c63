import { bearingBetween, metersBetween, rulerAt, toLngLat, type LatLng } from "@elseway/shared";
import { stepAhead, type Course } from "./course";
import type { Arrival } from "./events";
import { pointAt } from "./line";
import { secondsStopped, type Motion } from "./motion";
import { reachOf } from "./position";
import { ARRIVAL_METERS } from "./rules";
import type { Track } from "./track";
import type { LastLeg } from "./view";

const LAST_STRETCH_METERS = 200;
const SET_OUT_METERS = 100;
const JOINED_FIXES_SECONDS = 10;
const ARRIVING_STOP_SECONDS = 20;
/** With more of the route left than this, the user has arrived by some other way. */
const LAST_TURNS_METERS = 60;

/** A loop can end where it starts, so its end counts only once the user has gone somewhere. */
export function hasSetOut({ line }: Course, coveredMeters: number): boolean {
  return line.lengthMeters <= LAST_STRETCH_METERS || coveredMeters >= SET_OUT_METERS;
}

/** How far along the route someone who has not set out can be found. */
export function limitBeforeSettingOut({ line }: Course, { position }: Track): number {
  return Math.max(line.lengthMeters - LAST_STRETCH_METERS, position.alongMeters + SET_OUT_METERS);
}

/** From the straight way between two points to the pin or the route's end, whichever is nearer. */
export function metersToDestination({ line, pin }: Course, from: LatLng, to: LatLng): number {
  const ruler = rulerAt(to.lat);
  const [start, end] = [toLngLat(from), toLngLat(to)];
  return Math.min(
    ruler.pointToSegmentDistance(toLngLat(pin), start, end),
    ruler.pointToSegmentDistance(line.points[line.points.length - 1], start, end),
  );
}

export function isArriving(
  course: Course,
  track: Track,
  previous: Motion | null,
  motion: Motion,
): boolean {
  const isJoined = !motion.hasLeapt && motion.gapSeconds <= JOINED_FIXES_SECONDS;
  const from = previous && isJoined ? previous : motion;
  if (metersToDestination(course, from, motion) > ARRIVAL_METERS) return false;
  if (track.status !== "on" || secondsStopped(motion) >= ARRIVING_STOP_SECONDS) return true;

  // A fix that could not be placed leaves the position stale, so ask how far the user could be.
  const alongMeters =
    track.fit === "none"
      ? reachOf(track.position, motion, course.rules)
      : track.position.alongMeters;
  return course.line.lengthMeters - alongMeters <= LAST_STRETCH_METERS;
}

/** The way on to a pin that the road doesn't reach, or null if the user is already at it. */
function lastLegOf({ line, pin }: Course, user: LatLng): LastLeg | null {
  const from = pointAt(line, line.lengthMeters);
  const meters = metersBetween(from, pin);
  const isAtPin = metersBetween(user, pin) < metersBetween(user, from);
  if (isAtPin || meters <= ARRIVAL_METERS) return null;
  return { from, meters, bearing: bearingBetween(from, pin) };
}

export function arrivalOf(course: Course, { fit, position }: Track, user: LatLng): Arrival {
  const { route, line } = course;
  const isOnLastTurns =
    fit !== "none" && line.lengthMeters - position.alongMeters <= LAST_TURNS_METERS;
  return {
    stepsLeft: isOnLastTurns ? route.steps.slice(stepAhead(course, position.alongMeters)) : [],
    lastLeg: lastLegOf(course, user),
  };
}
