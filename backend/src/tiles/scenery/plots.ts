import type { TileLayers } from "@elseway/shared";
import type { LayerFeature } from "../mvt";
import { type Point, TILE_POINTS } from "../tileGrid";
import { diceAt, rollVariant } from "./chance";
import { pixelAt } from "./raster";
import { middleOf } from "./shapes";
import { hasBuildingNear, type Terrain } from "./terrain";

/** Somewhere built on, where a house may stand. */
export interface Plot {
  fields: TileLayers["building"];
  middle: Point;
}

const COTTAGE_METERS = 8;
const ROADSIDE_SHARE = 0.7;

export function plotOfBuilding({ fields, parts }: LayerFeature<"building">): Plot {
  return { fields, middle: middleOf(parts[0]) };
}

/** Far out, one picture stands for whole blocks. A few are made tall or large, for a skyline. */
export function plotOfBlock({ fields: { variant }, parts }: LayerFeature<"block">): Plot {
  const height = COTTAGE_METERS + (variant % 13);
  const area = variant % 11 === 0 ? 1500 : 0;
  return { fields: { height, area, variant }, middle: parts[0][0] };
}

/** Cottages along the streets of urban land whose buildings nobody has mapped. */
export function roadsidePlots(terrain: Terrain): Plot[] {
  const { betweenHouses, fromStreet } = terrain.spacing;
  const perSide = Math.floor(TILE_POINTS / betweenHouses);
  const square = TILE_POINTS / perSide;
  const plots: Plot[] = [];
  for (let row = 0; row < perSide; row++) {
    for (let column = 0; column < perSide; column++) {
      const middle = { x: (column + 0.5) * square, y: (row + 0.5) * square };
      const pixel = pixelAt(middle.x, middle.y);
      const roll = diceAt(terrain.tile, column, row);
      if (terrain.coverAt(pixel) !== "urban" || roll() >= ROADSIDE_SHARE) continue;
      if (terrain.toStreet(pixel) > fromStreet + 0.6 * betweenHouses) continue;
      if (hasBuildingNear(terrain, middle, 1.25 * betweenHouses)) continue;
      const fields = { height: COTTAGE_METERS, area: 0, variant: rollVariant(roll) };
      plots.push({ fields, middle });
    }
  }
  return plots;
}
