import { clamp, metersBetween, type LatLng } from "@elseway/shared";
import { reportsMoving, type Motion } from "./motion";
import { ARRIVAL_METERS } from "./rules";
import type { Track } from "./track";

const LEAST_MOVE_METERS = 30;
const LEAST_MOVE_ACCURACIES = 3;
/** Of the many fixes in a long stop, some pair is over 30 m apart. */
const LEAST_UNREPORTED_MOVE_METERS = 60;
/** With a corner in it, the route inside the arrival circle is longer than its radius. */
const ARRIVAL_BEND_METERS = 15;

interface Mark extends LatLng {
  accuracyMeters: number;
}

/** The distance covered. It never falls, and neither jitter nor skipped route adds to it. */
export interface Odometer {
  meters: number;
  /** How far along the route has been counted. Null after leaving it, until the user is placed. */
  countedMeters: number | null;
  /** Where the count last rose. */
  mark: Mark | null;
}

export const NEW_ODOMETER: Odometer = { meters: 0, countedMeters: 0, mark: null };

/** The straight move since the mark, or nothing if it could be noise. */
export function metersSinceMark({ mark }: Odometer, fix: Mark): number {
  if (!mark) return 0;
  const noiseMeters = LEAST_MOVE_ACCURACIES * Math.max(mark.accuracyMeters, fix.accuracyMeters);
  const meters = metersBetween(mark, fix);
  return meters > LEAST_MOVE_METERS && meters > noiseMeters ? meters : 0;
}

/** Of the route before the first fix, only what its speed could have covered since Start counts. */
function firstCount(odometer: Odometer, before: Track, after: Track, mark: Mark): Odometer {
  if (after.fit === "none") return { meters: odometer.meters, countedMeters: null, mark };
  const { alongMeters, speedMps, placedAtMs } = after.position;
  const possibleMeters = (speedMps * Math.max(0, placedAtMs - before.position.placedAtMs)) / 1000;
  const gainMeters = clamp(
    alongMeters - (odometer.countedMeters ?? alongMeters),
    0,
    possibleMeters,
  );
  return { meters: odometer.meters + gainMeters, countedMeters: alongMeters, mark };
}

export function count(odometer: Odometer, before: Track, after: Track, fix: Motion): Odometer {
  const { status, fit, position } = after;
  const here = { lat: fix.lat, lng: fix.lng, accuracyMeters: fix.accuracyMeters };
  if (!odometer.mark) return firstCount(odometer, before, after, here);
  if (status === "on" && fit === "none") return odometer;

  if (status === "on" && fit !== "rejoined" && odometer.countedMeters !== null) {
    const gainMeters = position.alongMeters - odometer.countedMeters;
    return gainMeters > 0
      ? { meters: odometer.meters + gainMeters, countedMeters: position.alongMeters, mark: here }
      : odometer;
  }

  const movedMeters = metersSinceMark(odometer, fix);
  if (status !== "on") {
    const mayBeJitter = !reportsMoving(fix) && movedMeters <= LEAST_UNREPORTED_MOVE_METERS;
    // If the move was real, a later fix will be as far from the mark.
    if (fix.hasLeapt || mayBeJitter) return { ...odometer, countedMeters: null };
    const mark = movedMeters > 0 ? here : odometer.mark;
    return { meters: odometer.meters + movedMeters, countedMeters: null, mark };
  }

  // Back on the route, a move too small to trust by itself counts as far as the route bears it out.
  const borneOutMeters = Math.min(
    metersBetween(odometer.mark, here),
    position.alongMeters - before.position.alongMeters,
  );
  const meters = odometer.meters + Math.max(movedMeters, borneOutMeters);
  return { meters, countedMeters: position.alongMeters, mark: here };
}

/** Forgets where the user was, so that the way from there earns nothing. */
export function afterJump({ meters }: Odometer): Odometer {
  return { meters, countedMeters: null, mark: null };
}

/**
 * Adds the last metres, which arriving cuts short, and the way to a fix too poor to have been
 * counted. Any other route that is left was skipped.
 */
export function afterArrival(odometer: Odometer, lengthMeters: number, fix: Mark): Odometer {
  const leftMeters = lengthMeters - (odometer.countedMeters ?? 0);
  const owedMeters = metersSinceMark(odometer, fix) + ARRIVAL_METERS;
  const isAtEnd = leftMeters <= owedMeters + ARRIVAL_BEND_METERS;
  return { ...odometer, meters: odometer.meters + (isAtEnd ? leftMeters : owedMeters) };
}
