import type { RoadClass } from "@elseway/shared";
import { stroked } from "@/worlds/svg";
import type { Sprite } from "../types";
import type { RoadDesign, RoadLook } from "./design";
import { CLOSE_ZOOM, type Expression, is, pairOf, TAPERS } from "./expressions";
import { type Layer, type Stroke, strokes, type StrokeScope, symbol } from "./layers";

type Street = "minor" | "major";
type Way = "path" | "cycleway" | "steps" | "service" | "rail";

const STREETS: Street[] = ["minor", "major"];
const WAYS: Way[] = ["path", "cycleway", "steps", "service", "rail"];

const MAJOR_WIDTH: Expression = [
  "case",
  ["==", ["get", "link"], true],
  0.62,
  is("class", "motorway"),
  1.05,
  ["==", ["get", "oneway"], true],
  0.82,
  1,
];

const GROUPS: Record<Street | Way | "ferry", StrokeScope & { classes: RoadClass[] }> = {
  major: { classes: ["motorway", "major"], taper: TAPERS.major, factor: MAJOR_WIDTH },
  minor: { classes: ["minor"], taper: TAPERS.minor, minzoom: 11 },
  service: {
    classes: ["service", "pedestrian"],
    taper: TAPERS.minor,
    factor: ["case", is("class", "pedestrian"), 1.6, 1],
    minzoom: 14,
  },
  path: { classes: ["path"], taper: TAPERS.minor, minzoom: 14 },
  cycleway: { classes: ["cycleway"], taper: TAPERS.minor, minzoom: 13 },
  steps: { classes: ["steps"], taper: TAPERS.minor, minzoom: 15 },
  rail: { classes: ["rail"], taper: TAPERS.major, minzoom: 11 },
  ferry: { classes: ["ferry"], taper: TAPERS.route, minzoom: 10 },
};

/** Further out than this, a bridge is just more road. */
const BRIDGE_ZOOM = 14;
const IN_THE_OPEN: Expression = ["!=", ["get", "level"], "tunnel"];

export const ONE_WAY_SPRITE = "one-way";

export function oneWaySprite({ oneWay }: RoadDesign): Sprite {
  return { width: 16, height: 10, markup: stroked("M2 5h12M10.5 2 14 5l-3.5 3", oneWay, 1.5) };
}

function draw(group: keyof typeof GROUPS, pens: Stroke[] = [], level?: Expression): Layer[] {
  const { classes, ...scope } = GROUPS[group];
  const ofClass = is("class", ...classes);
  return strokes("road", pens, { ...scope, filter: level ? ["all", ofClass, level] : ofClass });
}

/** From outer edge to outer edge, on the home map and in guidance. */
function breadth(pens: Stroke[]): [number, number] {
  const at = (end: 0 | 1): number[] =>
    pens.map(({ width, gap }) =>
      gap === undefined ? pairOf(width)[end] : pairOf(gap)[end] + 2 * pairOf(width)[end],
    );
  return [Math.max(0, ...at(0)), Math.max(0, ...at(1))];
}

function body({ casing, surface }: RoadLook): Stroke[] {
  return [...casing, ...surface];
}

/** These are drawn over the footprints, or a tunnel under a town would be lost among them. */
function tunnels(roads: RoadDesign): Layer[] {
  return STREETS.flatMap((street) => {
    const [home, guidance] = breadth(body(roads[street]));
    const width: [number, number] = [home * 0.7, guidance * 0.8];
    const pens: Stroke[] = [
      { color: roads.tunnel.fill, width, opacity: 0.6, cap: "butt" },
      { color: roads.tunnel.edge, width: [1, 2], gap: width, dash: [3, 2] },
    ];
    return draw(street, pens, is("level", "tunnel"));
  });
}

/** Everything below the buildings: ferries, paths, alleys and rail. */
export function lowWayLayers(roads: RoadDesign): Layer[] {
  return [
    ...draw("ferry", roads.ferry),
    // Walkers need to see an underpass, but a metro or a garage would only clutter the streets.
    ...WAYS.flatMap((way) =>
      draw(way, roads[way], way === "rail" || way === "service" ? IN_THE_OPEN : undefined),
    ),
  ];
}

function streetPass(roads: RoadDesign, pass: Exclude<keyof RoadLook, "over">): Layer[] {
  return STREETS.flatMap((street) => draw(street, roads[street][pass], IN_THE_OPEN));
}

export function showThroughLayers(roads: RoadDesign): Layer[] {
  return STREETS.flatMap((street) =>
    draw(street, [{ ...roads[street].over, cap: "butt", minzoom: CLOSE_ZOOM }], IN_THE_OPEN),
  );
}

/** Bridges are drawn again over what they cross. Square ends let them join the road unseen. */
function bridges(roads: RoadDesign): Layer[] {
  const raised = (group: Street | Way, pens: Stroke[] = [], ends: Partial<Stroke> = {}): Layer[] =>
    draw(
      group,
      pens.map((pen) => ({ ...pen, ...ends, minzoom: Math.max(BRIDGE_ZOOM, pen.minzoom ?? 0) })),
      is("level", "bridge"),
    );
  const deck = (group: Street | Way, load: Stroke[]): Layer[] => {
    const [home, guidance] = breadth(load);
    const pens = roads.bridge.map((pen): Stroke => {
      const [extraHome, extraGuidance] = pairOf(pen.width);
      return { ...pen, width: [home + extraHome, guidance + extraGuidance] };
    });
    return raised(group, pens, { cap: "butt" });
  };
  const crossings = WAYS.filter((way) => way !== "steps" && way !== "service");
  return [
    ...STREETS.flatMap((street) => deck(street, body(roads[street]))),
    ...STREETS.flatMap((street) => raised(street, roads[street].casing, { cap: "butt" })),
    ...STREETS.flatMap((street) => raised(street, roads[street].surface)),
    ...STREETS.flatMap((street) => raised(street, roads[street].markings)),
    ...deck("rail", roads.rail),
    ...crossings.flatMap((way) => raised(way, roads[way])),
  ];
}

function oneWayArrows(): Layer {
  const layout = {
    "symbol-placement": "line",
    "symbol-spacing": 160,
    "icon-image": ONE_WAY_SPRITE,
    "icon-rotation-alignment": "map",
    "icon-allow-overlap": true,
    "icon-ignore-placement": true,
  } as const;
  return symbol("road", [{ layout }], {
    minzoom: 16,
    filter: ["all", ["==", ["get", "oneway"], true], is("class", "major", "minor"), IN_THE_OPEN],
  });
}

export function streetLayers(roads: RoadDesign): Layer[] {
  const passes = ["under", "casing", "surface", "markings"] as const;
  return [
    ...tunnels(roads),
    ...passes.flatMap((pass) => streetPass(roads, pass)),
    ...bridges(roads),
    oneWayArrows(),
  ];
}
