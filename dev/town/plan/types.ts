import type { Line } from "../geometry/lines";
import type { Point } from "../geometry/points";
import type { Ring } from "../geometry/shapes";
import type { Tags } from "../osmPbf";

export interface Spot {
  point: Point;
  tags: Tags;
}

export interface Area {
  ring: Ring;
  tags: Tags;
}

export interface Road {
  line: Line;
  tags: Tags;
  /** Further tags for the stretch that is a bridge. */
  bridge?: Tags;
}

export function isThroughRoad({ tags }: Road): boolean {
  return ["primary", "secondary", "tertiary"].includes(tags.highway);
}

/** Whether side streets and front doors open onto a road. */
export function hasFrontage(road: Road): boolean {
  const isStreet = ["residential", "unclassified"].includes(road.tags.highway);
  return (isStreet || isThroughRoad(road)) && !road.tags.junction;
}
