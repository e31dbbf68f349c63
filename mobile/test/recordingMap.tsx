import type { RouteOption, TileJson } from "@elseway/shared";
import { useEffect } from "react";
import type { MapPuck, MapService, MapViewProps } from "@/services/map/types";

/** A map that draws nothing and records what it is asked. It loads under node:test and under Jest. */
export function createRecordingMap() {
  const map = {
    /** The props of every render, oldest first. Call their handlers to play the user. */
    renders: [] as MapViewProps[],
    /** Every value that a mounted view's puck feed has held. */
    pucks: [] as (MapPuck | null)[],
    keptRoutes: [] as RouteOption[],
    keeps: [] as { tiles: TileJson; fromMeters: number }[],
    releases: 0,

    MapView(props: MapViewProps) {
      const { puck } = props;
      useEffect(() => void map.renders.push(props));
      useEffect(() => {
        const record = () => void map.pucks.push(puck.get());
        record();
        return puck.subscribe(record);
      }, [puck]);
      return null;
    },
    async keepRouteTiles(route: RouteOption, tiles: TileJson, fromMeters = 0) {
      map.keptRoutes.push(route);
      map.keeps.push({ tiles, fromMeters });
    },
    async releaseRouteTiles() {
      map.releases++;
    },
  };
  return map satisfies MapService;
}
