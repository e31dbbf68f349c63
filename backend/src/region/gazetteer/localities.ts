import { cheapest } from "@elseway/shared";
import { metersApart, type XY } from "../../db/mercator";
import { clusters, groupBy, indexByBox } from "../groups";
import { positionOf, type Feature } from "../osm/features";
import { otherNamesOf, tidy } from "../osm/names";
import { boxAround } from "../shapes";
import { providerIdOf, type Entry } from "./entry";

interface LocalityKind {
  kind: string;
  rank: number;
  /** The line of an address that it can fill, and from how far away. */
  line?: "town" | "district";
  reachMeters: number;
}

export interface Locality extends Entry, LocalityKind {
  /** Its population, counted more than once for a capital. */
  weight: number;
}

const KINDS = new Map<string | undefined, LocalityKind>([
  ["city", { kind: "City", rank: 0, line: "town", reachMeters: 15_000 }],
  ["town", { kind: "Town", rank: 10, line: "town", reachMeters: 5000 }],
  ["village", { kind: "Village", rank: 24, line: "town", reachMeters: 2500 }],
  ["borough", { kind: "District", rank: 22, line: "district", reachMeters: 2500 }],
  ["suburb", { kind: "District", rank: 24, line: "district", reachMeters: 2000 }],
  ["quarter", { kind: "District", rank: 30, line: "district", reachMeters: 1200 }],
  ["neighbourhood", { kind: "Neighbourhood", rank: 38, line: "district", reachMeters: 800 }],
  ["hamlet", { kind: "Hamlet", rank: 42, line: "district", reachMeters: 600 }],
  ["island", { kind: "Island", rank: 34, reachMeters: 5000 }],
  ["islet", { kind: "Island", rank: 64, reachMeters: 500 }],
  ["locality", { kind: "Locality", rank: 64, reachMeters: 500 }],
  ["farm", { kind: "Farm", rank: 70, reachMeters: 500 }],
]);
/** A city with more people than this reaches further. */
const USUAL_CITY_POPULATION = 1_000_000;
const CAPITAL_WEIGHT = 3;

export function localityOf(feature: Feature, name: string): Locality | undefined {
  const { tags } = feature;
  const kind = KINDS.get(tags.place);
  if (!kind) return undefined;
  const population = parseInt(tags.population?.replace(/[\s,.]/g, "") ?? "") || 0;
  return {
    type: "locality",
    ...kind,
    reachMeters: kind.reachMeters * Math.max(1, Math.cbrt(population / USUAL_CITY_POPULATION)),
    providerId: providerIdOf(feature),
    name,
    otherNames: otherNamesOf(tags),
    english: tidy(tags["name:en"]),
    point: positionOf(feature),
    address: {},
    weight: population * (tags.capital === "yes" ? CAPITAL_WEIGHT : 1),
  };
}

/** One of each. A town's point comes before its outline, and marks its true centre. */
export function distinctLocalities(all: Locality[]): Locality[] {
  return [...groupBy(all, ({ name }) => name).values()]
    .flatMap((named) => clusters(named, (one) => boxAround(one.point, one.reachMeters / 3)))
    .map((same) => cheapest(same, ({ rank }) => rank)!);
}

/** Finds the town, or the district, that a point most likely belongs to. */
export function localityFinder(
  all: Locality[],
  line: LocalityKind["line"],
): (point: XY) => Locality | undefined {
  const index = indexByBox(
    all.filter((locality) => locality.line === line),
    ({ point, reachMeters }) => boxAround(point, reachMeters),
  );
  return (point) =>
    cheapest(index.touching([...point, ...point]), (locality) => {
      const shareOfReach = metersApart(locality.point, point) / locality.reachMeters;
      return shareOfReach <= 1 ? shareOfReach : Infinity;
    });
}
