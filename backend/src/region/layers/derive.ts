import type { Bounds } from "@elseway/shared";
import { sql } from "drizzle-orm";
import type { Database } from "../../db/client";
import { deriveWater, polygonsOf } from "./water";

const MAX_COVER_VERTICES = 2000;
/** In square Mercator units. A larger face is countryside, not a block. */
const MAX_BLOCK_AREA = 1_000_000;
/** A place is often mapped twice, as a point and as an area. */
const SAME_LABEL_UNITS = 2000;

async function deriveCoverAndLabels(staged: Database): Promise<void> {
  await staged.execute(sql`
    insert into cover (osm_id, kind, area, geom)
    select osm_id, kind, area, piece.geom
    from shapes, ${polygonsOf(sql`shapes.geom`)} as part,
      st_subdivide(part.geom, ${MAX_COVER_VERTICES}) as cut, st_dump(cut) as piece
    where layer = 'cover' and st_dimension(piece.geom) = 2`);
  await staged.execute(sql`
    insert into road_labels (name, label, class, geom)
    select name, min(label), kind, (st_dump(st_linemerge(st_collect(geom)))).geom
    from shapes where layer = 'named_road' group by name, kind`);
  await staged.execute(sql`
    delete from place_labels as lesser using place_labels as kept
    where lesser.label = kept.label and lesser.kind = kept.kind
      and (kept.rank, kept.ctid) < (lesser.rank, lesser.ctid)
      and st_dwithin(lesser.geom, kept.geom, ${SAME_LABEL_UNITS})`);
}

async function deriveBuildingsAndBlocks(staged: Database): Promise<void> {
  // Made after the update, the index would be ignored until every older transaction had ended, and
  // each block would be tried against every building. Attaching the table adopts this index.
  await staged.execute(sql`create index on buildings using gist (geom)`);
  await staged.execute(sql`
    update buildings set geom = st_collectionextract(st_makevalid(geom), 3)
    where not st_isvalid(geom, 0)`);
  await staged.execute(sql`delete from buildings where st_isempty(geom)`);
  await staged.execute(sql`
    with network as (
      select st_unaryunion(st_collect(geom)) as geom from roads
      where class in ('motorway', 'major', 'minor', 'pedestrian') and level <> 'tunnel'
    )
    insert into blocks (seed, geom)
    select ('x' || left(md5(st_astext(st_centroid(face.geom), 0)), 7))::bit(28)::int, face.geom
    from st_dump((select st_polygonize(geom) from network)) as face
    where st_area(face.geom) < ${MAX_BLOCK_AREA} and exists (
      select from buildings
      where buildings.geom && face.geom and st_intersects(face.geom, st_centroid(buildings.geom)))`);
}

/** Makes the layers that need PostGIS, side by side, and returns the extent of the map. */
export async function deriveLayers(staged: Database, roadBox: Bounds): Promise<Bounds> {
  const [extent] = await Promise.all([
    deriveWater(staged, roadBox),
    deriveCoverAndLabels(staged),
    deriveBuildingsAndBlocks(staged),
  ]);
  await staged.execute(sql`drop table shapes`);
  return extent;
}
