import { toLatLng, type LngLat, type RouteRequest } from "@elseway/shared";
import { courseOf, placeBeyond, type Course } from "./course";
import type { Engine } from "./engine";
import { COSTINGS, routeQuery } from "./query";

/** A ride aimed at the boat itself can overshoot it along the quay. */
const GANGWAY_METERS = 50;

async function findLeg(engine: Engine, request: RouteRequest): Promise<Course | undefined> {
  const reply = await engine.route(
    routeQuery({ ...request, alternatives: false }, { excluded: [] }),
  );
  return typeof reply === "string" ? undefined : courseOf(reply.routes[0]);
}

/** Where a course first boards and last lands, if it takes ferries that all carry bicycles. */
async function piersOf(engine: Engine, { steps, line }: Course): Promise<LngLat[] | undefined> {
  const crossings = steps.flatMap(({ osrm, junctions: [{ pointIndex }] }, index) => {
    if (osrm.mode !== "ferry") return [];
    const [lon, lat] = placeBeyond(line, pointIndex, osrm.distance / 2);
    return [{ lat, lon, from: pointIndex, to: steps[index + 1].junctions[0].pointIndex }];
  });
  if (crossings.length === 0) return undefined;
  const midway = await engine.locate({
    costing: COSTINGS.cycle,
    locations: crossings.map(({ lat, lon }) => ({
      lat,
      lon,
      search_cutoff: 2,
      minimum_reachability: 0,
    })),
  });
  if (midway.some((ways) => ways.length === 0)) return undefined;
  return [
    placeBeyond(line, crossings[0].from, -GANGWAY_METERS),
    placeBeyond(line, crossings[crossings.length - 1].to, GANGWAY_METERS),
  ];
}

function joinCourses(courses: Course[]): Course {
  return courseOf({
    distance: courses.reduce((sum, { route }) => sum + route.distance, 0),
    duration: courses.reduce((sum, { route }) => sum + route.duration, 0),
    geometry: { coordinates: courses.flatMap(({ line }, index) => line.slice(index > 0 ? 1 : 0)) },
    legs: courses.flatMap(({ route }) => route.legs),
  });
}

/**
 * Ferries that carry bicycles are often boarded from a footway, which Valhalla closes to
 * cyclists. This rides to the pier, wheels the bicycle on and off the boat, and rides on.
 */
export async function cycleByFerry(
  engine: Engine,
  request: RouteRequest,
): Promise<Course | undefined> {
  const onFoot = await findLeg(engine, { ...request, mode: "walk" });
  const piers = onFoot && (await piersOf(engine, onFoot));
  if (!piers) return undefined;
  const toPier = await findLeg(engine, { ...request, destination: toLatLng(piers[0]) });
  const fromPier = await findLeg(engine, { ...request, origin: toLatLng(piers[1]) });
  if (!toPier || !fromPier) return undefined;
  const across = await findLeg(engine, {
    ...request,
    mode: "walk",
    origin: toLatLng(toPier.line[toPier.line.length - 1]),
    destination: toLatLng(fromPier.line[0]),
  });
  return across && joinCourses([toPier, across, fromPier]);
}
