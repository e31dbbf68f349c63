import { boxPath, filled, placed, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { GOLD, INK } from "../palette";
import { scallopsPath } from "../tooling";
import { glaze, shade } from "./brush";
import { PLASTER, SIENNA, STONE, TIMBER, type Tones } from "./pigments";

/** The parts of buildings. Each stands on y = 0, and is centred on x = 0 unless it says otherwise. */

export function archPath(x: number, sill: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x - radius} ${sill}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${sill}Z`;
}

export function slits(sill: number, ...xs: number[]): SvgMarkup {
  return glaze(xs.map((x) => archPath(x, sill, 2.8, 5.4)).join(""));
}

export function litWindows(sill: number, ...xs: number[]): SvgMarkup {
  return filled(xs.map((x) => archPath(x, sill, 3.6, 5.2)).join(""), "#F5C54E", {
    "stroke-width": 0.9,
  });
}

export function door(x: number, width = 5, height = 8.5): SvgMarkup {
  return filled(archPath(x, 0, width, height), TIMBER, { "stroke-width": 0.9 });
}

export function beams(d: string): SvgMarkup {
  return stroked(d, TIMBER, 1);
}

export function pennant(x: number, y: number, color = GOLD): SvgMarkup {
  return filled(`M${x} ${y}v-7.5c3-1 4 1.5 8.5 1.2-3 2.6-5.5 1.5-8.5 2.8`, color, {
    "stroke-width": 0.8,
  });
}

export function chimney(x: number, top: number): SvgMarkup {
  return (
    filled(boxPath(x - 2, top, 4, 11), STONE) + filled(boxPath(x - 2.8, top - 1, 5.6, 2), STONE)
  );
}

/** A few stones picked out of a wall. */
function courses(width: number, height: number): SvgMarkup {
  const stones = repeat(
    height / 7,
    (row) => `M${row % 2 ? width / 2 - 4.5 : 1.5 - width / 2} ${-3 - row * 7}h3`,
  );
  return stroked(stones, SIENNA, 0.7);
}

export function shaft(width: number, height: number, color = PLASTER): SvgMarkup {
  return [
    filled(boxPath(-width / 2, -height, width, height), color),
    shade(boxPath(width * 0.18, -height, width * 0.32, height)),
    courses(width, height),
  ].join("");
}

/** A pointed roof that flares at the eaves. */
export function cone(width: number, height: number, [light, plain, dark]: Tones): SvgMarkup {
  const half = width / 2;
  const slope = (share: number): string =>
    `Q${half * share * 0.3} ${-height * 0.35} ${half * share} 0`;
  const outline = `M0 ${-height}${slope(1)}Q0 2.5 ${-half} 0Q${-half * 0.3} ${-height * 0.35} 0 ${-height}Z`;
  return [
    glaze(outline, plain),
    glaze(`M0 ${-height}${slope(1)}L${half * 0.25} 1Z`, dark),
    glaze(`M0 ${-height}${slope(-0.7)}H${-half * 0.3}Z`, light),
    filled(outline, "none"),
  ].join("");
}

export function turret(width: number, height: number, spire: number, roof: Tones): SvgMarkup {
  return (
    shaft(width, height) + slits(9.5 - height, 0) + placed(0, -height, cone(width + 5, spire, roof))
  );
}

/** A wall with `merlons` teeth along its top. */
export function battlement(width: number, height: number, merlons: number): SvgMarkup {
  const tooth = width / (2 * merlons - 1);
  const teeth = repeat(merlons - 1, () => `h${tooth}v3h${tooth}v-3`);
  return (
    filled(`M${-width / 2} 0V${-height}${teeth}h${tooth}V0Z`, STONE) + courses(width, height - 3)
  );
}

export function gate(width: number, height: number): SvgMarkup {
  const bars = `M-2 ${1.5 - height}V-3M2 ${1.5 - height}V-3M${1 - width / 2} -5h${width - 2}M${1 - width / 2} -8.5h${width - 2}`;
  return filled(archPath(0, 0, width, height), INK) + stroked(bars, GOLD, 0.7);
}

interface Range {
  /** The widths of the gable end, to the left of x = 0, and of the long wall, to its right. */
  gable: number;
  length: number;
  /** The heights of the walls, and of the roof above them. */
  eaves: number;
  rise: number;
}

/** A half-timbered house seen from its corner. */
export function timbered(
  { gable, length, eaves, rise }: Range,
  [light, plain, dark]: Tones,
): SvgMarkup {
  const [peak, ridge] = [-gable / 2, -eaves - rise];
  const tiles = repeat(3, (course) => {
    const down = (course + 0.7) / 3.6;
    return scallopsPath(peak * (1 - down) + 1.5, ridge + rise * down, 3.6, (length - 1) / 3.6);
  });
  const roof = `M${peak} ${ridge}h${length + 1}L${length + 2.5} ${1 - eaves}H.5Z`;
  return [
    filled(boxPath(0, -eaves, length, eaves), PLASTER),
    shade(boxPath(0, -eaves, length, eaves)),
    filled(`M0 0H${-gable}V${-eaves}L${peak} ${ridge} 0 ${-eaves}Z`, PLASTER),
    beams(
      `M${-gable} ${-eaves}H0M${peak} ${ridge}v${rise}m${peak / 2} ${-rise / 2}L${peak} ${-eaves}l${-peak / 2} ${-rise / 2}`,
    ),
    filled(roof, plain),
    stroked(tiles, dark, 0.7),
    stroked(`M${peak + 2.2} ${ridge + 1.3}h${length - 2}`, light, 1),
    stroked(`M${peak} ${ridge}L${-gable - 1.2} ${1.4 - eaves}`, INK, 1.8),
  ].join("");
}
