import type { Point } from "../tileGrid";

/** A closed ring, clockwise on screen, as vector tiles wind an outer ring. */
export function rectangle(left: number, top: number, width: number, height: number): Point[] {
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
    { x: left, y: top },
  ];
}

export function squareAround({ x, y }: Point, side: number): Point[] {
  return rectangle(x - side / 2, y - side / 2, side, side);
}

/** Positive for an outer ring and negative for a hole. */
export function ringArea(ring: readonly Point[]): number {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    twice += ring[i - 1].x * ring[i].y - ring[i].x * ring[i - 1].y;
  }
  return twice / 2;
}

/** The mean of a closed ring's corners. */
export function middleOf(ring: readonly Point[]): Point {
  const corners = ring.length - 1;
  const middle = { x: 0, y: 0 };
  for (let i = 0; i < corners; i++) {
    middle.x += ring[i].x / corners;
    middle.y += ring[i].y / corners;
  }
  return middle;
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}
