import type { MapDesign, RoadDesign, RoadLook } from "../../../../art/style/design";
import { byZoom, CLOSE_ZOOM, farAndNear, is } from "../../../../art/style/expressions";
import type { Stroke } from "../../../../art/style/layers";
import type { Sprite } from "../../../../art/types";
import { COAL, COBBLE, CREAM, GOLD, PLANK, TIMBER } from "../palette";
import { FOAM } from "./materials";
import { mottle, texture } from "./textures";

const KERB = "#45444F";
const PAVED_ZOOM = 14;

/** Staggered courses of setts that run along the road. */
function paving(color: string, courses: number, contrast: number): Sprite {
  return texture([32, courses * 8], color, (x, y) => {
    const along = (x + (Math.floor(y / 8) % 2) * 4) % 32;
    const isJoint = along % 8 === 7 || (y % 8 === 7 && y < courses * 8 - 1);
    return isJoint ? -contrast : mottle(along / 8, y / 8, contrast * 0.8, 2);
  });
}

export const ROAD_SPRITES: Record<string, Sprite> = {
  setts: paving("#ECEEF1", 2, 0.09),
  "setts-near": paving("#CDD0D6", 3, 0.15),
  flags: paving("#FBEFD0", 2, 0.09),
  "flags-near": paving("#E6DFCC", 4, 0.14),
};

/** Kerbs are soft from afar, so that only names and the route are edged in black. */
function street(pattern: string, farColor: string, [home, guidance]: [number, number]): RoadLook {
  const width: Stroke["width"] = [home, guidance];
  const kerb = byZoom([12, "#6A9048"], [14, "#5B6657"], [CLOSE_ZOOM, KERB]);
  return {
    casing: [{ color: kerb, width: [home + 2.4, guidance + 5] }],
    surface: [
      { color: farColor, width, maxzoom: PAVED_ZOOM },
      { pattern: farAndNear(pattern, `${pattern}-near`), width, minzoom: PAVED_ZOOM },
    ],
    over: [{ color: COBBLE, width, opacity: 0.22, cap: "butt", minzoom: CLOSE_ZOOM }],
  };
}

export const ROADS: RoadDesign = {
  major: street("flags", "#F6EDD6", [8.5, 31]),
  minor: street("setts", "#D9E3D2", [6, 21]),
  service: [
    {
      color: ["case", is("class", "pedestrian"), "#D8D2C0", "#AE9663"],
      width: [1.6, 8],
      cap: "square",
      join: "miter",
    },
  ],
  path: [{ color: "#D2B577", width: [1.6, 4.5], dash: [1, 0.7] }],
  cycleway: [{ color: "#C98F5C", width: [1.8, 5], dash: [2, 0.6] }],
  steps: [{ color: COBBLE, width: [3, 9], dash: [0.35, 0.25] }],
  rail: [
    { color: TIMBER, width: [5.5, 15], dash: [0.3, 0.4], minzoom: PAVED_ZOOM },
    { color: farAndNear("#55535E", "#DADDE3"), width: [0.9, 2], gap: [1.8, 6] },
  ],
  ferry: [{ color: FOAM, width: [2, 4], dash: [1, 2], opacity: 0.6 }],
  bridge: [
    { color: "#4A2C14", width: [6, 16] },
    { color: PLANK, width: [4, 12] },
  ],
  tunnel: { fill: "#8A8C96", edge: KERB },
  oneWay: KERB,
};

function mitred(...pens: Stroke[]): Stroke[] {
  return pens.map((pen) => ({ cap: "square", join: "miter", ...pen }));
}

export const ROUTE: MapDesign["route"] = {
  others: mitred({ color: "#2E2150", width: [9.5, 24] }, { color: "#B79BF2", width: [5.5, 17] }),
  travelled: [{ color: COAL, width: [3, 7], opacity: 0.25, cap: "butt" }],
  lastLeg: [
    { color: COAL, width: [6, 11], cap: "butt" },
    { color: GOLD, width: [3, 6], dash: [1, 1] },
  ],
  chosen: mitred(
    { color: COAL, width: [13, 35] },
    { color: CREAM, width: [8, 28] },
    { color: GOLD, width: [7, 22] },
  ),
};
