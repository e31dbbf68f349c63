import { MAX_TILE_ZOOM } from "@elseway/shared";
import { type SQL, sql } from "drizzle-orm";
import { WORLD_WIDTH } from "../db/mercator";
import type { Region } from "../region/region";
import { MARGIN_POINTS, TILE_EXTENT, TILE_POINTS, type TileAddress } from "./tileGrid";

/** The SQL that picks rows for one tile and turns their `geom` into a `shape` in its units. */
export interface TileFrame {
  tile: TileAddress;
  /** The region's box. */
  mappedArea: SQL;
  /** The tile's box, widened by a margin. */
  box(marginPoints: number): SQL;
  mercatorMeters(points: number): number;
  /** The ground that so many square points cover. */
  squareMeters(squarePoints: number): number;
  /** True of the region's rows whose box comes within the margin of the tile. */
  reaches(marginPoints?: number): SQL;
  /** Simplified, cut at the margin and the edge of the region, and made valid. */
  clipped(geom?: SQL): SQL;
  /** For small polygons in their thousands, where making each valid would take most of the time. */
  footprint(): SQL;
  /** For points. */
  snapped(geom?: SQL): SQL;
  encoded(layerName: string, rows: SQL): SQL;
}

const UNITS_PER_POINT = TILE_EXTENT / TILE_POINTS;

export function frameTile(region: Region, tile: TileAddress): TileFrame {
  const tileMeters = WORLD_WIDTH / 2 ** tile.z;
  const west = tile.x * tileMeters - WORLD_WIDTH / 2;
  const north = WORLD_WIDTH / 2 - tile.y * tileMeters;
  const metersPerPoint = tileMeters / TILE_POINTS;
  const groundMetersPerPoint = metersPerPoint * Math.cos((region.center.lat * Math.PI) / 180);
  const scale = UNITS_PER_POINT / metersPerPoint;
  // The last zoom is stretched to show every closer one.
  const finestUnits = tile.z === MAX_TILE_ZOOM ? 1 : 2;
  const tolerance = (1.5 * finestUnits) / scale;
  const mappedArea = sql`(select extent from regions where id = ${region.id})`;

  function box(marginPoints: number): SQL {
    const near = marginPoints * metersPerPoint;
    const far = (TILE_POINTS + marginPoints) * metersPerPoint;
    return sql`ST_MakeEnvelope(${west - near}, ${north - far}, ${west + far}, ${north + near}, 3857)`;
  }

  function trimmed(geom: SQL): SQL {
    return sql`ST_ClipByBox2D(ST_Simplify(${geom}, ${tolerance}), ${box(MARGIN_POINTS)}::box2d)`;
  }

  function snapped(geom = sql`geom`, gridUnits = 1): SQL {
    const inUnits = sql`ST_TransScale(${geom}, ${-west}, ${-north}, ${scale}, ${-scale})`;
    return sql`ST_SnapToGrid(${inUnits}, ${gridUnits}) as shape`;
  }

  return {
    tile,
    mappedArea,
    box,
    mercatorMeters: (points) => points * metersPerPoint,
    squareMeters: (squarePoints) => squarePoints * groundMetersPerPoint ** 2,
    reaches: (marginPoints = MARGIN_POINTS) =>
      sql`region_id = ${region.id} and geom && ${box(marginPoints)}`,
    clipped: (geom = sql`geom`) =>
      sql`ST_AsMVTGeom(ST_Simplify(ST_ClipByBox2D(${geom}, ${mappedArea}::box2d), ${tolerance}),
        ${box(0)}::box2d, ${TILE_EXTENT}, ${MARGIN_POINTS * UNITS_PER_POINT}) as shape`,
    footprint: () => snapped(sql`ST_ForcePolygonCW(${trimmed(sql`geom`)})`, finestUnits),
    snapped,
    // "offset 0" stops the planner from computing each shape a second time for the filter.
    encoded: (layerName, rows) => sql`(
      select coalesce(ST_AsMVT(features, ${layerName}, ${TILE_EXTENT}, 'shape'), '')
      from (${rows} offset 0) as features where not ST_IsEmpty(shape))`,
  };
}
