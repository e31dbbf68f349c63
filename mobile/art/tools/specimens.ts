import { type Lane, MANEUVERS, TURN_DIRECTIONS } from "@elseway/shared";
import { type ArrowShape, laneShape, maneuverShape } from "@/worlds/arrowShapes";
import type { FrameKind } from "@/worlds/types";

/** Everything that a world's chrome is asked to draw. */

// prettier-ignore
export const FRAME_SIZES: [kind: FrameKind, width: number, height: number][] = [
  ["turn", 358, 132], ["panel", 358, 132], ["panel", 358, 84], ["bar", 358, 52], ["row", 358, 64],
  ["chosen", 358, 64], ["notice", 358, 56], ["primary", 358, 56], ["tab", 224, 44],
  ["chip", 104, 38], ["button", 120, 48], ["chosen", 120, 44], ["primary", 120, 44],
  ["danger", 104, 48], ["control", 44, 44], ["badge", 104, 36], ["badge", 64, 22],
  ["row", 170, 200], ["chosen", 170, 200],
];

const EXIT_DEGREES = [135, 90, 45, -45, -90, -135, 180];

const LANES: Lane[] = [
  ...TURN_DIRECTIONS.map((direction) => ({ directions: [direction], use: direction })),
  { directions: ["straight", "turn-right"], use: "turn-right" },
  { directions: ["turn-left", "straight"], use: "straight" },
  { directions: ["straight", "slight-right"], use: null },
  { directions: ["turn-left", "straight", "turn-right"], use: null },
];

function roundabout(turnDegrees: number, drivingSide: "left" | "right"): ArrowShape {
  const ring = { turnDegrees, exitPointIndex: 0 };
  return maneuverShape({ maneuver: "roundabout", drivingSide, roundabout: ring });
}

export const MANEUVER_SHAPES: ArrowShape[] = [
  ...MANEUVERS.map((maneuver) => maneuverShape({ maneuver, drivingSide: "right" })),
  ...EXIT_DEGREES.map((degrees) => roundabout(degrees, "right")),
  ...[-90, 0, 90].map((degrees) => roundabout(degrees, "left")),
  maneuverShape({ maneuver: "u-turn", drivingSide: "left" }),
];

export const LANE_SHAPES: ArrowShape[] = LANES.map((lane) => laneShape(lane, "right"));
