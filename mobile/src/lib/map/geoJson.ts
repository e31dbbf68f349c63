import { toLngLat, type LatLng, type LngLat } from "@elseway/shared";
import type { Feature, FeatureCollection, GeoJsonProperties } from "geojson";

export function collection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export const NOTHING = collection([]);

export function pointFeature(point: LatLng, properties: GeoJsonProperties = {}): Feature {
  return { type: "Feature", properties, geometry: { type: "Point", coordinates: toLngLat(point) } };
}

export function lineFeature(
  points: readonly LngLat[],
  properties: GeoJsonProperties = {},
): Feature {
  return {
    type: "Feature",
    properties,
    geometry: { type: "LineString", coordinates: [...points] },
  };
}
