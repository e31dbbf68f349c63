import type { Point } from "../arrowShapes";
import { boxPath, filled, group, stroked, ticketPath, verticalGradient } from "../svg";
import type { FrameKind, SvgMarkup } from "../types";
import { INKS } from "./inks";
import { CRIMSON, GOLD, INK, IVORY, LAPIS, NAVY, PALE_GOLD, RUBY, WINE } from "./palette";
import { compassRose, goldLeaf, LEAF, lozengePath, sparkPath } from "./tooling";

type Draw = (width: number, height: number) => SvgMarkup;

const LEATHER = [LAPIS, NAVY];
const INLAY = ["#0A132B", "#101E40"];
const TENDRIL = "M8-1C13-8 23-9 27-5c2 3-2 5-3.5 2.5M27-5C35-8 44-5 52-1";

/** A face in a gilt edge, on a shadow that parts it from the pale map. */
function bound(outline: string, face: string[], rule: number): SvgMarkup {
  return [
    verticalGradient("face", ...face),
    stroked(outline, "#060B1C", rule + 2, {
      "stroke-opacity": 0.45,
      transform: "translate(0 1.2)",
    }),
    filled(outline, "url(#face)", { stroke: LEAF, "stroke-width": rule }),
  ].join("");
}

/** A rounded label that comes to a small point at each end. */
function cartouchePath(width: number, height: number, inset = 0): string {
  const cusp = Math.min(7, height / 7);
  const [side, top, middle] = [2.5 + inset, 1 + inset, height / 2];
  const [right, bottom] = [width - side, height - top];
  const radius = Math.max(1, Math.min(17 - inset, middle - cusp - top, width / 2 - side));
  const corner = `A${radius} ${radius} 0 0 1 `;
  const point = (sign: number): string =>
    `q0 ${sign * cusp * 0.6} ${sign * 4} ${sign * cusp}q${-sign * 4} ${sign * cusp * 0.4} ${-sign * 4} ${sign * cusp}`;
  return (
    `M${side + radius} ${top}H${right - radius}${corner}${right} ${top + radius}` +
    `V${middle - cusp}${point(1)}V${bottom - radius}${corner}${right - radius} ${bottom}` +
    `H${side + radius}${corner}${side} ${bottom - radius}` +
    `V${middle + cusp}${point(-1)}V${top + radius}${corner}${side + radius} ${top}Z`
  );
}

function cartouche(face: string[], rule: number, innerRule?: string): Draw {
  return (width, height) =>
    bound(cartouchePath(width, height), face, rule) +
    (innerRule ? hairline(cartouchePath(width, height, 3.2), innerRule) : "");
}

function hairline(d: string, color = GOLD): SvgMarkup {
  return stroked(d, color, 0.8, { "stroke-opacity": 0.65 });
}

function crest(width: number): SvgMarkup {
  const tendril =
    stroked(TENDRIL, INK, 2.8, { "stroke-opacity": 0.55 }) + stroked(TENDRIL, GOLD, 1.4);
  return group(
    { transform: `translate(${width / 2} 1) scale(${Math.min(1, width / 170)})` },
    tendril,
    group({ transform: "scale(-1 1)" }, tendril),
    filled(lozengePath([0, 0], 7), CRIMSON, { stroke: GOLD, "stroke-width": 1.6 }),
    filled("M0-7.4V0h-5.9Z", RUBY),
  );
}

/** A book's cover: double rules, a stud in each scooped corner and a ruby crest. */
function cover(width: number, height: number): SvgMarkup {
  const corners = [2.5, width - 2.5].flatMap((x) => [2.5, height - 2.5].map((y): Point => [x, y]));
  const studs = corners.map((corner) => sparkPath(corner, 7.5)).join("");
  return [
    bound(ticketPath(width, height, 12, 1), LEATHER, 2.4),
    hairline(ticketPath(width, height, 12, 5.5)),
    filled(studs, GOLD, { stroke: INK, "stroke-width": 0.7 }),
    crest(width),
  ].join("");
}

function turnCard(width: number, height: number): SvgMarkup {
  const rose = compassRose([width - 54, 52], 40);
  return cover(width, height) + (width > 280 ? group({ opacity: 0.15 }, rose) : "");
}

function row(width: number, height: number): SvgMarkup {
  const edge = { stroke: GOLD, "stroke-opacity": 0.4 };
  return filled(ticketPath(width, height, 6, 0.5), INKS.row.fill, edge);
}

/** What is chosen lies open: a vellum page, ruled in red, with a ruby at each side. */
function openPage(width: number, height: number): SvgMarkup {
  const clasps = [1, width - 1].map((x) => lozengePath([x, height / 2], 3.8, 5.5)).join("");
  return [
    bound(ticketPath(width, height, 6, 1), [IVORY, "#EBDAB0"], 2),
    hairline(ticketPath(width, height, 6, 3), CRIMSON),
    filled(clasps, CRIMSON, { stroke: GOLD }),
  ].join("");
}

function medallion(width: number, height: number): SvgMarkup {
  const ring = (inset: number): string =>
    boxPath(inset, inset, width - 2 * inset, height - 2 * inset, height);
  return bound(ring(1), LEATHER, 1.8) + stroked(ring(4), GOLD, 0.6, { "stroke-opacity": 0.4 });
}

function proclamation(width: number, height: number): SvgMarkup {
  return (
    bound(ticketPath(width, height, 7, 1), [WINE, INKS.notice.fill], 1.8) +
    hairline(ticketPath(width, height, 7, 4))
  );
}

const GILT_FRAMES: Record<Exclude<FrameKind, "row">, Draw> = {
  bar: cartouche(LEATHER, 1.8),
  panel: cover,
  turn: turnCard,
  tab: cartouche(LEATHER, 1.6),
  chosen: openPage,
  chip: cartouche(LEATHER, 1.5),
  button: cartouche(INLAY, 1.4),
  primary: cartouche([PALE_GOLD, "#ECC565", GOLD, "#C9973A"], 1.8, "#6B4410"),
  danger: cartouche(["#AC243C", WINE], 1.6),
  control: medallion,
  badge: cartouche(INLAY, 1.1),
  notice: proclamation,
};

export function frame(kind: FrameKind, width: number, height: number): SvgMarkup {
  if (kind === "row") return row(width, height);
  return goldLeaf(width, height) + GILT_FRAMES[kind](width, height);
}
