import { boxPath, circlePath, filled, group, repeat, stroked, verticalGradient } from "../../svg";
import type { SvgMarkup } from "../../types";
import { SAGUARO } from "../outlines";
import { BRASS, BUFF, CREAM, GILT, INK, RED, SIGN_GREEN, TAN } from "../palette";
import { inked } from "./engraving";
import { compass } from "./markers";
import { PLANTS } from "./plants";
import { SHALLOWS, WATER_INK } from "./tints";

const SQUARE = boxPath(0, 0, 100, 100);
const PEN = { stroke: INK, "stroke-width": 1.1, "stroke-linejoin": "round" };

export function brassCompass(): SvgMarkup {
  const shore = "M-5 58Q14 60 20 76T50 105";
  const ripples = repeat(4, (ripple) =>
    stroked(shore, WATER_INK, 0.5, {
      transform: `translate(${-((ripple + 1.4) ** 1.7)} ${(ripple + 1.4) ** 1.7})`,
    }),
  );
  return [
    verticalGradient("paper", BUFF, TAN),
    filled(SQUARE, "url(#paper)"),
    filled(`${shore}H-5Z`, SHALLOWS, PEN),
    ripples,
    stroked("M66 102q22-8 22-30T87 22", RED, 2, { "stroke-dasharray": "3 4" }),
    stroked("M81 10l8 8m0-8-8 8", RED, 2.6),
    inked(PLANTS.pine, "translate(21 26) scale(.42)"),
    inked(PLANTS.spruce, "translate(11 36) scale(.46)"),
    stroked(circlePath(50, 13, 6), INK, 4.4),
    stroked(circlePath(50, 13, 6), BRASS, 2),
    filled(boxPath(45.5, 15, 9, 7, 1.5), BRASS, { ...PEN, "stroke-width": 1.6 }),
    group({ transform: "translate(50 54) scale(1.14)" }, compass()),
  ].join("");
}

export function mesaTrail(): SvgMarkup {
  const clouds = "M-2 14H30M12 19H44M66 11H102M78 29H102M70 34H90";
  return [
    verticalGradient("sky", "#C2452A", "#E58A38", GILT, GILT),
    filled(SQUARE, "url(#sky)"),
    stroked(clouds, CREAM, 2.2, { "stroke-opacity": 0.35 }),
    filled(circlePath(52, 46, 21), CREAM, PEN),
    stroked("M62 19q3.5-3 6 1 2.5-4 6-1M77 23q2-2 3.5.5 1.5-2.5 3.5-.5", INK, 1),
    filled(
      "M-2 66V50l6-4 2-16 3-2h15l3 3 1 15 3 2 1-11h3l1 15 14 14ZM60 66l10-9 2-13h9l1 6 2-4h5l2 11 11 5v4Z",
      "#9A4522",
      PEN,
    ),
    filled("M19 28h5l3 3 1 15 8 6 14 14H30l-9-19ZM86 46h3l2 11 11 5v4H91l-4-9Z", INK),
    stroked("M10 33v10m4-12v15M3 52h15M6 58h17M75 47v8M70 60h13", INK, 0.7),
    filled(boxPath(-2, 65, 104, 37), "#D9A55A", PEN),
    filled("M52 65q-12 5-1 11T26 102H70q16-20-4-27t-10-10Z", CREAM, PEN),
    stroked("M53 67q-4 4 6 8.5T49 101", RED, 2.2, { "stroke-dasharray": "3.5 4" }),
    stroked("M20 92h12M22 95h6M78 78h14m-9-1-1.5-3m3.5 3v-4m2 4 1.5-3M80 90h10M30 71h9", INK, 0.8),
    filled(SAGUARO, SIGN_GREEN, {
      ...PEN,
      "stroke-width": 0.9,
      transform: "translate(19 92) scale(1.25)",
    }),
  ].join("");
}
