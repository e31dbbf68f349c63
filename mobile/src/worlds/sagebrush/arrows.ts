import { type ArrowBuild, ghostLines, silhouette } from "../arrowParts";
import type { ArrowShape, ArrowStroke } from "../arrowShapes";
import { atHead, filled, group, moved, stroked } from "../svg";
import type { ArrowVariant, Ink, SvgMarkup } from "../types";
import { CREAM, SOOT, STAIN, TAN } from "./palette";

const SHAFT: ArrowBuild = { shaftWidth: 13, headLength: 8, headWidth: 13 };
const STAMPED: ArrowBuild = { shaftWidth: 15, headLength: 27, headWidth: 44 };
const OUTLINE = { stroke: SOOT, "stroke-width": 2, "stroke-linejoin": "round" };
/** Any thinner, and a roundabout's head is lost in its outline. */
const LIGHTEST_WEIGHT = 0.8;
const FEATHER_RED = "#E0492F";

function feathers({ shaft: [[x, y]] }: ArrowStroke, weight: number): SvgMarkup {
  return moved(
    [x, y],
    weight,
    filled("M0-30 19-16V7L0-7-19 7V-16Z", FEATHER_RED, OUTLINE),
    filled("M0-21.5 18-8.2v6L0-15.5-18-2.2v-6Z", CREAM),
  );
}

function barbedHead(stroke: ArrowStroke, weight: number): SvgMarkup {
  const head = [
    stroked("M-6 4.5H6M-6 8H6", STAIN, 1.2),
    filled("M0-29Q9-10 23 6L0 0-23 6Q-9-10 0-29Z", CREAM, OUTLINE),
    filled("M0-22Q7-9 16.5 1.5L0-2.8Z", "#E2C283"),
  ];
  return atHead(stroke, weight, head.join(""));
}

/** A roundabout's tail is too short for feathers, which would cover its ring. */
function fletched(shape: ArrowShape): SvgMarkup {
  const { strokes, weight, hub } = shape;
  return [
    ghostLines(shape, TAN, 13, 0.42),
    ...(hub ? [] : strokes.map((stroke) => feathers(stroke, weight))),
    silhouette(shape, SHAFT, SOOT, 1.8),
    silhouette(shape, SHAFT, CREAM),
    ...strokes.map((stroke) => barbedHead(stroke, weight)),
  ].join("");
}

function paintedEmblem(shape: ArrowShape): SvgMarkup {
  return [
    silhouette(shape, SHAFT, SOOT, 4.6),
    silhouette(shape, SHAFT, CREAM, 3),
    silhouette(shape, SHAFT, FEATHER_RED),
  ].join("");
}

/** Small arrows are stamped in plain ink, since feathers there would read as a second head. */
export function arrow(shape: ArrowShape, variant: ArrowVariant, ink: Ink): SvgMarkup {
  if (variant === "hero") {
    const weight = Math.max(shape.weight, LIGHTEST_WEIGHT);
    return shape.emblem ? paintedEmblem(shape) : fletched({ ...shape, weight });
  }
  const stamp = silhouette(shape, STAMPED, ink.text);
  const ghosts = ghostLines(shape, ink.textDim, 13, 0.35);
  return group({ opacity: variant === "faint" ? 0.36 : 1 }, ghosts, stamp);
}
