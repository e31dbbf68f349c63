import { LineIndex } from "../geometry/lineIndex";
import { segmentsOf } from "../geometry/lines";
import { between, type Point } from "../geometry/points";
import { indexWater } from "../plan/terrain";
import type { Road } from "../plan/types";
import type { Layout } from "./layout";

const ABUTMENT_METERS = 12;

/** Cuts a road into ways where a bridge starts or ends, and at each point that `isCut` accepts. */
function split(
  road: Road,
  isBridge: (point: Point) => boolean,
  isCut: (point: Point) => boolean = () => false,
): Road[] {
  const bridgeTags = { ...road.tags, bridge: "yes", layer: "1", ...road.bridge };
  const ways: (Road & { line: Point[] })[] = [];
  for (const [a, b] of segmentsOf(road.line)) {
    const tags = isBridge(between(a, b)) ? bridgeTags : road.tags;
    const current = ways.at(-1);
    if (current?.tags === tags && !isCut(a)) current.line.push(b);
    else ways.push({ line: [a, b], tags });
  }
  return ways;
}

/** The roads as a mapper would draw them: one way for each stretch with its own tags. */
export function waysOf({ streets, flyovers, crossings }: Layout, junctions: Set<Point>): Road[] {
  const water = indexWater();
  const below = LineIndex.of(streets, ({ line }) => line);
  const isOverWater = (point: Point): boolean => water.covers(point, ABUTMENT_METERS);
  const isOverAnything = (point: Point): boolean =>
    isOverWater(point) || below.near(point, 2 * ABUTMENT_METERS).length > 0;

  return [
    // Turn lanes describe the junction at the end of their way.
    ...streets.flatMap((road) =>
      split(road, isOverWater, (point) => "lanes" in road.tags && junctions.has(point)),
    ),
    ...flyovers.flatMap((road) =>
      road.tags.highway === "motorway_link" ? road : split(road, isOverAnything),
    ),
    ...crossings,
  ];
}
