import type { LatLng } from "@elseway/shared";
import { endOf, lengthOf, on, poseAlong, type Line } from "./geometry/lines";
import type { Point } from "./geometry/points";
import { postalTagsAt } from "./plan/districts";
import { EXITS } from "./plan/motorway";
import * as roads from "./plan/roads";
import { SITES, type Site } from "./plan/sites";
import { CENTRE, onEarth } from "./plan/terrain";

type Named = LatLng & { name: string };

interface Trip {
  from: LatLng;
  to: LatLng;
}

function named({ tags, centre }: Site, point: Point = centre): Named {
  return { name: tags.name, ...onEarth(point) };
}

function trip(from: Point, to: Point): Trip {
  return { from: onEarth(from), to: onEarth(to) };
}

/** From one end of a line to the other, stopping short of both. Negative metres overshoot. */
function along(line: Line, shortByMeters: number): Trip {
  return trip(
    poseAlong(line, shortByMeters).point,
    poseAlong(line, lengthOf(line) - shortByMeters).point,
  );
}

/** Where the sample town keeps what tests look for. None of it depends on the seed. */
export const LANDMARKS = {
  /** The town's place node, on High Street. */
  centre: onEarth(CENTRE),
  /** At its entrance. The quickest drive from the centre takes a roundabout. */
  centralLibrary: named(SITES.library, SITES.library.door),
  /** Over 12.4 km from the centre by any road. The quickest drive takes the motorway. */
  farPlace: named(SITES.observatory),
  roundabouts: Object.entries(roads.ROUNDABOUTS).map(([name, at]) => ({ name, ...onEarth(at) })),
  motorwayExits: EXITS.map(({ ref, toward, point }) => ({ ref, toward, ...onEarth(point) })),

  /** Over Regent Bridge. Lantern Bridge is the free detour. */
  tollBridge: trip(on(roads.ORCHARD_WAY, 2430, -100), on(roads.ORCHARD_WAY, 2415, 750)),
  tunnel: trip(on(roads.LANTERN_BOULEVARD, 1340, 760), [800, 1670]),
  /** Joins at exit 12 and leaves at exit 14, toward Larkwell, from an exit lane. */
  motorway: trip(on(roads.VINEYARD_ROAD, 2800, -1760), on(roads.VALLEY_ROAD, 8250, 900)),
  /** A left turn from High Street onto Broadway, with turn lanes. */
  lanes: trip(CENTRE, roads.onGrid(240, 45)),
  /** With the traffic on Exchange Street. */
  oneWay: along(roads.EXCHANGE_STREET, 25),
  /** Up Castle Steps, the only way to the castle. */
  stairs: along(roads.CASTLE_STEPS, -60),
  cycleTrack: along(roads.CYCLE_TRACK, 500),
  ferry: trip(CENTRE, endOf(roads.ISLAND_ROAD)),
  /** On the caravan park's roads, which join no others. South Coast Road is close by. */
  cutOffPocket: onEarth(on(roads.CARAVAN_LOOP, -480, -2640)),
  /** In a wood, about 200 m from the nearest road or path. */
  offRoadPin: onEarth([3500, -215]),
  openSea: onEarth([-3000, 3500]),

  accentedNames: [named(SITES.accentedCafe), named(SITES.bakery)],
  apostropheName: named(SITES.pub),
  /** Its `name:en` is Samovar Tea Room. */
  cyrillicName: named(SITES.teaRoom),
  saintStreet: { name: "Saint Mark's Place", ...onEarth(on(roads.SAINT_MARKS_PLACE, 290, 700)) },
  sharedName: { near: named(SITES.nearCafe), far: named(SITES.farCafe) },
  pointAndBuilding: named(SITES.supermarket),
  largePlace: { ...named(SITES.hospital), entrance: onEarth(SITES.hospital.door) },
  centrePostcode: postalTagsAt(CENTRE)["addr:postcode"],
};
