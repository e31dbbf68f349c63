import type { Bounds } from "@elseway/shared";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/client";
import { WORLD_WIDTH } from "../../db/mercator";
import { OVERVIEW_SHEET, SHEET_MARGIN, SHEET_ZOOM, SHEETS_PER_SIDE } from "../../db/sheets";
import { addSea, envelope } from "./sea";

/** How far each band lies from the shore, in Mercator units. */
export const BAND_INSETS = [8, 18, 32, 50, 75, 110, 160, 230];
/** A band's outline may stray by this share of its width. */
const BAND_TOLERANCE = 0.04;
const OVERVIEW_TOLERANCE = 15;
const OVERVIEW_MIN_AREA = 10_000;
const SHEET_WIDTH = WORLD_WIDTH / SHEETS_PER_SIDE;

/** A `from` item whose `geom` is each polygon of a shape, repaired. */
export function polygonsOf(shape: SQL): SQL {
  return sql`st_dump(st_collectionextract(st_makevalid(${shape}), 3))`;
}

/** A `from` item with a `sheet` and `geom` for each sheet that a polygon reaches. */
function cutToSheets(polygon: SQL): SQL {
  const margin = SHEET_WIDTH * SHEET_MARGIN;
  const sheetsBetween = (low: SQL, high: SQL): SQL => sql`generate_series(
    greatest(0, floor((${low} - ${margin} + ${WORLD_WIDTH / 2}) / ${SHEET_WIDTH}))::int,
    least(${SHEETS_PER_SIDE - 1}, floor((${high} + ${margin} + ${WORLD_WIDTH / 2}) / ${SHEET_WIDTH}))::int)`;
  return sql`lateral (
    select x * ${SHEETS_PER_SIDE} + y as sheet, part.geom
    from ${sheetsBetween(sql`st_xmin(${polygon})`, sql`st_xmax(${polygon})`)} as x,
      ${sheetsBetween(sql`-st_ymax(${polygon})`, sql`-st_ymin(${polygon})`)} as y,
      st_dump(st_intersection(${polygon}, st_expand(st_tileenvelope(${SHEET_ZOOM}, x, y), ${margin}))) as part
    where st_area(part.geom) > 0)`;
}

async function joinWater(staged: Database, extent: Bounds): Promise<void> {
  await staged.execute(sql`
    with parts as (
      select part.geom, st_clusterdbscan(part.geom, 0, 1) over () as touching
      from shapes, ${polygonsOf(sql`shapes.geom`)} as part where layer = 'water'
    ), bodies as (
      select (st_dump(st_intersection(st_union(geom), ${envelope(extent)}))).geom
      from parts group by touching
    )
    insert into shapes (layer, area, geom)
    select 'body', st_area(geom) / cosh(2 * pi() * st_y(st_centroid(geom)) / ${WORLD_WIDTH}) ^ 2, geom
    from bodies where st_area(geom) > 0`);
  await staged.execute(sql`
    insert into water (sheet, area, geom)
    select cut.sheet, area, cut.geom
    from shapes, ${cutToSheets(sql`shapes.geom`)} as cut where layer = 'body'
    union all
    select ${OVERVIEW_SHEET}, area, part.geom
    from shapes, ${polygonsOf(sql`st_simplify(shapes.geom, ${OVERVIEW_TOLERANCE})`)} as part
    where layer = 'body' and area > ${OVERVIEW_MIN_AREA}`);
}

/** Each band is shrunk from the one before. The edge of the map is not a shore. */
async function makeDepthBands(staged: Database, extent: Bounds): Promise<void> {
  const map = envelope(extent);
  const surround = sql`st_difference(st_expand(${map}, ${BAND_INSETS.at(-1)! * 3}), st_expand(${map}, -0.01))`;
  await staged.execute(sql`
    with recursive insets as (
      select band::int, inset, inset - lag(inset, 1, 0) over (order by band) as step
      from unnest(${sql.param(BAND_INSETS)}::int[]) with ordinality as listed (inset, band)
    ), bands (band, geom) as (
      select 0, geom from shapes where layer = 'body' and not st_intersects(geom, ${surround})
      union all
      select 0, st_union(st_union(geom), ${surround})
      from shapes where layer = 'body' and st_intersects(geom, ${surround})
      union all
      select insets.band, part.geom
      from bands join insets on insets.band = bands.band + 1,
        st_dump(st_buffer(
          st_simplifypreservetopology(bands.geom, step * ${BAND_TOLERANCE}::float8), -step, 'quad_segs=6'
        )) as part
    )
    insert into depth_bands (sheet, band, geom)
    select cut.sheet, band, cut.geom
    from bands, st_dump(st_intersection(bands.geom, ${map})) as inside,
      ${cutToSheets(sql`inside.geom`)} as cut
    where band > 0`);
}

/** Makes `water` and `depth_bands` from the staged shapes, and returns the extent of the map. */
export async function deriveWater(staged: Database, roadBox: Bounds): Promise<Bounds> {
  const extent = await addSea(staged, roadBox);
  await joinWater(staged, extent);
  await makeDepthBands(staged, extent);
  return extent;
}
