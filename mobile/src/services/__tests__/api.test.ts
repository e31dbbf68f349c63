import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { test } from "node:test";
import { ERROR_STATUS, type ErrorCode } from "@elseway/shared";
import { createApi } from "../api";

test("each refusal that Retry can't help with is explained in its own words", async (t) => {
  let code: ErrorCode;
  const server = createServer((_req, res) => {
    res.writeHead(ERROR_STATUS[code]).end(JSON.stringify({ error: { code, message: "" } }));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close());
  const api = createApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  const titles: Partial<Record<ErrorCode, string>> = {
    outside_coverage: "Outside the mapped region",
    no_route: "No route found",
    too_far: "Too far for one trip",
  };
  for (code of Object.keys(ERROR_STATUS) as ErrorCode[]) {
    const message = ERROR_STATUS[code] === 422 ? titles[code] : "Can't reach directions right now";
    await assert.rejects(api.tileJson(), { message });
  }
});
