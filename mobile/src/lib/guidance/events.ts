import type { RouteRequest, Step } from "@elseway/shared";
import type { LastLeg } from "./view";

/** What to say, before it is put into words. */
export interface Prompt {
  /** The way to set off, said first. */
  departure?: Step;
  /** The coming maneuver, and those that follow too closely to wait for a prompt of their own. */
  turns: Step[];
  /** To the first of `turns`. Null at the maneuver. */
  meters: number | null;
  /** There is no time for street names before the next prompt. */
  isBrief?: boolean;
}

export interface Arrival {
  /** What is left of the route, its last step included. Empty unless that is the way to go on. */
  stepsLeft: Step[];
  lastLeg: LastLeg | null;
}

export type GuidanceEvent =
  | { kind: "prompt"; prompt: Prompt }
  /** A maneuver has been completed. */
  | { kind: "turned" }
  /** An episode off the route has begun. */
  | { kind: "left-route" }
  | { kind: "request-route"; origin: RouteRequest["origin"] }
  /** The first request of an episode. */
  | { kind: "rerouting" }
  | { kind: "arrived"; arrival: Arrival };
