import { LineIndex } from "../geometry/lineIndex";
import { endOf, segmentsOf, type Line } from "../geometry/lines";
import { distance, type Point } from "../geometry/points";
import type { Road } from "../plan/types";

type JoinedRoad = Road & { line: Point[] };

const TOUCHING_METERS = 0.5;
/** A junction takes the place of any vertex this close to it. */
const MERGE_METERS = 3;

/** Roads on one level. Wherever two meet, both lines hold the very same point. */
export class Network {
  readonly roads: JoinedRoad[] = [];
  readonly index = new LineIndex<JoinedRoad>();
  readonly junctions = new Set<Point>();

  add(road: Road): Road {
    const line = this.withCrossings(road.line)
      .map((point) => this.join(point))
      .filter((point, index, points) => point !== points[index - 1]);
    const joined = { ...road, line };
    this.roads.push(joined);
    this.index.add(line, joined);
    return joined;
  }

  /** Joins only the ends of a road that runs on another level, and leaves it out of the network. */
  joinEnds(road: Road): Road {
    const { line } = road;
    return { ...road, line: [this.join(line[0]), ...line.slice(1, -1), this.join(endOf(line))] };
  }

  private withCrossings(line: Line): Line {
    const points = [line[0]];
    for (const [a, b] of segmentsOf(line)) {
      for (const { point } of this.index.across(a, b)) {
        if (distance(point, endOf(points)) < MERGE_METERS) points.pop();
        points.push(point);
      }
      if (distance(b, endOf(points)) >= MERGE_METERS) points.push(b);
    }
    return points;
  }

  /** Makes a junction of a point that lies on a road. Any other point is returned as it is. */
  private join(point: Point): Point {
    const [hit] = this.index.near(point, TOUCHING_METERS);
    if (!hit) return point;
    const { a, b, owner } = hit.segment;
    const vertex = [a, b].find((end) => distance(end, point) < MERGE_METERS);
    if (!vertex) {
      owner.line.splice(owner.line.indexOf(a) + 1, 0, point);
      this.index.remove(hit.segment);
      this.index.add([a, point, b], owner);
    }
    this.junctions.add(vertex ?? point);
    return vertex ?? point;
  }
}
