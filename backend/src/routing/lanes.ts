import { cheapest, type Lane, type TurnDirection } from "@elseway/shared";
import { directionOf, TURN_DEGREES } from "./turns";
import type { OsrmLane } from "./osrm";

/** The lanes on the approach to a turn, or nothing if the data marks none of them as the way on. */
export function readLanes(lanes: readonly OsrmLane[], turn: TurnDirection): Lane[] | undefined {
  if (!lanes.some(({ valid }) => valid)) return undefined;
  const offTurn = (direction: TurnDirection): number =>
    Math.abs(TURN_DEGREES[direction] - TURN_DEGREES[turn]);

  return lanes.map(({ indications, valid, valid_indication: marked }) => {
    const painted = [...new Set(indications.map(directionOf))];
    const directions: TurnDirection[] = painted.length > 0 ? painted : ["straight"];
    const use =
      directions.find((direction) => marked && direction === directionOf(marked)) ??
      cheapest(directions, offTurn)!;
    return { directions, use: valid ? use : null };
  });
}
