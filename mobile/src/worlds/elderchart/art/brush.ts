import { onItsFoot } from "../../../../art/figures";
import type { Sprite } from "../../../../art/types";
import { element, filled, group } from "../../svg";
import type { SvgMarkup } from "../../types";
import { INK } from "../palette";

/** A picture at its size in guidance, drawn upward from its foot at 0,0. Its shapes get an outline. */
export interface Painting {
  width: number;
  height: number;
  parts: SvgMarkup[];
}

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

export function placed(x: number, y: number, ...parts: SvgMarkup[]): SvgMarkup {
  return group({ transform: `translate(${x} ${y})` }, ...parts);
}

export function outlined({ parts }: Painting, transform: string, nib: number): SvgMarkup {
  return group(
    { transform, stroke: INK, "stroke-width": nib, "stroke-linejoin": "round" },
    ...parts,
  );
}

/** The outline shrinks less than the picture, so that a small one stays crisp. */
export function painted(painting: Painting, scale: number): Sprite {
  return onItsFoot(painting, scale, (transform) =>
    outlined(painting, transform, 1.1 / scale ** 0.4),
  );
}
