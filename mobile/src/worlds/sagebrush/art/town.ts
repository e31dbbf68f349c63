import { type Figure } from "../../../../art/figures";
import { boxPath, circlePath, filled, repeat, starPath, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { BRASS, BUFF, CREAM, INK, RUST, WOOD } from "../palette";
import { finePen, groundShadow, pen, ruled, tint } from "./engraving";
import { DUSTY_BLUE, PINE_BOARD, SHINGLE } from "./tints";

/** Main street: false fronts and public buildings. */

function windows(x: number, y: number, count: number, step: number, height = 5.5): SvgMarkup {
  return tint(repeat(count, (pane) => boxPath(x + pane * step, y, 4, height, 0.6)));
}

/** The shaded side wall behind a front whose right edge is at `x`. */
function flank(x: number, height: number): SvgMarkup {
  return groundShadow(-8, x + 14) + ruled(`M${x} 0V${-height}l9 4V-2.5Z`, SHINGLE, "battens");
}

function signboard(x: number, y: number, width: number): SvgMarkup {
  const letters = { "stroke-dasharray": "2 1 1.5 1 2.5 1", "stroke-linecap": "butt" };
  return (
    filled(boxPath(x, y, width, 6), CREAM, { "stroke-width": 0.9 }) +
    stroked(`M${x + 2.5} ${y + 3}h${width - 5}`, INK, 2.2, letters)
  );
}

function awning(y: number, stripe: string): SvgMarkup {
  const cloth = `M-18 ${y}h28l3 6h-34Z`;
  const stripes = repeat(
    4,
    (band) => `M${-18 + band * 8} ${y}h4L${-16.1 + band * 9.7} ${y + 6}h-4.9Z`,
  );
  return tint(cloth, CREAM) + tint(stripes, stripe) + pen(`${cloth}M-20 ${y + 6}V0M12 ${y + 6}V0`);
}

function balcony(x: number, y: number, width: number): SvgMarkup {
  const posts = `M${x + 1} ${y + 4}V0M${x + width - 1} ${y + 4}V0`;
  return ruled(boxPath(x, y, width, 4), CREAM, "battens") + pen(posts);
}

function columns(x: number, count: number, height: number): SvgMarkup {
  const shafts = repeat(count, (column) => boxPath(x + column * 7, -height - 2, 3.5, height));
  const span = count * 7 - 3.5;
  return (
    tint(boxPath(x, -height - 2, span, height), WOOD) +
    filled(shafts, CREAM, { "stroke-width": 0.8 }) +
    filled(boxPath(x - 2.5, -2.5, span + 5, 2.5), CREAM)
  );
}

export const TOWN = {
  saloon: {
    width: 50,
    height: 44,
    parts: [
      flank(10, 29),
      ruled("M-18 0V-37h7q7-9 14 0h7V0Z", RUST, "boards"),
      signboard(-14, -35, 20),
      windows(-14.5, -26, 3, 8.5),
      balcony(-21, -19, 34),
      tint(boxPath(-8.5, -12.5, 9, 12.5)),
      tint("M-8-10q2 0 3.6 2v4.5H-8ZM0-10q-2 0-3.6 2v4.5H0Z", CREAM),
      filled(boxPath(-15.5, -11, 4.5, 6) + boxPath(3, -11, 4.5, 6), BRASS, { "stroke-width": 0.8 }),
    ],
  },
  store: {
    width: 50,
    height: 36,
    parts: [
      flank(10, 23),
      ruled("M-18 0V-28h4v-3h5v-3H1v3h5v3h4V0Z", PINE_BOARD, "boards"),
      signboard(-14, -27, 20),
      tint(boxPath(-7, -10, 6, 10)),
      filled(boxPath(-15.5, -9, 6, 5.5) + boxPath(1.5, -9, 6, 5.5), CREAM, { "stroke-width": 0.8 }),
      awning(-18, "#5F8578"),
      ruled("M14 1q-1.5-4 0-8h5q1.5 4 0 8Z", PINE_BOARD, "boards"),
    ],
  },
  barber: {
    width: 50,
    height: 38,
    parts: [
      flank(10, 22),
      ruled("M-18 0V-29L-4-36l14 7V0Z", CREAM, "boards"),
      signboard(-12, -28, 16),
      tint(boxPath(-15, -10, 6, 10) + boxPath(-5, -9.5, 5.5, 6) + boxPath(1.5, -9.5, 5.5, 6)),
      awning(-18.5, RUST),
    ],
  },
  marshal: {
    width: 48,
    height: 32,
    parts: [
      flank(9, 21),
      ruled("M-17 0V-28H9V0Z", DUSTY_BLUE, "boards"),
      filled(boxPath(-19, -30, 30, 2.5), CREAM),
      filled(starPath([-4, -21], 5.4), BRASS, { "stroke-width": 0.8 }),
      filled("M-17-15H9l3 4h-32Z", SHINGLE),
      tint(boxPath(-14, -9, 6, 9)),
      ruled(boxPath(-4, -8.5, 9, 5), CREAM, "battens"),
      pen("M-19-11V0M11-11V0"),
    ],
  },
  hotel: {
    width: 52,
    height: 48,
    parts: [
      flank(11, 37),
      ruled("M-19 0V-39H11V0Z", BUFF, "boards"),
      filled("M-21-37l3-6H10l3 6Z", DUSTY_BLUE),
      signboard(-13, -46, 18),
      windows(-16.5, -34, 4, 7, 5),
      windows(-16.5, -25, 4, 7, 6),
      balcony(-22, -18, 36),
      windows(-15.5, -10, 2, 19),
      tint("M-8 0V-7a4 4 0 0 1 8 0V0Z"),
    ],
  },
  bank: {
    width: 52,
    height: 34,
    parts: [
      flank(11, 23),
      filled(boxPath(-19, -22, 30, 22), BUFF),
      columns(-16.25, 4, 16),
      filled("M-21-22-4-32l17 10v3.5h-34Z", CREAM),
      finePen("M-21-22h34"),
      filled(circlePath(-4, -26, 2.2), BRASS, { "stroke-width": 0.8 }),
    ],
  },
  schoolhouse: {
    width: 52,
    height: 46,
    parts: [
      groundShadow(-8, 25),
      ruled("M2 0V-15H20V-2Z", PINE_BOARD, "boards"),
      ruled("M-9-27H11l11 12H2Z", DUSTY_BLUE, "hatch"),
      filled(boxPath(-13, -35, 8, 12), CREAM),
      filled("M-15-35l6-9 6 9Z", RUST),
      tint("M-11.5-28.5q1-1 1-3a1.5 1.5 0 0 1 3 0q0 2 1 3Z"),
      ruled("M-20 0V-15L-9-26 2-15V0Z", CREAM, "boards"),
      tint(`M-12 0V-8a3 3 0 0 1 6 0V0Z${circlePath(-9, -17, 2)}`),
      windows(5.5, -11.5, 2, 7),
    ],
  },
  courthouse: {
    width: 64,
    height: 52,
    parts: [
      groundShadow(-10, 31),
      filled(boxPath(-6, -39, 12, 14), CREAM),
      filled("M-7.5-39q0-8 7.5-8t7.5 8ZM0-47v-3.5", DUSTY_BLUE),
      finePen(`${circlePath(0, -34.5, 2.8)}M0-36v1.5h1.5`),
      ruled(boxPath(-25, -21, 50, 21), RUST, "boards"),
      ruled("M-27-21l4-6h46l4 6Z", SHINGLE, "battens"),
      tint(
        repeat(4, (pane) => boxPath(pane % 2 ? 17 : -21, pane < 2 ? -18 : -9.5, 4, 5.5)),
        CREAM,
      ),
      columns(-12.25, 4, 17),
      filled("M-15-21 0-30l15 9v2.5h-30Z", CREAM),
    ],
  },
} satisfies Record<string, Figure>;
