import {
  isInside,
  metersBetween,
  Refusal,
  rulerAt,
  type Bounds,
  type RouteOption,
  type RouteRequest,
  type TravelMode,
} from "@elseway/shared";
import type { Region } from "../region/region";
import { chooseCourses } from "./alternatives";
import { cycleByFerry } from "./bicycleFerry";
import { courseOf, hasClass, uses, type Course } from "./course";
import type { Engine, RouteFailure } from "./engine";
import { namePavements } from "./pavements";
import { MAX_SNAP_METERS, routeQuery, type Attempt, type Avoidable } from "./query";
import { describeCourse, roadsByLength } from "./routeOption";

/** In a straight line. A search cannot be stopped once begun, so its size is bounded instead. */
const MAX_TRIP_KM: Record<TravelMode, number> = { drive: 1500, cycle: 200, walk: 60 };

/** Someone with no heading who is further than this from a motorway is beside it, not on it. */
const ON_ROAD_METERS = 12;

type Coverage = Pick<Region, "bounds" | "speedUnit">;

function checkTrip(request: RouteRequest, bounds: Bounds): void {
  for (const end of ["origin", "destination"] as const) {
    const reach = rulerAt(bounds[1]).bufferBBox(bounds, MAX_SNAP_METERS) as Bounds;
    if (!isInside(request[end], reach)) {
      throw new Refusal("outside_coverage", `The ${end} is outside the mapped region.`);
    }
  }
  const { origin, destination, mode } = request;
  if (metersBetween(origin, destination) > MAX_TRIP_KM[mode] * 1000) {
    throw new Refusal(
      "too_far",
      `That is too far to ${mode}: the limit is ${MAX_TRIP_KM[mode]} km in a straight line.`,
    );
  }
}

/** What to rule out, strictest first. A toll that can't be avoided is no excuse for a motorway. */
function exclusionsFor({ mode, avoidTolls, avoidHighways }: RouteRequest): Avoidable[][] {
  const avoids = { toll: avoidTolls, motorway: avoidHighways };
  const choices: Avoidable[][] = [["toll", "motorway"], ["toll"], ["motorway"], []];
  return choices.filter((excluded) => excluded.every((kind) => mode === "drive" && avoids[kind]));
}

/** Skipping pockets comes last: it is slow, and it moves an end from where it was asked for. */
function attemptsFor(request: RouteRequest): Attempt[] {
  return [false, true].flatMap((skipsPockets) =>
    exclusionsFor(request).map((excluded) => ({ excluded, skipsPockets })),
  );
}

async function tryRouting(
  engine: Engine,
  request: RouteRequest,
  attempt: Attempt,
): Promise<Course[] | RouteFailure> {
  const reply = await engine.route(routeQuery(request, attempt));
  if (typeof reply === "string") return reply;

  const courses = reply.routes.map(courseOf);
  const startsBesideMotorway =
    request.origin.heading === undefined &&
    reply.waypoints[0].distance > ON_ROAD_METERS &&
    hasClass(courses[0].steps[0].junctions[0], "motorway");
  if (!startsBesideMotorway || attempt.startsOnStreet) return courses;
  const fromStreet = await tryRouting(engine, request, { ...attempt, startsOnStreet: true });
  return typeof fromStreet === "string" ? courses : fromStreet;
}

async function findCourses(engine: Engine, request: RouteRequest): Promise<Course[]> {
  for (const attempt of attemptsFor(request)) {
    const { excluded, skipsPockets } = attempt;
    const found = await tryRouting(engine, request, attempt);
    if (found === "no road nearby" && !skipsPockets) {
      throw new Refusal(
        "outside_coverage",
        `There is no road within ${MAX_SNAP_METERS} m of the origin or the destination.`,
      );
    }
    if (typeof found === "string") continue;
    // Valhalla lets a route stay on an excluded road if it starts or ends there.
    const allowed = found.filter((course) => !excluded.some((kind) => uses(course, kind)));
    if (allowed.length > 0) return allowed;
  }
  if (request.mode === "cycle") {
    const byFerry = await cycleByFerry(engine, request);
    if (byFerry) return [byFerry];
    // Every way that a cyclist faces may be a dead end, and unlike a driver they can turn anywhere.
    const { heading, ...origin } = request.origin;
    if (heading !== undefined) return findCourses(engine, { ...request, origin });
  }
  throw new Refusal("no_route", `There is no way to ${request.mode} between these places.`);
}

/** One to three routes that really differ, quickest first. Throws a Refusal if there is none. */
export async function planRoutes(
  engine: Engine,
  { bounds, speedUnit }: Coverage,
  request: RouteRequest,
): Promise<RouteOption[]> {
  checkTrip(request, bounds);
  const courses = chooseCourses(await findCourses(engine, request));
  if (request.mode !== "drive") await namePavements(engine, courses);

  const mainRoads = new Set<string>();
  return courses.map((course, index) => {
    const option = describeCourse(course, request.mode, speedUnit);
    const mainRoad = roadsByLength(course).find((road) => !mainRoads.has(road)) ?? option.mainRoad;
    mainRoads.add(mainRoad);
    return { ...option, mainRoad, isFastest: index === 0 };
  });
}
