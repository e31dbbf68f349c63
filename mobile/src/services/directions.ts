import type { LatLng, RouteOption, TravelMode } from "@elseway/shared";
import type { Fix } from "@/lib/fix";
import { routeRequest } from "@/lib/routeRequest";
import type { Stores } from "@/store/stores";
import type { Services } from "./types";

const MOVING_MPS = 2;

export interface DirectionsService {
  /** The routes to preview, under the user's settings. Rejects with an `ApiError`. */
  find(from: Fix, to: LatLng, mode: TravelMode, signal?: AbortSignal): Promise<RouteOption[]>;
}

export function createDirectionsService(
  { api, locale }: Services,
  stores: Stores,
): DirectionsService {
  return {
    find({ lat, lng, heading, speedMps }, destination, mode, signal) {
      const moving = (speedMps ?? 0) >= MOVING_MPS && heading !== null && heading >= 0;
      const origin = { lat, lng, heading: moving ? heading : undefined };
      const body = routeRequest({ origin, destination, mode }, stores.settings.getState(), locale);
      return api.routes(body, signal);
    },
  };
}
