import type { Point } from "../arrowShapes";
import {
  boxPath,
  circlePath,
  filled,
  moved,
  noise,
  repeat,
  stroked,
  verticalGradient,
} from "../svg";
import type { SvgMarkup } from "../types";
import { INKS } from "./inks";
import { CREAM, WHITE } from "./palette";
import { puffPath, ROUND } from "./shapes";

const HILLS_HEIGHT = 190;
const CLOUD_GAP = 120;

function clouds(width: number, horizon: number): SvgMarkup {
  const shapes = repeat(horizon / CLOUD_GAP, (cloud) => {
    const x = Math.round(width * ((cloud % 2 ? -0.06 : 0.6) + 0.22 * noise(cloud, 4)));
    return `M${x} ${74 + cloud * CLOUD_GAP}a13 13 0 0 1 3-26a22 22 0 0 1 41-8a16 16 0 0 1 26 10a12 12 0 0 1 2 24Z`;
  });
  return shapes && filled(shapes, WHITE, { "fill-opacity": 0.85 });
}

function grove(feet: Point[]): SvgMarkup {
  const trunks = feet.map(([x, y]) => `M${x} ${y}v-10`).join("");
  const crowns = feet.map(([x, y]) => puffPath([x, y - 22], 13, 14, 7)).join("");
  return (
    stroked(trunks, "#E3C9A0", 5) +
    filled(crowns, "#A2E6B0", { stroke: "#8BDAA3", "stroke-width": 2 })
  );
}

function cottage(foot: Point, roof: string): SvgMarkup {
  return moved(
    foot,
    1,
    filled(boxPath(-17, -22, 34, 22, 4), CREAM),
    filled("M-20-21l7-14h26l7 14Z", roof, { ...ROUND, stroke: roof, "stroke-width": 5 }),
    filled(`M-10 0v-8a4 4 0 0 1 8 0v8Z${boxPath(3, -13, 8, 7, 2)}`, "#BFE3F7"),
  );
}

/** Drawn downward from the horizon. */
function hills(width: number): SvgMarkup {
  const x = (share: number): number => Math.round(width * share);
  const foot = `V${HILLS_HEIGHT}H0Z`;
  const trail = `M${x(0.62)} 86C${x(0.3)} 104 ${x(0.9)} 132 ${x(0.56)} 156S${x(0.3)} 184 ${x(0.26)} 200`;
  const daisies = Array.from({ length: 9 }, (_, daisy): Point => [
    x((daisy + 0.5) / 9),
    Math.round(112 + 66 * noise(daisy, 7)),
  ]);
  return [
    filled(`M0 36Q${x(0.2)} -4 ${x(0.48)} 36T${width} 20${foot}`, "#CFF5D6"),
    cottage([x(0.2), 34], "#C3DCFF"),
    grove([
      [x(0.06), 44],
      [x(0.34), 42],
      [x(0.84), 74],
      [x(0.94), 80],
    ]),
    filled(`M0 88Q${x(0.2)} 104 ${x(0.45)} 80T${width} 84${foot}`, "#BAEFB8"),
    filled(daisies.map((daisy) => puffPath(daisy, 3.4, 3.4, 5)).join(""), WHITE),
    filled(daisies.map((daisy) => circlePath(...daisy, 1.7)).join(""), "#FFDD70"),
    stroked(trail, "#FFF3C9", 20),
    stroked(trail, "#F2D9A0", 4, { "stroke-dasharray": "2 13" }),
    cottage([x(0.65), 84], "#FFCDB5"),
  ].join("");
}

/** A trail over the hills on a fine morning, in tints pale enough for text to lie on. */
export function backdrop(width: number, height: number): SvgMarkup {
  const horizon = height - HILLS_HEIGHT;
  return [
    verticalGradient("sky", "#C8EEFF", INKS.ground.fill, "#F4FDE6"),
    filled(boxPath(0, 0, width, height), "url(#sky)"),
    clouds(width, horizon),
    moved([0, horizon], 1, hills(width)),
  ].join("");
}
