import { colord } from "colord";
import type { Sprite } from "../../../../art/types";
import type { Point } from "../../arrowShapes";
import { filled, group, noise, polygonPath } from "../../svg";
import { COAL } from "../palette";

/** Isometric pictures of things built from cubes. x runs down to the right, y to the left, z up. */

type Spot = [x: number, y: number, z: number];

/** A solid of like cubes. A later box replaces the cubes of earlier ones, as a door does a wall's. */
export interface Box {
  color: string;
  at: Spot;
  size: Spot;
}

interface Staging {
  /** Half the width of one cube, in points. */
  unit: number;
  /** The colour that the model casts on the ground. */
  shadow?: string;
  /** The width of the dark line round it, in points. */
  outline?: number;
}

// prettier-ignore
const FACES: { toward: Spot; light: number; corners: Spot[] }[] = [
  { toward: [0, 0, 1], light: 1.18, corners: [[0, 0, 1], [1, 0, 1], [1, 1, 1], [0, 1, 1]] },
  { toward: [0, 1, 0], light: 0.95, corners: [[0, 1, 0], [1, 1, 0], [1, 1, 1], [0, 1, 1]] },
  { toward: [1, 0, 0], light: 0.72, corners: [[1, 0, 0], [1, 1, 0], [1, 1, 1], [1, 0, 1]] },
];
const SPECKLE = 0.09;

export function box(color: string, at: Spot, size: Spot = [1, 1, 1]): Box {
  return { color, at, size };
}

/** A colour in more light (above 1) or in less. */
export function lit(color: string, light: number): string {
  const { r, g, b } = colord(color).toRgb();
  return colord({ r: r * light, g: g * light, b: b * light }).toHex();
}

function moved([x, y, z]: Spot, [dx, dy, dz]: Spot): Spot {
  return [x + dx, y + dy, z + dz];
}

function cubesOf({ color, at, size: [wide, deep, tall] }: Box): Box[] {
  return Array.from({ length: wide * deep * tall }, (_, index) => {
    const row = Math.floor(index / wide);
    return box(color, moved(at, [index % wide, row % deep, Math.floor(row / deep)]));
  });
}

/** The faces that no neighbour covers, furthest first. */
function openFaces(model: Box[]): { color: string; corners: Spot[] }[] {
  const cubes = new Map(model.flatMap(cubesOf).map((cube) => [cube.at.join(), cube]));
  const nearness = ({ at: [x, y, z] }: Box): number => x + y + z;
  return [...cubes.values()]
    .sort((a, b) => nearness(a) - nearness(b))
    .flatMap(({ color, at }) => {
      const speckle = 1 + (noise(at[0] * 31 + at[1], at[2]) - 0.5) * SPECKLE;
      return FACES.filter(({ toward }) => !cubes.has(moved(at, toward).join())).map((face) => ({
        color: lit(color, face.light * speckle),
        corners: face.corners.map((corner) => moved(at, corner)),
      }));
    });
}

/** A picture just large enough for the model and its shadow. */
export function pictured(model: Box[], { unit, shadow, outline = 0.5 }: Staging): Sprite {
  const onScreen = ([x, y, z]: Spot): Point => [(x - y) * unit, ((x + y) / 2 - z * 1.15) * unit];
  const onGround = ([x, y, z]: Spot): Point => onScreen([x + Math.min(1.2, z * 0.4), y, 0]);
  const faces = openFaces(model);
  const shapes = faces.map(({ corners }) => corners.map(onScreen));
  const cast = shadow ? faces.map(({ corners }) => corners.map(onGround)) : [];
  const points = [...shapes, ...cast].flat();
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [xs, ys].map((all) => Math.floor(Math.min(...all) - outline));
  const [right, bottom] = [xs, ys].map((all) => Math.ceil(Math.max(...all) + outline));
  // A hairline in a face's own colour closes the gaps that antialiasing leaves between faces.
  const grown = (d: string, color: string, by: number): string =>
    filled(d, color, { stroke: color, "stroke-width": 2 * by, "stroke-linejoin": "round" });
  const markup = group(
    { transform: `translate(${-left} ${-top})` },
    shadow
      ? group({ opacity: 0.3 }, ...cast.map((each) => grown(polygonPath(each), shadow, 0.1)))
      : "",
    group({ opacity: 0.6 }, grown(shapes.map(polygonPath).join(""), COAL, outline)),
    ...faces.map(({ color }, index) => grown(polygonPath(shapes[index]), color, 0.1)),
  );
  return { width: right - left, height: bottom - top, markup };
}
