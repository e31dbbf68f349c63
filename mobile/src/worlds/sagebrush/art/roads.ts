import type { MapDesign, RoadDesign } from "../../../../art/style/design";
import { byZoom, CLOSE_ZOOM, type Expression, is } from "../../../../art/style/expressions";
import type { Stroke } from "../../../../art/style/layers";
import { CREAM, INK, RED, SEPIA, TAN, WOOD } from "../palette";
import { FADED_INK, PINE_BOARD, WATER_INK } from "./tints";

const RUT = "#B5834A";
const ROUTE_RED = "#C9281C";
const MAIN_ROAD: Expression = ["case", is("class", "motorway"), "#F3D483", CREAM];
/** On the home map, alleys fade so that they are not taken for streets. */
const PROMENADES_ONLY: Expression = ["case", is("class", "pedestrian"), 1, 0.35];

function wagonRuts(gap: number): Stroke {
  return {
    color: RUT,
    width: [0.5, 1.1],
    gap: [gap / 4, gap],
    dash: [12, 3, 4, 3],
    minzoom: CLOSE_ZOOM,
  };
}

/** Bare paper between two pen lines. From far off, a side street is one faint line. */
export const ROADS: RoadDesign = {
  major: {
    under: [{ color: INK, width: [14, 49], dash: [0.03, 0.22], minzoom: CLOSE_ZOOM }],
    casing: [{ color: byZoom([10, FADED_INK], [13.5, INK]), width: [11, 39] }],
    surface: [{ color: MAIN_ROAD, width: [7.6, 33], minzoom: 10.5 }],
    markings: [
      { color: "#B0622C", width: [1, 2], dash: [4, 3.5], minzoom: 14, maxzoom: CLOSE_ZOOM },
      wagonRuts(10),
    ],
    over: { color: CREAM, width: [7.6, 33], opacity: 0.4 },
  },
  minor: {
    casing: [{ color: byZoom([11, TAN], [12.3, FADED_INK], [14, INK]), width: [6.8, 26] }],
    surface: [{ color: CREAM, width: [4.4, 21.5], minzoom: 12.5 }],
    markings: [wagonRuts(7)],
    over: { color: CREAM, width: [4.4, 21.5], opacity: 0.4 },
  },
  service: [
    { color: SEPIA, width: [2.3, 8.4], filter: is("class", "pedestrian"), maxzoom: CLOSE_ZOOM },
    { color: SEPIA, width: [0.4, 0.9], gap: [1.4, 7], dash: [5, 3], minzoom: CLOSE_ZOOM },
    { color: "#F1DFB2", width: [1.4, 7], opacity: byZoom([14.5, PROMENADES_ONLY], [15.5, 1]) },
  ],
  path: [{ color: SEPIA, width: [0.7, 1.6], dash: [4, 3] }],
  cycleway: [{ color: "#44604F", width: [0.9, 2], dash: [5, 2, 1, 2] }],
  steps: [{ color: SEPIA, width: [3, 8], dash: [0.15, 0.3] }],
  rail: [
    { color: FADED_INK, width: [5, 14], dash: [0.2, 0.7], minzoom: 13 },
    { color: byZoom([12, FADED_INK], [15, WOOD]), width: [0.5, 1.1], gap: [1.4, 6] },
  ],
  ferry: [{ color: WATER_INK, width: [1, 2], dash: [1.5, 3], opacity: 0.7 }],
  bridge: [
    { color: INK, width: [5.5, 16] },
    { color: PINE_BOARD, width: [3.8, 12.5] },
    { color: SEPIA, width: [3.8, 12.5], dash: [0.03, 0.16], minzoom: 15 },
  ],
  tunnel: { fill: CREAM, edge: SEPIA },
  oneWay: SEPIA,
};

/**
 * Red ink, with other routes in indigo pencil. The cream margin parts a route from the inked
 * streets by day, and lights it at night.
 */
export const ROUTE: MapDesign["route"] = {
  others: [
    { color: CREAM, width: [11.5, 25] },
    { color: "#2A2542", width: [8.5, 21] },
    { color: "#9596B2", width: [5.5, 16] },
  ],
  travelled: [{ color: RED, width: [2.5, 4], dash: [2.4, 1.6], opacity: 0.55 }],
  lastLeg: [
    { color: CREAM, width: [5.5, 10] },
    { color: ROUTE_RED, width: [3, 6], dash: [1.2, 0.9] },
  ],
  chosen: [
    { color: CREAM, width: [14, 35] },
    { color: "#4A0E09", width: [10.4, 30] },
    { color: ROUTE_RED, width: [7.4, 24.5] },
  ],
};
