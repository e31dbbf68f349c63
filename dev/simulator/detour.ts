import { movePoint, type RouteOption } from "@elseway/shared";
import { metersToDestination } from "@/lib/guidance/arrival";
import { stretchAt } from "@/lib/guidance/course";
import { lineOf, pointAt } from "@/lib/guidance/line";
import { passesNear } from "@/lib/guidance/passes";
import { ARRIVAL_METERS } from "@/lib/guidance/rules";
import type { Api } from "@/services/types";
import type { Traveller, Way } from "./traveller";

export const ONE_PLAIN_ROUTE = {
  avoidTolls: false,
  avoidHighways: false,
  units: "km",
  alternatives: false,
} as const;

const TURNS_DEGREES = [0, 70, -70, 140, -140];
const TARGET_METERS = { drive: [600, 2000], cycle: [500, 1200], walk: [250, 600] };
const SAMPLE_METERS = 10;
/** Room for GPS noise beyond the engine's own limits. */
const MARGIN_METERS = 20;

/** How far along a detour it has stayed clear of the way for long enough to be noticed. */
function metersUntilNoticed(detour: RouteOption, { course, alongMeters }: Way): number {
  const line = lineOf(detour);
  const clearMeters = course.rules.offRouteMeters + MARGIN_METERS;
  const rest = { fromMeters: alongMeters - clearMeters, toMeters: Infinity };
  let lastNearMeters = 0;
  for (let meters = 0; meters <= line.lengthMeters; meters += SAMPLE_METERS) {
    const point = pointAt(line, meters);
    if (metersToDestination(course, point, point) < ARRIVAL_METERS + MARGIN_METERS) break;
    if (passesNear(course.line, point, clearMeters, rest).length > 0) lastNearMeters = meters;
    if (meters - lastNearMeters >= 2 * clearMeters) return meters;
  }
  return Infinity;
}

/** A route along real streets that leaves the way as soon as it can, or null if none does. */
export async function findDetour(
  api: Pick<Api, "routes">,
  { point, heading }: Traveller,
  way: Way,
): Promise<RouteOption | null> {
  if (stretchAt(way.course.ferries, way.alongMeters)) return null;
  for (const meters of TARGET_METERS[way.mode]) {
    // Some targets will lie at sea or outside the region.
    const replies = await Promise.allSettled(
      TURNS_DEGREES.map((turn) =>
        api.routes({
          ...ONE_PLAIN_ROUTE,
          origin: { ...point, heading },
          destination: movePoint(point, meters, heading + turn),
          mode: way.mode,
        }),
      ),
    );
    const [soonest] = replies
      .flatMap((reply) => (reply.status === "fulfilled" ? reply.value : []))
      .map((detour) => ({ detour, meters: metersUntilNoticed(detour, way) }))
      .filter((option) => option.meters < Infinity)
      .sort((a, b) => a.meters - b.meters);
    if (soonest) return soonest.detour;
  }
  return null;
}
