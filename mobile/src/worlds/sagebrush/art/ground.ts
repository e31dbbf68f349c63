import { patternedCover } from "../../../../art/style/cover";
import {
  byDepth,
  byVariant,
  byZoom,
  CLOSE_ZOOM,
  farAndNear,
  is,
} from "../../../../art/style/expressions";
import { fill, type Layer, line, strokes, wash } from "../../../../art/style/layers";
import { INK, PAPER, SEPIA, TAN } from "../palette";
import { FADED_INK, OPEN_WATER, SHALLOWS, WATER_INK } from "./tints";

const CLOSE = { minzoom: CLOSE_ZOOM };

/** Washes first, then the paper's stains over land and water alike, then the pen. */
export const TERRAIN: Layer[] = [
  wash("region", { "fill-color": PAPER }),
  wash(
    "cover",
    { "fill-color": byZoom([11, "#DBB578"], [14, PAPER]) },
    { filter: is("kind", "urban"), maxzoom: 14 },
  ),
  wash("block", {
    "fill-color": byVariant(["#E2C083", "#E1B681", "#DDBB82", "#D2BE84", "#E5BF72"]),
  }),
  ...patternedCover("prairie"),
  ...strokes("waterway", [
    { color: WATER_INK, width: [3, 8] },
    { color: SHALLOWS, width: [1.8, 5.5] },
  ]),
  wash("water", { "fill-color": SHALLOWS }),
  wash(
    "depth",
    { "fill-color": byDepth([0, "#92B8AE"], [8, OPEN_WATER]) },
    { filter: is("band", 2, 4, 6, 7) },
  ),
  wash("region", { "fill-pattern": farAndNear("folded-paper", "paper") }),
  line("depth", {
    "line-color": WATER_INK,
    "line-width": byZoom([12, 0.45], [14.5, 0.7], [17, 1.2]),
    "line-opacity": byDepth([0, 0.85], [8, 0.22]),
  }),
  line(
    "water",
    { "line-color": INK, "line-width": byZoom([8, 0.7], [13, 1], [14.5, 1.6], [17, 3]) },
    { layout: { "line-join": "round" } },
  ),
];

/** Tinted as on a fire insurance plan: mostly timber, with some brick, adobe and stone. */
const MATERIAL = byVariant([
  "#C89D60",
  "#D2A558",
  "#C48A5A",
  "#C89D60",
  "#E0C088",
  "#D2A558",
  "#B5A878",
]);

export const FOOTPRINTS: Layer[] = [
  wash("building", {
    "fill-color": byZoom([14, TAN], [14.5, SEPIA], [16, INK]),
    "fill-translate": byZoom([14.5, ["literal", [0.9, 0.9]]], [17, ["literal", [2.5, 3.5]]]),
    "fill-translate-anchor": "viewport",
  }),
  fill("building", { "fill-color": MATERIAL, "fill-outline-color": FADED_INK }),
  wash("building", { "fill-pattern": "hatch" }, CLOSE),
  ...strokes("building", [{ color: INK, width: [0.5, 1.2], join: "miter", cap: "butt" }], CLOSE),
];
