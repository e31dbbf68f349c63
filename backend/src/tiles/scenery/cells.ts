import type { CellKind } from "@elseway/shared";
import type { LayerFeature } from "../mvt";
import { type Point, TILE_POINTS } from "../tileGrid";
import { pixelAt } from "./raster";
import { rectangle } from "./shapes";
import { CLOSE_ZOOM } from "./spacing";
import type { Terrain } from "./terrain";

const CELL_POINTS = TILE_POINTS / 64;

/** Cells run past the tile's edge, because a world shifts the land down to draw its bank. */
const MARGIN_CELLS = 2;
const SIDE = TILE_POINTS / CELL_POINTS + 2 * MARGIN_CELLS;

/** A cell this near to narrow water is water, or canals would break into puddles. */
const FLOOD_POINTS = 0.5 * CELL_POINTS;
const BEACH_POINTS = FLOOD_POINTS + CELL_POINTS;
const VERGE_POINTS = 0.4 * CELL_POINTS;

/** Each depth starts at a true distance from the shore, and never less than a few cells out. */
function waterKindAt(terrain: Terrain, pixel: number): CellKind {
  const cellsOut = terrain.toLand(pixel) / CELL_POINTS;
  const band = terrain.depthBand[pixel];
  if (cellsOut > 3.5 && band >= 6) return "deep";
  return cellsOut > 1.5 && band >= 3 ? "water" : "shallow";
}

function anyAround(x: number, y: number, test: (x: number, y: number) => boolean): boolean {
  const steps = [-CELL_POINTS, 0, CELL_POINTS];
  return steps.some((down) => steps.some((across) => test(x + across, y + down)));
}

/** Beside open water a cell goes by its middle, which keeps the shore within half a cell. */
function isWet(terrain: Terrain, x: number, y: number): boolean {
  const toWater = terrain.toWater(pixelAt(x, y));
  if (toWater > FLOOD_POINTS) return false;
  return (
    toWater <= 0 || !anyAround(x, y, (...near) => terrain.toLand(pixelAt(...near)) > FLOOD_POINTS)
  );
}

function kindAt(terrain: Terrain, x: number, y: number): CellKind | undefined {
  const pixel = pixelAt(x, y);
  if (!terrain.isMapped(pixel)) return undefined;
  if (terrain.toWater(pixel) <= BEACH_POINTS) {
    if (isWet(terrain, x, y)) return waterKindAt(terrain, pixel);
    if (anyAround(x, y, (...near) => isWet(terrain, ...near))) return "sand";
  }
  if (terrain.tile.z >= CLOSE_ZOOM && terrain.toStreet(pixel) <= VERGE_POINTS) return "verge";
  const cover = terrain.coverAt(pixel);
  return cover === undefined || cover === "urban" ? "grass" : cover;
}

function edgeOf(rowOrColumn: number): number {
  return (rowOrColumn - MARGIN_CELLS) * CELL_POINTS;
}

/** Removes the rectangle of like cells that starts at one, as wide and then as tall as it goes. */
function takeRectangle(rows: (CellKind | undefined)[][], left: number, top: number): Point[] {
  const kind = rows[top][left];
  let right = left;
  while (right < SIDE && rows[top][right] === kind) right++;
  let bottom = top;
  while (bottom < SIDE && rows[bottom].slice(left, right).every((other) => other === kind)) {
    rows[bottom++].fill(undefined, left, right);
  }
  const [width, height] = [(right - left) * CELL_POINTS, (bottom - top) * CELL_POINTS];
  return rectangle(edgeOf(left), edgeOf(top), width, height);
}

/** The mapped ground as square cells: one feature of abutting rectangles for each kind. */
export function layCells(terrain: Terrain): LayerFeature<"cell">[] {
  const middles = Array.from({ length: SIDE }, (_, index) => edgeOf(index) + CELL_POINTS / 2);
  const rows = middles.map((y) => middles.map((x) => kindAt(terrain, x, y)));
  const byKind = new Map<CellKind, Point[][]>();
  for (let row = 0; row < SIDE; row++) {
    for (let column = 0; column < SIDE; column++) {
      const kind = rows[row][column];
      if (!kind) continue;
      const parts = byKind.get(kind) ?? [];
      parts.push(takeRectangle(rows, column, row));
      byKind.set(kind, parts);
    }
  }
  return [...byKind].map(([kind, parts]) => ({ fields: { kind }, parts }));
}
