import { type Figure } from "../../../../art/figures";
import { boxPath, circlePath, filled, group, placed, repeat, stroked } from "../../svg";
import { CRIMSON, GOLD, IVORY, PALE_GOLD, RUBY } from "../palette";
import { sparkPath } from "../tooling";
import { castShadow, glaze, shade } from "./brush";
import {
  archPath,
  battlement,
  cone,
  door,
  gate,
  litWindows,
  pennant,
  shaft,
  slits,
  timbered,
  turret,
} from "./masonry";
import {
  PLASTER,
  SLATE,
  STONE,
  THATCH,
  TILE,
  TIMBER,
  type Tones,
  VERDIGRIS,
  VERMILION,
} from "./pigments";

function spire(roof: Tones): Figure {
  const parts = [
    castShadow(11),
    pennant(0, -52),
    shaft(13, 25),
    door(0),
    slits(-13, 0),
    filled("M-8.5-25l2 3.5h13l2-3.5Z", STONE),
    placed(0, -25, shaft(17, 10), slits(-2, -3.5, 3.5)),
    placed(0, -35, cone(22, 18, roof)),
  ];
  return { width: 26, height: 61, parts };
}

const beacon: Figure = {
  width: 30,
  height: 55,
  parts: [
    castShadow(13),
    filled("M-5-37c-4-5 0-8 0-11l2.5 2.5Q-2-51 2-53.5c-.5 5 7 8 3 16.5Z", VERMILION, {
      "stroke-width": 0.8,
    }),
    glaze("M-2-38q-2-4 2-8.5Q5-41 2-38Z", PALE_GOLD),
    shaft(16, 31, STONE),
    placed(0, -30, battlement(21, 9, 3), shade("M6.3 0v-9h4.2v9Z")),
    filled("M-3.5-30h7v15L0-18l-3.5 3Z", CRIMSON, { "stroke-width": 0.8 }),
    glaze(sparkPath([0, -24], 2.8), GOLD),
    door(0),
  ],
};

const stargazer: Figure = {
  width: 36,
  height: 62,
  parts: [
    castShadow(12),
    filled("M5-13l9-7H5Z", STONE),
    placed(10, -20, turret(8, 11, 12, TILE)),
    placed(-2, 0, shaft(14, 34), door(0), slits(-14, -2), litWindows(-24, 0)),
    placed(-2, -34, cone(22, 21, ["#9A78C8", "#6C489F", "#4A2E78"])),
    filled(sparkPath([-2, -56], 5), GOLD, { "stroke-width": 0.7 }),
  ],
};

const windmill: Figure = {
  width: 44,
  height: 52,
  parts: [
    castShadow(14),
    filled("M-11 0-7-28H7L11 0Z", PLASTER),
    shade("M4 0 2.5-28H7L11 0Z"),
    door(0),
    placed(0, -28, cone(19, 13, TILE)),
    repeat(4, (sail) =>
      group(
        { transform: `translate(0 -29) rotate(${35 + sail * 90})` },
        filled("M0 0V-22h6.5V-6H0", IVORY, { "stroke-width": 1 }),
        stroked("M0-10h6M0-14h6M0-18h6", TIMBER, 0.7),
      ),
    ),
    filled(circlePath(0, -29, 2), GOLD),
  ],
};

const guildhall: Figure = {
  width: 56,
  height: 54,
  parts: [
    castShadow(26),
    placed(5, -24, shaft(10, 15), placed(0, -15, cone(15, 13, VERDIGRIS))),
    filled(`${circlePath(5, -33.5, 2.9)}M5-35.3v1.8h1.5`, GOLD, { "stroke-width": 0.7 }),
    placed(
      -6,
      0,
      timbered({ gable: 17, length: 28, eaves: 16, rise: 13 }, TILE),
      door(-8.5, 7, 11),
      glaze(repeat(4, (bay) => archPath(4.4 + bay * 6.4, 0, 4.2, 10))),
    ),
  ],
};

function rotunda([light, plain, dark]: Tones): Figure {
  const dome = "M-12-22C-15-33-4-35 0-41 4-35 15-33 12-22Z";
  const parts = [
    castShadow(23),
    battlement(41, 15, 6),
    slits(-3.5, -16, 16),
    shaft(22, 22),
    door(0, 7, 10),
    slits(-13, -6, 0, 6),
    glaze(dome, plain),
    glaze("M5-22Q7-32 0-41C4-35 15-33 12-22Z", dark),
    stroked("M-8.5-25q-.5-6 5-9.5", light, 1.8),
    filled(dome, "none"),
    filled(boxPath(-13, -23, 26, 2.8, 1) + circlePath(0, -42, 1.8), GOLD, { "stroke-width": 0.9 }),
  ];
  return { width: 50, height: 45, parts };
}

function castle(roof: Tones): Figure {
  const parts = [
    castShadow(28),
    pennant(0, -55),
    turret(15, 38, 18, roof),
    battlement(30, 22, 5),
    gate(10, 13),
    ...[-19, 19].map((x) =>
      placed(x, 0, pennant(0, -42, RUBY), turret(11, 28, 15, roof), slits(-6, 0)),
    ),
  ];
  return { width: 60, height: 64, parts };
}

const citadel: Figure = {
  width: 62,
  height: 64,
  parts: [
    castShadow(29),
    placed(11, 0, pennant(0, -55, RUBY), turret(11, 41, 15, SLATE)),
    placed(-6, -36, cone(20, 14, SLATE)),
    placed(-6, 0, battlement(23, 39, 4), litWindows(-25, -5.5, 0, 5.5)),
    battlement(40, 18, 6),
    gate(10, 12),
    ...[-21, 21].map((x) => placed(x, 0, turret(11, 21, 13, SLATE))),
  ],
};

export const LANDMARKS = {
  "red-spire": spire(TILE),
  "green-spire": spire(VERDIGRIS),
  beacon,
  stargazer,
  windmill,
  guildhall,
  rotunda: rotunda(THATCH),
  castle: castle(TILE),
  citadel,
};
