import { type ArrowBuild, ghostLines, silhouette } from "../arrowParts";
import type { ArrowShape, ArrowStroke } from "../arrowShapes";
import { atHead, filled, group, linePath, moved, stroked } from "../svg";
import type { ArrowVariant, Ink, SvgMarkup } from "../types";
import { CRIMSON, GOLD, OLD_GOLD, PALE_GOLD } from "./palette";
import { goldLeaf, LEAF, lozengePath } from "./tooling";

const HAFT: ArrowBuild = { shaftWidth: 14, headLength: 6, headWidth: 12 };
const BLADE = "M0-29Q13-14 24 8L9 1H-9L-24 8Q-13-14 0-29Z";
const GHOST = "#9DB2DE";

/** They stay fine and close to the foot, so that none is taken for a side road. */
function tendrils({ shaft: [[x, y]] }: ArrowStroke, weight: number): SvgMarkup {
  const vine =
    stroked("M5-9C9-15 20-14 20-23c0-6-8-7-9-2-.5 3 3.5 4 4.5 1.5", GOLD, 1.7) +
    filled("M11-13q6-2.5 9 2.5-6 2-9-2.5Z", OLD_GOLD);
  return moved([x, y], weight, vine, group({ transform: "scale(-1 1)" }, vine));
}

function ferrule({ shaft: [[x, y]] }: ArrowStroke, weight: number): SvgMarkup {
  return group(
    {
      transform: `translate(${x} ${y}) scale(${weight})`,
      stroke: PALE_GOLD,
      "stroke-linejoin": "round",
    },
    filled("M-7-5H7Q8 1 12 5L0 2-12 5Q-8 1-7-5Z", GOLD),
    filled("M-8.5-9h17v4h-17Z", CRIMSON),
  );
}

function spear(shape: ArrowShape): SvgMarkup {
  const { strokes, weight, ghosts } = shape;
  const head = [
    filled(BLADE, "#F6DA86", { stroke: PALE_GOLD, "stroke-width": 2, "stroke-linejoin": "round" }),
    filled("M0-28Q12.5-14 23 6.8L9 .4H0Z", "#D6A23C"),
    filled(lozengePath([0, -8], 4.2, 6), CRIMSON, { stroke: PALE_GOLD }),
  ].join("");
  return [
    goldLeaf(100, 170),
    ghostLines(shape, GHOST, 14, 0.36),
    ...(ghosts.length > 0 ? [] : strokes.map((stroke) => tendrils(stroke, weight))),
    silhouette(shape, HAFT, PALE_GOLD, 1.2),
    silhouette(shape, HAFT, LEAF),
    ...strokes.flatMap((stroke) => [
      stroked(linePath(stroke.shaft), "#8A5F1A", 1.3 * weight),
      ferrule(stroke, weight),
      atHead(stroke, weight, head),
    ]),
  ].join("");
}

/** Small arrows keep the spear's barbed head and drop its ornament. */
export function arrow(shape: ArrowShape, variant: ArrowVariant, ink: Ink): SvgMarkup {
  if (variant === "hero") return spear(shape);
  const color = variant === "faint" ? GHOST : ink.accent;
  return group(
    { opacity: variant === "faint" ? 0.5 : 1 },
    ghostLines(shape, GHOST, 13, 0.4),
    silhouette(shape, HAFT, color),
    ...shape.strokes.map((stroke) => atHead(stroke, shape.weight * 1.08, filled(BLADE, color))),
  );
}
