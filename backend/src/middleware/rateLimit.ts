import { Refusal } from "@elseway/shared";
import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";

/** Counts by client address, in this process's memory, and forgets each within two minutes. */
export function limitRate(perMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: perMinute,
    standardHeaders: "draft-7",
    legacyHeaders: false,
    // These checks print the caller's address and headers, and any caller can set them off.
    validate: { ip: false, xForwardedForHeader: false, forwardedHeader: false },
    handler: (_req, _res, next) =>
      next(new Refusal("rate_limited", `The limit is ${perMinute} such requests a minute.`)),
  });
}
