import { type Figure } from "../../../../art/figures";
import { boxPath, circlePath, filled, placed, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { CRIMSON, GOLD, INK, IVORY } from "../palette";
import { castShadow, glaze, shade } from "./brush";
import {
  beams,
  chimney,
  door,
  litWindows,
  pennant,
  shaft,
  slits,
  timbered,
  turret,
} from "./masonry";
import { PLASTER, SLATE, STONE, THATCH, TILE, TIMBER, type Tones, VERDIGRIS } from "./pigments";

function cottage(roof: Tones): Figure {
  const house = [
    chimney(11, -32),
    timbered({ gable: 17, length: 20, eaves: 13, rise: 14 }, roof),
    door(-8.5),
    beams("M-14-13V0M-3-13V0"),
    slits(-3.5, 4.5, 10, 15.5),
  ];
  return { width: 48, height: 35, parts: [castShadow(22), placed(-2, 0, ...house)] };
}

const croft: Figure = {
  width: 44,
  height: 33,
  parts: [
    castShadow(20),
    chimney(8, -30),
    shaft(30, 13),
    door(-1),
    litWindows(-3, -9, 8),
    filled("M-19-11C-17-18-15-26-9-26H9c6 0 8 8 10 15Q11-9 4-11q-5-4.5-10 0-6 2-13 0Z", THATCH[1]),
    stroked(
      "M-11-20l-2 6M-6-20l-.7 4M5-20l.6 5M10-20l1.6 7M14-18l1.5 5M-12-22.5H12",
      THATCH[2],
      0.9,
    ),
    stroked("M-9-24.4H8", THATCH[0], 1.2),
  ],
};

/** Its upper floor juts out over the street. */
function townhouse([, plain, dark]: Tones): Figure {
  const parts = [
    castShadow(15),
    chimney(8, -38),
    shaft(19, 11, STONE),
    door(-3.5),
    slits(-3, 4),
    filled("M-12-11V-24L0-37l12 13v13Z", PLASTER),
    shade("M7-11v-18l5 5v13Z"),
    beams("M-12-23h24M0-23v12M-12-14h24M0-36v13M-6-29l6 6 6-6"),
    litWindows(-15.5, -6, 6),
    filled("M0-42 15.5-24 12-21 0-34.5Z", dark),
    filled("M0-42-15.5-24-12-21 0-34.5Z", plain),
  ];
  return { width: 34, height: 44, parts };
}

function steppedGable(eaves: number, color: string): SvgMarkup {
  const steps = `${"h2.6v-3.6".repeat(3)}h3.4${"v3.6h2.6".repeat(3)}`;
  return [
    filled(`M-9.5 0V${-eaves}${steps}V0Z`, color),
    shade(boxPath(5.5, -eaves, 4, eaves)),
    glaze(circlePath(0, -eaves - 3, 1.6)),
    litWindows(8 - eaves, -4, 4),
    door(0),
  ].join("");
}

const merchants: Figure = {
  width: 46,
  height: 37,
  parts: [
    castShadow(21),
    placed(9, 0, steppedGable(19, PLASTER)),
    placed(-9, 0, steppedGable(24, "#D4795A")),
  ],
};

const manor: Figure = {
  width: 50,
  height: 43,
  parts: [
    castShadow(23),
    placed(
      -6,
      0,
      timbered({ gable: 15, length: 19, eaves: 14, rise: 12 }, TILE),
      door(-7.5),
      slits(-4, 4.5, 10.5),
    ),
    placed(15, 0, turret(11, 24, 17, SLATE)),
  ],
};

const inn: Figure = {
  width: 56,
  height: 42,
  parts: [
    castShadow(22),
    chimney(10, -39),
    timbered({ gable: 17, length: 20, eaves: 21, rise: 13 }, VERDIGRIS),
    beams("M-17-11H20M7-20v9M13.5-20v9M0-11l7-9M20-11l-6.5-9"),
    litWindows(-13.5, -12, -5),
    litWindows(-3, 5.5, 14.5),
    door(-8.5, 6),
    stroked("M-17-19.5h-9.5", INK, 1.1),
    filled("M-26-18h7v4.5q0 3-3.5 4.5-3.5-1.5-3.5-4.5Z", CRIMSON, { "stroke-width": 0.8 }),
    glaze(circlePath(-22.5, -14.2, 1.5), GOLD),
  ],
};

const stall: Figure = {
  width: 42,
  height: 30,
  parts: [
    castShadow(19),
    filled(boxPath(-14, -18, 28, 12), TIMBER),
    ...[TILE[0], GOLD, "#8DB563", TILE[0]].map((fruit, heap) =>
      filled(circlePath(heap * 6 - 9, -8, 2.8), fruit, { "stroke-width": 0.7 }),
    ),
    filled(boxPath(-15.5, -7.5, 31, 7.5), "#C79A6B"),
    beams("M-8-7v7M0-7v7M8-7v7"),
    repeat(5, (stripe) =>
      filled(
        `M${stripe * 5 - 12.5} -28h5L${stripe * 7 - 10.5} -18a3.5 3.2 0 0 1-7 0Z`,
        stripe % 2 ? IVORY : CRIMSON,
        { "stroke-width": 0.9 },
      ),
    ),
  ],
};

const TENT = "M0-29Q5-20 13-16l2 16h-30l2-16Q-5-20 0-29Z";

const pavilion: Figure = {
  width: 38,
  height: 38,
  parts: [
    castShadow(17),
    pennant(0, -29, CRIMSON),
    glaze(TENT, IVORY),
    glaze("M0-29-9-16l-1.5 16h5.5l1-16ZM0-29 9-16l1.5 16H5L4-16Z", SLATE[1]),
    filled(TENT, "none"),
    glaze("M0-13Q1-5 4.5 0h-9Q-1-5 0-13Z"),
    filled(boxPath(-14, -17, 28, 3.4, 1.5), GOLD),
  ],
};

export const HOUSES = {
  "red-cottage": cottage(TILE),
  "blue-cottage": cottage(SLATE),
  "green-cottage": cottage(VERDIGRIS),
  townhouse: townhouse(TILE),
  croft,
  merchants,
  manor,
  inn,
  stall,
  pavilion,
};
