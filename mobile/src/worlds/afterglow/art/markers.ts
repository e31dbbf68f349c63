import type { Category } from "@elseway/shared";
import { pinSprites } from "../../../../art/figures";
import type { RequiredSprite, Sprite } from "../../../../art/types";
import { circlePath, element, filled, group, stroked } from "../../svg";
import { SIGNS } from "../icons";
import { cutBox, halo, tube } from "../neon";
import { CARD, CATEGORY_COLORS, CYAN, LIME, NIGHT, WHITE } from "../palette";

function puck(): Sprite {
  const [ring, dart] = [circlePath(42, 42, 26), "M42 23l14 33-14-7.5L28 56Z"];
  const brokenRing = { "stroke-dasharray": "42 16.1", "stroke-dashoffset": -8 };
  const markup = [
    filled(circlePath(42, 42, 41), NIGHT, { "fill-opacity": 0.3 }),
    filled(circlePath(42, 42, 41), LIME, { "fill-opacity": 0.07 }),
    stroked(circlePath(42, 42, 37), LIME, 1.6, brokenRing),
    halo(ring, LIME, 8, 1.3),
    filled(ring, NIGHT),
    stroked(ring, LIME, 3),
    tube(dart, LIME, 2, 3.5),
    filled(dart, WHITE),
  ];
  return { width: 84, height: 84, markup: markup.join("") };
}

function pin(category: Category): Sprite {
  const hexagon = "M20 5l15 8.5v17L20 39 5 30.5v-17Z";
  const sign = category === "other" ? "M12 5l7 7-7 7-7-7ZM12 11.9v.2" : SIGNS[category];
  const markup = [
    halo(`${hexagon}M20 39v7`, CATEGORY_COLORS[category], 4.5),
    filled(hexagon, NIGHT),
    stroked(`${hexagon}M20 39v8`, CATEGORY_COLORS[category], 2),
    group({ transform: "translate(10.4 12.4) scale(.8)" }, stroked(sign, WHITE, 2)),
  ];
  return { width: 40, height: 50, markup: markup.join("") };
}

function destination(): Sprite {
  const diamond = "M28 6l20 20-20 20L8 26Z";
  const pad = { cx: 28, cy: 61, rx: 12, ry: 4, fill: NIGHT, stroke: LIME, "stroke-width": 1.6 };
  const markup = [
    element("ellipse", pad),
    tube("M28 46v15", LIME, 2.4),
    halo(diamond, LIME, 6, 1.4),
    stroked(diamond, NIGHT, 4),
    filled(diamond, LIME, { stroke: WHITE, "stroke-width": 1.4 }),
    stroked("M22 35V18", NIGHT, 2),
    stroked("M22 18.5h14v10H22Z", NIGHT, 1.2),
    filled("M22 18.5h4.7v5H22ZM31.3 18.5H36v5h-4.7ZM26.7 23.5h4.6v5h-4.6Z", NIGHT),
  ];
  return { width: 56, height: 66, markup: markup.join("") };
}

function plate(): Sprite {
  const outline = cutBox(44, 26, 5, 2);
  const markup = halo(outline, CYAN, 2) + filled(outline, CARD) + stroked(outline, CYAN, 1.2);
  return { width: 44, height: 26, markup, stretch: { x: 12, y: 7 } };
}

export const MARKERS: Record<RequiredSprite, Sprite> = {
  puck: puck(),
  destination: destination(),
  plate: plate(),
  "route-mark": { width: 14, height: 18, markup: filled("M1 1h5l7 8-7 8H1l7-8Z", NIGHT) },
  ...pinSprites(pin),
};
