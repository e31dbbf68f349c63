import type { MapDesign, RoadDesign } from "../../../../art/style/design";
import { byZoom, type Expression, is, type Size } from "../../../../art/style/expressions";
import type { Stroke } from "../../../../art/style/layers";
import { BERRY, JAM, WHITE } from "../palette";
import { LEDGE, TRAIL, TRAIL_EDGE } from "./tints";

const HONEY: Expression = ["case", is("class", "motorway"), "#FFC56B", "#FFE08A"];
const LANE = "#E9F5BC";
const MAJOR_WIDTH: Size = [9.6, 31];
const MINOR_WIDTH: Size = [6.4, 22];

/** Round stepping stones, `apart` times their width from one to the next. */
function stones(color: string, width: Size, apart: number, minzoom?: number): Stroke {
  return { color, width, dash: [0.2, apart], cap: "round", minzoom };
}

/** Fat sandy trails on a green ledge. */
export const ROADS: RoadDesign = {
  major: {
    under: [{ color: LEDGE, width: [14.2, 41], shift: [0, 1.5], minzoom: 14 }],
    casing: [
      { color: byZoom([11, "#CF9A45"], [14, "#B9772A"], [17, "#A5651F"]), width: [12.6, 36] },
    ],
    surface: [{ color: HONEY, width: MAJOR_WIDTH }],
    markings: [stones(WHITE, [2.4, 5.5], 3.2, 14)],
    over: { color: HONEY, width: MAJOR_WIDTH, opacity: 0.25 },
  },
  minor: {
    under: [{ color: LEDGE, width: [10.6, 31], shift: [0, 1.2], minzoom: 14 }],
    casing: [
      {
        color: byZoom([13, "#9BC878"], [14, TRAIL_EDGE], [17, "#A1763A"]),
        width: [9, 27],
        minzoom: 13,
      },
    ],
    surface: [{ color: TRAIL, width: MINOR_WIDTH }],
    markings: [stones("#EDD5A0", [1.6, 4.6], 3.6, 15.3)],
    over: { color: TRAIL, width: MINOR_WIDTH, opacity: 0.3 },
  },
  service: [
    { color: LANE, width: [2.2, 8], filter: is("class", "pedestrian"), maxzoom: 15 },
    { color: LANE, width: [2.2, 8], minzoom: 15 },
  ],
  path: [stones("#FBF3C4", [1.7, 4.6], 1.9)],
  cycleway: [{ color: "#DDF8F0", width: [1.2, 3.2], dash: [2.4, 2.4], cap: "round" }],
  steps: [{ color: TRAIL, width: [3.5, 10], dash: [0.3, 0.25] }],
  rail: [
    { color: "#C99A62", width: [6.5, 17], dash: [0.3, 0.45], minzoom: 14 },
    { color: "#6B7BAA", width: [0.9, 2.2], gap: [2.2, 6.5], minzoom: 14 },
    { color: "#7F8FB8", width: 3.4, maxzoom: 14 },
  ],
  ferry: [stones(WHITE, [2, 4], 3)],
  bridge: [
    { color: "#7C4D27", width: [7.5, 18] },
    { color: "#E2AE6E", width: [5.5, 14] },
    { color: "#A9713B", width: [5.5, 14], dash: [0.04, 0.18], minzoom: 15 },
  ],
  tunnel: { fill: TRAIL, edge: "#96682A" },
  oneWay: "#96682A",
};

/** Berry red between white edges, like a boiled sweet. */
export const ROUTE: MapDesign["route"] = {
  others: [
    { color: "#9A4A72", width: [9.5, 22] },
    { color: "#FFB9D0", width: [6.2, 17] },
  ],
  travelled: [{ color: BERRY, width: [6, 18], opacity: 0.16 }],
  lastLeg: [{ color: WHITE, width: [6.5, 12] }, stones(BERRY, [3.8, 7.5], 1.6)],
  chosen: [
    { color: JAM, width: [14, 36], shift: [0, 2], opacity: 0.35 },
    { color: JAM, width: [14, 36] },
    { color: WHITE, width: [11.4, 31.5] },
    { color: BERRY, width: [8, 24.5] },
  ],
};
