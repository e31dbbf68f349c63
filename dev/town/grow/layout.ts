import { endOf, segmentsOf, type Line } from "../geometry/lines";
import { between, distance, type Point } from "../geometry/points";
import { circle } from "../geometry/shapes";
import { COUNTRYSIDE, type District } from "../plan/districts";
import { MOTORWAY } from "../plan/motorway";
import {
  CROSSINGS,
  MAIN_ROADS,
  RAILWAY,
  ROUNDABOUT_RADIUS_METERS,
  ROUNDABOUTS,
} from "../plan/roads";
import type { Road } from "../plan/types";
import type { Names } from "./names";
import { growStreets, type Ground } from "./streets";

export interface Layout {
  /** Everything at street level. */
  streets: Road[];
  /** The motorway and the railway, which bridge whatever they cross. */
  flyovers: Road[];
  /** The tunnel and the ferry. */
  crossings: Road[];
}

const SHORTEST_DEAD_END_VERTICES = 3;
const LONGEST_DEAD_END_VERTICES = 7;

function roundabout([name, centre]: [string, Point]): Road {
  return {
    line: circle(centre, ROUNDABOUT_RADIUS_METERS),
    tags: { highway: "primary", junction: "roundabout", maxspeed: "30", name },
  };
}

/** The parts of a road that are left when the roundabouts' islands are cut out of it. */
function outsideRoundabouts(road: Road): Road[] {
  if (road.tags.junction) return [road];
  const parts: Point[][] = [[road.line[0]]];
  for (const [a, b] of segmentsOf(road.line)) {
    const isOnIsland = Object.values(ROUNDABOUTS).some(
      (centre) => distance(centre, between(a, b)) < ROUNDABOUT_RADIUS_METERS - 1,
    );
    if (isOnIsland) parts.push([b]);
    else parts[parts.length - 1].push(b);
  }
  return parts.filter((line) => line.length > 1).map((line) => ({ ...road, line }));
}

/**
 * Cuts each loose end back to the last junction, or to a short cul-de-sac. Later streets go first,
 * since removing one can leave the street that it grew from with a loose end.
 */
function trimLooseEnds(grown: [Road, District][], { network, chance }: Ground): void {
  const roadsAt = new Map<Point, number>();
  const count = (line: Line, change: number): void =>
    line.forEach((point) => roadsAt.set(point, (roadsAt.get(point) ?? 0) + change));
  const isJunction = (point: Point): boolean => roadsAt.get(point) !== 1;
  for (const { line } of network.roads) count(line, 1);

  for (const [road, { character }] of grown.toReversed()) {
    const kept = (loose: number): number =>
      loose >= SHORTEST_DEAD_END_VERTICES && chance.happens(character.deadEndShare)
        ? Math.min(loose, LONGEST_DEAD_END_VERTICES)
        : 0;
    const { line } = road;
    const [first, last] = [line.findIndex(isJunction), line.findLastIndex(isJunction)];
    const trimmed = line.slice(first - kept(first), last + 1 + kept(line.length - 1 - last));
    road.line = first >= 0 && trimmed.length > 1 ? trimmed : [];
    count(line, -1);
    count(road.line, 1);
  }
}

/** Lays the planned roads, grows the streets between them, then trims and names those. */
export function layOutRoads(ground: Ground, names: Names): Layout {
  const { network, chance } = ground;
  const planned = [...Object.entries(ROUNDABOUTS).map(roundabout), ...MAIN_ROADS].map((road) =>
    network.add(road),
  );
  const flyovers = [...MOTORWAY.map((road) => network.joinEnds(road)), RAILWAY];
  const crossings = CROSSINGS.map((road) => network.joinEnds(road));
  const grown = [
    ...growStreets(ground, (district) => district !== COUNTRYSIDE),
    ...growStreets(ground, (district) => district === COUNTRYSIDE),
  ];
  trimLooseEnds(grown, ground);

  const onPlannedRoad = new Set(planned.flatMap(({ line }) => line));
  const streets = planned.flatMap(outsideRoundabouts);
  for (const [{ line, tags }, { character }] of grown) {
    if (line.length === 0) continue;
    if (character.suffixes.length > 0) tags.name = names.endingIn(character.suffixes);
    // A one-way street runs from one main road to another, so it can trap nobody.
    const runsThrough = onPlannedRoad.has(line[0]) && onPlannedRoad.has(endOf(line));
    if (runsThrough && chance.happens(character.oneWayShare)) tags.oneway = "yes";
    streets.push({ line: chance.happens(0.5) ? line : line.toReversed(), tags });
  }
  return { streets, flyovers, crossings };
}
