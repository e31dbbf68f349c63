import type { LayerFeature } from "../mvt";
import { PIXEL_COUNT, visitSegment } from "./raster";

const MIN_TURN_RADIANS = (35 * Math.PI) / 180;

/**
 * Visits the pixels where a route can turn: where streets meet or bend sharply, and where a slip
 * road forks. It compares directions, since simplified lines no longer share their junctions' nodes.
 */
export function visitJunctions(
  streets: readonly LayerFeature<"road">[],
  visit: (pixel: number) => void,
): void {
  const firstDirection = new Float32Array(PIXEL_COUNT).fill(NaN);
  const minTurnSine = Math.sin(MIN_TURN_RADIANS);
  for (const { fields, parts } of streets) {
    if (fields.class === "rail") continue;
    for (const line of parts) {
      for (let i = 1; i < line.length; i++) {
        const direction = Math.atan2(line[i].y - line[i - 1].y, line[i].x - line[i - 1].x);
        visitSegment(line[i - 1], line[i], (pixel) => {
          const other = firstDirection[pixel];
          if (Number.isNaN(other)) firstDirection[pixel] = direction;
          else if (Math.abs(Math.sin(direction - other)) > minTurnSine) visit(pixel);
        });
      }
      if (fields.link) {
        for (const end of [line[0], line[line.length - 1]]) visitSegment(end, end, visit);
      }
    }
  }
}
