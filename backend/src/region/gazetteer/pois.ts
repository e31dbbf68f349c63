import { boundsOf, type Bounds } from "@elseway/shared";
import { toWords } from "../../places/words";
import { clusters, groupBy } from "../groups";
import { labelStyleOf } from "../layers/labels";
import { positionOf, type Feature } from "../osm/features";
import { labelOf, otherNamesOf, tidy } from "../osm/names";
import { widen } from "../shapes";
import { addressOf, completeAddress, providerIdOf, type Entry } from "./entry";
import { kindOf } from "./kinds";
import { SERVING_KINDS, USEFUL_UNNAMED } from "./kindTable";

export interface Poi extends Entry {
  isOutline?: boolean;
  /** Places of one name and kind whose reaches touch are one place. */
  reach: Bounds;
}

const FAME_BONUS = 10;
const LARGE_AREA = 100_000;
const LARGE_AREA_BONUS = 8;
/** Lesser places are found by search, but would crowd the map. */
const WORST_DRAWN_RANK = 75;
const REACH_METERS = 20;
/** Mapped once for each platform or side of the road. */
const STOP_KIND = /^(Station|Metro station|Junction|Ferry terminal|.* stop)$/;
const STOP_REACH_METERS = 150;
const STATION_KIND = /^fuel$|station$/i;
/** "Tesco Express" is a Tesco. */
const BRANCH_FORMAT = / (Express|Extra|Metro|Local|Superstore|Supermarket)$/i;

export function poiOf(feature: Feature, mappedName: string | undefined): Poi | undefined {
  const { tags } = feature;
  const ownName = mappedName ?? tidy(tags.brand) ?? tidy(tags["addr:housename"]);
  if (!ownName && !tags.amenity && !tags.leisure) return undefined;
  const kind = kindOf(tags);
  const isPublic = !tags.access || ["yes", "public", "permissive"].includes(tags.access);
  if (!kind || !(ownName || (isPublic && USEFUL_UNNAMED.has(kind.kind)))) return undefined;

  const point = positionOf(feature);
  const rank =
    kind.rank -
    (tags.wikidata || tags.wikipedia ? FAME_BONUS : 0) -
    (feature.area > LARGE_AREA ? LARGE_AREA_BONUS : 0);
  const isDrawn = ownName && rank <= WORST_DRAWN_RANK && !labelStyleOf(feature);
  const chainNames =
    ownName && kind.category === "grocery" ? [ownName.replace(BRANCH_FORMAT, "")] : [];
  const reachMeters = STOP_KIND.test(kind.kind) ? STOP_REACH_METERS : REACH_METERS;
  return {
    type: "poi",
    ...kind,
    providerId: providerIdOf(feature),
    name: ownName ?? kind.kind,
    isUnnamed: !ownName,
    otherNames: [...otherNamesOf(tags), ...chainNames],
    label: isDrawn ? labelOf(ownName, tags) : undefined,
    rank,
    point,
    entrance: feature.entrance,
    address: addressOf(tags),
    reach: widen(boundsOf(feature.rings[0] ?? feature.lines[0] ?? [point]), reachMeters),
  };
}

function merge([first, ...others]: Poi[]): Poi {
  return others.reduce(
    (kept, other) => ({
      ...kept,
      ...(other.rank < kept.rank &&
        !other.isOutline && { kind: other.kind, rank: other.rank, label: other.label }),
      otherNames: [...new Set([...kept.otherNames!, ...other.otherNames!])],
      keywords: [...new Set([...kept.keywords!, ...other.keywords!])],

      entrance: kept.entrance ?? other.entrance,
      address: completeAddress(kept.address, other.address),
    }),
    first,
  );
}

/** Neighbours of one name: a station and its bus stop stay apart, a shop and its building do not. */
function mergeNeighbours(neighbours: Poi[]): Poi[] {
  const outlines = neighbours.filter((poi) => poi.isOutline);
  const sorts = groupBy(
    neighbours.filter((poi) => !poi.isOutline),
    ({ category, kind }) => (SERVING_KINDS.has(kind) || STATION_KIND.test(kind) ? kind : category),
  );
  const [main = [], ...lesser] = [...sorts.values()].sort(([a], [b]) => a.rank - b.rank);
  return [[...main, ...outlines], ...lesser].map(merge);
}

/** One entry for each place, however many times it is mapped. */
export function* distinctPois(pois: Poi[]): Generator<Entry> {
  const sameName = groupBy(
    pois,
    ({ name, kind }) => `${kind.endsWith(" stop")} ${toWords(name).join("")}`,
  );
  for (const named of sameName.values()) {
    yield* clusters(named, ({ reach }) => reach).flatMap(mergeNeighbours);
  }
}
