import type { Step, Units } from "@elseway/shared";
import { METERS_PER_FOOT, roundTo } from "../units";
import type { Prompt } from "./events";
import type { LastLeg } from "./view";
import { actionOf, compassPointOf } from "./wording";

export const REROUTING_TEXT = "Rerouting";

const SPOKEN_STEP = 50;
const HALF_MILE_METERS = 800;

function spokenDistance(meters: number, units: Units): string {
  const rounded = roundTo(meters, SPOKEN_STEP);
  if (units === "km") return `${rounded} metres`;
  if (rounded === HALF_MILE_METERS) return "half a mile";
  return `${roundTo(meters / METERS_PER_FOOT, SPOKEN_STEP)} feet`;
}

function midSentence(clause: string): string {
  return clause.charAt(0).toLowerCase() + clause.slice(1);
}

/** A chained turn is named briefly, so that the whole prompt fits before the first. */
function chainText([first, ...rest]: Step[]): string {
  return [first.instruction, ...rest.map((step) => midSentence(actionOf(step)))].join(", then ");
}

export function promptText({ departure, turns, meters }: Prompt, units: Units): string {
  if (turns.length === 0) return departure?.instruction ?? "";
  const chain = chainText(turns);
  if (meters === null) {
    return departure ? `${departure.instruction}, then ${midSentence(chain)}` : chain;
  }
  const ahead = `In ${spokenDistance(meters, units)}, ${midSentence(chain)}`;
  return departure ? `${departure.instruction}. ${ahead}` : ahead;
}

export function arrivalText(name: string, lastLeg: LastLeg | null, units: Units): string {
  if (!lastLeg) return `You have arrived at ${name}`;
  const distance = spokenDistance(lastLeg.meters, units);
  return `You have arrived. ${name} is ${distance} to the ${compassPointOf(lastLeg.bearing)}`;
}
