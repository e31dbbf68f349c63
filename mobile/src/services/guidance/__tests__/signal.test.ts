import assert from "node:assert/strict";
import { test } from "node:test";
import { routeThrough } from "../../../../test/gridRoutes";
import { assertNear, relaunch, startTrip } from "./testPhone";

/** Guidance through clock changes, noise, tunnels and phones that report no speed. */

const ROUTE = "0,0 0,1000 1000,1000";
const TURN = "Turn right onto Street 1";

test("guidance goes on however far the phone's clock is set back", async () => {
  for (const seconds of [2, 5, 60, 540, 3600]) {
    const phone = await startTrip(ROUTE);
    await phone.go("0,0 0,700");
    const dated = phone.nextFix([0, 714]);
    phone.services.clock.advance(-seconds * 1000);
    await phone.deliver(dated);
    await phone.go("0,714 0,756");
    assertNear(phone.progress().alongMeters, 756, 14);
    await phone.go("0,756 0,980");
    assert.equal(phone.spoken.at(-1), TURN, `${seconds} s`);
    assertNear(phone.progress().drivenMeters, 980, 15);
    assert.equal(phone.requests.length, 0);
  }
});

test("a trip resumes after the clock was set back, before or while the app was dead", async () => {
  for (const [aliveSeconds, deadSeconds] of [
    [-300, 1],
    [0, -300],
  ]) {
    const killed = await startTrip(ROUTE);
    await killed.go("0,0 0,280");
    killed.services.clock.advance(aliveSeconds * 1000);
    await killed.go("0,280 0,560");
    const phone = await relaunch(killed, deadSeconds);
    await phone.guidance.restore();
    await phone.go("0,560 0,980");
    assertNear(phone.progress().alongMeters, 980, 1);
    assert.equal(phone.spoken.at(-1), TURN);
  }
});

test("old fixes that come again are not taken for a clock change", async () => {
  const phone = await startTrip(ROUTE);
  const fixes = Array.from({ length: 30 }, (_, index) => phone.nextFix([0, 14 * (index + 1)]));
  await phone.deliver(...fixes);
  await phone.deliver(...fixes);
  for (const fix of fixes.slice(0, 5)) await phone.deliver(fix);
  assertNear(phone.progress().alongMeters, 420, 1);
  assertNear(phone.progress().drivenMeters, 420, 1);
  assert.equal(phone.requests.length, 0);
});

test("standing off the route for 20 minutes with 6 m of noise earns no distance", async () => {
  for (const seed of [1, 2, 3, 4, 5]) {
    for (const speedMps of [0, -1, 0.3]) {
      const phone = await startTrip(ROUTE, { offline: true, seed });
      await phone.go("0,0 0,280 280,280");
      await phone.stand([280, 280], 60, { jitter: 6, speedMps });
      const { drivenMeters } = phone.progress();
      await phone.stand([280, 280], 1200, { jitter: 6, speedMps });
      assert.equal(phone.progress().drivenMeters, drivenMeters, `seed ${seed}, ${speedMps} m/s`);
    }
  }
});

test("a phone that reports no speed still earns its way off the route", async () => {
  const phone = await startTrip(ROUTE, { offline: true });
  await phone.go("0,0 0,280 -700,280 -700,980", { speedMps: 0, heading: 0 });
  assertNear(phone.progress().drivenMeters, 1680, 100);
});

test("a heading guessed from two noisy fixes causes no jump where the route crosses itself", async () => {
  const phone = await startTrip("0,0 600,0 600,-200 300,-200 300,600");
  const blind = { speedMps: 0, heading: 0 };
  await phone.go("0,0 600,0 600,-200 300,-200 300,-14", { mps: 7, ...blind });
  await phone.fix([276, -12], blind);
  await phone.fix([298, -4], blind);
  await phone.fix([304, 2], blind);
  await phone.fix([310, 7], blind);
  assertNear(phone.progress().alongMeters, 1307, 20);
  await phone.go("300,7 300,200", blind);
  assert.equal(phone.requests.length, 0);
});

test("a turn in a tunnel is announced once at the mouth, while there is still a fix", async () => {
  for (const [turnMeters, units, distance] of [
    [1500, "km", "550 metres"],
    [1950, "km", "1 kilometre"],
    [3400, "km", "2.4 kilometres"],
    [2550, "mi", "1 mile"],
    [3400, "mi", "1.5 miles"],
  ] as const) {
    const path = `0,0 0,${turnMeters} 1000,${turnMeters}`;
    const route = routeThrough(path, { tunnel: [1000, turnMeters + 300] });
    const phone = await startTrip(route, { settings: { units } });
    await phone.go("0,0 0,980");
    await phone.stand([0, 990], 60);
    assert.equal(phone.spoken.at(-1), `In ${distance}, turn right onto Street 1`);
    assert.equal(phone.timesSaid(new RegExp(distance)), 1);
  }
});

test("a start beside a tunnel is heard out before the turn in it is announced", async () => {
  const phone = await startTrip(routeThrough(ROUTE, { tunnel: [10, 1200] }));
  await phone.stand([0, 0], 1);
  assert.deepEqual(phone.spoken, ["Set off onto Street 0"]);
  await phone.stand([0, 0], 30);
  assert.deepEqual(phone.spoken.slice(1), ["In 1 kilometre, turn right onto Street 1"]);
});

test("a tunnel that lets the signal through keeps the turn's usual prompts", async () => {
  const path = "0,0 0,1500 1000,1500";
  const phone = await startTrip(routeThrough(path, { tunnel: [1000, 1800] }));
  await phone.go("0,0 0,1498");
  assert.deepEqual(phone.spoken.slice(-2), ["In 200 metres, turn right onto Street 1", TURN]);
});

test("an underpass, or a tunnel that ends well before the turn, adds no prompt", async () => {
  for (const tunnel of [
    [920, 960],
    [400, 700],
  ] as [number, number][]) {
    const phone = await startTrip(routeThrough(ROUTE, { tunnel }));
    await phone.go("0,0 0,994", { mps: 10 });
    assert.equal(phone.timesSaid(/turn right/i), 3);
  }
});
