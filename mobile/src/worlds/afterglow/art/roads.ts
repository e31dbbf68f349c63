import type { MapDesign, RoadDesign } from "../../../../art/style/design";
import {
  byZoom,
  CLOSE_ZOOM,
  type Expression,
  farAndNear,
  is,
} from "../../../../art/style/expressions";
import { BLUSH, CYAN, LILAC, LIME, MAGENTA, MINT, NIGHT, WHITE } from "../palette";

const BLUE = "#5C6BFF";
const PALE_TUBE = "#CBC8FF";

function motorwayOr(motorway: string, major: string): Expression {
  return ["case", is("class", "motorway"), motorway, major];
}

const GLOW = motorwayOr("#FF5A3D", MAGENTA);

/** Twin tubes over a wide blur. From far off the pair closes up into one line of light. */
export const ROADS: RoadDesign = {
  major: {
    under: [
      {
        color: GLOW,
        width: [26, 68],
        blur: [12, 22],
        opacity: byZoom([12.5, 0.28], [14.5, 0.6]),
        cap: "butt",
      },
    ],
    casing: [
      {
        color: byZoom(
          [12.8, motorwayOr("#E0702E", "#C42580")],
          [14.2, motorwayOr("#FFCBA8", BLUSH)],
        ),
        width: [8.4, 36],
      },
    ],
    surface: [
      {
        color: farAndNear("#2A0626", "#06010C"),
        width: [4.8, 30],
        minzoom: 13,
        opacity: byZoom([13, 0], [13.6, 1]),
      },
    ],
    markings: [{ color: GLOW, width: [0.6, 1.6], dash: [5, 6], minzoom: CLOSE_ZOOM }],
    over: { color: GLOW, width: [4.8, 30], opacity: 0.2 },
  },
  minor: {
    under: [
      { color: BLUE, width: [15, 44], blur: [6, 12], opacity: 0.6, cap: "butt", minzoom: 13.5 },
    ],
    casing: [
      { color: byZoom([11, "#28247A"], [13, "#4B4BC8"], [14.2, PALE_TUBE]), width: [5, 24] },
    ],
    surface: [
      {
        color: farAndNear("#161052", "#050220"),
        width: [2.6, 19],
        minzoom: 13.2,
        opacity: byZoom([13.2, 0], [14, 1]),
      },
    ],
    markings: [{ color: BLUE, width: [0.4, 1], dash: [5, 6], minzoom: CLOSE_ZOOM }],
    over: { color: BLUE, width: [2.6, 19], opacity: 0.26 },
  },
  service: [{ color: ["case", is("class", "pedestrian"), "#4A42B8", "#2C2480"], width: [1.1, 6] }],
  path: [{ color: "#23858F", width: [0.7, 1.8], dash: [3, 2.5] }],
  cycleway: [{ color: "#14A583", width: [0.9, 2.4], dash: [5, 2] }],
  steps: [{ color: "#23858F", width: [2.5, 7], dash: [0.25, 0.35] }],
  rail: [
    { color: "#7A52B8", width: [4.5, 13], dash: [0.15, 0.9], minzoom: 14, opacity: 0.7 },
    { color: "#7A52B8", width: [0.6, 1.2], gap: [1.4, 6] },
  ],
  ferry: [{ color: CYAN, width: [1, 2], dash: [4, 4], opacity: 0.5 }],
  bridge: [{ color: "#02010A", width: [4, 12], opacity: 0.85 }],
  tunnel: { fill: "#1B1458", edge: "#7468D8" },
  oneWay: LILAC,
};

export const ROUTE: MapDesign["route"] = {
  others: [
    { color: NIGHT, width: [12, 26] },
    { color: MINT, width: [7.5, 18] },
    { color: "#0A5A50", width: [4, 12] },
  ],
  travelled: [{ color: LIME, width: [3, 6], opacity: 0.3 }],
  lastLeg: [{ color: LIME, width: [3, 6], dash: [1, 1] }],
  chosen: [
    { color: LIME, width: [32, 72], blur: [14, 30], opacity: 0.5 },
    { color: NIGHT, width: [11, 30] },
    { color: LIME, width: [7.5, 24] },
    { color: WHITE, width: [2.6, 11], blur: [1, 5], opacity: 0.85 },
  ],
};
