import { bigint, pgTable, real, text } from "drizzle-orm/pg-core";
import type { Database } from "../../db/client";
import { buildings, placeLabels, roads, waterways } from "../../db/schema";
import type { RowLoader } from "../copy";
import { lineEwkb, pointEwkb, polygonEwkb } from "../ewkb";
import { positionOf, type Feature } from "../osm/features";
import { labelOf, nameOf } from "../osm/names";
import * as classify from "./classify";
import { labelStyleOf } from "./labels";

/** Shapes as mapped, which PostGIS has yet to repair, join or cut. It lasts for one import. */
const shapes = pgTable("shapes", {
  layer: text().$type<"cover" | "water" | "coast" | "named_road">().notNull(),
  osmId: bigint({ mode: "number" }),
  kind: text(),
  name: text(),
  label: text(),
  area: real(),
  geom: text().notNull(),
});

export async function createShapesTable(staged: Database): Promise<void> {
  await staged.execute(`create unlogged table shapes
    (layer text, osm_id bigint, kind text, name text, label text, area real, geom geometry)`);
}

function loadLine(loader: RowLoader, { tags }: Feature, line: Feature["lines"][number]): void {
  const road = classify.roadStyleOf(tags);
  if (road) {
    const geom = lineEwkb(tags.oneway === "-1" ? line.toReversed() : line);
    loader.add(roads, { geom, ...road });
    const name = nameOf(tags);
    if (name && classify.isStreet(road) && !road.link) {
      const label = labelOf(name, tags);
      loader.add(shapes, { layer: "named_road", kind: road.class, name, label, geom });
    }
  }
  const kind = classify.waterwayOf(tags);
  if (kind) loader.add(waterways, { kind, geom: lineEwkb(line) });
  if (tags.natural === "coastline") loader.add(shapes, { layer: "coast", geom: lineEwkb(line) });
}

function loadArea(loader: RowLoader, { type, id, tags, rings, area }: Feature): void {
  const osmId = type === "relation" ? -id : id;
  const kind = classify.coverOf(tags);
  if (classify.isBuilding(tags)) {
    const use = classify.buildingUseOf(tags);
    const height = classify.buildingHeightOf(tags, id);
    loader.add(buildings, { osmId, use, height, area, geom: polygonEwkb(rings) });
  } else if (classify.isWater(tags)) {
    loader.add(shapes, { layer: "water", geom: polygonEwkb(rings) });
  } else if (kind) {
    loader.add(shapes, { layer: "cover", osmId, kind, area, geom: polygonEwkb(rings) });
  }
}

/** Adds a feature to each map layer that it belongs in. */
export function loadMapFeature(loader: RowLoader, feature: Feature): void {
  for (const line of feature.lines) loadLine(loader, feature, line);
  if (feature.area > 0) loadArea(loader, feature);

  const name = nameOf(feature.tags);
  const style = name && labelStyleOf(feature);
  if (style) {
    const label = labelOf(name, feature.tags);
    loader.add(placeLabels, { ...style, label, geom: pointEwkb(positionOf(feature)) });
  }
}
