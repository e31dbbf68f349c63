import cors from "cors";
import type { RequestHandler } from "express";
import helmet from "helmet";

const PREFLIGHT_CACHE_SECONDS = 7200;

/** Replies can say where someone is going, so no cache keeps one unless its handler allows it. */
const keepOutOfCaches: RequestHandler = (_req, res, next) => {
  res.set("Cache-Control", "no-store");
  next();
};

/** Phones send no origin and are always served. A browser is served only on a listed origin. */
export function securityHeaders(corsOrigins: string[]): RequestHandler[] {
  return [
    helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }),
    cors({ origin: corsOrigins, methods: ["GET", "POST"], maxAge: PREFLIGHT_CACHE_SECONDS }),
    keepOutOfCaches,
  ];
}
