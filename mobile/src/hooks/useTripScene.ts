import { useMemo } from "react";
import { isAfterSunset } from "@/lib/night";
import type { MapViewProps } from "@/services/map/types";
import { useMinute } from "./useMinute";
import { useSelect } from "./useRuntime";
import { useWorld } from "./useWorld";

type TripScene = Pick<
  MapViewProps,
  "camera" | "routes" | "guiding" | "dimmed" | "turnPlate" | "destination"
>;

/** What a map shows of the trip under way, on the phone or in the car. Null between trips. */
export function useTripScene(): TripScene | null {
  const { lightMap } = useWorld();
  const nowMs = useMinute();
  const { trip, stepIndex, zoom, dimmed } = useSelect("guidance", ({ trip, progress }) => ({
    trip,
    stepIndex: progress?.stepIndex ?? 0,
    zoom: progress?.zoom ?? 0,
    dimmed: lightMap && progress !== null && isAfterSunset(progress.position, nowMs),
  }));

  const step = trip?.route.steps[stepIndex];
  const camera = useMemo(() => ({ kind: "follow" as const, zoom }), [zoom]);
  const routes = useMemo(() => (trip ? [{ option: trip.route, chosen: true }] : []), [trip]);
  const turnPlate = useMemo(
    () =>
      step?.streetName && step.maneuver !== "arrive"
        ? { lat: step.lat, lng: step.lng, pointIndex: step.pointIndex, text: step.streetName }
        : null,
    [step],
  );
  return (
    trip && { camera, routes, turnPlate, dimmed, guiding: true, destination: trip.destination }
  );
}
