import {
  encodeLine,
  latSchema,
  lngSchema,
  routeOptionSchema,
  toLatLng,
  type LngLat,
  type RouteOption,
  type Step,
  type TravelMode,
} from "@elseway/shared";
import { z } from "zod";
import { measureLine } from "@/lib/guidance/line";
import { InputError } from "./inputFile";

/** A bare line has no times. They affect only the arrival time, which a replay doesn't report. */
const USUAL_MPS: Record<TravelMode, number> = { drive: 12, cycle: 4.5, walk: 1.4 };

const lineSchema = z.object({
  type: z.literal("LineString"),
  coordinates: z.array(z.tuple([lngSchema, latSchema], z.number().nullable())).min(2),
});
const featureSchema = z.object({ type: z.literal("Feature"), geometry: lineSchema });
const geoJsonSchema = z.discriminatedUnion("type", [
  lineSchema,
  featureSchema,
  z.object({ type: z.literal("FeatureCollection"), features: z.array(featureSchema).length(1) }),
]);

function pointsOf(geoJson: z.infer<typeof geoJsonSchema>): LngLat[] {
  if (geoJson.type === "FeatureCollection") return pointsOf(geoJson.features[0]);
  if (geoJson.type === "Feature") return pointsOf(geoJson.geometry);
  return geoJson.coordinates.map(([lng, lat]) => [lng, lat]);
}

function routeAlong(points: LngLat[], mode: TravelMode): RouteOption {
  const meters = Math.round(measureLine(points).lengthMeters);
  const seconds = Math.round(meters / USUAL_MPS[mode]);
  const stepAt = (pointIndex: number): Omit<Step, "maneuver" | "instruction"> => ({
    ...toLatLng(points[pointIndex]),
    pointIndex,
    meters: 0,
    seconds: 0,
    streetName: "",
    drivingSide: "right",
  });
  return {
    id: "line",
    meters,
    seconds,
    geometry: encodeLine(points),
    steps: [
      { ...stepAt(0), maneuver: "depart", instruction: "Follow the line", meters, seconds },
      { ...stepAt(points.length - 1), maneuver: "arrive", instruction: "Arrive at its end" },
    ],
    isFastest: true,
    hasTolls: false,
    hasHighways: false,
    mainRoad: "",
    speedLimits: [],
    tunnels: [],
  };
}

function check<Value>(schema: z.ZodType<Value>, json: unknown, kind: string): Value {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new InputError(
    `it is not ${kind} (${[path.join("."), message].filter(Boolean).join(": ")})`,
  );
}

/** Reads a GeoJSON line or a saved RouteOption. */
export function parseRoute(text: string, mode: TravelMode): RouteOption {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new InputError(`it is not JSON (${(error as Error).message})`);
  }
  return json instanceof Object && "steps" in json
    ? check(routeOptionSchema, json, "a saved RouteOption")
    : routeAlong(pointsOf(check(geoJsonSchema, json, "one GeoJSON LineString")), mode);
}
