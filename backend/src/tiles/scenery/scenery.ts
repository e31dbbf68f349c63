import type { Feature, LayerFeature } from "../mvt";
import type { Point, TileAddress } from "../tileGrid";
import { layCells } from "./cells";
import { stackCubes } from "./cubes";
import { placeHouses, type Plot } from "./houses";
import { placeOrnaments } from "./ornaments";
import { insetRoofs } from "./roofs";
import { middleOf } from "./shapes";
import { CLOSE_ZOOM } from "./spacing";
import { type Ground, surveyTerrain } from "./terrain";
import { plantTrees } from "./trees";

export interface Surroundings extends Ground {
  poi: LayerFeature<"poi">[];
  place_label: LayerFeature<"place_label">[];
  /** The middles of built-up blocks, at the zooms that have no buildings. */
  plot: LayerFeature<"block">[];
}

export type Scenery = {
  [Name in "scenery" | "ornament" | "cell" | "cube" | "roof"]: LayerFeature<Name>[];
};

const FIRST_TREE_ZOOM = 10;

function pointOf({ parts }: Feature<unknown>): Point {
  return parts[0][0];
}

function plotsOf({ building, plot }: Surroundings): Plot[] {
  return [
    ...building.map(({ fields, parts }) => ({ fields, middle: middleOf(parts[0]) })),
    ...plot.map((block) => ({
      fields: { height: 0, area: 0, variant: block.fields.variant },
      middle: pointOf(block),
    })),
  ];
}

/** Every invented layer of a tile. The same surroundings always give the same scenery. */
export function makeScenery(tile: TileAddress, surroundings: Surroundings): Scenery {
  const { building, poi, place_label: labels } = surroundings;
  const terrain = surveyTerrain(tile, surroundings);
  const businesses = poi.filter(({ fields }) => fields.category !== "other").map(pointOf);
  const houses = placeHouses(terrain, plotsOf(surroundings), businesses);
  const hasTrees = tile.z >= FIRST_TREE_ZOOM;
  const scattered = hasTrees ? plantTrees(terrain, "scatter", houses) : [];
  const inRows = hasTrees ? plantTrees(terrain, "rows", houses) : [];
  const isClose = tile.z >= CLOSE_ZOOM;
  return {
    scenery: [...scattered, ...inRows, ...houses],
    ornament: placeOrnaments(terrain, labels.map(pointOf)),
    cell: layCells(terrain),
    cube: isClose ? stackCubes(terrain, building, inRows) : [],
    roof: isClose ? insetRoofs(building) : [],
  };
}
