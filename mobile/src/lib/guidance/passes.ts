import { rulerAt, toLngLat, type LatLng } from "@elseway/shared";
import { segmentAt, type MeasuredLine } from "./line";

/** A place where a line comes nearer to a point than it is just before and just after. */
export interface Pass {
  alongMeters: number;
  asideMeters: number;
  /** At a corner, the way out of it. */
  bearing: number;
}

export interface Stretch {
  fromMeters: number;
  toMeters: number;
}

/**
 * Every pass of a stretch within a radius of a point, in order. A road that doubles back or crosses
 * itself has several. The cost depends on how much of the line is near, not on its length.
 */
export function passesNear(
  line: MeasuredLine,
  point: LatLng,
  radiusMeters: number,
  { fromMeters, toMeters }: Stretch,
): Pass[] {
  const { points, cumulativeMeters, lengthMeters } = line;
  const ruler = rulerAt(point.lat);
  const target = toLngLat(point);
  const lastIndex = segmentAt(line, toMeters);
  const passes: Pass[] = [];

  let index = segmentAt(line, fromMeters - 1);
  let wasClosing = cumulativeMeters[index] === 0;
  while (index <= lastIndex) {
    const startMeters = cumulativeMeters[index];
    const endMeters = cumulativeMeters[index + 1];
    if (endMeters === startMeters) {
      index++;
      continue;
    }

    const segment = [points[index], points[index + 1]];
    const nearest = ruler.pointOnLine(segment, target);
    const asideMeters = ruler.distance(nearest.point, target);
    const alongMeters = startMeters + nearest.t * (endMeters - startMeters);
    const isPass = (nearest.t > 0 || wasClosing) && (nearest.t < 1 || endMeters === lengthMeters);
    const isWanted = asideMeters <= radiusMeters && alongMeters >= fromMeters;
    if (isPass && isWanted && alongMeters <= toMeters) {
      passes.push({ alongMeters, asideMeters, bearing: ruler.bearing(segment[0], segment[1]) });
    }
    wasClosing = nearest.t === 1;

    // A line that is this far outside the radius needs at least as many metres to come inside.
    const outsideMeters = asideMeters - radiusMeters;
    index++;
    if (outsideMeters > 0) index = Math.max(index, segmentAt(line, endMeters + outsideMeters));
  }
  return passes;
}
