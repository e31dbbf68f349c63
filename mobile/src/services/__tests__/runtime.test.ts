import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setImmediate as settled } from "node:timers/promises";
import { createFakeServices, fakeClock, fakeStorage, SUBSCRIBED } from "../../../test/fakeServices";
import { createRuntime } from "../runtime";

const DAY_MS = 86_400_000;
const EXPIRY_MS = Date.parse(SUBSCRIBED.expiresAt);
const LAPSED = { ...SUBSCRIBED, active: false };
const refuse = () => Promise.reject(new Error("No store"));

async function launch(services = createFakeServices()) {
  const runtime = createRuntime(services);
  await runtime.started;
  await settled();
  return { ...runtime, services, entitled: () => runtime.stores.device.getState().entitled };
}

/** The services of a subscriber's phone, switched on again at another time. */
async function later(nowMs) {
  const { storage } = (await launch()).services;
  return createFakeServices({ storage, clock: fakeClock(nowMs) });
}

describe("access", () => {
  for (const [days, entitled] of [
    [-1, true],
    [3, true],
    [3.001, false],
  ]) {
    it(`is ${entitled} ${days} days after expiry with the store out of reach`, async () => {
      const services = await later(EXPIRY_MS + days * DAY_MS);
      services.billing.getEntitlement = refuse;
      assert.equal((await launch(services)).entitled(), entitled);
    });
  }

  it("has no grace, even for a moment, when the store says that it has lapsed", async () => {
    const services = await later(EXPIRY_MS + DAY_MS);
    services.billing.entitlement = LAPSED;
    const { stores, started } = createRuntime(services);
    const seen = new Set();
    stores.device.subscribe(({ entitled }) => seen.add(entitled));
    await started;
    assert.deepEqual([...seen], [false]);
  });

  it("starts on the grace period when the store never answers", async (t) => {
    const services = await later(EXPIRY_MS + DAY_MS);
    services.billing.getEntitlement = () => new Promise(() => {});
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const launching = launch(services);
    await settled();
    t.mock.timers.tick(5000);
    assert.equal((await launching).entitled(), true);
  });

  it("never opens on the paywall after a renewal, when a second check starts at launch", async () => {
    const services = await later(EXPIRY_MS + DAY_MS);
    const answers = [];
    services.billing.getEntitlement = () => new Promise((resolve) => answers.push(resolve));
    const launching = launch(services);
    await settled();
    services.lifecycle.foreground();
    answers[0]({ ...SUBSCRIBED, expiresAt: "2029-01-04T09:00:00.000Z" });
    assert.equal((await launching).entitled(), true);
  });

  it("lapses only once the trip is over, and then at once", async () => {
    const app = await launch();
    app.stores.guidance.setState({ trip: { id: "under way" } });
    app.services.billing.entitlement = LAPSED;
    await app.subscription.refresh();
    assert.equal(app.entitled(), true);
    app.stores.guidance.setState({ trip: null });
    assert.equal(app.entitled(), false);
  });

  it("is not undone by a check that began before the purchase", async () => {
    const app = await launch();
    let answer;
    app.services.billing.getEntitlement = () => new Promise((resolve) => (answer = resolve));
    const check = app.subscription.refresh();
    assert.equal(await app.subscription.purchase("monthly"), "subscribed");
    answer(LAPSED);
    await check;
    assert.equal(app.entitled(), true);
  });

  it("tells a cancellation, a failure and nothing to restore apart", async () => {
    const services = createFakeServices();
    services.billing.entitlement = LAPSED;
    const { subscription, entitled } = await launch(services);
    services.billing.purchase = async () => ({ cancelled: true });
    assert.equal(await subscription.purchase("yearly"), "cancelled");
    services.billing.purchase = refuse;
    assert.equal(await subscription.purchase("yearly"), "failed");
    assert.equal(await subscription.restore(), "nothing");
    assert.equal(entitled(), false);
  });
});

describe("crash reports", () => {
  it("stop at the opt-out, and never start again after a restart", async () => {
    const { services, stores } = await launch();
    assert.equal(services.crashReports.enabled, true);
    stores.settings.getState().change({ analyticsOn: false });
    assert.equal(services.crashReports.enabled, false);
    await settled();

    const next = createFakeServices({ storage: services.storage });
    const calls = [];
    next.crashReports.setEnabled = (enabled) => calls.push(enabled);
    await launch(next);
    assert.deepEqual(calls, [false]);
  });

  it("stay off for good when the settings could not be read", async () => {
    const storage = fakeStorage(new Map([["elseway.settings", "{"]]));
    for (let run = 0; run < 2; run++) {
      const { services } = await launch(createFakeServices({ storage }));
      assert.equal(services.crashReports.enabled, false);
    }
  });
});

describe("position and region", () => {
  const fix = { lat: 51.5, lng: -3, timeMs: 1, accuracyMeters: 5, speedMps: 0, heading: 90 };

  it("drops the fix when access is revoked, and keeps where the map was", async () => {
    const { services, stores } = await launch();
    services.location.emit(fix);
    services.location.changeAccess({ permission: "denied" });
    await settled();
    assert.equal(stores.device.getState().fix, null);
    assert.deepEqual(stores.region.getState().lastPosition, { lat: 51.5, lng: -3 });
  });

  it("asks for the region again after a failure", async () => {
    const { services, stores } = await launch();
    services.api.tileJson = async () => ({ name: "Newport" });
    services.clock.tick(10_000);
    await settled();
    assert.equal(stores.region.getState().tiles.name, "Newport");
  });

  it("asks for routes with the settings, a heading only when moving, and no place name", async () => {
    const { services, stores, directions } = await launch();
    services.api.answerRoutes = async () => [];
    stores.settings.getState().change({ avoidTolls: true, units: "mi" });
    const to = { lat: 51.6, lng: -3.1, name: "Clinic" };
    await directions.find(fix, to, "drive");
    await directions.find({ ...fix, speedMps: 9 }, to, "drive");
    const [still, moving] = services.api.routeRequests;
    assert.equal(still.origin.heading, undefined);
    assert.deepEqual(moving, {
      origin: { lat: 51.5, lng: -3, heading: 90 },
      destination: { lat: 51.6, lng: -3.1 },
      mode: "drive",
      avoidTolls: true,
      avoidHighways: false,
      units: "mi",
    });
  });
});
