import type { Category } from "./contract/places";

export type RoadClass =
  | "motorway"
  | "major"
  | "minor"
  | "service"
  | "pedestrian"
  | "cycleway"
  | "path"
  | "steps"
  | "rail"
  | "ferry";
export type RoadLevel = "tunnel" | "ground" | "bridge";
export type CoverKind = "wood" | "park" | "grass" | "farm" | "sand" | "urban";
export type CellKind =
  "grass" | "park" | "wood" | "farm" | "sand" | "verge" | "shallow" | "water" | "deep";

/** A stable hash from 0 to 839, which divides evenly among any 2 to 8 pictures or colours. */
type Variant = number;

/** The layers of the one tile set that every world draws, and the fields of their features. */
export interface TileLayers {
  /** Polygon. The mapped area, land and sea; worlds draw the overview outside it. */
  region: Record<string, never>;
  /** Polygons in drawing order: urban land first, then the largest to the smallest. */
  cover: { kind: CoverKind };
  /** Polygons: sea, lakes and wide rivers, joined so that an outline is a true shore. */
  water: Record<string, never>;
  /** Lines: streams and rivers too narrow to have an area. */
  waterway: { kind: "river" | "stream" };
  /**
   * Nested polygons: the water shrunk by 8, 18, 32, 50, 75, 110, 160 and 230 m (bands 1 to 8).
   * Below zoom 13 the bands stay as wide on the screen as they are at 13.
   */
  depth: { band: number };
  /** Polygons from zoom 13: faces of the street network that hold buildings. */
  block: { variant: Variant };
  /** Polygons from zoom 14. `height` is in metres and `area` in square metres. */
  building: { height: number; area: number; variant: Variant; use?: "shop" | "hall" };
  /** Polygons at zoom 16: footprints shrunk by 1 m, with their building's fields. */
  roof: TileLayers["building"];
  /** Lines. `link` marks a slip road. From zoom 15, a one-way line runs with its traffic. */
  road: { class: RoadClass; level: RoadLevel; link: boolean; oneway: boolean };
  /** Lines, merged by name. `name` is whole, as in route steps; `label` is shortened to draw. */
  road_label: { name: string; label: string; class: RoadClass };
  /** Points. A lower `rank` is more important. */
  place_label: {
    name: string;
    kind: "city" | "town" | "village" | "district" | "water" | "park";
    rank: number;
  };
  /** Points from zoom 14, holding a whole Place so that a tap opens it offline. */
  poi: {
    id: string;
    name: string;
    label: string;
    address: string;
    category: Category;
    kind: string;
    providerId: string;
    lat: number;
    lng: number;
    /**
     * 1, 2 or 3 for the place chosen for its square of 256, 128 or 64 points, else 4. The
     * category "other" is ranked apart. Zoom 14 has ranks up to 2, and zoom 15 up to 3.
     */
    rank: number;
  };
  /** Points at zoom 16. */
  house_number: { number: string };
  /**
   * Points from zoom 10: the feet of standing trees and houses, clear of roads and further from
   * junctions. A world draws the trees of one `layout`; houses are in both.
   */
  scenery: {
    kind: "tree" | "house" | "shop" | "hall" | "tower" | "castle";
    layout: "scatter" | "rows" | "both";
    variant: Variant;
  };
  /** Points: room for a ship or a sea creature in open water. */
  ornament: { variant: Variant };
  /** Polygons: the tile as 64 × 64 square cells, merged by kind. */
  cell: { kind: CellKind };
  /** Polygons at zoom 16: buildings and trees as stacked boxes, from `base` to `top` metres. */
  cube: {
    kind: "wall" | "roof" | "peak" | "trunk" | "leaves";
    base: number;
    top: number;
    variant: Variant;
  };
}

export type TileLayerName = keyof TileLayers;
