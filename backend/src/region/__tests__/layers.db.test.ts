import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { isInside, metersBetween } from "@elseway/shared";
import { OsmBuilder } from "../../../../dev/town/osmBuilder";
import { createScratch } from "../../../test/database";
import { gridAt, square } from "../../../test/fixtureMap";
import { project } from "../../db/mercator";

const at = gridAt({ lat: 41.15, lng: -8.61 });
const MISSING_NODE = 2 ** 40;

/** A town with the sea to its west, cut from a larger map as roughly as real extracts are. */
function coastTown() {
  const osm = new OsmBuilder();
  const member = (role) => (ref) => ({ type: "way", ref, role });
  osm.node(at(1100, 1100), { place: "town", name: "Vila Nova" });
  osm.node(at(90_000, 0), { place: "city", name: "Longe" });

  osm.way([at(-800, 0), at(2000, 0)], { highway: "motorway", bridge: "yes" });
  osm.way([at(500, 2000), at(600, 2000), MISSING_NODE, at(1900, 2000), at(2000, 2000)], {
    highway: "cycleway",
  });
  const mainRoad = { highway: "primary", name: "中央通り", "name:en": "Central Avenue" };
  osm.way([at(1000, 1000), at(1200, 1000)], mainRoad);
  osm.way([at(1200, 1000), at(1400, 1000)], mainRoad);
  osm.way([at(1000, 1200), at(1200, 1200), at(1400, 1200)], {
    highway: "residential",
    oneway: "-1",
  });
  for (const east of [1000, 1200, 1400]) {
    osm.way([at(east, 1000), at(east, 1200)], { highway: "residential" });
  }
  osm.way([at(1090, 1090), at(1110, 1110)], { highway: "footway" });
  osm.way([at(0, 500), at(-200_000, 500)], { route: "ferry" });

  osm.way([at(0, 1950), at(0, 1000)], { natural: "coastline" });
  osm.way([at(0, 1000), at(0, 60)], { natural: "coastline" });
  osm.area(square(at(-500, 1500), 100), { natural: "coastline" });
  osm.area([at(-10, 300), at(400, 300), at(400, 360), at(-10, 360)], { waterway: "riverbank" });

  const lake = square(at(1500, 500), 300);
  const shores = [osm.way(lake.slice(0, 3)), osm.way([lake[0], lake[3], lake[2]])];
  const island = osm.area(square(at(1500, 500), 50));
  osm.relation([...shores.map(member("outer")), member("inner")(island), member("inner")(999)], {
    type: "multipolygon",
    natural: "water",
    name: "Lagoa",
  });
  const banks = [1500, 1560].map((north) => osm.way([at(1500, north), at(2000, north)]));
  osm.relation([...banks, 997, 998].map(member("outer")), {
    type: "multipolygon",
    natural: "water",
  });
  const wood = osm.area(square(at(700, 1500), 300), { landuse: "forest" });
  const clearing = osm.area(square(at(700, 1500), 50));
  osm.relation([member("outer")(wood), member("inner")(clearing)], { type: "multipolygon" });

  osm.area(square(at(1050, 1050), 20), { building: "church", height: "100 ft" });
  const [a, b, c] = square(at(1800, 1800), 20);
  osm.area([a, c, b, at(1780, 1830)], { building: "yes" });
  return osm;
}

let scratch;
let region;

before(async () => {
  scratch = await createScratch();
  region = await scratch.load(coastTown());
});
after(() => scratch.drop());

async function select(columns, table, condition = "true") {
  const query = `select ${columns} from ${table} where region_id = ${region.id} and ${condition}`;
  return (await scratch.db.execute(query)).rows;
}

function covering(position) {
  return `st_intersects(geom, st_setsrid(st_point(${project(position)}), 3857))`;
}

async function isIn(table, position) {
  return (await select("1", table, covering(position))).length > 0;
}

test("the region is named for its town, bounded by its roads and centred on a main street", () => {
  assert.deepEqual(
    [region.name, region.drivingSide, region.speedUnit],
    ["Vila Nova", "right", "km/h"],
  );
  assert.ok(isInside(at(-790, 1990), region.bounds));
  assert.ok(!isInside(at(-900, 500), region.bounds));
  assert.ok(metersBetween(region.center, at(1100, 1000)) < 1);
});

test("places far from every road are not listed", async () => {
  assert.deepEqual(await select("name", "places", "type = 'locality'"), [{ name: "Vila Nova" }]);
});

test("a coastline that stops short still parts sea from land", async () => {
  assert.ok(await isIn("water", at(-200, 1990)));
  assert.ok(!(await isIn("water", at(200, 1990))));
  assert.ok(!(await isIn("water", at(-500, 1500))), "the island");
});

test("a river is one body with the sea that it meets", async () => {
  const both = `sheet >= 0 and ${covering(at(-200, 330))} and ${covering(at(300, 330))}`;
  assert.ok((await select("1", "water", both)).length > 0);
});

test("water deepens from the shore, but not from the edge of the map", async () => {
  const depthAt = async (position) =>
    (await select("max(band)", "depth_bands", covering(position)))[0].max;
  assert.equal(await depthAt(at(-3, 800)), null);
  assert.equal(await depthAt(at(-30, 800)), 3);
  assert.equal(await depthAt(at(-700, -95)), 8);
});

test("multipolygons keep their holes, whichever way they are tagged and joined", async () => {
  assert.ok(await isIn("water", at(1600, 500)));
  assert.ok(!(await isIn("water", at(1500, 500))));
  assert.ok(await isIn("cover", at(800, 1500)));
  assert.ok(!(await isIn("cover", at(700, 1500))));
});

test("a river of which the extract has only the banks is still water", async () => {
  assert.ok(await isIn("water", at(1900, 1510)));
  assert.ok(!(await isIn("water", at(1900, 1570))));
});

test("a way is split where its nodes are missing", async () => {
  const parts = await select("st_length(geom) < 200 as short", "roads", "class = 'cycleway'");
  assert.deepEqual(parts, [{ short: true }, { short: true }]);
});

test("a one-way line runs with its traffic", async () => {
  const runsWest = "st_x(st_startpoint(geom)) > st_x(st_endpoint(geom)) as west";
  assert.deepEqual(await select(runsWest, "roads", "oneway and class = 'minor'"), [{ west: true }]);
});

test("a street has one label, in a script that the map can draw", async () => {
  assert.deepEqual(await select("name, label", "road_labels"), [
    { name: "中央通り", label: "Central Avenue" },
  ]);
});

test("buildings are valid, with a mapped or an invented height", async () => {
  const columns = "use, round(height) as height, round(area / 10) * 10 as area";
  assert.deepEqual(await select(columns, "buildings", covering(at(1050, 1050))), [
    { use: "hall", height: 30, area: 400 },
  ]);
  const invented = "st_isvalid(geom) and height between 8 and 16";
  assert.deepEqual(await select("use", "buildings", invented), [{ use: "house" }]);
});

test("only a face of the streets that holds a building is a block", async () => {
  assert.ok(await isIn("blocks", at(1150, 1150)));
  assert.ok(!(await isIn("blocks", at(1300, 1150))));
});

test("the country decides the driving side, the speed unit and the order of an address", async () => {
  const COUNTRIES = [
    [{ lat: 51.59, lng: -3 }, ["left", "mph", "5 Mill Lane"]],
    [{ lat: 35.68, lng: 139.76 }, ["left", "km/h", "Mill Lane 5"]],
    [{ lat: 37.78, lng: -122.42 }, ["right", "mph", "5 Mill Lane"]],
  ];
  for (const [origin, expected] of COUNTRIES) {
    const osm = new OsmBuilder();
    osm.way([origin, gridAt(origin)(300, 0)], { highway: "residential", name: "Mill Lane" });
    osm.node(gridAt(origin)(100, 10), { "addr:housenumber": "5" });
    const { id, drivingSide, speedUnit } = await scratch.load(osm);
    const { rows } = await scratch.db.execute(
      `select name from places where region_id = ${id} and type = 'address'`,
    );
    assert.deepEqual([drivingSide, speedUnit, rows[0].name], expected);
  }
});

test("repairing a building leaves no index that PostgreSQL would hold back from queries", async () => {
  const { rows } = await scratch.db.execute(
    "select indexrelid::regclass from pg_index where indcheckxmin",
  );
  assert.deepEqual(rows, []);
});
