import type { Ducking } from "./channel";

/** A page has no say over other apps' audio. */
export function createDucking(): Ducking {
  return (play) => play();
}
