import type { ReactNode } from "react";
import { Image } from "react-native";
import type { World } from "@/worlds/types";
import { WORLD_ASSETS } from "../../../assets/worlds";

interface WorldPictureProps {
  world: World;
  width: number;
  height: number;
}

/** A real render of a world's map. */
export function WorldPicture({ world, width, height }: WorldPictureProps): ReactNode {
  return (
    <Image
      source={WORLD_ASSETS[world.id].preview}
      aria-hidden
      resizeMode="cover"
      style={{ width, height, borderRadius: Math.min(world.cornerRadius, width / 8) }}
    />
  );
}
