/**
 * The sea is mapped only as a coastline, with the water on its right, and an extract cuts that line
 * anywhere. Each loose end is carried to the nearest side of the region, which parts the region into
 * faces, and the coast then votes on which of them are sea.
 */
import type { Bounds } from "@elseway/shared";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/client";
import type { XY } from "../../db/mercator";
import { lineEwkb } from "../ewkb";
import { widen } from "../shapes";

const LAND_MARGIN_METERS = 100;
/** Beyond the roads on a side that cuts no coast, so that an island has water round it. */
const SEA_MARGIN_METERS = 3000;

export function envelope([west, south, east, north]: Bounds): SQL {
  return sql`st_makeenvelope(${west}, ${south}, ${east}, ${north}, 3857)`;
}

/** The side's index in the box. For a point outside, the side that it lies furthest beyond. */
function nearestSide([x, y]: XY, [west, south, east, north]: Bounds): number {
  const gaps = [x - west, y - south, east - x, north - y];
  return gaps.indexOf(Math.min(...gaps));
}

function lineOutThrough(side: number, [x, y]: XY, [west, south, east, north]: Bounds): XY[] {
  const beyond: XY[] = [
    [Math.min(x, west) - 1, y],
    [x, Math.min(y, south) - 1],
    [Math.max(x, east) + 1, y],
    [x, Math.max(y, north) + 1],
  ];
  return [[x, y], beyond[side]];
}

async function findLooseEnds(staged: Database): Promise<XY[] | undefined> {
  const { rows } = await staged.execute<{ x: number; y: number; loose: boolean }>(sql`
    select st_x(tip) as x, st_y(tip) as y, count(*) = 1 as loose
    from shapes, unnest(array[st_startpoint(geom), st_endpoint(geom)]) as tip
    where layer = 'coast' group by 1, 2`);
  if (rows.length === 0) return undefined;
  return rows.filter(({ loose }) => loose).map(({ x, y }) => [x, y]);
}

/** Adds the sea to the staged water shapes, and returns the extent of the map. */
export async function addSea(staged: Database, roadBox: Bounds): Promise<Bounds> {
  const tight = widen(roadBox, LAND_MARGIN_METERS);
  const looseEnds = await findLooseEnds(staged);
  if (!looseEnds) return tight;

  const extent = widen(roadBox, SEA_MARGIN_METERS);
  const sides = looseEnds.map((end) => nearestSide(end, roadBox));
  for (const side of sides) extent[side] = tight[side];
  const extensions = looseEnds.map((end, i) => lineEwkb(lineOutThrough(sides[i], end, extent)));

  await staged.execute(sql`
    with edges as (
      select geom from shapes where layer = 'coast'
      union all select unnest(${sql.param(extensions)}::text[])::geometry
      union all select st_boundary(${envelope(extent)})
    ), faces as materialized (
      select path[1] as id, geom
      from st_dump((select st_polygonize(geom) from (select st_union(geom) as geom from edges) noded))
      where st_intersects(st_pointonsurface(geom), ${envelope(extent)})
    ), segments as (
      select st_pointn(geom, n) as a, st_pointn(geom, n + 1) as b
      from shapes, generate_series(1, st_npoints(geom) - 1, 1 + st_npoints(geom) / 8) as n
      where layer = 'coast'
    ), votes as materialized (
      select vote, st_translate(st_centroid(st_makeline(a, b)),
        vote * 0.1 * cos(st_azimuth(a, b)), vote * -0.1 * sin(st_azimuth(a, b))) as geom
      from segments, unnest(array[1, -1]) as vote
    )
    insert into shapes (layer, geom)
    select 'water', geom from faces
    where (select sum(vote) from votes where st_intersects(faces.geom, votes.geom)) > 0`);
  return extent;
}
