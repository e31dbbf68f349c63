import type { Maneuver, RouteOption, Step } from "@elseway/shared";
import { actionOf, exitNumberOf } from "./wording";

/** The words of the turn card, the same on the phone and in the car. */
export interface TurnCard {
  step: Step;
  /** What to do: "Turn right", "Take the 2nd exit", "Exit 26". */
  kicker: string;
  /** Where that leads. Never empty. */
  title: string;
  /** What the road sign says, unless the title already does: "Toward Cardiff". */
  sign: string | null;
  next: { step: Step; title: string } | null;
}

const UNNAMED_WAYS: Partial<Record<Maneuver, string>> = {
  "exit-left": "Exit ramp",
  "exit-right": "Exit ramp",
  "merge-left": "Main road",
  "merge-right": "Main road",
  ferry: "Ferry",
  stairs: "Stairs",
};

function signOf({ sign }: Step): string | null {
  return sign?.toward ? `Toward ${sign.toward}` : null;
}

/** A way with no name is described by its sign, its kind, or the next named place that it leads to. */
function titleOf(steps: readonly Step[], index: number, destinationName: string): string {
  const step = steps[index];
  if (step.maneuver === "arrive") return destinationName;
  const described = step.streetName || signOf(step) || UNNAMED_WAYS[step.maneuver];
  if (described) return described;
  const nextNamed = steps.slice(index + 1, -1).find(({ streetName }) => streetName);
  return `Toward ${nextNamed?.streetName ?? destinationName}`;
}

export function cardFor(
  { steps }: Pick<RouteOption, "steps">,
  stepIndex: number,
  destinationName: string,
): TurnCard {
  const index = Math.min(stepIndex, steps.length - 1);
  const step = steps[index];
  const title = titleOf(steps, index, destinationName);
  const sign = signOf(step);
  const following = steps.at(index + 1);
  const exitNumber = exitNumberOf(step);
  return {
    step,
    kicker: exitNumber ? `Exit ${exitNumber}` : actionOf(step),
    title,
    sign: sign === title ? null : sign,
    next: following ? { step: following, title: titleOf(steps, index + 1, destinationName) } : null,
  };
}
