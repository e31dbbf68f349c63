import { curve, endOf, offset, on, stretch, type Line } from "../geometry/lines";
import { QUARTER_TURN, step, type Point } from "../geometry/points";
import { close, patch } from "../geometry/shapes";
import type { Tags } from "../osmPbf";
import { CENTRE, COAST, HERON_POOL, RIVER } from "./terrain";
import type { Road } from "./types";

/** The direction of High Street, which the town centre's grid follows. */
export const GRID_ANGLE = -0.61;

/** A point by its distance down High Street from the centre and to the left of it. */
export function onGrid(downMeters: number, leftMeters: number): Point {
  return step(step(CENTRE, GRID_ANGLE, downMeters), GRID_ANGLE + QUARTER_TURN, leftMeters);
}

export const ROUNDABOUT_RADIUS_METERS = 26;
export const ROUNDABOUTS = {
  "Founders' Circus": onGrid(950, 0),
  "College Circus": onGrid(985, 345),
  "Orchard Cross": [1900, -1250],
  "Beacon Circle": [10, 1720],
  "Millbrook Cross": [2250, 1450],
} satisfies Record<string, Point>;

const {
  "Founders' Circus": founders,
  "College Circus": collegeCircus,
  "Orchard Cross": orchardCross,
  "Beacon Circle": beaconCircle,
  "Millbrook Cross": millbrookCross,
} = ROUNDABOUTS;

const quayCorner: Point = [-235, 150];
const southPortal: Point = [1310, 930];
const northPortal: Point = [960, 1540];
const HARBOUR: Point = [-835, -1560];
const ISLAND_PIER: Point = [-1915, -900];

const HIGH_STREET = curve`${onGrid(-190, 0)} ${CENTRE} ${founders}`;
export const MARINE_PARADE = curve`
  ${quayCorner} -205,10 -110,-165 -50,-390 -62,-640 -150,-905 -310,-1155 -500,-1450 -500,-2000`;
export const SOUTH_QUAY = curve`
  ${quayCorner} -150,235 -20,310 190,335 430,255 770,250 1090,445 1400,560 1770,445 2170,215 2450,150`;
const NORTH_QUAY = curve`
  85,520 230,502 470,415 730,410 1010,595 1400,720 1830,600 2200,400 2435,470`;
const PARK_LANE = curve`
  ${onGrid(-75, 0)} ${onGrid(-75, 240)} 100,335 85,520 40,800 90,1200 ${beaconCircle}`;
const BROADWAY = curve`
  ${on(MARINE_PARADE, -48, -490)} ${onGrid(240, -280)} ${onGrid(240, 0)} ${onGrid(240, 400)}
  470,260 ${on(NORTH_QUAY, 510, 405)}`;
const CASTLE_STREET = curve`
  ${endOf(BROADWAY)} 545,560 490,720 560,900 520,1100 600,1350 580,1730`;
export const LANTERN_BOULEVARD = curve`
  -310,-1155 60,-1210 420,-1020 ${founders} ${collegeCircus} 1190,10 1310,300 1345,640 ${southPortal}`;
const TUNNEL = curve`${southPortal} 1190,1260 ${northPortal}`;
const NORTHGATE = curve`${northPortal} 800,1670 580,1730 ${beaconCircle}`;
export const ORCHARD_WAY = curve`
  -500,-2000 0,-2130 600,-2080 1350,-1800 ${orchardCross} 2330,-600 2450,150 2435,470 2400,900
  ${millbrookCross} 1750,2150 950,2560 210,2500`;
export const VINEYARD_ROAD = curve`
  ${founders} 1300,-900 ${orchardCross} 2550,-1600 3150,-2000 3800,-2500 4700,-2900 5600,-3500
  6900,-3600 8000,-2900 8600,-1900`;
const COLLEGE_ROAD = curve`
  ${collegeCircus} 1300,-420 1700,-470 2050,-560 2330,-600`;
const LIBRARY_STREET = curve`
  ${on(VINEYARD_ROAD, 1440, -985)} 1520,-750 1570,-450 1620,-100 ${on(SOUTH_QUAY, 1700, 475)}`;
const MARKET_AVENUE = curve`
  ${on(SOUTH_QUAY, ...onGrid(-45, 375))} ${onGrid(130, 348)} ${onGrid(400, 345)}
  ${collegeCircus}`;
const LARKWELL_ROAD = curve`
  ${on(LANTERN_BOULEVARD, 1335, 800)} 1600,930 1800,1330 ${millbrookCross} 3000,1750 3800,2300
  4700,2450 5600,2300 6500,2750 7400,2900 8100,2650 8900,2900`;
export const VALLEY_ROAD = curve`
  8600,-1900 8450,-1100 8370,-300 8300,300 8250,900 8230,1500 8500,2200 8900,2900 8950,3600
  8600,4300 8700,4990`;
const STARGAZER_LANE = curve`
  8950,3600 9400,3500 9900,3550 10150,3800 9800,3980 9550,4200 9750,4450 10100,4500`;
const SOUTH_COAST_ROAD = curve`
  -500,-2000 -470,-2500 -560,-3050 -740,-3600 -720,-4300 -850,-4990`;
const NORTH_COAST_ROAD = curve`${beaconCircle} 60,2100 210,2500 330,3200 560,3900 720,4500 800,4990`;
export const SALTERS_ROAD = curve`
  -560,-3050 200,-3050 1000,-3150 1550,-3370 2000,-3620 2500,-3850 3150,-3500 3500,-3000 3800,-2500`;
export const DROVERS_ROAD = curve`
  4700,-2900 4650,-2100 4950,-1400 5300,-700 5230,-190 5120,300 5050,900 5150,1600 4700,2450
  4400,3300 4500,4200 4200,4990`;
export const ISLAND_ROAD = curve`${ISLAND_PIER} -2100,-860 -2300,-900 -2500,-840 -2660,-740`;
export const CASTLE_STEPS = curve`960,1060 1040,1120`;
const RAMPART_STREET = curve`
  ${on(PARK_LANE, 42, 850)} 260,880 490,800 720,870 ${CASTLE_STEPS[0]}`;
export const SAINT_MARKS_PLACE = curve`230,502 280,620 290,750 260,880`;
export const EXCHANGE_STREET = curve`${onGrid(500, 0)} ${on(MARKET_AVENUE, ...onGrid(500, 345))}`;
export const CYCLE_TRACK = offset(stretch(RIVER, [2200, 300], [5250, 930]), -62);
/** The caravan park's ring road. No road leads to it, as happens in real extracts. */
export const CARAVAN_LOOP = patch([-130, -2640], 250);

function road(highway: string, maxspeed: number, name: string, line: Line, more?: Tags): Road {
  return { line, tags: { highway, name, maxspeed: String(maxspeed), ...more } };
}

function path(highway: string, name: string, line: Line): Road {
  return { line, tags: { highway, name, foot: "yes" } };
}

function bridged(over: Road, name: string, more?: Tags): Road {
  return { ...over, bridge: { name, ...more } };
}

const FOUR_LANES: Tags = {
  lanes: "4",
  "turn:lanes:forward": "left;through|through;right",
  "turn:lanes:backward": "left;through|through;right",
};

const poolWalk = close(offset(HERON_POOL, -24).slice(1, -1));
const seawall = offset(stretch(COAST, [-450, 1790], [-540, 460]), 30);
const promenade = offset(stretch(MARINE_PARADE, [-205, 10], [-310, -1155]), -22);

/** The roads that the town's streets grow from. They join wherever they meet. */
export const MAIN_ROADS: Road[] = [
  road("primary", 30, "High Street", HIGH_STREET, FOUR_LANES),
  bridged(
    road("primary", 50, "Lantern Boulevard", LANTERN_BOULEVARD, FOUR_LANES),
    "Lantern Bridge",
  ),
  road("primary", 50, "Northgate", NORTHGATE),
  road("primary", 70, "Vineyard Road", VINEYARD_ROAD),
  bridged(road("primary", 60, "Orchard Way", ORCHARD_WAY, FOUR_LANES), "Regent Bridge", {
    toll: "yes",
  }),
  road("secondary", 40, "Marine Parade", MARINE_PARADE),
  bridged(road("secondary", 50, "Broadway", BROADWAY, FOUR_LANES), "Market Bridge"),
  road("secondary", 50, "Market Avenue", MARKET_AVENUE),
  road("secondary", 50, "College Road", COLLEGE_ROAD),
  road("secondary", 60, "Larkwell Road", LARKWELL_ROAD),
  road("secondary", 80, "Valley Road", VALLEY_ROAD),
  road("secondary", 70, "South Coast Road", SOUTH_COAST_ROAD),
  road("secondary", 70, "North Coast Road", NORTH_COAST_ROAD),
  road("secondary", 50, "South Quay", SOUTH_QUAY),
  road("tertiary", 40, "North Quay", NORTH_QUAY),
  bridged(road("tertiary", 40, "Park Lane", PARK_LANE), "Old Bridge"),
  road("tertiary", 30, "Castle Street", CASTLE_STREET),
  road("tertiary", 70, "Salters Road", SALTERS_ROAD),
  road("tertiary", 70, "Drovers Road", DROVERS_ROAD),
  road(
    "tertiary",
    40,
    "Dune Road",
    curve`60,-1210 130,-1600 260,-1850 ${on(ORCHARD_WAY, 290, -2130)}`,
  ),
  road(
    "tertiary",
    40,
    "Kingsholt Road",
    curve`580,1730 700,2150 950,2560 1100,3200 1000,3800 560,3900`,
  ),
  road(
    "tertiary",
    60,
    "Eastfield Road",
    curve`2330,-600 2850,-560 3400,-480 4100,-50 4600,200 5120,300`,
  ),
  road("tertiary", 30, "Ferry Road", curve`-500,-1450 -660,-1520 ${HARBOUR}`),
  road("tertiary", 30, "Island Road", ISLAND_ROAD),
  road("tertiary", 40, "Library Street", LIBRARY_STREET),
  road("residential", 30, "Rampart Street", RAMPART_STREET),
  road(
    "residential",
    30,
    "Customs Street",
    curve`${on(MARINE_PARADE, -210, 25)} ${HIGH_STREET[0]} ${on(SOUTH_QUAY, -35, 300)}`,
  ),
  road("residential", 20, "Saint Mark's Place", SAINT_MARKS_PLACE),
  road("residential", 30, "Exchange Street", EXCHANGE_STREET, { oneway: "yes" }),
  road(
    "residential",
    30,
    "Station Approach",
    curve`${on(LANTERN_BOULEVARD, 560, -850)} 720,-900 880,-830 ${on(VINEYARD_ROAD, 1020, -710)}`,
  ),
  road("unclassified", 50, "Stargazer Lane", STARGAZER_LANE),
  road("unclassified", 20, "Caravan Loop", CARAVAN_LOOP),
  path("cycleway", "Lark Valley Greenway", CYCLE_TRACK),
  path("cycleway", "The Promenade", [
    on(MARINE_PARADE, -220, 50),
    ...promenade,
    on(MARINE_PARADE, -335, -1195),
  ]),
  path("cycleway", "Seawall Trail", [
    ...curve`${on(PARK_LANE, 30, 1600)} -170,1690 ${seawall[0]}`,
    ...seawall.slice(1, -1),
    ...curve`${endOf(seawall)} -410,412 -270,415 -110,485 85,520`,
  ]),
  path("footway", "Heron Walk", poolWalk),
  path("footway", "Fern Path", curve`${on(PARK_LANE, 60, 640)} 10,655 ${on(poolWalk, -40, 650)}`),
  path("footway", "Otter Path", curve`-270,415 -320,500 -310,570 ${on(poolWalk, -320, 620)}`),
  path(
    "footway",
    "Beacon Path",
    curve`${on(poolWalk, -480, 800)} -680,980 -880,1010 ${on(seawall, -1170, 1120)}`,
  ),
  path("footway", "Squirrel Path", curve`${on(poolWalk, -260, 970)} -300,1180 -190,1420 -170,1690`),
  path("footway", "Halfmoon Pier", curve`${BROADWAY[0]} -300,-505`),
  path(
    "path",
    "Mere Trail",
    curve`${on(DROVERS_ROAD, 4700, -1950)} 5300,-2100 5750,-2350 6400,-2400 6900,-1900 7500,-1650 ${on(VALLEY_ROAD, 8480, -1300)}`,
  ),
  path("path", "Tarn Trail", curve`1100,3200 1700,3450 2300,3400 2800,3650 3500,3500 4400,3300`),
  path("steps", "Castle Steps", CASTLE_STEPS),
  path("footway", "Castle Walk", curve`${endOf(CASTLE_STEPS)} 1090,1190 1150,1205`),
  bridged(
    path("footway", "Ropewalk", curve`${on(SOUTH_QUAY, 900, 315)} ${on(NORTH_QUAY, 820, 455)}`),
    "Penny Footbridge",
  ),
];

export const RAILWAY: Road = {
  line: curve`900,-900 1130,-1300 1250,-1900 1230,-2700 1000,-3700 850,-4400 820,-4990`,
  tags: { railway: "rail", name: "Coast Line" },
};

/** Ways that pass under or beyond the streets, and join them only at their ends. */
export const CROSSINGS: Road[] = [
  road("primary", 50, "Castle Hill Tunnel", TUNNEL, { tunnel: "yes", layer: "-1" }),
  {
    line: curve`${HARBOUR} -1150,-1500 -1600,-1020 ${ISLAND_PIER}`,
    tags: {
      route: "ferry",
      name: "Gull Island Ferry",
      duration: "00:08",
      motor_vehicle: "yes",
      bicycle: "yes",
      foot: "yes",
    },
  },
];
