import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { setTimeout as delay } from "node:timers/promises";
import { pino, type Logger } from "pino";
import { createApp } from "./app";
import type { Config } from "./config";
import { openDatabase, type Database } from "./db/client";
import { explainDatabaseError, SetupError } from "./db/errors";
import { refuseUnreadable } from "./middleware/errors";
import { CONNECT_TIMEOUT_MS, POOL_CONNECTIONS, QUERY_TIMEOUT_MS } from "./middleware/limits";
import { holdRegion } from "./region/hold";
import { currentRegion, type Region } from "./region/region";
import { openEngine } from "./routing/engine";
import { hasGraph } from "./routing/graph";

export interface RunningServer {
  url: string;
  region: Region;
  /** Finishes the requests in hand, then frees everything. Safe to call twice. */
  close(): Promise<void>;
}

/** The app's own timeout. Nobody is waiting for a request that is older. */
const REQUEST_LIFETIME_MS = 10_000;
/** Longer than a load balancer's usual 60 s, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;

async function regionToServe(db: Database, dataDir: string): Promise<Region> {
  const region = await currentRegion(db, dataDir);
  if (!region) {
    throw new SetupError(
      "No region is loaded. Load one with: npm run region:import -- FILE_OR_URL",
    );
  }
  if (!(await hasGraph(region.graphFolder))) {
    throw new SetupError(
      `The routing graph of ${region.name} is not at ${region.graphFolder}. ` +
        "Set DATA_DIR to the folder that the import used, copy the graph here, or import again.",
    );
  }
  return region;
}

async function listen(app: RequestListener, { port, host }: Config): Promise<Server> {
  const server = createServer({
    requestTimeout: REQUEST_LIFETIME_MS,
    connectionsCheckingInterval: REQUEST_LIFETIME_MS / 5,
    keepAliveTimeout: KEEP_ALIVE_MS,
  });
  server.on("request", ({ socket }, res) => {
    res.once("finish", () => server.listening || socket.end());
  });
  server.on("request", app).on("clientError", refuseUnreadable);
  try {
    await once(server.listen(port, host), "listening");
    return server;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new SetupError(
      code === "EADDRINUSE"
        ? `Port ${port} is taken. Stop the program that has it, or set PORT to another.`
        : `The API cannot listen (${message}). Check HOST and PORT.`,
    );
  }
}

async function drain(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_LIFETIME_MS);
  await once(server.close(), "close");
  clearTimeout(deadline);
}

/**
 * Serves the region that is loaded now, until closed. Anything that the operator must put right
 * first is thrown as a SetupError, and leaves nothing open.
 */
export async function startServer(
  config: Config,
  log: Logger = pino({ level: config.logLevel }),
): Promise<RunningServer> {
  const [stopping, closed] = [new AbortController(), new AbortController()];
  const db = openDatabase(config.databaseUrl, {
    max: POOL_CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // PostgreSQL stops a slow query itself. Our side gives up too, in case it has gone silent.
    statement_timeout: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  let releaseRegion: (() => Promise<void>) | undefined;

  async function release(): Promise<void> {
    closed.abort();
    await Promise.all([releaseRegion?.(), db.$client.end()]);
  }

  async function stop(server: Server): Promise<void> {
    stopping.abort();
    await delay(config.drainSeconds * 1000);
    await drain(server);
    await release();
  }

  try {
    const region = await regionToServe(db, config.dataDir);
    releaseRegion = await holdRegion(config.databaseUrl, region);
    const app = await createApp({
      config,
      db,
      region,
      log,
      engine: await openEngine(region.graphFolder),
      stopping: stopping.signal,
      closed: closed.signal,
    });
    const server = await listen(app, config);
    const { host = "localhost" } = config;
    let closing: Promise<void> | undefined;
    return {
      url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
      region,
      close: () => (closing ??= stop(server)),
    };
  } catch (error) {
    await release();
    throw explainDatabaseError(error, config.databaseUrl);
  }
}
