import { boundsOf, toLngLat, type Bounds } from "@elseway/shared";
import type { Database } from "../db/client";
import { SetupError } from "../db/errors";
import { unproject } from "../db/mercator";
import { RowLoader } from "./copy";
import type { Customs } from "./country";
import { RoadCoverage } from "./coverage";
import { Gazetteer } from "./gazetteer/gazetteer";
import { loadPlaces } from "./gazetteer/load";
import { deriveLayers } from "./layers/derive";
import { createShapesTable, loadMapFeature } from "./layers/load";
import type { Extract } from "./osm/extract";
import { readFeatures } from "./osm/features";
import type { Region } from "./region";

export type ReportProgress = (step: string, fraction?: number) => void;

export interface LoadedExtract extends Pick<Region, "name" | "bounds" | "center"> {
  /** In Mercator units. */
  extent: Bounds;
}

function inDegrees([west, south, east, north]: Bounds): Bounds {
  return boundsOf([unproject([west, south]), unproject([east, north])].map(toLngLat));
}

/** Fills a region's staged tables from an extract. */
export async function loadExtract(
  staged: Database,
  extract: Extract,
  { numberFirst }: Customs,
  report: ReportProgress,
): Promise<LoadedExtract> {
  const loader = new RowLoader(staged);
  const coverage = new RoadCoverage();
  const gazetteer = new Gazetteer();

  await createShapesTable(staged);
  let blocksRead = 0;
  for await (const features of readFeatures(extract)) {
    for (const feature of features) {
      loadMapFeature(loader, feature);
      coverage.add(feature);
      gazetteer.add(feature);
    }
    report("Reading the map", ++blocksRead / extract.blockCount);
    await loader.keepPace();
  }
  await loader.flush();
  if (coverage.isEmpty) throw new SetupError(`${extract.name} holds no roads.`);

  report("Listing places, and shaping the sea and the blocks");
  const isCovered = coverage.insideTest();
  const [extent] = await Promise.all([
    deriveLayers(staged, coverage.box),
    loadPlaces(loader, gazetteer.entries(numberFirst), isCovered, numberFirst),
  ]);
  const town = gazetteer.mainTown(isCovered);
  return {
    name: town.name ?? extract.name.replace(/(\.osm)?\.pbf$/i, ""),
    bounds: inDegrees(coverage.box),
    center: unproject(coverage.startNear(town.point)),
    extent,
  };
}
