import {
  turnBetween,
  type DrivingSide,
  type Step,
  type TravelMode,
  type TurnDirection,
} from "@elseway/shared";
import type { Course, CourseStep } from "./course";
import { readLanes } from "./lanes";
import type { OsrmIntersection, OsrmStep } from "./osrm";
import { signpostOf, type Signpost } from "./roadNames";
import { directionOf } from "./turns";

type Action =
  | "depart"
  | "turn"
  | "fork"
  | "on-ramp"
  | "off-ramp"
  | "merge"
  | "enter-roundabout"
  | "leave-roundabout"
  | "board-ferry"
  | "leave-ferry"
  | "stairs"
  | "arrive";

export type WayKind = "path" | "cycle path" | "trail" | "crossing" | "bridge" | "underpass";

/** A maneuver and the stretch after it, before it is put into words. */
export interface Move {
  action: Action;
  direction: TurnDirection;
  pointIndex: number;
  meters: number;
  seconds: number;
  drivingSide: DrivingSide;
  road: string;
  /** The road on which the maneuver is reached. */
  fromRoad: string;
  /** What the way is, if it has no name and is not a road. */
  way?: WayKind;
  signpost: Signpost;
  /** Another way leads roughly straight on, so even going straight needs saying. */
  hasRivalAhead: boolean;
  /** Some other way could be taken here. Without one, a turn is only a bend. */
  hasChoice: boolean;
  atEndOfRoad: boolean;
  dismounts: boolean;
  /** The maneuver begins by crossing the road. */
  crossesRoad?: boolean;
  /** A turn to the side of `direction`, and at once a turn back. */
  sidesteps?: boolean;
  /** The named road that a short unnamed stretch leads to. */
  nextRoad?: string;
  roundabout?: Step["roundabout"];
  lanes?: Step["lanes"];
}

const ACTIONS: Partial<Record<string, Action>> = {
  depart: "depart",
  arrive: "arrive",
  fork: "fork",
  merge: "merge",
  "on ramp": "on-ramp",
  "off ramp": "off-ramp",
  roundabout: "enter-roundabout",
  rotary: "enter-roundabout",
  "roundabout turn": "enter-roundabout",
  "exit roundabout": "leave-roundabout",
  "exit rotary": "leave-roundabout",
};

/** The OSRM format has no field for the kind of a way. Valhalla's English narrative names it. */
const NARRATED_WAYS: [phrase: string, way: WayKind][] = [
  ["the walkway", "path"],
  ["the cycleway", "cycle path"],
  ["the mountain bike trail", "trail"],
  ["the crosswalk", "crossing"],
  ["the bridge", "bridge"],
  ["the tunnel", "underpass"],
];
const NARRATED_STAIRS = /\bthe (stairs|escalator)\b/;

const ROUGHLY_STRAIGHT_DEGREES = 40;

/** Valhalla names a stretch after its first edge. A longer one only begins with a crossing. */
const CROSSING_METERS = 30;

export function wayKindOf({ maneuver, distance }: OsrmStep): WayKind | undefined {
  const way = NARRATED_WAYS.find(([phrase]) => maneuver.instruction?.includes(phrase))?.[1];
  return way === "crossing" && distance > CROSSING_METERS ? "path" : way;
}

function actionOf(step: OsrmStep, previous: OsrmStep | undefined): Action {
  const action = ACTIONS[step.maneuver.type] ?? "turn";
  if (action === "depart" || action === "arrive") return action;
  if (step.mode === "ferry") return "board-ferry";
  if (previous?.mode === "ferry") return "leave-ferry";
  if (step.mode === "driving") return action;
  if (NARRATED_STAIRS.test(step.maneuver.instruction ?? "")) return "stairs";
  // Ramps and exits are a driver's words.
  return ["on-ramp", "off-ramp", "merge"].includes(action) ? "turn" : action;
}

/** For each way that could be taken but isn't, its angle from straight on. */
function rivalAngles({ bearings, entry, in: wayIn, out }: OsrmIntersection): number[] {
  if (wayIn === undefined) return [];
  return bearings
    .filter((_, arm) => entry[arm] && arm !== out && arm !== wayIn)
    .map((bearing) => Math.abs(turnBetween(bearings[wayIn] + 180, bearing)));
}

function readMove(step: CourseStep, previous: CourseStep | undefined, mode: TravelMode): Move {
  const { osrm } = step;
  const { intersection, pointIndex } = step.junctions[0];
  const action = actionOf(osrm, previous?.osrm);
  const direction = directionOf(osrm.maneuver.modifier);
  const rivals = rivalAngles(intersection);
  return {
    action,
    direction,
    pointIndex,
    meters: osrm.distance,
    seconds: osrm.duration,
    drivingSide: osrm.driving_side ?? "right",
    road: step.road,
    fromRoad: previous?.road ?? "",
    way: wayKindOf(osrm),
    signpost: signpostOf(osrm),
    hasRivalAhead: rivals.some((degrees) => degrees < ROUGHLY_STRAIGHT_DEGREES),
    // An arm that may not be entered still looks like a way on, so it counts.
    hasChoice: intersection.bearings.length > 2,
    atEndOfRoad: osrm.maneuver.type === "end of road",
    dismounts: osrm.mode === "walking" && previous?.osrm.mode === "cycling",
    roundabout:
      action === "enter-roundabout"
        ? { exit: osrm.maneuver.exit || undefined, turnDegrees: 0, exitPointIndex: pointIndex }
        : undefined,
    lanes: mode === "drive" ? readLanes(intersection.lanes ?? [], direction) : undefined,
  };
}

/** One move for each of the engine's steps, from a single `depart` to a single `arrive`. */
export function readMoves({ steps, line }: Course, mode: TravelMode): Move[] {
  const moves = steps.map((step, index) => readMove(step, steps[index - 1], mode));
  const last = moves[moves.length - 1];
  const arrival: Move =
    last.action === "arrive" ? moves.pop()! : { ...last, direction: "straight" };
  const passesStop = ({ action }: Move, index: number): boolean =>
    index > 0 && (action === "arrive" || action === "depart");
  return [
    ...moves.map((move, index): Move => {
      return passesStop(move, index) ? { ...move, action: "turn", direction: "straight" } : move;
    }),
    { ...arrival, action: "arrive", pointIndex: line.length - 1, meters: 0, seconds: 0 },
  ];
}
