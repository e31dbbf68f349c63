import { travelModeSchema } from "@elseway/shared";
import { z } from "zod";

/** The records that the app keeps on the phone. Each is checked against its schema on load. */

const datetime = z.iso.datetime();
const count = z.int().nonnegative();

export const savedKindSchema = z.enum(["home", "work", "favourite"]);

export const savedPlaceSchema = z.object({
  id: z.uuid(),
  placeId: z.uuid(),
  kind: savedKindSchema,
  label: z.string().min(1),
  createdAt: datetime,
});

export const searchEntrySchema = z.object({
  id: z.uuid(),
  query: z.string(),
  placeId: z.uuid().nullable(),
  createdAt: datetime,
});

export const tripSchema = z.object({
  id: z.uuid(),
  destPlaceId: z.uuid(),
  mode: travelModeSchema,
  worldId: z.string(),
  startedAt: datetime,
  endedAt: datetime.nullable(),
  plannedMeters: count,
  drivenMeters: count,
  state: z.enum(["planned", "active", "arrived", "ended", "abandoned"]),
  mileageEarned: count,
});

export const walletSchema = z.object({ balance: count, lifetimeEarned: count });

export const settingsSchema = z.object({
  worldId: z.string(),
  units: z.enum(["auto", "km", "mi"]),
  voiceOn: z.boolean(),
  volume: z.number().min(0).max(1),
  worldSounds: z.boolean(),
  avoidTolls: z.boolean(),
  avoidHighways: z.boolean(),
  analyticsOn: z.boolean(),
  safetyAcknowledged: z.boolean(),
  /** The reason for "always" location has been put to the user, which happens once. */
  backgroundAsked: z.boolean(),
});

export const planIdSchema = z.enum(["monthly", "yearly"]);

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: planIdSchema.nullable(),
  inTrial: z.boolean(),
  expiresAt: datetime.nullable(),
  lastCheckedAt: datetime,
});

export type SavedKind = z.infer<typeof savedKindSchema>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SearchEntry = z.infer<typeof searchEntrySchema>;
export type Trip = z.infer<typeof tripSchema>;
export type Wallet = z.infer<typeof walletSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type PlanId = z.infer<typeof planIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
