import assert from "node:assert/strict";
import { test } from "node:test";
import { routeRequestSchema, TRAVEL_MODES, type RouteOption } from "@elseway/shared";
import fc from "fast-check";
import { ApiError } from "@/lib/apiError";
import type { Trip } from "@/lib/records";
import { START_MS } from "../../../../test/fakeServices";
import { routeThrough, type Spot } from "../../../../test/gridRoutes";
import { relaunch, settle, startTrip, type Phone } from "./testPhone";

const ROUTE = "0,0 0,700 300,700 300,1200";
const END: Spot = [300, 1200];

const kind = <Name extends string>(name: Name) => fc.constant(name);
const metres = fc.integer({ min: -250, max: 250 });
const oddNumber = fc.oneof(fc.double(), fc.integer({ min: -1, max: 400 }));
const oddFields = {
  lat: oddNumber,
  timeMs: fc.constantFrom(NaN, Infinity, START_MS),
  accuracyMeters: oddNumber,
  speedMps: fc.option(oddNumber),
  heading: fc.option(oddNumber),
};

const happening = fc.oneof(
  { weight: 4, arbitrary: fc.record({ kind: kind("move"), by: fc.tuple(metres, metres) }) },
  fc.record({ kind: kind("finish") }),
  fc.record({ kind: kind("stand"), seconds: fc.integer({ min: 1, max: 25 }) }),
  fc.record({ kind: kind("odd fix"), fields: fc.record(oddFields, { requiredKeys: [] }) }),
  fc.record({ kind: kind("silence"), seconds: fc.integer({ min: 1, max: 900 }) }),
  fc.record({ kind: kind("network"), online: fc.boolean() }),
  {
    weight: 3,
    arbitrary: fc.record({
      kind: kind("reply"),
      with: fc.constantFrom("route", "unreachable", "no_route"),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ kind: kind("restart"), seconds: fc.constantFrom(0, 3, 600) }),
  },
  fc.record({ kind: kind("end") }),
  fc.record({ kind: kind("start") }),
);
type Happening = typeof happening extends fc.Arbitrary<infer Value> ? Value : never;

/** One phone's life across restarts, with a record of every request that it made. */
class Life {
  here: Spot = [0, 0];
  requests: { tripId: string; atMs: number }[] = [];
  waiting: { resolve(routes: RouteOption[]): void; reject(error: Error): void }[] = [];

  constructor(public phone: Phone) {
    this.watch();
  }

  watch() {
    const { services, state } = this.phone;
    this.waiting = [];
    services.api.answerRoutes = (request) => {
      routeRequestSchema.parse(request);
      this.requests.push({ tripId: state().trip!.id, atMs: services.clock.nowMs() });
      return new Promise((resolve, reject) => this.waiting.push({ resolve, reject }));
    };
  }

  goTo(spot: Spot) {
    const from = this.here;
    this.here = spot;
    return this.phone.go([from, spot], { mps: 25, jitter: 3 });
  }

  async undergo(event: Happening) {
    const { phone, here } = this;
    switch (event.kind) {
      case "move":
        return this.goTo([here[0] + event.by[0], here[1] + event.by[1]]);
      case "finish":
        return this.goTo(END);
      case "stand":
        return phone.stand(here, event.seconds, { jitter: 3 });
      case "odd fix":
        return phone.fix(here, event.fields);
      case "silence":
        return phone.services.clock.tick(event.seconds * 1000);
      case "network":
        return phone.setOnline(event.online);
      case "reply":
        return event.with === "route"
          ? this.waiting.pop()?.resolve([routeThrough([here, END])])
          : this.waiting.pop()?.reject(new ApiError(event.with));
      case "restart":
        this.phone = await relaunch(phone, event.seconds);
        this.watch();
        return this.phone.guidance.restore();
      case "end":
        return phone.guidance.end();
      case "start":
        this.here = [0, 0];
        return phone.start(ROUTE);
    }
  }
}

function assertSound({ phone, requests }: Life, closed: Map<string, Trip>) {
  const { trips, wallet } = phone.stores.trips.getState();
  assert.equal(
    wallet.balance,
    trips.reduce((sum, trip) => sum + trip.mileageEarned, 0),
  );
  for (const trip of trips) {
    if (closed.has(trip.id)) assert.deepEqual(trip, closed.get(trip.id));
    else if (trip.state !== "active") closed.set(trip.id, trip);
  }

  const { trip, progress } = phone.state();
  const activeIds = trips.filter(({ state }) => state === "active").map(({ id }) => id);
  assert.deepEqual(activeIds, trip ? [trip.id] : []);
  assert.equal(phone.services.wakeLock.held, trip !== null);
  assert.equal(phone.services.location.tripMode, trip?.mode ?? null);
  assert.equal(phone.stores.device.getState().storageProblem, null);
  for (const [name, value] of Object.entries(progress ?? {})) {
    if (typeof value === "number") assert.ok(value >= 0 && value < Infinity, `${name} is ${value}`);
  }

  requests.slice(1).forEach(({ tripId, atMs }, index) => {
    const gapMs = atMs - requests[index].atMs;
    assert.ok(tripId !== requests[index].tripId || gapMs >= 10_000, `requests ${gapMs} ms apart`);
  });
}

test("no order of fixes, failures and restarts throws, credits twice or asks within 10 s", async () => {
  const seen = { requests: 0, credits: 0 };
  const lives = fc.asyncProperty(
    fc.constantFrom(...TRAVEL_MODES),
    fc.array(happening, { maxLength: 40, size: "max" }),
    async (mode, events) => {
      const life = new Life(await startTrip(ROUTE, { mode }));
      const closed = new Map<string, Trip>();
      for (const event of events) {
        await life.undergo(event);
        await settle();
        assertSound(life, closed);
      }
      seen.requests += life.requests.length;
      seen.credits += life.phone.balance() > 0 ? 1 : 0;
    },
  );
  await fc.assert(lives, { seed: 7, numRuns: 200 });
  assert.ok(seen.requests > 200 && seen.credits > 20, JSON.stringify(seen));
});
