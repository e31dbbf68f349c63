import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import express from "express";
import { readConfig } from "../backend/src/config";
import { startServer } from "../backend/src/server";
import { expo, ROOT, scratchFolder } from "../dev/test/expoCli";

export interface Stack {
  /** The app's address, with the API's in its query. */
  url: string;
  close(): Promise<void>;
}

/** Exports the dev entry for browsers, optimised as a release is. Returns its folder. */
export async function buildWebApp(): Promise<string> {
  const folder = scratchFolder();
  await expo(join(ROOT, "dev"), ["export", "--platform", "web", "--output-dir", folder]);
  return folder;
}

/** Serves a built app and the real API on free loopback ports. */
export async function startStack(
  appFolder: string,
  { databaseUrl, dataDir }: { databaseUrl: string; dataDir: string },
): Promise<Stack> {
  const site = express()
    .use(express.static(appFolder))
    .use((_request, response) => response.sendFile("index.html", { root: appFolder }))
    .listen(0, "127.0.0.1");
  await once(site, "listening");
  const origin = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
  const api = await startServer(
    readConfig({
      DATABASE_URL: databaseUrl,
      DATA_DIR: dataDir,
      HOST: "127.0.0.1",
      PORT: "0",
      CORS_ORIGINS: origin,
      LOG_LEVEL: "silent",
    }),
  );
  return {
    url: `${origin}/?api=${api.url}`,
    close() {
      site.close().closeAllConnections();
      return api.close();
    },
  };
}
