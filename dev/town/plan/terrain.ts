import { rulerAt, toLatLng, type LatLng, type LngLat } from "@elseway/shared";
import { curve, endOf, offset, stretch } from "../geometry/lines";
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
export const COAST = curve`
  480,5100 400,4600 180,4150 150,3700 20,3250 -170,2950 -110,2550 -170,2150 -400,1820 -720,1640
  -900,1420 -1120,1330 -1210,1120 -1090,950 -1050,780 -850,690 -720,540 -540,480 -440,370 -400,230
  -385,90 -300,-40 -205,-200 -150,-400 -160,-620 -240,-860 -390,-1090 -590,-1270 -790,-1380
  -860,-1560 -740,-1720 -690,-1980 -650,-2400 -720,-2900 -900,-3350 -1060,-3600 -960,-3950
  -980,-4500 -1100,-5100`;

export const SEA = close([...COAST, [-9000, endOf(COAST)[1]], [-9000, COAST[0][1]]]);

export const ISLAND = curve`
  -1900,-900 -1960,-640 -2140,-520 -2260,-330 -2480,-300 -2600,-480 -2790,-640 -2760,-900
  -2580,-1060 -2480,-1270 -2220,-1260 -2040,-1090 -1900,-900`;

/** From the mouth upstream. */
export const RIVER = curve`
  -500,195 -300,270 -60,400 200,420 450,335 750,330 1050,520 1400,640 1800,520 2200,300 2700,380
  3100,750 3600,930 4000,700 4450,620 4800,900 5250,930 5650,1380 6200,1330 6700,1600 7150,1420
  7550,1130 8000,1330 8500,1320 8900,1700 9450,1760 9900,2100 10600,2080`;

export const RIVER_BANKS = ribbon(
  RIVER,
  (share) => 28 + 58 * Math.exp(-share * 3.5) + 130 * Math.exp(-share * 55),
);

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
  -90,760 -130,880 -260,950 -420,930 -480,830 -390,760 -290,730 -190,680 -90,760`;

const HEADLAND = close([
  ...offset(stretch(COAST, [-400, 1820], [-540, 480]), 14),
  ...curve`-420,385 -280,385 -120,455 60,500`,
  ...curve`65,540 22,800 72,1200 -10,1640`,
]);

/** Land and water that streets and buildings keep out of. */
export const NATURE: Area[] = [
  { ring: RIVER_BANKS, tags: { natural: "water", water: "river" } },
  { ring: HEADLAND, tags: { natural: "wood", name: "Beacon Woods" } },
  { ring: HERON_POOL, tags: { natural: "water", water: "lake", name: "Heron Pool" } },
  beach("Halfmoon Beach", [-385, 90], [-790, -1380], 62),
  beach("Long Sands", [-690, -1980], [-1060, -3600], 85),
  beach("Smugglers' Cove", [-170, 2950], [-400, 1820], 60),
  wood("Castle Hill", [1180, 1230], 235),
  wood("Foxglove Copse", [820, -1560], 190),
  wood("Gull Wood", [-2470, -560], 130),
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
