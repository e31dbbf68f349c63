import type { Lettering, MapDesign } from "../../../../art/style/design";
import { CREAM, INK, PAPER, SEPIA } from "../palette";
import { FOOTPRINTS, TERRAIN } from "./ground";
import { ROADS, ROUTE } from "./roads";
import { SCENERY } from "./scenery";
import { OPEN_WATER, SHALLOWS, WATER_INK } from "./tints";

const TYPE = "#2A170A";
const SLAB: Lettering = { font: "ZillaSlab_700Bold", size: 12, color: TYPE, halo: CREAM };
const POSTER: Lettering = { font: "Rye_400Regular", size: 12, color: TYPE, tracking: 0.04 };

export const MAP: MapDesign = {
  overview: {
    sea: { color: OPEN_WATER, pattern: "folded-paper" },
    land: { color: PAPER, pattern: "sierras" },
    coast: [
      { color: "#93A594", width: 25 },
      { color: "#B0C6B4", width: 23.5 },
      { color: "#6F8779", width: 14 },
      { color: SHALLOWS, width: 12.5 },
      { color: WATER_INK, width: 7 },
      { color: SHALLOWS, width: 6 },
      { color: INK, width: 2.6 },
    ],
    lines: [{ color: WATER_INK, width: 0.7, opacity: 0.4 }],
  },
  uncharted: {
    color: "#EAD5A6",
    pattern: "paper",
    edge: [
      { color: INK, width: 6.5, join: "miter" },
      { color: CREAM, width: 4, dash: [5, 5], join: "miter" },
    ],
  },
  terrain: TERRAIN,
  footprints: FOOTPRINTS,
  roads: ROADS,
  standing: [],
  scenery: SCENERY,
  // A warm dark keeps the paper brown, as by a lantern. A blue one turns it grey.
  night: { color: "#160802", opacity: 0.6 },
  route: ROUTE,
  labels: {
    street: { ...SLAB, tracking: 0.03 },
    town: { ...POSTER, size: 15, color: CREAM, halo: CREAM, haloWidth: 0.2, plate: "town-sign" },
    district: { ...SLAB, size: 10.5, color: INK, uppercase: true, tracking: 0.18 },
    park: { ...SLAB, size: 11.5, color: "#2F3A16", halo: "#EDE6BA", tracking: 0.06 },
    water: { ...POSTER, size: 14.5, color: "#14261F", halo: "#D5DDC2", tracking: 0.08 },
    houseNumber: { ...SLAB, size: 9.5, color: SEPIA },
    pin: { ...SLAB, size: 10.5 },
    plate: { font: SLAB.font, size: 15, color: TYPE },
  },
};
