import type { Lettering, MapDesign } from "../../../../art/style/design";
import { CRIMSON, GOLD, INK, NAVY, PALE_GOLD, WINE } from "../palette";
import { FOOTPRINTS, TERRAIN } from "./ground";
import { DEEP, MARGIN, SHOALS, UMBER } from "./pigments";
import { ROADS, ROUTE } from "./roads";
import { SCENERY } from "./scenery";

const ITALIC: Lettering = {
  font: "Alegreya_700Bold_Italic",
  size: 12.5,
  color: "#2A1B14",
  halo: MARGIN,
  tracking: 0.02,
};
const CAPITALS: Lettering = { font: "Cinzel_800ExtraBold", size: 12, color: WINE, tracking: 0.05 };

export const MAP: MapDesign = {
  overview: {
    sea: { color: DEEP, pattern: "waves" },
    land: { color: "#E9E2B8", pattern: "realms" },
    coast: [
      { color: SHOALS, width: 30, blur: 14, opacity: 0.8 },
      { color: GOLD, width: 6 },
      { color: INK, width: 1.8 },
    ],
    lines: [{ color: GOLD, width: 0.7, opacity: 0.4 }],
  },
  uncharted: {
    color: "#EBDDBA",
    pattern: "rhumbs",
    edge: [
      { color: INK, width: 10, join: "miter" },
      { color: GOLD, width: 8, join: "miter" },
      { color: NAVY, width: 4, join: "miter" },
      { color: CRIMSON, width: 4, dash: [4, 4], join: "miter" },
    ],
  },
  terrain: TERRAIN,
  footprints: FOOTPRINTS,
  roads: ROADS,
  standing: [],
  scenery: SCENERY,
  night: { color: "#01123C", opacity: 0.61 },
  route: ROUTE,
  labels: {
    street: ITALIC,
    town: { ...CAPITALS, size: 14, color: PALE_GOLD, plate: "town-ribbon" },
    district: { ...CAPITALS, size: 11.5, halo: MARGIN, tracking: 0.1 },
    park: { ...ITALIC, size: 12, color: "#1C4631", halo: "#EEF0CE" },
    water: { ...CAPITALS, size: 13.5, color: PALE_GOLD, halo: NAVY, tracking: 0.1 },
    houseNumber: { ...ITALIC, size: 10.5, color: UMBER },
    pin: { ...ITALIC, size: 11, color: "#4F0E1B" },
    plate: { ...CAPITALS, size: 14, tracking: 0.02 },
  },
};
