import type { Category } from "@elseway/shared";
import { pinSprites } from "../../../../art/figures";
import type { RequiredSprite, Sprite } from "../../../../art/types";
import type { Point } from "../../arrowShapes";
import { boxPath, circlePath, filled, group, starPath, stroked } from "../../svg";
import { icon } from "../icons";
import { INKS } from "../inks";
import { CRIMSON, GOLD, INK, IVORY, LAPIS, NAVY, OLD_GOLD, PALE_GOLD, WINE } from "../palette";
import { facetsPath, goldLeaf, LEAF, lozengePath, sparkPath } from "../tooling";
import { castShadow, glaze, painted } from "./brush";
import { MARGIN, VIOLET } from "./pigments";

const FIELDS: Record<Category, string> = {
  food: CRIMSON,
  coffee: LAPIS,
  bar: "#56308A",
  grocery: "#1F5F48",
  other: "#5B4030",
};

/** An ivory dart in a sunburst. */
function puck(): Sprite {
  const centre: Point = [42, 42];
  const rays = starPath(centre, 39, 28, 16);
  const markup = [
    filled(circlePath(...centre, 42), PALE_GOLD, { "fill-opacity": 0.35 }),
    filled(rays, "#F0CB68"),
    filled(facetsPath(centre, 39, 28, 16), OLD_GOLD),
    stroked(rays, INK, 1.3),
    filled(circlePath(...centre, 27), GOLD, { stroke: INK }),
    filled(circlePath(...centre, 24.5), NAVY),
    stroked(circlePath(...centre, 21.5), GOLD, 0.7),
    filled("M42 21.5 55.5 57 42 49.5 28.5 57Z", IVORY),
    filled("M42 21.5 55.5 57 42 49.5Z", GOLD),
  ];
  return { width: 84, height: 84, markup: markup.join("") };
}

function shield(category: Category): Sprite {
  const outline = "M3 5.5q9 .5 15-3 6 3.5 15 3V21c0 10-7 15.5-15 20.5C10 36.5 3 31 3 21Z";
  const charge = icon(category === "other" ? "mileage" : category, INKS.danger);
  const markup = [
    goldLeaf(36, 44),
    stroked(outline, INK, 4.4),
    filled(outline, FIELDS[category]),
    filled("M18 2.5q6 3.5 15 3V21c0 10-7 15.5-15 20.5Z", INK, { "fill-opacity": 0.2 }),
    stroked(outline, LEAF, 2.4),
    group({ transform: "translate(7.4 9.6) scale(.88)" }, charge),
  ];
  return { width: 36, height: 44, markup: markup.join("") };
}

/** A standard in the route's own violet. */
function destination(): Sprite {
  const parts = [
    castShadow(11),
    filled("M-7 1q5-2 5.3-7v-52h3.4v52Q2-1 7 1Z", GOLD),
    filled(lozengePath([0, -62], 4, 6.5), PALE_GOLD),
    filled("M-18-53h36v41L0-21-18-12Z", PALE_GOLD, { "stroke-width": 1.5 }),
    glaze("M-15-52h30v35.3L0-24.2-15-16.7Z", VIOLET),
    glaze(sparkPath([0, -38], 11), IVORY),
    glaze(facetsPath([0, -38], 11, 4, 4), GOLD),
    filled(boxPath(-22, -55.5, 44, 4, 2), GOLD),
  ];
  return painted({ width: 48, height: 70, parts }, 1);
}

/** A ribbon with crimson tails. */
function ribbon(face: string): Sprite {
  const markup = group(
    { stroke: INK, "stroke-linejoin": "round" },
    filled("M14 6H1l4.5 10.5L1 27h13ZM50 6h13l-4.5 10.5L63 27H50Z", CRIMSON),
    filled("M9 24l5 3v-3ZM55 24l-5 3v-3Z", WINE),
    filled(boxPath(9, 2, 46, 22), face),
    stroked("M11 4.3h42M11 21.7h42", GOLD, 0.9),
  );
  return { width: 64, height: 28, markup, stretch: { x: 17, y: 8 } };
}

export const MARKERS: Record<RequiredSprite | "town-ribbon", Sprite> = {
  puck: puck(),
  destination: destination(),
  plate: ribbon(MARGIN),
  "town-ribbon": ribbon(NAVY),
  "route-mark": {
    width: 18,
    height: 16,
    markup: filled("M17.5 8Q8 10.5 1 15.5L5.5 8 1 .5Q8 5.5 17.5 8Z", PALE_GOLD),
  },
  ...pinSprites(shield),
};
