import { type Point, polar } from "../arrowShapes";
import {
  circlePath,
  element,
  filled,
  polygonPath,
  repeat,
  spokesPath,
  starPath,
  stroked,
} from "../svg";
import type { SvgMarkup } from "../types";
import { GOLD, OLD_GOLD, PALE_GOLD, RUBY } from "./palette";

/** The gilder's stamps, which the chrome and the map both use. */

export const LEAF = "url(#leaf)";

/** Defines LEAF: gold that catches the light twice on its way across a box. */
export function goldLeaf(width: number, height: number): SvgMarkup {
  const stops = [PALE_GOLD, GOLD, OLD_GOLD, "#F3D57E", "#C9973A"].map((color, index, all) =>
    element("stop", { offset: index / (all.length - 1), "stop-color": color }),
  );
  const slant = { gradientUnits: "userSpaceOnUse", x1: 0, y1: 0, x2: width, y2: height };
  return element("defs", {}, element("linearGradient", { id: "leaf", ...slant }, ...stops));
}

export function sparkPath(centre: Point, radius: number): string {
  return starPath(centre, radius, radius * 0.36, 4);
}

export function lozengePath([x, y]: Point, across: number, up = across * 1.25): string {
  // prettier-ignore
  return polygonPath([[x, y - up], [x + across, y], [x, y + up], [x - across, y]]);
}

/** The shaded half of each point of a star. */
export function facetsPath(centre: Point, outer: number, inner: number, tips: number): string {
  return repeat(tips, (tip) => {
    const degrees = (tip * 360) / tips;
    return polygonPath([
      centre,
      polar(centre, outer, degrees),
      polar(centre, inner, degrees + 180 / tips),
    ]);
  });
}

/** A row of waves or roof tiles, hanging from a line that starts at x,y. */
export function scallopsPath(x: number, y: number, span: number, count: number): string {
  return `M${x} ${y}${repeat(count, () => `q${span / 2} ${span / 2} ${span} 0`)}`;
}

export function compassRose(centre: Point, radius: number): SvgMarkup {
  const [inner, outer, waist] = [0.68, 0.76, 0.17].map((share) => share * radius);
  const dial =
    circlePath(...centre, inner) +
    circlePath(...centre, outer) +
    spokesPath(centre, inner, outer, 32);
  return [
    stroked(dial, PALE_GOLD, 0.8),
    filled(starPath(centre, inner, waist * 1.3, 8), RUBY),
    filled(starPath(centre, radius, waist, 4), PALE_GOLD),
    filled(facetsPath(centre, radius, waist, 4), OLD_GOLD),
    filled(circlePath(...centre, radius * 0.08), RUBY, { stroke: PALE_GOLD }),
  ].join("");
}
