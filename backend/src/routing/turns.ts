import type { TurnDirection } from "@elseway/shared";

/** A typical angle for each turn; right is positive. */
export const TURN_DEGREES: Record<TurnDirection, number> = {
  "sharp-left": -135,
  "turn-left": -90,
  "slight-left": -40,
  straight: 0,
  "slight-right": 40,
  "turn-right": 90,
  "sharp-right": 135,
  "u-turn": 180,
};

const OSRM_DIRECTIONS: Partial<Record<string, TurnDirection>> = {
  "sharp left": "sharp-left",
  left: "turn-left",
  "slight left": "slight-left",
  "slight right": "slight-right",
  right: "turn-right",
  "sharp right": "sharp-right",
  uturn: "u-turn",
};

/** Reads an OSRM modifier or lane arrow. A lane with no arrow goes straight on. */
export function directionOf(modifier: string | undefined): TurnDirection {
  return OSRM_DIRECTIONS[modifier ?? ""] ?? "straight";
}

export function directionFor(degrees: number): TurnDirection {
  const size = Math.abs(degrees);
  const side = degrees < 0 ? "left" : "right";
  if (size < 30) return "straight";
  if (size < 55) return `slight-${side}`;
  if (size < 130) return `turn-${side}`;
  return size < 165 ? `sharp-${side}` : "u-turn";
}

export function sideOf(direction: TurnDirection): "left" | "right" | undefined {
  if (direction === "straight" || direction === "u-turn") return undefined;
  return TURN_DEGREES[direction] < 0 ? "left" : "right";
}
