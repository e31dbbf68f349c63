import type { Query } from "@valhallajs/valhallajs";
import { MAX_ROUTES, type RouteRequest, type TravelMode } from "@elseway/shared";
import { NETWORK_REACH } from "./engineConfig";

/** An end of a trip is at most this far from a road. Left alone, Valhalla would look for 35 km. */
export const MAX_SNAP_METERS = 1000;

/** How far GPS may put a moving traveller from their own carriageway. */
const CARRIAGEWAY_METERS = 15;

export const COSTINGS: Record<TravelMode, string> = {
  drive: "auto",
  cycle: "bicycle",
  walk: "pedestrian",
};

export const DRIVING_DETAILS = {
  turn_lanes: true,
  filters: { action: "include", attributes: ["shape_attributes.speed_limit"] },
};

export type Avoidable = "toll" | "motorway";

/** One way of putting a request to Valhalla. */
export interface Attempt {
  /** Ruled out. Anything else that the traveller avoids is only made costly. */
  excluded: readonly Avoidable[];
  /** Pass over nearer roads that are cut off from the street network. It takes twice as long. */
  skipsPockets?: boolean;
  /** The start is known not to be on a motorway, however near one is. */
  startsOnStreet?: boolean;
}

/** Nobody is set down on a motorway, a ramp or a ferry, or in the tunnel under their destination. */
const STREETS_ONLY = {
  max_road_class: "trunk",
  exclude_ramp: true,
  exclude_tunnel: true,
  exclude_ferry: true,
};

function startFor({ origin, mode }: RouteRequest, { startsOnStreet }: Attempt): Query {
  if (startsOnStreet) return { search_filter: STREETS_ONLY };
  // A walker turns on the spot, so their heading would only add a detour.
  if (origin.heading === undefined || mode === "walk") {
    return { search_filter: { exclude_tunnel: true, exclude_ferry: true } };
  }
  return { heading: Math.round(origin.heading) % 360, radius: CARRIAGEWAY_METERS };
}

function drivingOptions({ avoidTolls, avoidHighways }: RouteRequest, { excluded }: Attempt): Query {
  const excludeTolls = excluded.includes("toll");
  const excludeHighways = excluded.includes("motorway");
  const auto = {
    exclude_tolls: excludeTolls,
    exclude_highways: excludeHighways,
    ...(avoidTolls && !excludeTolls && { use_tolls: 0 }),
    ...(avoidHighways && !excludeHighways && { use_highways: 0 }),
  };
  return { costing_options: { auto }, ...DRIVING_DETAILS };
}

export function routeQuery(request: RouteRequest, attempt: Attempt): Query {
  const { origin, destination, mode, alternatives = true } = request;
  const snap = {
    search_cutoff: MAX_SNAP_METERS,
    ...(attempt.skipsPockets && { minimum_reachability: NETWORK_REACH }),
  };
  return {
    format: "osrm",
    language: "en-US",
    costing: COSTINGS[mode],
    alternates: alternatives ? MAX_ROUTES - 1 : 0,
    locations: [
      { lat: origin.lat, lon: origin.lng, ...snap, ...startFor(request, attempt) },
      { lat: destination.lat, lon: destination.lng, ...snap, search_filter: STREETS_ONLY },
    ],
    ...(mode === "drive" && drivingOptions(request, attempt)),
  };
}
