import { boxPath, circlePath, filled, moved, repeat, starPath, stroked } from "../../svg";
import { APRICOT, CREAM, SUN, WHITE } from "../palette";
import { gloss, puffPath, sprout } from "../shapes";
import {
  awning,
  chimney,
  door,
  FINE,
  GLASS,
  hippedRoof,
  type Paint,
  panes,
  porthole,
  shingled,
  shrub,
  wall,
} from "./fittings";
import { dab, pool, type Toy } from "./toys";

/** Homes and shops. Each shape can be had in any paint. */

export function cottage(paint: Paint): Toy {
  const parts = [
    pool(23),
    wall(-18, 36, 20),
    chimney([9, -40]),
    hippedRoof(22, -18, 18, paint),
    panes([-11, 11], -9.5),
    door(0, paint),
  ];
  return { width: 48, height: 43, parts };
}

export function chalet(paint: Paint): Toy {
  const roof =
    "M-22-17q-1.5-1-1-3l3-9Q-10-37-2-42q2-1 4 0 8 5 18 13l3 9q.5 2-1 3-1 .6-3-.5L0-30-19-17.5q-2 1.1-3 .5Z";
  const parts = [
    pool(22),
    filled("M-17-2.5V-22L0-34l17 12v19.5Q17 0 14.5 0h-29Q-17 0-17-2.5Z", CREAM),
    filled(roof, paint.coat),
    stroked("M-19.5-22 0-34.5 19.5-22", paint.shade, 1.2),
    gloss("M-15-29.5l10-7", 1.8),
    porthole([0, -22], 3.2),
    panes([7.5], -10.5, 8),
    filled(boxPath(2, -7, 11, 3, 1.4), paint.coat, FINE),
    door(-7, paint),
    shrub(-18),
  ];
  return { width: 50, height: 44, parts };
}

export function acornHut(paint: Paint): Toy {
  const parts = [
    pool(20),
    filled("M-15-20Q-19-8-14-2q1.5 2 4 2h20q2.5 0 4-2 5-6 1-18Z", "#FFEFD0"),
    sprout([0, -35], 0.68, 1.2),
    shingled("M-17-16q-4 0-3.5-4C-19-31-10-35.5 0-35.5S19-31 20.5-20q.5 4-3.5 4Z", paint, -16),
    gloss("M-14-27q3-4.5 9-5.3", 1.8),
    porthole([-10, -9], 2.8),
    porthole([10, -9], 2.8),
    door(0, paint),
  ];
  return { width: 44, height: 46, parts };
}

export function villa(paint: Paint): Toy {
  const pickets = repeat(4, (picket) => `M${8 + picket * 4} 1v-5a1.6 1.6 0 0 1 3.2 0v5Z`);
  const parts = [
    pool(25),
    wall(0, 21, 17),
    moved([10, 0], 1, hippedRoof(14, -15, 10, paint)),
    wall(-21, 27, 31),
    moved([-7.5, 0], 1, hippedRoof(17, -29, 14, paint)),
    panes([-13.5, -1.5], -21.5, 6.5),
    panes([-1.5], -9, 6.5),
    panes([13.5], -9.5, 6),
    door(-13.5, paint),
    filled(pickets, WHITE, { "stroke-width": 0.9 }),
  ];
  return { width: 53, height: 45, parts };
}

export function bungalow(paint: Paint): Toy {
  const parts = [
    pool(24),
    wall(-20, 40, 17),
    hippedRoof(23.5, -15, 19, paint),
    filled("M1-19v-6a6.5 6.5 0 0 1 13 0v6Z", CREAM, FINE),
    porthole([7.5, -24.5], 3),
    panes([1.5, 12], -8, 6.5),
    door(-11, paint),
    shrub(20),
  ];
  return { width: 52, height: 36, parts };
}

/** A striped awning over a window and a door, under a flat roof that carries the shop's sign. */
function shopfront(paint: Paint, height: number, sign: string[]): Toy {
  const parts = [
    pool(23),
    ...sign,
    wall(-19, 38, 24),
    filled(boxPath(-15, -15, 18, 11, 2), GLASS, FINE),
    gloss("M-11-7l3-3M-6.5-7l3-3", 1.2, 1),
    door(11, paint),
    filled(boxPath(-21, -29, 42, 8, 3), paint.coat),
    gloss("M-17-26h11", 1.6),
    awning(-21, -22, 7, paint),
  ];
  return { width: 48, height, parts };
}

export function toyShop(paint: Paint): Toy {
  return shopfront(paint, 45, [
    filled("M-12-28v-3a12 12 0 0 1 24 0v3Z", WHITE),
    filled(starPath([0, -35], 6, 3.1), SUN, FINE),
  ]);
}

export function bakery(paint: Paint): Toy {
  return shopfront(paint, 49, [
    filled(circlePath(0, -37, 10.5), APRICOT),
    dab(puffPath([0, -37.4], 7.4, 7.2, 8), "#9A5B36"),
    stroked("M-6-39l1-1.4M0-43.3l1.6.3M5.5-39.5l.5 1.5M4-33l1-1M-5-34l1 1", WHITE, 1.1),
    filled(circlePath(0, -37, 2.8), CREAM, FINE),
  ]);
}

export function iceCreamParlour(paint: Paint): Toy {
  return shopfront(paint, 49, [
    filled(circlePath(0, -41, 6.2), CREAM),
    filled(circlePath(-6, -33, 6.8), "#A8F0D4"),
    filled(circlePath(6, -33, 6.8), "#FFD0A1"),
    gloss("M-10-34q.7-2.6 3-3M2.2-34q.7-2.6 3-3", 1.4, 0.9),
  ]);
}
