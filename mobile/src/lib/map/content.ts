import type { Bounds, LatLng, Place, RouteOption } from "@elseway/shared";

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The camera moves whenever it is given a new object, so callers memoise it. */
export type MapCamera =
  | { kind: "point"; center: LatLng; zoom: number; pitch?: number }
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

export interface MapRoute {
  option: RouteOption;
  chosen: boolean;
  /** Shown on a plate where this route runs apart from the others, such as "14 min". */
  label?: string;
}

/** What a screen asks a map to show, whichever world and renderer draw it. */
export interface MapContent {
  /** Darkens everything below the route, for driving at night. */
  dimmed?: boolean;
  camera: MapCamera;
  /** The edges that cards cover. */
  padding: MapPadding;
  routes?: readonly MapRoute[];
  /** Fades the travelled line, and hides place pins and the names of the streets on the route. */
  guiding?: boolean;
  /** The next street's name, on a plate by the turn at this point of the chosen route's line. */
  turnPlate?: (LatLng & { text: string; pointIndex: number }) | null;
  destination?: LatLng | null;
  pins?: readonly Place[];
}

export function chosenRoute({ routes }: MapContent): RouteOption | undefined {
  return routes?.find(({ chosen }) => chosen)?.option;
}
