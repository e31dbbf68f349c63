/** What OpenStreetMap's tags mean for the map. */
import type { CoverKind, RoadClass, RoadLevel, TileLayers } from "@elseway/shared";
import type { buildings } from "../../db/schema";
import type { Tags } from "../osm/extract";

export interface RoadStyle {
  class: RoadClass;
  level: RoadLevel;
  link: boolean;
  oneway: boolean;
  minZoom: number;
}

/** Turns `[[meaning, "value value …"], …]` into a look-up by tag value. */
function byValue<T>(rows: [meaning: T, values: string][]): Map<string | undefined, T> {
  return new Map(rows.flatMap(([meaning, values]) => values.split(" ").map((v) => [v, meaning])));
}

const HIGHWAYS = byValue<[RoadClass, minZoom: number]>([
  [["motorway", 6], "motorway"],
  [["major", 7], "trunk"],
  [["major", 9], "primary"],
  [["major", 10], "secondary"],
  [["major", 11], "tertiary"],
  [["minor", 12], "unclassified residential living_street road"],
  [["pedestrian", 13], "pedestrian"],
  [["service", 14], "service busway"],
  [["cycleway", 14], "cycleway"],
  [["path", 14], "footway path track bridleway"],
  [["steps", 15], "steps"],
]);
const LINK_MIN_ZOOM = 11;
const DRIVEWAY_MIN_ZOOM = 15;

const COVER = byValue<CoverKind>([
  ["wood", "wood forest"],
  ["park", "park garden golf_course cemetery grave_yard recreation_ground village_green common"],
  ["grass", "grass grassland meadow heath scrub wetland pitch playground dog_park"],
  ["farm", "farmland farm orchard vineyard allotments plant_nursery"],
  ["sand", "beach sand dune shingle bunker"],
  ["urban", "residential commercial retail industrial"],
]);

const WATERWAYS = byValue<TileLayers["waterway"]["kind"]>([
  ["river", "river canal"],
  ["stream", "stream"],
]);

type BuildingUse = (typeof buildings.$inferSelect)["use"];
const BUILDING_USES = byValue<BuildingUse>([
  ["shop", "retail commercial supermarket kiosk restaurant cafe fast_food pub bar bank pharmacy"],
  ["hall", "church cathedral chapel mosque temple synagogue place_of_worship civic public museum"],
  ["hall", "townhall library theatre school college university hospital train_station stadium"],
]);

const METERS_PER_STOREY = 3.2;
const METERS_PER_FOOT = 0.3048;
const MAX_HEIGHT_METERS = 900;

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== "no";
}

function classAndZoom(tags: Tags): [RoadClass, number] | undefined {
  if (tags.route === "ferry") return ["ferry", 9];
  const highway = HIGHWAYS.get(tags.highway?.replace(/_link$/, ""));
  if (highway) return highway;
  const isTrack = ["rail", "light_rail", "narrow_gauge", "subway"].includes(tags.railway ?? "");
  return isTrack && !isSet(tags.tunnel) ? ["rail", tags.service ? 15 : 11] : undefined;
}

function levelOf({ bridge, tunnel }: Tags): RoadLevel {
  if (isSet(bridge)) return "bridge";
  return isSet(tunnel) && tunnel !== "building_passage" ? "tunnel" : "ground";
}

function isOneway({ oneway, junction, highway }: Tags): boolean {
  if (oneway) return ["yes", "true", "1", "-1"].includes(oneway);
  return junction === "roundabout" || highway === "motorway";
}

/** Pavements, crossings and corridors are left out: they would draw every street three times. */
export function roadStyleOf(tags: Tags): RoadStyle | undefined {
  const found = classAndZoom(tags);
  const isPavement = ["sidewalk", "crossing", "traffic_island"].includes(tags.footway ?? "");
  if (!found || isPavement || tags.area === "yes" || isSet(tags.indoor)) return undefined;
  const link = tags.highway?.endsWith("_link") ?? false;
  const isDriveway = tags.service === "driveway" || tags.service === "parking_aisle";
  return {
    class: found[0],
    level: levelOf(tags),
    link,
    oneway: isOneway(tags),
    minZoom: Math.max(found[1], link ? LINK_MIN_ZOOM : 0, isDriveway ? DRIVEWAY_MIN_ZOOM : 0),
  };
}

/** Something that people drive, ride or walk along. */
export function isStreet(style: RoadStyle): boolean {
  return style.class !== "rail" && style.class !== "ferry";
}

export function coverOf(tags: Tags): CoverKind | undefined {
  const { natural, leisure, landuse, amenity } = tags;
  return COVER.get(natural) ?? COVER.get(leisure) ?? COVER.get(landuse) ?? COVER.get(amenity);
}

export function isWater(tags: Tags): boolean {
  if (isSet(tags.covered) || isSet(tags.tunnel) || tags.location === "underground") return false;
  return (
    tags.natural === "water" ||
    tags.landuse === "reservoir" ||
    tags.waterway === "riverbank" ||
    tags.waterway === "dock"
  );
}

export function waterwayOf(tags: Tags): TileLayers["waterway"]["kind"] | undefined {
  return isSet(tags.tunnel) ? undefined : WATERWAYS.get(tags.waterway);
}

export function isBuilding(tags: Tags): boolean {
  return isSet(tags.building) && tags.location !== "underground";
}

export function buildingUseOf(tags: Tags): BuildingUse {
  const mapped =
    BUILDING_USES.get(tags.amenity ?? tags.tourism) ?? BUILDING_USES.get(tags.building);
  return mapped ?? (tags.shop ? "shop" : "house");
}

/** Most buildings have no height, and get one from 8 to 16 m that depends only on their id. */
export function buildingHeightOf(tags: Tags, id: number): number {
  const { height = "", "building:levels": storeys = "" } = tags;
  const measured = parseFloat(height) * (/'|ft|feet/.test(height) ? METERS_PER_FOOT : 1);
  const mapped = [measured, parseFloat(storeys) * METERS_PER_STOREY];
  return mapped.find((meters) => meters > 0 && meters < MAX_HEIGHT_METERS) ?? 8 + ((id * 5) % 9);
}
