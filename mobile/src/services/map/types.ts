import type { Bounds, LatLng, Place, RouteOption, TileJson } from "@elseway/shared";
import type { ComponentType } from "react";

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The camera moves whenever it is given a new object, so callers memoise it. */
export type MapCamera =
  | { kind: "point"; center: LatLng; zoom: number }
  | { kind: "bounds"; bounds: Bounds }
  /** Tilted and heading-up, riding with the puck, which sits low in the padded area. */
  | { kind: "follow"; zoom: number }
  /** Stays wherever the user leaves it. */
  | { kind: "free" };

export interface MapPuck extends LatLng {
  heading: number | null;
  /** How far along the chosen route. While set, the puck glides on the line. */
  alongMeters: number | null;
}

/** A value that changes with every fix. The map subscribes, so no screen re-renders for it. */
export interface Feed<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

export interface MapRoute {
  option: RouteOption;
  chosen: boolean;
  /** Shown on a plate where this route runs apart from the others, such as "14 min". */
  label?: string;
}

export interface MapViewProps {
  /** Each display has one map at a time. It belongs to the view that last became `active`. */
  display: "phone" | "car";
  active: boolean;
  worldId: string;
  /** Null until a region is known; the map then shows the world overview alone. */
  tiles: TileJson | null;
  /** Darkens everything below the route, for driving at night. */
  dimmed?: boolean;
  camera: MapCamera;
  /** The edges that cards cover. */
  padding: MapPadding;
  puck: Feed<MapPuck | null>;
  routes?: readonly MapRoute[];
  /** Fades the travelled line, and hides place pins and the names of the streets on the route. */
  guiding?: boolean;
  /** The next street's name, on a plate above the turn. */
  turnPlate?: (LatLng & { text: string }) | null;
  destination?: LatLng | null;
  pins?: readonly Place[];
  onPressPlace?(place: Place): void;
  onPressRoute?(routeId: string): void;
  /** A tap that hit no place or route. */
  onPressGround?(point: LatLng): void;
  /** The user began to pan, zoom or turn the map. */
  onUserMove?(): void;
  /** The map came to rest after the user moved it. */
  onSettle?(center: LatLng): void;
}

/** The only access to a map. It does no search or routing. */
export interface MapService {
  MapView: ComponentType<MapViewProps>;
  /** Stores the tiles along a route for use offline, in place of the last route's. Never rejects. */
  keepRouteTiles(route: RouteOption, tiles: TileJson): Promise<void>;
  releaseRouteTiles(): Promise<void>;
}
