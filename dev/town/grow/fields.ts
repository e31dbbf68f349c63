import { LineIndex } from "../geometry/lineIndex";
import { between, distance, type Point } from "../geometry/points";
import { close, type Ring } from "../geometry/shapes";
import type { Tags } from "../osmPbf";
import { COUNTRYSIDE, districtAt } from "../plan/districts";
import { isOnMap, NORTH_EAST, SOUTH_WEST } from "../plan/terrain";
import type { Area, Road } from "../plan/types";
import type { Ground } from "./streets";

const FARM_METERS = 700;
const LONGEST_FIELD_METERS = [260, 560] as const;
const SHORTEST_FIELD_METERS = 170;
const HEDGE_METERS = 7;
const USES: Tags[] = [
  ...Array<Tags>(7).fill({ landuse: "farmland" }),
  ...Array<Tags>(4).fill({ landuse: "meadow" }),
  { landuse: "orchard" },
  { landuse: "forest" },
];

/** Covers the open country with a patchwork, in smaller pieces where something is in the way. */
export function sowFields(streets: Road[], { reserved, chance }: Ground): Area[] {
  const lanes = LineIndex.of(streets, ({ line }) => line);
  const isOpen = (point: Point): boolean =>
    isOnMap(point) && districtAt(point) === COUNTRYSIDE && reserved.around(point).size === 0;
  const warp = (x: number, y: number): Point => [
    x + 330 * chance.noise([x, y], 3200),
    y + 330 * chance.noise([y + 9000, x], 3200),
  ];

  function divide([a, b, c, d]: Ring): Area[] {
    if (distance(a, b) + distance(c, d) < distance(b, c) + distance(d, a)) {
      return divide([b, c, d, a]);
    }
    const middle = between(a, c);
    const ring = close(
      [a, b, c, d].map((corner) =>
        between(corner, middle, HEDGE_METERS / distance(corner, middle)),
      ),
    );
    const isSmall = distance(a, b) < chance.within(LONGEST_FIELD_METERS);
    if (isSmall && ring.every(isOpen) && !lanes.crosses(ring) && !reserved.crosses(ring)) {
      return [{ ring, tags: chance.pick(USES) }];
    }
    if (distance(a, b) < SHORTEST_FIELD_METERS) return [];
    const near = between(a, b, chance.within([0.4, 0.6]));
    const far = between(d, c, chance.within([0.4, 0.6]));
    return [...divide([a, near, far, d]), ...divide([near, b, c, far])];
  }

  const fields: Area[] = [];
  for (let x = SOUTH_WEST[0]; x < NORTH_EAST[0] + FARM_METERS; x += FARM_METERS) {
    for (let y = SOUTH_WEST[1] - FARM_METERS; y < NORTH_EAST[1]; y += FARM_METERS) {
      const [east, north] = [x + FARM_METERS, y + FARM_METERS];
      fields.push(...divide([warp(x, y), warp(east, y), warp(east, north), warp(x, north)]));
    }
  }
  return fields;
}
