/** A coarse grid over a tile and its margin. A pixel is an index into arrays of `PIXEL_COUNT`. */
import { clamp } from "@elseway/shared";
import { MARGIN_POINTS, type Point, TILE_POINTS } from "../tileGrid";

export const PIXEL_POINTS = 2;
const SIDE = (TILE_POINTS + 2 * MARGIN_POINTS) / PIXEL_POINTS;
export const PIXEL_COUNT = SIDE * SIDE;

type Visit = (pixel: number) => void;

function toPixels(points: number): number {
  return (points + MARGIN_POINTS) / PIXEL_POINTS;
}

/** The first row or column whose centre is at or past the coordinate. */
function firstFrom(points: number): number {
  return clamp(Math.ceil(toPixels(points) - 0.5), 0, SIDE);
}

export function pixelAt(x: number, y: number): number {
  return Math.floor(toPixels(y)) * SIDE + Math.floor(toPixels(x));
}

function centreOf(rowOrColumn: number): number {
  return (rowOrColumn + 0.5) * PIXEL_POINTS - MARGIN_POINTS;
}

/** Sets every pixel whose centre is inside the rings. Holes follow the even-odd rule. */
export function fillPolygon(
  raster: Uint8Array | Uint16Array,
  rings: readonly Point[][],
  value: number,
): void {
  const crossings: number[] = [];
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const from = ring[i - 1];
      const to = ring[i];
      const endRow = firstFrom(Math.max(from.y, to.y));
      for (let row = firstFrom(Math.min(from.y, to.y)); row < endRow; row++) {
        const x = from.x + ((centreOf(row) - from.y) * (to.x - from.x)) / (to.y - from.y);
        crossings.push(row * SIDE + firstFrom(x));
      }
    }
  }
  crossings.sort((a, b) => a - b);
  for (let i = 1; i < crossings.length; i += 2) raster.fill(value, crossings[i - 1], crossings[i]);
}

export function fillDisc(raster: Uint8Array, { x, y }: Point, radius: number): void {
  for (let row = firstFrom(y - radius); row < firstFrom(y + radius); row++) {
    const reach = Math.sqrt(Math.max(0, radius ** 2 - (centreOf(row) - y) ** 2));
    raster.fill(1, row * SIDE + firstFrom(x - reach), row * SIDE + firstFrom(x + reach));
  }
}

export function visitSquare(left: number, top: number, side: number, visit: Visit): void {
  const [startColumn, endColumn] = [firstFrom(left), firstFrom(left + side)];
  for (let row = firstFrom(top); row < firstFrom(top + side); row++) {
    for (let column = startColumn; column < endColumn; column++) visit(row * SIDE + column);
  }
}

/** Visits every pixel that a segment passes through, so two segments that cross share one. */
export function visitSegment(from: Point, to: Point, visit: Visit): void {
  const startX = toPixels(from.x);
  const startY = toPixels(from.y);
  const spanX = toPixels(to.x) - startX;
  const spanY = toPixels(to.y) - startY;
  const endColumn = Math.floor(toPixels(to.x));
  const endRow = Math.floor(toPixels(to.y));
  let column = Math.floor(startX);
  let row = Math.floor(startY);
  for (;;) {
    if (column >= 0 && column < SIDE && row >= 0 && row < SIDE) visit(row * SIDE + column);
    if (column === endColumn && row === endRow) return;
    const toSide = column === endColumn ? Infinity : (column + Number(spanX > 0) - startX) / spanX;
    const toEnd = row === endRow ? Infinity : (row + Number(spanY > 0) - startY) / spanY;
    if (toSide < toEnd) column += Math.sign(spanX);
    else row += Math.sign(spanY);
  }
}

export function visitLines(lines: readonly Point[][], visit: Visit): void {
  for (const line of lines) {
    for (let i = 1; i < line.length; i++) visitSegment(line[i - 1], line[i], visit);
  }
}

/** A pixel's distance in points to the nearest of something. */
export type Distances = (pixel: number) => number;

/** Distances are worked out in whole tenths of a point, several times quicker than in floats. */
const TENTHS = 10;
const STRAIGHT = PIXEL_POINTS * TENTHS;
const DIAGONAL = Math.round(STRAIGHT * Math.SQRT2);
const NOWHERE = 30_000;

/** One chamfer pass: each pixel learns from the neighbours that the pass has already been to. */
function sweep(field: Int16Array, direction: 1 | -1): void {
  let pixel = direction === 1 ? 0 : PIXEL_COUNT - 1;
  const rowStep = direction * SIDE;
  for (let row = 0; row < SIDE; row++) {
    let previous = NOWHERE;
    let aboveBehind = NOWHERE;
    let above = row > 0 ? field[pixel - rowStep] : NOWHERE;
    for (let column = 0; column < SIDE; column++, pixel += direction) {
      const aboveAhead =
        row > 0 && column < SIDE - 1 ? field[pixel - rowStep + direction] : NOWHERE;
      const fromAbove = Math.min(above + STRAIGHT, Math.min(aboveBehind, aboveAhead) + DIAGONAL);
      previous = Math.min(field[pixel], fromAbove, previous + STRAIGHT);
      field[pixel] = previous;
      aboveBehind = above;
      above = aboveAhead;
    }
  }
}

type Draw = (mark: (pixel: number, radius?: number) => void) => void;

function measure(draw: Draw): Int16Array {
  const field = new Int16Array(PIXEL_COUNT).fill(NOWHERE);
  let isBlank = true;
  draw((pixel, radius = 0) => {
    field[pixel] = Math.min(field[pixel], -radius * TENTHS);
    isBlank = false;
  });
  if (isBlank) return field;
  sweep(field, 1);
  sweep(field, -1);
  return field;
}

/**
 * Distances to whatever `draw` marks, measured when first asked for. A mark with a radius is a
 * disc, and distances inside it are negative.
 */
export function distancesTo(draw: Draw): Distances {
  let field: Int16Array | undefined;
  return (pixel) => (field ??= measure(draw))[pixel] / TENTHS;
}

export function distancesToValue(raster: Uint8Array, value: number): Distances {
  return distancesTo((mark) => {
    if (!raster.includes(value)) return;
    for (let pixel = 0; pixel < PIXEL_COUNT; pixel++) if (raster[pixel] === value) mark(pixel);
  });
}
