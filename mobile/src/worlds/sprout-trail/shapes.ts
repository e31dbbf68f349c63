import { type Point, polar } from "../arrowShapes";
import { filled, moved, repeat, stroked } from "../svg";
import type { SvgMarkup } from "../types";
import { LEAF, NAVY, WHITE } from "./palette";

/** The plump shapes that the screens and the map share. */

export const ROUND = { "stroke-linecap": "round", "stroke-linejoin": "round" };

/** Two seed leaves on a stalk, 20 across and 13 high, growing from 0,0. */
export const SPROUT =
  "M0 0V-5M0-4.5C-6-3-9.5-6-9.5-10.5-4-12-.5-9 0-4.5ZM0-5.5C0-11 4.5-14 10.5-13 10.5-7 6-4 0-5.5Z";

export function sprout(foot: Point, scale: number, nib = 1.8): SvgMarkup {
  const outline = { ...ROUND, stroke: NAVY, "stroke-width": nib / scale };
  return moved(foot, scale, filled(SPROUT, LEAF, outline));
}

/** The shine on a plastic toy. */
export function gloss(d: string, width: number, opacity = 0.55): SvgMarkup {
  return stroked(d, WHITE, width, { "stroke-opacity": opacity });
}

/** An oval of round lobes, for a cloud or a tree's crown. */
export function puffPath([x, y]: Point, across: number, up: number, lobes: number): string {
  const notch = (lobe: number): string => {
    const [dx, dy] = polar([0, 0], 1, ((lobe + 0.5) * 360) / lobes);
    return `${(x + dx * across).toFixed(1)} ${(y + dy * up).toFixed(1)}`;
  };
  const radius = (Math.max(across, up) * Math.sin(Math.PI / lobes) * 1.2).toFixed(1);
  return `M${notch(0)}${repeat(lobes, (lobe) => `A${radius} ${radius} 0 0 1 ${notch(lobe + 1)}`)}Z`;
}
