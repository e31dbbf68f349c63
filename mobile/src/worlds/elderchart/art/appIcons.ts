import {
  boxPath,
  circlePath,
  filled,
  group,
  repeat,
  spokesPath,
  starPath,
  stroked,
  verticalGradient,
} from "../../svg";
import type { SvgMarkup } from "../../types";
import { polar } from "../../arrowShapes";
import { GOLD, LAPIS, MIDNIGHT, NAVY, OLD_GOLD, VELLUM } from "../palette";
import { compassRose, goldLeaf, LEAF, scallopsPath, sparkPath } from "../tooling";
import { outlined } from "./brush";
import { SERPENT } from "./marvels";
import { DEEP, FOAM, SHOALS } from "./pigments";

const SQUARE = boxPath(0, 0, 100, 100);

export function gildedRose(): SvgMarkup {
  return [
    verticalGradient("leather", "#27498A", LAPIS, MIDNIGHT),
    goldLeaf(100, 100),
    filled(SQUARE, "url(#leather)"),
    stroked(spokesPath([50, 50], 36, 72, 32), GOLD, 0.3, { "stroke-opacity": 0.4 }),
    filled(circlePath(50, 50, 35.5), NAVY, { stroke: LEAF, "stroke-width": 2.2 }),
    filled(
      repeat(4, (corner) => sparkPath(polar([50, 50], 47, 45 + corner * 90), 5)),
      GOLD,
    ),
    compassRose([50, 50], 43),
  ].join("");
}

export function seaSerpent(): SvgMarkup {
  const swell = [SHOALS, "#17506B", DEEP].map((color, row) =>
    filled(`${scallopsPath(-2 - (row % 2) * 9, 75 + row * 8, 18, 7)}V110H-11Z`, color, {
      stroke: row === 1 ? GOLD : FOAM,
      "stroke-width": 1.2,
    }),
  );
  return [
    filled(SQUARE, NAVY),
    filled(starPath([52, 46], 50, 37, 20), GOLD),
    filled(circlePath(52, 46, 36), VELLUM, { stroke: OLD_GOLD }),
    outlined(SERPENT, "translate(80 85) scale(1.12)", 1),
    group({ "stroke-linejoin": "round" }, ...swell),
  ].join("");
}
