import { createHash } from "node:crypto";
import {
  decodeLine,
  encodeLine,
  toLatLng,
  type RouteOption,
  type Step,
  type TravelMode,
} from "@elseway/shared";
import type { SpeedUnit } from "../db/schema";
import { bearingOver, courseOf, uses, type Course } from "./course";
import { instructionFor, maneuverFor } from "./instructions";
import { readMoves, type Move } from "./moves";
import type { OsrmRoute } from "./osrm";
import { simplifyMoves } from "./simplify";
import { speedLimitsOf, tunnelsOf } from "./spans";

const SETTING_OFF_METERS = 30;
const MAX_SIGN_ENTRIES = 3;

function signOf({ road, signpost: { exitNumber, roadNumber, places } }: Move): Step["sign"] {
  const toward = [roadNumber, ...places]
    .filter((entry) => entry && entry !== road)
    .slice(0, MAX_SIGN_ENTRIES)
    .join(", ");
  if (!exitNumber && !toward) return undefined;
  return { ...(exitNumber && { exitNumber }), ...(toward && { toward }) };
}

function toSteps(course: Course, mode: TravelMode): Step[] {
  const { line } = course;
  let metersSoFar = 0;
  return simplifyMoves(readMoves(course, mode), line, mode).map((move) => {
    const { pointIndex, roundabout, lanes } = move;
    const bearing = bearingOver(line, pointIndex, 0, Math.min(move.meters, SETTING_OFF_METERS));
    const isEnd = move.action === "depart" || move.action === "arrive";
    const sign = isEnd ? undefined : signOf(move);
    // Rounding the running total makes the steps add up to the route.
    const startMeters = Math.round(metersSoFar);
    metersSoFar += move.meters;
    return {
      maneuver: maneuverFor(move),
      instruction: instructionFor(move, mode, bearing),
      meters: Math.round(metersSoFar) - startMeters,
      seconds: Math.round(move.seconds * 10) / 10,
      streetName: move.road,
      ...toLatLng(line[pointIndex]),
      pointIndex,
      drivingSide: move.drivingSide,
      ...(roundabout && { roundabout }),
      ...(sign && { sign }),
      ...(lanes && !isEnd && { lanes }),
    };
  });
}

/** The route's named roads, the one that it follows furthest first. */
export function roadsByLength({ steps }: Course): string[] {
  const meters = new Map<string, number>();
  for (const { road, osrm } of steps) {
    if (road) meters.set(road, (meters.get(road) ?? 0) + osrm.distance);
  }
  return [...meters].sort(([, a], [, b]) => b - a).map(([road]) => road);
}

/** Describes a route as if it were the only one on offer. */
export function describeCourse(
  course: Course,
  mode: TravelMode,
  speedUnit?: SpeedUnit,
): RouteOption {
  const { route, line } = course;
  const geometry = typeof route.geometry === "string" ? route.geometry : encodeLine(line);
  const steps = toSteps(course, mode);
  return {
    id: createHash("sha256").update(mode).update(geometry).digest("hex").slice(0, 16),
    meters: steps.reduce((sum, step) => sum + step.meters, 0),
    seconds: Math.round(route.duration),
    geometry,
    steps,
    isFastest: true,
    // A bridge that charges cars is tagged as tolled for everyone who crosses it.
    hasTolls: mode === "drive" && uses(course, "toll"),
    hasHighways: uses(course, "motorway"),
    mainRoad: roadsByLength(course).at(0) ?? "",
    speedLimits: speedLimitsOf(course, speedUnit),
    tunnels: tunnelsOf(course),
  };
}

/** Converts any engine's OSRM-format route, whose line is GeoJSON or a polyline of this precision. */
export function toRouteOption(route: OsrmRoute, mode: TravelMode, precision = 6): RouteOption {
  const { geometry } = route;
  const line =
    typeof geometry === "string" ? { coordinates: decodeLine(geometry, precision) } : geometry;
  return describeCourse(courseOf({ ...route, geometry: line }), mode);
}
