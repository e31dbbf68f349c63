import {
  bearingBetween,
  encodeLine,
  rulerAt,
  toLatLng,
  toLngLat,
  turnBetween,
  type LatLng,
  type LngLat,
  type Maneuver,
  type RouteOption,
  type Step,
} from "@elseway/shared";
import { countUpTo, measureLine } from "@/lib/guidance/line";
import { actionOf } from "@/lib/guidance/wording";

/** Routes drawn on squared paper, where a point is metres east and metres north of one origin. */

export type Spot = [east: number, north: number];

const ORIGIN: LngLat = [-3, 20];
const POINT_SPACING_METERS = 25;
const LEAST_TURN_DEGREES = 40;

export function at([east, north]: Spot): LatLng {
  return toLatLng(rulerAt(ORIGIN[1]).offset(ORIGIN, east, north));
}

/** "0,0 0,500 300,500" is half a kilometre north, then 300 m east. */
export function spots(text: string): Spot[] {
  return text.split(" ").map((pair) => pair.split(",").map(Number) as Spot);
}

export interface RouteDetails {
  speedMps?: number;
  /** Changes to the steps at these indexes. */
  steps?: Record<number, Partial<Step>>;
  /** In metres along the route. */
  tunnel?: [from: number, to: number];
  speedLimits?: RouteOption["speedLimits"];
}

function maneuverAt(corners: LatLng[], index: number): Maneuver | null {
  if (index === 0) return "depart";
  if (index === corners.length - 1) return "arrive";
  const [before, here, after] = corners.slice(index - 1, index + 2);
  const turn = turnBetween(bearingBetween(before, here), bearingBetween(here, after));
  if (Math.abs(turn) < LEAST_TURN_DEGREES) return null;
  if (Math.abs(turn) > 170) return "u-turn";
  return turn > 0 ? "turn-right" : "turn-left";
}

/** Each sharp corner is a maneuver onto "Street 1", "Street 2" and so on. */
export function routeThrough(path: string | Spot[], details: RouteDetails = {}): RouteOption {
  const corners = typeof path === "string" ? spots(path) : path;
  const places = corners.map(at);
  const points: LngLat[] = [];
  const turns: { maneuver: Maneuver; pointIndex: number }[] = [];
  corners.forEach(([east, north], index) => {
    const maneuver = maneuverAt(places, index);
    if (maneuver) turns.push({ maneuver, pointIndex: points.length });
    const [nextEast, nextNorth] = corners[index + 1] ?? [east, north];
    const [across, up] = [nextEast - east, nextNorth - north];
    const parts = Math.max(1, Math.ceil(Math.hypot(across, up) / POINT_SPACING_METERS));
    for (let part = 0; part < parts; part++) {
      points.push(toLngLat(at([east + (across * part) / parts, north + (up * part) / parts])));
    }
  });

  const { cumulativeMeters, lengthMeters } = measureLine(points);
  const { speedMps = 14, tunnel, speedLimits = [] } = details;
  const steps = turns.map(({ maneuver, pointIndex }, index): Step => {
    const endMeters = cumulativeMeters[turns[index + 1]?.pointIndex ?? pointIndex];
    const meters = Math.round(endMeters - cumulativeMeters[pointIndex]);
    const step: Step = {
      ...toLatLng(points[pointIndex]),
      maneuver,
      pointIndex,
      meters,
      seconds: meters / speedMps,
      streetName: `Street ${index}`,
      instruction: "Arrive at your destination",
      drivingSide: "right",
    };
    if (maneuver !== "arrive") step.instruction = `${actionOf(step)} onto ${step.streetName}`;
    return { ...step, ...details.steps?.[index] };
  });

  const pointAtMeters = (meters: number) => countUpTo(cumulativeMeters, meters + 1) - 1;
  return {
    id: `grid-${corners[0]}-${points.length}`,
    meters: Math.round(lengthMeters),
    seconds: Math.round(lengthMeters / speedMps),
    geometry: encodeLine(points),
    steps,
    isFastest: true,
    hasTolls: false,
    hasHighways: false,
    mainRoad: "Street 0",
    speedLimits,
    tunnels: tunnel ? [{ from: pointAtMeters(tunnel[0]), to: pointAtMeters(tunnel[1]) }] : [],
  };
}
