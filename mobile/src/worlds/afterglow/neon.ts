import { polygonPath, stroked } from "../svg";
import type { SvgMarkup } from "../types";

/** The light that a tube throws, as stacked translucent strokes reaching `reach` to each side. */
export function halo(d: string, color: string, reach: number, strength = 1): SvgMarkup {
  return [1, 0.66, 0.36]
    .map((share, ring) =>
      stroked(d, color, 2 * reach * share, { "stroke-opacity": (0.07 + ring * 0.05) * strength }),
    )
    .join("");
}

export function tube(d: string, color: string, width: number, reach = width * 2): SvgMarkup {
  return halo(d, color, reach) + stroked(d, color, width);
}

/** A box with its top left and bottom right corners cut off. */
export function cutBox(width: number, height: number, cut: number, inset = 0): string {
  const [right, bottom] = [width - inset, height - inset];
  return polygonPath([
    [inset + cut, inset],
    [right, inset],
    [right, bottom - cut],
    [right - cut, bottom],
    [inset, bottom],
    [inset, inset + cut],
  ]);
}
