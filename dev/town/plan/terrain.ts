import { rulerAt, toLatLng, type LatLng, type LngLat } from "@elseway/shared";
import { LineIndex } from "../geometry/lineIndex";
import { curve, endOf, offset, on, roughen, stretch, type Line } from "../geometry/lines";
import type { Point } from "../geometry/points";
import { close, patch, ribbon } from "../geometry/shapes";
import type { Area } from "./types";

/** On the Bay of Biscay, where traffic keeps right and the real shore lines up with the town's. */
const ORIGIN: LngLat = [-1.315, 44.16];
const ruler = rulerAt(ORIGIN[1]);

export function onEarth([x, y]: Point): LatLng {
  return toLatLng(ruler.offset(ORIGIN, x, y));
}

export const CENTRE: Point = [0, 0];
export const SOUTH_WEST: Point = [-3500, -5000];
export const NORTH_EAST: Point = [10500, 5000];

export function isOnMap([x, y]: Point): boolean {
  return x > SOUTH_WEST[0] && x < NORTH_EAST[0] && y > SOUTH_WEST[1] && y < NORTH_EAST[1];
}

/** From north to south, since a coastline keeps the land on its left. */
export const COAST = [
  ...roughen(curve`480,5100 400,4600 180,4150 150,3700 20,3250 -170,2970`, 16),
  ...curve`-170,2950 -110,2550 -170,2150 -385,1835`,
  ...roughen(
    curve`-400,1820 -720,1640 -900,1420 -1120,1330 -1210,1120 -1090,950 -1050,780 -850,690 -720,540 -555,470`,
    9,
  ),
  ...curve`
    -540,460 -440,385 -360,350 -290,352 -220,376 -185,335 -230,235 -322,160 -355,70
    -295,-50 -205,-210 -158,-400 -168,-620
    -245,-860 -395,-1090 -590,-1270 -790,-1380 -860,-1560 -740,-1720 -690,-1980 -650,-2400 -720,-2900
    -900,-3350 -1050,-3585`,
  ...roughen(curve`-1060,-3600 -960,-3950 -980,-4500 -1100,-5100`, 16),
];

const SEA = close([...COAST, [-9000, endOf(COAST)[1]], [-9000, COAST[0][1]]]);

export const ISLAND = roughen(
  curve`
    -1900,-900 -1960,-640 -2140,-520 -2260,-330 -2480,-300 -2600,-480 -2790,-640 -2760,-900
    -2580,-1060 -2480,-1270 -2220,-1260 -2040,-1090 -1900,-900`,
  10,
);

/** From the mouth upstream. */
export const RIVER = curve`
  -480,170 -300,270 -60,400 200,420 450,335 750,330 1050,520 1400,640 1800,520 2200,300 2700,380
  3100,750 3600,930 4000,700 4450,620 4800,900 5250,930 5650,1380 6200,1330 6700,1600 7150,1420
  7550,1130 8000,1330 8500,1320 8900,1700 9450,1760 9900,2100 10600,2080`;

const RIVER_BANKS = ribbon(
  RIVER,
  (share) => 28 + 58 * Math.exp(-share * 3.5) + 130 * Math.exp(-share * 55),
);

/** A new index of the sea and the river. */
export function indexWater(): LineIndex<unknown> {
  const water = new LineIndex<unknown>();
  water.add(RIVER_BANKS, "river");
  water.add(SEA, "sea");
  // A second ring of the same owner is a hole in the first.
  water.add(ISLAND, "sea");
  return water;
}

/** Each runs downstream. */
export const BROOKS: Record<string, Line> = {
  "Kingsholt Beck": roughen(
    curve`2450,3800 3100,3200 3250,2500 3550,1700 ${on(RIVER, 3450, 900)}`,
    22,
  ),
  "Hartley Brook": roughen(curve`6000,3700 6150,3000 6500,2350 ${on(RIVER, 6650, 1600)}`, 22),
  "Raven Brook": roughen(
    curve`6200,-1700 6450,-900 6150,-400 6250,500 ${on(RIVER, 6100, 1330)}`,
    22,
  ),
  "Starling Brook": roughen(
    curve`9400,-3200 9700,-2000 9250,-800 9150,600 ${on(RIVER, 8750, 1550)}`,
    22,
  ),
};

function park(name: string, corners: Line): Area {
  return { ring: close(corners), tags: { leisure: "park", name } };
}

/** A strip of park from the middle of the river to the quay, which is to its left if positive. */
function riverside(name: string, from: Point, to: Point, meters: number): Area {
  const reach = stretch(RIVER, from, to);
  return park(name, [...offset(reach, meters / 3), ...offset(reach, meters).toReversed()]);
}

function beach(name: string, from: Point, to: Point, widthMeters: number): Area {
  const shore = stretch(COAST, from, to);
  const dunes = offset(shore, (share) => 4 + widthMeters * Math.sin(share * Math.PI) ** 0.4);
  return { ring: close([...shore, ...dunes.toReversed()]), tags: { natural: "beach", name } };
}

function wood(name: string, centre: Point, radiusMeters: number): Area {
  return { ring: patch(centre, radiusMeters), tags: { natural: "wood", name } };
}

function lake(name: string, centre: Point, radiusMeters: number): Area {
  return { ring: patch(centre, radiusMeters), tags: { natural: "water", water: "lake", name } };
}

export const HERON_POOL = curve`
  -70,650 -100,780 -230,860 -400,850 -470,750 -390,670 -280,640 -170,575 -70,650`;

const HEADLAND = close([
  ...stretch(COAST, [-400, 1820], [-220, 376]),
  ...curve`-190,360 -100,420 85,450`,
  ...curve`78,520 33,800 78,1200 0,1640`,
]);

/** Land and water that streets and buildings keep out of. */
export const NATURE: Area[] = [
  { ring: RIVER_BANKS, tags: { natural: "water", water: "river" } },
  { ring: HEADLAND, tags: { natural: "wood", name: "Beacon Woods" } },
  { ring: HERON_POOL, tags: { natural: "water", water: "lake", name: "Heron Pool" } },
  beach("Halfmoon Beach", [-355, 90], [-790, -1380], 70),
  park("Esplanade Gardens", [
    ...curve`-15,322 -155,245 -245,160`,
    ...curve`-248,150 -220,5 -124,-170 -64,-392 -76,-638 -163,-900 -322,-1147 -512,-1440`,
    ...stretch(COAST, [-335, 170], [-700, -1330]).toReversed(),
    [-300, 250],
    [-60, 390],
  ]),
  riverside("South Bank Gardens", [-60, 400], [2700, 380], -72),
  riverside("Willow Walk", [90, 425], [2700, 380], 72),
  beach("Long Sands", [-690, -1980], [-1060, -3600], 85),
  beach("Smugglers' Cove", [-170, 2950], [-400, 1820], 60),
  wood("Castle Hill", [1180, 1230], 235),
  wood("Foxglove Copse", [820, -1560], 190),
  wood("Gull Wood", [-2430, -560], 170),
  wood("Kingsholt Forest", [2300, 3750], 950),
  wood("Badger Wood", [3550, 100], 380),
  wood("Whistling Pines", [150, -4150], 520),
  wood("Ravenshaw Forest", [6300, -1900], 1050),
  wood("Hartley Chase", [6000, 3900], 760),
  wood("Hollow Wood", [4100, -3950], 620),
  wood("Starling Wood", [9400, -3500], 800),
  wood("Owlet Wood", [7500, 2050], 330),
  wood("Bramble Wood", [9750, 1050], 380),
  lake("Mirror Mere", [6200, -1800], 380),
  lake("Kingsholt Tarn", [2450, 3800], 230),
  lake("Mill Pond", [1900, 1130], 95),
  lake("Swan Water", [4550, 1550], 260),
];
