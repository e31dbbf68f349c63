import { type Figure } from "../../../../art/figures";
import { boxPath, circlePath, filled, repeat, spokesPath, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { BRASS, BUFF, CREAM, INK, RED } from "../palette";
import { finePen, hatching, pen, ruled, tint } from "./engraving";
import { WATER_INK } from "./tints";

function wake(crests: number): SvgMarkup {
  const row = (count: number, y: number): string =>
    `M${-count * 4} ${y}${"q4 3 8 0".repeat(count)}`;
  return stroked(row(crests, -4) + row(crests - 4, 1), WATER_INK, 0.9);
}

export const STEAMER: Figure = {
  width: 96,
  height: 66,
  parts: [
    filled(
      "M-10-53a4 4 0 0 1 2-7 6 6 0 0 1 11-1 4.5 4.5 0 0 1 6 6q-3 4-8 2-5 3-11 0ZM17-57a3 3 0 0 1 3-4 3.5 3.5 0 0 1 6.5 1q2 4-9.5 3Z",
      CREAM,
      { "stroke-width": 0.9 },
    ),
    tint("M-20-30v-17l-2-4h8l-2 4v17ZM-12-30v-15l-2-4h8l-2 4v15Z"),
    stroked("M-20-43h4M-12-41h4", BRASS, 1.2, { "stroke-linecap": "butt" }),
    filled(boxPath(-2, -38, 11, 7) + boxPath(-24, -31, 40, 9) + boxPath(-30, -22, 52, 11), CREAM),
    tint(repeat(6, (pane) => boxPath(-20.5 + pane * 6, -28.5, 3, 4)) + boxPath(0.5, -36, 6, 3)),
    tint(repeat(8, (pane) => boxPath(-27 + pane * 6, -19.5, 3, 5, 1.2))),
    ruled(boxPath(-35, -14, 58, 3), CREAM, "battens"),
    pen("M-4-38h15M-27-31h46M-33-22h56"),
    filled("M-39-12V-29l9 3-9 3", RED, { "stroke-width": 0.9 }),
    filled("M-43-12q10 1.5 20 1.5H32V-4H-34Z", INK),
    filled(circlePath(29, -15, 12), RED),
    finePen(spokesPath([29, -15], 2, 11, 12) + circlePath(29, -15, 7.5), CREAM),
    wake(11),
  ],
};

export const SCHOONER: Figure = {
  width: 80,
  height: 62,
  parts: [
    pen("M-8-11V-54M12-11V-60M-24-12l-14-5"),
    filled("M-10-49Q-19-30-35-18l23 1q4-14 2-32Z", BUFF),
    filled("M-6-43 8-50q4 16 2 33H-6ZM14-47l14-8q7 18 6 38H14Z", CREAM),
    hatching("M8-50q4 16 2 33H4q4-14 4-33ZM28-55q7 18 6 38h-8q4-18 2-38Z"),
    filled("M12-60l-9 2.5 9 2.5Z", RED, { "stroke-width": 0.9 }),
    filled("M-28-14q24 4 58 0l-4 10H-20Z", INK),
    finePen("M-22-10.5q22 3 48 0", BRASS),
    wake(9),
  ],
};
