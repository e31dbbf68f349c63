import { createRequire } from "node:module";
import type { Bounds, LngLat } from "@elseway/shared";
import { geoContains } from "d3-geo";
import type { Feature, FeatureCollection, Geometry, MultiPolygon, Position } from "geojson";
import { feature } from "topojson-client";
import { presimplify, simplify } from "topojson-simplify";
import type { GeometryCollection, Topology } from "topojson-specification";
import { noise } from "@/worlds/svg";
import type { OverviewKind } from "../style/overview";
import { squaredLand } from "./squaredLand";

type Atlas = Topology<{ land: GeometryCollection }>;

const require = createRequire(import.meta.url);

const SMALLEST_DETAIL_SQUARE_DEGREES = 0.012;
/** Just past the edge of a Web Mercator map. */
const POLE_LAT = 86;
const TREE_GAP_DEGREES = 2.4;

// prettier-ignore
const NAMES: [OverviewKind, string, LngLat][] = [
  ["continent", "North America", [-102, 43]], ["continent", "South America", [-58, -17]],
  ["continent", "Europe", [20, 49]], ["continent", "Africa", [19, 14]],
  ["continent", "Asia", [90, 44]], ["continent", "Australia", [134, -25]],
  ["continent", "Antarctica", [40, -77]], ["ocean", "Pacific Ocean", [-142, 34]],
  ["ocean", "Pacific Ocean", [165, 22]], ["ocean", "Atlantic Ocean", [-42, 32]],
  ["ocean", "Indian Ocean", [79, -18]], ["ocean", "Arctic Ocean", [-160, 78]],
  ["ocean", "Southern Ocean", [60, -59]],
];

/** Roughly where the Earth's great forests grow. */
// prettier-ignore
const FORESTS: Bounds[] = [
  [-150, 50, -60, 63], [-125, 40, -114, 49], [-93, 31, -68, 49], [-76, -12, -48, 5],
  [-5, 44, 40, 54], [6, 55, 160, 65], [9, -8, 31, 5], [96, -8, 150, 30], [122, 34, 143, 54],
];

// prettier-ignore
const OPEN_SEA: LngLat[] = [
  [-137, 45], [-128, 21], [-170, 40], [-110, -12], [-140, -40], [-92, -38], [-36, 46], [-40, 17],
  [-17, -24], [-30, -46], [66, 2], [92, -34], [58, -40], [156, 34], [140, 17], [165, -35],
];

function rounded(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/**
 * The atlas is drawn on a sphere. On a flat map a ring must run on past 180° without jumping back,
 * and one that circles the South Pole must be closed along the map's edge.
 */
function flatRing(ring: Position[]): Position[] {
  let previous = ring[0][0];
  const flat = ring.map(([lng, lat]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [rounded(previous), rounded(lat)];
  });
  const [first, last] = [flat[0], flat[flat.length - 1]];
  if (Math.abs(last[0] - first[0]) < 180) return flat;
  return [...flat, [last[0], -POLE_LAT], [first[0], -POLE_LAT], first];
}

/** Moves holes by whole turns, so that they stay inside an outline that has run on past 180°. */
function flatPolygon(rings: Position[][]): Position[][] {
  const [outline, ...holes] = rings.map(flatRing);
  const middle = outline.reduce((sum, [lng]) => sum + lng, 0) / outline.length;
  const inside = holes.map((hole) => {
    const shift = 360 * Math.round((middle - hole[0][0]) / 360);
    return hole.map(([lng, lat]) => [rounded(lng + shift), lat]);
  });
  return [outline, ...inside];
}

function landOf(atlas: Atlas): MultiPolygon {
  return feature(atlas, atlas.objects.land).features[0].geometry as MultiPolygon;
}

function flatLand(): MultiPolygon {
  const weighed = presimplify(require("world-atlas/land-50m.json") as Atlas);
  const isDrawn = (ring: Position[]): boolean =>
    ring.length > 4 && ring.some(([, lat]) => lat > -POLE_LAT);
  const coordinates = landOf(simplify(weighed, SMALLEST_DETAIL_SQUARE_DEGREES))
    .coordinates.map((rings) => rings.filter(isDrawn))
    .filter((rings) => rings.length > 0)
    .map(flatPolygon);
  return { type: "MultiPolygon", coordinates };
}

function steps(from: number, to: number, step: number): number[] {
  return Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, n) => from + n * step);
}

// prettier-ignore
function graticule(): Geometry {
  const meridians = steps(-180, 170, 10).map((lng) => [[lng, -POLE_LAT], [lng, POLE_LAT]]);
  const parallels = steps(-80, 80, 10).map((lat) => [[-180, lat], [180, lat]]);
  return { type: "MultiLineString", coordinates: [...meridians, ...parallels] };
}

function treeSpots(): LngLat[] {
  const land = landOf(require("world-atlas/land-110m.json"));
  const grid = FORESTS.flatMap(([west, south, east, north]) =>
    steps(south, north, TREE_GAP_DEGREES * 0.8).flatMap((lat) =>
      steps(west, east, TREE_GAP_DEGREES).map((lng) => [lng, lat]),
    ),
  );
  return grid
    .map(([lng, lat], index): LngLat => [lng + noise(index, 1) * 2, lat + noise(index, 2) * 1.5])
    .filter((spot, index) => noise(index, 3) < 0.75 && geoContains(land, spot));
}

function shape(kind: OverviewKind, geometry: Geometry, more: object = {}): Feature {
  return { type: "Feature", properties: { kind, ...more }, geometry };
}

function point(spot: LngLat): Geometry {
  return { type: "Point", coordinates: spot.map(rounded) };
}

/** Natural Earth's land, with a graticule, a few names and spots for each world's scenery. */
export function overview(): FeatureCollection {
  const land = flatLand();
  const features = [
    shape("land", land),
    shape("squares", squaredLand(land)),
    shape("line", graticule()),
    ...NAMES.map(([kind, name, spot]) => shape(kind, point(spot), { name })),
    ...OPEN_SEA.map((spot, variant) => shape("ornament", point(spot), { variant })),
    ...treeSpots().map((spot, n) =>
      shape("tree", point(spot), { variant: Math.floor(noise(n) * 840) }),
    ),
  ];
  return { type: "FeatureCollection", features };
}
