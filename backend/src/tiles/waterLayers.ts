import { type SQL, sql } from "drizzle-orm";
import { sheetOf } from "../db/sheets";
import { BAND_INSETS } from "../region/layers/water";
import type { TileFrame } from "./tileFrame";
import { MARGIN_POINTS } from "./tileGrid";

const MIN_WATER_SQUARE_POINTS = 16;

/** Further out than this, the stored depth bands would crowd into the shoreline. */
const FIRST_STORED_BAND_ZOOM = 13;

function isOnSheet({ tile: { z, x, y }, reaches }: TileFrame): SQL {
  return sql`${reaches()} and sheet = ${sheetOf(z, x, y)}`;
}

function visibleWater(frame: TileFrame): SQL {
  const minArea = frame.squareMeters(MIN_WATER_SQUARE_POINTS);
  return sql`water where ${isOnSheet(frame)} and area >= ${minArea}`;
}

export function selectWater(frame: TileFrame): SQL {
  return sql`select ${frame.clipped()} from ${visibleWater(frame)}`;
}

/**
 * Bands as wide on the screen as the stored ones are at their first zoom. They are cut by growing
 * the land, so that the edge of the region is not taken for a shore.
 */
function selectWidenedBands(frame: TileFrame): SQL {
  const widening = 2 ** (FIRST_STORED_BAND_ZOOM - frame.tile.z);
  const steps = BAND_INSETS.map(
    (inset, index) => (inset - (BAND_INSETS[index - 1] ?? 0)) * widening,
  );
  const tolerance = frame.mercatorMeters(0.3);
  const view = sql`ST_Intersection(${frame.box(MARGIN_POINTS)}, ${frame.mappedArea})`;
  return sql`
    with recursive grown (band, land) as (
      select 0, ST_Difference(ST_Expand(${view}, ${-tolerance}), ST_Union(
        ST_Buffer(ST_SimplifyPreserveTopology(geom, ${tolerance}), 0)))
      from ${visibleWater(frame)}
      union all
      select band + 1, ST_Buffer(
        ST_Simplify(land, ${tolerance}, true), (${sql.param(steps)}::float8[])[band + 1], 4)
      from grown where band < ${steps.length}
    )
    select band, ${frame.clipped(sql`ST_Difference(${view}, land)`)} from grown
    where band > 0 order by band`;
}

export function selectDepthBands(frame: TileFrame): SQL {
  if (frame.tile.z < FIRST_STORED_BAND_ZOOM) return selectWidenedBands(frame);
  return sql`
    select band, ${frame.clipped()} from depth_bands where ${isOnSheet(frame)} order by band`;
}
