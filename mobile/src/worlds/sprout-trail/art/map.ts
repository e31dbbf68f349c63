import type { Lettering, MapDesign } from "../../../../art/style/design";
import { NAVY, PINE, WHITE } from "../palette";
import { FOOTPRINTS, TERRAIN } from "./ground";
import { ROADS, ROUTE } from "./roads";
import { SCENERY } from "./scenery";
import { GRASS, LAGOON, SAND, SEA, SHALLOWS } from "./tints";

const NAME: Lettering = {
  font: "Baloo2_700Bold",
  size: 11.5,
  color: NAVY,
  halo: WHITE,
  tracking: 0.02,
};
const SIGN: Lettering = { ...NAME, halo: undefined, plate: "plate" };

export const MAP: MapDesign = {
  overview: {
    sea: { color: SEA, pattern: "wavelets" },
    land: { color: GRASS, pattern: "grass" },
    coast: [
      { color: LAGOON, width: 26 },
      { color: SHALLOWS, width: 13 },
      { color: WHITE, width: 7.5 },
      { color: SAND, width: 4.5 },
    ],
    lines: [{ color: WHITE, width: 1.4, dash: [0.2, 4], cap: "round", opacity: 0.5 }],
  },
  uncharted: {
    color: "#C4EEC6",
    pattern: "unexplored",
    edge: [
      { color: PINE, width: 8 },
      { color: "#35B870", width: 5.6 },
      { color: WHITE, width: 2.6, dash: [0.1, 3.4], cap: "round" },
    ],
  },
  terrain: TERRAIN,
  footprints: FOOTPRINTS,
  roads: ROADS,
  standing: [],
  scenery: SCENERY,
  night: { color: "#021052", opacity: 0.6 },
  route: ROUTE,
  labels: {
    street: NAME,
    town: { ...SIGN, size: 14 },
    district: { ...NAME, size: 11.5, color: "#5B3FB0", uppercase: true, tracking: 0.08 },
    park: { ...NAME, color: "#125A43" },
    water: { ...SIGN, size: 12, color: "#1668C4", tracking: 0.05 },
    houseNumber: { ...NAME, size: 9.5, color: "#43537F" },
    pin: { ...NAME, size: 10.5 },
    plate: { ...SIGN, size: 14 },
  },
};
