import { placeSchema, routeOptionSchema, travelModeSchema } from "@elseway/shared";
import { z } from "zod";
import { bookmarkSchema, offItsRoute } from "@/lib/guidance/bookmark";
import type { TripOutcome } from "@/lib/mileage";
import type { ActiveTrip } from "@/store/guidanceStore";
import { createPersistedStore, type StoreContext } from "@/store/persisted";

const routeSchema = z.object({
  routeKey: z.string(),
  trip: z.object({
    id: z.uuid(),
    destination: placeSchema,
    mode: travelModeSchema,
    plannedMeters: z.number(),
    route: routeOptionSchema,
  }),
});

const standingSchema = z.object({
  bookmark: bookmarkSchema,
  muted: z.boolean(),
  /** By the clock, when the distance covered last rose. */
  movedAtMs: z.number(),
});
const outcomeSchema = z.object({
  arrived: z.boolean(),
  drivenMeters: z.number().nonnegative(),
  endedAtMs: z.number(),
});
const progressSchema = z.union([
  standingSchema.extend({ tripId: z.uuid(), routeKey: z.string() }),
  z.object({ tripId: z.uuid(), outcome: outcomeSchema }),
]);

/** How a trip stands. */
export type Standing = z.infer<typeof standingSchema>;

/** A part is missing if it was never written, or can't be read. */
interface SavedParts {
  trip?: ActiveTrip;
  standing?: Standing;
  outcome?: TripOutcome;
}

/**
 * Keeps the active trip on disk. The route is large and written once; the standing is small and
 * written often. A key ties the two, since the process can die between their writes.
 */
export interface SavedTrip {
  load(tripId: string): Promise<SavedParts>;
  saveRoute(trip: ActiveTrip): void;
  saveStanding(tripId: string, standing: Standing): void;
  /** Erases every position. The outcome stays, in case the trip's own record is never written. */
  close(tripId: string, outcome: TripOutcome): void;
  clear(): void;
}

interface Slot<Value> {
  read(): Promise<Value | null>;
  write(value: Value | null): void;
}

function createSlot<Value>(
  context: StoreContext,
  name: string,
  schema: z.ZodType<Value>,
): Slot<Value> {
  const store = createPersistedStore<{ value: Value | null }, object>(context, {
    name,
    version: 1,
    schema: z.object({ value: schema.nullable() }),
    initial: { value: null },
    actions: () => ({}),
  });
  const read = (): Promise<Value | null> => store.loaded.then(() => store.getState().value);
  return {
    read,
    write(value) {
      void store.loaded.then(() => value !== store.getState().value && store.setState({ value }));
    },
  };
}

export function createSavedTrip(context: StoreContext): SavedTrip {
  const routeSlot = createSlot(context, "activeRoute", routeSchema);
  const progressSlot = createSlot(context, "activeProgress", progressSchema);
  let routeKey = "";

  return {
    async load(tripId) {
      const [route, progress] = await Promise.all([routeSlot.read(), progressSlot.read()]);
      const trip = route?.trip.id === tripId ? route.trip : undefined;
      if (route && trip) routeKey ||= route.routeKey;
      if (progress?.tripId !== tripId) return { trip };
      if ("outcome" in progress) return { outcome: progress.outcome };
      const isOfRoute = progress.routeKey === route?.routeKey;
      const bookmark = isOfRoute ? progress.bookmark : offItsRoute(progress.bookmark);
      return { trip, standing: { ...progress, bookmark } };
    },
    saveRoute(trip) {
      routeKey = context.newId();
      routeSlot.write({ routeKey, trip });
    },
    saveStanding: (tripId, standing) => progressSlot.write({ ...standing, tripId, routeKey }),
    close(tripId, outcome) {
      progressSlot.write({ tripId, outcome });
      routeSlot.write(null);
    },
    clear() {
      routeSlot.write(null);
      progressSlot.write(null);
    },
  };
}
