import { z } from "zod";
import { latSchema, lngSchema } from "../geometry";

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;
export const NEARBY_RADIUS_METERS = 5000;
export const NEARBY_CATEGORIES = ["food", "coffee", "bar", "grocery"] as const;

export const nearbyCategorySchema = z.enum(NEARBY_CATEGORIES);
export const categorySchema = z.enum([...NEARBY_CATEGORIES, "other"]);

export const placeSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  address: z.string(),
  lat: latSchema,
  lng: lngSchema,
  category: categorySchema,
  providerId: z.string().nullable(),
  kind: z.string().optional().describe('What the place is, for display: "Library", "Street".'),
});

export const foundPlaceSchema = placeSchema.extend({
  distanceMeters: z.number().nonnegative().nullable(),
});
export const foundPlacesSchema = z.array(foundPlaceSchema);

/** A number in a query string. An empty value is an error, not zero. */
function queryNumber(range: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(Number).pipe(range);
}

export const searchQuerySchema = z
  .object({
    q: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
    lat: queryNumber(latSchema).optional(),
    lng: queryNumber(lngSchema).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lat"],
    message: "Give both lat and lng, or neither",
  });

export const nearbyQuerySchema = z.object({
  category: nearbyCategorySchema,
  lat: queryNumber(latSchema),
  lng: queryNumber(lngSchema),
  radius: queryNumber(z.number().positive()).default(NEARBY_RADIUS_METERS),
});

export type NearbyCategory = z.infer<typeof nearbyCategorySchema>;
export type Category = z.infer<typeof categorySchema>;
export type Place = z.infer<typeof placeSchema>;
export type FoundPlace = z.infer<typeof foundPlaceSchema>;
export type SearchQuery = z.infer<typeof searchQuerySchema>;
export type NearbyQuery = z.infer<typeof nearbyQuerySchema>;
