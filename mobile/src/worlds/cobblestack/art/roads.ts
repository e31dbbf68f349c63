import type { MapDesign, RoadDesign, RoadLook } from "../../../../art/style/design";
import {
  byZoom,
  CLOSE_ZOOM,
  type Expression,
  farAndNear,
  is,
} from "../../../../art/style/expressions";
import type { Stroke } from "../../../../art/style/layers";
import type { Sprite } from "../../../../art/types";
import { COAL, COBBLE, CREAM, GOLD, OLD_GOLD, TIMBER } from "../palette";
import { FOAM } from "./materials";
import { mottle, texture } from "./textures";

const KERB = "#45444F";
const PAVED_ZOOM = 14;

/** Three staggered courses of setts that run along the road. */
function paving(color: string): Sprite {
  return texture([32, 23], color, (x, y) => {
    const along = (x + (Math.floor(y / 8) % 2) * 4) % 32;
    const isJoint = along % 8 === 7 || y % 8 === 7;
    return isJoint ? -0.2 : mottle(along / 8, y / 8, 0.14, 2);
  });
}

export const ROAD_SPRITES: Record<string, Sprite> = {
  granite: paving("#E9EBEF"),
  sandstone: paving("#F5EBD0"),
};

/** From afar streets fade toward the grass, which leaves the route the boldest line. */
function street(
  pattern: string,
  farColor: Expression,
  [home, guidance]: [number, number],
): RoadLook {
  const width: Stroke["width"] = [home, guidance];
  const kerb = byZoom([12, "#6A9048"], [14, "#525A52"], [CLOSE_ZOOM, KERB]);
  return {
    casing: [{ color: kerb, width: [home + 2.6, guidance + 5] }],
    surface: [
      { color: farColor, width, maxzoom: PAVED_ZOOM },
      { pattern, width, minzoom: PAVED_ZOOM },
    ],
    over: { color: COBBLE, width, opacity: 0.3 },
  };
}

export const ROADS: RoadDesign = {
  major: street("sandstone", byZoom([12, "#DFE0B0"], [14, "#F6EDD6"]), [8.5, 31]),
  minor: street("granite", byZoom([12, "#A3CA7C"], [13, "#B9D49F"], [14, "#E8EBEC"]), [6, 21]),
  service: [
    {
      color: ["case", is("class", "pedestrian"), "#D8D2C0", "#B3A566"],
      width: [1.6, 8],
      cap: "square",
      join: "miter",
    },
  ],
  path: [{ color: "#D2B577", width: [1.6, 4.5], dash: [1, 0.7] }],
  cycleway: [{ color: "#C98F5C", width: [1.8, 5], dash: [2, 0.6] }],
  steps: [{ color: COBBLE, width: [3, 9], dash: [0.35, 0.25] }],
  rail: [
    { color: TIMBER, width: [5, 15], opacity: 0.7, dash: [0.3, 0.4], minzoom: PAVED_ZOOM },
    { color: farAndNear("#77757F", "#DADDE3"), width: [0.9, 2], gap: [1.8, 6] },
  ],
  ferry: [{ color: FOAM, width: [2, 4], dash: [1, 2], opacity: 0.6 }],
  bridge: [
    { color: "#4A2C14", width: [6, 16] },
    { color: "#A87C4C", width: [4, 12] },
  ],
  tunnel: { fill: "#8A8C96", edge: KERB },
  oneWay: KERB,
};

export function mitred(...pens: Stroke[]): Stroke[] {
  return pens.map((pen) => ({ cap: "square", join: "miter", ...pen }));
}

export const ROUTE: MapDesign["route"] = {
  others: mitred({ color: "#2E2150", width: [9.5, 24] }, { color: "#B79BF2", width: [5.5, 17] }),
  travelled: [{ color: OLD_GOLD, width: [3, 6], opacity: 0.55, dash: [1, 1] }],
  lastLeg: [
    { color: COAL, width: [6, 11], cap: "butt" },
    { color: GOLD, width: [3, 6], dash: [1, 1] },
  ],
  chosen: mitred(
    { color: COAL, width: [13.5, 37] },
    { color: CREAM, width: [8, 28] },
    { color: GOLD, width: [7, 22] },
  ),
};
