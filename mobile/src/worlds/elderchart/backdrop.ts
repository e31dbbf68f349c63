import type { Point } from "../arrowShapes";
import {
  boxPath,
  circlePath,
  filled,
  group,
  noise,
  repeat,
  spokesPath,
  stroked,
  verticalGradient,
} from "../svg";
import type { SvgMarkup } from "../types";
import { GOLD, MIDNIGHT, NAVY } from "./palette";
import { compassRose, scallopsPath, sparkPath } from "./tooling";

const WAVE_SPAN = 26;
const WAVE_ROWS = 7;
const WAVE_GAP = 12;

/** A castle on a rock, with the waterline at 0. */
const ISLAND =
  "M0 0q10-5 16-14h8v-30h-3l9-22 9 22h-3v12h5v-4h5v-26h-3l11-27v-9l11 3-11 3v3l11 27h-3v26h5v4h5v-6h-3l9-20 9 20h-3v24h9q9 11 24 14Z" +
  "M49-14v-8a5 5 0 0 1 10 0v8ZM54-54v5M30-37v4M78-31v4M24-44h12M46-62h16M72-38h12";

function stars(width: number, height: number): SvgMarkup {
  const sparks = repeat(26, (star) =>
    sparkPath([noise(star, 11) * width, noise(star, 12) * height], 1.5 + noise(star, 13) * 3),
  );
  return filled(sparks, GOLD, { "fill-opacity": 0.2 });
}

function sea(width: number, horizon: number): SvgMarkup {
  const waves = repeat(WAVE_ROWS, (row) =>
    scallopsPath(
      (row % 2) * (-WAVE_SPAN / 2),
      horizon + row * WAVE_GAP,
      WAVE_SPAN,
      width / WAVE_SPAN + 2,
    ),
  );
  return stroked(waves, "#6FB5BC", 1, { "stroke-opacity": 0.17 });
}

/** The atlas's endpaper: a sea chart by night, tooled faintly enough for text to lie on it. */
export function backdrop(width: number, height: number): SvgMarkup {
  const horizon = Math.round(height - WAVE_ROWS * WAVE_GAP);
  const centre: Point = [Math.round(width * 0.7), horizon - 130];
  const rhumbs =
    spokesPath(centre, 80, width + height, 32) +
    circlePath(...centre, 190) +
    circlePath(...centre, 380);
  return [
    verticalGradient("deep", NAVY, MIDNIGHT, MIDNIGHT, "#0D2747"),
    filled(boxPath(0, 0, width, height), "url(#deep)"),
    stroked(rhumbs, GOLD, 0.7, { "stroke-opacity": 0.09 }),
    stars(width, horizon),
    group({ opacity: 0.15 }, compassRose(centre, 100)),
    filled(ISLAND, NAVY, {
      stroke: GOLD,
      "stroke-opacity": 0.28,
      transform: `translate(14 ${horizon})`,
    }),
    sea(width, horizon),
  ].join("");
}
