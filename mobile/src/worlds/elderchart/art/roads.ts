import type { MapDesign, RoadDesign } from "../../../../art/style/design";
import { byZoom, CLOSE_ZOOM, type Expression, is } from "../../../../art/style/expressions";
import type { Stroke } from "../../../../art/style/layers";
import { CRIMSON, GOLD, INK, IVORY, OLD_GOLD, PALE_GOLD } from "../palette";
import { MARGIN, SIENNA, STONE, UMBER, VIOLET } from "./pigments";

const DARK_VIOLET = "#22104A";
const LANE = "#B39262";
const GILDING: Expression = ["case", is("class", "motorway"), "#E39A45", GOLD];

const VERGE: Stroke = { color: SIENNA, width: [0.5, 1], gap: [1.2, 5.5], opacity: 0.8 };

/** Main roads are beaded gold. A side street is one pen stroke, which opens into a cobbled lane. */
export const ROADS: RoadDesign = {
  major: {
    under: [{ color: MARGIN, width: [12, 36], minzoom: 13 }],
    casing: [{ color: byZoom([10, OLD_GOLD], [12.5, SIENNA], [14, INK]), width: [8.2, 29] }],
    surface: [{ color: GILDING, width: [5.6, 24.5], minzoom: 10.5 }],
    markings: [
      {
        color: PALE_GOLD,
        width: [0.4, 1.3],
        gap: [3.5, 16],
        cap: "butt",
        opacity: 0.8,
        minzoom: CLOSE_ZOOM,
      },
      { color: CRIMSON, width: [2.3, 6], dash: [0, 3.2], cap: "round", minzoom: 14 },
    ],
    over: { color: GOLD, width: [5.6, 24.5], opacity: 0.3 },
  },
  minor: {
    under: [{ color: MARGIN, width: [6.4, 28], minzoom: 13 }],
    casing: [
      { color: byZoom([12, SIENNA], [14, UMBER]), width: [2.3, 12], maxzoom: CLOSE_ZOOM },
      { color: UMBER, width: [3.2, 20], minzoom: CLOSE_ZOOM },
    ],
    surface: [
      { color: LANE, width: [0, 9], minzoom: 15, maxzoom: CLOSE_ZOOM },
      { pattern: "cobbles", width: [0.6, 16], minzoom: CLOSE_ZOOM },
    ],
    over: { color: LANE, width: [0.6, 16], opacity: 0.35 },
  },
  service: [
    { ...VERGE, dash: [2, 2], filter: is("class", "service"), minzoom: CLOSE_ZOOM },
    { ...VERGE, filter: is("class", "pedestrian") },
    {
      color: MARGIN,
      width: [1.2, 5.5],
      opacity: byZoom([15, ["case", is("class", "pedestrian"), 1, 0]], [CLOSE_ZOOM, 0.9]),
    },
  ],
  path: [{ color: SIENNA, width: [1, 2.2], dash: [1.6, 1.8], opacity: 0.8 }],
  cycleway: [{ color: "#2B665C", width: [0.9, 2.2], dash: [4, 2], opacity: 0.75 }],
  steps: [{ color: SIENNA, width: [3, 8], dash: [0.2, 0.3] }],
  rail: [
    { color: "#7A7080", width: [4, 11], dash: [0.14, 1.3], minzoom: 14 },
    { color: "#7A7080", width: [1, 2.6] },
  ],
  ferry: [{ color: PALE_GOLD, width: [1.2, 2.4], dash: [1, 3], opacity: 0.75 }],
  bridge: [
    { color: INK, width: [7, 17] },
    { color: STONE, width: [5.2, 14] },
    { color: SIENNA, width: [5.2, 14], dash: [0.03, 0.25], minzoom: 15 },
  ],
  tunnel: { fill: MARGIN, edge: SIENNA },
  oneWay: INK,
};

/** Royal violet, which no road or wash is painted in. Its gilt edge carries it at night. */
export const ROUTE: MapDesign["route"] = {
  others: [
    { color: DARK_VIOLET, width: [9.5, 22] },
    { color: "#C3B2EC", width: [6.5, 17] },
  ],
  travelled: [{ color: VIOLET, width: [2, 2.2], opacity: 0.5 }],
  lastLeg: [
    { color: IVORY, width: [6, 11] },
    { color: VIOLET, width: [3.6, 7], dash: [0.01, 1.6], cap: "round" },
  ],
  chosen: [
    { color: "#A56BFF", width: [26, 60], blur: [10, 20], opacity: 0.55 },
    { color: DARK_VIOLET, width: [13.4, 35] },
    { color: PALE_GOLD, width: [10.8, 30.5] },
    { color: VIOLET, width: [7.8, 24.5] },
  ],
};
