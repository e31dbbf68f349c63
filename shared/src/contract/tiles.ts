import { z } from "zod";
import { latSchema, lngSchema } from "../geometry";

export const MIN_TILE_ZOOM = 6;
export const MAX_TILE_ZOOM = 16;

export const tileJsonSchema = z.object({
  tilejson: z.string(),
  name: z.string().describe("The region's main town or city."),
  tiles: z.array(z.string()).min(1),
  bounds: z.tuple([lngSchema, latSchema, lngSchema, latSchema]),
  center: z.tuple([lngSchema, latSchema, z.number()]).describe("On a street in the main town."),
  minzoom: z.int(),
  maxzoom: z.int(),
  attribution: z.string(),
});

export type TileJson = z.infer<typeof tileJsonSchema>;
