import type { Feature, LayerFeature } from "../mvt";
import type { Point, TileAddress } from "../tileGrid";
import { layCells } from "./cells";
import { stackCubes } from "./cubes";
import { placeHouses } from "./houses";
import { placeOrnaments } from "./ornaments";
import { plotOfBlock, plotOfBuilding, roadsidePlots } from "./plots";
import { insetRoofs } from "./roofs";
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

const FIRST_STANDING_ZOOM = 10;

function pointOf({ parts }: Feature<unknown>): Point {
  return parts[0][0];
}

/** Every invented layer of a tile. The same surroundings always give the same scenery. */
export function makeScenery(tile: TileAddress, surroundings: Surroundings): Scenery {
  const { building, plot, poi, place_label: labels } = surroundings;
  const terrain = surveyTerrain(tile, surroundings);
  const cell = layCells(terrain);
  const ornament = placeOrnaments(terrain, labels.map(pointOf));
  if (tile.z < FIRST_STANDING_ZOOM) return { scenery: [], ornament, cell, cube: [], roof: [] };

  const businesses = poi.filter(({ fields }) => fields.category !== "other").map(pointOf);
  const plots = [
    ...building.map(plotOfBuilding),
    ...plot.map(plotOfBlock),
    ...roadsidePlots(terrain),
  ];
  const houses = placeHouses(terrain, plots, businesses);
  const scattered = plantTrees(terrain, "scatter", houses);
  const inRows = plantTrees(terrain, "rows", houses);
  const isClose = tile.z >= CLOSE_ZOOM;
  return {
    scenery: [...scattered, ...inRows, ...houses],
    ornament,
    cell,
    cube: isClose ? stackCubes(terrain, building, houses, inRows) : [],
    roof: isClose ? insetRoofs(building) : [],
  };
}
