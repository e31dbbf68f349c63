import type { CoverKind } from "@elseway/shared";
import type { LayerFeature } from "../mvt";
import type { Point, TileAddress } from "../tileGrid";
import { visitJunctions } from "./junctions";
import {
  type Distances,
  distancesTo,
  distancesToValue,
  fillPolygon,
  PIXEL_COUNT,
  pixelAt,
  visitLines,
  visitSquare,
} from "./raster";
import { type Spacing, spacingAt, STREET_WIDTHS } from "./spacing";

/** The base layers that scenery is fitted round. */
export type Ground = {
  [
    Name in "region" | "cover" | "water" | "waterway" | "depth" | "building" | "road"
  ]: LayerFeature<Name>[];
};

/** A tile's ground as rasters. */
export interface Terrain {
  tile: TileAddress;
  spacing: Spacing;
  isMapped(pixel: number): boolean;
  depthBand: Uint8Array;
  /** One more than the building's index, or 0 for none. */
  building: Uint16Array;
  coverAt(pixel: number): CoverKind | undefined;
  toWater: Distances;
  toLand: Distances;
  /** To a street's drawn edge. */
  toStreet: Distances;
  /** To the middle of a path, service road, ferry or stream. */
  toTrail: Distances;
  toJunction: Distances;
}

const LAND = 1;
const WATER = 2;

/** Paints features in order, each with one more than its index unless `valueOf` says otherwise. */
function paint<
  Painted extends Ground[keyof Ground][number],
  Raster extends Uint8Array | Uint16Array,
>(
  raster: Raster,
  features: readonly Painted[],
  valueOf: (feature: Painted, index: number) => number = (_, index) => index + 1,
): Raster {
  features.forEach((feature, index) => fillPolygon(raster, feature.parts, valueOf(feature, index)));
  return raster;
}

export function surveyTerrain(tile: TileAddress, ground: Ground): Terrain {
  const spacing = spacingAt(tile.z);
  const roads = ground.road.filter(({ fields }) => fields.level !== "tunnel");
  const streets = roads.filter(({ fields }) => fields.class in STREET_WIDTHS);
  const trails = roads.filter(({ fields }) => !(fields.class in STREET_WIDTHS));
  const surface = paint(new Uint8Array(PIXEL_COUNT), ground.region, () => LAND);
  paint(surface, ground.water, () => WATER);
  const cover = paint(new Uint16Array(PIXEL_COUNT), ground.cover);
  const coverKinds = [undefined, ...ground.cover.map(({ fields }) => fields.kind)];

  return {
    tile,
    spacing,
    isMapped: (pixel) => surface[pixel] !== 0,
    depthBand: paint(new Uint8Array(PIXEL_COUNT), ground.depth, ({ fields }) => fields.band),
    building: paint(new Uint16Array(PIXEL_COUNT), ground.building),
    coverAt: (pixel) => coverKinds[cover[pixel]],
    toWater: distancesToValue(surface, WATER),
    toLand: distancesToValue(surface, LAND),
    toStreet: distancesTo((mark) => {
      for (const { fields, parts } of streets) {
        const halfWidth = spacing.streetHalfWidth * (STREET_WIDTHS[fields.class] ?? 0);
        visitLines(parts, (pixel) => mark(pixel, halfWidth));
      }
    }),
    toTrail: distancesTo((mark) => {
      for (const { parts } of [...trails, ...ground.waterway]) visitLines(parts, mark);
    }),
    toJunction: distancesTo((mark) => visitJunctions(streets, mark)),
  };
}

export function hasBuildingNear(terrain: Terrain, { x, y }: Point, reach: number): boolean {
  let isNear = false;
  visitSquare(x - reach, y - reach, 2 * reach, (pixel) => {
    isNear ||= terrain.building[pixel] !== 0;
  });
  return isNear;
}

/** The one rule for where a tree or a house may have its foot. */
export function canStandAt(terrain: Terrain, { x, y }: Point): boolean {
  const { spacing } = terrain;
  const pixel = pixelAt(x, y);
  return (
    terrain.toStreet(pixel) >= spacing.fromStreet &&
    terrain.toStreet(pixelAt(x, y - spacing.rise)) >= spacing.fromStreet / 2 &&
    terrain.toJunction(pixel) >= spacing.fromJunction &&
    (spacing.fromTrail === 0 || terrain.toTrail(pixel) >= spacing.fromTrail) &&
    terrain.toWater(pixel) >= spacing.fromWater &&
    terrain.isMapped(pixel)
  );
}
