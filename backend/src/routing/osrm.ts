import type { DrivingSide, LngLat } from "@elseway/shared";

/** The parts of OSRM's reply format that Elseway reads. Optional fields are engines' extensions. */
export interface OsrmReply {
  routes: OsrmRoute[];
  /** Where each end met the road, and how many metres from the point that was asked for. */
  waypoints: { location: LngLat; distance: number }[];
}

export interface OsrmRoute {
  distance: number;
  duration: number;
  geometry: string | { coordinates: LngLat[] };
  legs: OsrmLeg[];
}

interface OsrmLeg {
  steps: OsrmStep[];
  /** One entry for each segment of the leg's line. */
  annotation?: { maxspeed?: { speed?: number; unit?: "km/h" | "mph" }[] };
}

export interface OsrmStep {
  distance: number;
  duration: number;
  mode: string;
  /** Like `ref` and `exits`, a list parted by semicolons. */
  name: string;
  ref?: string;
  exits?: string;
  /** The sign, as "road numbers: places", either of which can be missing. */
  destinations?: string;
  driving_side?: DrivingSide;
  maneuver: {
    type: string;
    modifier?: string;
    exit?: number;
    instruction?: string;
  };
  /** Every junction passed, starting with the maneuver's own. */
  intersections: OsrmIntersection[];
}

export interface OsrmIntersection {
  location: LngLat;
  /** Counted from the start of the leg. */
  geometry_index?: number;
  /** One for each arm, pointing away from the junction; `entry`, `in` and `out` refer to them. */
  bearings: number[];
  entry: boolean[];
  in?: number;
  out?: number;
  /** What the road is from here to the next junction. */
  classes?: OsrmClass[];
  lanes?: OsrmLane[];
}

export type OsrmClass = "tunnel" | "toll" | "motorway" | "ferry" | "restricted";

export interface OsrmLane {
  indications: string[];
  valid: boolean;
  valid_indication?: string;
}
