import { type Point, polar } from "../arrowShapes";
import { linePath, noise, polygonPath, repeat } from "../svg";

/** Path data for the shapes that the chrome and the map both use. */

/** A box with a round bite out of each corner. An inset keeps parallel to the bites. */
export function ticketPath(width: number, height: number, notch: number, inset = 0): string {
  const radius = notch + inset;
  const reach = Math.round(Math.sqrt(radius ** 2 - inset ** 2) * 10) / 10;
  const [right, bottom] = [width - inset, height - inset];
  const bite = `A${radius} ${radius} 0 0 0 `;
  return (
    `M${reach} ${inset}H${width - reach}${bite}${right} ${reach}` +
    `V${height - reach}${bite}${width - reach} ${bottom}` +
    `H${reach}${bite}${inset} ${height - reach}V${reach}${bite}${reach} ${inset}Z`
  );
}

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

/** Lines that spread evenly from a centre, starting straight up. */
export function spokesPath(centre: Point, inner: number, outer: number, count: number): string {
  return repeat(count, (spoke) =>
    linePath([inner, outer].map((radius) => polar(centre, radius, (spoke * 360) / count))),
  );
}

export function starPath(centre: Point, outer: number, inner = outer * 0.42, tips = 5): string {
  return polygonPath(
    Array.from({ length: tips * 2 }, (_, index) =>
      polar(centre, index % 2 ? inner : outer, (index * 180) / tips),
    ),
  );
}

/** A saguaro 30 high, with its foot at 0,0. */
export const SAGUARO =
  "M-2.8 0V-10Q-10-10-10-16V-21a2.1 2.1 0 0 1 4.2 0v4q0 2.8 3 2.8V-27.2a2.8 2.8 0 0 1 5.6 0V-17.2q3 0 3-2.8v-4a2.1 2.1 0 0 1 4.2 0v5Q10-13 2.8-13V0Z";
