import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFile, rm } from "node:fs/promises";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";
import { fileURLToPath } from "node:url";
import { movePoint } from "@elseway/shared";
import { currentRegion } from "../../../backend/src/region/region";
import { createScratch, type Scratch } from "../../../backend/test/database";
import { OsmBuilder } from "../../town/osmBuilder";
import { ensureRegion } from "../support/devRegion";

const COMMAND = fileURLToPath(new URL("../dev.ts", import.meta.url));

async function takePort(answer?: RequestListener) {
  const server = createServer(answer);
  await once(server.listen(0), "listening");
  return { server, port: String((server.address() as AddressInfo).port) };
}

async function dev(args: string[], settings: Record<string, string> = {}) {
  const [api, app] = await Promise.all([takePort(), takePort()]);
  await Promise.all([api, app].map(({ server }) => once(server.close(), "close")));
  return spawnSync(process.execPath, ["--import", "tsx", COMMAND, ...args], {
    encoding: "utf8",
    env: {
      ...process.env,
      PORT: api.port,
      APP_PORT: app.port,
      DATABASE_URL: `postgresql://nobody@127.0.0.1:${api.port}/nothing`,
      ...settings,
    },
  });
}

describe("npm run dev says in one message what to do about", () => {
  it("an unknown argument", async () => {
    const { status, stderr } = await dev(["--regoin", "x"]);
    assert.equal(status, 2);
    assert.match(stderr, /^Unknown option '--regoin'\n\nUsage: npm run dev/);
  });

  it("a taken port", async (t) => {
    const { server, port } = await takePort();
    t.after(() => server.close());
    const { status, stderr } = await dev([], { APP_PORT: port });
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^Port ${port} is taken.* set APP_PORT to another.\n$`));
  });

  it("a database that does not answer", async () => {
    const { status, stderr } = await dev([]);
    assert.equal(status, 1);
    assert.match(stderr, /^PostgreSQL is not answering.*DATABASE_URL.*\n$/);
  });
});

describe("the region that npm run dev serves", () => {
  let scratch: Scratch;
  const loaded = async () => (await currentRegion(scratch.db, scratch.dataDir))!;

  before(async () => {
    scratch = await createScratch();
    const osm = new OsmBuilder();
    const centre = { lat: 48, lng: 2 };
    osm.node(centre, { place: "village", name: "Petitville" });
    osm.way([centre, movePoint(centre, 500, 45)], { highway: "residential", name: "Grande Rue" });
    const region = join(scratch.dataDir, "petitville.osm.pbf");
    await osm.write(region);
    await ensureRegion(scratch, { region });
  });
  after(() => scratch.drop());

  it("stays loaded on the next start", async () => {
    const first = await loaded();
    assert.equal(first.name, "Petitville");
    await ensureRegion(scratch, {});
    assert.deepEqual(await loaded(), first);
  });

  it("can come from a web address", async (t) => {
    const extract = await readFile(join(scratch.dataDir, "petitville.osm.pbf"));
    const { server, port } = await takePort((_req, res) => res.end(extract));
    t.after(() => server.close());
    await ensureRegion(scratch, { region: `http://127.0.0.1:${port}/latest.osm.pbf?key=1` });
    const { name, source } = await loaded();
    assert.deepEqual([name, source], ["Petitville", "latest.osm.pbf"]);
  });

  it("is not replaced by the sample town when its graph is missing", async () => {
    await rm((await loaded()).graphFolder, { recursive: true });
    await assert.rejects(ensureRegion(scratch, {}), /--region \w+\.osm\.pbf/);
    assert.equal((await loaded()).name, "Petitville");
  });
});
