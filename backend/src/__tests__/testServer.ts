import { spawn } from "node:child_process";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { setTimeout as delay } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import pg from "pg";
import { at, testRoads } from "../routing/__tests__/testRoads";

export const TRIP = { origin: at(150, 100), destination: at(1850, 1500), mode: "drive" };
export const SEARCH = "/places/search?q=quillfeather&lat=51.50123&lng=-2.99765";
export const TILE = "/tiles/14/8055/5448.mvt";

export function townWith(cafeName) {
  const osm = testRoads("left");
  osm.node(at(1000, 1010), { place: "town", name: "Testbury" });
  osm.node(at(160, 110), { amenity: "cafe", name: cafeName });
  return osm;
}

export function settingsFor({ databaseUrl, dataDir }, more) {
  return { DATABASE_URL: databaseUrl, DATA_DIR: dataDir, HOST: "127.0.0.1", PORT: "0", ...more };
}

/** A `json` option makes the call a POST. */
export async function call(server, path, { json, ...init } = {}) {
  const response = await fetch(server.url + path, {
    ...(json !== undefined && { method: "POST", body: JSON.stringify(json) }),
    ...init,
    headers: { "Content-Type": "application/json", ...init.headers },
  });
  const text = await response.text();
  const isJson = text && response.headers.get("content-type")?.includes("json");
  const body = isJson ? JSON.parse(text) : text;
  return { status: response.status, headers: response.headers, body, error: body.error };
}

export async function until(condition) {
  for (let tries = 0; !(await condition()); tries++) {
    if (tries === 3000) throw new Error(`This never came true: ${condition}`);
    await delay(20);
  }
}

/** The API as `npm start` runs it. `output` gathers everything that it prints. */
export async function spawnApi(t, settings) {
  const main = fileURLToPath(new URL("../main.ts", import.meta.url));
  const env = { ...process.env, LOG_LEVEL: "info", ...settings };
  const child = spawn(process.execPath, ["--import", "tsx", main], { env });
  const exited = once(child, "close").then(([code]) => code);
  const api = {
    output: "",
    exited,
    stop() {
      child.kill("SIGTERM");
      return exited;
    },
  };
  t.after(() => child.kill("SIGKILL"));
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => (api.output += chunk));
  }
  await until(() => api.output.includes('"listening"') || child.exitCode !== null);
  api.url = /"url":"(.+?)"/.exec(api.output)?.[1];
  return api;
}

/** Makes every search wait until the returned function is called. */
export async function stallSearches(t, db) {
  const client = await db.$client.connect();
  t.after(() => client.release(true));
  await client.query("begin; lock table places");
  return () => client.query("rollback");
}

/** A door in front of PostgreSQL, so that a test can take the database away from one server. */
export async function databaseProxy(t, databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const address = proxy.address();
  const login = [user, password ?? ""].map(encodeURIComponent).join(":");
  const stop = () => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  };
  t.after(stop);
  return {
    url: `postgresql://${login}@127.0.0.1:${address.port}/${database}`,
    stop,
    start: () => once(proxy.listen(address.port, "127.0.0.1"), "listening"),
  };
}
