import assert from "node:assert/strict";
import { after, afterEach, before, describe, it } from "node:test";
import { NEARBY_CATEGORIES, type RouteRequest } from "@elseway/shared";
import { createApi } from "@/services/api";
import type { Api } from "@/services/types";
import { FAULTS, startStandInApi, type StandInApi } from "../server";

const here = { lat: 44.16, lng: -1.315 };
const trip: RouteRequest = {
  origin: here,
  destination: { lat: 44.159, lng: -1.295 },
  mode: "drive",
  avoidTolls: false,
  avoidHighways: false,
  units: "km",
};
const UNREACHABLE = { failure: "unreachable", message: "Can't reach directions right now" };

let standIn: StandInApi;
let api: Api;

function tell(behaviour: object) {
  return fetch(`${standIn.url}/stand-in`, { method: "PUT", body: JSON.stringify(behaviour) });
}

async function assertAllFail(client: Api) {
  await assert.rejects(client.search("library", here), UNREACHABLE);
  await assert.rejects(client.nearby("coffee", here), UNREACHABLE);
  await assert.rejects(client.routes(trip), UNREACHABLE);
}

describe("the app's client against the stand-in API", () => {
  before(async () => {
    standIn = await startStandInApi();
    api = createApi(standIn.url);
  });
  afterEach(() => tell({}));
  after(() => standIn.close());

  it("searches with and without a position", async () => {
    assert.equal((await api.search("library", here))[0].name, "Central Library");
    assert.equal((await api.search("a&lat=#?", null))[0].name, "Central Library");
  });

  it("lists each nearby category", async () => {
    for (const category of NEARBY_CATEGORIES) {
      const found = (await api.nearby(category, here)).map((place) => place.category);
      assert.deepEqual(found, [category, category, category]);
    }
  });

  it("gets three routes, or one for a reroute", async () => {
    const fastest = (await api.routes(trip)).map((route) => route.isFastest);
    assert.deepEqual(fastest, [true, false, false]);
    assert.equal((await api.routes({ ...trip, alternatives: false })).length, 1);
  });

  it("waits for a slow reply", async () => {
    await tell({ delayMs: 30 });
    assert.equal((await api.routes(trip)).length, 3);
  });

  it("gives up at its timeout", async () => {
    await tell({ delayMs: 60_000 });
    await assertAllFail(createApi(standIn.url, 30));
  });

  for (const fault of FAULTS.filter((name) => name !== "none")) {
    it(`reports the fault "${fault}", and succeeds on a retry`, async () => {
      await tell({ fault });
      await assertAllFail(api);
      await tell({});
      assert.equal((await api.routes(trip)).length, 3);
    });
  }

  it("is refused with the real API's statuses", async () => {
    const status = async (query: string) =>
      (await fetch(`${standIn.url}/places/search?q=${query}`)).status;
    assert.equal(await status("x"), 400);
    assert.equal((await tell({ fault: "gremlins" })).status, 400);
    await tell({ fault: "503" });
    assert.equal(await status("library"), 503);
  });
});
