import { Canvas, Path2D } from "@napi-rs/canvas";
import type { MultiPolygon, Position } from "geojson";
import type { Point } from "@/worlds/arrowShapes";
import { polygonPath } from "@/worlds/svg";

/** Squares across a Web Mercator map: each is 16 points wide at zoom 3. */
const SIDE = 256;
/** Less than half, so that peninsulas and islands survive. */
const LAND_SHARE = 0.4;

function toGrid([lng, lat]: Position): Point {
  const north = Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return [(0.5 + lng / 360) * SIDE, (0.5 - north) * SIDE];
}

function fromGrid([x, y]: Point): Position {
  const lat = (Math.atan(Math.sinh((0.5 - y / SIDE) * 2 * Math.PI)) * 180) / Math.PI;
  return [(x / SIDE - 0.5) * 360, lat].map((degrees) => Number(degrees.toFixed(2)));
}

/** A line of text for each row of squares, with "#" for land. */
function landRows({ coordinates }: MultiPolygon): string[] {
  const context = new Canvas(SIDE, SIDE).getContext("2d");
  const outline = coordinates.flat().map((ring) => polygonPath(ring.map(toGrid)));
  // Coasts that run on past 180° come back in at the other side.
  for (const shift of [-SIDE, 0, SIDE]) {
    context.setTransform(1, 0, 0, 1, shift, 0);
    context.fill(new Path2D(outline.join("")), "evenodd");
  }
  return Array.from({ length: SIDE }, (_, y) => {
    const alphas = context.getImageData(0, y, SIDE, 1).data.filter((_, index) => index % 4 === 3);
    return Array.from(alphas, (alpha) => (alpha / 255 > LAND_SHARE ? "#" : ".")).join("");
  });
}

/** The land snapped to a grid, as a rectangle for each run of squares. */
export function squaredLand(land: MultiPolygon): MultiPolygon {
  const coordinates = landRows(land).flatMap((row, y) =>
    [...row.matchAll(/#+/g)].map(({ index: left, 0: { length } }) => {
      const right = left + length;
      // prettier-ignore
      const ring: Point[] = [[left, y], [left, y + 1], [right, y + 1], [right, y], [left, y]];
      return [ring.map(fromGrid)];
    }),
  );
  return { type: "MultiPolygon", coordinates };
}
