import { boxPath, circlePath, filled, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { APPLE, CORAL, CREAM, NAVY, SUN, TEAL, WHITE } from "../palette";
import { gloss, puffPath, sprout } from "../shapes";
import { FINE, panes } from "./fittings";
import { dab, pool, type Toy } from "./toys";

/** What floats in open water. */

function afloat(half: number, height: number, ...parts: SvgMarkup[]): Toy {
  const wake = stroked(`M${3 - half} 0q3 2.5 7 1.5M${half - 3} 0q-3 2.5-7 1.5`, WHITE, 1.4);
  return { width: 2 * half + 2, height, parts: [pool(half, WHITE, 0.45), ...parts, wake] };
}

function portholes(y: number): SvgMarkup {
  return filled([-10, 0, 10].map((x) => circlePath(x, y, 2.1)).join(""), WHITE, FINE);
}

export const BATH_TOYS = {
  yacht: afloat(
    32,
    58,
    filled("M0-13v-43l10 3.2-10 3.2", TEAL),
    filled("M3-17v-30Q21-37 23-17Z", WHITE),
    sprout([11.5, -21], 0.55, 1),
    filled("M-3.5-17v-25Q-17-33-20-17Z", SUN),
    filled("M-25-13h50q2.5 0 1.5 2.5Q23 0 13 0h-26q-10 0-13.5-10.5Q-27.5-13-25-13Z", CORAL),
    portholes(-6.5),
  ),
  tug: afloat(
    30,
    54,
    dab(puffPath([-9, -43], 4.2, 3.4, 6) + puffPath([-19, -48], 5.4, 4.2, 6), WHITE, 0.9),
    filled(boxPath(-8, -37, 8, 12, 2), SUN),
    filled(boxPath(-13, -26, 26, 15, 2.5), CREAM),
    filled(boxPath(-15.5, -29, 31, 4.5, 2.2), TEAL),
    panes([-6, 5], -19, 6),
    filled("M-22-12H8l15-4q3-.5 2.5 2.5Q23 0 12 0h-24q-10 0-12-9.5Q-24.5-12-22-12Z", APPLE),
    portholes(-6),
  ),
  duck: afloat(
    25,
    37,
    filled("M15-27q6 1 8-.5 0 6-9 6Z", CORAL),
    filled(
      "M-19-19q6 4 13 2.5l6-1.5A10 10 0 1 1 13-17.5C21-10 17 0 6 0H-6C-17 0-21-10-19-19Z",
      SUN,
    ),
    filled("M-10-11q6 1.5 13-1 2 7-5 7.5-6 0-8-6.5Z", "#FFB92E", FINE),
    dab(circlePath(10, -27.5, 1.6), NAVY),
    gloss("M0-27q1-4 4.5-5", 1.8, 0.8),
  ),
  whale: afloat(
    32,
    44,
    stroked("M-9-27v-7q-1-7-8-4M-9-34q1-9 8-5", WHITE, 2.4),
    filled(
      "M-25 0C-30-17-20-25-8-25 6-25 9-11 16-11q4 0 4-6-6-2-6-8 6 0 8 3 3-4 8-3 0 6-5 8Q26-3 17 0Z",
      "#B7A2FA",
    ),
    filled("M-26-7q11 4 19 0 3 3 3 7h-21Z", CREAM, FINE),
    dab(circlePath(-11, -13, 1.7), NAVY),
    gloss("M-21-16q2.5-4.5 8-5.5", 1.8, 0.7),
  ),
};
