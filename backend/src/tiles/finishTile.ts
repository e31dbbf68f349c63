import { gzipSync } from "node:zlib";
import type { TileLayerName, TileLayers } from "@elseway/shared";
import type { BaseLayerName, BaseLayers } from "./baseLayers";
import { decodeLayer, encodeLayer, type LayerFeature } from "./mvt";
import { makeScenery } from "./scenery/scenery";
import { shortStreetLabel } from "./streetLabel";
import type { TileAddress } from "./tileGrid";

export interface TileJob {
  tile: TileAddress;
  base: BaseLayers;
}

/** Turns what PostGIS gave into the gzipped tile. It is all computation, and runs in a worker. */
export function finishTile({ tile, base }: TileJob): Uint8Array {
  function read<Name extends BaseLayerName & TileLayerName>(name: Name): LayerFeature<Name>[] {
    return decodeLayer<TileLayers[Name]>(base[name], name);
  }

  const { plot, road_label: _unshortened, ...ready } = base;
  const { scenery, ornament, cell, cube, roof } = makeScenery(tile, {
    region: read("region"),
    cover: read("cover"),
    water: read("water"),
    waterway: read("waterway"),
    depth: read("depth"),
    building: read("building"),
    road: read("road"),
    poi: read("poi"),
    place_label: read("place_label"),
    plot: decodeLayer(plot, "plot"),
  });
  const roadLabels = read("road_label").map(({ fields, parts }) => ({
    fields: { ...fields, label: shortStreetLabel(fields.label) },
    parts,
  }));
  return gzipSync(
    Buffer.concat([
      ...Object.values(ready),
      encodeLayer("road_label", "lines", roadLabels),
      encodeLayer("scenery", "points", scenery),
      encodeLayer("ornament", "points", ornament),
      encodeLayer("cell", "polygons", cell),
      encodeLayer("cube", "polygons", cube),
      encodeLayer("roof", "polygons", roof),
    ]),
  );
}
