import { byVariant, byZoom, CLOSE_ZOOM, type Expression } from "../../../../art/style/expressions";
import { extrusion, fill, type Layer, strokes } from "../../../../art/style/layers";
import { CYAN, MAGENTA, RAISED } from "../palette";

const LANDMARK_SQUARE_METERS = 620;
const TALLEST_METERS = 56;

const FLAT = { minzoom: 14, maxzoom: CLOSE_ZOOM };
const CLOSE = { minzoom: CLOSE_ZOOM };
const TOP: Expression = ["min", ["*", ["get", "height"], 1.3], TALLEST_METERS];
const RIM = byVariant(["#7D6BFF", CYAN, "#7D6BFF", MAGENTA]);

const LIT = byVariant(["#3D8BFF", CYAN, MAGENTA, MAGENTA]);
/** Only some large buildings glow, or a dense town would drown its streets. */
const GLOWS: Expression = [
  "all",
  [">", ["get", "area"], LANDMARK_SQUARE_METERS],
  ["<", ["%", ["get", "variant"], 5], 2],
];

export const FOOTPRINTS: Layer[] = [
  fill(
    "building",
    {
      "fill-color": byVariant([
        RAISED,
        "#0F4070",
        RAISED,
        "#221048",
        "#101A4E",
        RAISED,
        RAISED,
        "#521460",
      ]),
      "fill-opacity": byZoom([14, 0.5], [14.4, 1]),
    },
    FLAT,
  ),
  ...strokes(
    "building",
    [
      { color: LIT, width: [6, 10], blur: [4, 6], opacity: 0.4 },
      { color: LIT, width: [1.1, 1.6] },
    ],
    { ...FLAT, filter: GLOWS },
  ),
];

/** Walls of lit windows, then a bright cap under a smaller dark one, which leaves a rim. */
export const TOWERS: Layer[] = [
  extrusion(
    "building",
    {
      "fill-extrusion-pattern": byVariant([
        "wall-violet",
        "wall-cyan",
        "wall-violet",
        "wall-magenta",
      ]),
      "fill-extrusion-height": TOP,
    },
    CLOSE,
  ),
  extrusion(
    "building",
    {
      "fill-extrusion-color": RIM,
      "fill-extrusion-base": TOP,
      "fill-extrusion-height": ["+", TOP, 0.7],
      "fill-extrusion-vertical-gradient": false,
    },
    CLOSE,
  ),
  extrusion(
    "roof",
    {
      "fill-extrusion-color": byVariant(["#120D36", "#0B153C", "#120D36", "#1C0B32"]),
      "fill-extrusion-base": TOP,
      "fill-extrusion-height": ["+", TOP, 0.8],
    },
    CLOSE,
  ),
];
