import { patternedCover } from "../../../../art/style/cover";
import {
  byDepth,
  byField,
  byVariant,
  byZoom,
  farAndNear,
  is,
} from "../../../../art/style/expressions";
import { type Layer, strokes, wash } from "../../../../art/style/layers";
import { GOLD, INK } from "../palette";
import { DEEP, FOAM, SHOALS, UMBER } from "./pigments";

const GREEN = is("kind", "wood", "park", "grass");
const COVER_COLOR = byField(
  "kind",
  { wood: "#93B27A", sand: "#F2DA9B", farm: "#E6D694" },
  "#B1C688",
);

/** Rose, saffron, sage, woad and ochre: each as a thin wash, and where it pools at the edge. */
const WASHES = [
  ["#F3CBB3", "#D9837A"],
  ["#F6DC9A", "#E0A93A"],
  ["#D2DEB2", "#7FAE8A"],
  ["#CFD4D9", "#8499CF"],
  ["#EDD6B0", "#C79A6B"],
  ["#F8EDD0", "#D9BE85"],
];

const LAND: Layer[] = [
  wash("region", { "fill-color": "#F6EBCD" }),
  wash(
    "cover",
    { "fill-color": byZoom([12, "#F0CDB2"], [14, "#F6EBCD"]) },
    { filter: is("kind", "urban"), maxzoom: 14 },
  ),
  wash("block", { "fill-color": byVariant(WASHES.map(([thin]) => thin)) }),
  ...strokes("block", [
    {
      color: byVariant(WASHES.map(([, pooled]) => pooled)),
      width: [9, 34],
      blur: [4.5, 14],
      offset: [4.5, 20],
      opacity: 0.75,
      cap: "butt",
      join: "miter",
      minzoom: 14,
    },
  ]),
  wash("cover", { "fill-color": COVER_COLOR }, { filter: ["!", is("kind", "urban")] }),
  ...patternedCover("meadow"),
  ...strokes("cover", [
    { color: "#6E9860", width: [2.4, 5], blur: [1.6, 3], opacity: 0.5, filter: GREEN, minzoom: 13 },
  ]),
  wash("region", { "fill-pattern": "mottle" }),
];

/** The ticks go down first, so that the sea covers their wet half. */
const SEA: Layer[] = [
  ...strokes("waterway", [
    { color: GOLD, width: [3.8, 10], minzoom: 13 },
    { color: SHOALS, width: [2.2, 6.5] },
  ]),
  ...strokes("water", [
    { color: UMBER, width: [13, 24], dash: [0.06, 0.24], opacity: 0.7, minzoom: 14 },
  ]),
  wash("water", { "fill-color": SHOALS }),
  wash(
    "depth",
    {
      "fill-color": byDepth([0, SHOALS], [4, "#144669"], [8, DEEP]),
    },
    { filter: is("band", 2, 3, 4, 6, 8) },
  ),
  wash("water", { "fill-pattern": farAndNear("waves", "waves-near") }),
  ...strokes("depth", [
    { color: FOAM, width: [0.7, 1.4], opacity: 0.55, filter: is("band", 2), minzoom: 13 },
  ]),
  ...strokes("water", [
    { color: INK, width: [5.4, 9.5] },
    { color: GOLD, width: [3.4, 6.5] },
  ]),
];

export const TERRAIN: Layer[] = [...LAND, ...SEA];

/** The true plan of each building, as a faint underdrawing. */
export const FOOTPRINTS: Layer[] = [
  wash(
    "building",
    { "fill-color": "#FBF3DE", "fill-opacity": byZoom([15.3, 0], [16, 0.38]) },
    { minzoom: 15.3 },
  ),
  ...strokes("building", [
    { color: UMBER, width: [0.5, 0.9], opacity: 0.4, cap: "butt", join: "miter", minzoom: 16 },
  ]),
];
