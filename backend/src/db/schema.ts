/**
 * Every table but `regions` is partitioned by `region_id`, so a query names its region and an import
 * never touches rows that are being served. Drizzle cannot declare that: a new table's migration
 * needs `PARTITION BY LIST ("region_id")` added to it. All geometry is Web Mercator (EPSG:3857).
 *
 * A `label` is a name in a script that the map's fonts can draw.
 */
import type {
  Bounds,
  Category,
  CoverKind,
  DrivingSide,
  LatLng,
  RoadClass,
  RoadLevel,
  TileLayers,
} from "@elseway/shared";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  smallint,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

export type SpeedUnit = "km/h" | "mph";
export type PlaceType = "poi" | "street" | "address" | "locality" | "postcode";

const geometry = customType<{ data: string; config: { shape: string }; configRequired: true }>({
  dataType: ({ shape }) => `geometry(${shape},3857)`,
});
const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

/** A row appears only when its import is complete. The highest id is the current region. */
export const regions = pgTable("regions", {
  id: integer().primaryKey(),
  version: text().notNull().unique(),
  name: text().notNull(),
  source: text().notNull(),
  bounds: jsonb().$type<Bounds>().notNull(),
  center: jsonb().$type<LatLng>().notNull(),
  drivingSide: text().$type<DrivingSide>().notNull(),
  speedUnit: text().$type<SpeedUnit>().notNull(),
  /** The mapped area, land and sea: a box that holds `bounds`. */
  extent: geometry({ shape: "Polygon" }).notNull(),
  importedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export const roads = pgTable(
  "roads",
  {
    regionId: integer().notNull(),
    class: text().$type<RoadClass>().notNull(),
    level: text().$type<RoadLevel>().notNull(),
    link: boolean().notNull(),
    /** A one-way line runs with its traffic. */
    oneway: boolean().notNull(),
    minZoom: smallint().notNull(),
    geom: geometry({ shape: "LineString" }).notNull(),
  },
  (table) => [index().using("gist", table.geom), index().on(table.minZoom)],
);

/** Roads merged by name. */
export const roadLabels = pgTable(
  "road_labels",
  {
    regionId: integer().notNull(),
    name: text().notNull(),
    label: text().notNull(),
    class: text().$type<RoadClass>().notNull(),
    geom: geometry({ shape: "LineString" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

/** Large areas are cut into pieces, which share the `osmId` and `area` (m²) of the whole. */
export const cover = pgTable(
  "cover",
  {
    regionId: integer().notNull(),
    osmId: bigint({ mode: "number" }).notNull(),
    kind: text().$type<CoverKind>().notNull(),
    area: real().notNull(),
    geom: geometry({ shape: "Polygon" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

/**
 * Sea, lakes and rivers, joined so that an outline is a true shore, and stored once for each sheet
 * (see `sheets.ts`) that they reach. `area` (m²) is that of the whole body.
 */
export const water = pgTable(
  "water",
  {
    regionId: integer().notNull(),
    sheet: integer().notNull(),
    area: real().notNull(),
    geom: geometry({ shape: "Polygon" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

/** The water shrunk from its shore, in nested bands 1 to 8, stored by sheet like `water`. */
export const depthBands = pgTable(
  "depth_bands",
  {
    regionId: integer().notNull(),
    sheet: integer().notNull(),
    band: smallint().notNull(),
    geom: geometry({ shape: "Polygon" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

export const waterways = pgTable(
  "waterways",
  {
    regionId: integer().notNull(),
    kind: text().$type<TileLayers["waterway"]["kind"]>().notNull(),
    geom: geometry({ shape: "LineString" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

/** Faces of the street network that hold buildings. `seed` is a non-negative hash of position. */
export const blocks = pgTable(
  "blocks",
  {
    regionId: integer().notNull(),
    seed: integer().notNull(),
    geom: geometry({ shape: "Polygon" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

export const buildings = pgTable(
  "buildings",
  {
    regionId: integer().notNull(),
    /** Negative for a relation. */
    osmId: bigint({ mode: "number" }).notNull(),
    use: text().$type<"house" | "shop" | "hall">().notNull(),
    /** Metres: as mapped, or else a stable invention from 8 to 16. */
    height: real().notNull(),
    /** Square metres on the ground. */
    area: real().notNull(),
    /** A valid polygon or multipolygon. */
    geom: geometry({ shape: "Geometry" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

export const placeLabels = pgTable(
  "place_labels",
  {
    regionId: integer().notNull(),
    label: text().notNull(),
    kind: text().$type<TileLayers["place_label"]["kind"]>().notNull(),
    /** From 0 to 100. Lower is more important. */
    rank: smallint().notNull(),
    minZoom: smallint().notNull(),
    geom: geometry({ shape: "Point" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

export const houseNumbers = pgTable(
  "house_numbers",
  {
    regionId: integer().notNull(),
    number: text().notNull(),
    geom: geometry({ shape: "Point" }).notNull(),
  },
  (table) => [index().using("gist", table.geom)],
);

/** Everything that can be searched for. The map draws the rows of type `poi` that have a label. */
export const places = pgTable(
  "places",
  {
    regionId: integer().notNull(),
    /** From 0 to 100. Lower is more important. */
    rank: smallint().notNull(),
    /** Where a trip ends: the entrance, if one is mapped. */
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    id: uuid().notNull(),
    /** What the search index holds; see `places/terms.ts`. */
    terms: tsvector().notNull(),
    /** Each of the place's names as search words. Spaces part the words and `|` the names. */
    searchNames: text().notNull(),
    type: text().$type<PlaceType>().notNull(),
    name: text().notNull(),
    label: text(),
    address: text().notNull(),
    category: text().$type<Category>().notNull(),
    kind: text().notNull(),
    providerId: text(),
    /** Where the map draws it. */
    geom: geometry({ shape: "Point" }).notNull(),
  },
  (table) => [
    index().using("gin", table.terms),
    index("places_poi_index")
      .using("gist", table.geom)
      .where(sql`type = 'poi'`),
    index("places_nearby_index")
      .using("gist", table.geom)
      .where(sql`category <> 'other'`),
  ],
);

/** The words in `places.terms`, each with the number of places that have it. */
export const searchTerms = pgTable("search_terms", {
  regionId: integer().notNull(),
  term: text().notNull(),
  places: integer().notNull(),
});
