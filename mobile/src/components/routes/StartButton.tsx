import { useState, type ReactNode } from "react";
import { SAFETY_NOTICE } from "@/data/wording";
import { useRuntime } from "@/hooks/useRuntime";
import type { TripPlan } from "@/services/guidance/types";
import { ActionButton } from "../ActionButton";
import { Question } from "../Question";

/** Starts the trip. The first time, the safety notice and the reason for "always" come first. */
export function StartButton({ plan }: { plan: TripPlan }): ReactNode {
  const { guidance, position, stores } = useRuntime();
  const [question, setQuestion] = useState<"safety" | "background" | null>(null);
  const { change } = stores.settings.getState();

  function proceed(): void {
    const { safetyAcknowledged, backgroundAsked } = stores.settings.getState();
    const { entitled, locationAccess: access } = stores.device.getState();
    const couldAsk = access?.permission === "while-in-use" && access.canAskAgain;
    if (!safetyAcknowledged) return setQuestion("safety");
    if (couldAsk && !backgroundAsked) return setQuestion("background");
    setQuestion(null);
    // Either may have changed while the system asked its question.
    if (entitled && !stores.guidance.getState().trip) guidance.start(plan);
  }

  function acknowledge(): void {
    change({ safetyAcknowledged: true });
    proceed();
  }

  async function answerBackground(allow: boolean): Promise<void> {
    change({ backgroundAsked: true });
    setQuestion(null);
    if (allow) await position.ask("always");
    proceed();
  }

  return (
    <>
      <ActionButton kind="primary" icon="locate" label="Start" onPress={proceed} />
      {question === "safety" && (
        <Question
          icon="warning"
          title="The real road comes first"
          text={SAFETY_NOTICE}
          confirm={{ label: "I understand", onPress: acknowledge }}
          cancel={{ label: "Cancel", onPress: () => setQuestion(null) }}
        />
      )}
      {question === "background" && (
        <Question
          icon="lock"
          title="Guide with the screen locked?"
          text="To speak each turn while your phone is locked or in a pocket, Elseway needs location set to Always. It is used that way only during a trip, or while a car is connected."
          confirm={{ label: "Continue", onPress: () => answerBackground(true) }}
          cancel={{ label: "Not now", onPress: () => answerBackground(false) }}
        />
      )}
    </>
  );
}
