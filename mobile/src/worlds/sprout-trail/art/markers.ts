import type { Category } from "@elseway/shared";
import { pinSprites } from "../../../../art/figures";
import type { RequiredSprite, Sprite } from "../../../../art/types";
import { boxPath, circlePath, filled, moved, starPath, stroked } from "../../svg";
import { icon } from "../icons";
import { INKS } from "../inks";
import { BERRY, NAVY, SUN, WHITE } from "../palette";
import { gloss, ROUND, sprout } from "../shapes";
import { assembled, dab, pool } from "./toys";

function puck(): Sprite {
  const dart = "M42 28.5l10.5 24L42 47.5l-10.5 5Z";
  const markup = [
    filled(circlePath(42, 42, 38), WHITE, {
      "fill-opacity": 0.25,
      "stroke-opacity": 0.7,
      stroke: WHITE,
      "stroke-width": 1.8,
    }),
    filled(circlePath(42, 42, 29), WHITE, { stroke: NAVY, "stroke-width": 3.4 }),
    filled(circlePath(42, 42, 22), "#2F7BFF", { stroke: "#1C5FDB", "stroke-width": 2 }),
    gloss("M25.5 36a17.5 17.5 0 0 1 9-10", 2.8),
    stroked(dart, NAVY, 7),
    filled(dart, SUN, { ...ROUND, stroke: SUN, "stroke-width": 3.6 }),
  ];
  return { width: 84, height: 84, markup: markup.join("") };
}

function balloonPin(category: Category): Sprite {
  const balloon = "M13.5 32.3a15.5 15.5 0 1 1 9 0L18 39.5Z";
  const edge = { ...ROUND, stroke: NAVY, "stroke-width": 2 };
  const picture =
    category === "other"
      ? sprout([17.5, 24], 0.95, 1.5)
      : moved([7.4, 6.6], 0.88, icon(category, INKS.chip));
  const markup = [
    moved([18, 41.5], 0.6, pool(10)),
    moved([0, 1.5], 1, filled(balloon, NAVY, edge)),
    filled(balloon, WHITE, edge),
    picture,
  ];
  return { width: 36, height: 44, markup: markup.join("") };
}

function goalFlag(): Sprite {
  const size = { width: 76, height: 68 };
  const parts = [
    filled("M-11-3v3c3 4.5 19 4.5 22 0v-3Z", NAVY),
    filled("M-11-3c0-6 22-6 22 0s-22 6-22 0Z", SUN),
    filled("M2-53c11-5 20 5 33 0v23c-13 5-22-5-33 0Z", BERRY),
    dab(starPath([18.5, -41], 8, 4), WHITE),
    filled(boxPath(-2.4, -56, 4.8, 54, 2.4), WHITE),
    filled(circlePath(0, -57.5, 4.2), SUN),
  ];
  return { ...size, markup: moved([38, 63.5], 1, assembled({ ...size, parts }, 2)) };
}

function pillSign(): Sprite {
  const markup =
    filled(boxPath(0, 0, 40, 26, 11), NAVY) + filled(boxPath(1.7, 1.7, 36.6, 20.4, 9.3), WHITE);
  return { width: 40, height: 26, markup, stretch: { x: 11, y: 6 } };
}

const ROUTE_MARK = filled("M3.5 4l7 4.5-7 4.5Z", WHITE, {
  ...ROUND,
  stroke: WHITE,
  "stroke-width": 3,
});

export const MARKERS: Record<RequiredSprite, Sprite> = {
  puck: puck(),
  destination: goalFlag(),
  plate: pillSign(),
  "route-mark": { width: 14, height: 17, markup: ROUTE_MARK },
  ...pinSprites(balloonPin),
};
