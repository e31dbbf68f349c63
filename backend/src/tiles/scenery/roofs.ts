import type { LayerFeature } from "../mvt";
import type { Point } from "../tileGrid";
import { distance, ringArea } from "./shapes";

/** One Web Mercator metre at zoom 16. */
const RIM_POINTS = 0.837;

/** Bounds how far the tip of a sharp corner moves. */
const MIN_CORNER_SPREAD = 0.5;

/** The unit vector from an edge into the building, for outer rings and holes alike. */
function inward(from: Point, to: Point): Point {
  const length = distance(from, to);
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

/** A ring with every edge moved into the building, or nothing if no roof would be left. */
function insetRing(ring: readonly Point[]): Point[] | undefined {
  const corners = ring.filter((point, index) => index > 0 && distance(ring[index - 1], point) > 0);
  if (corners.length < 3) return undefined;
  let perimeter = 0;
  const moved = corners.map((corner, index) => {
    const next = corners[(index + 1) % corners.length];
    const before = inward(corners[(index || corners.length) - 1], corner);
    const after = inward(corner, next);
    const spread = Math.max(MIN_CORNER_SPREAD, 1 + before.x * after.x + before.y * after.y);
    perimeter += distance(corner, next);
    return {
      x: corner.x + ((before.x + after.x) * RIM_POINTS) / spread,
      y: corner.y + ((before.y + after.y) * RIM_POINTS) / spread,
    };
  });
  const area = ringArea(ring);
  return area >= 0 && area <= perimeter * RIM_POINTS ? undefined : [...moved, moved[0]];
}

/** Each footprint shrunk a little. Drawn over a cap of another colour, it leaves a rim. */
export function insetRoofs(buildings: readonly LayerFeature<"building">[]): LayerFeature<"roof">[] {
  return buildings.flatMap(({ fields, parts }) => {
    const rings = parts.map((ring) => insetRing(ring));
    return rings[0] ? [{ fields, parts: rings.filter((ring) => ring !== undefined) }] : [];
  });
}
