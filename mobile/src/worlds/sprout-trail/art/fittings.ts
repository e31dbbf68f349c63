import type { Point } from "../../arrowShapes";
import { boxPath, circlePath, element, filled, group, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { BLUE, CORAL, CREAM, NAVY, PINE, TEAL, WHITE } from "../palette";
import { gloss, puffPath } from "../shapes";
import { dab } from "./toys";

/** The parts that every building is put together from. */

export interface Paint {
  coat: string;
  shade: string;
}

export const PAINTS = {
  coral: { coat: CORAL, shade: "#DB6238" },
  blue: { coat: BLUE, shade: "#2F74D8" },
  gold: { coat: "#FFC43F", shade: "#DE9718" },
  violet: { coat: "#A98BF5", shade: "#8263D6" },
  teal: { coat: TEAL, shade: "#169A90" },
} satisfies Record<string, Paint>;

export const GLASS = "#AEE5FF";
/** Small fittings would clog under the full outline. */
export const FINE = { "stroke-width": 1.1 };

/** A wall that stands on the ground, with the shadow of the eaves along its top. */
export function wall(left: number, width: number, height: number, color = CREAM): SvgMarkup {
  const face = boxPath(left, -height, width, height, 2.5);
  return filled(face, color) + dab(boxPath(left, -height, width, 5), NAVY, 0.12);
}

/** Any outline, tiled with rows of round shingles. */
export function shingled(outline: string, { coat, shade }: Paint, eavesY: number): SvgMarkup {
  const id = `roof${eavesY}`;
  const rows = repeat(
    3,
    (row) => `M${-33 - (row % 2) * 3} ${eavesY - 5.5 - row * 5}${"q3 4 6 0".repeat(12)}`,
  );
  return [
    element("clipPath", { id }, element("path", { d: outline })),
    dab(outline, coat),
    group({ "clip-path": `url(#${id})` }, stroked(rows, shade, 1.1)),
    filled(outline, "none"),
  ].join("");
}

export function hippedRoof(half: number, eavesY: number, rise: number, paint: Paint): SvgMarkup {
  const [ridge, top] = [half - rise * 0.42, eavesY - rise];
  const outline =
    `M${2 - half} ${eavesY}q-3 0-2-3L${-ridge} ${top + 2.5}q1-2.5 4-2.5` +
    `H${ridge - 4}q3 0 4 2.5L${half} ${eavesY - 3}q1 3-2 3Z`;
  return shingled(outline, paint, eavesY) + gloss(`M${4 - ridge} ${top + 3}h${ridge * 0.6}`, 1.8);
}

/** A row of square windows, given by their centres. */
export function panes(xs: number[], y: number, side = 7): SvgMarkup {
  const glass = xs.map((x) => boxPath(x - side / 2, y - side / 2, side, side, 1.8)).join("");
  return (
    filled(glass, GLASS, FINE) +
    gloss(xs.map((x) => `M${x - 1.5} ${y + 0.3}l1.8-1.8`).join(""), 1.1, 1)
  );
}

export function porthole(centre: Point, radius: number): SvgMarkup {
  return filled(circlePath(...centre, radius), GLASS, FINE);
}

export function door(x: number, { shade }: Paint, half = 4): SvgMarkup {
  const arch = `M${x - half} 0v-8a${half} ${half} 0 0 1 ${2 * half} 0v8Z`;
  return filled(arch, shade, FINE) + dab(circlePath(x + half - 2.2, -5, 0.8), WHITE);
}

export function awning(left: number, y: number, stripes: number, { coat }: Paint): SvgMarkup {
  return repeat(stripes, (stripe) =>
    filled(`M${left + stripe * 6} ${y}h6v4.5a3 3 0 0 1-6 0Z`, stripe % 2 ? WHITE : coat, FINE),
  );
}

export function chimney([x, y]: Point): SvgMarkup {
  return (
    filled(boxPath(x - 2.5, y, 5, 13), CREAM) + filled(boxPath(x - 3.5, y - 1, 7, 3, 1.4), WHITE)
  );
}

export function shrub(x: number): SvgMarkup {
  const leaves = filled(puffPath([x, -3], 4, 3.2, 6), "#4CC877", { ...FINE, stroke: PINE });
  return leaves + dab(circlePath(x - 1.4, -4, 0.9) + circlePath(x + 1.6, -2.4, 0.9), WHITE);
}

export function pennant([x, y]: Point, color: string): SvgMarkup {
  return filled(`M${x} ${y}v-10l8 2.8-8 2.8`, color, FINE);
}

export function clock([x, y]: Point, radius: number): SvgMarkup {
  const hands = `M${x} ${y - radius * 0.55}V${y}h${radius * 0.45}`;
  return filled(circlePath(x, y, radius), WHITE, FINE) + filled(hands, "none", FINE);
}
