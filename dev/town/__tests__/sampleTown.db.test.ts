import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { metersBetween, NEARBY_CATEGORIES, type LatLng, type RouteRequest } from "@elseway/shared";
import { createApi } from "@/services/api";
import type { Api } from "@/services/types";
import { readConfig } from "../../../backend/src/config";
import { startServer, type RunningServer } from "../../../backend/src/server";
import { sampleTown } from "../../../backend/test/sampleTown";
import { LANDMARKS } from "../landmarks";
import { SAMPLE_TOWN_NAME } from "../name";

const { centre } = LANDMARKS;
let server: RunningServer;
let api: Api;

before(async () => {
  const { databaseUrl, dataDir } = await sampleTown();
  server = await startServer(
    readConfig({ DATABASE_URL: databaseUrl, DATA_DIR: dataDir, PORT: "0", LOG_LEVEL: "silent" }),
  );
  api = createApi(server.url);
});
after(() => server.close());

function routes({ from, to }: { from: LatLng; to: LatLng }, options?: Partial<RouteRequest>) {
  const plain = { mode: "drive", avoidTolls: false, avoidHighways: false, units: "km" } as const;
  return api.routes({ origin: from, destination: to, ...plain, ...options });
}

async function quickest(...request: Parameters<typeof routes>) {
  const [route] = await routes(...request);
  return { ...route, maneuvers: route.steps.map((step) => step.maneuver) };
}

describe("the imported sample town", () => {
  it("is centred on its place node, drives on the right and counts in km/h", () => {
    const { name, drivingSide, speedUnit, center } = server.region;
    assert.deepEqual([name, drivingSide, speedUnit], [SAMPLE_TOWN_NAME, "right", "km/h"]);
    assert.ok(metersBetween(center, centre) < 50);
  });

  it("offers three ways to Central Library, the quickest with lanes and a roundabout", async () => {
    const trip = { from: centre, to: LANDMARKS.centralLibrary };
    assert.deepEqual((await routes(trip)).map((route) => route.mainRoad).sort(), [
      "High Street",
      "Market Avenue",
      "South Quay",
    ]);
    const { meters, maneuvers, steps } = await quickest(trip);
    assert.ok(meters > 1500 && meters < 2500);
    assert.equal(maneuvers.join(" "), "depart turn-left turn-right roundabout turn-left arrive");
    assert.equal(steps[1].lanes?.length, 2);
  });

  it("has a place over 12.4 km away, by any mode", async () => {
    for (const mode of ["drive", "walk"] as const) {
      const found = await routes({ from: centre, to: LANDMARKS.farPlace }, { mode });
      assert.ok(found.every((route) => route.meters > 12_400));
    }
  });

  it("has a toll bridge with a longer free detour", async () => {
    const paid = await quickest(LANDMARKS.tollBridge);
    const free = await quickest(LANDMARKS.tollBridge, { avoidTolls: true });
    assert.deepEqual([paid.hasTolls, free.hasTolls], [true, false]);
    assert.ok(free.meters > paid.meters);
  });

  it("has a motorway whose exits have numbers and lanes", async () => {
    const { steps, speedLimits } = await quickest(LANDMARKS.motorway);
    const exit = steps.find((step) => step.maneuver === "exit-right");
    assert.deepEqual(exit?.sign, { exitNumber: "14", toward: "Larkwell" });
    assert.equal(exit.lanes?.length, 3);
    assert.ok(speedLimits.some(({ limit }) => limit === 110));
  });

  it("has a tunnel, a ferry, stairs and a cycle track", async () => {
    assert.equal((await quickest(LANDMARKS.tunnel)).tunnels.length, 1);
    assert.ok((await quickest(LANDMARKS.ferry)).maneuvers.includes("ferry"));
    assert.ok((await quickest(LANDMARKS.stairs, { mode: "walk" })).maneuvers.includes("stairs"));
    const ride = await quickest(LANDMARKS.cycleTrack, { mode: "cycle" });
    assert.equal(ride.mainRoad, "Lark Valley Greenway");
  });

  it("has a one-way street", async () => {
    const { from, to } = LANDMARKS.oneWay;
    assert.deepEqual((await quickest({ from, to })).maneuvers, ["depart", "arrive"]);
    assert.ok((await quickest({ from: to, to: from })).maneuvers.length > 4);
  });

  it("has a pocket of roads and a pin that a drive stops short of", async () => {
    const gap = async (to: LatLng) =>
      metersBetween((await quickest({ from: centre, to })).steps.at(-1)!, to);
    assert.ok((await gap(LANDMARKS.cutOffPocket)) > 30);
    assert.ok(Math.abs((await gap(LANDMARKS.offRoadPin)) - 200) < 25);
  });

  it("has every category within a walk of the centre", async () => {
    for (const category of NEARBY_CATEGORIES) {
      const places = await api.nearby(category, centre);
      assert.ok(places[2].distanceMeters! < 800, category);
    }
  });

  it("has each named landmark where it is said to be", async () => {
    const { centralLibrary, farPlace, apostropheName, cyrillicName, sharedName } = LANDMARKS;
    const named = [centralLibrary, farPlace, apostropheName, cyrillicName, sharedName.near];
    for (const landmark of [...named, ...LANDMARKS.accentedNames, LANDMARKS.pointAndBuilding]) {
      const [first] = await api.search(landmark.name, centre);
      assert.ok(metersBetween(first, landmark) < 30, landmark.name);
    }
  });

  it("has house numbers", async () => {
    assert.equal((await api.search("12 high st", centre))[0].name, "12 High Street");
  });
});
