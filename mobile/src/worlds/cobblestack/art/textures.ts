import type { Sprite } from "../../../../art/types";
import { filled, noise, repeat } from "../../svg";
import type { SvgMarkup } from "../../types";
import { block } from "../pixels";
import { lit } from "./voxels";

/** Pattern tiles are drawn with one unit to the texel, then enlarged for each zoom. */

/** A repeatable change of light, up to half of `spread` each way. */
export function mottle(x: number, y: number, spread: number, seed = 0): number {
  return (noise(Math.floor(x) * 131 + seed, Math.floor(y) * 17 + seed) - 0.5) * spread;
}

/** A tile of one colour, with each texel lighter or darker by a share, and details on top. */
export function texture(
  [width, height]: [number, number],
  color: string,
  shade: (x: number, y: number) => number,
  details: SvgMarkup = "",
): Sprite {
  const texels = repeat(height, (y) =>
    repeat(width, (x) => filled(block(x, y, 1), lit(color, 1 + shade(x, y)))),
  );
  return { width, height, markup: texels + details };
}
