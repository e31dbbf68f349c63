import compression from "compression";
import express, { type Express } from "express";
import type { Logger } from "pino";
import type { Config } from "./config";
import type { Database } from "./db/client";
import { createHealthRouter } from "./health/router";
import { answerErrors, refuseUnknownPath } from "./middleware/errors";
import { PLACES_CAPACITY, routesCapacity, TILES_PER_CALL } from "./middleware/limits";
import { logRequests } from "./middleware/logging";
import { createGate, shedOverload } from "./middleware/overload";
import { limitRate } from "./middleware/rateLimit";
import { securityHeaders } from "./middleware/security";
import { createOpenApiRouter } from "./openapi/router";
import { createPlacesRouter } from "./places/router";
import type { Region } from "./region/region";
import type { Engine } from "./routing/engine";
import { createRoutingRouter } from "./routing/router";
import { createTermsRouter } from "./terms/router";
import { createTilesRouter } from "./tiles/router";

export interface AppDependencies {
  config: Config;
  db: Database;
  region: Region;
  engine: Engine;
  log: Logger;
  /** Aborted when the server is told to stop. */
  stopping: AbortSignal;
  /** Aborted when it has answered its last request. */
  closed: AbortSignal;
}

export async function createApp(dependencies: AppDependencies): Promise<Express> {
  const { config, db, region, engine, log, stopping, closed } = dependencies;
  const limitCalls = limitRate(config.rateLimitPerMinute);
  const limitTiles = limitRate(config.rateLimitPerMinute * TILES_PER_CALL);
  const app = express();

  app.set("trust proxy", config.trustProxy);
  app.set("etag", false);
  app.use(logRequests(log), securityHeaders(config.corsOrigins));
  // Tiles have an allowance of their own, so panning the map never costs anyone a reroute.
  app.use((req, res, next) =>
    (req.path.startsWith("/tiles/") ? limitTiles : limitCalls)(req, res, next),
  );

  app.use(createTilesRouter({ db, region, closed }));
  app.use(compression());
  app.use("/places", shedOverload(PLACES_CAPACITY));
  app.use(await createPlacesRouter({ db, region }));
  app.use(
    createRoutingRouter({
      engine,
      region,
      gate: createGate(routesCapacity(config.threadPoolSize)),
    }),
  );
  app.use(createHealthRouter({ db, region, stopping }));
  app.use(createTermsRouter(config.operator), createOpenApiRouter());
  app.use(refuseUnknownPath, answerErrors(log));
  return app;
}
