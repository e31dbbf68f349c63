import type { Lettering, MapDesign } from "../../../../art/style/design";
import { COAL, COBBLE, WHITE } from "../palette";
import { CUBES, FOOTPRINTS } from "./cubes";
import { TERRAIN, UNBUILT } from "./ground";
import { EARTH, FOAM, GROUNDS } from "./materials";
import { ROADS, ROUTE } from "./roads";
import { SCENERY } from "./scenery";

const font = "Jersey15_400Regular";
const STRAW = "#FFE9B0";

/** Pixel letters run together when they are turned along a street, unless they are spaced out. */
const OUTLINED: Lettering = { font, size: 13.5, color: WHITE, halo: COAL, tracking: 0.06 };
const SIGN: Lettering = { font, size: 13, color: STRAW, tracking: 0.06, plate: "nameplate" };

export const MAP: MapDesign = {
  overview: {
    sea: { color: GROUNDS.deep, pattern: "deep" },
    land: { color: GROUNDS.grass, pattern: "grass" },
    coast: [
      { color: GROUNDS.water, width: 26 },
      { color: GROUNDS.shallow, width: 14 },
      { color: EARTH, width: 4, shift: [0, 3] },
      { color: GROUNDS.sand, width: 4 },
    ],
    lines: [{ color: FOAM, width: 1.5, dash: [1, 3], opacity: 0.3 }],
  },
  uncharted: {
    color: UNBUILT,
    pattern: "unbuilt",
    edge: [
      { color: "#45444F", width: 12, join: "miter" },
      { color: COBBLE, width: 8, dash: [1, 0.25], join: "miter" },
    ],
  },
  terrain: TERRAIN,
  footprints: FOOTPRINTS,
  roads: ROADS,
  standing: CUBES,
  light: { anchor: "viewport", position: [1.3, 235, 40], intensity: 0.32 },
  scenery: SCENERY,
  night: { color: "#0A0E2E", opacity: 0.64 },
  route: ROUTE,
  labels: {
    street: { ...OUTLINED, haloWidth: 2.3 },
    town: { ...SIGN, size: 16, color: WHITE, uppercase: true },
    district: { ...SIGN, size: 12, uppercase: true },
    park: { ...SIGN, size: 12, color: "#C8F5A0" },
    water: { ...SIGN, color: FOAM },
    houseNumber: { ...OUTLINED, size: 10.5 },
    pin: { ...OUTLINED, size: 11.5, color: STRAW },
    plate: { font, size: 16, color: WHITE, tracking: 0.04 },
  },
};
