import type { Point } from "../arrowShapes";
import {
  boxPath,
  circlePath,
  filled,
  group,
  noise,
  repeat,
  spokesPath,
  starPath,
  stroked,
  verticalGradient,
} from "../svg";
import type { SvgMarkup } from "../types";
import { INKS } from "./inks";
import { SAGUARO } from "./outlines";
import { CREAM, STAIN } from "./palette";

const SHEET = INKS.ground.fill;
const SCORCHED = "#E0BF82";
/** The darkest tone of the picture. Dim text still keeps 4.5:1 on it. */
const SHADE = "#D6B172";
const FADED = { "stroke-opacity": 0.24 };

/** The view is drawn this wide, with its horizon at 0, and repeats across a wider screen. */
const VIEW_WIDTH = 400;
const MESAS =
  "M0 0V-26l14-12 4-44 9-4h44l6 6 3 38 9 5 2-31h7l3 37 22 16L160 0ZM246 0l32-20 4-34 6-3h14l3 14 4-9h9l5 30 24 12 12-8 3-16h26l4 6 8 2V0Z";
const MESA_SHADOWS =
  "M60-86h11l6 6 3 38 9 5 12 6 22 16L160 0H88L64-40ZM312-52h6l5 30 24 12 6 10h-26l-13-22Z";
const CLEFTS =
  "M26-78v26m8-30v18m9-16v32m9-34v20M16-38h46M8-24h30m10 0h22M20-12h50M288-50v20m8-23v13M280-20h32M268-9h30M370-30v10m8-10v14";
const BIRDS = "M118-128q6-5 10 1 4-6 10-1M146-146q4-4 7 1 3-5 7-1M300-112q4-4 7 1 3-5 7-1";
const TRAIL = "M204 0q-30 12 4 30t-74 130M209 0q-18 11 24 28t10 132";

function flecks(width: number, height: number): SvgMarkup {
  const marks = repeat(150, (fleck) => {
    const [x, y] = [noise(fleck, 1) * width, noise(fleck, 2) * height].map(Math.round);
    return `M${x} ${y}l${(fleck % 5) - 2} ${(fleck % 3) - 1}`;
  });
  return stroked(marks, STAIN, 0.7, { "stroke-opacity": 0.16 });
}

function folds(width: number, height: number): SvgMarkup {
  const creases = `M${width / 2} 0V${height}M0 ${height / 3}H${width}M0 ${height / 1.5}H${width}`;
  return (
    stroked(creases, STAIN, 1.2, { "stroke-opacity": 0.1 }) +
    stroked(creases, CREAM, 1.2, { "stroke-opacity": 0.5, transform: "translate(1.2 1.2)" })
  );
}

/** The graduated border of a survey sheet. */
function margins(width: number, height: number): SvgMarkup {
  const down = (inset: number): string => `M${inset} 0V${height}M${width - inset} 0V${height}`;
  const bars = { ...FADED, "stroke-dasharray": "20 20", "stroke-linecap": "butt" };
  return stroked(down(3) + down(6), STAIN, 0.7, FADED) + stroked(down(4.5), STAIN, 3, bars);
}

function northPoint(centre: Point): SvgMarkup {
  const star = starPath(centre, 62, 9, 4);
  const dial =
    circlePath(...centre, 40) + circlePath(...centre, 45) + spokesPath(centre, 40, 45, 48);
  return (
    stroked(dial + starPath(centre, 36, 13, 8), STAIN, 0.8, FADED) +
    filled(star, SCORCHED, { ...FADED, stroke: STAIN }) +
    stroked(spokesPath(centre, 0, 60, 4), STAIN, 0.8, FADED)
  );
}

function cactus(x: number, y: number, scale: number): SvgMarkup {
  const pen = { ...FADED, stroke: STAIN, "stroke-width": 1 / scale };
  return filled(SAGUARO, "#C6B97E", { ...pen, transform: `translate(${x} ${y}) scale(${scale})` });
}

function desert(): SvgMarkup {
  const sun: Point = [204, -34];
  const scrub = repeat(22, (tuft) => {
    const [x, y] = [noise(tuft, 5) * VIEW_WIDTH, 12 + tuft * 6].map(Math.round);
    return `M${x} ${y}h16m-11-2-2-4m5 4v-6m3 6 2-4`;
  });
  return [
    stroked(spokesPath(sun, 44, 92, 36), CREAM, 1.4, { "stroke-opacity": 0.7 }),
    filled(circlePath(...sun, 36), "#F5E3B6", { ...FADED, stroke: STAIN }),
    filled(boxPath(0, 0, VIEW_WIDTH + 1, 160), "#E5C88F"),
    filled(MESAS, SCORCHED),
    filled(MESA_SHADOWS, SHADE),
    stroked(`M0 0H${VIEW_WIDTH}${MESAS}${CLEFTS}${BIRDS}${TRAIL}${scrub}`, STAIN, 1, FADED),
    cactus(338, 78, 3.2),
    cactus(64, 44, 1.7),
  ].join("");
}

/** A folded survey sheet with a desert engraved at its foot, faded enough for text to lie on it. */
export function backdrop(width: number, height: number): SvgMarkup {
  const views = repeat(Math.ceil(width / VIEW_WIDTH), (view) =>
    group({ transform: `translate(${view * VIEW_WIDTH} ${height - 130})` }, desert()),
  );
  return [
    verticalGradient("sheet", SCORCHED, SHEET, SHEET, SHEET, SHEET, SHEET),
    filled(boxPath(0, 0, width, height), "url(#sheet)"),
    views,
    northPoint([width - 92, height * 0.47]),
    flecks(width, height),
    folds(width, height),
    margins(width, height),
  ].join("");
}
