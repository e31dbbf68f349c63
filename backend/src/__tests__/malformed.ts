import { NEARBY_CATEGORIES, TRAVEL_MODES } from "@elseway/shared";
import fc from "fast-check";
import { at } from "../routing/__tests__/testRoads";

const awkwardText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.constantFrom(
    "",
    " ",
    "%",
    "__",
    "''",
    "\\\\",
    "a\0b",
    "🧭🧭",
    "a:* & !b",
    "x".repeat(10_000),
    "я".repeat(10_000),
  ),
);
const awkwardNumber = fc.oneof(
  fc.double(),
  fc.constantFrom(0, -0, -1, 90, -90, 180, -180, 360, 1e-320, 1e308, 2 ** 31),
);
const urlPart = fc.oneof(
  awkwardText.map(encodeURIComponent),
  awkwardNumber.map(String),
  fc.constantFrom("%", "%E0%A4%A", "%ED%A0%80", "0x10", "1,5", "1&lat=2&q=again"),
);

/** Mostly right, so that requests get past the first check and reach the database and the engine. */
const mostly = (right, wrong) => fc.oneof({ arbitrary: right, weight: 5 }, wrong);

const queryString = fc
  .record(
    {
      q: fc.oneof(urlPart, fc.string({ minLength: 2 }).map(encodeURIComponent)),
      lat: mostly(fc.constant("51.501"), urlPart),
      lng: mostly(fc.constant("-2.997"), urlPart),
      category: mostly(fc.constantFrom(...NEARBY_CATEGORIES), urlPart),
      radius: urlPart,
      v: urlPart,
    },
    { requiredKeys: ["q", "lat", "lng", "category"] },
  )
  .map((fields) =>
    Object.entries(fields)
      .map((field) => field.join("="))
      .join("&"),
  );

const tilePath = fc
  .tuple(...[14, 8055, 5448].map((right) => mostly(fc.constant(right), urlPart)))
  .map((parts) => `/tiles/${parts.join("/")}.mvt`);

const wrongValue = fc.oneof(fc.jsonValue({ maxDepth: 2 }), awkwardNumber, fc.constant(undefined));
const place = mostly(
  fc
    .tuple(
      fc.integer({ min: -2000, max: 6000 }),
      fc.integer({ min: -1500, max: 3500 }),
      mostly(fc.nat(360), wrongValue),
    )
    .map(([east, north, heading]) => ({ ...at(east, north), heading })),
  fc.oneof(wrongValue, fc.record({ lat: awkwardNumber, lng: awkwardNumber })),
);
const routeBody = fc
  .record({
    origin: place,
    destination: place,
    mode: mostly(fc.constantFrom(...TRAVEL_MODES), wrongValue),
    avoidTolls: mostly(fc.boolean(), wrongValue),
    avoidHighways: fc.boolean(),
  })
  .map((body) => JSON.stringify(body));

const headers = mostly(
  fc.constant({}),
  fc.constantFrom(
    { "Content-Type": "text/plain" },
    { "Content-Type": "application/json; charset=koi8-r" },
    { "Content-Type": ";;" },
    { "Content-Encoding": "gzip" },
    { "Accept-Encoding": "*;q=x" },
    { "X-Forwarded-For": "not an address" },
    { "X-Forwarded-Host": "[" },
    { Origin: "null" },
  ),
);

/** Requests for each of the API's paths, wrong in any number of ways. */
export function malformedRequests(paths) {
  const path = fc.oneof(
    fc.constantFrom(...paths),
    fc.constantFrom("/places/search", "/places/nearby"),
    tilePath,
    urlPart.map((part) => `/${part}`),
  );
  return fc.oneof(
    {
      weight: 2,
      arbitrary: fc.record({
        method: mostly(fc.constant("GET"), fc.constantFrom("POST", "PUT", "DELETE", "OPTIONS")),
        path: fc.tuple(path, queryString).map((parts) => parts.join("?")),
        headers,
      }),
    },
    fc.record({
      method: fc.constant("POST"),
      path: fc.constant("/routes"),
      body: mostly(
        routeBody,
        fc.oneof(
          awkwardText,
          fc.json(),
          routeBody.map((body) => body.slice(0, -9)),
        ),
      ),
      headers,
    }),
  );
}
