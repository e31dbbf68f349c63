import { afterglow } from "./afterglow";
import { cobblestack } from "./cobblestack";
import { elderchart } from "./elderchart";
import { sagebrush } from "./sagebrush";
import { sproutTrail } from "./sprout-trail";
import type { World } from "./types";

/** In the World Picker's order. The first is the one that a new user sees. */
// prettier-ignore
export const WORLDS: readonly World[] = [
  afterglow,
  sagebrush,
  cobblestack,
  sproutTrail,
  elderchart,
];

/** Falls back to the first world, so a stored id that has been withdrawn still opens the app. */
export function worldById(id: string): World {
  return WORLDS.find((world) => world.id === id && world.available) ?? WORLDS[0];
}
