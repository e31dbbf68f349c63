import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, test } from "node:test";
import { movePoint } from "@elseway/shared";
import { featureFilter, validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import {
  CAFE,
  CARDS,
  fixOn,
  guidingOn,
  ORIGIN,
  routeBy,
  TILES,
} from "../../../../test/mapFixtures";
import { WORLDS } from "../../../worlds/catalogue";
import type { MapContent } from "../content";
import { corridorOf, MAX_CORRIDOR_TILES } from "../corridor";
import { lineFeature, NOTHING, pointFeature } from "../geoJson";
import { mercator } from "../mercator";
import { OVERLAY_IDS } from "../overlays";
import { ROUTE_BANDS } from "../routeBands";
import { drawnLayers, layerSettings, streetsSource } from "../style";
import { answerTap } from "../taps";

const MAIN = routeBy("main", [0, 1000], [90, 4000]);
const OTHER = routeBy("other", [0, 2000], [90, 4000]);
const BROWSING: MapContent = { camera: { kind: "free" }, padding: CARDS };

describe("a world's layers", () => {
  for (const { id } of WORLDS) {
    const file = new URL(`../../../../assets/worlds/${id}/style.json`, import.meta.url);
    const style = JSON.parse(readFileSync(file, "utf8"));

    test(`${id} is a valid style on the map's sources, with a region and without`, () => {
      const names = [...OVERLAY_IDS, "overview", "puck"];
      const own = Object.fromEntries(
        names.map((name) => [name, { type: "geojson", data: NOTHING }]),
      );
      for (const tiles of [TILES, null]) {
        const sources = { ...own, ...(tiles && { streets: streetsSource(tiles) }) };
        assert.deepEqual(
          validateStyleMin({ ...style, sources, layers: drawnLayers(style, tiles) }),
          [],
        );
      }
    });

    test(`${id} draws each source's lines in one run, with caps on the lowest band only`, () => {
      const lines = drawnLayers(style, TILES).filter((layer) => layer.type === "line");
      const runs = lines
        .map(({ source }) => source)
        .filter((source, index, all) => source !== all[index - 1]);
      assert.deepEqual(runs, ["overview", "streets", "other-routes", "last-leg", ...ROUTE_BANDS]);
      const upper = lines.filter(({ source }) => source === "route-far" || source === "route-near");
      assert.deepEqual(new Set(upper.map(({ layout }) => layout?.["line-cap"])), new Set(["butt"]));
    });

    test(`${id} hides places and the route's street names only while guiding`, () => {
      const shown = (content) => {
        const { streetNames, ...rest } = layerSettings(style, content);
        const names = ["Street 1", "Street 2", "Quay Street"].filter((name) =>
          featureFilter(streetNames).filter({ zoom: 17 }, { type: 2, properties: { name } }),
        );
        return { names: names.length, ...rest };
      };
      const trip = guidingOn(MAIN);
      assert.deepEqual(shown({ ...trip, dimmed: true }), {
        names: 1,
        places: "none",
        night: "visible",
      });
      assert.deepEqual(shown({ ...trip, guiding: false }), {
        names: 3,
        places: "visible",
        night: "none",
      });
    });
  }
});

describe("a tap", () => {
  const routes = [MAIN, OTHER].map((option) => ({ option, chosen: option === MAIN }));
  const otherLine = lineFeature([], { id: "other" });

  function tap(hits, at, content = {}) {
    const heard: unknown[] = [];
    const hear = (kind) => (value) => heard.push(kind, value);
    const handlers = {
      onPressPlace: hear("place"),
      onPressRoute: hear("route"),
      onPressGround: hear("ground"),
    };
    answerTap(hits, at, { ...BROWSING, ...handlers, ...content });
    return heard;
  }

  test("gives the nearest place in the tiles, whole", () => {
    const further = { ...CAFE, name: "Further", ...movePoint(ORIGIN, 20, 0) };
    const hits = [further, CAFE].map((place) =>
      pointFeature(place, { ...place, rank: 1, label: "K" }),
    );
    assert.deepEqual(tap(hits, ORIGIN), ["place", CAFE]);
  });

  test("gives the place behind a pin", () => {
    assert.deepEqual(tap([pointFeature(CAFE, { id: CAFE.id })], ORIGIN, { pins: [CAFE] }), [
      "place",
      CAFE,
    ]);
  });

  test("chooses another route by its own road or its plate, but not by a shared road", () => {
    const shared = fixOn(MAIN, 500);
    assert.deepEqual(tap([otherLine], fixOn(OTHER, 1500), { routes }), ["route", "other"]);
    assert.deepEqual(tap([pointFeature(shared, { id: "other" })], shared, { routes }), [
      "route",
      "other",
    ]);
    assert.deepEqual(tap([otherLine], shared, { routes }), ["route", "main"]);
  });

  test("falls to the ground when it hits nothing that the screen listens for", () => {
    assert.deepEqual(tap([pointFeature(ORIGIN, { text: "Quay Street" })], ORIGIN), [
      "ground",
      ORIGIN,
    ]);
    assert.deepEqual(tap([pointFeature(CAFE, CAFE)], ORIGIN, { onPressPlace: undefined }), [
      "ground",
      ORIGIN,
    ]);
  });
});

describe("a route's corridor", () => {
  function tileUnder({ lat, lng }, zoom: number) {
    const { minX, minY } = mercator.xyz([lng, lat, lng, lat], zoom);
    return `https://api.test/tiles/${zoom}/${minX}/${minY}.mvt?v=one`;
  }

  test("holds the ground on both sides at every zoom, nearest first", () => {
    const { tileUrls } = corridorOf(MAIN, TILES, 0);
    for (let along = 0; along <= 5000; along += 100) {
      for (let zoom = 6; zoom <= 16; zoom++) {
        for (const side of [0, 90, 180, 270]) {
          assert.ok(tileUrls.includes(tileUnder(movePoint(fixOn(MAIN, along), 450, side), zoom)));
        }
      }
    }
    const turns = [0, 2500, 5000].map((along) =>
      tileUrls.indexOf(tileUnder(fixOn(MAIN, along), 16)),
    );
    assert.deepEqual(
      turns,
      turns.toSorted((a, b) => a - b),
    );
  });

  test("is capped on a long trip, and moves on with the distance covered", () => {
    const long = routeBy("long", [45, 300_000]);
    for (const fromKm of [0, 200]) {
      const { tileUrls } = corridorOf(long, TILES, fromKm * 1000);
      const holds = (km) => tileUrls.includes(tileUnder(fixOn(long, km * 1000), 16));
      assert.ok(tileUrls.length <= MAX_CORRIDOR_TILES);
      assert.deepEqual([0, 50, 150, 200, 250].filter(holds), [fromKm, fromKm + 50]);
    }
  });

  test("is empty outside the region", () => {
    assert.deepEqual(corridorOf(MAIN, { ...TILES, bounds: [0, 0, 1, 1] }, 0), {
      areas: [],
      tileUrls: [],
    });
  });
});
