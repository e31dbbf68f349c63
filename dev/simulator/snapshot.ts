import { latLngSchema, routeOptionSchema, travelModeSchema } from "@elseway/shared";
import { z } from "zod";
import type { KeyValueStorage } from "@/services/types";
import { controlsSchema } from "./controls";

const KEY = "elseway.dev.simulator";

const snapshotSchema = z.object({
  nowMs: z.number(),
  controls: controlsSchema,
  /** The centre of the region that the user was put in. */
  home: latLngSchema.nullable(),
  user: z.object({ point: latLngSchema, heading: z.number(), speedMps: z.number() }).nullable(),
  /** A wrong turn under way. The trip's own route comes back from the app. */
  detour: z
    .object({ route: routeOptionSchema, mode: travelModeSchema, alongMeters: z.number() })
    .nullable(),
});

/** What the simulator keeps across a page reload. */
export type Snapshot = z.infer<typeof snapshotSchema>;

/** Null if there is none that this version can read, in which case the simulator starts afresh. */
export function loadSnapshot(storage: KeyValueStorage): Promise<Snapshot | null> {
  return storage
    .getItem(KEY)
    .then((text) => snapshotSchema.parse(JSON.parse(text ?? "")))
    .catch(() => null);
}

export function saveSnapshot(storage: KeyValueStorage, snapshot: Snapshot): void {
  // A full disk costs the next reload its position, and must not stop the trip under way.
  storage.setItem(KEY, JSON.stringify(snapshot)).catch(() => {});
}
