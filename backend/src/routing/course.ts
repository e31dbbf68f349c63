import { clamp, decodeLine, rulerAt, turnBetween, type LngLat } from "@elseway/shared";
import type { OsrmClass, OsrmIntersection, OsrmRoute, OsrmStep } from "./osrm";
import { roadNameOf } from "./roadNames";

export interface Junction {
  intersection: OsrmIntersection;
  pointIndex: number;
}

export interface CourseStep {
  osrm: OsrmStep;
  junctions: Junction[];
  /** What its signs call it. Empty if it has no name or number. */
  road: string;
}

/** An engine's route with its line decoded and every junction placed on that line. */
export interface Course {
  route: OsrmRoute;
  line: LngLat[];
  steps: CourseStep[];
}

/** Covers the rounding of a polyline with five decimal places. */
const SAME_POINT_METERS = 1.5;

/** Looks forward only, so a route that crosses itself is matched on the right pass. */
function findPoint(line: readonly LngLat[], location: LngLat, from: number): number {
  const ruler = rulerAt(location[1]);
  let nearest = { index: from, meters: Infinity };
  for (let index = from; index < line.length && nearest.meters > SAME_POINT_METERS; index++) {
    const meters = ruler.distance(line[index], location);
    if (meters < nearest.meters) nearest = { index, meters };
  }
  return nearest.index;
}

function isMostlyMotorway(junctions: Junction[]): boolean {
  return junctions.filter((one) => hasClass(one, "motorway")).length * 2 >= junctions.length;
}

export function courseOf(route: OsrmRoute): Course {
  const { geometry } = route;
  const line = typeof geometry === "string" ? decodeLine(geometry) : geometry.coordinates;
  let pointIndex = 0;
  const steps = route.legs.flatMap((leg) => {
    const legStart = pointIndex;
    return leg.steps.map((osrm) => {
      const junctions = osrm.intersections.map((intersection) => {
        pointIndex =
          intersection.geometry_index === undefined
            ? findPoint(line, intersection.location, pointIndex)
            : legStart + intersection.geometry_index;
        return { intersection, pointIndex };
      });
      return { osrm, junctions, road: roadNameOf(osrm, isMostlyMotorway(junctions)) };
    });
  });
  return { route, line, steps };
}

export function hasClass({ intersection }: Junction, roadClass: OsrmClass): boolean {
  return intersection.classes?.includes(roadClass) ?? false;
}

export function uses({ steps }: Course, roadClass: OsrmClass): boolean {
  return steps.some(({ junctions }) => junctions.some((junction) => hasClass(junction, roadClass)));
}

/** The place some metres after a point of the line, or before it if negative. Stops at the ends. */
export function placeBeyond(line: readonly LngLat[], pointIndex: number, meters: number): LngLat {
  const ruler = rulerAt(line[pointIndex][1]);
  const direction = meters < 0 ? -1 : 1;
  let left = Math.abs(meters);
  let index = pointIndex;
  for (; line[index + direction]; index += direction) {
    const segment = [line[index], line[index + direction]];
    const length = ruler.lineDistance(segment);
    if (length > left) return ruler.along(segment, left);
    left -= length;
  }
  return line[index];
}

/** The direction of travel between two places, each given in metres from a point of the line. */
export function bearingOver(
  line: readonly LngLat[],
  pointIndex: number,
  fromMeters: number,
  toMeters: number,
): number {
  const from = placeBeyond(line, pointIndex, fromMeters);
  const to = placeBeyond(line, pointIndex, toMeters);
  return (rulerAt(from[1]).bearing(from, to) + 360) % 360;
}

/**
 * The turn from the way into one point to the way out of a later one; right is positive. It is
 * summed bend by bend, so a loop that turns left by more than 180° is not read as a right turn.
 * The ways in and out are measured from `nearMeters` to `farMeters` away.
 */
export function turnAcross(
  line: readonly LngLat[],
  fromIndex: number,
  toIndex: number,
  [nearMeters, farMeters]: readonly [number, number],
): number {
  const ruler = rulerAt(line[fromIndex][1]);
  const bearings = [bearingOver(line, fromIndex, -farMeters, -nearMeters)];
  for (let index = fromIndex; index < toIndex; index++) {
    const [from, to] = [line[index], line[index + 1]];
    if (ruler.distance(from, to) > 0) bearings.push(ruler.bearing(from, to));
  }
  bearings.push(bearingOver(line, toIndex, nearMeters, farMeters));
  const degrees = bearings.slice(1).reduce((sum, to, i) => sum + turnBetween(bearings[i], to), 0);
  return clamp(Math.round(degrees), -180, 180);
}
