import type { LatLng } from "@elseway/shared";
import { getPosition } from "suncalc";

/** The apparent height of the sun's centre as its upper edge leaves the horizon. */
const SUNSET_DEGREES = -0.27;

export function isAfterSunset({ lat, lng }: LatLng, timeMs: number): boolean {
  return getPosition(new Date(timeMs), lat, lng).altitude < SUNSET_DEGREES;
}
