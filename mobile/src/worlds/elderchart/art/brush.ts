import { type Figure, onItsFoot } from "../../../../art/figures";
import type { Sprite } from "../../../../art/types";
import { element, filled, group } from "../../svg";
import type { SvgMarkup } from "../../types";
import { INK } from "../palette";

/** Colour with no outline. */
export function glaze(d: string, color = INK, opacity = 1): SvgMarkup {
  return filled(d, color, { stroke: "none", "fill-opacity": opacity });
}

/** Light falls from the left. */
export function shade(d: string): SvgMarkup {
  return glaze(d, "#6B4420", 0.24);
}

export function castShadow(radius: number): SvgMarkup {
  const pool = { cx: 1.5, cy: 0.4, rx: radius, ry: 3.2 };
  return element("ellipse", { ...pool, fill: INK, "fill-opacity": 0.2, stroke: "none" });
}

export function outlined({ parts }: Figure, transform: string, nib: number): SvgMarkup {
  return group(
    { transform, stroke: INK, "stroke-width": nib, "stroke-linejoin": "round" },
    ...parts,
  );
}

/** The outline shrinks less than the picture, so that a small one stays crisp. */
export function painted(painting: Figure, scale: number): Sprite {
  return onItsFoot(painting, scale, (transform) =>
    outlined(painting, transform, 1.1 / scale ** 0.4),
  );
}
