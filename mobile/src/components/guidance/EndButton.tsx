import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useBackButton } from "@/hooks/useBackButton";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { endAdvice } from "@/lib/mileage";
import { ActionButton } from "../ActionButton";
import { layout } from "../layout";
import { Question } from "../Question";

/** Ends the trip once that is confirmed. Android's back button asks the same question. */
export function EndButton(): ReactNode {
  const { guidance } = useRuntime();
  const [asking, setAsking] = useState(false);
  const advice = useSelect("guidance", ({ trip, progress }) =>
    trip && progress ? endAdvice(trip, progress.drivenMeters) : "",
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
          text={advice}
          confirm={{ label: "End trip", onPress: guidance.end }}
          cancel={{ label: "Keep going", onPress: () => setAsking(false) }}
        />
      )}
    </>
  );
}
