import { maxHeaderSize } from "node:http";
import type { Duplex } from "node:stream";
import { ERROR_STATUS, Refusal, type ErrorBody } from "@elseway/shared";
import type { ErrorRequestHandler, RequestHandler } from "express";
import type { Logger } from "pino";
import { ZodError } from "zod";
import { driverError, isDatabaseUnreachable } from "../db/errors";
import { MAX_BODY_BYTES, RETRY_AFTER_SECONDS } from "./limits";
import { describeFault, routePatternOf } from "./logging";

const STATEMENT_TIMED_OUT = "57014";
const REPLY_TIMED_OUT = "Query read timeout";

function errorBody({ code, message }: Refusal): ErrorBody {
  return { error: { code, message } };
}

/** The refusal that an expected error stands for. Nothing means a fault in the server. */
function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    const [{ path, message }] = error.issues;
    return new Refusal("invalid_request", `${path.join(".") || "body"}: ${message}`);
  }
  const { code, message } = driverError(error);
  if (isDatabaseUnreachable(error) || code === STATEMENT_TIMED_OUT || message === REPLY_TIMED_OUT) {
    return new Refusal("unavailable", "The map database is not answering. Try again shortly.");
  }
  // Express and its body parser mark what is the caller's fault with a status.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (status === 413) return new Refusal("too_large", `The body is over ${MAX_BODY_BYTES} bytes.`);
  if (type === "entity.parse.failed") return new Refusal("invalid_request", "body: Not valid JSON");
  if (error instanceof URIError) return new Refusal("invalid_request", "path: Badly encoded");
  return status < 500 ? new Refusal("invalid_request", `body: ${message}`) : undefined;
}

export const refuseUnknownPath: RequestHandler = () => {
  throw new Refusal("not_found", "There is no such call. See /openapi.json for the list.");
};

/** Answers what Node's HTTP parser rejects, which never reaches Express, in the API's own format. */
export function refuseUnreadable(error: Error & { code?: string }, socket: Duplex): void {
  if (socket.writableEnded) return;
  if (!socket.writable) return void socket.destroy();
  const message =
    error.code === "HPE_HEADER_OVERFLOW"
      ? `url: The address and headers are over ${maxHeaderSize} bytes`
      : "The request is not valid HTTP, or took too long to arrive.";
  const body = JSON.stringify(errorBody(new Refusal("invalid_request", message)));
  const head = [
    "HTTP/1.1 400 Bad Request",
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${body.length}`,
  ];
  socket.end([...head, "", body].join("\r\n"), () => socket.destroy());
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error, req, res, _next) => {
    const expected = refusalFor(error);
    if (!expected) log.error({ route: routePatternOf(req), ...describeFault(error) }, "fault");
    // Express's own handler would print the error, and with it the request's values.
    if (res.headersSent) return void res.destroy();

    const refusal = expected ?? new Refusal("internal", "Something went wrong on the server.");
    res.locals.refusal = refusal.code;
    // A handler may have set these for the reply that it meant to give.
    res.removeHeader("Content-Encoding");
    res.type("json").set("Cache-Control", "no-store");
    if (refusal.code === "unavailable") res.set("Retry-After", String(RETRY_AFTER_SECONDS));
    res.status(ERROR_STATUS[refusal.code]).json(errorBody(refusal));
  };
}
