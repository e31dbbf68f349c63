import { createContext, useContext } from "react";
import { WORLDS } from "@/worlds/catalogue";
import type { Ink, Surface, World } from "@/worlds/types";

export const WorldContext = createContext<World>(WORLDS[0]);
export const SurfaceContext = createContext<Surface>("ground");

export function useWorld(): World {
  return useContext(WorldContext);
}

/** The colours that read on the nearest frame. */
export function useInk(): Ink {
  return useWorld().inks[useContext(SurfaceContext)];
}
