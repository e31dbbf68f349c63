import { type Figure, onItsFoot } from "../../../../art/figures";
import type { Sprite } from "../../../../art/types";
import { element, filled, group } from "../../svg";
import type { SvgMarkup } from "../../types";
import { NAVY, PINE } from "../palette";
import { ROUND } from "../shapes";

/** A piece of the toy town. Every part is outlined. */
export interface Toy extends Figure {
  outline?: string;
}

/** Colour that takes no outline. */
export function dab(d: string, color: string, opacity?: number): SvgMarkup {
  return filled(d, color, { stroke: "none", opacity });
}

/** The shadow on the grass, or the ripple on the water, that a toy stands in. */
export function pool(radius: number, color = PINE, opacity = 0.24): SvgMarkup {
  return element("ellipse", { rx: radius, ry: 3.8, fill: color, opacity, stroke: "none" });
}

export function assembled({ parts, outline = NAVY }: Toy, nib: number): SvgMarkup {
  return group({ ...ROUND, stroke: outline, "stroke-width": nib }, ...parts);
}

/** A small toy keeps a bolder outline for its size, so it still looks like a sticker. */
export function toySprite(toy: Toy, scale: number): Sprite {
  const markup = assembled(toy, 1.35 / scale ** 0.45);
  return onItsFoot(toy, scale, (transform) => group({ transform }, markup));
}
