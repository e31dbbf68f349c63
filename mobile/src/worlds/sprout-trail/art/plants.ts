import { type Point, polar } from "../../arrowShapes";
import { circlePath, filled, moved } from "../../svg";
import type { SvgMarkup } from "../../types";
import { APRICOT, LEAF, PINE, SUN, WHITE } from "../palette";
import { gloss, puffPath, SPROUT } from "../shapes";
import { FINE } from "./fittings";
import { dab, pool, type Toy } from "./toys";

interface Foliage {
  outline: string;
  shade: string;
  body: string;
  light: string;
}

const GREEN: Foliage = { outline: PINE, shade: "#23965D", body: "#35B870", light: LEAF };
const LIME: Foliage = { outline: PINE, shade: "#43AD58", body: "#6BCB62", light: "#B0EC82" };
const PINK: Foliage = { outline: "#A8436F", shade: "#E472A3", body: "#F79CC1", light: "#FFD3E4" };

const TRUNK = filled("M-2.6-10h5.2l.8 8.5q0 2-3.4 2t-3.4-2Z", "#B57A45", { stroke: "#6E4424" });

export function daisy(centre: Point, radius: number, petals = WHITE, heart = SUN): SvgMarkup {
  const ring = [0, 1, 2, 3, 4].map((petal) =>
    circlePath(...polar(centre, radius * 0.6, petal * 72), radius * 0.44),
  );
  return dab(ring.join(""), petals) + dab(circlePath(...centre, radius * 0.36), heart);
}

function roundTree({ outline, shade, body, light }: Foliage, ...extras: SvgMarkup[]): Toy {
  const crown = puffPath([0, -20.5], 13, 13.5, 7);
  const parts = [
    pool(11),
    TRUNK,
    dab(crown, shade),
    dab(puffPath([-0.3, -23], 11.4, 10.4, 7), body),
    dab(puffPath([-1.4, -27], 7.6, 5.8, 7), light),
    filled(crown, "none"),
    gloss("M-6-28.5q1.5-2.6 4.5-2.8", 1.7, 0.7),
    ...extras,
  ];
  return { width: 32, height: 38, outline, parts };
}

function fir(): Toy {
  const tier = (y: number, scale: number, color: string): SvgMarkup => {
    const [half, rise] = [13.5 * scale, 19 * scale];
    const hem = `q${-half / 3} 5 ${(-2 * half) / 3} 0`.repeat(3);
    return filled(
      `M${-half} ${y}Q${-half / 2} ${y - rise * 0.6} -2 ${y - rise}q2-2 4 0Q${half / 2} ${y - rise * 0.6} ${half} ${y}${hem}Z`,
      color,
    );
  };
  const parts = [
    pool(11),
    TRUNK,
    tier(-8.5, 1, GREEN.shade),
    tier(-17.5, 0.82, GREEN.body),
    tier(-26, 0.6, GREEN.light),
    gloss("M-3.5-30l2.3-4", 1.5, 0.7),
  ];
  return { width: 32, height: 40, outline: PINE, parts };
}

function floweringBush(): Toy {
  const mound = puffPath([0, -7.5], 11.5, 7, 8);
  const parts = [
    pool(13),
    dab(mound, GREEN.body),
    dab(puffPath([-1, -10], 8, 3.8, 7), LEAF),
    filled(mound, "none"),
    daisy([-6, -6.5], 3),
    daisy([1, -10.5], 3),
    daisy([6.5, -5.5], 3),
  ];
  return { width: 30, height: 19, outline: PINE, parts };
}

function sunflowers(): Toy {
  const bloom = (x: number, y: number): SvgMarkup =>
    [
      filled(`M${x} 0V${y}`, "none"),
      moved([x, 0], 0.6, filled(SPROUT, LEAF)),
      filled(puffPath([x, y], 5, 5, 9), SUN, { ...FINE, stroke: "#A8691A" }),
      dab(circlePath(x, y, 2.5), "#8A5527"),
    ].join("");
  return {
    width: 30,
    height: 29,
    outline: PINE,
    parts: [pool(12), bloom(-6, -15), bloom(5.5, -21)],
  };
}

const ORANGES = circlePath(-7, -19, 2.4) + circlePath(6.5, -23.5, 2.4) + circlePath(2.5, -14, 2.4);

export const PLANTS = {
  oak: roundTree(GREEN),
  lime: roundTree(LIME),
  orange: roundTree(GREEN, filled(ORANGES, APRICOT, { "stroke-width": 0.8 })),
  blossom: roundTree(PINK, daisy([6, -21], 2.6), daisy([-5, -16], 2.6)),
  fir: fir(),
  bush: floweringBush(),
  sunflowers: sunflowers(),
};
