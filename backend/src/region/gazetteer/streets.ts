import { boundsOf, cheapest, type RoadClass } from "@elseway/shared";
import { metersPerUnit, type XY } from "../../db/mercator";
import { toWords } from "../../places/words";
import { clusters, groupBy, indexByBox } from "../groups";
import { roadStyleOf } from "../layers/classify";
import type { Feature } from "../osm/features";
import { nameOf, otherNamesOf, tidy } from "../osm/names";
import { middlemost, pointsAlong, widen } from "../shapes";
import type { Entry } from "./entry";

export interface StreetWay {
  id: number;
  name: string;
  otherNames: string[];
  english?: string;
  kind: string;
  rank: number;
  /** Whether the places beside it take their address from it. */
  givesAddress: boolean;
  points: XY[];
}

const KINDS: Partial<Record<RoadClass, { kind: string; rank: number }>> = {
  motorway: { kind: "Motorway", rank: 50 },
  major: { kind: "Street", rank: 44 },
  minor: { kind: "Street", rank: 52 },
  pedestrian: { kind: "Street", rank: 53 },
  service: { kind: "Street", rank: 62 },
  cycleway: { kind: "Cycle path", rank: 70 },
  path: { kind: "Path", rank: 72 },
  steps: { kind: "Steps", rank: 74 },
};
const POINT_SPACING_UNITS = 50;
/** Ways of one name are one street across a gap of twice this, such as a square or a roundabout. */
const HALF_GAP_METERS = 200;
const MAX_METERS_TO_STREET = 1000;

export function streetWayOf({ id, tags, lines }: Feature): StreetWay | undefined {
  if (!tags.highway || lines.length === 0) return undefined;
  // A square is not drawn as a road, but it is a street to whoever lives on it.
  const road = roadStyleOf(tags.area ? { ...tags, area: undefined } : tags);
  const kind = road && KINDS[road.class];
  const isNumbered = road?.class === "motorway" || road?.class === "major";
  const refs = (isNumbered && !road.link && tidy(tags.ref)?.split(";").filter(Boolean)) || [];
  const ownName = nameOf(tags);
  const name = ownName ?? refs[0];
  if (!kind || !name) return undefined;
  return {
    kind: kind.kind,
    rank: kind.rank,
    id,
    name,
    otherNames: [...otherNamesOf(tags), ...refs],
    english: tidy(tags["name:en"]),
    givesAddress: kind.kind === "Street" && ownName !== undefined && road.level !== "tunnel",
    points: lines.flatMap((line) => pointsAlong(line, POINT_SPACING_UNITS)),
  };
}

function joinWays(ways: StreetWay[]): Entry {
  const { name, kind, rank } = cheapest(ways, (way) => way.rank)!;
  return {
    type: "street",
    // The oldest way, which keeps its id when the street is split or lengthened.
    providerId: `way/${cheapest(ways, (way) => way.id)!.id}`,
    name,
    otherNames: [...new Set(ways.flatMap((way) => way.otherNames))],
    english: ways.find((way) => way.english)?.english,
    kind,
    rank,
    point: middlemost(ways.filter((way) => way.kind === kind).flatMap((way) => way.points)),
    address: {},
  };
}

/** One entry for each street, however many ways it is drawn with. */
export function* joinStreets(ways: StreetWay[]): Generator<Entry> {
  for (const named of groupBy(ways, ({ name }) => toWords(name).join(" ")).values()) {
    yield* clusters(named, ({ points }) => widen(boundsOf(points), HALF_GAP_METERS)).map(joinWays);
  }
}

export function streetFinder(ways: StreetWay[]): (point: XY) => string | undefined {
  const marks = ways
    .filter((way) => way.givesAddress)
    .flatMap(({ name, points }) => points.map((point) => ({ name, point })));
  const index = indexByBox(marks, ({ point: [x, y] }) => [x, y, x, y]);
  return (point) => index.nearest(point, MAX_METERS_TO_STREET / metersPerUnit(point))?.name;
}
