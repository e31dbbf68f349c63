import { gunzipSync } from "node:zlib";
import type { Request, Response } from "express";

/** Sends a body that is already gzipped, or unzips it for the rare caller who can't take that. */
export function sendGzipped(req: Request, res: Response, type: string, gzipped: Buffer): void {
  res.type(type).vary("Accept-Encoding");
  if (req.acceptsEncodings("gzip")) res.set("Content-Encoding", "gzip").end(gzipped);
  else res.end(gunzipSync(gzipped));
}
