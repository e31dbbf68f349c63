import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useBackButton } from "@/hooks/useBackButton";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { countsAsFinished, mileageFor } from "@/lib/mileage";
import { ActionButton } from "../ActionButton";
import { layout } from "../layout";
import { Question } from "../Question";

/** Ends the trip once that is confirmed. Android's back button asks the same question. */
export function EndButton(): ReactNode {
  const { guidance } = useRuntime();
  const [asking, setAsking] = useState(false);
  const earned = useSelect("guidance", ({ trip, progress }) =>
    trip && progress && countsAsFinished(progress.drivenMeters, trip.plannedMeters)
      ? mileageFor(trip.mode, progress.drivenMeters)
      : 0,
  );
  useBackButton(useIsFocused() && !asking, () => setAsking(true));

  return (
    <>
      <ActionButton
        compact
        kind="danger"
        label="End"
        onPress={() => setAsking(true)}
        style={layout.grow}
      />
      {asking && (
        <Question
          destructive
          icon="flag"
          title="End this trip?"
          text={
            earned > 0
              ? `You've come far enough to earn ${earned} mileage.`
              : "Ending here earns no mileage."
          }
          confirm={{ label: "End trip", onPress: guidance.end }}
          cancel={{ label: "Keep going", onPress: () => setAsking(false) }}
        />
      )}
    </>
  );
}
