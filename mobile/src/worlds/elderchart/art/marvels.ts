import { type Figure } from "../../../../art/figures";
import { type Point, polar } from "../../arrowShapes";
import { circlePath, filled, placed, polygonPath, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { CRIMSON, GOLD, INK, IVORY, PALE_GOLD, RUBY } from "../palette";
import { scallopsPath, sparkPath } from "../tooling";
import { glaze, shade } from "./brush";
import { pennant } from "./masonry";
import { FOAM, TIMBER, VERDIGRIS, VERMILION } from "./pigments";

/** What the mapmaker drew where there was only sea. */

function foam(crests: number): SvgMarkup {
  const rows =
    scallopsPath(-crests * 4, -2.5, 8, crests) + scallopsPath(12 - crests * 4, 1.2, 8, crests - 3);
  return stroked(rows, FOAM, 1.4);
}

/** Gold spines that fan out round a bend of the serpent's back. */
function spines(centre: Point, radius: number, fromDegrees: number, count: number): SvgMarkup {
  const tips = Array.from({ length: count * 2 + 1 }, (_, index) =>
    polar(centre, radius + (index % 2 ? 6 : -1), fromDegrees + index * 14 + (index % 2) * 7),
  );
  return filled(polygonPath(tips), GOLD, { "stroke-width": 0.7 });
}

function coil(radius: number): SvgMarkup {
  const arch = (r: number): string => `M${-r} -2v-5a${r} ${r} 0 0 1 ${2 * r} 0v5`;
  const flat = { "stroke-linecap": "butt" };
  return [
    spines([0, -7], radius + 4, -72, 5),
    stroked(arch(radius), INK, 10, flat),
    stroked(arch(radius), VERMILION, 8, flat),
    stroked(arch(radius - 2.8), PALE_GOLD, 2.2, { ...flat, "stroke-dasharray": "2.2 .7" }),
    stroked(arch(radius + 1.4), CRIMSON, 1.8, { "stroke-dasharray": "0 3.6" }),
  ].join("");
}

export const SERPENT: Figure = {
  width: 120,
  height: 64,
  parts: [
    spines([-27, -42], 12, -25, 6),
    filled("M-38-2C-40-14-26-23-28-35l-3-6 7-9C-12-42-16-28-22-19-26-12-27-7-25.5-2Z", VERMILION),
    stroked("M-35.8-2.5C-37-14-24.5-22-26-36", PALE_GOLD, 3, {
      "stroke-linecap": "butt",
      "stroke-dasharray": "2.4 .7",
    }),
    stroked("M-29-6C-29-16-18-26-20-39", CRIMSON, 1.8, { "stroke-dasharray": "0 3.6" }),
    stroked("M-39-42c-6 0-9 3-14 1.5l-4-2m4 2-3.5 2.5", GOLD, 1.1),
    filled("M-49-45l1.5 3.5 1.5-3 1.5 2.5 1.5-3Z", IVORY, { "stroke-width": 0.5 }),
    filled(
      "M-21-46C-23-54-32-56-38-52l-9 2q-3-3-5 0-2 4 2 5.5l13 1L-47-38q1 3 5 2l13-1.5",
      VERMILION,
    ),
    filled("M-30-52q2-7 10-9.5-4 5-5.5 11Z", IVORY, { "stroke-width": 0.8 }),
    filled(circlePath(-35, -48.3, 2.3), PALE_GOLD, { "stroke-width": 0.7 }),
    glaze(circlePath(-35.5, -48.3, 1.1) + circlePath(-49.5, -48.3, 0.7)),
    placed(-5, 0, coil(10)),
    placed(25, 0, coil(7)),
    filled("M48-19q-8-3-7-13 5 2 7.5 7 2.5-6 9-7 1 10-6.5 13Z", GOLD),
    filled("M40-2c5-5 7.5-10 7.5-18h4C53-12 51-6 48-2Z", VERMILION),
    placed(5, 0, foam(13)),
  ],
};

export const CARRACK: Figure = {
  width: 76,
  height: 70,
  parts: [
    stroked("M0-14V-60M-19-18v-28M20-20v-26M-26-20l-10-7", "#C79A6B", 1.6),
    stroked("M-36-27-19-45 0-58 20-45 30-25", PALE_GOLD, 0.5),
    pennant(0, -60, RUBY),
    pennant(-19, -46),
    filled("M-26-42h13q-4 8 0 17h-13q-6-9 0-17ZM15-27 28-47q-2 10 3 20Z", IVORY),
    filled("M-10-54h23q-6 15 0 32-12-4-23 0-9-16 0-32Z", IVORY),
    shade("M7-54h6q-6 15 0 32l-6-1.5Q1-39 7-54Z"),
    glaze(sparkPath([-2.5, -39], 9), CRIMSON),
    filled("M-30-21h14l2 5h26l2-7h17C30-13 27-6 22-2h-41C-25-7-28-13-30-21Z", "#A0683A"),
    stroked("M-23-7H24", TIMBER, 0.8),
    stroked("M-28-18.5h11M15-20h14", GOLD, 1.4),
    repeat(6, (shield) =>
      filled(circlePath(shield * 7 - 17, -12, 2.5), shield % 2 ? RUBY : GOLD, {
        "stroke-width": 0.7,
      }),
    ),
    foam(9),
  ],
};

export const LEVIATHAN: Figure = {
  width: 92,
  height: 54,
  parts: [
    stroked(
      "M-18-30c0-12-3-19-9-18-4 1-3 6 0 5M-17-30c0-14 3-22 9-21 5 1 4 7 0 6M-16-31q3-9 9-8",
      FOAM,
      1.5,
    ),
    filled("M31-24q-11-2-12-13 8 0 13 6 3-8 11-9 2 12-7 16Z", GOLD),
    spines([-4, -8], 18, -5, 3),
    filled("M-38-2C-43-20-30-30-15-29 3-28 10-12 21-12q9 0 10-13h5C39-12 34-5 27-2Z", VERDIGRIS[0]),
    stroked(
      scallopsPath(-14, -23, 5, 3) + scallopsPath(-12, -18, 5, 4) + scallopsPath(-4, -12.5, 5, 4),
      VERDIGRIS[2],
      0.8,
    ),
    filled("M-39-12q12 5 22-2-1 9-6 12h-15Z", IVORY),
    stroked("M-34-10l1 7M-29-9.5v7M-24-10l-1.5 7", VERDIGRIS[2], 0.7),
    filled("M-12-10q8 0 12 7-9 1-12-7Z", GOLD, { "stroke-width": 0.8 }),
    filled(circlePath(-23, -19, 2.6), IVORY, { "stroke-width": 0.7 }),
    glaze(circlePath(-23.6, -19, 1.2)),
    foam(11),
  ],
};
