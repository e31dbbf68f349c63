import type { ArrowShape, ArrowStroke, Point } from "./arrowShapes";
import { atHead, filled, group, linePath, polygonPath, stroked } from "./svg";
import type { SvgMarkup } from "./types";

/** An arrow's proportions at `weight` 1. */
export interface ArrowBuild {
  shaftWidth: number;
  headLength: number;
  headWidth: number;
}

function strokeSilhouette(
  stroke: ArrowStroke,
  { shaftWidth, headLength, headWidth }: ArrowBuild,
  weight: number,
  color: string,
  grow: number,
): SvgMarkup {
  // Every shaft starts straight up, so a flat tail grows by moving down.
  const [[tailX, tailY], ...rest] = stroke.shaft;
  const shaft: Point[] = [[tailX, tailY + grow], ...rest];
  const width = shaftWidth * weight + 2 * grow;
  const head = filled(`M${-headWidth / 2} 1L0 ${-headLength}L${headWidth / 2} 1Z`, color, {
    stroke: color,
    "stroke-width": (2 * grow) / weight,
    "stroke-linejoin": "round",
  });
  return (
    stroked(linePath(shaft), color, width, { "stroke-linecap": "butt" }) +
    atHead(stroke, weight, head)
  );
}

/**
 * The arrow or emblem in one flat colour, grown on every side. Stack a few, largest first, for
 * outlines, glows and bevels that stay whole where strokes meet.
 */
export function silhouette(
  shape: ArrowShape,
  build: ArrowBuild,
  color: string,
  grow = 0,
): SvgMarkup {
  const edge = { stroke: color, "stroke-width": 2 * grow, "stroke-linejoin": "round" };
  return [
    ...shape.strokes.map((stroke) => strokeSilhouette(stroke, build, shape.weight, color, grow)),
    ...(shape.emblem ?? []).map((polygon) => filled(polygonPath(polygon), color, edge)),
  ].join("");
}

/** The ways not taken. `width` is at `weight` 1. */
export function ghostLines(
  shape: ArrowShape,
  color: string,
  width: number,
  opacity: number,
): SvgMarkup {
  if (shape.ghosts.length === 0) return "";
  const lines = shape.ghosts.map(linePath).join("");
  return group(
    { opacity },
    stroked(lines, color, width * shape.weight, { "stroke-linecap": "butt" }),
  );
}
