import { LineIndex } from "../geometry/lineIndex";
import { segmentsOf, smooth } from "../geometry/lines";
import { angleTo, between, type Point } from "../geometry/points";
import { close, signedArea, type Ring } from "../geometry/shapes";
import { onGrid } from "../plan/roads";
import { SITES } from "../plan/sites";
import { hasFrontage, type Area, type Road } from "../plan/types";
import type { Names } from "./names";
import type { Ground } from "./streets";

/** The blocks that hold these points are always parks. */
const SQUARES: Record<string, Point> = {
  "Jubilee Gardens": onGrid(130, 130),
  "Bandstand Green": [-120, 20],
  "Library Gardens": [1580, -130],
  "Founders' Park": onGrid(660, -200),
};
const PARK_SHARE = 0.07;
const SMALLEST_PARK_SQUARE_METERS = 6000;
const LARGEST_PARK_SQUARE_METERS = 60_000;

/** Each point's neighbours along the streets, anticlockwise. */
function neighboursOf(streets: Road[]): Map<Point, Point[]> {
  const neighbours = new Map<Point, Point[]>();
  for (const [a, b] of streets.flatMap(({ line }) => segmentsOf(line))) {
    neighbours.set(a, [...(neighbours.get(a) ?? []), b]);
    neighbours.set(b, [...(neighbours.get(b) ?? []), a]);
  }
  for (const [point, others] of neighbours) {
    others.sort((a, b) => angleTo(point, a) - angleTo(point, b));
  }
  return neighbours;
}

/** The blocks with no dead end in them, found by turning left until the walk is back. */
function blocksOf(streets: Road[]): Ring[] {
  const neighbours = neighboursOf(streets);
  const unwalked = new Map([...neighbours].map(([point, others]) => [point, new Set(others)]));
  const walks: Point[][] = [];
  for (const [start, exits] of unwalked) {
    for (const exit of exits) {
      const corners: Point[] = [];
      let [from, to] = [start, exit];
      while (unwalked.get(from)?.delete(to)) {
        corners.push(from);
        const choices = neighbours.get(to) ?? [];
        [from, to] = [to, choices[(choices.indexOf(from) + choices.length - 1) % choices.length]];
      }
      walks.push(corners);
    }
  }
  return walks
    .filter((corners) => new Set(corners).size === corners.length)
    .map(close)
    .filter((ring) => signedArea(ring) > 0);
}

/** Two paths that cross a park from street to street and meet in its middle. */
export function pathsAcross({ ring }: Area): Road[] {
  const corners = ring.slice(1);
  const middle = corners.reduce((mean, point, index) => between(mean, point, 1 / (index + 1)));
  const outline = LineIndex.of([ring], (line) => line);
  const gate = (quarter: number): Point => corners[Math.floor((quarter * corners.length) / 4)];
  return [0, 1]
    .map((quarter) => smooth([gate(quarter), middle, gate(quarter + 2)]))
    .filter((line) => line.slice(1, -1).every((point) => outline.around(point).size > 0))
    .map((line) => ({ line, tags: { highway: "footway" } }));
}

/** Turns some whole blocks into parks. */
export function chooseParks(streets: Road[], { reserved, chance }: Ground, names: Names): Area[] {
  const blocks = blocksOf(streets.filter((road) => hasFrontage(road) || road.tags.junction));
  const index = LineIndex.of(blocks, (ring) => ring);
  const builtOn = new Set(Object.values(SITES).flatMap(({ centre }) => [...index.around(centre)]));
  const parks = new Map<Ring, string>();

  for (const ring of blocks) {
    const area = signedArea(ring);
    const fits = area > SMALLEST_PARK_SQUARE_METERS && area < LARGEST_PARK_SQUARE_METERS;
    if (fits && !builtOn.has(ring) && chance.happens(PARK_SHARE) && !reserved.crosses(ring)) {
      parks.set(ring, names.endingIn(["Park", "Green", "Common"]));
    }
  }
  for (const [name, point] of Object.entries(SQUARES)) {
    for (const ring of index.around(point)) parks.set(ring, name);
  }
  return [...parks].map(([ring, name]) => ({ ring, tags: { leisure: "park", name } }));
}
