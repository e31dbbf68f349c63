import { boundsOf, cheapest, type Bounds } from "@elseway/shared";
import polylabel from "polylabel";
import { metersPerUnit, unitsApart, type XY } from "../db/mercator";

/** About the size of a house, for which the middle is near enough. */
const SMALL_AREA = 500;

/** Square metres on the ground. */
export function ringArea(ring: readonly XY[]): number {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    twice += (ring[i][0] - ring[i - 1][0]) * (ring[i][1] + ring[i - 1][1]);
  }
  return Math.abs(twice / 2) * metersPerUnit(ring[0]) ** 2;
}

/** A point well inside an area, even one shaped like a horseshoe. */
export function pointInside(rings: XY[][], area: number): XY {
  if (area < SMALL_AREA) {
    const [west, south, east, north] = boundsOf(rings[0]);
    return [(west + east) / 2, (south + north) / 2];
  }
  const [x, y] = polylabel(rings, Math.sqrt(area) / 10);
  return [x, y];
}

/** The one of the points that is nearest to their mean. */
export function middlemost(points: readonly XY[]): XY {
  const mean: XY = [0, 0];
  for (const [x, y] of points) {
    mean[0] += x / points.length;
    mean[1] += y / points.length;
  }
  return cheapest(points, (point) => unitsApart(point, mean))!;
}

/** Points on a line at most `spacing` apart. None is a vertex, so none is at a junction. */
export function pointsAlong(line: readonly XY[], spacing: number): XY[] {
  const points: XY[] = [];
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const count = Math.ceil(unitsApart(from, to) / spacing) || 1;
    for (let step = 0; step < count; step++) {
      const share = (step + 0.5) / count;
      points.push([from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share]);
    }
  }
  return points;
}

export function widen([west, south, east, north]: Bounds, meters: number): Bounds {
  const units = meters / metersPerUnit([west, south]);
  return [west - units, south - units, east + units, north + units];
}

export function boxAround([x, y]: XY, meters = 0): Bounds {
  return widen([x, y, x, y], meters);
}
