import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type TileJson } from "@elseway/shared";
import { type Request, Router } from "express";
import { z } from "zod";
import type { Database } from "../db/client";
import { sendGzipped } from "../middleware/gzipped";
import type { Region } from "../region/region";
import { createTileMaker } from "./tileMaker";
import { createTileStore } from "./tileStore";

export interface TilesDeps {
  db: Database;
  region: Region;
  /** Aborted when the server has closed, to end the worker threads. */
  closed?: AbortSignal;
}

/** Raise this with any change to what a tile holds: phones keep each version's tiles for a year. */
const TILE_FORMAT = 5;
const KEEP_FOREVER = "public, max-age=31536000, immutable";
const HOME_ZOOM = 14.5;

const pathNumber = z
  .string()
  .regex(/^\d{1,6}$/, "Expected a whole number")
  .transform(Number);

const addressSchema = z
  .object({
    z: pathNumber.pipe(z.number().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM)),
    x: pathNumber,
    y: pathNumber,
  })
  .refine((tile) => tile.x < 2 ** tile.z, { path: ["x"], message: "Too big for this zoom" })
  .refine((tile) => tile.y < 2 ** tile.z, { path: ["y"], message: "Too big for this zoom" });

export function createTilesRouter({ db, region, closed }: TilesDeps): Router {
  const store = createTileStore(createTileMaker(db, region, closed));
  const version = `${region.version}-${TILE_FORMAT}`;
  const router = Router();

  function tileJson(request: Request): TileJson {
    const query = new URLSearchParams({ v: version });
    return {
      tilejson: "2.2.0",
      name: region.name,
      tiles: [`${request.protocol}://${request.host}/tiles/{z}/{x}/{y}.mvt?${query}`],
      bounds: region.bounds,
      center: [region.center.lng, region.center.lat, HOME_ZOOM],
      minzoom: MIN_TILE_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
      attribution: "© OpenStreetMap contributors",
    };
  }

  router.get("/tiles.json", (request, response) => {
    response.set("Cache-Control", "no-store").json(tileJson(request));
  });

  // MapLibre Native downloads tiles for offline use only by way of a style at an HTTP address.
  router.get("/tiles/style.json", (request, response) => {
    const { tiles, bounds, minzoom, maxzoom } = tileJson(request);
    const streets = { type: "vector", tiles, bounds, minzoom, maxzoom };
    response
      .set("Cache-Control", "no-store")
      .json({ version: 8, sources: { streets }, layers: [] });
  });

  router.get("/tiles/:z/:x/:y.mvt", async (request, response) => {
    const tile = addressSchema.parse(request.params);
    const gzipped = await store.get(tile, () => !response.destroyed);
    // A phone with an older address still gets streets, but no cache may file them under it.
    response.set("Cache-Control", request.query.v === version ? KEEP_FOREVER : "no-store");
    if (gzipped.length === 0) response.status(204).end();
    else sendGzipped(request, response, "application/vnd.mapbox-vector-tile", gzipped);
  });

  return router;
}
