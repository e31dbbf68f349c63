import {
  bearingBetween,
  clamp,
  decodeLine,
  metersBetween,
  toLatLng,
  toLngLat,
  turnBetween,
  type LatLng,
  type LngLat,
  type RouteOption,
} from "@elseway/shared";

/** A line on which every place is one number: the metres from its start. */
export interface MeasuredLine {
  /** At least two. Repeated points are kept, so a step's `pointIndex` holds here too. */
  points: readonly LngLat[];
  cumulativeMeters: Float64Array;
  lengthMeters: number;
}

export function measureLine(given: readonly LngLat[]): MeasuredLine {
  const points = given.length === 1 ? [given[0], given[0]] : given;
  const cumulativeMeters = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    const meters = metersBetween(toLatLng(points[index - 1]), toLatLng(points[index]));
    cumulativeMeters[index] = cumulativeMeters[index - 1] + meters;
  }
  return { points, cumulativeMeters, lengthMeters: cumulativeMeters[points.length - 1] };
}

const measured = new WeakMap<object, MeasuredLine>();

/** A route's line, decoded once however many callers ask for it. */
export function lineOf(route: Pick<RouteOption, "geometry">): MeasuredLine {
  let line = measured.get(route);
  if (!line) {
    line = measureLine(decodeLine(route.geometry));
    measured.set(route, line);
  }
  return line;
}

/** How many of the ascending `values` are at most `limit`. */
export function countUpTo(values: ArrayLike<number>, limit: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle] <= limit) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The index of the point that starts the segment at this distance. Empty segments are skipped. */
export function segmentAt({ cumulativeMeters }: MeasuredLine, alongMeters: number): number {
  let index = clamp(
    countUpTo(cumulativeMeters, Math.max(0, alongMeters)) - 1,
    0,
    cumulativeMeters.length - 2,
  );
  while (index > 0 && cumulativeMeters[index] === cumulativeMeters[index + 1]) index--;
  return index;
}

/** A distance beyond either end gives that end. A segment may cross the antimeridian. */
export function pointAt(line: MeasuredLine, alongMeters: number): LatLng {
  const index = segmentAt(line, alongMeters);
  const startMeters = line.cumulativeMeters[index];
  const segmentMeters = line.cumulativeMeters[index + 1] - startMeters;
  const share = segmentMeters > 0 ? clamp((alongMeters - startMeters) / segmentMeters, 0, 1) : 0;
  const [fromLng, fromLat] = line.points[index];
  const [toLng, toLat] = line.points[index + 1];
  const eastDegrees = turnBetween(fromLng, toLng);
  return { lat: fromLat + (toLat - fromLat) * share, lng: fromLng + eastDegrees * share };
}

export function bearingAt(line: MeasuredLine, alongMeters: number): number {
  const index = segmentAt(line, alongMeters);
  return bearingBetween(toLatLng(line.points[index]), toLatLng(line.points[index + 1]));
}

/** The part of the line between two distances, cut exactly at both. */
export function sliceLine(line: MeasuredLine, fromMeters: number, toMeters: number): LngLat[] {
  return [
    toLngLat(pointAt(line, fromMeters)),
    ...line.points.slice(segmentAt(line, fromMeters) + 1, segmentAt(line, toMeters) + 1),
    toLngLat(pointAt(line, toMeters)),
  ];
}
