import type { TileLayerName, TileLayers } from "@elseway/shared";
import { VectorTile } from "@mapbox/vector-tile";
import { type Feature as EncodableFeature, fromGeojsonVt } from "@maplibre/vt-pbf";
import Pbf from "pbf";
import { type Point, TILE_EXTENT, TILE_POINTS } from "./tileGrid";

/** `parts` are a polygon's closed rings, a line's pieces, or `[[point]]`. */
export interface Feature<Fields> {
  fields: Fields;
  parts: Point[][];
}

export type LayerFeature<Name extends TileLayerName> = Feature<TileLayers[Name]>;

/** The features of one encoded layer, measured in points whatever its extent. */
export function decodeLayer<Fields>(bytes: Uint8Array, name: string): Feature<Fields>[] {
  const layer = new VectorTile(new Pbf(bytes)).layers[name];
  if (!layer) return [];
  const pointsPerUnit = TILE_POINTS / layer.extent;
  return Array.from({ length: layer.length }, (_, index) => {
    const feature = layer.feature(index);
    const parts = feature.loadGeometry();
    for (const part of parts) {
      for (const point of part) {
        point.x *= pointsPerUnit;
        point.y *= pointsPerUnit;
      }
    }
    return { fields: feature.properties as Fields, parts };
  });
}

function toUnits({ x, y }: Point): [number, number] {
  const unitsPerPoint = TILE_EXTENT / TILE_POINTS;
  return [Math.round(x * unitsPerPoint), Math.round(y * unitsPerPoint)];
}

/** One layer as a vector tile. Tiles join by concatenation, and an empty layer is no bytes. */
export function encodeLayer<Name extends TileLayerName>(
  name: Name,
  shape: "points" | "lines" | "polygons",
  features: readonly LayerFeature<Name>[],
): Uint8Array {
  if (features.length === 0) return new Uint8Array();
  const encodable = features.map(({ fields: tags, parts }): EncodableFeature => {
    const geometry = parts.map((part) => part.map(toUnits));
    if (shape === "points") return { type: 1, tags, geometry: geometry.flat() };
    return { type: shape === "lines" ? 2 : 3, tags, geometry };
  });
  return fromGeojsonVt({ [name]: { features: encodable } }, { version: 2, extent: TILE_EXTENT });
}
