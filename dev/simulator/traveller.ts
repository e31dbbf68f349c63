import {
  bearingBetween,
  cheapest,
  clamp,
  metersBetween,
  movePoint,
  turnBetween,
  type LatLng,
  type RouteOption,
  type TravelMode,
} from "@elseway/shared";
import { planCourse, stepAhead, stretchAt, type Course } from "@/lib/guidance/course";
import { bearingAt, pointAt } from "@/lib/guidance/line";
import { passesNear } from "@/lib/guidance/passes";

interface Gait {
  slowestMps: number;
  fastestMps: number;
  /** Round a right angle. A gentler bend is taken faster. */
  cornerMps: number;
  accelerationMps2: number;
}

const GAITS: Record<TravelMode, Gait> = {
  drive: { slowestMps: 8, fastestMps: 33, cornerMps: 5, accelerationMps2: 2.2 },
  cycle: { slowestMps: 3.5, fastestMps: 7, cornerMps: 3, accelerationMps2: 1 },
  walk: { slowestMps: 1.3, fastestMps: 1.5, cornerMps: 1.4, accelerationMps2: 1.5 },
};
const FERRY_MPS = 7;
const BEND_METERS = 10;
const ON_LINE_METERS = 20;

export interface Way {
  course: Course;
  mode: TravelMode;
  alongMeters: number;
}

/** Where the simulated user truly is. With no way to follow, they stand. */
export interface Traveller {
  point: LatLng;
  heading: number;
  speedMps: number;
  way: Way | null;
}

export function standingAt({ lat, lng }: LatLng, heading: number = 0): Traveller {
  return { point: { lat, lng }, heading, speedMps: 0, way: null };
}

export function wayOf(route: RouteOption, mode: TravelMode, alongMeters: number): Way {
  return {
    course: planCourse(route, mode, route.steps[route.steps.length - 1]),
    mode,
    alongMeters,
  };
}

/** The same way from where it passes a point, nearest its present place. Null if it doesn't. */
export function wayThrough(way: Way, point: LatLng): Way | null {
  const whole = { fromMeters: 0, toMeters: Infinity };
  const passes = passesNear(way.course.line, point, ON_LINE_METERS, whole);
  const pass = cheapest(passes, ({ alongMeters }) => Math.abs(alongMeters - way.alongMeters));
  return pass ? { ...way, alongMeters: pass.alongMeters } : null;
}

export function isInTunnel({ way }: Traveller): boolean {
  return way !== null && stretchAt(way.course.tunnels, way.alongMeters, -1) !== undefined;
}

/** The step's planned speed, or less where there is a bend to brake for. */
function wantedSpeed({ course, mode, alongMeters }: Way): number {
  const gait = GAITS[mode];
  const step = course.route.steps[stepAhead(course, alongMeters) - 1];
  if (step.maneuver === "ferry") return FERRY_MPS;

  let speedMps = clamp(step.meters / Math.max(1, step.seconds), gait.slowestMps, gait.fastestMps);
  const brakingMeters = speedMps ** 2 / (2 * gait.accelerationMps2);
  for (let ahead = 0; ahead <= brakingMeters; ahead += BEND_METERS) {
    const before = bearingAt(course.line, alongMeters + ahead);
    const after = bearingAt(course.line, alongMeters + ahead + 2 * BEND_METERS);
    const rightAngles = Math.min(1, Math.abs(turnBetween(before, after)) / 90);
    const bendMps = gait.cornerMps / rightAngles;
    speedMps = Math.min(speedMps, Math.sqrt(bendMps ** 2 + 2 * gait.accelerationMps2 * ahead));
  }
  return speedMps;
}

/** One second later. Someone who is not yet on their way makes straight for it. */
export function travel(traveller: Traveller): Traveller {
  const { point, way } = traveller;
  if (!way) return { ...traveller, speedMps: 0 };
  const { line } = way.course;
  const gait = GAITS[way.mode];

  const entry = pointAt(line, way.alongMeters);
  if (metersBetween(point, entry) > gait.slowestMps) {
    const heading = bearingBetween(point, entry);
    const speedMps = gait.slowestMps;
    return { point: movePoint(point, speedMps, heading), heading, speedMps, way };
  }

  const speedMps = Math.min(
    wantedSpeed(way),
    traveller.speedMps + gait.accelerationMps2,
    line.lengthMeters - way.alongMeters,
  );
  const alongMeters = way.alongMeters + speedMps;
  return {
    point: pointAt(line, alongMeters),
    heading: bearingAt(line, alongMeters),
    speedMps,
    way: { ...way, alongMeters },
  };
}
