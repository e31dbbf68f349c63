CREATE EXTENSION IF NOT EXISTS postgis;
--> statement-breakpoint
CREATE TABLE "blocks" (
	"region_id" integer NOT NULL,
	"seed" integer NOT NULL,
	"geom" geometry(Polygon,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "buildings" (
	"region_id" integer NOT NULL,
	"osm_id" bigint NOT NULL,
	"use" text NOT NULL,
	"height" real NOT NULL,
	"area" real NOT NULL,
	"geom" geometry(Geometry,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "cover" (
	"region_id" integer NOT NULL,
	"osm_id" bigint NOT NULL,
	"kind" text NOT NULL,
	"area" real NOT NULL,
	"geom" geometry(Polygon,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "depth_bands" (
	"region_id" integer NOT NULL,
	"sheet" integer NOT NULL,
	"band" smallint NOT NULL,
	"geom" geometry(Polygon,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "house_numbers" (
	"region_id" integer NOT NULL,
	"number" text NOT NULL,
	"geom" geometry(Point,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "place_labels" (
	"region_id" integer NOT NULL,
	"label" text NOT NULL,
	"kind" text NOT NULL,
	"rank" smallint NOT NULL,
	"min_zoom" smallint NOT NULL,
	"geom" geometry(Point,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "places" (
	"region_id" integer NOT NULL,
	"rank" smallint NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"id" uuid NOT NULL,
	"terms" tsvector NOT NULL,
	"search_names" text NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"label" text,
	"address" text NOT NULL,
	"category" text NOT NULL,
	"kind" text NOT NULL,
	"provider_id" text,
	"geom" geometry(Point,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "regions" (
	"id" integer PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"name" text NOT NULL,
	"source" text NOT NULL,
	"bounds" jsonb NOT NULL,
	"center" jsonb NOT NULL,
	"driving_side" text NOT NULL,
	"speed_unit" text NOT NULL,
	"extent" geometry(Polygon,3857) NOT NULL,
	"imported_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "regions_version_unique" UNIQUE("version")
);
--> statement-breakpoint
CREATE TABLE "road_labels" (
	"region_id" integer NOT NULL,
	"name" text NOT NULL,
	"label" text NOT NULL,
	"class" text NOT NULL,
	"geom" geometry(LineString,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "roads" (
	"region_id" integer NOT NULL,
	"class" text NOT NULL,
	"level" text NOT NULL,
	"link" boolean NOT NULL,
	"oneway" boolean NOT NULL,
	"min_zoom" smallint NOT NULL,
	"geom" geometry(LineString,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"region_id" integer NOT NULL,
	"term" text NOT NULL,
	"places" integer NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "water" (
	"region_id" integer NOT NULL,
	"sheet" integer NOT NULL,
	"area" real NOT NULL,
	"geom" geometry(Polygon,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE TABLE "waterways" (
	"region_id" integer NOT NULL,
	"kind" text NOT NULL,
	"geom" geometry(LineString,3857) NOT NULL
) PARTITION BY LIST ("region_id");
--> statement-breakpoint
CREATE INDEX "blocks_geom_index" ON "blocks" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "buildings_geom_index" ON "buildings" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "cover_geom_index" ON "cover" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "depth_bands_geom_index" ON "depth_bands" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "house_numbers_geom_index" ON "house_numbers" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "place_labels_geom_index" ON "place_labels" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "places_terms_index" ON "places" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "places_poi_index" ON "places" USING gist ("geom") WHERE type = 'poi';--> statement-breakpoint
CREATE INDEX "places_nearby_index" ON "places" USING gist ("geom") WHERE category <> 'other';--> statement-breakpoint
CREATE INDEX "road_labels_geom_index" ON "road_labels" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "roads_geom_index" ON "roads" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "roads_min_zoom_index" ON "roads" USING btree ("min_zoom");--> statement-breakpoint
CREATE INDEX "water_geom_index" ON "water" USING gist ("geom");--> statement-breakpoint
CREATE INDEX "waterways_geom_index" ON "waterways" USING gist ("geom");
