import type { LayerFeature } from "../mvt";
import { mercatorMetersPerPoint, type Point } from "../tileGrid";
import { distance, ringArea } from "./shapes";

const RIM_MERCATOR_METERS = 1;

/** Bounds how far the tip of a sharp corner moves. */
const MIN_CORNER_SPREAD = 0.5;

/** The unit vector from an edge into the building, for outer rings and holes alike. */
function inward(from: Point, to: Point): Point {
  const length = distance(from, to);
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

/** A ring with every edge moved into the building, or nothing if no roof would be left. */
function insetRing(ring: readonly Point[], rim: number): Point[] | undefined {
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
      x: corner.x + ((before.x + after.x) * rim) / spread,
      y: corner.y + ((before.y + after.y) * rim) / spread,
    };
  });
  const area = ringArea(ring);
  return area >= 0 && area <= perimeter * rim ? undefined : [...moved, moved[0]];
}

/** Each footprint shrunk a little. Drawn over a cap of another colour, it leaves a rim. */
export function insetRoofs(
  zoom: number,
  buildings: readonly LayerFeature<"building">[],
): LayerFeature<"roof">[] {
  const rim = RIM_MERCATOR_METERS / mercatorMetersPerPoint(zoom);
  return buildings.flatMap(({ fields, parts }) => {
    const rings = parts.map((ring) => insetRing(ring, rim));
    return rings[0] ? [{ fields, parts: rings.filter((ring) => ring !== undefined) }] : [];
  });
}
