import { gzipSync } from "node:zlib";
import { Refusal, routeRequestSchema } from "@elseway/shared";
import { json, Router } from "express";
import { sendGzipped } from "../middleware/gzipped";
import { MAX_BODY_BYTES } from "../middleware/limits";
import type { Gate } from "../middleware/overload";
import type { Region } from "../region/region";
import type { Engine } from "./engine";
import { planRoutes } from "./planner";

interface RoutingDependencies {
  engine: Engine;
  region: Region;
  /** A search runs on after its caller hangs up, so it holds its turn until it is done. */
  gate: Gate;
}

export function createRoutingRouter({ engine, region, gate }: RoutingDependencies): Router {
  const readBody = json({ limit: MAX_BODY_BYTES, inflate: false });
  return Router().post("/routes", readBody, async (req, res) => {
    if (req.body === undefined) {
      throw new Refusal("invalid_request", "body: Send JSON, with Content-Type: application/json");
    }
    const request = routeRequestSchema.parse(req.body);
    await gate(async () => {
      if (res.closed) return;
      const routes = await planRoutes(engine, region, request);
      // Zipping a reply takes less time than handing it to another thread to be zipped.
      sendGzipped(req, res, "json", gzipSync(JSON.stringify(routes)));
    });
  });
}
