import type { WorldAssets } from "@/worlds/assetTypes";
import type { Sounds } from "../types";
import { createChannel, type Ducking } from "./channel";
import { createSoundPlayer } from "./soundPlayer";

export function createSounds(
  duck: Ducking,
  worlds: Record<string, Pick<WorldAssets, "sounds">>,
): Sounds {
  const channel = createChannel(duck);
  const playbackOf = createSoundPlayer(
    Object.values(worlds).flatMap((world) => Object.values(world.sounds)),
  );
  return {
    play: (worldId, name, volume) => channel.play(playbackOf(worlds[worldId].sounds[name], volume)),
    stop: channel.stop,
  };
}
