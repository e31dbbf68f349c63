import type { LocationObject } from "expo-location";
import type { Fix } from "@/lib/fix";

/** Too poor for guidance to act on. */
const UNKNOWN_ACCURACY_METERS = 10_000;

/** Takes the browser's positions too. iOS marks an invalid one with a negative accuracy. */
export function toFix({ coords, timestamp }: LocationObject): Fix {
  const { latitude, longitude, accuracy, speed, heading } = coords;
  return {
    lat: latitude,
    lng: longitude,
    timeMs: timestamp,
    accuracyMeters: accuracy === null || accuracy < 0 ? UNKNOWN_ACCURACY_METERS : accuracy,
    speedMps: speed,
    heading: Number.isNaN(heading) ? null : heading,
  };
}
