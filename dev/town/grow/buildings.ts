import { LineIndex } from "../geometry/lineIndex";
import { lengthOf, poseAlong } from "../geometry/lines";
import { between, type Point } from "../geometry/points";
import { close, rectangle, type Ring } from "../geometry/shapes";
import type { Tags } from "../osmPbf";
import { districtAt, postalTagsAt } from "../plan/districts";
import { isOnMap } from "../plan/terrain";
import { hasFrontage, isThroughRoad, type Area, type Road, type Spot } from "../plan/types";
import type { Names } from "./names";
import type { Ground } from "./streets";

const KERB_METERS = 5.5;
const RETRY_METERS = 5;
const WING_SHARE = 0.3;
/** How many times likelier a shop is on a through road than on a side street. */
const PASSING_TRADE = 5;
const SIDES = [
  { left: 1, firstNumber: 1 },
  { left: -1, firstNumber: 2 },
];

/** Takes a quarter out of a rectangle's third corner, leaving an L. */
function withWing([a, b, c, d]: Ring): Ring {
  return close([a, b, between(b, c), between(a, c), between(c, d), d]);
}

/** Lines the streets with numbered buildings, odd on the left, and opens shops in some. */
export function raiseBuildings(
  streets: Road[],
  { reserved, chance }: Ground,
  names: Names,
): { buildings: Area[]; shops: Spot[] } {
  const kerbs = LineIndex.of(streets, ({ line }) => line);
  const walls = new LineIndex<Ring>();
  const buildings: Area[] = [];
  const shops: Spot[] = [];
  // Kept by name, so that numbers carry on past a roundabout.
  const nextNumbers = new Map<string, number>();

  function isVacant(plot: Ring, centre: Point): boolean {
    const corners = plot.slice(1);
    return (
      !walls.crosses([...plot, plot[2]]) &&
      corners.every((corner) => isOnMap(corner) && kerbs.near(corner, KERB_METERS).length === 0) &&
      !kerbs.crosses(plot) &&
      !reserved.crosses(plot) &&
      reserved.around(centre).size === 0
    );
  }

  function buildSide(road: Road, { left, firstNumber }: (typeof SIDES)[number]): void {
    const length = lengthOf(road.line);
    const side = `${road.tags.name} ${left}`;
    let meters = 0;
    while (meters < length - RETRY_METERS) {
      const { character } = districtAt(poseAlong(road.line, meters, left * 15).point);
      const front = chance.within(character.frontMeters);
      const depth = chance.within(character.depthMeters);
      const setback = chance.within(character.setbackMeters) + (isThroughRoad(road) ? 2 : 0);
      const { point, angle } = poseAlong(
        road.line,
        meters + front / 2,
        left * (setback + depth / 2),
      );
      const plot = rectangle({ point, angle: left > 0 ? angle : angle + Math.PI }, front, depth);
      if (!isVacant(plot, point)) {
        meters += RETRY_METERS;
        continue;
      }

      const number = nextNumbers.get(side) ?? firstNumber;
      nextNumbers.set(side, number + 2);
      const address: Tags = road.tags.name
        ? {
            "addr:housenumber": String(number),
            "addr:street": road.tags.name,
            ...postalTagsAt(point),
          }
        : {};
      const levels = String(Math.round(chance.within(character.levels)));
      walls.add(plot, plot);
      buildings.push({
        ring: chance.happens(WING_SHARE) ? withWing(plot) : plot,
        tags: { building: character.building, "building:levels": levels, ...address },
      });
      if (chance.happens(character.shopShare * (isThroughRoad(road) ? PASSING_TRADE : 1))) {
        shops.push({ point, tags: { ...names.business(), ...address } });
      }
      meters += front + chance.within(character.gapMeters);
    }
  }

  for (const road of streets.filter(hasFrontage)) {
    for (const side of SIDES) buildSide(road, side);
  }
  return { buildings, shops };
}
