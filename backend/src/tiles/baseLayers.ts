/** What PostGIS puts in a tile: one query, and for each layer what it leaves out at each zoom. */
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type RoadClass } from "@elseway/shared";
import { type SQL, sql } from "drizzle-orm";
import type { Database } from "../db/client";
import type { Region } from "../region/region";
import { VARIANTS } from "./scenery/chance";
import { frameTile, type TileFrame } from "./tileFrame";
import type { TileAddress } from "./tileGrid";
import { selectDepthBands, selectWater } from "./waterLayers";

interface Layer {
  minZoom: number;
  maxZoom?: number;
  /** Rows of the layer's fields and a `shape`. */
  select(frame: TileFrame): SQL;
}

/** Above this many, a tile drops its smallest buildings. */
const MAX_BUILDINGS = 9000;
const BUILDING_MARGIN_POINTS = 6;

const ROAD_LABEL_MIN_ZOOM: Record<RoadClass, number> = {
  motorway: 11,
  major: 12,
  minor: 14,
  ferry: 14,
  pedestrian: 15,
  service: 16,
  cycleway: 16,
  path: 16,
  steps: 16,
  rail: 16,
};

/** A line shorter than this has no room for a name. The last zoom is stretched, so it keeps more. */
function minLabelPoints(zoom: number): number {
  return zoom === MAX_TILE_ZOOM ? 12 : 36;
}

/** Zoom 14 shows the best place in each 128-point square, and closer zooms add more. */
function maxPoiRank(zoom: number): number {
  return zoom - 12;
}

const LAYERS = {
  region: {
    minZoom: MIN_TILE_ZOOM,
    select: (frame) => sql`select ${frame.clipped(frame.mappedArea)}`,
  },
  cover: {
    minZoom: MIN_TILE_ZOOM,
    select: (frame) => sql`
      select kind, ${frame.clipped()} from cover
      where ${frame.reaches()} and area >= ${frame.squareMeters(12)}
      order by kind <> 'urban', area desc, osm_id`,
  },
  water: { minZoom: MIN_TILE_ZOOM, select: selectWater },
  depth: { minZoom: MIN_TILE_ZOOM, select: selectDepthBands },
  waterway: {
    minZoom: 9,
    select: (frame) => sql`
      select kind, ${frame.clipped()} from waterways
      where ${frame.reaches()} and (kind = 'river' or ${frame.tile.z >= 13})`,
  },
  block: {
    minZoom: 13,
    select: (frame) => sql`
      select seed % ${VARIANTS} as variant, ${frame.clipped()} from blocks
      where ${frame.reaches(16)}`,
  },
  /** Not served: where houses may stand at the zooms that have no buildings. */
  plot: {
    minZoom: 11,
    maxZoom: 13,
    select: (frame) => sql`
      select seed % ${VARIANTS} as variant, ${frame.snapped(sql`ST_Centroid(geom)`)} from blocks
      where ${frame.reaches(0)} and ST_Area(geom) < 200000`,
  },
  building: {
    minZoom: 14,
    select: (frame) => sql`
      select round(height)::int as height, round(area)::int as area, nullif(use, 'house') as use,
        abs(hashint8(osm_id) % ${VARIANTS}) as variant, ${frame.footprint()}
      from (
        select * from buildings
        where ${frame.reaches(BUILDING_MARGIN_POINTS)} and area >= ${frame.squareMeters(3)}
        order by area desc, osm_id limit ${MAX_BUILDINGS}
      ) as largest`,
  },
  road: {
    minZoom: MIN_TILE_ZOOM,
    // Joined ways draw without a seam. Joining can reverse a line, so one-way lines stay apart.
    select: (frame) => sql`
      select class, level, link, oneway, ${frame.clipped()} from (
        select class, level, link, oneway,
          case when oneway then ST_Collect(geom) else ST_LineMerge(ST_Collect(geom)) end as geom
        from (
          select class, link, geom, oneway and ${frame.tile.z >= 15} as oneway,
            case when ${frame.tile.z >= 12} then level else 'ground' end as level
          from roads where ${frame.reaches()} and min_zoom <= ${frame.tile.z}
        ) as ways
        group by class, level, link, oneway
      ) as joined
      order by link desc, class, level, oneway`,
  },
  road_label: {
    minZoom: ROAD_LABEL_MIN_ZOOM.motorway,
    select: ({ tile: { z }, ...frame }) => sql`
      select name, label, class, ${frame.clipped()} from road_labels
      where ${frame.reaches(0)} and class in ${labelledClasses(z)}
        and ST_Length(geom) >= ${frame.mercatorMeters(minLabelPoints(z))}
      order by class not in ('motorway', 'major'), ST_Length(geom) desc`,
  },
  place_label: {
    minZoom: MIN_TILE_ZOOM,
    select: (frame) => sql`
      select label as name, kind, rank, ${frame.snapped()} from place_labels
      where ${frame.reaches()} and geom && ${frame.mappedArea} and min_zoom <= ${frame.tile.z}
      order by rank`,
  },
  poi: {
    minZoom: 14,
    select: (frame) => sql`
      select id::text, name, label, address, category, kind, provider_id as "providerId", lat, lng,
        tier as rank, ${frame.snapped()}
      from (
        select *, case
          when ${isBestPlaceWithin(frame, 256)} then 1
          when ${isBestPlaceWithin(frame, 128)} then 2
          when ${isBestPlaceWithin(frame, 64)} then 3
          else 4 end as tier
        from places where ${frame.reaches(0)} and type = 'poi' and label is not null
      ) as ranked
      where tier <= ${maxPoiRank(frame.tile.z)}
      order by tier, ranked.rank, id`,
  },
  house_number: {
    minZoom: MAX_TILE_ZOOM,
    select: (frame) => sql`
      select number, ${frame.snapped()} from house_numbers where ${frame.reaches(0)}`,
  },
} satisfies Record<string, Layer>;

function labelledClasses(zoom: number): string[] {
  return Object.entries(ROAD_LABEL_MIN_ZOOM)
    .filter(([, minZoom]) => minZoom <= zoom)
    .map(([roadClass]) => roadClass);
}

/**
 * Places with a chip's category are ranked apart from the rest, so a world may draw only those. They
 * draw stable lots weighted by rank, because rank alone would fill the map with supermarkets.
 */
function isBestPlaceWithin(frame: TileFrame, sidePoints: number): SQL {
  const side = frame.mercatorMeters(sidePoints);
  const lot = sql`(1 + abs(hashtext(id::text) % 1000)) * 1.1::float8 ^ rank`;
  return sql`1 = row_number() over (
    partition by category = 'other', floor(ST_X(geom) / ${side}), floor(ST_Y(geom) / ${side})
    order by case when category = 'other' then rank else ${lot} end, id)`;
}

export type BaseLayerName = keyof typeof LAYERS;

/** Each layer as a vector tile of its own. */
export type BaseLayers = Record<BaseLayerName, Uint8Array>;

export async function fetchBaseLayers(
  db: Database,
  region: Region,
  tile: TileAddress,
): Promise<BaseLayers> {
  const frame = frameTile(region, tile);
  const columns = Object.entries<Layer>(LAYERS).map(([name, layer]) => {
    const isShown = tile.z >= layer.minZoom && tile.z <= (layer.maxZoom ?? MAX_TILE_ZOOM);
    const bytes = isShown ? frame.encoded(name, layer.select(frame)) : sql`''::bytea`;
    return sql`${bytes} as ${sql.identifier(name)}`;
  });
  const { rows } = await db.execute<BaseLayers>(sql`select ${sql.join(columns, sql`, `)}`);
  return rows[0];
}
