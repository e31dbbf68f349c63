import type { Lettering, MapDesign } from "../../../../art/style/design";
import { farAndNear } from "../../../../art/style/expressions";
import { COAL, COBBLE, WHITE } from "../palette";
import { CUBES, FOOTPRINTS } from "./cubes";
import { TERRAIN, UNBUILT } from "./ground";
import { EARTH, FOAM, GROUNDS } from "./materials";
import { mitred, ROADS, ROUTE } from "./roads";
import { SCENERY } from "./scenery";

const font = "Jersey15_400Regular";
const STRAW = "#FFE9B0";

/** Pixel letters run together when they are turned along a street, unless they are spaced out. */
const OUTLINED: Lettering = { font, size: 13.5, color: WHITE, halo: COAL, tracking: 0.06 };

export const MAP: MapDesign = {
  overview: {
    sea: { color: GROUNDS.deep, pattern: "deep" },
    land: { color: GROUNDS.grass, pattern: "grass" },
    coast: mitred(
      { color: GROUNDS.water, width: 32 },
      { color: GROUNDS.shallow, width: 16 },
      { color: EARTH, width: 6, shift: [0, 3] },
      { color: GROUNDS.sand, width: 6 },
    ),
    squared: true,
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
  light: { anchor: "viewport", position: [1.45, 230, 46], intensity: 0.36 },
  scenery: SCENERY,
  night: { color: "#0A0E2E", opacity: 0.6 },
  route: ROUTE,
  labels: {
    // Dark letters read best on the home map, but their white edge would glare in night guidance.
    street: {
      ...OUTLINED,
      color: farAndNear(COAL, WHITE),
      halo: farAndNear(WHITE, COAL),
      haloWidth: 2.3,
    },
    town: { font, size: 15, color: WHITE, tracking: 0.08, uppercase: true, plate: "signboard" },
    // A green edge sets districts back from street names and route times.
    district: { ...OUTLINED, color: STRAW, halo: "#1F4420", haloWidth: 2.3, uppercase: true },
    park: { font, size: 12, color: "#E4FFC4", tracking: 0.06, plate: "park-plate" },
    water: { font, size: 13, color: FOAM, tracking: 0.08, plate: "water-plate" },
    houseNumber: { ...OUTLINED, size: 10.5 },
    pin: { ...OUTLINED, size: 11.5, color: STRAW },
    plate: { font, size: 16, color: WHITE, tracking: 0.04 },
  },
};
