import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import {
  foundPlacesSchema,
  nearbyQuerySchema,
  routeOptionsSchema,
  routeRequestSchema,
  searchQuerySchema,
  Refusal,
} from "@elseway/shared";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import { pino } from "pino";
import { z } from "zod";
import { answerErrors, refuseUnknownPath } from "../../backend/src/middleware/errors";
import nearbyReply from "./replies/nearby.json";
import routesReply from "./replies/routes.json";
import searchReply from "./replies/search.json";

export const FAULTS = ["none", "drop", "500", "503", "malformed"] as const;
export const LONGEST_DELAY_MS = 600_000;

export const behaviourSchema = z.strictObject({
  delayMs: z.int().min(0).max(LONGEST_DELAY_MS).default(0),
  fault: z.enum(FAULTS).default("none"),
});

type Behaviour = z.output<typeof behaviourSchema>;

export interface StandInApi {
  url: string;
  close(): Promise<void>;
}

const ACT_OUT: Record<Behaviour["fault"], RequestHandler> = {
  none: (_req, _res, next) => next(),
  drop: (req) => void req.socket.destroy(),
  500: (_req, _res, next) => next(new Refusal("internal", "The stand-in was told to fail.")),
  503: (_req, _res, next) => next(new Refusal("unavailable", "The stand-in was told to refuse.")),
  malformed: (_req, res) => void res.json([{ id: "not what the contract says" }]),
};

function createStandInApp(behaviour: Behaviour): Express {
  const found = foundPlacesSchema.parse(searchReply);
  const nearby = foundPlacesSchema.parse(nearbyReply);
  const routes = routeOptionsSchema.parse(routesReply);

  const app = express().use(cors());
  app.put("/stand-in", express.json({ type: () => true }), (req, res) => {
    behaviour = behaviourSchema.parse(req.body ?? {});
    res.json(behaviour);
  });
  app.use(express.json(), (req, res, next) => {
    const timer = setTimeout(ACT_OUT[behaviour.fault], behaviour.delayMs, req, res, next);
    res.once("close", () => clearTimeout(timer));
  });
  app.get("/places/search", (req, res) => {
    searchQuerySchema.parse(req.query);
    res.json(found);
  });
  app.get("/places/nearby", (req, res) => {
    const { category } = nearbyQuerySchema.parse(req.query);
    res.json(nearby.filter((place) => place.category === category));
  });
  app.post("/routes", (req, res) => {
    const { alternatives = true } = routeRequestSchema.parse(req.body);
    res.json(alternatives ? routes : routes.slice(0, 1));
  });
  return app.use(refuseUnknownPath, answerErrors(pino()));
}

/**
 * Answers search, nearby and routes with fixed replies from the sample town, and checks requests as
 * the real API does. `PUT /stand-in` replaces its behaviour while it runs.
 */
export async function startStandInApi(
  port = 0,
  behaviour: Behaviour = behaviourSchema.parse({}),
): Promise<StandInApi> {
  const server = createServer(createStandInApp(behaviour));
  await once(server.listen(port), "listening");
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
