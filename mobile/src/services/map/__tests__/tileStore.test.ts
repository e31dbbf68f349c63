import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { corridorOf } from "@/lib/map/corridor";
import { routeBy, TILES } from "../../../../test/mapFixtures";
import { createTileStore, MAX_SEEN_TILES, RETRY_MS } from "../browser/tileStore";

const NORTH = routeBy("north", [0, 2000]);
const EAST = routeBy("east", [90, 2000]);
const FAR_TILE = "https://api.test/tiles/16/1/1.mvt?v=one";
const urlsOf = (route, tiles = TILES) => corridorOf(route, tiles, 0).tileUrls;
const text = (tile: ArrayBuffer) => Buffer.from(tile).toString();

async function settle() {
  for (let turn = 0; turn < 20; turn++) await setImmediate();
}

/** A browser whose Cache Storage outlives the page. Each tile's bytes are its address. */
function fakeBrowser() {
  const caches = { "elseway-route-tiles": new Map(), "elseway-seen-tiles": new Map() };
  const browser = {
    online: true,
    asked: [] as string[],
    answer: async (url: string) => new Response(url),
    kept: () => [...caches["elseway-route-tiles"].keys()].sort(),
    seen: caches["elseway-seen-tiles"],
    openCache: async (name) => ({
      match: async (url) => caches[name].get(url)?.clone(),
      put: async (url, response) => void caches[name].set(url, response),
      keys: async () => [...caches[name].keys()].map((url) => ({ url })),
      delete: async ({ url }) => caches[name].delete(url),
    }),
    openPage: () =>
      createTileStore({
        isOnline: () => browser.online,
        openCache: (name) => browser.openCache(name),
        fetch(url) {
          browser.asked.push(url);
          return browser.answer(url);
        },
      }),
  };
  return browser;
}

test("a route's tiles and those already seen load offline after a cold start", async () => {
  const browser = fakeBrowser();
  await browser.openPage().keepRouteTiles(NORTH, TILES);
  await browser.openPage().load(FAR_TILE);
  browser.online = false;
  const store = browser.openPage();
  for (const url of [...urlsOf(NORTH), FAR_TILE]) assert.equal(text(await store.load(url)), url);
  await assert.rejects(store.load(FAR_TILE.replace("v=one", "v=two")));
  assert.deepEqual(browser.asked, [...urlsOf(NORTH), FAR_TILE]);
});

test("a reroute fetches only what is new, and a new version or the trip's end clears the rest", async () => {
  const browser = fakeBrowser();
  const store = browser.openPage();
  await store.keepRouteTiles(NORTH, TILES);
  await store.keepRouteTiles(EAST, TILES);
  assert.deepEqual(browser.kept(), urlsOf(EAST).sort());
  assert.equal(new Set(browser.asked).size, browser.asked.length);

  const newer = { ...TILES, tiles: [TILES.tiles[0].replace("v=one", "v=two")] };
  await store.keepRouteTiles(EAST, newer);
  assert.deepEqual(browser.kept(), urlsOf(EAST, newer).sort());
  await store.releaseRouteTiles();
  assert.deepEqual(browser.kept(), []);
});

test("two tiles are fetched at a time, and none is kept that arrives after the trip", async () => {
  const browser = fakeBrowser();
  const replies: (() => void)[] = [];
  browser.answer = (url) =>
    new Promise((resolve) => replies.push(() => resolve(new Response(url))));
  const store = browser.openPage();
  const keeping = store.keepRouteTiles(NORTH, TILES);
  await settle();
  await store.releaseRouteTiles();
  replies.forEach((reply) => reply());
  await keeping;
  assert.deepEqual([browser.asked.length, browser.kept()], [2, []]);
});

test("the corridor waits for visible tiles, and carries on after a refusal", async (context) => {
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const browser = fakeBrowser();
  let reply;
  browser.answer = () => new Promise((resolve) => (reply = resolve));
  const store = browser.openPage();
  const visible = store.load(FAR_TILE);
  const keeping = store.keepRouteTiles(NORTH, TILES);
  await settle();
  assert.deepEqual(browser.asked, [FAR_TILE]);

  reply(new Response(""));
  await visible;
  browser.answer = async () => new Response("Busy", { status: 503 });
  context.mock.timers.tick(RETRY_MS);
  await settle();
  assert.deepEqual([browser.asked.length, browser.kept()], [3, []]);

  browser.answer = async (url) => new Response(url);
  context.mock.timers.tick(RETRY_MS);
  await keeping;
  assert.deepEqual(browser.kept(), urlsOf(NORTH).sort());
});

test("the tiles seen while browsing are capped, oldest out first", async () => {
  const browser = fakeBrowser();
  const store = browser.openPage();
  for (let index = 0; index < 640; index++) await store.load(`${FAR_TILE}${index}`);
  await settle();
  assert.ok(browser.seen.size <= MAX_SEEN_TILES);
  assert.deepEqual(
    [0, 639].map((index) => browser.seen.has(`${FAR_TILE}${index}`)),
    [false, true],
  );
});

test("a browser that refuses storage still draws tiles", async () => {
  const browser = fakeBrowser();
  browser.openCache = () => Promise.reject(new Error("Denied"));
  const store = browser.openPage();
  await store.keepRouteTiles(NORTH, TILES);
  assert.equal(text(await store.load(FAR_TILE)), FAR_TILE);
});
