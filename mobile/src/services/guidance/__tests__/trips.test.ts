import assert from "node:assert/strict";
import { test } from "node:test";
import type { TileJson } from "@elseway/shared";
import type { LocationAccess } from "@/lib/fix";
import { routeThrough } from "../../../../test/gridRoutes";
import { assertNear, openPhone, relaunch, settle, startTrip, type Phone } from "./testPhone";

const ROUTE = "0,0 0,3000 2000,3000";
const HOUR_SECONDS = 3600;

async function changeAccess({ services, stores }: Phone, change: Partial<LocationAccess>) {
  services.location.changeAccess(change);
  stores.device.setState({ locationAccess: services.location.access });
  await settle();
}

test("End earns mileage from 80% of the planned distance, and nothing before", async () => {
  for (const [east, state, balance] of [
    [990, "abandoned", 0],
    [1010, "ended", 4],
  ]) {
    const phone = await startTrip(ROUTE);
    await phone.go(`0,0 0,3000 ${east},3000`);
    phone.guidance.end();
    phone.guidance.end();
    assert.deepEqual([phone.record().state, phone.balance()], [state, balance]);
    assert.equal(phone.state().finishedTripId, phone.record().id);
  }
});

test("a trip holds location, the screen and its tiles, and lets go with one write", async () => {
  const phone = await openPhone();
  const { location, wakeLock, map, storage } = phone.services;
  phone.stores.region.setState({ tiles: { tiles: ["/tiles"] } as TileJson });
  await phone.start("0,0 0,45000");
  assert.deepEqual([location.tripMode, wakeLock.held, map.keptRoutes.length], ["drive", true, 1]);
  phone.answerWith("100,42 100,45000");
  await phone.go("100,0 100,42");
  assert.equal(map.keptRoutes[1], phone.state().trip?.route);
  await phone.go("100,42 100,44960", { mps: 30 });
  assert.equal(map.keptRoutes.length, 4, "more tiles every 20 km");

  storage.writes.length = 0;
  await phone.go("100,44960 100,44990", { mps: 30 });
  assert.deepEqual([location.tripMode, wakeLock.held, map.releases], [null, false, 1]);
  assert.equal(storage.writes.filter(({ key }) => key === "elseway.trips").length, 1);
  assert.doesNotMatch([...storage.items.values()].join(), /geometry|lastFix/);
});

test("location updates that start only after End are stopped again", async () => {
  const phone = await openPhone();
  const { location } = phone.services;
  const { startTrip: startNow } = location;
  let allow = () => {};
  location.startTrip = (mode) =>
    new Promise<void>((resolve) => (allow = resolve)).then(() => startNow(mode));
  await phone.start(ROUTE);
  phone.guidance.end();
  allow();
  await settle();
  assert.equal(location.tripMode, null);
});

test("a fix keeps the trip's identity and never writes the route again", async () => {
  const phone = await startTrip(ROUTE);
  const { trip } = phone.state();
  const { writes } = phone.services.storage;
  writes.length = 0;
  await phone.go("0,0 0,2800");
  assert.equal(phone.state().trip, trip);
  assert.ok(writes.length <= 100, `${writes.length} writes for 200 fixes`);
  assert.ok(writes.every(({ key, length }) => key === "elseway.activeProgress" && length < 1000));
});

test("fixes that come before the trip is restored are not lost", async () => {
  const killed = await startTrip(ROUTE);
  await killed.go("0,0 0,2500");
  killed.guidance.setMuted(true);
  const phone = await relaunch(killed, 20);
  await phone.fix([0, 2790]);
  const restoring = phone.guidance.restore();
  phone.services.location.emit(phone.nextFix([0, 2804]));
  await restoring;
  assertNear(phone.progress().drivenMeters, 2804, 1);
  assert.equal(phone.state().muted, true);
  assert.equal(phone.services.location.tripMode, "drive");
});

test("a trip idle for hours is closed by the End rule, killed or not", async () => {
  const running = await startTrip(ROUTE);
  await running.go("0,0 0,3000 1500,3000");
  const parkedAtMs = running.services.clock.nowMs();
  const reopened = await relaunch(running, 4 * HOUR_SECONDS);
  await reopened.guidance.restore();
  await running.stand([1500, 3000], 240, { seconds: 60 });
  for (const phone of [running, reopened]) {
    assert.deepEqual([phone.record().state, phone.balance()], ["ended", 4]);
    assertNear(Date.parse(phone.record().endedAt!), parkedAtMs, 60_000);
    assert.deepEqual([phone.state().trip, phone.services.location.tripMode], [null, null]);
  }
});

test("a trip whose route can't be read back is closed with the distance that it covered", async () => {
  const killed = await startTrip(ROUTE);
  await killed.go("0,0 0,3000 1500,3000");
  killed.services.storage.items.set("elseway.activeRoute", '{"version":1,"state":{"value":4');
  const phone = await relaunch(killed);
  await phone.guidance.restore();
  assert.deepEqual([phone.state().trip, phone.record().state, phone.balance()], [null, "ended", 4]);
});

test("an arrival that could not be written is credited at the next launch", async () => {
  const killed = await startTrip(ROUTE);
  const { storage } = killed.services;
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key === "elseway.trips" ? Promise.reject(new Error("Disk full")) : setItem(key, value);
  await killed.go(ROUTE);
  const phone = await relaunch(killed);
  assert.equal(phone.balance(), 0);
  await phone.guidance.restore();
  assert.deepEqual([phone.record(), phone.balance()], [killed.record(), 5]);
});

test("killed between saving a new route and its progress, the trip keeps its distance", async () => {
  const killed = await startTrip(ROUTE);
  const { items } = killed.services.storage;
  const answer = killed.holdAnswers();
  await killed.go("0,0 0,2000 98,2000");
  const progress = items.get("elseway.activeProgress")!;
  await answer("98,2000 2000,2000 2000,3000");
  items.set("elseway.activeProgress", progress);

  const phone = await relaunch(killed);
  await phone.guidance.restore();
  await phone.go("98,2000 2000,2000 2000,3000");
  assertNear(phone.record().drivenMeters, 5000, 30);
  assert.equal(phone.requests.length, 0);
});

test("three wild fixes that agree are accepted, and the jump earns nothing", async () => {
  const phone = await startTrip(ROUTE, { offline: true });
  await phone.go("0,0 0,280");
  await phone.go("0,2000 0,2028");
  assertNear(phone.progress().alongMeters, 280, 1);
  await phone.go("0,2028 0,2140");
  assertNear(phone.progress().alongMeters, 2140, 1);
  assertNear(phone.progress().drivenMeters, 280 + 126, 2);
});

test("a lone stray fix earns nothing off the route, and its way past the end is no arrival", async () => {
  const phone = await startTrip("0,0 0,600", { mode: "walk", offline: true });
  for (let north = 0; north < 500; north += 100) {
    await phone.go(`60,${north} 60,${north + 100}`, { mps: 1.4 });
    await phone.fix([-30, north + 250], { speedMps: 1.4 });
  }
  await phone.go("60,500 60,510", { mps: 1.4 });
  assert.equal(phone.record().state, "active");
  assertNear(phone.progress().drivenMeters, 510, 30);
});

test("a stray fix doesn't finish a loop for someone who has yet to reach the road", async () => {
  const phone = await startTrip("0,0 0,1250 1250,1250 1250,0 10,0", {
    pin: [-70, 0],
    offline: true,
  });
  await phone.stand([-70, 0], 30);
  await phone.stand([-220, 0], 1);
  await phone.stand([-70, 0], 30);
  assert.equal(phone.record().state, "active");
});

test("guidance goes on when the phone's clock jumps, or a fix is not a number", async () => {
  const phone = await startTrip(ROUTE);
  await phone.go("0,0 0,280");
  for (const field of ["lat", "timeMs", "accuracyMeters", "speedMps", "heading"]) {
    await phone.fix([0, 280], { [field]: NaN });
  }
  phone.services.clock.advance(-HOUR_SECONDS * 1000);
  await phone.go("0,280 0,560");
  assertNear(phone.progress().alongMeters, 560, 1);
  await phone.fix([0, 574], { timeMs: phone.services.clock.nowMs() + 24 * HOUR_SECONDS * 1000 });
  await phone.go("0,574 0,700");
  assertNear(phone.progress().alongMeters, 700, 1);
  assert.equal(phone.requests.length, 0);
});

test("a stop within 150 m of the destination offers to end the trip", async () => {
  const phone = await startTrip("0,0 0,1000");
  const offers = [];
  for (const [from, to] of [
    [0, 830],
    [830, 880],
  ]) {
    await phone.go(`0,${from} 0,${to}`);
    offers.push(phone.progress().offerEnd);
    await phone.stand([0, to], 10, { jitter: 3 });
    offers.push(phone.progress().offerEnd);
  }
  await phone.go("0,880 0,900", { mps: 5 });
  assert.deepEqual([...offers, phone.progress().offerEnd], [false, false, false, true, false]);
});

test("the banner follows location access, and tracking restarts when access improves", async () => {
  const phone = await startTrip(ROUTE);
  const notices = [];
  const changes: Partial<LocationAccess>[] = [
    { switchedOn: false },
    { switchedOn: true, permission: "denied" },
    { permission: "while-in-use", precise: false },
    { precise: true },
    { permission: "always" },
  ];
  for (const change of changes) {
    await changeAccess(phone, change);
    notices.push(phone.state().notice);
  }
  assert.deepEqual(notices, [
    "location-off",
    "location-denied",
    "location-approximate",
    "foreground-only",
    null,
  ]);
});

test("background tracking that was refused is tried again when the app is in front", async () => {
  const phone = await openPhone();
  const { location, lifecycle } = phone.services;
  const { startTrip: allowed } = location;
  location.startTrip = () => Promise.reject(new Error("Not in front"));
  await phone.start(ROUTE);
  assert.equal(phone.state().notice, "foreground-only");
  location.startTrip = allowed;
  lifecycle.foreground();
  await settle();
  lifecycle.foreground();
  assert.deepEqual([phone.state().notice, location.tripStarts], [null, 1]);
});

test("silence outside a tunnel is a lost signal, and moves nothing", async () => {
  const phone = await startTrip(ROUTE);
  await phone.go("0,0 0,280");
  phone.services.clock.tick(12_000);
  assert.deepEqual([phone.state().notice, phone.progress().estimated], ["signal-lost", false]);
  assertNear(phone.progress().alongMeters, 280, 1);
  await phone.fix([0, 460]);
  assert.equal(phone.state().notice, null);
});

test("only a slow walker's map turns with the compass", async () => {
  for (const [mode, mps, heading] of [
    ["walk", 0.5, 250],
    ["walk", 1.5, 0],
    ["drive", 0.5, 0],
  ] as const) {
    const phone = await startTrip(ROUTE, { mode });
    await phone.go("0,0 0,15", { mps });
    phone.services.location.emitCompass(250);
    phone.services.location.emitCompass(251);
    assert.equal(phone.progress().heading, heading);
  }
});

test("time, limit, lanes and zoom all follow the distance along the route", async () => {
  const limit = { from: 0, to: 80, limit: 30, unit: "mph" as const };
  const lanes = [{ directions: ["turn-right" as const], use: "turn-right" as const }];
  const route = routeThrough(ROUTE, {
    speedMps: 10,
    speedLimits: [limit],
    steps: { 1: { lanes } },
  });
  const phone = await startTrip(route);
  await phone.go("0,0 0,1000");
  const far = phone.progress();
  assertNear(far.remainingSeconds, 400, 1);
  assertNear(far.arrivalMs - phone.services.clock.nowMs(), 400_000, 1000);
  assert.deepEqual([far.speedLimit, far.showLanes], [limit, false]);
  await phone.go("0,1000 0,2900");
  assert.deepEqual([phone.progress().speedLimit, phone.progress().showLanes], [null, true]);
  assert.ok(phone.progress().zoom > far.zoom);
});
