import { type ArrowBuild, ghostLines, silhouette } from "../arrowParts";
import { type ArrowShape, type Point, polar } from "../arrowShapes";
import { circlePath, filled, group, linePath, moved, stroked } from "../svg";
import type { ArrowVariant, Ink, SvgMarkup } from "../types";
import { JAM, NAVY, WHITE } from "./palette";
import { gloss } from "./shapes";

const CORE: ArrowBuild = { shaftWidth: 12, headLength: 24, headWidth: 41 };
/** Grown round the core, which blunts every corner. */
const PLUMPNESS = 4;
const ROOM_ON_DISC = 41;
const LARGEST_SCALE = 0.86;
/** A shade deeper than the route, so that white stands out on it. */
const DISC = "#F21F5A";

function plump(shape: ArrowShape, color: string): SvgMarkup {
  const grow = shape.emblem ? PLUMPNESS / 2 : PLUMPNESS * shape.weight;
  const radius = (CORE.shaftWidth * shape.weight) / 2 + grow;
  const tails = shape.strokes.map(({ shaft: [[x, y]] }) =>
    filled(circlePath(x, y - 3, radius), color),
  );
  const strokes = shape.strokes.map(({ shaft: [[x, y], ...rest], headDegrees }) => ({
    shaft: [[x, y - 3 - grow] satisfies Point, ...rest],
    headDegrees,
  }));
  return silhouette({ ...shape, strokes }, CORE, color, grow) + tails.join("");
}

/** The points that mark how far a shape reaches. */
function extremities({ strokes, ghosts, emblem = [], weight }: ArrowShape): Point[] {
  const heads = strokes.flatMap(({ shaft, headDegrees }) =>
    [-90, 0, 90].map((turn) => polar(shaft[shaft.length - 1], 21 * weight, headDegrees + turn)),
  );
  return [...heads, ...strokes.flatMap(({ shaft }) => shaft), ...ghosts.flat(), ...emblem.flat()];
}

/** Centres a shape on the disc, as large as it will go. */
function fittedToDisc(shape: ArrowShape, ...parts: SvgMarkup[]): SvgMarkup {
  const points = extremities(shape);
  const [midX, midY] = [0, 1].map((axis) => {
    const values = points.map((point) => point[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  const reach = Math.max(...points.map(([x, y]) => Math.hypot(x - midX, y - midY))) + 5;
  const scale = Math.min(LARGEST_SCALE, Math.round((100 * ROOM_ON_DISC) / reach) / 100);
  return moved([Math.round(50 - midX * scale), Math.round(49 - midY * scale)], scale, ...parts);
}

function onDisc(shape: ArrowShape): SvgMarkup {
  const ghosts = shape.ghosts.map((ghost) =>
    stroked(linePath(ghost), "#FF8FAD", 14 * shape.weight),
  );
  return [
    filled(circlePath(50, 50, 50), DISC, { stroke: NAVY, "stroke-width": 2.8 }),
    // A shine could be taken for one of the ways not taken.
    ghosts.length > 0 ? "" : gloss("M9.5 34A43.5 43.5 0 0 1 25 14.5", 3.2, 0.5),
    fittedToDisc(shape, ...ghosts, moved([0, 4], 1, plump(shape, JAM)), plump(shape, WHITE)),
  ].join("");
}

export function arrow(shape: ArrowShape, variant: ArrowVariant, ink: Ink): SvgMarkup {
  if (variant === "hero") return onDisc(shape);
  return group(
    { opacity: variant === "faint" ? 0.34 : 1 },
    ghostLines(shape, ink.text, 15, 0.3),
    plump(shape, ink.text),
  );
}
