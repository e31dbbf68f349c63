import { boundsOf, cheapest, type Bounds } from "@elseway/shared";
import { metersApart, type XY } from "../db/mercator";
import { isStreet, roadStyleOf, type RoadStyle } from "./layers/classify";
import type { Tags } from "./osm/extract";
import type { Feature } from "./osm/features";
import { middlemost, pointsAlong, widen } from "./shapes";

/** What lies further out was dragged in by a ferry or a boundary, and cannot be reached. */
const COVERED_MARGIN_METERS = 500;

/** How much further from the town's centre a main road may be, and still be the better start. */
function handicapMeters(road: RoadStyle, tags: Tags): number {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? "yes";
  const isOpen = access === "yes" && road.level === "ground" && !road.link && !tags.junction;
  if (!isOpen || (road.class !== "major" && road.class !== "minor")) return 100_000;
  const isMainStreet = road.class === "major" && tags.highway !== "trunk" && tags.name;
  return isMainStreet ? 0 : 500;
}

/** Where the roads are. Ferries and railways trail far out of an extract, so they do not count. */
export class RoadCoverage {
  private readonly corners: XY[] = [];
  private readonly starts: { point: XY; handicapMeters: number }[] = [];

  add({ lines, tags }: Feature): void {
    const road = lines.length > 0 && roadStyleOf(tags);
    if (!road || !isStreet(road)) return;
    const [west, south, east, north] = boundsOf([...this.corners, ...lines.flat()]);
    this.corners.splice(0, 2, [west, south], [east, north]);
    const point = middlemost(pointsAlong(lines[0], Infinity));
    this.starts.push({ point, handicapMeters: handicapMeters(road, tags) });
  }

  get isEmpty(): boolean {
    return this.starts.length === 0;
  }

  get box(): Bounds {
    return boundsOf(this.corners);
  }

  /** Makes the test of whether a position is among the roads that have been added. */
  insideTest(): (position: XY) => boolean {
    const [west, south, east, north] = widen(this.box, COVERED_MARGIN_METERS);
    return ([x, y]) => x >= west && x <= east && y >= south && y <= north;
  }

  /** Where a drive can start near a position, or else near the middle of the roads. */
  startNear(position = middlemost(this.starts.map(({ point }) => point))): XY {
    const best = cheapest(
      this.starts,
      (start) => metersApart(position, start.point) + start.handicapMeters,
    );
    return best!.point;
  }
}
