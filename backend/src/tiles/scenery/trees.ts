import type { CoverKind } from "@elseway/shared";
import type { LayerFeature } from "../mvt";
import { type Point, TILE_POINTS } from "../tileGrid";
import { type Dice, diceAt, rollVariant } from "./chance";
import { fillDisc, PIXEL_COUNT, pixelAt } from "./raster";
import { CLOSE_ZOOM } from "./spacing";
import { canStandAt, hasBuildingNear, type Terrain } from "./terrain";

type Layout = "scatter" | "rows";

/** The share of free spots that grow a tree. */
const DENSITY: Record<CoverKind | "bare", number> = {
  wood: 1,
  park: 0.5,
  grass: 0.08,
  farm: 0.015,
  sand: 0,
  urban: 0.03,
  bare: 0.03,
};

/** Close up there is room for trees in gardens and yards. */
const GARDEN_DENSITY = { ...DENSITY, urban: 0.2, bare: 0.14, grass: 0.14 };

const FROM_BUILDING_POINTS = 4;

/** Where a tree stands in its square of the lattice, from 0 to 1 each way. */
function spotInSquare(layout: Layout, row: number, roll: Dice): Point {
  if (layout === "rows") return { x: row % 2 === 0 ? 0.25 : 0.75, y: 0.5 };
  return { x: 0.1 + 0.8 * roll(), y: 0.1 + 0.8 * roll() };
}

/** Trees on a lattice that divides the tile evenly, so that woods run on across its edges. */
export function plantTrees(
  terrain: Terrain,
  layout: Layout,
  houses: readonly LayerFeature<"scenery">[],
): LayerFeature<"scenery">[] {
  const { tile, spacing } = terrain;
  const perSide = spacing.treesPerSide[layout];
  const square = TILE_POINTS / perSide;
  const density = tile.z >= CLOSE_ZOOM ? GARDEN_DENSITY : DENSITY;
  const hasHouse = new Uint8Array(PIXEL_COUNT);
  for (const { parts } of houses) fillDisc(hasHouse, parts[0][0], spacing.betweenHouses * 0.75);

  const trees: LayerFeature<"scenery">[] = [];
  for (let row = 0; row < perSide; row++) {
    for (let column = 0; column < perSide; column++) {
      const roll = diceAt(tile, column, row);
      const spot = spotInSquare(layout, row, roll);
      const foot = { x: (column + spot.x) * square, y: (row + spot.y) * square };
      const pixel = pixelAt(foot.x, foot.y);
      if (roll() >= density[terrain.coverAt(pixel) ?? "bare"] || hasHouse[pixel]) continue;
      if (!canStandAt(terrain, foot)) continue;
      if (hasBuildingNear(terrain, foot, FROM_BUILDING_POINTS)) continue;
      trees.push({ fields: { kind: "tree", layout, variant: rollVariant(roll) }, parts: [[foot]] });
    }
  }
  return trees;
}
