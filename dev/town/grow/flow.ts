import { angleAtVertex, type Pose } from "../geometry/lines";
import { QUARTER_TURN, type Point } from "../geometry/points";
import type { District } from "../plan/districts";
import { MAIN_ROADS } from "../plan/roads";
import { isThroughRoad } from "../plan/types";
import type { Chance } from "./chance";

const VERTICES_PER_GUIDE = 8;
const SOFTENING_METERS = 110;

// Angles are taken four times over, so that directions a quarter turn apart add up as one.
const GUIDES = MAIN_ROADS.filter(isThroughRoad).flatMap(({ line }) =>
  line
    .map((point, index) => ({ point, angle: 4 * angleAtVertex(line, index) }))
    .filter((_, index) => index % VERTICES_PER_GUIDE === 0)
    .map(({ point: [x, y], angle }) => ({ x, y, cos: Math.cos(angle), sin: Math.sin(angle) })),
);

/** The direction that runs along or square to the main roads nearby. */
function grainAt([x, y]: Point): number {
  let cos = 0;
  let sin = 0;
  for (const guide of GUIDES) {
    const squaredMeters = (guide.x - x) ** 2 + (guide.y - y) ** 2 + SOFTENING_METERS ** 2;
    const weight = 1 / (squaredMeters * squaredMeters);
    cos += guide.cos * weight;
    sin += guide.sin * weight;
  }
  return Math.atan2(sin, cos) / 4;
}

/**
 * Streets run in four directions at any point. Gives the one closest to the pose's angle, and the
 * room that the district leaves between streets that run that way.
 */
export function flowAt(
  { point, angle }: Pose,
  { character, gridAngle }: District,
  chance: Chance,
): { angle: number; spacingMeters: number } {
  const grain =
    (gridAngle ?? grainAt(point)) + character.winding * chance.noise(point, character.bendMeters);
  const quarters = Math.round((angle - grain) / QUARTER_TURN);
  return {
    angle: grain + quarters * QUARTER_TURN,
    spacingMeters: character.blockMeters[Math.abs(quarters) % 2],
  };
}
