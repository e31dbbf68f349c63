import * as contract from "@elseway/shared";
import { z } from "zod";
import { healthSchema } from "../health/router";

type Json = Record<string, unknown>;

const NAMED_SCHEMAS = {
  Place: contract.foundPlaceSchema,
  Places: contract.foundPlacesSchema,
  Lane: contract.laneSchema,
  Step: contract.stepSchema,
  Span: contract.spanSchema,
  RouteOption: contract.routeOptionSchema,
  RouteOptions: contract.routeOptionsSchema,
  TileJson: contract.tileJsonSchema,
  Health: healthSchema,
  Error: contract.errorBodySchema,
};

function pointerTo(name: string): string {
  return `#/components/schemas/${name}`;
}

/** Drops the keys that only a schema in a file of its own needs. */
function embedded({ $schema, $id, ...schema }: Json): Json {
  return schema;
}

function namedSchemas(): Json {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(NAMED_SCHEMAS)) registry.add(schema, { id });
  const { schemas } = z.toJSONSchema(registry, { uri: pointerTo, io: "input" });
  return Object.fromEntries(Object.entries(schemas).map(([id, schema]) => [id, embedded(schema)]));
}

function queryParameters(query: z.ZodObject): Json[] {
  const { properties = {} } = z.toJSONSchema(query);
  const { required = [] } = z.toJSONSchema(query, { io: "input" });
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: "query",
    required: required.includes(name),
    schema,
  }));
}

function tileParameter(name: string, range: Json): Json {
  return { name, in: "path", required: true, schema: { type: "integer", ...range } };
}

function reply(description: string, name: keyof typeof NAMED_SCHEMAS): Json {
  return { description, content: { "application/json": { schema: { $ref: pointerTo(name) } } } };
}

function refusals(...codes: contract.ErrorCode[]): Json {
  const byStatus = new Map<number, string[]>();
  for (const code of [...codes, "rate_limited"] as const) {
    const status = contract.ERROR_STATUS[code];
    byStatus.set(status, [...(byStatus.get(status) ?? []), code]);
  }
  return Object.fromEntries(
    [...byStatus].map(([status, names]) => [status, reply(names.join(" or "), "Error")]),
  );
}

function placePaths(): Json {
  const refused = refusals("invalid_request", "unavailable");
  return {
    "/places/search": {
      get: {
        operationId: "searchPlaces",
        summary: "Find places and addresses by text",
        parameters: queryParameters(contract.searchQuerySchema),
        responses: { 200: reply("Best match first", "Places"), ...refused },
      },
    },
    "/places/nearby": {
      get: {
        operationId: "listNearbyPlaces",
        summary: "List the places of a category near a point",
        parameters: queryParameters(contract.nearbyQuerySchema),
        responses: { 200: reply("Nearest first", "Places"), ...refused },
      },
    },
  };
}

function routePaths(): Json {
  const schema = embedded(z.toJSONSchema(contract.routeRequestSchema, { io: "input" }));
  return {
    "/routes": {
      post: {
        operationId: "planRoutes",
        summary: "Plan up to three routes",
        requestBody: { required: true, content: { "application/json": { schema } } },
        responses: {
          200: reply("Quickest first", "RouteOptions"),
          ...refusals(
            "invalid_request",
            "too_large",
            "outside_coverage",
            "no_route",
            "too_far",
            "unavailable",
          ),
        },
      },
    },
  };
}

function tilePaths(): Json {
  return {
    "/tiles.json": {
      get: {
        operationId: "getTileJson",
        summary: "Describe the region and its tiles",
        responses: { 200: reply("TileJSON", "TileJson"), ...refusals() },
      },
    },
    "/tiles/style.json": {
      get: {
        operationId: "getOfflineStyle",
        summary: "Get the empty style by which a phone stores tiles for use offline",
        responses: {
          200: { description: "A MapLibre style", content: { "application/json": {} } },
          ...refusals(),
        },
      },
    },
    "/tiles/{z}/{x}/{y}.mvt": {
      get: {
        operationId: "getTile",
        summary: "Get a vector tile",
        parameters: [
          tileParameter("z", { minimum: contract.MIN_TILE_ZOOM, maximum: contract.MAX_TILE_ZOOM }),
          tileParameter("x", { minimum: 0 }),
          tileParameter("y", { minimum: 0 }),
          {
            name: "v",
            in: "query",
            description: "The version in the TileJSON's address. With it, a tile is immutable.",
            schema: { type: "string" },
          },
        ],
        responses: {
          200: { description: "Gzipped", content: { "application/vnd.mapbox-vector-tile": {} } },
          204: { description: "Outside the region" },
          ...refusals("invalid_request", "unavailable"),
        },
      },
    },
  };
}

function servicePaths(): Json {
  return {
    "/health": {
      get: {
        operationId: "checkHealth",
        summary: "Check that the database and the routing graph are ready",
        responses: { 200: reply("Ready", "Health"), ...refusals("unavailable") },
      },
    },
    "/terms": {
      get: {
        operationId: "getTerms",
        summary: "Read the terms and privacy page",
        responses: { 200: { description: "A page", content: { "text/html": {} } }, ...refusals() },
      },
    },
  };
}

/** The API's description, from the schemas that the server and the app check against. */
export function openApiDocument(): Json {
  return {
    openapi: "3.1.0",
    info: {
      title: "Elseway API",
      version: "1.0.0",
      description: "Search, routes and map tiles. Map data © OpenStreetMap contributors, ODbL 1.0.",
    },
    security: [],
    paths: { ...placePaths(), ...routePaths(), ...tilePaths(), ...servicePaths() },
    components: { schemas: namedSchemas() },
  };
}
