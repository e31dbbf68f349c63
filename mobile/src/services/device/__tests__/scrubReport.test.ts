import assert from "node:assert/strict";
import { test } from "node:test";
import { scrubReport } from "../scrubReport";

const FRAME = { filename: "app:///main.jsbundle", function: "advance", lineno: 1, colno: 88 };

function eventHolding(secret) {
  return {
    type: undefined,
    release: "elseway@1.0.0",
    message: secret,
    transaction: secret,
    request: { url: secret },
    user: { username: secret },
    tags: { route: secret },
    extra: { __serialized__: { name: secret } },
    breadcrumbs: [{ category: "http", origin: "native", data: { url: secret } }],
    contexts: {
      os: { name: "iOS", version: "19.1" },
      device: { model: "iPhone17,1", name: secret },
      route: { params: { q: secret } },
    },
    exception: {
      values: [
        {
          type: "TypeError",
          value: `Cannot read property '${secret}' of undefined`,
          mechanism: { type: "onerror", handled: false, data: { target: secret } },
          stacktrace: {
            frames: [
              { ...FRAME, vars: { place: secret } },
              { filename: `https://app.example/place?q=${secret}`, function: secret },
              { filename: `https://app.example/entry.js?from=${secret}`, abs_path: secret },
            ],
          },
        },
        { type: "Error", value: `No way to ${secret}` },
      ],
    },
  };
}

for (const secret of [
  "Central Library",
  "Красная площадь",
  "51.58774,-2.99835",
  "https://api.example/places/search?q=clinic&lat=51.5",
  "https://api.example/tiles/14/8055/5441.pbf",
]) {
  test(`a report never holds ${secret}`, () => {
    assert.deepEqual(scrubReport(eventHolding(secret)), scrubReport(eventHolding("")));
  });
}

test("a report keeps what is needed to find the fault", () => {
  const { release, contexts, exception } = scrubReport(eventHolding("Home"));
  const [fault, cause] = JSON.parse(JSON.stringify(exception.values));
  assert.equal(release, "elseway@1.0.0");
  assert.equal(contexts.device.model, "iPhone17,1");
  assert.deepEqual(fault, {
    type: "TypeError",
    value: "Cannot read property",
    mechanism: { type: "onerror", handled: false },
    stacktrace: { frames: [FRAME, { filename: "app:///entry.js" }] },
  });
  assert.equal(cause.value, "Message withheld");
});
