import {
  metersBetween,
  NEARBY_RADIUS_METERS,
  type FoundPlace,
  type NearbyQuery,
} from "@elseway/shared";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import { metersPerUnit, project } from "../db/mercator";
import { places } from "../db/schema";
import type { Region } from "../region/region";

const MAX_RESULTS = 50;
/** The index holds where a place is drawn, and its entrance can be this much nearer. */
const ENTRANCE_SLACK_METERS = 200;

/** The nearest places of a category, nearest first, and never beyond 5 km. */
export async function findNearby(
  db: Database,
  region: Region,
  { category, radius, ...position }: NearbyQuery,
): Promise<FoundPlace[]> {
  const radiusMeters = Math.min(radius, NEARBY_RADIUS_METERS);
  const [x, y] = project(position);
  const here = sql`st_setsrid(st_point(${x}, ${y}), 3857)`;
  const reach = (radiusMeters + ENTRANCE_SLACK_METERS) / metersPerUnit([x, y]);
  const { id, name, address, lat, lng, kind, providerId } = places;

  const rows = await db
    .select({ id, name, address, lat, lng, kind, providerId })
    .from(places)
    .where(
      and(
        eq(places.regionId, region.id),
        eq(places.category, category),
        sql`${places.geom} && st_expand(${here}, ${reach})`,
      ),
    )
    .orderBy(sql`${places.geom} <-> ${here}`)
    .limit(MAX_RESULTS);

  return rows
    .map((row) => ({ ...row, category, distanceMeters: Math.round(metersBetween(position, row)) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}
