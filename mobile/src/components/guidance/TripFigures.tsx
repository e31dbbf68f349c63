import type { ReactNode } from "react";
import { View } from "react-native";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { useUnits } from "@/hooks/useUnits";
import { useViewport } from "@/hooks/useViewport";
import { distanceOf, durationOf, roundTo, wholeMinutes } from "@/lib/units";
import { Figure } from "../Figure";
import { layout } from "../layout";

/** What remains of the trip. It re-renders only when a shown figure changes. */
export function TripFigures(): ReactNode {
  const { clockText } = useRuntime();
  const units = useUnits();
  const { minutes, arrivalMs, ...distance } = useSelect("guidance", ({ progress }) => ({
    minutes: wholeMinutes(progress?.remainingSeconds ?? 0),
    arrivalMs: roundTo(progress?.arrivalMs ?? 0, 60_000),
    ...distanceOf(progress?.remainingMeters ?? 0, units),
  }));
  const variant = useViewport().narrow && minutes > 60 ? "count" : "figure";
  return (
    <View style={layout.row}>
      <Figure variant={variant} caption="Time" parts={durationOf(minutes * 60)} />
      <Figure variant={variant} caption="Distance" parts={[distance]} />
      <Figure variant={variant} caption="Arrival" parts={[clockText.timeOf(arrivalMs)]} />
    </View>
  );
}
