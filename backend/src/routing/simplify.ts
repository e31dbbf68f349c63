/** Turns an engine's moves into the ones that a passenger would mention. No metre or second is lost. */
import { rulerAt, turnBetween, type LngLat, type TravelMode } from "@elseway/shared";
import { bearingOver, turnAcross } from "./course";
import type { Move } from "./moves";
import { directionFor } from "./turns";

type Line = readonly LngLat[];

/** Roads flare where they meet a roundabout, so their direction is taken further out. */
const ROUNDABOUT_ARM_METERS = [10, 50] as const;
const JOG_ARM_METERS = 15;

/** Turns this close together are one maneuver: kerbs, traffic islands, the corner of a square. */
const JOG_LINK_METERS: Record<TravelMode, number> = { drive: 0, cycle: 8, walk: 12 };
const MAX_JOG_METERS = 45;
/** A jog that ends this far to one side needs saying, even if it leads straight on. */
const SIDESTEP_METERS = 8;
/** A new name is worth a prompt only if the traveller will be on that road for a while. */
const LONG_STRETCH_METERS: Record<TravelMode, number> = { drive: 3000, cycle: 1500, walk: 600 };
const LINK_ROAD_METERS = 400;
const MAX_SLIP_ROAD_METERS = 2000;

function extended(move: Move, by: Move): Move {
  return { ...move, meters: move.meters + by.meters, seconds: move.seconds + by.seconds };
}

/** One move that starts where `first` does and leads where `last` does. */
function joined(first: Move, last: Move): Move {
  const { road, way, signpost } = last;
  const dismounts = first.dismounts || last.dismounts;
  return { ...extended(first, last), road, way, signpost, dismounts };
}

/** Slip roads often carry the number of the motorway that they leave, which is not where they go. */
function unnameSlipRoads(moves: readonly Move[]): Move[] {
  let isLeaving = false;
  return moves.map((move) => {
    const { action, road, fromRoad, meters, signpost } = move;
    const exits = action === "off-ramp" || signpost.exitNumber !== undefined;
    const followsSlipRoad = isLeaving && (action === "turn" || action === "fork");
    isLeaving = (exits || followsSlipRoad) && road === fromRoad && meters <= MAX_SLIP_ROAD_METERS;
    return isLeaving ? { ...move, road: "" } : move;
  });
}

function joinRoundabouts(moves: readonly Move[], line: Line): Move[] {
  return moves.flatMap((move, index) => {
    if (move.action === "leave-roundabout" && moves[index - 1].roundabout) return [];
    if (!move.roundabout) return [move];
    const exit = moves[index + 1].action === "leave-roundabout" ? moves[index + 1] : undefined;
    const exitPointIndex = (exit ?? move).pointIndex;
    const turnDegrees = turnAcross(line, move.pointIndex, exitPointIndex, ROUNDABOUT_ARM_METERS);
    const roundabout = { ...move.roundabout, turnDegrees, exitPointIndex };
    return [{ ...(exit ? joined(move, exit) : move), roundabout }];
  });
}

/** How far to the right a point lies, for someone at `from` who faces along `approach`. */
function sidestepMeters(from: LngLat, approach: number, to: LngLat): number {
  const ruler = rulerAt(from[1]);
  return (
    ruler.distance(from, to) * Math.sin(((ruler.bearing(from, to) - approach) * Math.PI) / 180)
  );
}

function asOneMove(jog: readonly Move[], line: Line): Move {
  const move = jog.reduce(joined);
  if (jog.length === 1 || move.action === "depart") return move;
  const lastIndex = jog[jog.length - 1].pointIndex;
  const approach = bearingOver(line, move.pointIndex, -JOG_ARM_METERS, 0);
  const onward = bearingOver(line, lastIndex, 0, JOG_ARM_METERS);
  const direction = directionFor(turnBetween(approach, onward));
  const crosses = jog.slice(0, -1).some(({ way }) => way === "crossing");
  const sidestep = sidestepMeters(line[move.pointIndex], approach, line[lastIndex]);
  const whole = { ...move, direction, hasChoice: true, hasRivalAhead: false, atEndOfRoad: false };

  if (direction === "straight" && Math.abs(sidestep) < SIDESTEP_METERS) return whole;
  if (crosses) return { ...whole, crossesRoad: true };
  if (direction !== "straight") return whole;
  return { ...whole, sidesteps: true, direction: sidestep < 0 ? "slight-left" : "slight-right" };
}

function joinJogs(moves: readonly Move[], line: Line, mode: TravelMode): Move[] {
  const leadsInto = (jog: readonly Move[], next: Move): boolean => {
    const link = jog[jog.length - 1];
    return (
      ["depart", "turn", "fork"].includes(link.action) &&
      ["turn", "fork"].includes(next.action) &&
      (link.way === "crossing" || link.meters < JOG_LINK_METERS[mode]) &&
      jog.reduce(extended).meters <
        (jog[0].action === "depart" ? JOG_LINK_METERS[mode] : MAX_JOG_METERS)
    );
  };
  const jogs: Move[][] = [];
  for (const move of moves) {
    const jog = jogs.at(-1);
    if (jog && leadsInto(jog, move)) jog.push(move);
    else jogs.push([move]);
  }
  return jogs.map((jog) => asOneMove(jog, line));
}

function goesWithoutSaying(move: Move, mode: TravelMode): boolean {
  const { action, direction, road, fromRoad } = move;
  const isFork = action === "fork";
  if (action !== "turn" && !isFork) return false;
  if (move.dismounts || move.crossesRoad || direction === "u-turn") return false;

  const isNewRoad = road !== "" && road !== fromRoad;
  const followsStreet = mode === "walk" && road !== "" && road === fromRoad;
  if (followsStreet && direction.startsWith("slight")) return true;
  if (direction !== "straight") return !move.hasChoice && !isNewRoad;
  if (isNewRoad && move.meters >= LONG_STRETCH_METERS[mode]) return false;
  return mode === "walk" || !(isFork || move.hasRivalAhead);
}

function dropNoise(moves: readonly Move[], mode: TravelMode): Move[] {
  const kept: Move[] = [];
  for (const move of moves) {
    kept.push(goesWithoutSaying(move, mode) ? extended(kept.pop()!, move) : move);
  }
  return kept;
}

function pointOnward(move: Move, next: Move | undefined): Move {
  const isLink = move.road === "" && move.meters <= LINK_ROAD_METERS;
  const leadsOn = next && next.action !== "board-ferry" && next.road !== move.fromRoad;
  return isLink && leadsOn ? { ...move, nextRoad: next.road } : move;
}

export function simplifyMoves(moves: readonly Move[], line: Line, mode: TravelMode): Move[] {
  const kept = dropNoise(joinJogs(joinRoundabouts(unnameSlipRoads(moves), line), line, mode), mode);
  return kept.map((move, index) => pointOnward(move, kept[index + 1]));
}
