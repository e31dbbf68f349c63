import assert from "node:assert/strict";
import { test } from "node:test";
import { metersBetween } from "@elseway/shared";
import { at, routeThrough, spots, type Spot } from "../../../../test/gridRoutes";
import { assertNear, relaunch, settle, startTrip } from "./testPhone";

const STAIRCASE = "0,0 0,500 200,500 200,700 400,700 400,2000";
/** How phones say that they don't know their speed or heading. */
const BLIND_DEVICES = [
  { speedMps: 0, heading: 0 },
  { speedMps: -1, heading: -1 },
  { heading: 0 },
  { speedMps: null },
];
const DEVICES = [{}, ...BLIND_DEVICES];
const SEEDS = [1, 2, 3, 4, 5];

test("scenario 1: out and back on one road, a fix 12 m aside keeps the step", async () => {
  for (const device of DEVICES) {
    for (const north of [300, 470]) {
      const phone = await startTrip("0,0 0,500 10,500 10,-300");
      await phone.go(`0,0 0,${north}`, device);
      await phone.fix([12, north + 14], device);
      assert.equal(phone.progress().stepIndex, 1);
      assertNear(phone.progress().alongMeters, north + 14, 5);
    }
  }
});

test("scenario 2: a ramp that crosses over itself causes no jump to the later pass", async () => {
  const ring = Array.from({ length: 10 }, (_, part): Spot => {
    const angle = (part * Math.PI) / 6;
    return [30 - 30 * Math.cos(angle), 330 + 30 * Math.sin(angle)];
  });
  const path: Spot[] = [[0, 0], ...ring, [-200, 300]];
  for (const device of DEVICES) {
    const phone = await startTrip(routeThrough([...path, [-900, 300]]));
    const each = (meters: number) => assertNear(phone.progress().alongMeters, meters, 15);
    await phone.go(path, { ...device, mps: 10, jitter: 3, each });
  }
});

test("scenario 3: walking 15 m beside the line, the card holds until the corner", async () => {
  for (const device of DEVICES) {
    for (const east of [15, -15]) {
      const phone = await startTrip("0,0 0,200 300,200", { mode: "walk" });
      const each = () => assert.equal(phone.progress().stepIndex, 1);
      await phone.go(`${east},0 ${east},198`, { ...device, mps: 1.4, each });
      await phone.go(`${east},198 35,198`, { ...device, mps: 1.4 });
      assert.equal(phone.progress().stepIndex, 2);
      assert.equal(phone.requests.length, 0);
    }
  }
});

test("scenario 4: standing 10 m short of a turn keeps the card and repeats nothing", async () => {
  for (const device of DEVICES) {
    for (const seed of SEEDS) {
      const phone = await startTrip(STAIRCASE, { seed });
      await phone.go("0,0 0,490", { ...device, mps: 10 });
      const said = [...phone.spoken];
      for (let second = 0; second < 60; second++) {
        await phone.stand([0, 490], 1, { ...device, jitter: 3 });
        assert.equal(phone.progress().stepIndex, 1);
      }
      assert.equal(said.at(-1), "Turn right onto Street 1");
      assert.deepEqual(phone.spoken, said);
    }
  }
});

test("scenario 5: after no fixes across two turns, the card is right with no reroute", async () => {
  for (const device of DEVICES) {
    const phone = await startTrip(STAIRCASE);
    await phone.go("0,0 0,420", device);
    await phone.fix([200, 560], { ...device, seconds: 25 });
    await phone.go("200,560 200,588", device);
    assert.equal(phone.progress().stepIndex, 3);
    assertNear(phone.progress().drivenMeters, 788, 10);
    assert.equal(phone.requests.length, 0);
  }
});

test("scenario 6: offline, rejoining three steps later shows the right card in three fixes", async () => {
  for (const device of DEVICES) {
    const phone = await startTrip("0,0 0,500 200,500 200,700 900,700 900,2000", { offline: true });
    await phone.go("0,0 0,300 500,300 500,700", device);
    await phone.go("500,700 542,700", device);
    assert.equal(phone.progress().onRoute, true);
    assert.equal(phone.progress().stepIndex, 4);
    assert.equal(phone.state().notice, "offline");
    assert.equal(phone.requests.length + phone.timesSaid(/Rerouting/), 0);
  }
});

test("scenario 15: one fix at 0,0 or 5,000 km away changes nothing", async () => {
  for (const wild of [{ lat: 0, lng: 0 }, at([0, 5_000_000])]) {
    const phone = await startTrip(STAIRCASE);
    await phone.fix([0, 0], wild);
    await phone.go("0,0 0,280");
    const { trip, progress } = phone.state();
    await phone.fix([0, 0], wild);
    assert.equal(phone.state().trip, trip);
    assert.deepEqual({ ...phone.progress(), arrivalMs: 0 }, { ...progress, arrivalMs: 0 });
    await phone.go("0,294 0,350");
    assertNear(phone.progress().drivenMeters, 350, 2);
  }
});

test("scenario 16: in a tunnel the countdown goes on as an estimate that decides nothing", async () => {
  const phone = await startTrip(routeThrough("0,0 0,1000", { tunnel: [300, 1000] }));
  await phone.go("0,0 0,294");
  const said = [...phone.spoken];
  for (let second = 0; second < 40; second++) phone.services.clock.tick();
  assert.equal(phone.progress().estimated, true);
  assertNear(phone.progress().metersToTurn, 1000 - 294 - 40 * 14, 2);

  for (let second = 0; second < 40; second++) phone.services.clock.tick();
  assertNear(phone.progress().remainingMeters, 0, 1);
  assertNear(phone.progress().drivenMeters, 294, 2);
  assert.equal(phone.record().state, "active");
  assert.equal(phone.requests.length, 0);
  assert.deepEqual(phone.spoken, said);

  await phone.fix([0, 700], { seconds: 0 });
  assert.equal(phone.progress().estimated, false);
  assertNear(phone.progress().drivenMeters, 700, 2);
});

test("scenario 17: a 5 km loop that ends 10 m from its start stays active until driven", async () => {
  const loop = "0,0 0,1250 1250,1250 1250,0 10,0";
  const phone = await startTrip(loop);
  await phone.stand([8, 0], 60, { jitter: 3 });
  await phone.stand([12, 0], 3, { seconds: 300 });
  assertNear(phone.progress().remainingMeters, 4990, 20);
  await phone.go("0,0 0,1250 1250,1250 1250,0 100,0");
  assert.equal(phone.record().state, "active");
  await phone.go("100,0 10,0");
  assert.equal(phone.record().state, "arrived");
  assertNear(phone.record().drivenMeters, 4990, 2);
});

test("scenario 18: passing 20 m from the pin with 600 m left is not arriving", async () => {
  const phone = await startTrip("0,0 0,790 20,790 20,500");
  await phone.go("0,0 0,700");
  assert.equal(phone.record().state, "active");
});

test("stopping beside the pin for 20 s arrives, and the rest of the route earns nothing", async () => {
  const phone = await startTrip("0,0 0,790 20,790 20,500");
  await phone.go("0,0 0,500");
  await phone.stand([0, 500], 19, { jitter: 2 });
  assert.equal(phone.record().state, "active");
  await phone.stand([0, 500], 1);
  assert.equal(phone.record().state, "arrived");
  assertNear(phone.record().drivenMeters, 530, 10);
});

test("reaching the pin while off the route arrives", async () => {
  const phone = await startTrip("0,0 0,2000 300,2000 300,300", { offline: true });
  await phone.go("0,0 0,300 300,300");
  assert.equal(phone.record().state, "arrived");
  assertNear(phone.record().drivenMeters, 600, 45);
});

test("scenario 19: with the pin 200 m from any road, arrive at the route's end and point to it", async () => {
  const phone = await startTrip("0,0 0,1000", { pin: [200, 1000] });
  await phone.go("0,0 0,1000");
  assert.equal(phone.record().state, "arrived");
  assert.equal(phone.spoken.at(-1), "You have arrived. Central Library is 200 metres to the east");
  const { from, meters, bearing } = phone.state().lastLeg!;
  assertNear(metersBetween(from, at([0, 1000])), 0, 1);
  assertNear(meters, 200, 1);
  assertNear(bearing, 90, 1);
});

test("scenario 20: an 8 m last step, fixes 80 m apart or 45 m accuracy each arrive once", async () => {
  const cases = [
    { route: "0,0 0,1000 8,1000", path: "0,0 0,1000 8,1000", signal: {} },
    { route: "0,0 0,1000", path: "0,0 0,1120", signal: { mps: 20, seconds: 4 } },
    { route: "0,0 0,1000", path: "0,0 0,1000", signal: { accuracyMeters: 45 } },
    { route: "0,0 0,1000", path: "0,0 0,1000", signal: { accuracyMeters: 200 } },
  ];
  for (const { route, path, signal } of cases) {
    const phone = await startTrip(route);
    await phone.go(path, signal);
    assert.equal(phone.record().state, "arrived");
    await phone.stand([0, 1000], 30);
    assert.equal(phone.timesSaid(/you have arrived/i), 1);
  }
});

test("a fix less accurate than 200 m never arrives", async () => {
  const phone = await startTrip("0,0 0,1000");
  await phone.go("0,0 0,900");
  await phone.go("0,900 0,1000", { accuracyMeters: 201 });
  assert.equal(phone.record().state, "active");
  assert.equal(phone.state().notice, "signal-weak");
});

test("scenario 21: after one trip and into another, locking and unlocking changes nothing", async () => {
  const phone = await startTrip("0,0 0,2100");
  await phone.go("0,0 0,2100");
  const lastFix = phone.services.location.lastFix!;
  await phone.start("0,2100 3000,2100");
  await phone.go("0,2100 100,2100");
  phone.services.lifecycle.foreground();
  await phone.deliver(lastFix);
  const states = phone.stores.trips.getState().trips.map(({ state }) => state);
  assert.deepEqual(states, ["arrived", "active"]);
  assert.equal(phone.state().trip?.id, phone.record().id);
  assert.equal(phone.services.location.tripMode, "drive");
  assert.equal(phone.balance(), 2);
});

test("scenario 27: 20 minutes standing with jitter covers under 30 m", async () => {
  for (const device of [{ speedMps: 0 }, { speedMps: -1 }, { speedMps: 0.8, heading: 40 }]) {
    for (const spot of spots("0,0 80,0 0,28 0,150 0,400")) {
      const phone = await startTrip(STAIRCASE, { offline: true });
      await phone.stand(spot, 1200, { ...device, jitter: 3 });
      assert.ok(phone.progress().drivenMeters < 30, `${phone.progress().drivenMeters} m`);
    }
  }
});

test("scenario 28: killed at 6 km and reopened offline, the trip goes on and is credited once", async () => {
  const killed = await startTrip("0,0 0,6500 3600,6500");
  await killed.go("0,0 0,6000");

  const phone = await relaunch(killed, 60);
  phone.setOnline(false);
  await phone.guidance.restore();
  assert.deepEqual(phone.state().trip, killed.state().trip);
  assertNear(phone.progress().drivenMeters, 6000, 25);
  await phone.go("0,6000 0,6500 3600,6500");
  assert.equal(phone.spoken[0], "In 200 metres, turn right onto Street 1");
  assertNear(phone.record().drivenMeters, 10_100, 3);

  const again = await relaunch(phone);
  await again.guidance.restore();
  await again.stand([3600, 6500], 5);
  assert.equal(again.state().trip, null);
  assert.equal(again.stores.trips.getState().trips.length, 1);
  assert.equal(again.balance(), 10);
});

test("scenario 30: the zoom holds while the speed wavers", async () => {
  for (const slowKmh of [95, 80, 53]) {
    const phone = await startTrip("0,0 0,9000");
    const zoomAtRest = phone.progress().zoom;
    const zooms = new Set<number>();
    for (let second = 1, north = 0; second < 60; second++) {
      const speedMps = (slowKmh + (second % 2) * 10) / 3.6;
      await phone.fix([0, (north += speedMps)], { speedMps });
      zooms.add(phone.progress().zoom);
    }
    assert.equal(zooms.size, 1);
    assert.ok(phone.progress().zoom < zoomAtRest);
  }
});

test("scenario 31: offline, a 1.3 km shortcut past 7 km of the route counts as 1.3 km", async () => {
  const phone = await startTrip("0,0 0,3350 1300,3350 1300,-2000", { offline: true });
  await phone.go("0,0 0,500 1300,500 1300,300");
  assertNear(phone.progress().alongMeters, 7700, 5);
  assertNear(phone.progress().drivenMeters, 500 + 1300 + 200, 30);
});

test("Earning mileage: a 12.4 km drive earns 12, and reopening doesn't credit it again", async () => {
  const path = "0,0 0,5000 4000,5000 4000,8400";
  const phone = await startTrip(path);
  assert.equal(phone.balance(), 0);
  await phone.go(path, { jitter: 3 });
  assert.equal(phone.state().finishedTripId, phone.record().id);
  assert.equal(phone.record().mileageEarned, 12);
  assert.equal(phone.balance(), 12);

  const reopened = await relaunch(phone);
  await reopened.guidance.restore();
  reopened.guidance.end();
  await settle();
  assert.deepEqual(reopened.record(), phone.record());
  assert.deepEqual(reopened.stores.trips.getState().wallet, { balance: 12, lifetimeEarned: 12 });
});
