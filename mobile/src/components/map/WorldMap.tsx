import type { ReactNode } from "react";
import { usePuck } from "@/hooks/usePuck";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { useWorld } from "@/hooks/useWorld";
import type { MapViewProps } from "@/services/map/types";

export type WorldMapProps = Omit<MapViewProps, "worldId" | "tiles" | "puck">;

/** The loaded region in the chosen world, with the user on it. */
export function WorldMap(props: WorldMapProps): ReactNode {
  const { MapView } = useRuntime().services.map;
  const tiles = useSelect("region", (region) => region.tiles);
  return <MapView {...props} worldId={useWorld().id} tiles={tiles} puck={usePuck()} />;
}
