import { type ArrowBuild, ghostLines, silhouette } from "../arrowParts";
import type { ArrowShape } from "../arrowShapes";
import { group, linePath, stroked } from "../svg";
import type { ArrowVariant, Ink, SvgMarkup } from "../types";
import { LILAC, LIME } from "./palette";

const HOLLOW: ArrowBuild = { shaftWidth: 15, headLength: 22, headWidth: 38 };
const SOLID: ArrowBuild = { shaftWidth: 14, headLength: 24, headWidth: 42 };
const GLASS = "#FBFFD6";
const INSIDE = "#262A1C";

/** One bent tube round the whole arrow, with a dashed centre line. */
function tubeArrow(shape: ArrowShape): SvgMarkup {
  const centre = shape.strokes.map(({ shaft }) =>
    stroked(linePath(shaft), LIME, 4 * shape.weight, {
      "stroke-linecap": "butt",
      "stroke-dasharray": "5 4",
      "stroke-dashoffset": 5,
    }),
  );
  return [
    ghostLines(shape, LILAC, 15, 0.3),
    ...[7.5, 6, 4.5].map((grow) => group({ opacity: 0.13 }, silhouette(shape, HOLLOW, LIME, grow))),
    silhouette(shape, HOLLOW, LIME, 3.2),
    silhouette(shape, HOLLOW, GLASS, 2.2),
    silhouette(shape, HOLLOW, INSIDE),
    ...centre,
  ].join("");
}

/** A tube outline is too fine to read when small, so small arrows are lit right through. */
export function arrow(shape: ArrowShape, variant: ArrowVariant, ink: Ink): SvgMarkup {
  if (variant === "hero") return tubeArrow(shape);
  const ghosts = ghostLines(shape, ink.textDim, 13, 0.4);
  if (variant === "faint") {
    return ghosts + group({ opacity: 0.55 }, silhouette(shape, SOLID, ink.textDim));
  }
  const light = group({ opacity: 0.2 }, silhouette(shape, SOLID, LIME, 5));
  return ghosts + light + silhouette(shape, SOLID, LIME, 0.5);
}
