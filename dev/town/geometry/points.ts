import { clamp } from "@elseway/shared";

/** Metres east and north of the town's centre. */
export type Point = readonly [x: number, y: number];

/** Angles are radians, anticlockwise from east. Adding this one turns left. */
export const QUARTER_TURN = Math.PI / 2;
export const FULL_TURN = Math.PI * 2;

export function distance(a: Point, b: Point): number {
  return Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);
}

export function angleTo(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function step([x, y]: Point, angle: number, meters: number): Point {
  return [x + Math.cos(angle) * meters, y + Math.sin(angle) * meters];
}

export function between(a: Point, b: Point, share = 0.5): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function closestOnSegment(point: Point, a: Point, b: Point): Point {
  const [dx, dy] = [b[0] - a[0], b[1] - a[1]];
  const share = ((point[0] - a[0]) * dx + (point[1] - a[1]) * dy) / (dx * dx + dy * dy);
  return between(a, b, clamp(share, 0, 1));
}

/** Where the segment from `a` to `b` crosses or touches the one from `c` to `d`. */
export function intersection(a: Point, b: Point, c: Point, d: Point): Point | undefined {
  const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  if (Math.abs(determinant) < 1e-6) return undefined;
  const onFirst = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
  const onSecond = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
  const meets = Math.max(Math.abs(onFirst - 0.5), Math.abs(onSecond - 0.5)) <= 0.5 + 1e-6;
  return meets ? between(a, b, onFirst) : undefined;
}
