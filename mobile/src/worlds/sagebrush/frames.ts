import {
  boxPath,
  circlePath,
  filled,
  group,
  noise,
  repeat,
  starPath,
  stroked,
  ticketPath,
} from "../svg";
import type { FrameKind, SvgMarkup } from "../types";
import { INKS } from "./inks";
import { roughPath } from "./outlines";
import { BRASS, CREAM, GILT, INK, OXBLOOD, RED, SEPIA, SOOT, STAIN, TAN, WOOD } from "./palette";

type Painter = (width: number, height: number, fill: string) => SvgMarkup;

const PLANK_HEIGHT = 44;
/** A sign this wide has room for a star on each side of its words. */
const STARRED_SIGN_WIDTH = 300;

function shadow(outline: string, drop: number): SvgMarkup {
  return filled(outline, SOOT, { "fill-opacity": 0.3, transform: `translate(1 ${drop})` });
}

function edged(outline: string, fill: string, edge: string, width: number): SvgMarkup {
  return filled(outline, fill, { stroke: edge, "stroke-width": width, "stroke-linejoin": "round" });
}

function insetBox(width: number, height: number, inset: number, radius = 0): string {
  return boxPath(inset, inset, width - 2 * inset, height - 2 * inset, radius);
}

function stitches(seam: string, thread: string): SvgMarkup {
  return stroked(seam, thread, 1.1, { "stroke-dasharray": "3.5 3.5" });
}

const tornSheet: Painter = (width, height, fill) => {
  const outline = roughPath(width, height, { step: 8, depth: 1.3 });
  return [
    shadow(outline, 4),
    edged(outline, "#EBD3A0", STAIN, 1.3),
    filled(insetBox(width, height, 2.6, 3), fill),
    stroked(insetBox(width, height, 4.8), INK, 1.4),
  ].join("");
};

const handbill: Painter = (width, height, fill) =>
  tornSheet(width, height, fill) + stroked(ticketPath(width, height, 6.5, 7.6), SEPIA, 0.6);

function grain(width: number, height: number, seed: number): string {
  return repeat(5, (line) => {
    const luck = (draw: number): number => noise(line * 4 + draw, seed);
    const length = Math.round(width * (0.1 + luck(0) * 0.16));
    const x = Math.round(4 + luck(1) * (width - 2 * length - 8));
    const y = Math.round((height * (line + 0.6 + luck(2) * 0.8)) / 6);
    return `M${x} ${y}q${length / 2} ${luck(3) > 0.5 ? 2 : -2} ${length} 0t${length} 0`;
  });
}

function plank(width: number, height: number, index: number): SvgMarkup {
  const [inset, middle] = [8 + (index % 2) * 1.5, height / 2];
  const nails = circlePath(inset, middle, 2.7) + circlePath(width - inset, middle, 2.7);
  const knotX = Math.round(width * (0.62 + noise(index, 9) * 0.2));
  const knot = `M${knotX} ${middle}q9-7 20 0q-9 6-20 0m7 0h6`;
  const outline = roughPath(width, height, { step: 36, depth: 0.9, seed: index + 1 });
  return group(
    { transform: `translate(${[0, -1.5, 1.5][index % 3]} ${index * height})` },
    edged(outline, index % 2 ? "#502C14" : WOOD, SOOT, 1.8),
    stroked(`${grain(width, height, index)}M4 2.8H${width - 4}`, "#77481F", 0.9),
    stroked(grain(width, height, index + 20) + (index === 0 ? knot : ""), "#3D200D", 0.9),
    edged(nails, BRASS, SOOT, 1),
  );
}

const planks: Painter = (width, height) => {
  const count = Math.max(1, Math.round(height / PLANK_HEIGHT));
  return [
    shadow(boxPath(0, 0, width + 2, height), 5),
    filled(insetBox(width, height, 3), SOOT),
    repeat(count, (index) => plank(width, height / count, index)),
  ].join("");
};

function ticket(drop: number): Painter {
  return (width, height, fill) => {
    const outline = ticketPath(width, height, Math.min(5.5, height / 6), 0.7);
    return (drop > 0 ? shadow(outline, drop) : "") + edged(outline, fill, INK, 1.4);
  };
}

const slip: Painter = (width, height, fill) => {
  const outline = ticketPath(width, height, 4, 0.5);
  return filled(outline, TAN, { transform: "translate(0 2)" }) + edged(outline, fill, "#A67C44", 1);
};

const saddleLeather: Painter = (width, height, fill) =>
  edged(insetBox(width, height, 0.7, 6), fill, SOOT, 1.4) +
  stroked(insetBox(width, height, 3, 4), "#522810", 3.2) +
  stitches(insetBox(width, height, 4, 3), GILT);

const paintedSign: Painter = (width, height, fill) => {
  const outline = ticketPath(width, height, 5.5, 0.7);
  const stars = [19, width - 19].map((x) => starPath([x, height / 2], 5.5)).join("");
  return [
    edged(ticketPath(width, height + 3.5, 5.5, 0.7), SOOT, SOOT, 1.4),
    edged(outline, BRASS, SOOT, 1.4),
    edged(ticketPath(width, height, 5.5, 3.8), fill, SOOT, 0.8),
    width >= STARRED_SIGN_WIDTH ? filled(stars, GILT) : "",
  ].join("");
};

const redTicket: Painter = (width, height, fill) =>
  edged(ticketPath(width, height, 5.5, 0.7), fill, OXBLOOD, 1.4) +
  stitches(ticketPath(width, height, 5.5, 4), CREAM);

const telegram: Painter = (width, height, fill) => {
  const borders = `M9 4H${width - 9}M9 ${height - 4}H${width - 9}`;
  const morse = { "stroke-dasharray": "8 4 .1 4 .1 4" };
  return ticket(3)(width, height, fill) + stroked(borders, RED, 1.6, morse);
};

const PAINTERS: Record<FrameKind, Painter> = {
  bar: tornSheet,
  panel: handbill,
  turn: planks,
  tab: ticket(3),
  row: slip,
  chosen: saddleLeather,
  chip: ticket(3),
  button: ticket(0),
  primary: paintedSign,
  danger: redTicket,
  control: ticket(3),
  badge: ticket(0),
  notice: telegram,
};

export function frame(kind: FrameKind, width: number, height: number): SvgMarkup {
  return PAINTERS[kind](width, height, INKS[kind].fill);
}
