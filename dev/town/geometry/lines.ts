import { cheapest } from "@elseway/shared";
import {
  angleTo,
  between,
  closestOnSegment,
  distance,
  QUARTER_TURN,
  step,
  type Point,
} from "./points";

export type Line = readonly Point[];

export interface Pose {
  point: Point;
  angle: number;
}

const VERTEX_SPACING_METERS = 20;

export function segmentsOf(line: Line): [Point, Point][] {
  return line.slice(1).map((point, index) => [line[index], point]);
}

export function endOf(line: Line): Point {
  return line[line.length - 1];
}

export function lengthOf(line: Line): number {
  return segmentsOf(line).reduce((sum, [a, b]) => sum + distance(a, b), 0);
}

export function angleAtVertex(line: Line, index: number): number {
  return angleTo(line[index - 1] ?? line[index], line[index + 1] ?? line[index]);
}

/** A cubic Bézier from one pose up to, but not including, the next. */
function bend(from: Pose, to: Pose): Point[] {
  const meters = distance(from.point, to.point);
  const leave = step(from.point, from.angle, meters / 3);
  const arrive = step(to.point, to.angle, -meters / 3);
  const count = Math.ceil(meters / VERTEX_SPACING_METERS);
  return Array.from({ length: count }, (_, index) => {
    const mix = (a: Point, b: Point): Point => between(a, b, index / count);
    const middle = mix(leave, arrive);
    return mix(mix(mix(from.point, leave), middle), mix(middle, mix(arrive, to.point)));
  });
}

/** A smooth line through the points. It closes smoothly if it ends where it began. */
export function smooth(through: Line): Line {
  const last = through.length - 1;
  const poses = through.map((point, index) => ({ point, angle: angleAtVertex(through, index) }));
  if (distance(through[0], through[last]) === 0) {
    poses[0].angle = poses[last].angle = angleTo(through[last - 1], through[1]);
  }
  return [...poses.slice(1).flatMap((pose, index) => bend(poses[index], pose)), through[last]];
}

/** A smooth line written like an SVG point list: curve`0,0 120,40 ${junction}`. */
export function curve(text: TemplateStringsArray, ...points: Point[]): Line {
  const pairs = String.raw(text, ...points).trim();
  return smooth(
    pairs.split(/\s+/).map((pair) => {
      const [x, y] = pair.split(",").map(Number);
      return [x, y];
    }),
  );
}

/** The line moved to its left, by an amount that may vary from its start (0) to its end (1). */
export function offset(line: Line, meters: number | ((share: number) => number)): Line {
  return line.map((point, index) => {
    const left = typeof meters === "number" ? meters : meters(index / (line.length - 1));
    return step(point, angleAtVertex(line, index) + QUARTER_TURN, left);
  });
}

/** The line with small irregular bends, as of a brook or a rocky shore. Its ends stay put. */
export function roughen(line: Line, meters: number): Line {
  return offset(line, (share) => {
    const vertex = share * line.length;
    const wobble =
      Math.sin(vertex * 0.37) + Math.sin(vertex * 0.83) / 2 + Math.sin(vertex * 1.9) / 4;
    return meters * wobble * Math.min(1, vertex / 4, (line.length - vertex) / 4);
  });
}

/** The pose some way along a line and to the left of it. */
export function poseAlong(line: Line, meters: number, leftMeters = 0): Pose {
  let index = 0;
  let rest = meters;
  while (index < line.length - 2 && rest > distance(line[index], line[index + 1])) {
    rest -= distance(line[index], line[index + 1]);
    index += 1;
  }
  const angle = angleTo(line[index], line[index + 1]);
  return { point: step(step(line[index], angle, rest), angle + QUARTER_TURN, leftMeters), angle };
}

export function closestOf(points: Line, to: Point): Point {
  return cheapest(points, (point) => distance(point, to))!;
}

/** The point of a line that is closest to `x`, `y`. */
export function on(line: Line, x: number, y: number): Point {
  const candidates = segmentsOf(line).map(([a, b]) => closestOnSegment([x, y], a, b));
  return closestOf(candidates, [x, y]);
}

/** The part of a line between the vertices closest to two points. */
export function stretch(line: Line, from: Point, to: Point): Line {
  return line.slice(line.indexOf(closestOf(line, from)), line.indexOf(closestOf(line, to)) + 1);
}
