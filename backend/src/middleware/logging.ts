/** Logs are built from a list of safe fields. No URL, header, body or address ever reaches them. */
import type { Request, RequestHandler } from "express";
import type { Logger } from "pino";
import { driverError } from "../db/errors";

/** "/tiles/:z/:x/:y.mvt", never the path that was asked for. */
export function routePatternOf(req: Request): string {
  return req.route ? String(req.route.path) : "unrouted";
}

/** An error's kind and origin. Its message is left out, because messages quote their input. */
export function describeFault(error: unknown): { kind: string; code?: string; stack: string[] } {
  const fault = driverError(error);
  const stack = (fault.stack ?? "").replace(fault.message, "");
  return {
    kind: fault.constructor.name,
    code: fault.code,
    stack: stack.match(/(?<=^ +at ).+/gm) ?? [],
  };
}

export function logRequests(log: Logger): RequestHandler {
  return (req, res, next) => {
    const start = performance.now();
    res.once("close", () => {
      const entry = {
        method: req.method,
        route: routePatternOf(req),
        status: res.writableFinished ? res.statusCode : null,
        refusal: res.locals.refusal,
        ms: Math.round(performance.now() - start),
      };
      log[res.statusCode >= 500 ? "warn" : "info"](entry, "request");
    });
    next();
  };
}
