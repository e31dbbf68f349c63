import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { foundPlacesSchema, metersBetween } from "@elseway/shared";
import fc from "fast-check";
import { createScratch } from "../../../test/database";
import { readConfig } from "../../config";
import { startServer } from "../../server";
import { createPlaceSearch } from "../search";
import { at, HOSPITAL_DOOR, searchTown, TERMINAL } from "./searchTown";

let scratch;
let server;

before(async () => {
  scratch = await createScratch();
  await scratch.load(searchTown());
  const { databaseUrl, dataDir } = scratch;
  server = await startServer(
    readConfig({ DATABASE_URL: databaseUrl, DATA_DIR: dataDir, PORT: "0", LOG_LEVEL: "silent" }),
  );
});

after(async () => {
  await server?.close();
  await scratch.drop();
});

function ask(call, parameters) {
  return fetch(`${server.url}/places/${call}?${new URLSearchParams(parameters)}`);
}

async function search(q, from = at(0, 0)) {
  return foundPlacesSchema.parse(await (await ask("search", { q, ...from })).json());
}

async function nearby(category, more = {}) {
  const reply = await ask("nearby", { category, ...at(0, 0), ...more });
  return foundPlacesSchema.parse(await reply.json()).map(({ name }) => name);
}

describe("the first result", () => {
  const FIRST_RESULTS = {
    "Central Library (Library)": [
      "central library",
      "Central  LIBRARY ",
      "library central",
      "central libr",
      "centrl library",
      "central libarry",
      "cent libr",
      "centrallibrary",
      "centralblibrary",
      "cen tral library",
      "the central library, newport",
    ],
    "12 High Street (Address)": [
      "12 high st",
      "high street 12",
      "12 High Street, Newport",
      "12 hihg street",
      "12 High St., Newport NP20 1FW, United Kingdom",
      "Flat 3, 12 High Street",
    ],
    "12A High Street (Address)": ["12a high st", "12 a high street"],
    "20-24 High Street (Address)": ["22 high street", "20-24 high street"],
    "7 Main Street (Address)": ["7 main st"],
    "High Street (Street)": ["99 high st", "high street 99", "high st"],
    "Saint Mark's Place (Street)": ["st marks pl", "St. Mark’s Place"],
    "St Mary Road (Street)": ["saint mary rd"],
    "Main Street (Street)": ["main st"],
    "Hauptstraße (Street)": ["hauptstrasse", "Hauptstr. 5", "haupt strasse"],
    "A48 (Street)": ["a48"],
    "São Bento (Station)": ["sao bento", "SÃO BENTO".normalize("NFD"), "train station"],
    "Ħamrun Club (Bar)": ["hamrun"],
    "Münster (Church)": ["muenster", "munster", "münster", "church"],
    "McDonald's (Fast food)": ["mcdonalds", "mcdonald’s", "mc donalds", "burgers"],
    "Кремль (Castle)": ["кремль", "kreml", "citadel"],
    "東京タワー (Attraction)": ["東京", "tokyo tower"],
    "H&M (Clothes shop)": ["h&m", "h and m", "hm"],
    "Back\\slash 100% (Bookshop)": ["back\\slash 100%"],
    "Tesco Express (Supermarket)": ["tesco", "groceries"],
    "Bean There (Café)": ["coffee", "coffee shop near me", "cafés"],
    "Boots (Pharmacy)": ["pharmacy", "chemist", "nearest pharmacy", "pharm"],
    "Village Dispensary (Pharmacy)": ["pharmacy in farleigh", "pharmacies near kiosk number 1999"],
    "Shell (Fuel)": ["petrol", "gas station"],
    "Parking (Parking)": ["car park"],
    "Belle Vue (Park)": ["park"],
    "Newport (Town)": ["newport", "casnewydd"],
    "NP20 1FW (Postcode)": ["np20 1fw", "NP201FW"],
    "NP20 (Postcode)": ["np20", "np20 1fx", "NP201FX"],
    "Newport Waterloo (Station)": ["waterloo station"],
    "N1 (Postcode)": ["n1"],
    "Mission District (Neighbourhood)": ["mission"],
    "King's Cross (Station)": ["kings x", "tube station", "subway", "gart"],
    "7-Eleven (Convenience store)": ["7-11", "seven eleven"],
    "The Codfather (Fast food)": ["fish and chips", "fish & chips"],
    "Avenida dos Aliados (Street)": ["av aliados"],
    "Farmácia A (Pharmacy)": ["farmacia", "farmácias"],
    "Severnside (Airport)": ["airport", "svn"],
  };
  for (const [expected, texts] of Object.entries(FIRST_RESULTS)) {
    test(`is ${expected}`, async () => {
      for (const text of texts) {
        const [first] = await search(text);
        assert.equal(`${text}: ${first?.name} (${first?.kind})`, `${text}: ${expected}`);
      }
    });
  }
});

describe("search", () => {
  test("puts the nearer of two namesakes first, even if the other is famous", async () => {
    const km = (places) => places.map(({ distanceMeters }) => Math.round(distanceMeters / 1000));
    assert.deepEqual(km(await search("red lion")), [0, 18]);
    assert.deepEqual(km(await search("red lion", at(18_200, 0))), [0, 18]);
  });

  test("prefers the town that was named to the one that is near", async () => {
    const [first] = await search("12 high street farleigh");
    assert.equal(first.address, "Farleigh, NP26 3AA");
  });

  test("finds the nearest of very many matches, from close by and from afar", async () => {
    assert.equal((await search("kiosk", at(14_000, -2000)))[0].name, "Kiosk Number 1400");
    assert.equal((await search("kiosk", at(0, -2000)))[0].name, "Kiosk Number 1000");
    assert.equal((await search("kiosk", { lat: -33, lng: 151 })).length, 10);
  });

  test("lists a thing once, however it is mapped", async () => {
    const count = async (text, kind) =>
      (await search(text)).filter((one) => one.kind === kind && one.distanceMeters < 5000).length;
    assert.equal(await count("high street", "Street"), 1);
    assert.equal((await search("tesco express")).length, 1);
    const addresses = await search("12 high street newport");
    assert.equal(addresses.filter(({ name }) => name === "12 High Street").length, 1);
  });

  test("gives a place with no address its nearest street and town", async () => {
    assert.equal((await search("central library"))[0].address, "Saint Mark's Place, Newport");
  });

  test("leads to a large place's main entrance", async () => {
    const [hospital] = await search("royal infirmary");
    assert.ok(metersBetween(hospital, HOSPITAL_DOOR) < 1);
  });

  test("leads to an airport's largest terminal, not a gate in its fence", async () => {
    assert.ok(metersBetween((await search("severnside"))[0], TERMINAL) < 20);
  });

  test("finds the branch nearest to a town that has none of its own", async () => {
    for (const text of ["lidl farleigh", "lidl in farleigh", "lidl near farleigh"]) {
      const [first] = await search(text);
      assert.deepEqual([first.name, Math.round(first.distanceMeters / 1000)], ["Lidl", 15], text);
    }
  });

  test("gives no distance without a position", async () => {
    const [first] = await search("central library", {});
    assert.deepEqual([first.kind, first.distanceMeters], ["Library", null]);
  });

  test("finds nothing for nonsense", async () => {
    for (const text of ["zzqqxx", "%%", "__", "''"]) assert.deepEqual(await search(text), []);
  });

  test("answers or refuses any text from anywhere", async () => {
    const pieces = "% _ ' \\ \0 😀 : * & | ! ( , 12 st the high central 1 a".split(" ");
    const text = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.string({ unit: fc.constantFrom(" ", " ", " ", ...pieces), maxLength: 40, size: "max" }),
      fc.constant("a".repeat(10_000)),
    );
    const lat = fc.constantFrom(51.59, 90, -90, 0);
    const lng = fc.constantFrom(-3, 180, -180);
    await fc.assert(
      fc.asyncProperty(text, lat, lng, async (q, lat, lng) => {
        const reply = await ask("search", { q, lat, lng });
        assert.ok([200, 400].includes(reply.status), await reply.text());
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test("keeps a place's id when the region is imported again with more in it", async () => {
    const grown = searchTown();
    grown.way([at(800, 0), at(1200, 0)], { highway: "residential", name: "High Street" });
    grown.node(at(5, 5), { amenity: "cafe", name: "Newcomer" });
    const searchAgain = await createPlaceSearch(scratch.db, await scratch.load(grown));
    for (const text of ["central library", "high street", "12 high st", "np20 1fw", "tesco"]) {
      assert.equal((await searchAgain(text, at(0, 0)))[0].id, (await search(text))[0].id, text);
    }
    assert.equal((await searchAgain("newcomer")).length, 1);
    assert.deepEqual(await search("newcomer"), [], "the running server keeps its own region");
  });
});

describe("nearby", () => {
  test("lists what people mean by each category, nearest first", async () => {
    assert.deepEqual(await nearby("food"), ["Crusts", "McDonald's"]);
    assert.deepEqual(await nearby("coffee"), ["Bean There", "Drive Brew", "Last Drop"]);
    assert.deepEqual(await nearby("bar"), ["The Red Lion", "Ħamrun Club"]);
    assert.deepEqual(await nearby("grocery"), ["Tesco Express"]);
  });

  test("keeps within the radius, and never goes beyond 5 km", async () => {
    assert.deepEqual(await nearby("coffee", { radius: 200 }), ["Bean There"]);
    assert.equal((await nearby("coffee", { radius: 50_000 })).at(-1), "Last Drop");
    assert.deepEqual(await nearby("coffee", { lat: 90, lng: 180 }), []);
  });
});
