import type { RouteOption, TileJson } from "@elseway/shared";
import type { ComponentType } from "react";
import type { MapContent, MapPuck } from "@/lib/map/content";
import type { TapHandlers } from "@/lib/map/taps";

export type { MapCamera, MapPadding, MapPuck, MapRoute } from "@/lib/map/content";

/** A value that changes with every fix. The map subscribes, so no screen re-renders for it. */
export interface Feed<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

/** A map view fills its parent. */
export interface MapViewProps extends MapContent, TapHandlers {
  /** Each display has one live map at a time. It belongs to the view that last became `active`. */
  display: "phone" | "car";
  active: boolean;
  worldId: string;
  /** Null until a region is known; the map then shows the world overview alone. */
  tiles: TileJson | null;
  puck: Feed<MapPuck | null>;
  /** The user began to pan, zoom or turn the map. */
  onUserMove?(): void;
}

export interface MapOptions {
  /** Fetches tiles in a browser. On a phone MapLibre Native makes its own requests. */
  fetch?: typeof fetch;
}

/** The only access to a map. It does no search or routing. */
export interface MapService {
  MapView: ComponentType<MapViewProps>;
  /**
   * Stores the tiles along a route for use offline, in place of the last route's. Never rejects.
   * The store is capped, so a long trip calls again now and then with the distance covered.
   */
  keepRouteTiles(route: RouteOption, tiles: TileJson, fromMeters?: number): Promise<void>;
  releaseRouteTiles(): Promise<void>;
}
