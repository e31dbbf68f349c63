import {
  boxPath,
  circlePath,
  element,
  filled,
  group,
  repeat,
  stroked,
  verticalGradient,
} from "../../svg";
import type { SvgMarkup } from "../../types";
import { CYAN, ICE, LIME, MAGENTA, NIGHT, ORANGE, VIOLET, WHITE } from "../palette";

const BLOOM = element(
  "filter",
  { id: "bloom", filterUnits: "userSpaceOnUse", x: 0, y: 0, width: 100, height: 100 },
  element("feGaussianBlur", { stdDeviation: 2.2 }),
);

function lit(d: string, light: string, glass: string, width: number): SvgMarkup {
  return group({ filter: "url(#bloom)" }, stroked(d, light, width * 2)) + stroked(d, glass, width);
}

function gridFloor(horizon: number, color: string): SvgMarkup {
  const depth = 100 - horizon;
  const rays = repeat(13, (ray) => `M${2 + ray * 8} ${horizon}L${-106 + ray * 26} 100`);
  const rungs = repeat(6, (rung) => `M0 ${horizon + depth * (rung / 5.4) ** 2}H100`);
  return filled(boxPath(0, horizon, 100, depth), NIGHT) + stroked(rays + rungs, color, 0.6);
}

export function nightDart(): SvgMarkup {
  const [ring, dart] = [circlePath(50, 48, 30), "M50 27l15.5 37L50 55.5 34.5 64Z"];
  return [
    BLOOM,
    verticalGradient("sky", NIGHT, "#170A44", "#5A1070"),
    filled(boxPath(0, 0, 100, 63), "url(#sky)"),
    gridFloor(62, VIOLET),
    lit("M0 62H100", MAGENTA, "#FF8ACB", 0.9),
    filled(ring, NIGHT),
    lit(ring, LIME, LIME, 3),
    lit(dart, LIME, WHITE, 1.6),
    filled(dart, WHITE),
  ].join("");
}

export function sundownDrive(): SvgMarkup {
  const bands =
    boxPath(0, 0, 100, 37) +
    repeat(5, (band) => boxPath(0, 38.2 + band * 5, 100, 3.6 - band * 0.45));
  const towers = "M0 61V40h7v7h5V33h8v17h5v5h6v6ZM100 61V43h-6V30h-8v16h-6v6h-6v4h-5v5Z";
  return [
    BLOOM,
    verticalGradient("sky", NIGHT, "#2A0C5E", "#8A1478"),
    verticalGradient("sun", LIME, ORANGE, MAGENTA),
    element("clipPath", { id: "bands" }, element("path", { d: bands })),
    filled(boxPath(0, 0, 100, 62), "url(#sky)"),
    filled(circlePath(50, 40, 26), "url(#sun)", { "clip-path": "url(#bands)" }),
    filled(towers, NIGHT, { stroke: VIOLET, "stroke-width": 0.7 }),
    gridFloor(61, "#B0238A"),
    filled("M48 61h4l26 39H22Z", NIGHT),
    lit("M48 61 21 101M52 61l27 40", CYAN, ICE, 1.6),
    filled("M49.7 65h.6l.2 4h-1ZM49.3 73h1.4l.3 8h-2ZM48.8 87h2.4l.5 13h-3.4Z", LIME),
  ].join("");
}
