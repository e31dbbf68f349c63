import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";
import { OsmBuilder } from "../../../../dev/town/osmBuilder";
import { encodeOsmPbf } from "../../../../dev/town/osmPbf";
import { createScratch } from "../../../test/database";
import { gridAt } from "../../../test/fixtureMap";
import { SetupError } from "../../db/errors";
import { LOCKS } from "../../db/locks";
import { hasGraph } from "../../routing/graph";
import { holdRegion } from "../hold";
import { importRegion } from "../importRegion";
import { currentRegion } from "../region";

const CLI = fileURLToPath(new URL("../cli.ts", import.meta.url));
const at = gridAt({ lat: 51.59, lng: -3 });

function village(name) {
  const osm = new OsmBuilder();
  osm.node(at(0, 50), { place: "village", name });
  osm.way([at(0, 0), at(200, 0), at(400, 0)], { highway: "residential", name: `${name} Road` });
  return osm;
}

const GOOD = Buffer.from(encodeOsmPbf(village("Webley")));
let scratch;
let site;
let siteUrl;

before(async () => {
  scratch = await createScratch();
  await scratch.load(village("Firstham"));
  site = createServer((req, res) => {
    if (req.url === "/latest") res.writeHead(302, { Location: "/webley.osm.pbf" }).end();
    else if (req.url === "/webley.osm.pbf") res.end(GOOD);
    else if (req.url === "/page") res.end("<!DOCTYPE html><p>Too many requests");
    else if (req.url !== "/cut") res.writeHead(404).end();
    else res.writeHead(200, { "Content-Length": 9999 }).write(GOOD, () => res.destroy());
  }).listen(0, "127.0.0.1");
  await once(site, "listening");
  siteUrl = `http://127.0.0.1:${site.address().port}`;
});

after(async () => {
  site?.close();
  await scratch.drop();
});

function load(source, more = {}) {
  const { databaseUrl, dataDir } = scratch;
  return importRegion({ source, databaseUrl, dataDir, ...more });
}

async function saved(bytes, name = "given.osm.pbf") {
  const path = join(scratch.dataDir, name);
  await writeFile(path, bytes);
  return path;
}

async function everythingStored() {
  const rows = async (query) => (await scratch.db.execute(query)).rows;
  return {
    region: await currentRegion(scratch.db, scratch.dataDir),
    places: await rows("select region_id, name from places order by 1, 2"),
    schemas: await rows("select nspname from pg_namespace order by 1"),
    files: (await readdir(scratch.dataDir, { recursive: true })).sort(),
  };
}

async function assertRefused(source, message, more) {
  const stored = await everythingStored();
  await assert.rejects(load(source, more), (error) => {
    assert.match(error.message, message);
    return error instanceof SetupError;
  });
  assert.deepEqual(await everythingStored(), stored);
}

describe("a refused import names its cause and changes nothing:", () => {
  const roadless = new OsmBuilder();
  roadless.node(at(0, 0), { amenity: "cafe", name: "Alone" });
  const unsorted = village("Muddle");
  unsorted.nodes.reverse();

  const FILES = {
    "an empty file": ["", /is empty/],
    "a truncated file": [GOOD.subarray(0, -10), /is cut short/],
    "a damaged file": [Buffer.from(GOOD).fill(7, GOOD.length - 30), /is damaged/],
    "a saved error page": ["\n<html><h1>404</h1></html>", /is a web page/],
    "OpenStreetMap XML": ['<?xml version="1.0"?><osm version="0.6">', /XML, not PBF/],
    "an archive": [gzipSync("map"), /compressed archive/],
    "some other file": ["just words", /is not an OpenStreetMap/],
    "an extract with no roads": [encodeOsmPbf(roadless), /holds no roads/],
    "an unsorted extract": [encodeOsmPbf(unsorted), /is not sorted/],
  };
  for (const [name, [bytes, message]] of Object.entries(FILES)) {
    test(name, async () => assertRefused(await saved(bytes), message));
  }

  test("a missing file", () => assertRefused(join(scratch.dataDir, "none"), /There is no file/));
  test("a folder", () => assertRefused(scratch.dataDir, /is a folder/));
  test("a missing download", () => assertRefused(`${siteUrl}/none`, /download .* answered 404/));
  test("a download that breaks off", () => assertRefused(`${siteUrl}/cut`, /download .* failed/));
  test("a downloaded error page", () => assertRefused(`${siteUrl}/page`, /is a web page/));

  test("a data folder that cannot be written", async () => {
    const file = await saved(GOOD);
    await assertRefused(file, /Set DATA_DIR/, { dataDir: join(file, "inside") });
  });

  test("another import that is running", async (t) => {
    const other = await scratch.db.$client.connect();
    t.after(() => other.query("select pg_advisory_unlock_all()").then(() => other.release()));
    await other.query("select pg_advisory_lock($1, 0)", [LOCKS.import]);
    await assertRefused(await saved(GOOD), /Another import is running/);
  });
});

describe("an import", () => {
  for (const step of ["Reading", "Listing", "Indexing"]) {
    test(`that is called off while ${step.toLowerCase()} changes nothing`, async () => {
      const source = await saved(GOOD);
      const stored = await everythingStored();
      const stop = new AbortController();
      const onProgress = (now) => now.startsWith(step) && stop.abort();
      await assert.rejects(load(source, { onProgress, signal: stop.signal }), {
        name: "AbortError",
      });
      assert.deepEqual(await everythingStored(), stored);
    });
  }

  test("that is killed leaves the region whole, and the next clears up after it", async () => {
    const source = await saved(GOOD);
    const stored = await everythingStored();
    // The import cannot finish while this is held, so it is killed with its tables half attached.
    const blocker = await scratch.db.$client.connect();
    await blocker.query("begin; lock regions in share mode");
    const env = { ...process.env, DATABASE_URL: scratch.databaseUrl, DATA_DIR: scratch.dataDir };
    const importer = spawn(process.execPath, ["--import", "tsx", CLI, source], { env });
    importer.stderr.on("data", (text) => text.includes("Indexing") && importer.kill("SIGKILL"));
    const [, signal] = await once(importer, "exit");
    await blocker.query("rollback");
    await blocker.query("select pg_advisory_xact_lock($1, 0)", [LOCKS.import]);
    blocker.release();

    assert.equal(signal, "SIGKILL");
    const left = await everythingStored();
    assert.deepEqual([left.region, left.places], [stored.region, stored.places]);
    await load(source);
    assert.equal((await everythingStored()).schemas.length, stored.schemas.length + 1);
    assert.equal((await readdir(join(scratch.dataDir, "graphs"))).length, 2);
  });

  test("follows a redirect, and keeps no copy of the download", async () => {
    assert.equal((await load(`${siteUrl}/latest`)).name, "Webley");
    assert.ok(!(await readdir(scratch.dataDir)).some((file) => file.startsWith("extract")));
  });

  test("takes a path with spaces and accents, and leaves the file alone", async () => {
    await mkdir(join(scratch.dataDir, "mes cartes"));
    const source = await saved(GOOD, "mes cartes/São João's (1).osm.pbf");
    const region = await load(source);
    assert.equal(region.source, "São João's (1).osm.pbf");
    assert.ok(await hasGraph(region.graphFolder));
    assert.deepEqual(await readFile(source), GOOD);
  });

  test("takes an extract whatever its file is called", async () => {
    assert.equal((await load(await saved(GOOD, "wales-latest"))).name, "Webley");
  });

  test("removes an old region only once no server holds it", async () => {
    const isKept = async ({ id, graphFolder }) => [
      (await everythingStored()).places.some(({ region_id }) => region_id === id),
      await hasGraph(graphFolder),
    ];
    const served = await currentRegion(scratch.db, scratch.dataDir);
    const release = await holdRegion(scratch.databaseUrl, served);
    const second = await scratch.load(village("Secondham"));
    const third = await scratch.load(village("Thirdham"));
    const whileHeld = await isKept(served);
    await release();
    await scratch.load(village("Fourthham"));

    assert.deepEqual(whileHeld, [true, true]);
    assert.deepEqual(await isKept(served), [false, false]);
    assert.deepEqual(await isKept(second), [false, false]);
    assert.deepEqual(await isKept(third), [true, true]);
    assert.equal(new Set([served, second, third].map(({ version }) => version)).size, 3);
  });
});
