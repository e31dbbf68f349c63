import type { Step, Units } from "@elseway/shared";
import { METERS_PER_FOOT, METERS_PER_MILE, roundTo } from "../units";
import type { Arrival, Prompt } from "./events";
import { actionOf, compassPointOf, exitNumberOf } from "./wording";

export const REROUTING_TEXT = "Rerouting";

const SPOKEN_STEP = 50;
const HALF_MILE_METERS = 800;
const CHARACTERS_PER_SECOND = 15;

function inTenths(amount: number, unit: string): string {
  const rounded = Number(amount.toFixed(1));
  return `${rounded} ${unit}${rounded === 1 ? "" : "s"}`;
}

function spokenDistance(meters: number, units: Units): string {
  const rounded = roundTo(meters, SPOKEN_STEP);
  if (units === "km") {
    return rounded < 1000 ? `${rounded} metres` : inTenths(meters / 1000, "kilometre");
  }
  if (rounded > HALF_MILE_METERS) return inTenths(meters / METERS_PER_MILE, "mile");
  if (rounded === HALF_MILE_METERS) return "half a mile";
  return `${roundTo(meters / METERS_PER_FOOT, SPOKEN_STEP)} feet`;
}

function midSentence(clause: string): string {
  return clause.charAt(0).toLowerCase() + clause.slice(1);
}

function briefText(step: Step): string {
  const exitNumber = exitNumberOf(step);
  if (exitNumber) return `Take exit ${exitNumber}`;
  if (step.roundabout?.exit) return `${actionOf(step)} at the roundabout`;
  return step.maneuver === "arrive" ? step.instruction : actionOf(step);
}

/** A chained turn is named briefly, so that the whole prompt fits before the first. */
function chainText([first, ...rest]: Step[], isBrief: boolean = false): string {
  const opening = isBrief ? briefText(first) : first.instruction;
  return [opening, ...rest.map((step) => midSentence(briefText(step)))].join(", then ");
}

export function promptText({ departure, turns, meters, isBrief }: Prompt, units: Units): string {
  if (turns.length === 0) return departure?.instruction ?? "";
  const chain = chainText(turns, isBrief);
  if (meters === null) {
    return departure ? `${departure.instruction}, then ${midSentence(chain)}` : chain;
  }
  const ahead = `In ${spokenDistance(meters, units)}, ${midSentence(chain)}`;
  return departure ? `${departure.instruction}. ${ahead}` : ahead;
}

/** An estimate: the engine doesn't hear when speech ends, and a muted trip has none. */
export function secondsToSay(prompt: Prompt): number {
  return promptText(prompt, "km").length / CHARACTERS_PER_SECOND;
}

function placeText(name: string, { stepsLeft, lastLeg }: Arrival, units: Units): string {
  if (lastLeg) {
    const distance = spokenDistance(lastLeg.meters, units);
    return `You have arrived. ${name} is ${distance} to the ${compassPointOf(lastLeg.bearing)}`;
  }
  const side = stepsLeft.at(-1)?.instruction.match(/on the (left|right)$/);
  return side ? `You have arrived at ${name}, ${side[0]}` : `You have arrived at ${name}`;
}

/** Arriving ends the prompts and cuts off the last one, so it names any turn that is still ahead. */
export function arrivalText(name: string, arrival: Arrival, units: Units): string {
  const turns = arrival.stepsLeft.slice(0, -1);
  const place = placeText(name, arrival, units);
  return turns.length > 0 ? `${chainText(turns)}, and ${midSentence(place)}` : place;
}
