import { toLatLng, toLngLat, type LatLng } from "@elseway/shared";
import { SphericalMercator } from "@mapbox/sphericalmercator";

/** Web Mercator units: metres at the equator, and less than that towards the poles. */
export type XY = [x: number, y: number];

export const WORLD_WIDTH = 2 * Math.PI * 6378137;

const projection = new SphericalMercator();

export function project(position: LatLng): XY {
  return projection.forward(toLngLat(position));
}

export function unproject(point: XY): LatLng {
  return toLatLng(projection.inverse(point));
}

export function metersPerUnit([, y]: XY): number {
  return 1 / Math.cosh((2 * Math.PI * y) / WORLD_WIDTH);
}

export function unitsApart(a: XY, b: XY): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

export function metersApart(a: XY, b: XY): number {
  return unitsApart(a, b) * metersPerUnit(a);
}
