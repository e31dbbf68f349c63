import { nearbyQuerySchema, searchQuerySchema } from "@elseway/shared";
import { Router } from "express";
import type { Database } from "../db/client";
import type { Region } from "../region/region";
import { findNearby } from "./nearby";
import { createPlaceSearch } from "./search";

interface PlacesDependencies {
  db: Database;
  region: Region;
}

export async function createPlacesRouter({ db, region }: PlacesDependencies): Promise<Router> {
  const search = await createPlaceSearch(db, region);
  const router = Router();

  router.get("/places/search", async (req, res) => {
    const { q, lat, lng } = searchQuerySchema.parse(req.query);
    res.json(await search(q, lat === undefined || lng === undefined ? undefined : { lat, lng }));
  });

  router.get("/places/nearby", async (req, res) => {
    res.json(await findNearby(db, region, nearbyQuerySchema.parse(req.query)));
  });

  return router;
}
