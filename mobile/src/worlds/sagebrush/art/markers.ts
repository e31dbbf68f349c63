import type { Category } from "@elseway/shared";
import { pinSprites } from "../../../../art/figures";
import type { RequiredSprite, Sprite } from "../../../../art/types";
import type { Point } from "../../arrowShapes";
import { circlePath, filled, group, spokesPath, starPath, stroked, ticketPath } from "../../svg";
import type { SvgMarkup } from "../../types";
import { icon } from "../icons";
import { INKS } from "../inks";
import { BRASS, CREAM, GILT, INK, OXBLOOD, RED, SEPIA, SOOT, STAIN, TAN, WOOD } from "../palette";

const CENTRE: Point = [0, 0];
const OUTLINED = { stroke: INK, "stroke-width": 1.4, "stroke-linejoin": "round" };

/** A pocket compass 60 across, centred on 0,0, whose needle points up. */
export function compass(): SvgMarkup {
  const needle = "M0-21 13.5 15 0 8.5-13.5 15Z";
  return [
    filled(circlePath(1, 3, 30), SOOT, { "fill-opacity": 0.3 }),
    filled(circlePath(0, 0, 29), BRASS, { ...OUTLINED, "stroke-width": 2 }),
    stroked("M-25.5 4A25.8 25.8 0 0 1 4-25.5", GILT, 3.4),
    stroked(spokesPath(CENTRE, 23, 28.5, 16), INK, 1),
    filled(circlePath(0, 0, 22.5), CREAM, OUTLINED),
    stroked(spokesPath(CENTRE, 19, 21, 32), SEPIA, 0.5),
    filled(starPath(CENTRE, 18, 5.5, 8), TAN, { "fill-opacity": 0.55 }),
    filled(needle, "#C9281C"),
    filled("M0-21 13.5 15 0 8.5Z", OXBLOOD),
    stroked(needle, INK, 1.3),
  ].join("");
}

function puck(): Sprite {
  const ring = circlePath(0, 0, 40);
  const markup = group(
    { transform: "translate(42 42)" },
    filled(ring, RED, { "fill-opacity": 0.12 }),
    stroked(ring, RED, 1.6, { "stroke-dasharray": "4 4.38" }),
    compass(),
  );
  return { width: 84, height: 84, markup };
}

function pin(category: Category): Sprite {
  const picture =
    category === "other" ? filled(starPath([12, 12.5], 9), INK) : icon(category, INKS.chip);
  const markup = [
    filled(circlePath(19.5, 20, 16), SOOT, { "fill-opacity": 0.25 }),
    filled("M11 31h14l-7 12Z", INK),
    filled(circlePath(18, 18, 16), category === "other" ? BRASS : RED, OUTLINED),
    filled(circlePath(18, 18, 12.8), CREAM, { stroke: INK, "stroke-width": 0.7 }),
    group({ transform: "translate(9 8.8) scale(.75)" }, picture),
  ];
  return { width: 36, height: 44, markup: markup.join("") };
}

/** X marks the spot, on a claim flag planted in a cairn. */
function destination(): Sprite {
  const flag = "M34 8q8-4 15-.5T65 7l-6 11 6 11q-9 4-16 .5T34 30Z";
  const cairn = "M22 64q0-7 6-7 1-5 6-5t6 5q6 0 6 7Z";
  const markup = [
    stroked(`${flag}${cairn}M34 5V60`, CREAM, 5.5),
    filled(flag, RED, OUTLINED),
    stroked("M41 13.5l10 10m0-10-10 10", CREAM, 3),
    stroked("M34 6V56", INK, 3.2),
    filled(circlePath(34, 5, 3), BRASS, OUTLINED),
    filled(cairn, TAN, OUTLINED),
    stroked("M28 57q5 0 6 7 1-7 6-7", INK, 1),
  ];
  return { width: 68, height: 67, markup: markup.join("") };
}

function plate(): Sprite {
  const outline = ticketPath(44, 26, 3.5, 0.8);
  return {
    width: 44,
    height: 26,
    markup: filled(outline, CREAM, OUTLINED),
    stretch: { x: 10, y: 5 },
  };
}

/** A town's name is on timber, so that it is never taken for a route's paper ticket. */
function townSign(): Sprite {
  const markup = [
    filled("M1 1H51l-2 8 2 2-1.5 7L51 25H1l2-7-2-2 1.5-8Z", WOOD, { ...OUTLINED, stroke: SOOT }),
    stroked("M5 3.5H47M5 22.5H47", STAIN, 1),
    filled(circlePath(7, 13, 1.6) + circlePath(45, 13, 1.6), BRASS),
  ];
  return { width: 52, height: 26, markup: markup.join(""), stretch: { x: 13, y: 4 } };
}

export const MARKERS: Record<RequiredSprite | "town-sign", Sprite> = {
  puck: puck(),
  destination: destination(),
  plate: plate(),
  "town-sign": townSign(),
  "route-mark": { width: 14, height: 14, markup: filled("M1 1l12 6-12 6 3.5-6Z", CREAM) },
  ...pinSprites(pin),
};
