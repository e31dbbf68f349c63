import polyline from "@mapbox/polyline";
import CheapRuler from "cheap-ruler";
import { z } from "zod";

export const latSchema = z.number().min(-90).max(90);
export const lngSchema = z.number().min(-180).max(180);
export const latLngSchema = z.object({ lat: latSchema, lng: lngSchema });

export type LatLng = z.infer<typeof latLngSchema>;
/** GeoJSON order. */
export type LngLat = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

const POLYLINE_PRECISION = 6;

export function toLngLat(point: LatLng): LngLat {
  return [point.lng, point.lat];
}

export function toLatLng([lng, lat]: LngLat): LatLng {
  return { lat, lng };
}

/** A flat-earth ruler in metres, good to 0.1% within 500 km of the latitude. */
export function rulerAt(lat: number): CheapRuler {
  return new CheapRuler(lat, "meters");
}

export function metersBetween(a: LatLng, b: LatLng): number {
  return rulerAt((a.lat + b.lat) / 2).distance(toLngLat(a), toLngLat(b));
}

/** Degrees clockwise from north, from 0 to 360. */
export function bearingBetween(a: LatLng, b: LatLng): number {
  return (rulerAt(a.lat).bearing(toLngLat(a), toLngLat(b)) + 360) % 360;
}

/** The shorter turn from one bearing to another, from -180 (left) to 180 (right). */
export function turnBetween(fromDegrees: number, toDegrees: number): number {
  return ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
}

export function movePoint(from: LatLng, meters: number, bearing: number): LatLng {
  return toLatLng(rulerAt(from.lat).destination(toLngLat(from), meters, bearing));
}

export function decodeLine(geometry: string, precision = POLYLINE_PRECISION): LngLat[] {
  return polyline.decode(geometry, precision).map(([lat, lng]) => [lng, lat]);
}

export function encodeLine(line: readonly LngLat[]): string {
  return polyline.encode(
    line.map(([lng, lat]) => [lat, lng]),
    POLYLINE_PRECISION,
  );
}

export function boundsOf(points: Iterable<LngLat>): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of points) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function isInside({ lat, lng }: LatLng, [west, south, east, north]: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
