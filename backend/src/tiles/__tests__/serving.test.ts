import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { shortStreetLabel } from "../streetLabel";
import { createTileStore } from "../tileStore";

describe("the tile store", () => {
  function setUp(limits = { cacheBytes: 1e6, maxWaiting: 2 }) {
    const jobs = [];
    const make = ({ x }) => new Promise((finish, fail) => jobs.push({ x, finish, fail }));
    const store = createTileStore({ concurrency: 1, make }, limits);
    const get = (x, isWanted = () => true) => store.get({ z: 14, x, y: 1 }, isWanted);
    async function finishJob(bytes = Buffer.from("tile")) {
      await settle();
      jobs.at(-1).finish(bytes);
      await settle();
    }
    return { jobs, get, finishJob, made: () => jobs.map(({ x }) => x) };
  }

  test("makes a tile once for everyone who asks, during and after", async () => {
    const { get, finishJob, made } = setUp();
    const during = [get(1), get(1), get(1), get(1), get(1)];
    await finishJob();
    assert.equal((await Promise.all([...during, get(1)])).join(""), "tile".repeat(6));
    assert.deepEqual(made(), [1]);
  });

  test("under overload refuses new tiles, still serves kept ones, and recovers", async () => {
    const { get, finishJob, made } = setUp();
    await Promise.all([get(0), finishJob()]);
    const waiting = [get(1), get(2), get(3)];
    await assert.rejects(get(4), { code: "unavailable" });
    assert.equal(String(await get(0)), "tile");
    for (const tile of waiting) await Promise.all([tile, finishJob()]);
    await Promise.all([get(4), finishJob()]);
    assert.deepEqual(made(), [0, 1, 2, 3, 4]);
  });

  test("skips a tile only when all of its callers have gone", async () => {
    const { get, finishJob, made } = setUp();
    const gone = () => false;
    const outcomes = Promise.allSettled([get(1), get(2, gone), get(3, gone), get(3)]);
    await finishJob();
    await finishJob();
    assert.equal((await outcomes)[3].status, "fulfilled");
    assert.deepEqual(made(), [1, 3]);
  });

  test("does not remember a failure", async () => {
    const { jobs, get, finishJob } = setUp();
    const first = get(1);
    await settle();
    jobs[0].fail(new Error("database away"));
    await assert.rejects(first, /database away/);
    const [second] = await Promise.all([get(1), finishJob()]);
    assert.equal(String(second), "tile");
  });

  test("forgets the least recently used tile when it is full", async () => {
    const { get, finishJob, made } = setUp({ cacheBytes: 25_000, maxWaiting: 2 });
    for (const x of [1, 2, 1, 3, 1, 2])
      await Promise.all([get(x), finishJob(Buffer.alloc(10_000))]);
    assert.deepEqual(made(), [1, 2, 3, 2]);
  });
});

test("street labels are shortened without losing the part that names the street", () => {
  const labels = {
    "Denman Street": "Denman St",
    "West Georgia Street": "W Georgia St",
    "Pennsylvania Avenue Northwest": "Pennsylvania Ave NW",
    "Court Road": "Court Rd",
    "West Street": "West St",
    "North Parade": "North Parade",
    "The Avenue": "The Avenue",
    "Avenue of the Palms": "Avenue of the Palms",
    Broadway: "Broadway",
    "Avenida da Boavista": "Av. da Boavista",
    "Тверская улица": "Тверская ул.",
    "улица Арбат": "ул. Арбат",
    Hauptstraße: "Hauptstr.",
    "constructor toString": "constructor toString",
  };
  for (const [name, label] of Object.entries(labels)) assert.equal(shortStreetLabel(name), label);
});
