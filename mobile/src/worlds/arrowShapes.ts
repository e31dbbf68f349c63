import type { DrivingSide, Lane, Maneuver, Step, TurnDirection } from "@elseway/shared";

export type Point = [x: number, y: number];

export interface ArrowStroke {
  /** The centre line, from the tail to the base of the head. */
  shaft: Point[];
  /** Where the head points, in degrees clockwise from straight up. */
  headDegrees: number;
}

/**
 * A maneuver in a 100 × 100 box, for a world to skin. At `weight` 1 there is room for a shaft 16
 * wide and a head 26 long and 44 wide.
 */
export interface ArrowShape {
  strokes: ArrowStroke[];
  /** Ways not taken, drawn faintly under the strokes and with no head. */
  ghosts: Point[][];
  /** Scales the widths and the head, for shapes with more going on. */
  weight: number;
  /** A picture in place of strokes: a filled path of polygons. */
  emblem?: Point[][];
  /** A roundabout's centre, which stays clear for the exit number. */
  hub?: Point;
}

type ArrowStep = Pick<Step, "maneuver" | "drivingSide" | "roundabout">;

const RING_RADIUS = 21;
const ROUNDABOUT_STEP_DEGREES = 45;

/** The point at a distance from another, in degrees clockwise from straight up. */
export function polar([x, y]: Point, radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  const round = (value: number): number => Math.round(value * 100) / 100;
  return [round(x + radius * Math.sin(angle)), round(y - radius * Math.cos(angle))];
}

function arc(centre: Point, radius: number, from: number, to: number): Point[] {
  const count = Math.ceil(Math.abs(to - from) / 10);
  return Array.from({ length: count + 1 }, (_, index) =>
    polar(centre, radius, from + ((to - from) * index) / count),
  );
}

/** Up from the tail, round a bend to the right, then straight on. */
function bend(tail: Point, rise: number, radius: number, turn: number, run: number): ArrowStroke {
  const curve = arc([tail[0] + radius, tail[1] - rise], radius, -90, turn - 90);
  return { shaft: [tail, ...curve, polar(curve[curve.length - 1], run, turn)], headDegrees: turn };
}

/** Up from the tail, easing across to another x, and up again. */
function shift(fromX: number, toX: number, top: number): Point[] {
  const curve = Array.from({ length: 13 }, (_, index): Point => {
    const eased = (1 - Math.cos((index / 12) * Math.PI)) / 2;
    return [Math.round((fromX + (toX - fromX) * eased) * 100) / 100, 78 - index * 3];
  });
  return [[fromX, 92], ...curve, [toX, top]];
}

function points(text: string): Point[] {
  return text.split(" ").map((pair) => pair.split(",").map(Number) as Point);
}

function arrow(stroke: ArrowStroke, weight = 1, ...ghosts: Point[][]): ArrowShape {
  return { strokes: [stroke], ghosts, weight };
}

function emblem(...polygons: string[]): ArrowShape {
  return { strokes: [], ghosts: [], weight: 1, emblem: polygons.map(points) };
}

function flip(line: Point[]): Point[] {
  return line.map(([x, y]) => [100 - x, y]);
}

function flipStroke({ shaft, headDegrees }: ArrowStroke): ArrowStroke {
  return { shaft: flip(shaft), headDegrees: 0 - headDegrees };
}

function mirror(shape: ArrowShape): ArrowShape {
  const hub = shape.hub && { hub: flip([shape.hub])[0] };
  return {
    ...shape,
    ...hub,
    strokes: shape.strokes.map(flipStroke),
    ghosts: shape.ghosts.map(flip),
  };
}

const AHEAD = arrow({ shaft: points("50,92 50,34"), headDegrees: 0 });
const SLIGHT = arrow(bend([36, 92], 28, 30, 42, 14));
const TURN = arrow(bend([24, 92], 34, 22, 90, 20));
const SHARP = arrow(bend([22, 92], 66, 9, 135, 41), 0.9);
const U_TURN = arrow(bend([24, 92], 54, 22, 180, 24), 0.9);
const KEEP = arrow({ shaft: shift(48, 70, 32), headDegrees: 0 }, 0.9, shift(48, 24, 18));
const EXIT = arrow(bend([30, 92], 16, 34, 45, 30), 0.9, points("30,92 30,12"));
const MERGE = arrow({ shaft: shift(28, 60, 32), headDegrees: 0 }, 0.9, points("60,92 60,40"));

/** As drawn for right-hand traffic. */
const SHAPES: Record<Exclude<Maneuver, "roundabout">, ArrowShape> = {
  depart: AHEAD,
  straight: AHEAD,
  "slight-right": SLIGHT,
  "slight-left": mirror(SLIGHT),
  "turn-right": TURN,
  "turn-left": mirror(TURN),
  "sharp-right": SHARP,
  "sharp-left": mirror(SHARP),
  "u-turn": mirror(U_TURN),
  "keep-right": KEEP,
  "keep-left": mirror(KEEP),
  "exit-right": EXIT,
  "exit-left": mirror(EXIT),
  "merge-right": MERGE,
  "merge-left": mirror(MERGE),
  arrive: emblem("22,8 32,8 32,14 86,14 72,34 86,54 32,54 32,82 42,82 42,92 12,92 12,82 22,82"),
  stairs: emblem("8,88 8,68 29,68 29,50 50,50 50,32 71,32 71,14 92,14 92,88"),
  ferry: emblem(
    "18,44 22,28 33,28 30,12 43,12 48,28 62,28 74,44",
    "8,52 93,52 77,73 14,73",
    "8,81 22,85 36,81 50,85 64,81 78,85 92,81 92,88 78,92 64,88 50,92 36,88 22,92 8,88",
  ),
};

function aroundRing(
  hub: Point,
  leaveDegrees: number,
  out: Point[],
  headDegrees: number,
): ArrowShape {
  const shaft: Point[] = [[hub[0], 94], ...arc(hub, RING_RADIUS, 180, leaveDegrees), ...out];
  return { ...arrow({ shaft, headDegrees }, 0.7, arc(hub, RING_RADIUS, -10, 360)), hub };
}

/** Anticlockwise, leaving at the nearest eighth of a turn. The ring moves aside for the exit. */
function roundabout(turnDegrees: number): ArrowShape {
  const eighths = Math.round(Math.abs(turnDegrees) / ROUNDABOUT_STEP_DEGREES);
  // Going all the way round leaves beside the way in, not on top of it.
  if (eighths >= 4) return aroundRing([60, 36], -110, points("30,54 30,68"), -180);
  const exit = Math.sign(turnDegrees) * Math.min(125, eighths * ROUNDABOUT_STEP_DEGREES) + 0;
  const hub = polar([50, 48], -12, exit);
  return aroundRing(hub, exit, [polar(hub, exit === 0 ? 36 : 39, exit)], exit);
}

export function maneuverShape({ maneuver, drivingSide, roundabout: ring }: ArrowStep): ArrowShape {
  const leftHand = drivingSide === "left";
  if (maneuver === "roundabout") {
    const turn = ring?.turnDegrees ?? 0;
    return leftHand ? mirror(roundabout(-turn)) : roundabout(turn);
  }
  return maneuver === "u-turn" && leftHand ? U_TURN : SHAPES[maneuver];
}

const LANE_TAIL: Point = [50, 94];
const LANE_SLIGHT = bend(LANE_TAIL, 18, 24, 45, 30);
const LANE_TURN = bend(LANE_TAIL, 26, 16, 90, 12);
const LANE_SHARP = bend(LANE_TAIL, 44, 8, 135, 22);
const LANE_U_TURN = bend(LANE_TAIL, 52, 15, 180, 16);

const LANE_STROKES: Record<TurnDirection, ArrowStroke> = {
  straight: { shaft: [LANE_TAIL, [50, 26]], headDegrees: 0 },
  "slight-right": LANE_SLIGHT,
  "slight-left": flipStroke(LANE_SLIGHT),
  "turn-right": LANE_TURN,
  "turn-left": flipStroke(LANE_TURN),
  "sharp-right": LANE_SHARP,
  "sharp-left": flipStroke(LANE_SHARP),
  "u-turn": flipStroke(LANE_U_TURN),
};

/** A lane on the route shows the way to follow, with its other ways as ghosts. */
export function laneShape({ directions, use }: Lane, drivingSide: DrivingSide): ArrowShape {
  if (directions.length === 1) return maneuverShape({ maneuver: directions[0], drivingSide });
  const strokeOf = (direction: TurnDirection): ArrowStroke =>
    direction === "u-turn" && drivingSide === "left" ? LANE_U_TURN : LANE_STROKES[direction];
  const others = use ? directions.filter((direction) => direction !== use) : [];
  return {
    strokes: (use ? [use] : directions).map(strokeOf),
    ghosts: others.map((direction) => strokeOf(direction).shaft),
    weight: 0.8,
  };
}
