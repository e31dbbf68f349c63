import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { movePoint, placeSchema, tileJsonSchema } from "@elseway/shared";
import { VectorTile } from "@mapbox/vector-tile";
import Pbf from "pbf";
import { OsmBuilder } from "../../../../dev/town/osmBuilder";
import { createScratch } from "../../../test/database";
import { readConfig } from "../../config";
import { project, WORLD_WIDTH } from "../../db/mercator";
import { startServer } from "../../server";
import { decodeLayer } from "../mvt";
import { ringArea } from "../scenery/shapes";

/** Near the middle of a zoom 16 tile. */
const ORIGIN = { lat: 49.2911, lng: -123.143 };
const at = (east, north) => movePoint(movePoint(ORIGIN, east, 90), north, 0);
const square = (east, north, side) => [
  at(east, north),
  at(east + side, north),
  at(east + side, north + side),
  at(east, north + side),
];

/** A grid of streets 120 m apart, with a large lake to the west and main roads round it. */
function lakesideTown() {
  const osm = new OsmBuilder();
  const steps = [0, 120, 240, 360, 480];
  for (const step of steps) {
    const avenue = steps.map((north) => at(step, north - 120));
    const street = steps.map((east) => at(east, step - 120));
    osm.way(avenue, { highway: "residential", name: `Number ${step} Avenue` });
    osm.way(street, {
      highway: step === 120 ? "primary" : "residential",
      ...(step === 120 && { name: "West Georgia Street", oneway: "-1" }),
    });
  }
  osm.way([at(0, 360), at(0, 3000), at(-5000, 3000)], { highway: "motorway", oneway: "no" });
  osm.way([at(0, -120), at(0, -3000), at(-5000, -3000)], { highway: "trunk", bridge: "yes" });
  osm.area(square(-4540, -2200, 4500), { natural: "water", name: "Long Lake" });
  osm.way([at(60, -60), at(-40, -60)], { waterway: "stream" });
  osm.way([at(-60, -1000), at(-60_000, -1000)], { route: "ferry" });
  osm.area(square(10, -110, 100), { natural: "wood", name: "Little Wood" });
  osm.area(square(40, 40, 40), { building: "yes", height: "30", "addr:housenumber": "12" });
  osm.node(at(60, 60), { amenity: "cafe", name: "Café d'Été" });
  osm.node(at(61, 60), { amenity: "cafe", name: "Second Cup of Tea" });
  osm.node(at(200, 100), { place: "city", name: "Lakeside" });
  return osm;
}

function tileAt(z, position = ORIGIN) {
  const [east, north] = project(position).map((meters) => meters / WORLD_WIDTH);
  return `${z}/${Math.floor((0.5 + east) * 2 ** z)}/${Math.floor((0.5 - north) * 2 ** z)}`;
}

describe("tiles", () => {
  let scratch, server, tileJson;

  const serve = () =>
    startServer(
      readConfig({
        DATABASE_URL: scratch.databaseUrl,
        DATA_DIR: scratch.dataDir,
        PORT: "0",
        LOG_LEVEL: "silent",
      }),
    );
  const urlOf = (tile) => tileJson.tiles[0].replace("{z}/{x}/{y}", tile);
  const download = async (url, init?) => Buffer.from(await (await fetch(url, init)).arrayBuffer());
  const layer = async (z, name, position?) =>
    decodeLayer(await download(urlOf(tileAt(z, position))), name);
  const layerNames = async (z) =>
    Object.keys(new VectorTile(new Pbf(await download(urlOf(tileAt(z))))).layers).sort();

  before(async () => {
    scratch = await createScratch();
    await scratch.load(lakesideTown());
    server = await serve();
    tileJson = tileJsonSchema.parse(await (await fetch(`${server.url}/tiles.json`)).json());
  });

  after(async () => {
    await server?.close();
    await scratch?.drop();
  });

  test("the TileJSON and the offline style point at the same tiles", async () => {
    assert.equal(tileJson.name, "Lakeside");
    assert.ok(urlOf("T").startsWith(`${server.url}/tiles/T.mvt?v=${server.region.version}`));
    const style = await (await fetch(`${server.url}/tiles/style.json`)).json();
    assert.deepEqual(style.sources.streets.tiles, tileJson.tiles);
  });

  test("the closest zoom has every layer, and detail drops away further out", async () => {
    assert.equal(
      (await layerNames(16)).join(" "),
      "block building cell cover cube depth house_number ornament place_label poi region road " +
        "road_label roof scenery water waterway",
    );
    assert.equal((await layerNames(6)).join(" "), "cell depth place_label region road water");
    const classes = (await layer(10, "road")).map(({ fields }) => fields.class);
    assert.deepEqual(classes.sort(), ["ferry", "major", "motorway"]);
  });

  test("polygons are wound as the format requires, at every zoom", async () => {
    for (let z = 6; z <= 16; z++) {
      const { layers } = new VectorTile(new Pbf(await download(urlOf(tileAt(z)))));
      assert.equal(layers.plot, undefined);
      for (const [name, features] of Object.entries(layers)) {
        for (let index = 0; index < features.length; index++) {
          const feature = features.feature(index);
          const isPolygon = feature.type === 3;
          assert.ok(!isPolygon || ringArea(feature.loadGeometry()[0]) > 0, `${name} at ${z}`);
        }
      }
    }
  });

  test("depth bands are as wide on the screen far out as at zoom 13", async () => {
    for (const z of [11, 12, 13]) {
      const eastEdge = ({ parts }) => Math.max(...parts.flat().map(({ x }) => x));
      const [shore] = await layer(z, "water", at(-50, 0));
      const bands = await layer(z, "depth", at(-50, 0));
      assert.deepEqual(
        bands.map(({ fields }) => fields.band),
        [1, 2, 3, 4, 5, 6, 7, 8],
      );
      assert.equal(Math.round(eastEdge(shore) - eastEdge(bands[7])), 24);
    }
  });

  test("a one-way street runs with its traffic and has a short label", async () => {
    const [line] = (await layer(16, "road")).find(({ fields }) => fields.oneway).parts;
    assert.ok(line[0].x > line.at(-1).x);
    const [{ fields }] = await layer(16, "road_label");
    assert.deepEqual([fields.name, fields.label], ["West Georgia Street", "W Georgia St"]);
  });

  test("a pin holds the place that search finds, and crowded pins are thinned", async () => {
    const [found] = await (await fetch(`${server.url}/places/search?q=cafe+d'ete`)).json();
    const pins = (await layer(16, "poi")).filter(({ fields }) => fields.category === "coffee");
    const pin = pins.find(({ fields }) => fields.id === found.id);
    assert.deepEqual(placeSchema.parse(pin.fields), placeSchema.parse(found));
    assert.deepEqual(
      pins.map(({ fields }) => fields.rank),
      [1, 4],
    );
    const farOut = await layer(14, "poi");
    assert.equal(farOut.filter(({ fields }) => fields.category === "coffee").length, 1);
  });

  test("another copy of the server makes the same bytes", async (t) => {
    const other = await serve();
    t.after(() => other.close());
    for (const tile of [tileAt(12), tileAt(16)]) {
      assert.deepEqual(
        await download(`${other.url}/tiles/${tile}.mvt`),
        await download(urlOf(tile)),
      );
    }
  });

  test("only the current version's address may be cached", async () => {
    const cacheControl = async (url) => {
      const response = await fetch(url, { method: "HEAD" });
      assert.equal(response.status, 200);
      return response.headers.get("Cache-Control");
    };
    const [bare, current] = urlOf(tileAt(14)).split("?");
    assert.match(await cacheControl(`${bare}?${current}`), /max-age=31536000, immutable/);
    for (const query of ["", "v=older", `v=older&${current}`]) {
      assert.equal(await cacheControl(`${bare}?${query}`), "no-store");
    }
  });

  test("a tile is gzipped unless the caller cannot take that", async () => {
    const url = urlOf(tileAt(15));
    const plain = { headers: { "Accept-Encoding": "identity" } };
    assert.equal((await fetch(url)).headers.get("Content-Encoding"), "gzip");
    assert.equal((await fetch(url, plain)).headers.get("Content-Encoding"), null);
    assert.deepEqual(await download(url, plain), await download(url));
  });

  test("outside the region a tile is empty, even along a ferry that leaves it", async () => {
    for (const tile of ["6/0/0", "12/4095/4095", "16/65535/0", tileAt(12, at(-50_000, -1000))]) {
      assert.equal((await fetch(urlOf(tile))).status, 204, tile);
    }
  });

  test("an impossible address is refused, naming the part that is wrong", async () => {
    const wrong = { "17/0/0": "z", "5/0/0": "z", "6/64/0": "x", "6/0/-1": "y", "6/1e1/0": "x" };
    for (const [tile, field] of Object.entries(wrong)) {
      const response = await fetch(urlOf(tile));
      const { error } = await response.json();
      assert.deepEqual([response.status, error.code], [400, "invalid_request"]);
      assert.match(error.message, new RegExp(`\\b${field}\\b`));
      assert.equal(response.headers.get("Cache-Control"), "no-store");
    }
  });
});
