import { SphericalMercator } from "@mapbox/sphericalmercator";

const TILE_POINTS = 512;
const EQUATOR_METERS = 40_075_016.686;

export const mercator = new SphericalMercator({ size: TILE_POINTS });

/** Screen points per Web Mercator metre. */
export function scaleAt(zoom: number): number {
  return (TILE_POINTS * 2 ** zoom) / EQUATOR_METERS;
}
