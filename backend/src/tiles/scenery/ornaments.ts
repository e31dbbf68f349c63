import type { LayerFeature } from "../mvt";
import { type Point, TILE_POINTS } from "../tileGrid";
import { diceAt, VARIANTS } from "./chance";
import { pixelAt } from "./raster";
import { distance, squareAround } from "./shapes";
import type { Terrain } from "./terrain";

/** A phone shows three to five of these squares, and each holds at most one ornament. */
const SQUARE_POINTS = 256;
const SQUARES_PER_SIDE = TILE_POINTS / SQUARE_POINTS;
const SEARCH_STEP_POINTS = 8;

/** An ornament keeps this far inside its square, clear of the next tile's. */
const INSET_POINTS = 32;
/** The open water round an ornament. */
export const ORNAMENT_ROOM_POINTS = 36;
/** From a name or another ornament. */
const APART_POINTS = 88;

/** People look at the land, so an ornament lies just off it, and only sometimes far out. */
const BEST_OFFSHORE_POINTS = 44;
const OPEN_SEA_POINTS = ORNAMENT_ROOM_POINTS + 2 * INSET_POINTS;
const OPEN_SEA_SHARE = 0.45;

function hasRoom(terrain: Terrain, spot: Point, taken: readonly Point[]): boolean {
  const pixel = pixelAt(spot.x, spot.y);
  return (
    terrain.toLand(pixel) >= ORNAMENT_ROOM_POINTS &&
    terrain.toStreet(pixel) >= ORNAMENT_ROOM_POINTS &&
    terrain.toTrail(pixel) >= ORNAMENT_ROOM_POINTS / 2 &&
    squareAround(spot, 1.5 * ORNAMENT_ROOM_POINTS).every(({ x, y }) =>
      terrain.isMapped(pixelAt(x, y)),
    ) &&
    taken.every((other) => distance(other, spot) >= APART_POINTS)
  );
}

function bestSpot(
  terrain: Terrain,
  column: number,
  row: number,
  taken: readonly Point[],
): Point | undefined {
  const roll = diceAt(terrain.tile, column, row);
  const farthest = roll() < OPEN_SEA_SHARE ? Infinity : OPEN_SEA_POINTS;
  const last = SQUARE_POINTS - INSET_POINTS;
  let best: { spot: Point; cost: number } | undefined;
  for (let down = INSET_POINTS; down <= last; down += SEARCH_STEP_POINTS) {
    for (let across = INSET_POINTS; across <= last; across += SEARCH_STEP_POINTS) {
      const spot = { x: column * SQUARE_POINTS + across, y: row * SQUARE_POINTS + down };
      const pixel = pixelAt(spot.x, spot.y);
      if (terrain.toWater(pixel) > 0) continue;
      const offshore = terrain.toLand(pixel);
      const offBest = Math.abs(Math.min(offshore, OPEN_SEA_POINTS) - BEST_OFFSHORE_POINTS);
      // The pull to the square's middle spreads neighbours out, and the dice break up the grid.
      const offMiddle = Math.abs(across - SQUARE_POINTS / 2) + Math.abs(down - SQUARE_POINTS / 2);
      const cost = offBest + offMiddle / 16 + 12 * roll();
      if (offshore > farthest || (best && cost >= best.cost)) continue;
      if (hasRoom(terrain, spot, taken)) best = { spot, cost };
    }
  }
  return best?.spot;
}

export function placeOrnaments(
  terrain: Terrain,
  labels: readonly Point[],
): LayerFeature<"ornament">[] {
  const { tile } = terrain;
  const taken = [...labels];
  const ornaments: LayerFeature<"ornament">[] = [];
  for (let row = 0; row < SQUARES_PER_SIDE; row++) {
    for (let column = 0; column < SQUARES_PER_SIDE; column++) {
      const spot = bestSpot(terrain, column, row, taken);
      if (!spot) continue;
      taken.push(spot);
      // Steps of 1 and 11 give neighbours different pictures, however many a world has up to 8.
      const place = tile.x * SQUARES_PER_SIDE + column + 11 * (tile.y * SQUARES_PER_SIDE + row);
      ornaments.push({ fields: { variant: place % VARIANTS }, parts: [[spot]] });
    }
  }
  return ornaments;
}
