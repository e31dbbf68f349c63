import assert from "node:assert/strict";
import { test } from "node:test";
import { numberWords } from "../gazetteer/addresses";
import { kindOf } from "../gazetteer/kinds";
import { buildingHeightOf, roadStyleOf } from "../layers/classify";
import { labelOf, otherNamesOf, tidy } from "../osm/names";
import { joinWays } from "../osm/rings";

test("a place is called what people call it", () => {
  const CASES = [
    [{ amenity: "library", building: "yes" }, "Library"],
    [{ amenity: "place_of_worship", religion: "muslim" }, "Mosque"],
    [{ railway: "station", station: "subway" }, "Metro station"],
    [{ amenity: "fuel", shop: "convenience" }, "Fuel"],
    [{ amenity: "cafe;bar" }, "Café"],
    [{ amenity: "community_centre" }, "Community centre"],
    [{ shop: "florist" }, "Florist"],
    [{ shop: "gift" }, "Gift shop"],
    [{ shop: "yes" }, "Shop"],
    [{ building: "apartments" }, "Building"],
    [{ shop: "vacant" }, undefined],
    [{ amenity: "bench" }, undefined],
    [{ boundary: "administrative" }, undefined],
  ];
  for (const [tags, kind] of CASES) assert.equal(kindOf(tags)?.kind, kind);
});

test("names are drawn in Latin, Greek or Cyrillic", () => {
  const english = { "name:en": "English" };
  for (const name of ["Ħamrun", "Αθήνα", "Кремль №1", "Hawaiʻi"]) {
    assert.equal(labelOf(name, english), name);
  }
  assert.equal(labelOf("القاهرة", english), "English");
  assert.equal(labelOf("渋谷", { "name:ja-Latn": "Shibuya" }), "Shibuya");
  assert.equal(labelOf("さくら"), "sakura");
});

test("other names are names, not notes about them", () => {
  const tags = { alt_name: "One; Two", "name:cy": "Tri", "name:etymology:wikidata": "Q1" };
  assert.deepEqual(otherNamesOf(tags), ["One", "Two", "Tri"]);
});

test("text from the map becomes one clean line", () => {
  assert.equal(tidy(" Cafe\u0301\0\r\n Rio "), "Café Rio");
  assert.equal(tidy(" \t"), undefined);
});

test("a range of house numbers holds those on its side of the street", () => {
  assert.deepEqual(new Set(numberWords("10-16")), new Set(["10", "12", "14", "16"]));
  assert.deepEqual(new Set(numberWords("12 B")), new Set(["12", "b", "12b"]));
  assert.deepEqual(new Set(numberWords("1-9999")), new Set(["1", "9999"]));
});

test("a building's height comes from its height, its storeys or its id", () => {
  assert.equal(buildingHeightOf({ height: "21 m", "building:levels": "2" }, 1), 21);
  assert.equal(buildingHeightOf({ height: "tall", "building:levels": "5" }, 1), 16);
  const invented = Array.from({ length: 50 }, (_, id) => buildingHeightOf({ height: "-3" }, id));
  assert.deepEqual([Math.min(...invented), Math.max(...invented)], [8, 16]);
});

test("slip roads keep their class, and pavements and planned roads are not drawn", () => {
  const { minZoom, ...slipRoad } = roadStyleOf({ highway: "motorway_link", tunnel: "yes" });
  assert.deepEqual(slipRoad, { class: "motorway", level: "tunnel", link: true, oneway: false });
  assert.equal(roadStyleOf({ highway: "footway", footway: "sidewalk" }), undefined);
  assert.equal(roadStyleOf({ highway: "proposed" }), undefined);
});

test("ways join end to end in any direction", () => {
  const ways = [
    [1, 2, 3],
    [7, 8],
    [1, 4, 3],
    [8, 9],
  ];
  assert.deepEqual(joinWays(ways), [
    [1, 2, 3, 4, 1],
    [7, 8, 9],
  ]);
});
