import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { setImmediate as written } from "node:timers/promises";
import { fakeClock, fakeId, fakeStorage } from "../../../test/fakeServices";
import { aPastTrip, aPlace, aTrip } from "../../../test/records";
import { createStores } from "../stores";

async function open(storage = fakeStorage()) {
  await written();
  const clock = fakeClock();
  const stores = createStores({ storage, clock, newId: fakeId });
  await stores.loaded;
  return {
    clock,
    storage,
    stores,
    trips: stores.trips.getState,
    places: stores.places.getState,
    problem: () => stores.device.getState().storageProblem,
  };
}

const ARRIVED = { arrived: true, drivenMeters: 12_400, endedAtMs: 0 };

describe("the wallet", () => {
  it("takes a trip's state and credit in one write, once", async () => {
    const { trips, storage } = await open();
    const trip = aTrip();
    trips().begin(trip);
    await written();
    storage.writes.length = 0;
    trips().finish(trip.id, ARRIVED);
    const reopened = await open(storage);
    reopened.trips().finish(trip.id, ARRIVED);
    await written();
    assert.equal(storage.writes.length, 1);
    assert.equal(reopened.trips().trips[0].state, "arrived");
    assert.deepEqual(reopened.trips().wallet, { balance: 12, lifetimeEarned: 12 });
  });

  it("pays for an icon once, and only when it can", async () => {
    const { trips, stores } = await open();
    stores.trips.setState({ wallet: { balance: 40, lifetimeEarned: 40 } });
    const bought = [
      { id: "a", cost: 41 },
      { id: "b", cost: 20 },
      { id: "b", cost: 20 },
      { id: "c", cost: 20 },
    ].map(trips().unlockIcon);
    assert.deepEqual(bought, [false, true, false, true]);
    assert.deepEqual(trips().wallet, { balance: 0, lifetimeEarned: 40 });
  });
});

describe("places", () => {
  it("has one Home, one Work and no duplicate favourite", async () => {
    const { places } = await open();
    const [old, flat] = [aPlace(), aPlace()];
    places().save(old, "home", "Home");
    for (const kind of ["home", "work", "favourite", "favourite"]) places().save(flat, kind, kind);
    assert.deepEqual(
      places().saved.map(({ kind }) => kind),
      ["home", "work", "favourite"],
    );
    assert.deepEqual(places().places, [flat]);
  });

  it("moves a repeated search to the top", async () => {
    const { places } = await open();
    const library = aPlace();
    places().recordSearch("Library", null);
    places().recordSearch("library", library);
    places().recordSearch("pharmacy", null);
    places().recordSearch("central", library);
    assert.deepEqual(
      places().searches.map(({ query }) => query),
      ["pharmacy", "central"],
    );
  });

  it("clearing history keeps mileage and saved places, and drops the other places", async () => {
    const { places, trips } = await open();
    const [saved, searched, visited] = [aPlace(), aPlace(), aPlace()];
    const trip = aTrip({ destPlaceId: visited.id });
    trips().begin(trip);
    places().remember(visited);
    trips().finish(trip.id, ARRIVED);
    places().save(saved, "favourite", "Library");
    places().recordSearch("library", searched);

    places().forgetSearches(() => true);
    assert.deepEqual(places().places, [visited, saved]);
    trips().forget(() => true);
    places().forgetSearches(() => true);
    assert.deepEqual(places().places, [saved]);
    assert.equal(trips().wallet.balance, 12);
  });
});

describe("storage", () => {
  const manyTrips = (count) => Array.from({ length: count }, () => aPastTrip());

  it("keeps 5,000 trips in small values, and a new trip rewrites none of them", async () => {
    const { stores, storage } = await open();
    const history = manyTrips(5000);
    stores.trips.setState({ trips: history });
    const reopened = await open(storage);
    assert.deepEqual(reopened.trips().trips, history);
    assert.ok(Math.max(...storage.writes.map(({ length }) => length)) < 100_000);

    storage.writes.length = 0;
    reopened.trips().begin(aTrip());
    await written();
    assert.deepEqual(
      storage.writes.map(({ key }) => key),
      ["elseway.trips"],
    );

    reopened.trips().forget(() => true);
    await written();
    assert.deepEqual([...storage.items.keys()], ["elseway.trips"]);
  });

  it("is whole, and says so, whichever write of a save fails", async () => {
    for (let failAt = 0; failAt < 4; failAt++) {
      const { stores, storage, trips, problem } = await open();
      const history = manyTrips(650);
      stores.trips.setState({ trips: history });
      await written();
      const { setItem } = storage;
      let count = 0;
      storage.setItem = (...args) =>
        count++ < failAt ? setItem(...args) : Promise.reject(new Error("Disk full"));
      trips().forget(({ id }) => id === history[0].id);
      assert.deepEqual((await open(storage)).trips().trips, history);
      assert.equal(problem(), "unwritable");
    }
  });

  it("is whole when a write lands although it reports failure", async () => {
    const { stores, storage, trips } = await open();
    const history = manyTrips(650);
    stores.trips.setState({ trips: history });
    await written();
    const { setItem } = storage;
    storage.setItem = async (key, value) => {
      await setItem(key, value);
      if (key === "elseway.trips") throw new Error("Could not write the manifest");
    };
    trips().forget(({ id }) => id === history[0].id);
    assert.deepEqual((await open(storage)).trips().trips, history.slice(1));

    storage.setItem = setItem;
    trips().forget(() => true);
    await written();
    assert.deepEqual([...storage.items.keys()], ["elseway.trips"]);
  });

  it("saves a failed change by itself once there is room, and never over a newer one", async () => {
    const { storage, clock, places } = await open();
    const { setItem } = storage;
    const saveOnFullDisk = async (label) => {
      storage.setItem = () => Promise.reject(new Error("Disk full"));
      places().save(aPlace(), "home", label);
      await written();
      clock.tick(10_000);
      await written();
      storage.setItem = setItem;
    };
    const labelAfterRetry = async () => {
      clock.tick(10_000);
      return (await open(storage)).places().saved[0].label;
    };
    await saveOnFullDisk("Flat");
    assert.equal(await labelAfterRetry(), "Flat");
    await saveOnFullDisk("Boat");
    places().save(aPlace(), "home", "House");
    await written();
    assert.equal(await labelAfterRetry(), "House");
  });

  for (const [name, text] of Object.entries({
    "cut short": '{"version":1,"state":{"trips":[',
    "from a later version": '{"version":99,"state":{},"pages":{}}',
    "of the wrong shape": '{"version":1,"state":{"wallet":"rich"},"pages":{}}',
    "missing a page": '{"version":1,"state":{},"pages":{"trips":["gone"]}}',
  })) {
    it(`keeps a value ${name}`, async () => {
      const { storage, trips, problem } = await open(
        fakeStorage(new Map([["elseway.trips", text]])),
      );
      trips().begin(aTrip());
      await written();
      assert.equal(problem(), "unreadable");
      assert.ok([...storage.items.values()].includes(text));
    });
  }

  it("writes nothing over a value that it could not fetch", async () => {
    const storage = fakeStorage();
    storage.getItem = () => Promise.reject(new Error("Locked"));
    const { trips, problem } = await open(storage);
    trips().begin(aTrip());
    await written();
    assert.equal(problem(), "unavailable");
    assert.deepEqual(storage.writes, []);
  });
});
