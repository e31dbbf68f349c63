import { type Figure } from "../../../../art/figures";
import { type Point, polar } from "../../arrowShapes";
import { boxPath, circlePath, filled, polygonPath, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { BUFF, CREAM, INK, RUST, TAN, WOOD } from "../palette";
import { finePen, groundShadow, hatching, pen, ruled, tint, wheel } from "./engraving";
import { DUSTY_BLUE, PINE_BOARD, SHINGLE } from "./tints";

/** Homes, and what stands about a ranch or a camp. */

/** Two legs that lean together, cross-braced in bays. The spreads are half-widths. */
function trestle(height: number, footSpread: number, topSpread: number, bays: number): SvgMarkup {
  const joint = (level: number, side: number): string =>
    `${side * (footSpread + ((topSpread - footSpread) * level) / bays)} ${(-height * level) / bays}`;
  const braces = repeat(
    bays,
    (bay) => `M${joint(bay, -1)}L${joint(bay + 1, 1)}L${joint(bay + 1, -1)}L${joint(bay, 1)}`,
  );
  const legs = `M${joint(0, -1)}L${joint(bays, -1)}M${joint(0, 1)}L${joint(bays, 1)}`;
  return groundShadow(-4, footSpread + 7) + finePen(braces) + pen(legs);
}

function windmill(): Figure {
  const hub: Point = [0, -35];
  const blades = repeat(12, (blade) =>
    polygonPath([
      polar(hub, 3, blade * 30 + 10),
      polar(hub, 11, blade * 30),
      polar(hub, 11, blade * 30 + 21),
    ]),
  );
  const parts = [
    trestle(32, 7, 1.5, 3),
    filled("M0-35H12l6-4.5v9L12-35", RUST),
    filled(blades, CREAM, { "stroke-width": 0.8 }),
    tint(circlePath(...hub, 2.4)),
  ];
  return { width: 40, height: 48, parts };
}

function blockhouse(x: number): SvgMarkup {
  return [
    ruled(boxPath(x - 5, -17, 10, 17), SHINGLE, "boards"),
    ruled(boxPath(x - 7, -26, 14, 9), PINE_BOARD, "boards"),
    filled(`M${x - 9} -26l9-7 9 7Z`, WOOD),
    tint(boxPath(x - 2.5, -23, 5, 3)),
  ].join("");
}

export const RANCH = {
  cabin: {
    width: 46,
    height: 32,
    parts: [
      groundShadow(-6, 22),
      ruled("M1 0V-11H16V-2Z", SHINGLE, "boards"),
      ruled(boxPath(4, -25, 4.5, 8), BUFF, "boards"),
      ruled("M-8-21H8l10 10H1Z", RUST, "hatch"),
      ruled("M-17 0V-11l9-10 9 10V0Z", PINE_BOARD, "boards"),
      pen("M-19-9-8-21"),
      tint(boxPath(-10.5, -9, 5, 9)),
      tint(boxPath(6, -8.5, 5, 3.5), CREAM),
      finePen("M6.5-27q0-3 4-2.5t5-1.5"),
    ],
  },
  homestead: {
    width: 48,
    height: 30,
    parts: [
      groundShadow(-6, 23),
      filled(boxPath(-11, -28, 4, 6), RUST),
      ruled("M9 0V-14l4-10 5 9V-2Z", TAN, "boards"),
      ruled(boxPath(-17, -14, 26, 14), CREAM, "boards"),
      ruled("M-13-24H13L9-15l1 4h-30l3-4Z", DUSTY_BLUE, "battens"),
      tint(boxPath(-6.5, -9, 5, 9) + boxPath(-14, -8.5, 4, 4.5) + boxPath(2, -8.5, 4, 4.5)),
      pen("M-19-11V0H9"),
    ],
  },
  adobe: {
    width: 46,
    height: 26,
    parts: [
      groundShadow(-6, 22),
      ruled("M-1-13v-10l6 2v8ZM10 0v-14l6 2.5V-2Z", TAN, "hatch"),
      filled("M-17 0l.6-22q0-2 2-2H-2q2 0 2 2v8h9q2 0 2 2V0Z", "#EDC99A"),
      tint(`M-12 0V-7a3 3 0 0 1 6 0V0Z${boxPath(-10.5, -18, 4, 4)}${boxPath(1, -8, 5, 4)}`),
      tint(
        repeat(
          4,
          (beam) =>
            circlePath(-13.5 + beam * 3.6, -21, 0.8) + circlePath(-2.5 + beam * 3.6, -11, 0.8),
        ),
      ),
    ],
  },
  barn: {
    width: 56,
    height: 34,
    parts: [
      groundShadow(-6, 27),
      ruled("M6 0V-15H21V-2.5Z", "#7E4426", "battens"),
      ruled("M-8-31H7l11 6 5 10H6Z", TAN, "hatch"),
      ruled("M-22 0V-15l4-10 10-6 10 6 4 10V0Z", RUST, "battens"),
      tint(boxPath(-15, -13, 14, 13) + boxPath(-10.5, -24, 5, 6), WOOD),
      finePen("M-15-13h14V-.8h-14ZM-15-13-1-.8M-1-13-15-.8M-10.5-24h5v6h-5Z", CREAM),
    ],
  },
  wagon: {
    width: 46,
    height: 28,
    parts: [
      groundShadow(-12, 20),
      filled("M-14-12q-5-6-3-14 5 3 10 1.5 6 1.5 12 0 5 1.5 10-1.5 2 8-3 14Z", CREAM),
      hatching("M5-24.5q5 1.5 10-1.5 2 8-3 14H4Z"),
      finePen("M-7-24.5-6-12M5-24.5 4-12"),
      filled("M-15-12h28l-1 6h-26ZM12-7l9 4", DUSTY_BLUE),
      wheel(-9, -5, 5.5, BUFF),
      wheel(7, -4, 4.5, BUFF),
    ],
  },
  horse: {
    width: 44,
    height: 32,
    parts: [
      groundShadow(-6, 20),
      stroked("M-3-11l2 5-.5 5M8-11l-1 5-1.5 5", INK, 2),
      tint("M10-19q7 0 7 13-4-2-5-10ZM-13-28q8 0 11 9h-4Z"),
      filled(
        "M-19.5-19.5-14-27l.5-3 2 3q5 2 7.5 8 5 1 9-.3 7-1 7 4.3l-.5 4 1.5 4-.5 7H10l.3-6-3.3-4.5q-5 2-10 .5l-.8 10h-2.6v-10q-2.6-2-2.6-6.5l-3-4.5-5 3.5Z",
        RUST,
      ),
      filled("M-2.5-20q3.5 2 7-.5V-14h-7Z", CREAM, { "stroke-width": 0.8 }),
      finePen("M-16.5-20q7 5 14 0M1-18v7M-14.2-24h.2"),
    ],
  },
  tent: {
    width: 44,
    height: 24,
    parts: [
      groundShadow(-6, 21),
      ruled("M-7-19 7-18 17-2 4 0Z", BUFF, "hatch"),
      filled("M-18 0-7-19 4 0ZM-7-19v-3", CREAM),
      tint("M-11 0q3-5 4-13 1 8 4 13Z"),
    ],
  },
  "water-tower": {
    width: 34,
    height: 46,
    parts: [
      trestle(20, 9, 6.5, 2),
      ruled(boxPath(-9.5, -35, 19, 15), PINE_BOARD, "battens"),
      hatching(boxPath(3, -35, 6.5, 15)),
      pen("M-12-20h24M-9.5-23l-5.5 5"),
      finePen("M-9.5-30.5h19M-9.5-25h19"),
      filled("M-12-35 0-44l12 9Z", RUST),
    ],
  },
  windmill: windmill(),
  fort: {
    width: 68,
    height: 44,
    parts: [
      groundShadow(-10, 33),
      filled("M0-14V-42l13 4-13 4", DUSTY_BLUE),
      ruled(`M-18 0V-15${"l2-3.5 2 3.5".repeat(9)}V0Z`, PINE_BOARD, "battens"),
      tint("M-5.5 0V-8q5.5-6 11 0V0Z"),
      blockhouse(-21),
      blockhouse(21),
    ],
  },
} satisfies Record<string, Figure>;
