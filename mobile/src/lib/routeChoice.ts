import { decodeLine, metersBetween, toLatLng, type RouteOption, type Units } from "@elseway/shared";
import { formatDistance } from "./units";

export const ROUTE_REFRESH_MS = 60_000;

const SAME_ROUTE_OVERLAP = 0.6;

/** The share of a route's length that runs between the given points. */
function overlap(route: RouteOption, points: Set<string>): number {
  const line = decodeLine(route.geometry);
  let sharedMeters = 0;
  for (let index = 1; index < line.length; index++) {
    const [from, to] = [line[index - 1], line[index]];
    if (points.has(String(from)) && points.has(String(to))) {
      sharedMeters += metersBetween(toLatLng(from), toLatLng(to));
    }
  }
  return sharedMeters / Math.max(1, route.meters);
}

/** The route that goes the way the user chose, or else the fastest. A refresh changes ids and order. */
export function keepChoice(
  routes: readonly RouteOption[],
  choice: RouteOption | null,
): RouteOption {
  const fastest = routes.find((route) => route.isFastest) ?? routes[0];
  if (!choice) return fastest;
  if (routes.includes(choice)) return choice;
  const points = new Set(decodeLine(choice.geometry).map(String));
  const [best] = routes
    .map((route) => ({ route, share: overlap(route, points) }))
    .sort((a, b) => b.share - a.share);
  return best.share >= SAME_ROUTE_OVERLAP ? best.route : fastest;
}

/** What tells one route from another: "4.2 km via High Street". */
export function routeWay({ meters, mainRoad }: RouteOption, units: Units): string {
  return formatDistance(meters, units) + (mainRoad && ` via ${mainRoad}`);
}

/** Says so when a route uses what the user asked to avoid, because there was no other way. */
export function avoidanceWarning(
  route: RouteOption,
  avoid: { avoidTolls: boolean; avoidHighways: boolean },
): string | null {
  const unavoidable = [
    avoid.avoidTolls && route.hasTolls && "tolls",
    avoid.avoidHighways && route.hasHighways && "highways",
  ].filter(Boolean);
  return unavoidable.length > 0 ? `No route there avoids ${unavoidable.join(" and ")}.` : null;
}
