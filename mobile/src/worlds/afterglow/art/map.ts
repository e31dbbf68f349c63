import { patternedCover } from "../../../../art/style/cover";
import type { Lettering, MapDesign } from "../../../../art/style/design";
import { byDepth, byZoom, farAndNear, is } from "../../../../art/style/expressions";
import { type Layer, strokes, wash } from "../../../../art/style/layers";
import { BLUSH, CYAN, ICE, MAGENTA, NIGHT, TEXT, TEXT_DIM, VIOLET, WHITE } from "../palette";
import { FOOTPRINTS, TOWERS } from "./buildings";
import { WATER } from "./patterns";
import { ROADS, ROUTE } from "./roads";

const SHORE = "#9CF4FF";

const PLAIN: Lettering = { font: "ChakraPetch_600SemiBold", size: 11.5, color: TEXT, halo: NIGHT };
const SIGN: Lettering = {
  font: "Orbitron_700Bold",
  size: 12,
  color: ICE,
  halo: NIGHT,
  tracking: 0.08,
};

const FADING_OUTWARD = byDepth([1, 0.6], [8, 0.1]);

const TERRAIN: Layer[] = [
  wash("region", { "fill-pattern": farAndNear("grid", "grid-near") }),
  wash(
    "cover",
    {
      "fill-color": "#2A1068",
      "fill-opacity": byZoom([10, 0.4], [14, 0]),
    },
    { filter: is("kind", "urban"), maxzoom: 14 },
  ),
  ...patternedCover("mesh"),
  ...strokes("waterway", [{ color: "#1596C2", width: [1.2, 4] }]),
  wash("water", { "fill-pattern": farAndNear("water", "water-near") }),
  ...strokes("depth", [
    { color: "#1BB4E6", width: [0.8, 1.4], opacity: FADING_OUTWARD, minzoom: 11 },
  ]),
  ...strokes("water", [
    { color: CYAN, width: [18, 28], blur: [10, 15], opacity: 0.5 },
    { color: SHORE, width: [1.5, 3] },
  ]),
];

export const MAP: MapDesign = {
  overview: {
    sea: { color: WATER, pattern: "water" },
    land: { color: NIGHT, pattern: "city-lights" },
    coast: [
      { color: CYAN, width: 18, blur: 10, opacity: 0.4 },
      { color: SHORE, width: 2.4 },
    ],
    lines: [{ color: VIOLET, width: 0.8, opacity: 0.4 }],
  },
  uncharted: {
    color: NIGHT,
    pattern: "uncharted",
    edge: [
      { color: MAGENTA, width: 20, blur: 10, opacity: 0.35 },
      { color: NIGHT, width: 5 },
      { color: MAGENTA, width: 1.6, dash: [6, 3] },
    ],
  },
  terrain: TERRAIN,
  footprints: FOOTPRINTS,
  roads: ROADS,
  standing: TOWERS,
  light: { anchor: "viewport", intensity: 0.15 },
  scenery: {
    layout: "scatter",
    far: { tree: ["pine", "", "gem", "", "pine", "", "poplar", ""] },
    near: { tree: ["pine-near", "gem-near", "", "", "pine-near", "poplar-near", "", ""] },
    ornaments: ["yacht", "hydrofoil"],
  },
  night: { color: NIGHT, opacity: 0.2 },
  route: ROUTE,
  labels: {
    street: { ...PLAIN, uppercase: true, tracking: 0.08 },
    town: { ...SIGN, size: 16, color: WHITE, halo: "#4A0A3A", uppercase: true, tracking: 0.14 },
    district: { ...SIGN, size: 11, color: BLUSH, uppercase: true, tracking: 0.12 },
    park: { ...SIGN, size: 10.5, color: "#8CF5D2" },
    water: { ...SIGN, size: 12.5, halo: WATER },
    houseNumber: { ...PLAIN, size: 9.5, color: TEXT_DIM },
    pin: { ...PLAIN, size: 10.5 },
    plate: { font: PLAIN.font, size: 15, color: WHITE },
  },
};
