import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import {
  bearingBetween,
  decodeLine,
  metersBetween,
  routeOptionsSchema,
  routeRequestSchema,
  toLatLng,
  TRAVEL_MODES,
} from "@elseway/shared";
import fc from "fast-check";
import { OsmBuilder } from "../../../../dev/town/osmBuilder";
import { sharedFraction } from "../alternatives";
import { openEngine } from "../engine";
import { buildGraph } from "../graph";
import { planRoutes } from "../planner";
import { routeQuery } from "../query";
import { at, testRoads } from "./testRoads";

const region = { bounds: [-4, 51, -1, 53], speedUnit: "mph" };
const engines = {};
let folder;

const requestFor = (origin, destination, options) =>
  routeRequestSchema.parse({ origin, destination, mode: "drive", ...options });

async function plan(origin, destination, { engine = engines.left, ...options } = {}) {
  return routeOptionsSchema.parse(
    await planRoutes(engine, region, requestFor(origin, destination, options)),
  );
}

const best = async (...trip) => (await plan(...trip))[0];
const words = (route) => route.steps.map((step) => step.instruction);
const stepOf = (route, maneuver) => route.steps.find((step) => step.maneuver === maneuver);

function assertAt(route, pointIndex, place) {
  const meters = metersBetween(toLatLng(decodeLine(route.geometry).at(pointIndex)), place);
  assert.ok(meters < 2, `point ${pointIndex} is ${meters} m from where it should be`);
}

before(async () => {
  folder = await mkdtemp(join(tmpdir(), "elseway gráph "));
  for (const drivingSide of ["left", "right"]) {
    const pbfPath = join(folder, `${drivingSide}.osm.pbf`);
    await testRoads(drivingSide).write(pbfPath);
    await buildGraph({ pbfPath, graphDir: join(folder, drivingSide), drivingSide });
    engines[drivingSide] = await openEngine(join(folder, drivingSide));
  }
});
after(() => rm(folder, { recursive: true, force: true }));

describe("any trip", () => {
  it("gets whole routes that differ, quickest first", async () => {
    const place = fc.tuple(fc.nat(2300), fc.nat(2300)).map(([east, north]) => at(east, north));
    const trips = fc.sample(fc.tuple(place, place, fc.constantFrom(...TRAVEL_MODES)), {
      seed: 5,
      numRuns: 90,
      unbiased: true,
    });
    const replies = await Promise.all(trips.map(([from, to, mode]) => plan(from, to, { mode })));

    assert.ok(replies.some((routes) => routes.length === 3));
    for (const routes of replies) {
      routes.forEach((route, index) => {
        const line = decodeLine(route.geometry);
        const indexes = route.steps.map((step) => step.pointIndex);
        assert.equal(route.isFastest, index === 0);
        assert.deepEqual(
          [route.steps[0].maneuver, route.steps.at(-1).maneuver],
          ["depart", "arrive"],
        );
        assert.deepEqual([indexes[0], indexes.at(-1)], [0, line.length - 1]);
        assert.deepEqual(
          indexes,
          indexes.toSorted((a, b) => a - b),
        );
        assert.ok(
          Math.abs(route.steps.reduce((sum, step) => sum + step.seconds, 0) - route.seconds) < 2,
        );
        for (const quicker of routes.slice(0, index)) {
          assert.ok(quicker.seconds <= route.seconds);
          assert.ok(sharedFraction(line, decodeLine(quicker.geometry)) <= 0.8);
          assert.notEqual(quicker.id, route.id);
        }
      });
    }
  });

  it("gets one route when it asks for no alternatives", async () => {
    const trip = [at(150, 100), at(1850, 1500)];
    assert.ok((await plan(...trip)).length > 1);
    assert.equal((await plan(...trip, { alternatives: false })).length, 1);
  });

  it("can end where it starts", async () => {
    for (const mode of TRAVEL_MODES) {
      for (const place of [at(150, 100), at(200, 100)]) {
        const { meters, steps } = await best(place, place, { mode });
        assert.deepEqual([meters, steps.length], [0, 2]);
      }
    }
  });

  it("has a route and a time for each mode", async () => {
    const [drive, cycle, walk] = await Promise.all(
      TRAVEL_MODES.map((mode) => best(at(500, 450), at(700, 1550), { mode })),
    );
    assert.equal(cycle.mainRoad, "Canal Path");
    assert.ok(drive.steps.every((step) => step.streetName !== "Canal Path"));
    assert.ok(walk.seconds > 3 * cycle.seconds);
  });
});

describe("the ends of a trip", () => {
  it("sets off the way that a driver or cyclist is heading, but turns a walker round", async () => {
    const bearings = [];
    for (const mode of TRAVEL_MODES) {
      const { steps } = await best({ ...at(1000, 1050), heading: 180.4 }, at(1000, 1450), { mode });
      bearings.push(Math.round(bearingBetween(steps[0], steps[1])) % 360);
    }
    assert.deepEqual(bearings, [180, 180, 0]);
  });

  it("passes over a cut-off pocket of roads", async () => {
    const trip = [at(150, 100), at(2445, 1040)];
    assert.equal(
      await engines.left.route(routeQuery(requestFor(...trip), { excluded: [] })),
      "no path",
    );
    assertAt(await best(...trip), -1, at(2300, 1040));
  });

  it("finds a route even if no road in the direction of travel leads anywhere", async () => {
    const trip = [{ ...at(2445, 1040), heading: 90 }, at(150, 100)];
    for (const mode of TRAVEL_MODES) assertAt(await best(...trip, { mode }), 0, at(2300, 1040));
  });

  it("starts on a motorway only if the traveller is on it, and never ends on one", async () => {
    assertAt(await best(at(1550, 2450), at(150, 100)), 0, at(1550, 2300));
    assertAt(await best(at(1550, 2503), at(150, 100)), 0, at(1550, 2500));
    assertAt(await best(at(150, 100), at(1550, 2450)), -1, at(1550, 2300));
  });

  it("does not end on a motorway's ramp", async () => {
    assertAt(await best(at(150, 100), at(2100, 2440)), -1, at(2100, 2300));
  });

  it("refuses an end that is far from any road, or outside the region", async () => {
    assertAt(await best(at(150, 100), at(250, -200)), -1, at(250, 0));
    await assert.rejects(plan(at(150, 100), at(0, 14_000)), { code: "outside_coverage" });
    await assert.rejects(plan({ lat: 0, lng: 0 }, at(0, 0)), {
      code: "outside_coverage",
      message: /origin is outside/,
    });
  });

  it("refuses ends that nothing joins, or that are too far apart", async () => {
    await assert.rejects(plan(at(150, 100), at(8100, 0)), { code: "no_route" });
    await assert.rejects(plan(at(0, 0), at(70_000, 0), { mode: "walk" }), {
      code: "too_far",
      message: /60 km/,
    });
  });
});

describe("avoiding tolls and highways", () => {
  const flags = (routes) => [
    ...new Set(routes.map((route) => `${route.hasTolls} ${route.hasHighways}`)),
  ];

  it("takes a free detour however long it is", async () => {
    const trip = [at(150, 0), at(-700, 0)];
    assert.equal((await best(...trip)).hasTolls, true);
    const routes = await plan(...trip, { avoidTolls: true });
    assert.deepEqual(flags(routes), ["false false"]);
    assert.equal(routes[0].mainRoad, "Long Way Round");
  });

  it("keeps off the motorway", async () => {
    const trip = [at(0, 2250), at(2300, 2250)];
    assert.equal((await best(...trip)).hasHighways, true);
    assert.deepEqual(flags(await plan(...trip, { avoidHighways: true })), ["false false"]);
  });

  it("flags a toll that can't be avoided, and still keeps off the motorway", async () => {
    const routes = await plan(at(0, 2250), at(2900, 2200), {
      avoidTolls: true,
      avoidHighways: true,
    });
    assert.deepEqual(flags(routes), ["true false"]);
    assertAt(routes[0], -1, at(2900, 2200));
  });

  it("flags the motorway that the driver is already on", async () => {
    const route = await best({ ...at(500, 2500), heading: 90 }, at(2300, 2050), {
      avoidHighways: true,
    });
    assert.equal(route.hasHighways, true);
    assertAt(route, 0, at(500, 2500));
  });

  it("does not send a walker round a toll for cars", async () => {
    const route = await best(at(150, 0), at(-700, 0), { mode: "walk", avoidTolls: true });
    assert.ok(route.meters < 900);
    assert.equal(route.hasTolls, false);
  });
});

describe("what guidance needs", () => {
  it("has a motorway's exit, sign, lanes, limits and tunnel", async () => {
    const route = await best(at(0, 2250), at(2300, 2250), { engine: engines.right });
    const exit = stepOf(route, "exit-right");
    assert.equal(route.mainRoad, "M4");
    assert.equal(exit.instruction, "Take exit 26 toward Harbour");
    assert.deepEqual(exit.sign, { exitNumber: "26", toward: "Harbour, Old Town" });
    assert.deepEqual(
      exit.lanes.map((lane) => lane.use),
      [null, null, "slight-right"],
    );
    assert.deepEqual(
      route.speedLimits.map(({ limit, unit }) => `${limit} ${unit}`),
      ["20 mph", "70 mph", "20 mph"],
    );
    assertAt(route, route.speedLimits[1].from, at(300, 2500));
    assertAt(route, route.speedLimits[1].to, at(1900, 2500));
    assert.equal(route.tunnels.length, 1);
    assertAt(route, route.tunnels[0].from, at(800, 2500));
    assertAt(route, route.tunnels[0].to, at(1200, 2500));
  });

  for (const [side, ordinal] of [
    ["left", "third"],
    ["right", "first"],
  ]) {
    it(`has a roundabout as one step in ${side}-hand traffic`, async () => {
      const route = await best(at(1000, -100), at(700, -500), { engine: engines[side] });
      assert.deepEqual(words(route), [
        "Head south on North Arm",
        `At the roundabout, take the ${ordinal} exit onto West Arm`,
        "Arrive at your destination",
      ]);
      const { roundabout, drivingSide } = stepOf(route, "roundabout");
      assert.deepEqual([roundabout.turnDegrees, drivingSide], [90, side]);
      assertAt(route, roundabout.exitPointIndex, at(975, -500));
    });
  }

  it("has a ferry as a step from shore to shore", async () => {
    const route = await best(at(2400, 1700), at(5200, 1700));
    assert.deepEqual(words(route).slice(1, 3), [
      "Take the Skerry ferry",
      "Leave the ferry and head east on Harbour Road",
    ]);
    assertAt(route, stepOf(route, "ferry").pointIndex, at(2500, 1700));
    assertAt(route, route.steps[2].pointIndex, at(5000, 1700));
  });

  it("wheels a bicycle along the piers of a ferry, if the ferry carries bicycles", async () => {
    const route = await best(at(450, 0), at(100, -3500), { mode: "cycle" });
    assert.deepEqual(words(route).slice(1, 3), [
      "Turn left onto the path and walk your bike",
      "Take the Holm ferry",
    ]);
    assertAt(route, stepOf(route, "ferry").pointIndex, at(100, -60));
    assertAt(route, -1, at(100, -3500));
    await assert.rejects(plan(at(450, 0), at(1600, -3500), { mode: "cycle" }), {
      code: "no_route",
    });
  });

  it("keeps a cyclist's heading on the way to such a ferry", async () => {
    const { steps } = await best({ ...at(450, 0), heading: 90 }, at(100, -3500), { mode: "cycle" });
    assert.equal(Math.round(bearingBetween(steps[0], steps[1])), 90);
  });

  it("has stairs, and names a pavement after its street", async () => {
    const route = await best(at(2000, -50), at(2250, -300), { mode: "walk" });
    assert.deepEqual(words(route), [
      "Head south on the path",
      "Take the stairs",
      "Turn left onto Busy Road",
      "Arrive at your destination",
    ]);
    assertAt(route, stepOf(route, "stairs").pointIndex, at(2000, -100));
  });
});

describe("graphs", () => {
  it("answers from its own graph after other engines have been dropped", async () => {
    setFlagsFromString("--expose-gc");
    const collectGarbage = runInNewContext("gc");
    for (const side of ["left", "right", "left", "right", "right", "left"]) {
      const route = await best(at(150, 100), at(450, 100), {
        engine: await openEngine(join(folder, side)),
      });
      assert.equal(route.steps[0].drivingSide, side);
      collectGarbage();
    }
  });

  it("says why a graph can't be built", async () => {
    const build = {
      pbfPath: join(folder, "bad.osm.pbf"),
      graphDir: join(folder, "bad"),
      drivingSide: "left",
    };
    await writeFile(build.pbfPath, "<html>Not found</html>");
    await assert.rejects(buildGraph(build), /could not build the routing graph: .*PBF error/);

    const lake = new OsmBuilder();
    lake.area([at(0, 0), at(50, 0), at(0, 50)], { natural: "water" });
    await lake.write(build.pbfPath);
    await assert.rejects(buildGraph(build), /no roads|could not build/);
    await assert.rejects(buildGraph({ ...build, signal: AbortSignal.abort() }), {
      name: "AbortError",
    });
  });
});
