import type { LatLng, RouteOption } from "@elseway/shared";

/** What the phone and the car show of a trip at one moment. */
export interface GuidanceProgress {
  /** On the line while on the route; otherwise the last good fix. */
  position: LatLng;
  heading: number | null;
  onRoute: boolean;
  alongMeters: number;
  /** The step whose maneuver comes next, or the roundabout being driven. */
  stepIndex: number;
  /** On a roundabout, to its exit. */
  metersToTurn: number;
  /** Near enough to the turn for its lanes to matter. */
  showLanes: boolean;
  remainingMeters: number;
  remainingSeconds: number;
  arrivalMs: number;
  drivenMeters: number;
  speedLimit: RouteOption["speedLimits"][number] | null;
  /** The position is a guess, as in a tunnel. */
  estimated: boolean;
  /** Stopped near the destination, so ending the trip is on offer. */
  offerEnd: boolean;
  zoom: number;
}

/** What the one banner slot can say. */
export type GuidanceNotice =
  | "location-denied"
  | "location-off"
  | "location-approximate"
  | "offline"
  | "no-route"
  | "rerouting"
  | "signal-lost"
  | "signal-weak"
  | "foreground-only";

/** From the end of the road to a destination that lies away from it. */
export interface LastLeg {
  from: LatLng;
  meters: number;
  bearing: number;
}
