import RBush, { type BBox } from "rbush";
import { segmentsOf, type Line } from "./lines";
import { closestOnSegment, distance, intersection, type Point } from "./points";

export interface Segment<Owner> extends BBox {
  a: Point;
  b: Point;
  owner: Owner;
}

export interface Hit<Owner> {
  point: Point;
  segment: Segment<Owner>;
}

function boxOf(a: Point, b: Point, margin = 0): BBox {
  return {
    minX: Math.min(a[0], b[0]) - margin,
    minY: Math.min(a[1], b[1]) - margin,
    maxX: Math.max(a[0], b[0]) + margin,
    maxY: Math.max(a[1], b[1]) + margin,
  };
}

/** Finds the lines near a point, across a path or, for rings, around a point. */
export class LineIndex<Owner> {
  private readonly tree = new RBush<Segment<Owner>>();

  static of<Owner>(owners: readonly Owner[], lineOf: (owner: Owner) => Line): LineIndex<Owner> {
    const index = new LineIndex<Owner>();
    for (const owner of owners) index.add(lineOf(owner), owner);
    return index;
  }

  add(line: Line, owner: Owner): void {
    for (const [a, b] of segmentsOf(line)) {
      const { minX, minY, maxX, maxY } = boxOf(a, b);
      this.tree.insert({ minX, minY, maxX, maxY, a, b, owner });
    }
  }

  remove(segment: Segment<Owner>): void {
    this.tree.remove(segment);
  }

  /** The closest point of each segment in reach, nearest first. */
  near(point: Point, meters: number): Hit<Owner>[] {
    return this.hits(point, boxOf(point, point, meters), ({ a, b }) => {
      const closest = closestOnSegment(point, a, b);
      return distance(point, closest) <= meters ? closest : undefined;
    });
  }

  /** What a straight path meets, in order. */
  across(from: Point, to: Point): Hit<Owner>[] {
    return this.hits(from, boxOf(from, to, 0.01), ({ a, b }) => intersection(from, to, a, b));
  }

  crosses(line: Line): boolean {
    return segmentsOf(line).some(([a, b]) => this.across(a, b).length > 0);
  }

  /** The owners of the rings that hold a point: those that a ray north crosses an odd number of times. */
  around([x, y]: Point): Set<Owner> {
    const owners = new Set<Owner>();
    for (const { a, b, owner } of this.tree.search(boxOf([x, y], [x, Infinity]))) {
      const straddles = Math.min(a[0], b[0]) <= x && x < Math.max(a[0], b[0]);
      const isNorth = straddles && a[1] + ((x - a[0]) / (b[0] - a[0])) * (b[1] - a[1]) > y;
      if (isNorth && !owners.delete(owner)) owners.add(owner);
    }
    return owners;
  }

  /** Whether a point is inside a ring or within a margin of one. */
  covers(point: Point, marginMeters: number): boolean {
    return this.near(point, marginMeters).length > 0 || this.around(point).size > 0;
  }

  private hits(
    origin: Point,
    box: BBox,
    locate: (segment: Segment<Owner>) => Point | undefined,
  ): Hit<Owner>[] {
    const hits: Hit<Owner>[] = [];
    for (const segment of this.tree.search(box)) {
      const point = locate(segment);
      if (point) hits.push({ point, segment });
    }
    return hits.sort((one, other) => distance(origin, one.point) - distance(origin, other.point));
  }
}
