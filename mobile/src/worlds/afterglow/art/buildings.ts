import { byVariant, byZoom, CLOSE_ZOOM, type Expression } from "../../../../art/style/expressions";
import { extrusion, fill, type Layer, strokes } from "../../../../art/style/layers";
import { CYAN, MAGENTA, RAISED } from "../palette";

const LANDMARK_SQUARE_METERS = 1100;
const TALLEST_METERS = 56;

const FLAT = { minzoom: 14, maxzoom: CLOSE_ZOOM };
const CLOSE = { minzoom: CLOSE_ZOOM };
const TOP: Expression = ["min", ["*", ["get", "height"], 1.3], TALLEST_METERS];
const RIM = byVariant(["#7D6BFF", CYAN, "#7D6BFF", MAGENTA]);

/** Only large buildings glow, or a dense town would drown its streets. */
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
      { color: RIM, width: [6, 10], blur: [4, 6], opacity: 0.4 },
      { color: RIM, width: [1, 1.6] },
    ],
    { ...FLAT, filter: [">", ["get", "area"], LANDMARK_SQUARE_METERS] },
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
      "fill-extrusion-height": ["+", TOP, 0.2],
      "fill-extrusion-vertical-gradient": false,
    },
    CLOSE,
  ),
  extrusion(
    "roof",
    {
      "fill-extrusion-color": byVariant(["#1A1444", "#131C4A", "#1A1444", "#251240"]),
      "fill-extrusion-base": TOP,
      "fill-extrusion-height": ["+", TOP, 0.35],
    },
    CLOSE,
  ),
];
