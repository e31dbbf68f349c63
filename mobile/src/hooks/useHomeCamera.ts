import { isInside, type TileJson } from "@elseway/shared";
import { useMemo, useState } from "react";
import type { MapCamera } from "@/services/map/types";
import { usePosition } from "./usePosition";
import { useSelect } from "./useRuntime";

const HOME_ZOOM = 14.5;
const WORLD_OVERVIEW: MapCamera = { kind: "point", center: { lat: 28, lng: -20 }, zoom: 1 };

interface HomeCamera {
  camera: MapCamera;
  /** The loaded region, when the user is outside it. */
  missedRegion: TileJson | null;
  /** Stops following the user, until `follow`. */
  hold(camera: MapCamera): void;
  follow(): void;
}

/** Follows the user, or the last known position, and shows the whole world with neither. */
export function useHomeCamera(): HomeCamera {
  const center = usePosition(40);
  const tiles = useSelect("region", (region) => region.tiles);
  const [held, hold] = useState<MapCamera | null>(null);
  const camera = useMemo(
    (): MapCamera => held ?? (center ? { kind: "point", center, zoom: HOME_ZOOM } : WORLD_OVERVIEW),
    [held, center],
  );
  const missedRegion = center && tiles && !isInside(center, tiles.bounds) ? tiles : null;
  return { camera, missedRegion, hold, follow: () => hold(null) };
}
