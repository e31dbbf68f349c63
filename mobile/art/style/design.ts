import type { TileLayers } from "@elseway/shared";
import type { LightSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { Expression } from "./expressions";
import type { Layer, Stroke } from "./layers";

/** A colour, under a pattern sprite if there is one. */
export interface Wash {
  color: string;
  pattern?: string;
}

/** Each pass is drawn for all roads before the next, so that junctions open into each other. */
export interface RoadLook {
  /** A glow, verge or ledge. */
  under?: Stroke[];
  /** The edges: a line wider than the surface. */
  casing: Stroke[];
  surface: Stroke[];
  /** Centre lines, ruts or beads. */
  markings?: Stroke[];
  /** Drawn faintly above the scenery from zoom 16, so that a street shows through what hides it. */
  over: Stroke;
}

export interface RoadDesign {
  /** Motorways are drawn a little wider than this, and one-way and slip roads narrower. */
  major: RoadLook;
  minor: RoadLook;
  /** Alleys, drives and pedestrian streets. */
  service: Stroke[];
  path: Stroke[];
  cycleway: Stroke[];
  steps: Stroke[];
  rail: Stroke[];
  ferry: Stroke[];
  /** The deck under anything on a bridge. Each width is added to the width of what it carries. */
  bridge: Stroke[];
  /** A road underground is a faint band between dashed edges. */
  tunnel: { fill: string; edge: string };
  /** The colour of the arrows on one-way streets. */
  oneWay: string;
}

/** Sprites by kind, shared out by variant. An empty name leaves that share of the spots bare. */
export type SceneryPictures = Partial<Record<TileLayers["scenery"]["kind"], string[]>>;

export interface SceneryDesign {
  layout: "scatter" | "rows";
  /** Below zoom 16. Drawn at `farScale` times their own size on the home map. */
  far: SceneryPictures;
  farScale?: number;
  /** From zoom 16. Drawn at their own size in guidance. */
  near: SceneryPictures;
  /** Ships and sea creatures for open water. */
  ornaments: string[];
}

export interface Lettering {
  /** A font's name in `@expo-google-fonts`. Every face is scaled to Noto Sans's capital height. */
  font: string;
  /** On the home map. */
  size: number;
  color: string | Expression;
  halo?: string | Expression;
  haloWidth?: number;
  uppercase?: boolean;
  /** In ems. */
  tracking?: number;
  /** A stretching sprite behind the text. Not for streets or pins. */
  plate?: string;
}

type LabelKind =
  "street" | "town" | "district" | "park" | "water" | "houseNumber" | "pin" | "plate";

/** What is a world's own about its map, in the order it is drawn. */
export interface MapDesign {
  /** The whole Earth. Only the seaward half of `coast` shows; `lines` are the graticule. */
  overview: {
    sea: Wash;
    land: Wash;
    coast: Stroke[];
    lines: Stroke[];
    /** Builds the land of squares while whole countries are in view. */
    squared?: boolean;
  };
  /**
   * What the overview fades into outside the loaded region, and the region's border. It also shows
   * while tiles load, so keep it near the colour of the ground.
   */
  uncharted: Wash & { edge: Stroke[] };
  /** Ground, green and water. The first layer fills `region` opaquely. */
  terrain: Layer[];
  /** Flat buildings: above paths and below roads. */
  footprints: Layer[];
  roads: RoadDesign;
  /** Extrusions: above roads and below the scenery pictures. */
  standing: Layer[];
  /** How extrusions are lit. */
  light?: LightSpecification;
  scenery: SceneryDesign;
  /** Laid over all of the above after sunset. */
  night: { color: string; opacity: number };
  route: {
    others: Stroke[];
    travelled: Stroke[];
    lastLeg: Stroke[];
    chosen: Stroke[];
  };
  labels: Record<LabelKind, Lettering>;
}
