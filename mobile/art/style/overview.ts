import { SOURCES } from "@/lib/map/styleContract";
import type { Lettering, MapDesign, Wash } from "./design";
import { byZoom, CLOSE_ZOOM, type Expression, is, type Taper } from "./expressions";
import { background, fill, type Layer, type Scope, strokes, symbol } from "./layers";
import { lettered } from "./lettering";
import { ornamentLayers, standingPictures } from "./scenery";

export type OverviewKind =
  "land" | "squares" | "line" | "tree" | "ornament" | "continent" | "ocean";

const EARTH = { source: SOURCES.overview };
/** The overview's coast is kilometres out, so it fades before it can disagree with the streets. */
const FADE_ZOOM = 8;
const GONE_ZOOM = 9.5;
const DECORATED_BELOW_ZOOM = 6;
const SQUARED_BELOW_ZOOM = 5;
// prettier-ignore
const TAPER: Taper = { out: [[0, 0.4], [4, 1]], in: [20, 1] };

function only(kind: OverviewKind, maxzoom = GONE_ZOOM): Scope {
  return { filter: is("kind", kind), maxzoom };
}

function flood({ color, pattern }: Wash, zooms: Scope, opacity?: Expression): Layer[] {
  const shared = { "background-opacity": opacity };
  const plain = background({ ...shared, "background-color": color }, zooms);
  if (!pattern) return [plain];
  // At street level the region hides the pattern, which would still cost a whole screen's pass.
  const patternZooms = { maxzoom: CLOSE_ZOOM, ...zooms };
  return [plain, background({ ...shared, "background-pattern": pattern }, patternZooms)];
}

function names(style: Lettering, kind: OverviewKind): Layer {
  return symbol(EARTH, [lettered(style, ["get", "name"])], only(kind, DECORATED_BELOW_ZOOM));
}

function landLayers({ land, coast, squared }: MapDesign["overview"]): Layer[] {
  const outlines = squared
    ? [only("squares", SQUARED_BELOW_ZOOM), { ...only("land"), minzoom: SQUARED_BELOW_ZOOM }]
    : [only("land")];
  return outlines.flatMap((scope) => [
    // The land covers the inner half of these, which leaves rings that spread out to sea.
    ...strokes(EARTH, coast, { ...scope, taper: TAPER }),
    fill(EARTH, { "fill-color": land.color }, scope),
    ...(land.pattern ? [fill(EARTH, { "fill-pattern": land.pattern }, scope)] : []),
  ]);
}

/** Everything under the loaded region: the Earth from afar, and uncharted ground from close up. */
export function overviewLayers({ overview, uncharted, scenery, labels }: MapDesign): Layer[] {
  const { sea, lines } = overview;
  const { far, farScale = 1 } = scenery;
  const treeSize = byZoom([1, 0.35 * farScale], [3, 0.85 * farScale], [6, 1.5 * farScale]);
  return [
    ...flood(sea, { maxzoom: GONE_ZOOM }),
    ...strokes(EARTH, lines, { ...only("line"), taper: TAPER }),
    ...landLayers(overview),
    ...standingPictures(EARTH, { tree: far.tree }, treeSize, { maxzoom: DECORATED_BELOW_ZOOM }),
    ...ornamentLayers(EARTH, scenery, only("ornament", DECORATED_BELOW_ZOOM)),
    names(labels.water, "ocean"),
    names(labels.town, "continent"),
    ...flood(uncharted, { minzoom: FADE_ZOOM }, byZoom([FADE_ZOOM, 0], [GONE_ZOOM, 1])),
  ];
}
