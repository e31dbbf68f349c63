import { type Figure } from "../../../../art/figures";
import { type Point, polar } from "../../arrowShapes";
import { filled, noise, repeat, stroked } from "../../svg";
import type { SvgMarkup } from "../../types";
import { SAGUARO } from "../outlines";
import { INK, SAGE, WOOD } from "../palette";
import { finePen, groundShadow, hatching, tint } from "./engraving";

/** Tiers of boughs from the tip down one side, then back in to the trunk. */
function boughs(height: number, tiers: number, side: 1 | -1): string {
  const drop = (height - 6) / (tiers + 0.4);
  const edge = repeat(tiers, (tier) => {
    const reach = side * (4.5 + (7.5 * tier) / (tiers - 1));
    const y = -height + drop * (tier + 1.4);
    return `Q${reach * 0.55} ${y - drop * 0.4} ${reach} ${y}L${reach * 0.42} ${y - 1}`;
  });
  return `M0 ${-height}${edge}L0-6`;
}

function pine(height: number, tiers: number, color: string): Figure {
  const [lit, shaded] = [boughs(height, tiers, -1), boughs(height, tiers, 1)];
  const needles = (side: number): string =>
    repeat(
      tiers - 1,
      (tier) =>
        `M${side * 1.5} ${-13 - (tier * (height - 9)) / tiers}l${side * (3 - tier * 0.6)} 3.6`,
    );
  return {
    width: 30,
    height: height + 2,
    parts: [
      groundShadow(0, 14),
      tint("M-1.3-8h2.6l.5 9h-3.6Z"),
      tint(lit, color),
      tint(shaded, "#4B3A1E"),
      finePen(needles(-1)),
      finePen(needles(1), SAGE),
      stroked(lit + shaded, INK, 1.15),
    ],
  };
}

/** An oval of leafy lobes, and the part of it that is turned from the light. */
function foliage(
  [x, y]: Point,
  across: number,
  up: number,
  lobes: number,
  color: string,
): SvgMarkup {
  const rim = Array.from({ length: lobes }, (_, lobe) => {
    const [dx, dy] = polar([0, 0], 0.92 + noise(lobe, lobes) * 0.16, 60 + (lobe * 360) / lobes);
    return `${x + dx * across} ${y + dy * up}`;
  });
  const radius = (1.75 * (across + up)) / lobes;
  const round = (stops: string[]): string => `M${stops.join(`A${radius} ${radius} 0 0 1 `)}`;
  const shade = `${round(rim.slice(0, Math.ceil(lobes / 2) + 1))}Q${x + across * 0.4} ${y + up * 0.4} ${rim[0]}`;
  return filled(round([...rim, rim[0]]), color) + hatching(shade);
}

function cottonwood(color: string): Figure {
  return {
    width: 38,
    height: 38,
    parts: [
      groundShadow(0, 17),
      filled("M-2.5 0q1.5-6-2-14h8q-3 8-1 14Z", WOOD),
      foliage([0, -23], 13.5, 10.5, 9, color),
      finePen("M-9-25q1-4 5-3M-1-29q3-2.5 5.5.5M-4-21q2-3 5-1.5"),
    ],
  };
}

export const PLANTS = {
  pine: pine(40, 4, "#B5B174"),
  spruce: pine(46, 5, "#9CA56A"),
  pinyon: pine(34, 3, "#DDCB90"),
  cottonwood: cottonwood("#BDB678"),
  aspen: {
    width: 26,
    height: 42,
    parts: [
      groundShadow(0, 12),
      filled("M-.6 0v-14H.6V0Z", INK),
      foliage([0, -24], 7, 14, 9, "#D9B560"),
      finePen("M-3.5-29q1-3 3.5-2.5M-4-22q1-3 3.5-2.5"),
    ],
  },
  saguaro: {
    width: 28,
    height: 32,
    parts: [
      groundShadow(0, 13),
      filled(SAGUARO, "#98A368"),
      finePen("M.6-26V-2M-7.9-20v4q0 3 3 3.6M7.9-23v4q0 3-3 3.6M-6 0l-2-4M-8.5 0l-3-2.5"),
    ],
  },
  sagebrush: {
    width: 36,
    height: 18,
    parts: [
      groundShadow(-6, 17),
      foliage([8, -5.5], 5.5, 3.5, 7, SAGE),
      foliage([-4, -9], 9, 5, 9, "#BCC298"),
      finePen("M-4 0v-8M-4 0l-5-7M-4 0l4-7"),
    ],
  },
} satisfies Record<string, Figure>;
