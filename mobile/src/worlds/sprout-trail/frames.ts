import { boxPath, filled, stroked } from "../svg";
import type { FrameKind, SvgMarkup } from "../types";
import { INKS } from "./inks";
import { COBALT, CORAL, NAVY, SKY, WHITE } from "./palette";
import { gloss, ROUND, sprout } from "./shapes";

interface Box {
  width: number;
  height: number;
  radius: number;
}

/** Every frame is a rounded face that stands on a solid ledge. */
interface Mould {
  radius: number;
  rim: number;
  ledge: number;
  rimColor?: string;
  trim?: (box: Box) => SvgMarkup;
}

function contour({ width, height, radius }: Box, inset: number): string {
  return boxPath(inset, inset, width - 2 * inset, height - 2 * inset, radius - inset);
}

function dialogueBorder(box: Box): SvgMarkup {
  return stroked(contour(box, 6), SKY, 2.6);
}

function seedling({ width }: Box): SvgMarkup {
  return sprout([Math.max(width / 2, width - 84), 1], 0.85);
}

/** A game menu's cursor points at what is chosen. */
function cursor(box: Box): SvgMarkup {
  const pointer = `M-3.5 ${box.height / 2 - 6.5}l10 6.5-10 6.5Z`;
  return [
    stroked(contour(box, 3.8), WHITE, 1.8, { "stroke-opacity": 0.85 }),
    stroked(pointer, WHITE, 5.5),
    filled(pointer, COBALT, { ...ROUND, stroke: COBALT, "stroke-width": 2 }),
  ].join("");
}

function shine({ radius }: Box): SvgMarkup {
  return gloss(`M${radius * 0.42} ${radius * 0.68}Q${radius * 0.6} 7.5 ${radius} 7.5h12`, 2.8);
}

const MOULDS: Record<FrameKind, Mould> = {
  bar: { radius: 28, rim: 2.5, ledge: 4 },
  panel: { radius: 28, rim: 2.5, ledge: 4.5, trim: (box) => dialogueBorder(box) + seedling(box) },
  turn: { radius: 28, rim: 2.5, ledge: 4.5, trim: dialogueBorder },
  tab: { radius: 24, rim: 2.5, ledge: 4 },
  row: { radius: 20, rim: 2, ledge: 2.5, rimColor: "#A3CBE6" },
  chosen: { radius: 22, rim: 2.5, ledge: 3, trim: cursor },
  chip: { radius: 24, rim: 2.2, ledge: 3.5 },
  button: { radius: 26, rim: 2.2, ledge: 1.8 },
  primary: { radius: 28, rim: 2.5, ledge: 4, trim: shine },
  danger: { radius: 26, rim: 2.5, ledge: 3, trim: shine },
  control: { radius: 28, rim: 2.4, ledge: 3.5 },
  badge: { radius: 20, rim: 1.8, ledge: 0.6 },
  notice: { radius: 20, rim: 2.5, ledge: 3.5, trim: (box) => stroked(contour(box, 4), CORAL, 3) },
};

export function frame(kind: FrameKind, width: number, height: number): SvgMarkup {
  const { rim, ledge, rimColor = NAVY, trim, ...mould } = MOULDS[kind];
  const box = { width, height, radius: Math.min(mould.radius, width / 2, height / 2) };
  return [
    filled(contour({ ...box, height: height + ledge }, 0), rimColor),
    filled(contour(box, rim), INKS[kind].fill),
    trim?.(box) ?? "",
  ].join("");
}
