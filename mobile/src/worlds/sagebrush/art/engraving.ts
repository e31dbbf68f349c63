import { type Figure, onItsFoot } from "../../../../art/figures";
import type { Sprite } from "../../../../art/types";
import { circlePath, element, filled, group, spokesPath, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { INK } from "../palette";

/** The engraver's tools. Outlines take the pen of the sprite that they end up in. */

const RULINGS = {
  boards: "M0 1.25H3",
  battens: "M1.25 0V3",
  hatch: "M-1 4 4-1M-1 1 1-1M2 4 4 2",
};

const RULING_PATTERNS = Object.entries(RULINGS).map(([id, lines]) =>
  element(
    "pattern",
    { id, width: 3, height: 3, patternUnits: "userSpaceOnUse" },
    stroked(lines, INK, 0.55, { "stroke-opacity": id === "hatch" ? 0.9 : 0.6 }),
  ),
);

export function ruled(d: string, color: string, ruling: keyof typeof RULINGS): SvgMarkup {
  return tint(d, color) + filled(d, `url(#${ruling})`);
}

/** Colour with no outline. */
export function tint(d: string, color = INK): SvgMarkup {
  return filled(d, color, { stroke: "none" });
}

export function hatching(d: string): SvgMarkup {
  return tint(d, "url(#hatch)");
}

export function pen(d: string): SvgMarkup {
  return filled(d, "none");
}

export function finePen(d: string, color = INK): SvgMarkup {
  return stroked(d, color, 0.8);
}

/** Light falls from the left, so the ground is ruled to the right of whatever stands on it. */
export function groundShadow(from: number, to: number): SvgMarkup {
  const lines = `M${from} -1.5H${to - 2}M${from} .5H${to}M${from + 3} 2.5H${to - 4}`;
  return stroked(lines, INK, 0.7, { "stroke-opacity": 0.65 });
}

export function wheel(x: number, y: number, radius: number, color: string): SvgMarkup {
  return filled(circlePath(x, y, radius), color) + finePen(spokesPath([x, y], 0, radius, 10));
}

export function inked({ parts }: Figure, transform: string, penWidth = 1.25): SvgMarkup {
  const nib = { "stroke-width": penWidth, "stroke-linejoin": "round", "stroke-linecap": "round" };
  return RULING_PATTERNS.join("") + group({ transform, stroke: INK, ...nib }, ...parts);
}

export function printed(engraving: Figure, scale = 1, penWidth?: number): Sprite {
  return onItsFoot(engraving, scale, (transform) => inked(engraving, transform, penWidth));
}
