import type { Maneuver, Step } from "@elseway/shared";

const ACTIONS: Record<Maneuver, string> = {
  depart: "Set off",
  straight: "Continue straight",
  "slight-left": "Bear left",
  "slight-right": "Bear right",
  "turn-left": "Turn left",
  "turn-right": "Turn right",
  "sharp-left": "Turn sharp left",
  "sharp-right": "Turn sharp right",
  "u-turn": "Make a U-turn",
  "keep-left": "Keep left",
  "keep-right": "Keep right",
  "exit-left": "Exit left",
  "exit-right": "Exit right",
  "merge-left": "Merge left",
  "merge-right": "Merge right",
  roundabout: "Take the roundabout",
  ferry: "Take the ferry",
  stairs: "Take the stairs",
  arrive: "Arrive",
};

function ordinal(count: number): string {
  const isTeen = Math.floor(count / 10) % 10 === 1;
  const suffix = isTeen ? "th" : (["th", "st", "nd", "rd"][count % 10] ?? "th");
  return `${count}${suffix}`;
}

/** What to do, in a few words and with no street name. */
export function actionOf({ maneuver, roundabout }: Step): string {
  return roundabout?.exit ? `Take the ${ordinal(roundabout.exit)} exit` : ACTIONS[maneuver];
}

/** The number on a motorway exit's sign. A roundabout's exits are counted instead. */
export function exitNumberOf({ roundabout, sign }: Step): string | undefined {
  return roundabout ? undefined : sign?.exitNumber;
}

// prettier-ignore
const COMPASS_POINTS = [
  "north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest",
];

export function compassPointOf(bearing: number): string {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length];
}
