import type { CoverKind } from "@elseway/shared";
import {
  byVariant,
  CLOSE_ZOOM,
  type Expression,
  farAndNear,
  is,
} from "../../../../art/style/expressions";
import { type Data, fill, type Layer, type Scope, strokes } from "../../../../art/style/layers";
import { WHITE } from "../palette";
import { LAGOON, LEDGE, SAND, SEA, SHALLOWS } from "./tints";

const LAWNS = ["#84DC86", "#92E390", "#9CE283", "#80DC98"];

function painted(data: Data, color: string | Expression, scope?: Scope): Layer {
  return fill(data, { "fill-antialias": false, "fill-color": color }, scope);
}

function patterned(data: Data, pattern: string, scope?: Scope): Layer {
  const sizes = farAndNear(pattern, `${pattern}-near`);
  return fill(data, { "fill-antialias": false, "fill-pattern": sizes }, scope);
}

function cover(pattern: string, ...kinds: CoverKind[]): Layer {
  return patterned("cover", pattern, { filter: is("kind", ...kinds) });
}

/** A fat line of its own colour rounds a band's corners. */
function depthBand(band: number, color: string): Layer[] {
  const filter = is("band", band);
  return [
    painted("depth", color, { filter }),
    ...strokes("depth", [{ color, width: [5, 16] }], { filter }),
  ];
}

const LAND: Layer[] = [
  patterned("region", "grass"),
  painted("cover", "#C6F1AE", { filter: is("kind", "urban"), maxzoom: 13 }),
  painted("block", byVariant(LAWNS)),
  patterned("block", "lawn", { minzoom: 14 }),
  cover("crops", "farm"),
  cover("meadow", "park", "grass"),
  cover("tall-grass", "wood"),
  ...strokes("cover", [{ color: "#4FC27A", width: [3, 8], filter: is("kind", "wood") }]),
  cover("sand", "sand"),
];

/** The rim of sand goes down first, so that the water covers its wet half. */
const WATER: Layer[] = [
  ...strokes("waterway", [{ color: SAND, width: [5.5, 15], minzoom: 13 }]),
  ...strokes("water", [{ color: SAND, width: [13, 34] }]),
  ...strokes("waterway", [{ color: LAGOON, width: [3, 9] }]),
  painted("water", SHALLOWS),
  ...depthBand(2, LAGOON),
  ...depthBand(5, SEA),
  patterned("depth", "wavelets", { filter: is("band", 3) }),
  ...strokes("depth", [
    {
      color: WHITE,
      width: [1.3, 2.8],
      dash: [3, 3.5],
      cap: "round",
      filter: is("band", 1),
      minzoom: 14,
    },
  ]),
  ...strokes("water", [{ color: WHITE, width: [2.6, 6] }]),
];

export const TERRAIN: Layer[] = [...LAND, ...WATER];

/** Each building's true plan is a raised seedbed for its toy to stand on. */
export const FOOTPRINTS: Layer[] = [
  ...strokes("building", [{ color: LEDGE, width: [1, 4], shift: [0, 3], minzoom: CLOSE_ZOOM }]),
  fill("building", { "fill-antialias": false, "fill-pattern": "seedbed" }, { minzoom: CLOSE_ZOOM }),
  ...strokes("building", [{ color: "#DDFACB", width: [1, 3.4], minzoom: CLOSE_ZOOM }]),
];
