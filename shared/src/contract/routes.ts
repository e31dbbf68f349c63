import { z } from "zod";
import { latLngSchema, latSchema, lngSchema } from "../geometry";

export const TRAVEL_MODES = ["drive", "cycle", "walk"] as const;
export const MAX_ROUTES = 3;

export const TURN_DIRECTIONS = [
  "straight",
  "slight-left",
  "slight-right",
  "turn-left",
  "turn-right",
  "sharp-left",
  "sharp-right",
  "u-turn",
] as const;

export const MANEUVERS = [
  ...TURN_DIRECTIONS,
  "depart",
  "keep-left",
  "keep-right",
  "exit-left",
  "exit-right",
  "merge-left",
  "merge-right",
  "roundabout",
  "ferry",
  "stairs",
  "arrive",
] as const;

export const travelModeSchema = z.enum(TRAVEL_MODES);
const unitsSchema = z.enum(["km", "mi"]);
const drivingSideSchema = z.enum(["left", "right"]);

const pointIndex = z.int().nonnegative();

export const laneSchema = z.object({
  directions: z.array(z.enum(TURN_DIRECTIONS)).min(1),
  use: z
    .enum(TURN_DIRECTIONS)
    .nullable()
    .describe("The direction to follow from this lane, or null if it leaves the route."),
});

/** A maneuver and the stretch that follows it. The first is `depart` and the last `arrive`. */
export const stepSchema = z.object({
  maneuver: z.enum(MANEUVERS),
  instruction: z
    .string()
    .describe('One clause with no distance or full stop: "Turn left onto High Street".'),
  meters: z.int().nonnegative(),
  seconds: z.number().nonnegative(),
  streetName: z.string().describe("The way taken after the maneuver. Empty if it has no name."),
  lat: latSchema,
  lng: lngSchema,
  pointIndex: pointIndex.describe("Where the maneuver lies in the decoded geometry."),
  drivingSide: drivingSideSchema,
  roundabout: z
    .object({
      exit: z.int().positive().optional(),
      turnDegrees: z.number().describe("From the way in to the way out; right is positive."),
      exitPointIndex: pointIndex,
    })
    .optional(),
  sign: z.object({ exitNumber: z.string().optional(), toward: z.string().optional() }).optional(),
  lanes: z.array(laneSchema).optional().describe("On the approach, from left to right."),
});

/** A stretch of the route, between two indexes into the decoded geometry. */
export const spanSchema = z.object({ from: pointIndex, to: pointIndex });

export const routeOptionSchema = z.object({
  id: z.string(),
  tripId: z.uuid().optional().describe("Filled in by the phone."),
  meters: z.int().nonnegative(),
  seconds: z.int().nonnegative(),
  geometry: z.string().min(1).describe("Polyline with six decimal places."),
  steps: z.array(stepSchema).min(2),
  isFastest: z.boolean(),
  hasTolls: z.boolean(),
  hasHighways: z.boolean(),
  mainRoad: z.string(),
  speedLimits: z.array(
    spanSchema.extend({ limit: z.int().positive(), unit: z.enum(["km/h", "mph"]) }),
  ),
  tunnels: z.array(spanSchema),
});
export const routeOptionsSchema = z.array(routeOptionSchema).min(1).max(MAX_ROUTES);

export const routeRequestSchema = z.object({
  origin: latLngSchema.extend({ heading: z.number().min(0).max(360).optional() }),
  destination: latLngSchema,
  mode: travelModeSchema,
  avoidTolls: z.boolean().default(false),
  avoidHighways: z.boolean().default(false),
  units: unitsSchema.default("km"),
  alternatives: z.boolean().optional(),
});

export type TravelMode = z.infer<typeof travelModeSchema>;
export type Units = z.infer<typeof unitsSchema>;
export type DrivingSide = z.infer<typeof drivingSideSchema>;
export type TurnDirection = (typeof TURN_DIRECTIONS)[number];
export type Maneuver = (typeof MANEUVERS)[number];
export type Lane = z.infer<typeof laneSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Span = z.infer<typeof spanSchema>;
export type RouteOption = z.infer<typeof routeOptionSchema>;
export type RouteRequest = z.infer<typeof routeRequestSchema>;
