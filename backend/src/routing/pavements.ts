import { turnBetween } from "@elseway/shared";
import { groupBy } from "../region/groups";
import { bearingOver, placeBeyond, type Course } from "./course";
import type { Engine, NearbyRoad } from "./engine";
import { wayKindOf } from "./moves";
import { COSTINGS } from "./query";
import { isRoadNumber } from "./roadNames";

/** Half the width of a broad avenue. */
const BESIDE_METERS = 20;
const PARALLEL_DEGREES = 20;
const MIN_STRETCH_METERS = 20;
/** Far enough along to be clear of the street that the stretch starts from. */
const PROBE_METERS = 35;

function runsAlong({ heading }: NearbyRoad, bearing: number): boolean {
  const degrees = Math.abs(turnBetween(heading, bearing));
  return Math.min(degrees, 180 - degrees) <= PARALLEL_DEGREES;
}

/**
 * Many cities map each pavement and cycle track as a way of its own, with no name. This gives such
 * steps, in place, the name of the street that they run beside, which is what its signs say.
 */
export async function namePavements(engine: Engine, courses: readonly Course[]): Promise<void> {
  const probes = courses.flatMap(({ steps, line }) =>
    steps.flatMap((step) => {
      const { osrm, junctions } = step;
      const [{ pointIndex }] = junctions;
      if (osrm.name || osrm.distance < MIN_STRETCH_METERS || !wayKindOf(osrm)) return [];
      const meters = Math.min(osrm.distance / 2, PROBE_METERS);
      const [lon, lat] = placeBeyond(line, pointIndex, meters);
      const bearing = bearingOver(line, pointIndex, meters / 2, meters * 1.5);
      return [{ step, lat, lon, bearing }];
    }),
  );
  // Alternatives share their first and last stretches.
  const spots = [...groupBy(probes, ({ lat, lon }) => `${lat} ${lon}`).values()];
  if (spots.length === 0) return;

  const nearby = await engine.locate({
    costing: COSTINGS.drive,
    locations: spots.map(([{ lat, lon }]) => ({
      lat,
      lon,
      search_cutoff: BESIDE_METERS,
      minimum_reachability: 0,
      node_snap_tolerance: 0,
      search_filter: {
        min_road_class: "residential",
        max_road_class: "trunk",
        exclude_tunnel: true,
      },
    })),
  });
  spots.forEach((atSpot, index) => {
    const [{ bearing }] = atSpot;
    const names = nearby[index].find((road) => runsAlong(road, bearing))?.edge_info.names ?? [];
    const street = names.find((name) => !isRoadNumber(name));
    for (const { step } of atSpot) step.road = street ?? step.road;
  });
}
