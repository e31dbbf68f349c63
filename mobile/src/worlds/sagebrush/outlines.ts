import type { Point } from "../arrowShapes";
import { noise, polygonPath } from "../svg";

interface Roughness {
  /** The distance between bends in the edge. */
  step: number;
  /** How far a bend strays to either side. */
  depth: number;
  seed?: number;
}

/** A box whose edges wander: torn paper with short steps, sawn timber with long ones. */
export function roughPath(width: number, height: number, roughness: Roughness): string {
  const { step, depth, seed = 0 } = roughness;
  // prettier-ignore
  const corners: Point[] = [[0, 0], [width, 0], [width, height], [0, height]];
  const bends = corners.flatMap(([x, y], side) => {
    const [toX, toY] = corners[(side + 1) % 4];
    const count = Math.ceil(Math.hypot(toX - x, toY - y) / step);
    const stray = (index: number): number => (noise(index, seed * 4 + side) * 2 - 1) * depth;
    return Array.from({ length: count }, (_, index): Point => [
      x + ((toX - x) * index) / count + stray(index),
      y + ((toY - y) * index) / count + stray(-1 - index),
    ]);
  });
  return polygonPath(bends);
}

/** A saguaro 30 high, with its foot at 0,0. */
export const SAGUARO =
  "M-2.8 0V-10Q-10-10-10-16V-21a2.1 2.1 0 0 1 4.2 0v4q0 2.8 3 2.8V-27.2a2.8 2.8 0 0 1 5.6 0V-17.2q3 0 3-2.8v-4a2.1 2.1 0 0 1 4.2 0v5Q10-13 2.8-13V0Z";
