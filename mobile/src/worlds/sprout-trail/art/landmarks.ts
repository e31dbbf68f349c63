import { polar } from "../../arrowShapes";
import { boxPath, circlePath, element, filled, spokesPath, starPath, stroked } from "../../svg";
import { CORAL, CREAM, LEAF, NAVY, SUN, WHITE } from "../palette";
import { gloss, sprout } from "../shapes";
import {
  awning,
  clock,
  door,
  FINE,
  GLASS,
  hippedRoof,
  type Paint,
  PAINTS,
  panes,
  pennant,
  porthole,
  shingled,
  shrub,
  wall,
} from "./fittings";
import { dab, pool, type Toy } from "./toys";

/** What stands in for tall and large buildings. */

export function flats(paint: Paint): Toy {
  const parts = [
    pool(20),
    wall(-16, 32, 45),
    filled(boxPath(-18, -53, 36, 11, 4.5), paint.coat),
    gloss("M-13-49.5h11", 1.8),
    ...[-35, -25.5].map((y) => panes([-9, 0, 9], y, 6.2)),
    filled("M-5 0v-13H5V0ZM0 0v-13", GLASS, FINE),
    awning(-15, -19, 5, paint),
    shrub(-13),
    shrub(13),
  ];
  return { width: 42, height: 55, parts };
}

export function clockTower(paint: Paint): Toy {
  const parts = [
    pool(17),
    wall(-11, 22, 42),
    filled(boxPath(-13, -21, 26, 4, 2), paint.coat, FINE),
    shingled("M-13-39q-3.5 0-1.5-3Q-6-49-2-57q2-3 4 0 4 8 12.5 15 2 3-1.5 3Z", paint, -39),
    clock([0, -30], 6),
    door(0, paint),
    shrub(12),
  ];
  return { width: 38, height: 60, parts };
}

export function pinwheelMill(paint: Paint): Toy {
  const vanes = [PAINTS.gold, PAINTS.blue, PAINTS.coral, PAINTS.violet].map(({ coat }, vane) =>
    filled("M0 0V-20C10-18 12-7 0 0Z", coat, {
      transform: `translate(0 -36) rotate(${vane * 90 + 25})`,
    }),
  );
  const parts = [
    pool(18),
    filled("M-11 0q-3 0-2.5-3L-9-33H9l4.5 30q.5 3-2.5 3Z", CREAM),
    filled("M-11-32a11 12 0 0 1 22 0Z", paint.coat),
    door(0, paint),
    ...vanes,
    filled(circlePath(0, -36, 2.6), WHITE),
  ];
  return { width: 46, height: 58, parts };
}

export function school(paint: Paint): Toy {
  const parts = [
    pool(30),
    wall(-26, 52, 20),
    hippedRoof(29, -18, 14, paint),
    pennant([0, -43], SUN),
    wall(-9, 18, 35, WHITE),
    filled("M-10-32q-3.5 0-1.5-3L-2-43q2-1.5 4 0l9.5 8q2 3-1.5 3Z", paint.coat),
    clock([0, -23], 4.8),
    panes([-21, -13.6, 13.6, 21], -9.5, 5.4),
    door(0, paint, 5),
  ];
  return { width: 62, height: 55, parts };
}

export function glasshouse(paint: Paint): Toy {
  const dome = "M-15-5v-19a15 15 0 0 1 30 0v19Z";
  const parts = [
    pool(29),
    filled("M-26-5v-8q0-10 11-10h30q11 0 11 10v8Z", GLASS),
    stroked("M-20.5-6v-14M20.5-6v-14M-24.5-13h49", WHITE, 1.2),
    filled(circlePath(0, -41, 2.4), SUN, FINE),
    dab(dome, "#D4F4FF"),
    stroked("M-14-24h28M-7-6v-18q0-10 7-14 7 4 7 14v18", WHITE, 1.4),
    filled(dome, "none"),
    sprout([0, -13], 1.1, 1.1),
    filled(boxPath(-27.5, -6, 55, 6, 2.4), paint.coat),
    door(0, paint, 5),
  ];
  return { width: 60, height: 45, parts };
}

export function observatory(paint: Paint): Toy {
  const parts = [
    pool(24),
    filled(boxPath(-4, -27, 8, 16, 2), SUN, { transform: "translate(0 -21) rotate(42)" }),
    wall(-19, 38, 20),
    filled("M-18-20a18 19 0 0 1 36 0Z", paint.coat),
    stroked("M0-38q8 6 8 17M0-38q-6 6-6 17", paint.shade, 1.2),
    gloss("M-13.5-26q1.5-6 6.5-8.5", 1.8),
    filled(boxPath(-21.5, -21.5, 43, 4.5, 2.2), WHITE),
    porthole([-12, -9], 3),
    porthole([12, -9], 3),
    door(0, paint, 5),
  ];
  return { width: 50, height: 46, parts };
}

export function stadium(paint: Paint): Toy {
  const bowl = (rx: number, ry: number, cy: number, fill: string): string =>
    element("ellipse", { cy, rx, ry, fill });
  const parts = [
    pool(33),
    pennant([-24, -31], SUN),
    pennant([0, -36], CORAL),
    pennant([23, -31], SUN),
    filled("M-31-26v19C-24 3 24 3 31-7v-19Z", CREAM),
    bowl(32, 11.5, -26, paint.coat),
    bowl(25, 7.5, -26.5, paint.shade),
    filled("M-19-22C-14-30 14-30 19-22 10-18-10-18-19-22Z", LEAF, FINE),
    stroked("M0-27v7", WHITE, 1.1),
    panes([-24, 24], -11, 5.4),
    panes([-14, 14], -8.5, 5.4),
    door(0, paint, 5.5),
    filled(starPath([0, -16], 5.4, 2.8), SUN, FINE),
  ];
  return { width: 68, height: 48, parts };
}

export function bigWheel(paint: Paint): Toy {
  const coats = [PAINTS.gold, PAINTS.blue, PAINTS.coral, PAINTS.violet];
  const cars = [...coats, ...coats].map(({ coat }, car) => {
    const [x, y] = polar([0, -35], 21, car * 45 + 22.5);
    const cabin = filled(boxPath(x - 4.8, y - 3.5, 9.6, 9, 3.8), coat, FINE);
    return cabin + dab(boxPath(x - 2.8, y - 1.4, 5.6, 2.8, 1.3), WHITE);
  });
  const rim = circlePath(0, -35, 21);
  const legs = "M-11-3 0-35 11-3";
  const parts = [
    pool(23),
    stroked(spokesPath([0, -35], 0, 21, 16) + circlePath(0, -35, 12), NAVY, 0.8),
    ...[rim, legs].map((tube) => stroked(tube, NAVY, 4.8) + stroked(tube, WHITE, 2.4)),
    ...cars,
    filled(circlePath(0, -35, 4), SUN),
    filled(boxPath(-18, -5, 36, 5.5, 2.6), paint.coat),
  ];
  return { width: 54, height: 61, parts };
}
