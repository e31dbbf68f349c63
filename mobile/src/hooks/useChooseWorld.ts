import { WORLDS } from "@/worlds/catalogue";
import type { World } from "@/worlds/types";
import { useRuntime } from "./useRuntime";
import { useWorldSound } from "./useWorldSound";

export const OFFERED_WORLDS = WORLDS.filter(({ available }) => available);

/** Applies and stores a world at once, and greets the user with its sound. */
export function useChooseWorld(): (world: World) => void {
  const { settings } = useRuntime().stores;
  const play = useWorldSound();
  return ({ id }) => {
    const { worldId, worldSounds, change } = settings.getState();
    if (id === worldId) return;
    change({ worldId: id });
    if (worldSounds) play("sample");
  };
}
