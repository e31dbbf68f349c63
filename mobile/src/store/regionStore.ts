import { latLngSchema, tileJsonSchema } from "@elseway/shared";
import { z } from "zod";
import { createPersistedStore, type PersistedStore, type StoreContext } from "./persisted";

const schema = z.object({
  tiles: tileJsonSchema.nullable(),
  lastPosition: latLngSchema.nullable(),
});

export type RegionState = z.infer<typeof schema>;

/** What the map needs to draw the right streets on a cold start with no signal. */
export function createRegionStore(context: StoreContext): PersistedStore<RegionState> {
  return createPersistedStore<RegionState, object>(context, {
    name: "region",
    version: 1,
    schema,
    initial: { tiles: null, lastPosition: null },
    actions: () => ({}),
  });
}
