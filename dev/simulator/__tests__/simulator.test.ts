import assert from "node:assert/strict";
import { test, type TestContext } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { metersBetween, type LatLng, type RouteRequest, type TileJson } from "@elseway/shared";
import type { Fix } from "@/lib/fix";
import { fakeApi, fakeLocation, fakeStorage, FULL_ACCESS } from "../../../mobile/test/fakeServices";
import { at, routeThrough, type Spot } from "../../../mobile/test/gridRoutes";
import { TILES } from "../../../mobile/test/mapFixtures";
import { openSimulatedPhone, type PhoneOptions } from "../../test/simulatedPhone";
import { createSimulator } from "..";

const ROUTE = routeThrough("0,0 0,2000 1500,2000", { tunnel: [1200, 1700] });

function spotOf({ lat, lng }: LatLng): Spot {
  const [origin, unit] = [at([0, 0]), at([1, 1])];
  return [
    (lng - origin.lng) / (unit.lng - origin.lng),
    (lat - origin.lat) / (unit.lat - origin.lat),
  ];
}

async function straightThere({ origin, destination }: RouteRequest) {
  return [routeThrough([spotOf(origin), spotOf(destination)])];
}

async function open(t: TestContext, options: Partial<PhoneOptions> = {}) {
  const spoken: string[] = [];
  const fixes: Fix[] = [];
  const onSpeech = (text: string) => spoken.push(text);
  const phone = await openSimulatedPhone({ routes: straightThere, onSpeech, ...options });
  t.after(phone.close);
  phone.simulator.location.onFixes((batch) => fixes.push(...batch));
  const reroutings = () => spoken.filter((text) => text === "Rerouting").length;
  const tripState = () => phone.stores.trips.getState().trips[0].state;
  return { ...phone, fixes, reroutings, tripState, guidance: phone.stores.guidance.getState };
}

test("the user starts at the region's centre, and goes back only if the region changes", async (t) => {
  const { stores, simulator } = await open(t);
  const regionAt = ({ lat, lng }: LatLng): TileJson => ({ ...TILES, center: [lng, lat, 14] });
  stores.region.setState({ tiles: regionAt(at([0, 0])) });
  assert.deepEqual(simulator.position(), at([0, 0]));
  simulator.putAt(at([50, 50]));
  stores.region.setState({ tiles: regionAt(at([0, 0])) });
  assert.deepEqual(simulator.position(), at([50, 50]));
  stores.region.setState({ tiles: regionAt(at([9000, 0])) });
  assert.deepEqual(simulator.position(), at([9000, 0]));
});

test("the user pulls away, goes quiet in the tunnel, brakes for the corner and arrives", async (t) => {
  const { simulator, start, fixes, guidance, tripState } = await open(t);
  start(ROUTE, "drive");
  await simulator.step(105);
  assert.equal(guidance().progress?.estimated, true);
  await simulator.step(300);
  assert.equal(tripState(), "arrived");
  const speedsNear = (spot: Spot) =>
    fixes.filter((fix) => metersBetween(fix, at(spot)) < 8).map((fix) => fix.speedMps!);
  assert.ok(speedsNear([0, 0])[0] < 3 && speedsNear([0, 2000])[0] < 7);
  assert.equal(speedsNear([0, 600])[0], 14);
  assert.deepEqual(speedsNear([0, 1400]), []);
});

test('at 64 times speed with a slow server, a wrong turn gets one request and one "Rerouting"', async (t) => {
  t.mock.timers.enable({ apis: ["setInterval", "setTimeout", "Date"] });
  let requests = 0;
  const { simulator, start, reroutings, tripState } = await open(t, {
    controls: { multiplier: 64, paused: false, noiseMeters: 5 },
    async routes(request, signal) {
      if (signal && ++requests) await new Promise((resolve) => setTimeout(resolve, 1500));
      return straightThere(request);
    },
  });
  start(ROUTE, "drive");
  assert.equal(await simulator.takeWrongTurn(), true);
  for (let frame = 0; frame < 300; frame++) {
    t.mock.timers.tick(50);
    await settle();
  }
  assert.deepEqual([requests, reroutings(), tripState()], [1, 1, "arrived"]);
});

test("a wrong turn taken offline survives a reload, with the time and the controls", async (t) => {
  const first = await open(t, { controls: { multiplier: 8 } });
  first.stores.device.setState({ online: false });
  first.start(ROUTE, "drive");
  await first.simulator.step(30);
  await first.simulator.takeWrongTurn();
  await first.simulator.step(15);
  await settle();

  const { simulator, guidance, reroutings, tripState } = await open(t, { stored: first.stored });
  assert.deepEqual(simulator.position(), first.simulator.position());
  assert.deepEqual(simulator.controls.getState(), first.simulator.controls.getState());
  assert.equal(simulator.clock.nowMs(), first.simulator.clock.nowMs());
  assert.equal(guidance().progress?.onRoute, false);
  await simulator.step(400);
  assert.deepEqual([first.reroutings(), reroutings(), tripState()], [0, 1, "arrived"]);
});

test("after a reload on the route, the user goes on from where they were", async (t) => {
  const first = await open(t);
  first.start(ROUTE, "cycle");
  await first.simulator.step(103);
  await settle();
  const { simulator, reroutings } = await open(t, { stored: first.stored });
  await simulator.step(10);
  assert.equal(Math.round(metersBetween(simulator.position()!, first.simulator.position()!)), 70);
  assert.equal(reroutings(), 0);
});

test("with no street to leave by, there is no wrong turn", async (t) => {
  const { simulator, start } = await open(t, { routes: fakeApi().routes });
  start(ROUTE, "drive");
  assert.equal(await simulator.takeWrongTurn(), false);
  assert.equal(simulator.controls.getState().wrongTurn, "unavailable");
});

test("nobody takes a wrong turn off a ferry", async (t) => {
  const { simulator, start } = await open(t);
  start(
    routeThrough("0,0 0,100 3000,100 3000,900", { steps: { 1: { maneuver: "ferry" } } }),
    "drive",
  );
  await simulator.step(60);
  assert.equal(await simulator.takeWrongTurn(), false);
});

test("a weak signal is reported, and causes no reroute", async (t) => {
  const phone = await open(t, { controls: { weakSignal: true } });
  phone.start(ROUTE, "drive");
  await phone.simulator.step(60);
  assert.deepEqual([phone.guidance().notice, phone.reroutings()], ["signal-weak", 0]);
});

test("requests get the set answer, and fixes follow the access", async (t) => {
  const access = { ...FULL_ACCESS, permission: "unasked" as const };
  const { simulator } = await open(t, { controls: { access, answer: "while-in-use" } });
  const { location, controls } = simulator;
  simulator.putAt(at([0, 0]));
  assert.equal(await location.lastKnown(), null);
  assert.equal((await location.requestAccess("while-in-use")).canAskAgain, true);
  const { permission, canAskAgain } = await location.requestAccess("always");
  assert.deepEqual([permission, canAskAgain], ["while-in-use", false]);
  assert.deepEqual(await location.startTrip("drive"), { inBackground: false });

  controls.setState({ access: { ...FULL_ACCESS, precise: false } });
  assert.equal((await location.lastKnown())?.accuracyMeters, 2000);
  controls.setState({ access: { ...FULL_ACCESS, switchedOn: false } });
  assert.equal(await location.lastKnown(), null);
});

test("the device's own fixes come through only when chosen, and on virtual time", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: 5000 });
  const device = fakeLocation();
  const simulator = createSimulator({ api: fakeApi(), storage: fakeStorage(), device });
  const fixes: Fix[] = [];
  simulator.location.onFixes((batch) => fixes.push(...batch));
  await simulator.location.watch();
  await simulator.step(100);
  const fix = { ...at([1, 2]), timeMs: 5000, accuracyMeters: 9, speedMps: null, heading: null };
  device.emit(fix);
  simulator.controls.setState({ useDevice: true });
  device.emit(fix);
  assert.equal(device.watching, true);
  assert.deepEqual(fixes, [{ ...fix, timeMs: 105_000 }]);
});
