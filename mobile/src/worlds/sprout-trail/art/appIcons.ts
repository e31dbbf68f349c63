import { type Point, polar } from "../../arrowShapes";
import {
  boxPath,
  circlePath,
  filled,
  moved,
  polygonPath,
  repeat,
  starPath,
  stroked,
} from "../../svg";
import type { SvgMarkup } from "../../types";
import { BERRY, JAM, NAVY, SUN, WHITE } from "../palette";
import { gloss, puffPath, ROUND, sprout } from "../shapes";
import { PAINTS } from "./fittings";
import { cottage } from "./houses";
import { daisy, PLANTS } from "./plants";
import { GRASS, LAGOON } from "./tints";
import { assembled } from "./toys";

const OUTLINED = { ...ROUND, stroke: NAVY, "stroke-width": 2.6 };

function sunburst(centre: Point, sky: string, rays: string): SvgMarkup {
  const wedges = repeat(12, (ray) =>
    polygonPath([centre, polar(centre, 120, ray * 30 - 7.5), polar(centre, 120, ray * 30 + 7.5)]),
  );
  return filled(boxPath(0, 0, 100, 100), sky) + filled(wedges, rays);
}

/** A map pin that has taken root. */
export function seedling(): SvgMarkup {
  const pin = "M50 87C39 77 28 68 28 55a22 22 0 0 1 44 0c0 13-11 22-22 32Z";
  return [
    sunburst([50, 55], SUN, "#FFE27A"),
    filled("M-4 90Q50 68 104 90v14H-4Z", "#7DD884", OUTLINED),
    sprout([50, 35], 2, 2.6),
    gloss("M56 18q3-4.5 9-5.5M36 17.5q4 0 7 2.5", 2, 0.75),
    filled(pin, BERRY, OUTLINED),
    gloss("M33.5 53a16.5 16.5 0 0 1 9-13", 3),
    filled(circlePath(50, 55.5, 9), WHITE, OUTLINED),
    filled(starPath([17, 42], 6, 2, 4) + starPath([84, 58], 5, 1.7, 4), WHITE),
    daisy([26, 92], 4),
    daisy([73, 91.5], 4),
  ].join("");
}

export function hilltopHome(): SvgMarkup {
  const route = "M50 63C50 74 68 72 66 81S38 88 36 108";
  return [
    sunburst([50, 48], LAGOON, "#7BD6FA"),
    filled(puffPath([14, 20], 13, 6, 7) + puffPath([90, 14], 12, 5.5, 7), WHITE),
    filled("M-4 72Q50 44 104 72v32H-4Z", GRASS, { ...OUTLINED, "stroke-width": 1.8 }),
    stroked(route, JAM, 15),
    stroked(route, WHITE, 12.4),
    stroked(route, BERRY, 9),
    stroked(route, WHITE, 2.6, { "stroke-dasharray": "0.1 7" }),
    moved([50, 64], 1.16, assembled(cottage(PAINTS.coral), 1.6)),
    moved([14, 76], 0.86, assembled(PLANTS.orange, 1.8)),
    moved([87, 75], 0.82, assembled(PLANTS.fir, 1.8)),
    daisy([17, 88], 4),
    daisy([36, 77], 3.2),
    daisy([82, 90], 4),
  ].join("");
}
