import assert from "node:assert/strict";
import { cp, rename } from "node:fs/promises";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { ERROR_STATUS, errorBodySchema, routeOptionsSchema } from "@elseway/shared";
import fc from "fast-check";
import { createScratch } from "../../test/database";
import { readConfig } from "../config";
import { PLACES_CAPACITY } from "../middleware/limits";
import { startServer } from "../server";
import { malformedRequests } from "./malformed";
import {
  call,
  databaseProxy,
  SEARCH,
  settingsFor,
  spawnApi,
  stallSearches,
  TILE,
  townWith,
  TRIP,
  until,
} from "./testServer";

let scratch;
let region;

before(async () => {
  scratch = await createScratch();
  region = await scratch.load(townWith("Quillfeather Coffee"));
});
after(() => scratch.drop());

async function serve(t, settings) {
  const server = await startServer(
    readConfig(settingsFor(scratch, { LOG_LEVEL: "silent", ...settings })),
  );
  t.after(server.close);
  return server;
}

const statusOf = async (...request) => (await call(...request)).status;

describe("answers", () => {
  it("sends routes compressed, in the region's units, and for no cache to keep", async (t) => {
    const { body, headers } = await call(await serve(t), "/routes", { json: TRIP });
    const [route] = routeOptionsSchema.parse(body);
    assert.deepEqual([route.speedLimits[0].unit, route.steps[0].drivingSide], ["mph", "left"]);
    assert.equal(headers.get("content-encoding"), "gzip");
    assert.equal(headers.get("cache-control"), "no-store");
  });

  it("lets browsers in from the listed origins only", async (t) => {
    const server = await serve(t, { CORS_ORIGINS: "https://app.example/" });
    const requests = [[TILE], [SEARCH], ["/nowhere"], ["/routes", "OPTIONS"]];
    for (const [path, method] of requests) {
      const from = async (Origin) =>
        (await call(server, path, { method, headers: { Origin } })).headers;
      const allowed = await from("https://app.example");
      assert.equal(allowed.get("access-control-allow-origin"), "https://app.example");
      assert.equal(allowed.get("cross-origin-resource-policy"), "cross-origin");
      assert.equal((await from("https://other.example")).get("access-control-allow-origin"), null);
    }
  });

  it("shows the terms with the map credit, and the operator's name as text", async (t) => {
    const server = await serve(t, {
      OPERATOR_NAME: "<Maps> $& Co",
      CONTACT_EMAIL: "help@example.com",
    });
    const { body } = await call(server, "/terms");
    assert.match(body, /OpenStreetMap contributors/);
    assert.ok(body.includes("provided by &lt;Maps&gt; $&amp; Co."));
    assert.ok(body.includes('href="mailto:help@example.com"'));
  });
});

describe("refusals", () => {
  it("names what is wrong", async (t) => {
    const server = await serve(t);
    const cases = [
      ["/routes", { json: { ...TRIP, origin: { lat: 91, lng: 0 } } }, 400, /^origin\.lat: /],
      ["/routes", { json: { ...TRIP, mode: "fly" } }, 400, /^mode: /],
      ["/routes", { method: "POST", body: "{" }, 400, /^body: Not valid JSON/],
      ["/routes", { json: TRIP, headers: { "Content-Type": "text/plain" } }, 400, /Content-Type/],
      ["/routes", { json: { ...TRIP, padding: "x".repeat(5000) } }, 413, /4096 bytes/],
      [
        "/routes",
        { json: { ...TRIP, destination: { lat: 0, lng: 0 } } },
        422,
        /destination is outside/,
      ],
      ["/places/search?q=a", {}, 400, /^q: /],
      [`/places/search?q=${"a".repeat(10_000)}`, {}, 400, /^q: .*200/],
      [`/places/search?q=${"я".repeat(10_000)}`, {}, 400, /^url: /],
      ["/tiles/%/0/0.mvt", {}, 400, /^path: /],
      ["/routes", {}, 404, /no such call/],
    ];
    for (const [path, init, status, message] of cases) {
      const reply = await call(server, path, init);
      assert.equal(reply.status, status);
      assert.match(reply.error.message, message);
    }
  });

  it("never answers a malformed request with a 500", async (t) => {
    const server = await serve(t, { RATE_LIMIT_PER_MINUTE: "1000000", TRUST_PROXY: "1" });
    const paths = Object.keys((await call(server, "/openapi.json")).body.paths);
    const seen = new Set();
    const isAnswered = async ({ path, ...init }) => {
      const { status, body } = await call(server, path, init);
      seen.add(status);
      assert.ok(status < 500, `status ${status}`);
      if (status >= 400) assert.equal(ERROR_STATUS[errorBodySchema.parse(body).error.code], status);
    };
    await fc.assert(fc.asyncProperty(malformedRequests(paths), isAnswered), {
      seed: 11,
      numRuns: 900,
    });
    assert.deepEqual([...seen].sort(), [200, 204, 400, 404, 413, 422]);
  });

  it("limits calls and tiles apart, and ignores a forwarded address that it has no reason to trust", async (t) => {
    const server = await serve(t, { RATE_LIMIT_PER_MINUTE: "1" });
    for (let count = 0; count < 10; count++) assert.equal(await statusOf(server, TILE), 200);
    assert.equal(await statusOf(server, TILE), 429);
    assert.equal(await statusOf(server, SEARCH), 200);

    const refused = await call(server, SEARCH, { headers: { "X-Forwarded-For": "192.0.2.1" } });
    assert.equal(refused.error.code, "rate_limited");
    assert.ok(Number(refused.headers.get("retry-after")) > 0);
  });

  for (const TRUST_PROXY of ["1", "loopback"]) {
    it(`tells clients apart behind a proxy given as "${TRUST_PROXY}"`, async (t) => {
      const server = await serve(t, { RATE_LIMIT_PER_MINUTE: "1", TRUST_PROXY });
      const via = (chain) =>
        call(server, "/tiles.json", {
          headers: {
            "X-Forwarded-For": chain,
            "X-Forwarded-Proto": "https",
            "X-Forwarded-Host": "api.example",
          },
        });
      assert.match((await via("192.0.2.1")).body.tiles[0], /^https:\/\/api\.example\/tiles\//);
      assert.equal((await via("192.0.2.2")).status, 200);
      assert.equal((await via("192.0.2.99, 192.0.2.1")).status, 429);
    });
  }

  it("sheds searches that it has no room for, while routes go on", async (t) => {
    const server = await serve(t);
    const resume = await stallSearches(t, scratch.db);
    const length = PLACES_CAPACITY.running + PLACES_CAPACITY.waiting + 1;
    const searches = Array.from({ length }, () => call(server, SEARCH));

    const first = await Promise.race(searches);
    assert.deepEqual([first.status, first.headers.get("retry-after")], [503, "2"]);
    assert.match(first.error.message, /busy/);
    assert.equal(await statusOf(server, "/routes", { json: TRIP }), 200);

    // Those that got a turn or a place in the queue are not left hanging either.
    assert.ok((await Promise.all(searches)).every(({ status }) => status === 503));
    await resume();
    assert.equal(await statusOf(server, SEARCH), 200);
  });
});

describe("health", () => {
  it("gives 503 while the database is away, keeps routing, and recovers by itself", async (t) => {
    const proxy = await databaseProxy(t, scratch.databaseUrl);
    const server = await serve(t, { DATABASE_URL: proxy.url });
    const statuses = () =>
      Promise.all(["/health", SEARCH, TILE].map((path) => statusOf(server, path)));
    assert.deepEqual((await call(server, "/health")).body, {
      status: "ok",
      region: { name: "Testbury", version: region.version },
    });

    proxy.stop();
    assert.deepEqual(await statuses(), [503, 503, 503]);
    assert.equal(await statusOf(server, "/routes", { json: TRIP }), 200);
    await proxy.start();
    assert.deepEqual(await statuses(), [200, 200, 200]);
  });

  it("fails without the routing graph, and a server will not start", async (t) => {
    const server = await serve(t);
    await rename(region.graphFolder, `${region.graphFolder}.moved`);
    t.after(() => rename(`${region.graphFolder}.moved`, region.graphFolder));
    assert.equal(await statusOf(server, "/health"), 503);
    await assert.rejects(serve(t), /routing graph of Testbury is not at .* DATA_DIR/);
  });
});

describe("the process", () => {
  it("says in one line why it can't start", async (t) => {
    const PORT = new URL((await serve(t)).url).port;
    const api = await spawnApi(t, settingsFor(scratch, { PORT }));
    assert.equal(await api.exited, 1);
    assert.match(api.output, /^Port \d+ is taken\..*\n$/);
  });

  it("prints nothing about users, even when the database fails", async (t) => {
    const api = await spawnApi(t, settingsFor(scratch));
    const headers = { "X-Forwarded-For": "192.0.2.77", "User-Agent": "quillfeather" };
    assert.equal(await statusOf(api, SEARCH, { headers }), 200);
    assert.equal(await statusOf(api, "/routes", { json: TRIP }), 200);
    assert.equal(
      await statusOf(api, "/routes", {
        json: { ...TRIP, origin: { lat: 51.50001, lng: -2.88301 } },
      }),
      422,
    );
    assert.equal(await statusOf(api, "/routes", { method: "POST", body: "{quillfeather" }), 400);
    assert.equal(await statusOf(api, "/quillfeather"), 404);
    await scratch.db.execute("alter table places rename to mislaid");
    t.after(() => scratch.db.execute("alter table mislaid rename to places").execute());
    assert.deepEqual([await statusOf(api, SEARCH), await statusOf(api, TILE)], [500, 500]);
    await api.stop();

    const [, ...lines] = api.output.trim().split("\n").map(JSON.parse);
    const printed = JSON.stringify(lines.map(({ time, pid, hostname, ...rest }) => rest));
    assert.doesNotMatch(printed, /quill|\d\.\d{3}|8055|5448|192\.0|127\.0/i);
    assert.deepEqual(
      lines.filter(({ msg }) => msg === "fault").map(({ route, code }) => `${route} ${code}`),
      ["/places/search 42P01", "/tiles/:z/:x/:y.mvt 42P01"],
    );
    assert.deepEqual(
      lines.filter(({ msg }) => msg === "request").map(({ status }) => status),
      [200, 200, 422, 400, 404, 500, 500],
    );
  });

  it("on SIGTERM fails its health check, finishes what it has begun, and exits", async (t) => {
    const api = await spawnApi(t, settingsFor(scratch, { DRAIN_SECONDS: "1" }));
    const resume = await stallSearches(t, scratch.db);
    const search = call(api, SEARCH);
    await until(
      async () =>
        (
          await scratch.db.execute(
            "select from pg_locks where not granted and relation = 'places'::regclass",
          )
        ).rowCount,
    );

    const exited = api.stop();
    await until(async () => (await statusOf(api, "/health")) === 503);
    await until(() =>
      call(api, "/terms").then(
        () => false,
        () => true,
      ),
    );
    await resume();
    assert.equal((await search).body[0].name, "Quillfeather Coffee");
    assert.equal(await exited, 0);
  });

  it("runs as two copies on one database, which move to a new region one at a time", async (t) => {
    const otherMachine = join(scratch.dataDir, "other machine");
    const copyGraphs = () =>
      cp(join(scratch.dataDir, "graphs"), join(otherMachine, "graphs"), { recursive: true });
    const startCopy = (DATA_DIR) => spawnApi(t, settingsFor(scratch, { DATA_DIR }));
    const cafeOn = async (api) => (await call(api, SEARCH)).body[0].name;
    const routesOn = async (api) =>
      routeOptionsSchema.parse((await call(api, "/routes", { json: TRIP })).body);
    await copyGraphs();
    const [first, second] = await Promise.all([scratch.dataDir, otherMachine].map(startCopy));
    assert.deepEqual(await routesOn(first), await routesOn(second));

    await scratch.load(townWith("Quillfeather Tea"));
    await copyGraphs();
    assert.equal(await second.stop(), 0);
    const restarted = await startCopy(otherMachine);
    assert.deepEqual(
      [await cafeOn(first), await cafeOn(restarted)],
      ["Quillfeather Coffee", "Quillfeather Tea"],
    );
    assert.deepEqual([await statusOf(first, "/health"), await statusOf(first, TILE)], [200, 200]);
    assert.deepEqual(await routesOn(first), await routesOn(restarted));
    assert.equal(await first.stop(), 0);
  });
});
