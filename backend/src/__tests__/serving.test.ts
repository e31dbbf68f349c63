import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { describe, it } from "node:test";
import { setImmediate as settle } from "node:timers/promises";
import { parseEnv } from "node:util";
import { readConfig } from "../config";
import { MAX_QUEUE_MS } from "../middleware/limits";
import { describeFault } from "../middleware/logging";
import { createGate } from "../middleware/overload";
import { openApiDocument } from "../openapi/document";

const DATABASE_URL = "postgres://db.example/elseway";
const read = (path) => readFileSync(new URL(path, import.meta.url), "utf8");

describe("settings", () => {
  it("trusts no origin and no proxy unless told to, and takes a blank as unset", () => {
    const config = readConfig({ DATABASE_URL, PORT: " ", TRUST_PROXY: "" });
    assert.deepEqual([config.port, config.corsOrigins, config.trustProxy], [4000, [], 0]);
  });

  it("reads lists as people write them", () => {
    const config = readConfig({
      DATABASE_URL,
      CORS_ORIGINS: " HTTPS://App.Example/ , http://localhost:8081,\r",
      TRUST_PROXY: "10.0.0.0/8, ::1",
    });
    assert.deepEqual(config.corsOrigins, ["https://app.example", "http://localhost:8081"]);
    assert.deepEqual(config.trustProxy, ["10.0.0.0/8", "::1"]);
  });

  it("names every wrong setting and quotes none", () => {
    const wrong = {
      DATABASE_URL: "mysql://me:secret@db",
      PORT: "eighty",
      CORS_ORIGINS: "*",
      TRUST_PROXY: "true",
    };
    assert.throws(
      () => readConfig(wrong),
      ({ message }) => {
        assert.deepEqual(message.match(/^\w+/gm), Object.keys(wrong));
        return !message.includes("secret");
      },
    );
    assert.throws(() => readConfig({}), /DATABASE_URL is not set/);
  });

  it("accepts every example in .env.example", () => {
    const examples = parseEnv(read("../../../.env.example").replace(/^# (?=\w+=)/gm, ""));
    assert.deepEqual(readConfig(examples).corsOrigins, ["https://app.example.com"]);
  });
});

describe("a gate", () => {
  it("refuses when its queue is full or too slow, and works again afterwards", async (t) => {
    t.mock.timers.enable({ apis: ["setTimeout"] });
    const gate = createGate({ running: 1, waiting: 1 });
    const work = t.mock.fn(async () => {});
    let fail;
    const running = gate(() => new Promise((_, reject) => (fail = reject)));
    const waiting = gate(work);
    await assert.rejects(gate(work), { code: "unavailable" });

    await settle();
    t.mock.timers.tick(MAX_QUEUE_MS);
    await assert.rejects(waiting, { code: "unavailable" });
    const next = gate(work);
    fail(new Error("broken"));
    await assert.rejects(running, /broken/);
    await next;
    assert.equal(work.mock.callCount(), 1);
  });
});

it("describes a fault without its message, even one that looks like a stack", () => {
  const fault = describeFault(new RangeError("no such place\n    at 12 High Street"));
  assert.equal(fault.kind, "RangeError");
  assert.match(fault.stack[0], /serving\.test\.ts/);
  assert.doesNotMatch(JSON.stringify(fault), /High Street|such place/);
});

it("keeps openapi.json current: run `npm run openapi` if this fails", () => {
  assert.deepEqual(
    JSON.parse(read("../../openapi.json")),
    JSON.parse(JSON.stringify(openApiDocument())),
  );
});
