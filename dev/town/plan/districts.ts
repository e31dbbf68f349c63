import { LineIndex } from "../geometry/lineIndex";
import { curve, stretch } from "../geometry/lines";
import type { Point } from "../geometry/points";
import { close, patch, type Ring } from "../geometry/shapes";
import { SAMPLE_TOWN_NAME } from "../name";
import type { Tags } from "../osmPbf";
import { CARAVAN_LOOP, GRID_ANGLE, LANTERN_BOULEVARD, MARINE_PARADE, SOUTH_QUAY } from "./roads";

export type Range = readonly [least: number, most: number];

/** How a district's streets grow and what stands along them. Shares run from 0 to 1. */
export interface Character {
  highway: string;
  maxspeed: number;
  /** Streets have no names where this is empty. */
  suffixes: string[];
  /** The room between parallel streets, in one direction and across it. */
  blockMeters: readonly [number, number];
  longestStreetMeters: number;
  /** How far streets stray from their direction, in radians, and the length of one such bend. */
  winding: number;
  bendMeters: number;
  crossroadsShare: number;
  deadEndShare: number;
  oneWayShare: number;
  building: string;
  frontMeters: Range;
  depthMeters: Range;
  gapMeters: Range;
  setbackMeters: Range;
  levels: Range;
  shopShare: number;
}

export interface District {
  character: Character;
  /** The direction of a planned grid. Other streets take theirs from the main roads nearby. */
  gridAngle?: number;
}

interface Settlement extends District {
  name: string;
  place: "suburb" | "village" | "locality";
  centre: Point;
  ring: Ring;
}

const SUBURB: Character = {
  highway: "residential",
  maxspeed: 30,
  suffixes: ["Road", "Drive", "Crescent", "Grove", "Way", "Gardens", "Rise"],
  blockMeters: [88, 165],
  longestStreetMeters: 620,
  winding: 0.42,
  bendMeters: 520,
  crossroadsShare: 0.62,
  deadEndShare: 0.7,
  oneWayShare: 0,
  building: "house",
  frontMeters: [10, 16],
  depthMeters: [9, 13],
  gapMeters: [12, 24],
  setbackMeters: [11, 15],
  levels: [1, 2],
  shopShare: 0.003,
};

const GRID: Character = {
  ...SUBURB,
  suffixes: ["Street", "Street", "Avenue"],
  blockMeters: [80, 110],
  longestStreetMeters: 2000,
  winding: 0,
  crossroadsShare: 1,
  deadEndShare: 0,
  oneWayShare: 0.7,
  building: "apartments",
  frontMeters: [14, 30],
  depthMeters: [15, 24],
  gapMeters: [1, 5],
  setbackMeters: [9, 10],
  levels: [2, 7],
  shopShare: 0.045,
};

const TERRACES: Character = {
  ...GRID,
  suffixes: ["Street", "Terrace", "Place"],
  blockMeters: [78, 140],
  winding: 0.12,
  bendMeters: 800,
  crossroadsShare: 0.85,
  oneWayShare: 0,
  building: "residential",
  frontMeters: [14, 26],
  depthMeters: [11, 15],
  gapMeters: [3, 9],
  levels: [2, 4],
  shopShare: 0.015,
};

const OLD_QUARTER: Character = {
  ...TERRACES,
  maxspeed: 20,
  suffixes: ["Lane", "Row", "Wynd", "Gate", "Yard"],
  blockMeters: [58, 74],
  longestStreetMeters: 420,
  winding: 0.42,
  bendMeters: 260,
  crossroadsShare: 0.55,
  deadEndShare: 0.2,
  frontMeters: [10, 19],
  gapMeters: [0.5, 2],
  setbackMeters: [6, 7],
  shopShare: 0.04,
};

const VILLAGE: Character = {
  ...SUBURB,
  suffixes: ["Lane", "End", "Croft", "Close"],
  blockMeters: [150, 210],
  longestStreetMeters: 380,
  gapMeters: [14, 40],
  shopShare: 0.012,
};

const CARAVANS: Character = {
  ...TERRACES,
  maxspeed: 20,
  suffixes: [],
  blockMeters: [45, 55],
  crossroadsShare: 1,
  building: "static_caravan",
  frontMeters: [9, 11],
  depthMeters: [4, 5],
  gapMeters: [14, 30],
  levels: [1, 1],
  shopShare: 0,
};

export const COUNTRYSIDE: District = {
  character: {
    ...SUBURB,
    highway: "unclassified",
    maxspeed: 50,
    suffixes: ["Lane", "Drove", "Farm Road"],
    blockMeters: [750, 1000],
    longestStreetMeters: 2600,
    bendMeters: 900,
    crossroadsShare: 0.4,
    deadEndShare: 0,
    building: "farm",
    frontMeters: [14, 28],
    gapMeters: [400, 1600],
    shopShare: 0,
  },
};

function suburb(name: string, centre: Point, radiusMeters: number, character = SUBURB): Settlement {
  return { name, place: "suburb", centre, ring: patch(centre, radiusMeters), character };
}

function village(name: string, centre: Point, radiusMeters: number): Settlement {
  return { ...suburb(name, centre, radiusMeters, VILLAGE), place: "village" };
}

/** Where two overlap, the earlier one has the ground. */
export const SETTLEMENTS: Settlement[] = [
  {
    name: "Merchants' Quarter",
    place: "suburb",
    centre: [300, -330],
    character: GRID,
    gridAngle: GRID_ANGLE,
    ring: close([
      ...stretch(MARINE_PARADE, MARINE_PARADE[1], [-295, -1135]),
      ...stretch(LANTERN_BOULEVARD, LANTERN_BOULEVARD[0], [1340, 540]),
      ...stretch(SOUTH_QUAY, SOUTH_QUAY[0], [1320, 550]).toReversed(),
    ]),
  },
  {
    name: "Old Town",
    place: "suburb",
    centre: [640, 900],
    character: OLD_QUARTER,
    ring: curve`85,510 470,405 740,400 1020,590 1300,720 1120,1000 850,1300 450,1380 95,1250 40,800 85,510`,
  },
  {
    name: "Dunes Caravan Park",
    place: "locality",
    centre: [-130, -2640],
    character: CARAVANS,
    gridAngle: 0.2,
    ring: CARAVAN_LOOP,
  },
  { ...suburb("College Green", [1760, -120], 760, TERRACES), gridAngle: -0.15 },
  suburb("Station Quarter", [900, -760], 520, TERRACES),
  suburb("Southsands", [130, -1620], 680),
  suburb("Orchard Park", [1250, -1450], 720),
  suburb("Beacon Heights", [620, 1950], 740),
  suburb("Millbrook", [1950, 1250], 800),
  suburb("Eastfield", [2550, -700], 600),
  suburb("Riverside", [1560, 780], 560),
  suburb("Vineyards", [1750, -800], 420),
  suburb("Foxglove", [480, -1200], 380),
  suburb("Harbourside", [-560, -1660], 230, OLD_QUARTER),
  village("Larkwell", [8850, 2880], 430),
  village("Thistledown", [4700, 2480], 380),
  village("Nether Combe", [4680, -2850], 340),
  village("Applegarth", [8560, -1900], 360),
  village("Cockle Bay", [620, 3850], 280),
  village("Gull Island", [-2220, -900], 230),
];

const outlines = LineIndex.of(SETTLEMENTS, ({ ring }) => ring);

export function districtAt(point: Point): District {
  const holders = outlines.around(point);
  return SETTLEMENTS.find((settlement) => holders.has(settlement)) ?? COUNTRYSIDE;
}

/** Each settlement has a postcode, from LK1 in the centre. The countryside is LK0. */
export function postalTagsAt(point: Point): Tags {
  const district = districtAt(point);
  const index = SETTLEMENTS.findIndex((settlement) => settlement === district);
  const isVillage = SETTLEMENTS[index]?.place === "village";
  return {
    "addr:city": isVillage ? SETTLEMENTS[index].name : SAMPLE_TOWN_NAME,
    "addr:postcode": `LK${index + 1} 4AB`,
  };
}
