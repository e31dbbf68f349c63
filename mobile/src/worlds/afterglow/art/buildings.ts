import { byVariant, byZoom, CLOSE_ZOOM, type Expression } from "../../../../art/style/expressions";
import { extrusion, fill, type Layer, strokes } from "../../../../art/style/layers";
import { CYAN, MAGENTA, RAISED } from "../palette";

const HOUSE_SQUARE_METERS = 330;
const LANDMARK_SQUARE_METERS = 540;

const FLAT = { minzoom: 14, maxzoom: CLOSE_ZOOM };
const CLOSE = { minzoom: CLOSE_ZOOM };
/** Towers are squashed, or downtown they would hide every street but the one ahead. */
const TOP: Expression = ["interpolate", ["linear"], ["get", "height"], 0, 4, 16, 16, 150, 30];
/** Houses and small shops have dim rims, so that a terrace never outshines its street. */
const RIM: Expression = [
  "step",
  ["get", "area"],
  byVariant(["#40359E", "#14608F", "#7A1E6A"]),
  HOUSE_SQUARE_METERS,
  byVariant(["#7D6BFF", CYAN, MAGENTA]),
];

const LIT = byVariant(["#3D8BFF", CYAN, MAGENTA, MAGENTA]);
/** Only some large buildings glow, and few huge ones, or a dense town would drown its streets. */
const GLOWS: Expression = [
  "all",
  [">", ["get", "area"], LANDMARK_SQUARE_METERS],
  ["<", ["%", ["get", "variant"], 7], ["step", ["get", "area"], 3, 2 * LANDMARK_SQUARE_METERS, 1]],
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

/**
 * A dark roof on a wider bright cap, which leaves a rim, on walls of lit windows. They are drawn from
 * the top down, so that the depth test spares the work of painting what is covered.
 */
export const TOWERS: Layer[] = [
  extrusion(
    "roof",
    {
      "fill-extrusion-color": byVariant(["#120D36", "#0B153C", "#1C0B32"]),
      "fill-extrusion-base": TOP,
      "fill-extrusion-height": ["+", TOP, 0.8],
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
    "building",
    {
      "fill-extrusion-pattern": byVariant(["wall-violet", "wall-cyan", "wall-magenta"]),
      "fill-extrusion-height": TOP,
    },
    CLOSE,
  ),
];
