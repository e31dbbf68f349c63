import { useMemo } from "react";
import { cardFor, type TurnCard } from "@/lib/guidance/card";
import { useSelect } from "./useRuntime";

/** The coming maneuver. It changes with the step, not with each fix. */
export function useTurnCard(): TurnCard | null {
  const trip = useSelect("guidance", (state) => state.trip);
  const stepIndex = useSelect("guidance", ({ progress }) => progress?.stepIndex ?? 0);
  return useMemo(
    () => trip && cardFor(trip.route, stepIndex, trip.destination.name),
    [trip, stepIndex],
  );
}
