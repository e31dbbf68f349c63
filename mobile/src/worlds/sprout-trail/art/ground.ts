import { patternedCover } from "../../../../art/style/cover";
import {
  byVariant,
  byZoom,
  CLOSE_ZOOM,
  type Expression,
  farAndNear,
  is,
} from "../../../../art/style/expressions";
import { type Data, type Layer, type Scope, strokes, wash } from "../../../../art/style/layers";
import { WHITE } from "../palette";
import { BED, LAGOON, LEDGE, SAND, SEA, SHALLOWS } from "./tints";

const LAWNS = ["#8EE18C", "#9AE796", "#A3E688", "#8AE19E"];
const BEDS = ["mown-bed", "daisy-bed", "mown-bed", "buttercup-bed", "lavender-bed"];

function painted(data: Data, color: string | Expression, scope?: Scope): Layer {
  return wash(data, { "fill-color": color }, scope);
}

function patterned(data: Data, pattern: string, scope?: Scope): Layer {
  const sizes = farAndNear(pattern, `${pattern}-near`);
  return wash(data, { "fill-pattern": sizes }, scope);
}

/** A fat line of its own colour rounds a band's corners. */
function depthBand(band: number, color: string): Layer[] {
  const filter = is("band", band);
  return [
    painted("depth", color, { filter }),
    ...strokes("depth", [{ color, width: [2.5, 12] }], { filter }),
  ];
}

const LAND: Layer[] = [
  patterned("region", "grass"),
  painted("cover", "#8EE18C", { filter: is("kind", "urban"), maxzoom: 13 }),
  // Lawns deepen toward guidance, which keeps the pale streets clear even after dark.
  painted("block", byZoom([15, byVariant(LAWNS)], [16.5, "#74D580"])),
  patterned("block", "lawn", { minzoom: 14 }),
  ...patternedCover("meadow", "tall-grass"),
];

/** The rim of sand goes down first, so that the water covers its wet half. */
const WATER: Layer[] = [
  ...strokes("waterway", [{ color: SAND, width: [5.5, 15], minzoom: 13 }]),
  ...strokes("water", [{ color: SAND, width: [13, 34] }]),
  ...strokes("waterway", [{ color: LAGOON, width: [3, 9] }]),
  painted("water", SHALLOWS),
  ...depthBand(3, LAGOON),
  ...depthBand(6, SEA),
  patterned("depth", "wavelets", { filter: is("band", 4) }),
  ...strokes("depth", [
    {
      color: WHITE,
      width: [1.3, 2.8],
      dash: [3, 3.5],
      cap: "round",
      filter: is("band", 2),
      minzoom: 14,
    },
  ]),
  ...strokes("water", [{ color: WHITE, width: [2.6, 6] }]),
];

export const TERRAIN: Layer[] = [...LAND, ...WATER];

/** Each building's true plan is a raised flower bed for its toy to stand on. */
export const FOOTPRINTS: Layer[] = [
  ...strokes("building", [{ color: LEDGE, width: [2, 6], shift: [0, 2], minzoom: CLOSE_ZOOM }]),
  wash("building", { "fill-pattern": byVariant(BEDS) }, { minzoom: CLOSE_ZOOM }),
  ...strokes("building", [{ color: BED, width: [1, 3.4], minzoom: CLOSE_ZOOM }]),
];
