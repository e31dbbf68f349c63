export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A tile's side in screen points at its own zoom. Every length inside a tile is in these points. */
export const TILE_POINTS = 512;

/** How far past its edge a tile holds roads and ground, so that neighbours agree at the seam. */
export const MARGIN_POINTS = 40;

/** Encoded units per tile side. */
export const TILE_EXTENT = 4096;

/** Points right and down from the tile's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** Whether the point is at least `inset` inside the tile. With none, one tile owns each point. */
export function isInTile({ x, y }: Point, inset = 0): boolean {
  return Math.min(x, y) >= inset && Math.max(x, y) < TILE_POINTS - inset;
}
