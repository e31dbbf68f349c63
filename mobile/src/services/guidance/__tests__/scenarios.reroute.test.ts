import assert from "node:assert/strict";
import { test } from "node:test";
import { metersBetween, routeRequestSchema } from "@elseway/shared";
import { ApiError } from "@/lib/apiError";
import { at, routeThrough } from "../../../../test/gridRoutes";
import { assertNear, settle, startTrip, type TripOptions } from "./testPhone";

const ROUTE = "0,0 0,3000 1000,3000";
const FROM_ASIDE = "100,322 100,3000 1000,3000";

/** 280 m along the route, about to jump 100 m east of it. */
async function underWay(options?: TripOptions) {
  const phone = await startTrip(ROUTE, options);
  phone.answerWith(FROM_ASIDE);
  await phone.go("0,0 0,280");
  return phone;
}

test("scenario 7: one or two fixes 100 m aside cause no reroute", async () => {
  const phone = await underWay();
  for (const path of ["100,280 100,294", "0,294 0,308", "100,308 100,336", "0,336 0,400"]) {
    await phone.go(path);
    assert.equal(phone.progress().onRoute, true);
  }
  assert.equal(phone.requests.length, 0);
});

test("two stray fixes that land further along the route cause no reroute either", async () => {
  const phone = await underWay();
  await phone.go("0,400 0,428");
  await phone.go("0,308 0,364");
  assertNear(phone.progress().alongMeters, 364, 2);
  assert.equal(phone.requests.length, 0);
});

test("scenario 8: three fixes 100 m aside make one request, on the third", async () => {
  const phone = await underWay();
  await phone.go("100,280 100,308");
  assert.equal(phone.requests.length, 0);
  await phone.go("100,308 100,322");
  assertNear(metersBetween(phone.requests[0].origin, at([100, 322])), 0, 1);
  await phone.go("100,322 100,1000");
  assert.equal(phone.requests.length, 1);
  assert.equal(phone.timesSaid(/^Rerouting$/), 1);
  assertNear(phone.progress().alongMeters, 678, 2);
});

test('Rerouting: deviating 100 m for 3 fixes brings a new route and "Rerouting" once', async () => {
  const phone = await underWay();
  await phone.go("100,280 100,322");
  assert.equal(phone.state().trip?.route.geometry, routeThrough(FROM_ASIDE).geometry);
  assert.equal(phone.progress().onRoute, true);
  assert.equal(phone.state().notice, null);
  await phone.go(FROM_ASIDE);
  assert.equal(phone.timesSaid(/^Rerouting$/), 1);
  assert.equal(phone.record().state, "arrived");
  assert.equal(phone.record().plannedMeters, 4000);
});

test("the limit is 50 m driving or cycling and 30 m walking", async () => {
  const limits = { drive: 50, cycle: 50, walk: 30 } as const;
  for (const mode of ["drive", "cycle", "walk"] as const) {
    const phone = await startTrip(ROUTE, { mode });
    const [inside, outside] = [limits[mode] - 1, limits[mode] + 1];
    await phone.go(`${inside},0 ${inside},40`, { mps: 2 });
    assert.equal(phone.requests.length, 0);
    await phone.go(`${outside},40 ${outside},46`, { mps: 2 });
    assert.equal(phone.requests.length, 1);
  }
});

test("scenario 9: with good and poor fixes alternating, the third good one reroutes", async () => {
  for (const poorEast of [100, 0]) {
    const phone = await underWay();
    const counts = [];
    for (const [index, accuracyMeters] of [39, 40, 39, 120, 39].entries()) {
      await phone.fix([index % 2 ? poorEast : 100, 294 + index * 14], { accuracyMeters });
      counts.push(phone.requests.length);
    }
    assert.deepEqual(counts, [0, 0, 0, 0, 1]);
  }
});

test("scenario 10: driving back along the route reroutes soon after 50 m", async () => {
  for (const device of [{}, { speedMps: 0, heading: 0 }]) {
    const phone = await startTrip(ROUTE);
    await phone.go("0,0 0,500", { ...device, mps: 5 });
    await phone.go("0,500 0,450", { ...device, mps: 5 });
    assert.equal(phone.requests.length, 0);
    await phone.go("0,450 0,420", { ...device, mps: 5 });
    assert.equal(phone.requests.length, 1);
  }
});

test("scenario 11: after missing a turn heading south, the new route starts south", async () => {
  for (const device of [{}, { speedMps: 0, heading: 0 }, { speedMps: null, heading: null }]) {
    const phone = await startTrip("0,0 0,-500 300,-500 300,-2000");
    phone.answerWith("0,-580 0,-2000 300,-2000");
    await phone.go("0,0 0,-490", device);
    const saidBefore = phone.spoken.length;
    await phone.go("0,-490 0,-630", device);
    assertNear(phone.requests[0].origin.heading!, 180, 1);
    assertNear(phone.progress().heading!, 180, 1);
    assert.deepEqual(phone.spoken.slice(saidBefore), ["Rerouting"]);
  }
});

test("scenario 12: a minute in a car park 80 m from the road is announced once at most", async () => {
  for (const north of [0, 280]) {
    const phone = await startTrip(ROUTE);
    phone.answerWith(`0,${north} 0,3000 1000,3000`);
    if (north > 0) await phone.go(`0,0 0,${north}`);
    await phone.stand([80, north], 60, { jitter: 3 });
    assert.deepEqual(phone.spoken.slice(1), ["Rerouting"]);
    assert.equal(phone.requests.length, 1);
    assert.equal(phone.progress().onRoute, false);

    await phone.go(`80,${north} 0,${north} 0,600`, { mps: 5 });
    assert.equal(phone.progress().onRoute, true);
    assert.equal(phone.requests.length, 1);
  }
});

test("someone still off the new route is asked for again after 50 m, without a word", async () => {
  const phone = await startTrip(ROUTE);
  phone.answerWith(ROUTE);
  await phone.stand([80, 0], 15);
  assert.equal(phone.requests[0].origin.heading, undefined);
  await phone.go("80,0 128,0", { mps: 4 });
  assert.equal(phone.requests.length, 1);
  await phone.go("128,0 132,0", { mps: 4 });
  assert.equal(phone.requests.length, 2);
  assert.equal(phone.timesSaid(/Rerouting/), 1);
});

test("scenario 13: a slow reply causes no second request, and finds the user further on", async () => {
  const phone = await underWay();
  const answer = phone.holdAnswers();
  await phone.go("100,280 100,476");
  assert.equal(phone.requests.length, 1);
  assert.equal(phone.state().notice, "rerouting");
  await answer(FROM_ASIDE);
  assertNear(phone.progress().alongMeters, 154, 2);
});

test("scenario 13: a reply that comes after End, or into the next trip, changes nothing", async () => {
  for (const startsAnother of [false, true]) {
    const phone = await underWay();
    const answer = phone.holdAnswers();
    await phone.go("100,280 100,322");
    phone.guidance.end();
    if (startsAnother) await phone.start("100,322 900,322");
    await settle();
    const before = [phone.state(), phone.spoken.length, phone.services.storage.writes.length];
    await answer(FROM_ASIDE);
    assert.deepEqual(
      [phone.state(), phone.spoken.length, phone.services.storage.writes.length],
      before,
    );
  }
});

test("a reply that comes after the user has rejoined is dropped", async () => {
  const phone = await underWay();
  const { trip } = phone.state();
  const answer = phone.holdAnswers();
  await phone.go("100,280 100,322");
  await phone.go("0,322 0,364");
  await answer(FROM_ASIDE);
  assert.equal(phone.state().trip, trip);
  assert.equal(phone.state().notice, null);
});

test("scenario 14: once the route is swapped, nothing more of the old one is spoken", async () => {
  const phone = await startTrip(
    routeThrough("0,0 0,480 900,480", {
      steps: { 1: { instruction: "Turn right onto Old Road" } },
    }),
  );
  phone.services.speech.outcome = () => new Promise(() => {});
  phone.answerWith("-100,322 -100,900 900,900 900,480");
  await phone.go("0,0 0,280");
  assert.equal(phone.spoken.at(-1), "In 200 metres, turn right onto Old Road");
  const saidBefore = phone.spoken.length;
  await phone.go("-100,280 -100,600");
  assert.deepEqual(phone.spoken.slice(saidBefore), [
    "Rerouting",
    "In 550 metres, turn right onto Street 1",
  ]);
});

test("scenario 14: a swap that is not announced still stops the sentence under way", async () => {
  const phone = await underWay();
  phone.answerWith("100,322 100,900 1000,900 1000,3000");
  await phone.go("100,280 100,322");
  phone.services.speech.outcome = () => new Promise(() => {});
  await phone.go("100,322 100,420");
  assert.deepEqual([phone.state().speaking, phone.services.speech.stops], [true, 0]);
  phone.answerWith("200,462 200,3000 1000,3000");
  await phone.go("200,420 200,462");
  assert.deepEqual([phone.state().speaking, phone.services.speech.stops], [false, 1]);
});

test("scenario 29: with timers and the clock frozen, prompts and reroutes still happen", async () => {
  const phone = await startTrip("0,0 0,1000 1000,1000");
  const startMs = phone.services.clock.nowMs();
  phone.holdAnswers();
  phone.services.speech.outcome = () => new Promise(() => {});
  for (let second = 1; second <= 40; second++) {
    const signal = { seconds: 0, timeMs: startMs + second * 1000 };
    await phone.fix([second > 20 ? 100 : 0, second * 14], signal);
  }
  assert.deepEqual(phone.spoken.slice(1), ["In 800 metres, turn right onto Street 1", "Rerouting"]);
  assert.equal(phone.requests.length, 2, "the hung request expired");
  assert.equal(phone.services.speech.stops, 1, "the hung utterance expired");
});

test("scenario 32: a reroute keeps the mode and the avoid flags, as they are now", async () => {
  const phone = await underWay({
    mode: "cycle",
    pin: [1010, 3020],
    settings: { avoidTolls: true },
  });
  phone.stores.settings.getState().change({ avoidHighways: true, units: "mi" });
  await phone.go("100,280 100,322");
  const { origin, ...rest } = routeRequestSchema.parse(phone.requests[0]);
  assert.deepEqual(rest, {
    destination: at([1010, 3020]),
    mode: "cycle",
    avoidTolls: true,
    avoidHighways: true,
    units: "mi",
    alternatives: false,
  });
});

test("a network failure keeps the route, shows the banner and retries every 10 s", async () => {
  const phone = await underWay();
  const { trip } = phone.state();
  phone.services.api.answerRoutes = () => Promise.reject(new ApiError("unreachable"));
  await phone.stand([100, 322], 32);
  assert.equal(phone.requests.length, 3);
  assert.equal(phone.state().trip, trip);
  assert.equal(phone.state().notice, "offline");

  phone.answerWith(FROM_ASIDE);
  await phone.stand([100, 322], 1);
  assert.notEqual(phone.state().trip, trip);
  assert.equal(phone.state().notice, null);
  assert.equal(phone.timesSaid(/Rerouting/), 1);
});

test("rerouting resumes as soon as the network is back, with no new fix", async () => {
  const phone = await underWay({ offline: true });
  await phone.stand([100, 322], 30);
  assert.equal(phone.timesSaid(/Rerouting/), 0);
  phone.setOnline(true);
  await settle();
  assert.equal(phone.progress().onRoute, true);
  assert.equal(phone.timesSaid(/Rerouting/), 1);
});

test('"no route from here" has its own banner, and is not asked again from the same place', async () => {
  const phone = await underWay();
  phone.services.api.answerRoutes = () => Promise.reject(new ApiError("no_route"));
  await phone.stand([100, 322], 40);
  assert.equal(phone.state().notice, "no-route");
  assert.equal(phone.requests.length, 1);
});

test("leaving again is a new episode only after 15 s back on a route", async () => {
  for (const [seconds, announcements] of [
    [8, 1],
    [16, 2],
  ]) {
    const phone = await underWay();
    const north = 322 + seconds * 14;
    await phone.go(`100,280 100,${north}`);
    await phone.go(`200,${north} 200,${north + 42}`);
    assert.equal(phone.requests.length, 2);
    assert.equal(phone.timesSaid(/Rerouting/), announcements);
  }
});

test("a part of the route far beyond reach is a departure, taken only if no route comes", async () => {
  const phone = await startTrip("0,0 0,2000 12,2000 12,-1000");
  let refuse = () => {};
  phone.services.api.answerRoutes = () =>
    new Promise((_, reject) => (refuse = () => reject(new ApiError("unreachable"))));
  await phone.go("0,0 0,500 12,500 12,400");
  assert.equal(phone.requests.length, 1);
  assert.equal(phone.progress().onRoute, false);
  refuse();
  await settle();
  await phone.go("12,400 12,386");
  assertNear(phone.progress().remainingMeters, 1386, 2);
  assertNear(phone.progress().drivenMeters, 626, 30);
});

test("crossing the route or driving against it is no rejoin", async () => {
  const phone = await underWay({ offline: true });
  await phone.go("100,280 100,1000");
  const each = () => assert.equal(phone.progress().onRoute, false);
  await phone.go("100,1000 -100,1000 -100,1200 0,1200 0,800", { mps: 6, each });
});

test("a ferry may stray from its line, and the road after it is watched again", async () => {
  const route = routeThrough("0,0 0,300 3000,300 3000,2000", {
    steps: { 1: { maneuver: "ferry" } },
  });
  const phone = await startTrip(route);
  await phone.go("0,0 0,300 0,500 1500,1200 2800,500 3000,300 3000,600", { mps: 8 });
  assert.equal(phone.requests.length, 0);
  assertNear(phone.progress().alongMeters, 3600, 5);
  await phone.go("3000,600 3100,600");
  assert.equal(phone.requests.length, 1);
});
