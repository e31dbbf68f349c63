import type { LatLng, Place, RouteOption, Units } from "@elseway/shared";
import type {
  DistanceUnits,
  TravelEstimates,
  TripConfig,
  TripPoint,
} from "@iternio/react-native-auto-play";
import { getCalendars } from "expo-localization";
import { routeWay } from "@/lib/routeChoice";
import { distanceOf, formatDuration } from "@/lib/units";

const UNIT_NAMES: Record<string, DistanceUnits> = {
  m: "meters",
  km: "kilometers",
  ft: "feet",
  mi: "miles",
};

/** Rounded as on the phone, so that the two screens agree. */
export function estimates(meters: number, seconds: number, units: Units): TravelEstimates {
  const { value, unit } = distanceOf(meters, units);
  return {
    distanceRemaining: { value: Number(value), unit: UNIT_NAMES[unit] },
    timeRemaining: { seconds: Math.round(seconds), timezone: getCalendars()[0].timeZone ?? "UTC" },
  };
}

export function tripPoint(
  { lat, lng, name }: LatLng & { name: string },
  travelEstimates: TravelEstimates,
): TripPoint {
  return { latitude: lat, longitude: lng, name, travelEstimates };
}

export function routeChoice(
  route: RouteOption,
  destination: Place,
  units: Units,
): TripConfig["routeChoice"] {
  const marks = [
    route.isFastest ? "Fastest" : "Alternative",
    route.hasTolls && "Toll",
    route.hasHighways && "Highway",
  ];
  return {
    id: route.id,
    summaryVariants: [formatDuration(route.seconds)],
    additionalInformationVariants: [marks.filter(Boolean).join(" · ")],
    selectionSummaryVariants: [routeWay(route, units)],
    steps: [
      tripPoint({ ...route.steps[0], name: "Your position" }, estimates(0, 0, units)),
      tripPoint(destination, estimates(route.meters, route.seconds, units)),
    ],
  };
}
