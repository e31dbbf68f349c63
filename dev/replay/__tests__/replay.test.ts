import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { toLngLat } from "@elseway/shared";
import { at, routeThrough, spots } from "../../../mobile/test/gridRoutes";
import { replay } from "../replay";
import { parseRoute } from "../routeFile";
import { parseTrace } from "../traceFile";

const HEADER = "ts,lat,lon,accuracy_m,speed_mps,bearing_deg";
const LINE = { type: "LineString", coordinates: spots("0,0 0,600").map(at).map(toLngLat) };
const FEATURE = { type: "Feature", properties: {}, geometry: LINE };

/** A walk along the line that swings 45 m away from it once. */
const ROWS = Array.from({ length: 400 }, (_, second) => {
  const { lat, lng } = at([Math.max(0, 45 - Math.abs(second - 200) / 2), second * 1.5]);
  return [1_700_000_000 + second, lat.toFixed(7), lng.toFixed(7), 5, 1.5, -1].join(",");
});
const TRACE = [HEADER, ...ROWS].join("\n");

test("the command prints a line for each trace, and names the file that it can't read", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), "elseway-replay-"));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "line.geojson"), JSON.stringify(FEATURE));
  await writeFile(join(folder, "whole.csv"), `\ufeff${TRACE}`);
  await writeFile(join(folder, "part.csv"), [HEADER, ...ROWS.slice(0, 101)].join("\n"));

  const words = "--mode walk --route line.geojson whole.csv absent.csv part.csv".split(" ");
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/cli/replay.ts", ...words],
    { encoding: "utf8", env: { ...process.env, INIT_CWD: folder } },
  );
  const [whole, part] = stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  assert.deepEqual([whole.trace, whole.arrived, whole.offRouteEpisodes], ["whole.csv", true, 1]);
  assert.ok(Math.abs(whole.drivenMeters - 608) < 10, `${whole.drivenMeters} m`);
  assert.deepEqual([part.arrived, part.drivenMeters, part.offRouteEpisodes], [false, 150, 0]);
  assert.match(stderr, /^absent\.csv: it can't be read/);
  assert.equal(status, 1);
});

test("a trace reads the same however it was saved", () => {
  const isoTime = (seconds: string) => new Date(Number(seconds) * 1000).toISOString();
  const variants = [
    TRACE.replaceAll("\n", "\r\n\r\n"),
    TRACE.replaceAll(",", ";").replaceAll(".", ","),
    TRACE.replaceAll(",", "\t").toUpperCase(),
    TRACE.replaceAll(",", " , "),
    TRACE.replace(/[^,\n]+/g, '"$&"'),
    TRACE.replace(/^\d+/gm, "$&000"),
    TRACE.replace(/^\d+/gm, isoTime),
    `Morning walk,,\n,,\n${TRACE}\n,,,,,\n`,
    [HEADER, ...ROWS.toReversed()].join("\n"),
  ];
  for (const variant of variants) assert.deepEqual(parseTrace(variant), parseTrace(TRACE));
});

test("a speed or bearing that is blank or has no column is unknown", () => {
  assert.deepEqual(parseTrace("lon,lat,ts,accuracy_m,speed_mps\n2,1,3.5,4,"), [
    { lat: 1, lng: 2, timeMs: 3500, accuracyMeters: 4, speedMps: null, heading: null },
  ]);
});

test("a row with no position is counted, and changes nothing", () => {
  const route = routeThrough("0,0 0,600");
  const gappy = parseTrace(`${TRACE}\n1700000050.5,,,,,\n1700000060.5,NaN,NaN,5,0,0`);
  const expected = { ...replay(route, "walk", parseTrace(TRACE)), fixes: 402, unusableFixes: 2 };
  assert.deepEqual(replay(route, "walk", gappy), expected);
});

test("a faulty trace is refused with its line, its value and what is wanted", () => {
  const refusals = {
    "ts,lat,lon\n1,2,3": /no column named accuracy_m/,
    [`${HEADER}\n1,2,3,4\n\n2,-122.4,37.7,5`]:
      /line 4: lat is "-122.4", but must be from -90 to 90/,
    [`${HEADER}\n01/02/2024,2,3,4`]: /line 2: ts is "01\/02\/2024", but must be epoch seconds/,
    [`${HEADER}\n1,north,3,4`]: /line 2: lat is "north", but must be a number/,
    [`${HEADER}\n1,37,7,-122,4,5,1,0`]: /line 2 has 8 values for 6 columns/,
    [`${HEADER}\n1,"2,3,4`]: /not CSV/,
  };
  for (const [text, message] of Object.entries(refusals)) {
    assert.throws(() => parseTrace(text), message);
  }
});

test("a line, a feature, a collection of one and a saved route all replay alike", () => {
  const collection = { type: "FeatureCollection", features: [FEATURE] };
  const [first, ...others] = [LINE, FEATURE, collection, routeThrough("0,0 0,600")].map((json) =>
    replay(parseRoute(JSON.stringify(json), "walk"), "walk", parseTrace(TRACE)),
  );
  assert.equal(first.arrived, true);
  for (const other of others) assert.deepEqual(other, first);
});

test("a faulty route is refused with the field at fault", () => {
  const refusals = {
    "{": /not JSON/,
    '{"type":"Feature","geometry":{"type":"Point"}}': /LineString \(geometry\.type/,
    '{"type":"LineString","coordinates":[[37,-122],[37,-123]]}': /coordinates\.0\.1/,
    '{"steps":[]}': /not a saved RouteOption \(id/,
  };
  for (const [text, message] of Object.entries(refusals)) {
    assert.throws(() => parseRoute(text, "walk"), message);
  }
});

test("a thousands separator is refused, and never read as a decimal mark", () => {
  const accuracyIn = (row) => parseTrace(`ts;lat;lon;accuracy_m\n${row}`)[0].accuracyMeters;
  assert.equal(accuracyIn("1;37,39;-122,08;1,023"), 1.023);
  assert.throws(() => accuracyIn("1;37.39;-122.08;1,023"), /line 2: accuracy_m .* thousands/);
  assert.throws(() => accuracyIn("1;37,39;-122,08;1.023"), /line 2: accuracy_m .* thousands/);
});
