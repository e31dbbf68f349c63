import { toLngLat } from "@elseway/shared";
import type { LineIndex } from "./geometry/lineIndex";
import { circle, ribbon } from "./geometry/shapes";
import { raiseBuildings } from "./grow/buildings";
import { createChance } from "./grow/chance";
import { sowFields } from "./grow/fields";
import { layOutRoads } from "./grow/layout";
import { Names } from "./grow/names";
import { Network } from "./grow/network";
import { chooseParks, pathsAcross } from "./grow/parks";
import { waysOf } from "./grow/ways";
import { SAMPLE_TOWN_NAME } from "./name";
import { OsmBuilder } from "./osmBuilder";
import { postalTagsAt, SETTLEMENTS } from "./plan/districts";
import { EXIT_SIGNS, MOTORWAY } from "./plan/motorway";
import { MAIN_ROADS, RAILWAY, ROUNDABOUT_RADIUS_METERS, ROUNDABOUTS } from "./plan/roads";
import { SITE_SPOTS, SITES } from "./plan/sites";
import {
  BROOKS,
  CENTRE,
  COAST,
  ISLAND,
  NATURE,
  NORTH_EAST,
  onEarth,
  RIVER,
  indexWater,
  SOUTH_WEST,
} from "./plan/terrain";
import type { Area, Spot } from "./plan/types";

const SEED = 7;

const PLANNED_AREAS: Area[] = [
  ...SETTLEMENTS.map(({ ring }) => ({ ring, tags: { landuse: "residential" } })),
  ...NATURE,
  ...Object.values(ROUNDABOUTS).map((centre) => ({
    ring: circle(centre, ROUNDABOUT_RADIUS_METERS - 7),
    tags: { landuse: "grass" },
  })),
  ...Object.values(SITES).map(({ ring, tags, centre }) => ({
    ring,
    tags: { ...tags, ...postalTagsAt(centre) },
  })),
];

const PLANNED_SPOTS: Spot[] = [
  { point: CENTRE, tags: { place: "town", name: SAMPLE_TOWN_NAME, population: "48000" } },
  ...SETTLEMENTS.map(({ centre, place, name }) => ({ point: centre, tags: { place, name } })),
  ...EXIT_SIGNS,
  ...SITE_SPOTS,
];

function reservedGround(): LineIndex<unknown> {
  const rings = [
    ...[...NATURE, ...Object.values(SITES)].map(({ ring }) => ring),
    ...MOTORWAY.map(({ line }) => ribbon(line, () => 70)),
    ribbon(RAILWAY.line, () => 20),
    ...Object.values(ROUNDABOUTS).map((centre) => circle(centre, ROUNDABOUT_RADIUS_METERS + 18)),
  ];
  const reserved = indexWater();
  for (const ring of rings) reserved.add(ring, ring);
  return reserved;
}

/**
 * The fictional sample town. `plan/` fixes its coast, main roads and landmarks; `grow/` fills in
 * the streets, parks, buildings and fields from a seed, the same way every time.
 */
export function buildSampleTown(): OsmBuilder {
  const ground = { network: new Network(), reserved: reservedGround(), chance: createChance(SEED) };
  const plannedNames = [...MAIN_ROADS, ...Object.values(SITES)].map(({ tags }) => tags.name);
  const names = new Names(ground.chance, plannedNames);

  const layout = layOutRoads(ground, names);
  const parks = chooseParks(layout.streets, ground, names);
  for (const { ring } of parks) ground.reserved.add(ring, ring);
  const { buildings, shops } = raiseBuildings(layout.streets, ground, names);
  const fields = sowFields(layout.streets, ground);
  const ways = [...waysOf(layout, ground.network.junctions), ...parks.flatMap(pathsAcross)];

  const osm = new OsmBuilder([...toLngLat(onEarth(SOUTH_WEST)), ...toLngLat(onEarth(NORTH_EAST))]);
  osm.way(COAST.map(onEarth), { natural: "coastline" });
  osm.way(ISLAND.map(onEarth), { natural: "coastline" });
  osm.way(RIVER.toReversed().map(onEarth), { waterway: "river", name: "River Lark" });
  for (const [name, line] of Object.entries(BROOKS)) {
    osm.way(line.map(onEarth), { waterway: "stream", name });
  }
  for (const { line, tags } of ways) osm.way(line.map(onEarth), tags);
  for (const { ring, tags } of [...fields, ...PLANNED_AREAS, ...parks, ...buildings]) {
    osm.way(ring.map(onEarth), tags);
  }
  for (const { point, tags } of [...PLANNED_SPOTS, ...shops]) osm.node(onEarth(point), tags);
  return osm;
}

export async function writeSampleTown(path: string): Promise<void> {
  await buildSampleTown().write(path);
}
