import { randomLcg } from "d3-random";
import { createNoise2D } from "simplex-noise";
import type { Point } from "../geometry/points";
import type { Range } from "../plan/districts";

/** Every choice that the generator makes. One seed always gives the same choices. */
export interface Chance {
  happens(share: number): boolean;
  within(range: Range): number;
  pick<T>(options: readonly T[]): T;
  /** From -1 to 1, changing smoothly over about the given distance. */
  noise(point: Point, scaleMeters: number): number;
}

export function createChance(seed: number): Chance {
  const random = randomLcg(seed);
  const noise = createNoise2D(random);
  return {
    happens: (share) => random() < share,
    within: ([least, most]) => least + random() * (most - least),
    pick: (options) => options[Math.floor(random() * options.length)],
    noise: ([x, y], scaleMeters) => noise(x / scaleMeters, y / scaleMeters),
  };
}
