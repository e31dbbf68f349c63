import type { RouteRequest } from "@elseway/shared";
import type { Settings } from "./records";
import { resolveUnits, type DeviceLocale } from "./units";

/** A request under the user's settings. Of the destination, only its position leaves the phone. */
export function routeRequest(
  { origin, destination, mode }: Pick<RouteRequest, "origin" | "destination" | "mode">,
  { avoidTolls, avoidHighways, units }: Settings,
  locale: DeviceLocale,
): RouteRequest {
  return {
    origin,
    destination: { lat: destination.lat, lng: destination.lng },
    mode,
    avoidTolls,
    avoidHighways,
    units: resolveUnits(units, locale),
  };
}
