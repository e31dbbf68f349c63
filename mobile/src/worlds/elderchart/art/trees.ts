import { type Figure } from "../../../../art/figures";
import { type Point, polar } from "../../arrowShapes";
import { circlePath, filled, noise, repeat, stroked } from "../../svg";
import { castShadow, glaze } from "./brush";
import { THATCH, TIMBER, type Tones, VERMILION } from "./pigments";

const LEAFY: Tones = ["#9DBE6C", "#6A9B55", "#457647"];
const SHADY: Tones = ["#74A86E", "#47815A", "#2F5F4A"];
const EVERGREEN: Tones = ["#5B9670", "#33705A", "#214E43"];

const TRUNK = filled("M-5 0Q-2-3-2-14H2Q2-3 5 0Z", TIMBER);

/** A ring of leafy lobes. */
function foliagePath(centre: Point, radius: number, lobes: number): string {
  const notch = (lobe: number): string =>
    polar(
      centre,
      radius * (0.94 + noise(lobe % lobes, lobes) * 0.12),
      15 + (lobe * 360) / lobes,
    ).join(" ");
  const bulge = (radius * 3.5) / lobes;
  return `M${notch(0)}${repeat(lobes, (lobe) => `A${bulge} ${bulge} 0 0 1 ${notch(lobe + 1)}`)}Z`;
}

function oak([light, plain, dark]: Tones, fruit: Point[] = []): Figure {
  const crown = foliagePath([0, -24], 13.2, 9);
  const parts = [
    castShadow(11),
    TRUNK,
    glaze(crown, dark),
    glaze(foliagePath([-1.8, -26.2], 10.4, 8), plain),
    glaze(foliagePath([-4, -29.5], 5.6, 6), light),
    stroked("M-9-23q2 2.5 4.5 0M-1-21q2 2.5 4.5 0M3-29q2 2.5 4.5 0", dark, 0.9),
    stroked("M-6.5-30q2 2.2 4 0M4-14.5q2 1.5 4-.5", plain, 0.9),
    filled(crown, "none"),
    ...fruit.map((at) => filled(circlePath(...at, 1.9), VERMILION, { "stroke-width": 0.6 })),
  ];
  return { width: 35, height: 42, parts };
}

const FLAME = "M0-44C3-35 7.5-24 7.5-14 7.5-8 4-5 0-5S-7.5-8-7.5-14C-7.5-24-3-35 0-44Z";

const cypress: Figure = {
  width: 20,
  height: 46,
  parts: [
    castShadow(7),
    filled("M-1.5 0v-7h3v7Z", TIMBER),
    glaze(FLAME, EVERGREEN[1]),
    glaze("M0-44C3-35 7.5-24 7.5-14 7.5-8 4-5 0-5 4-13 2-30 0-44Z", EVERGREEN[2]),
    stroked("M-1.3-32q-1.5 4-1.7 7M-4-21q-1 4 0 8M-.7-20v5", EVERGREEN[0], 1.2),
    filled(FLAME, "none"),
  ],
};

const BOUGHS =
  "M0-42Q3-33 8-28L5-28Q7-22 11-18L7.5-17.5Q10-11 14-8 0-2-14-8-10-11-7.5-17.5L-11-18Q-7-22-5-28H-8Q-3-33 0-42Z";

const fir: Figure = {
  width: 31,
  height: 44,
  parts: [
    castShadow(11),
    TRUNK,
    glaze(BOUGHS, EVERGREEN[1]),
    glaze("M0-42Q3-33 8-28H5Q7-22 11-18l-3.5.5Q10-11 14-8 8-5.5 3-5Z", EVERGREEN[2]),
    stroked("M-5-28q5 2 10 0M-7.5-17.5q7.5 3 15 0", EVERGREEN[2], 1),
    stroked("M-1.5-34-4-30M-3-24l-3.5 4.5M-4.5-14-9-9", EVERGREEN[0], 1.3),
    filled(BOUGHS, "none"),
  ],
};

export const TREES = {
  oak: oak(LEAFY),
  elm: oak(SHADY),
  "golden-oak": oak(THATCH),
  // prettier-ignore
  apple: oak(LEAFY, [[-8, -19], [1, -17], [8, -23], [3, -32], [-3, -25]]),
  cypress,
  fir,
};
