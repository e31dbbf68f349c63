import { z } from "zod";
import { entitlementSchema } from "@/lib/records";
import { createPersistedStore, type PersistedStore, type StoreContext } from "./persisted";

const schema = z.object({ entitlement: entitlementSchema.nullable() });

export type EntitlementState = z.infer<typeof schema>;

/** The app store's last answer. */
export function createEntitlementStore(context: StoreContext): PersistedStore<EntitlementState> {
  return createPersistedStore<EntitlementState, object>(context, {
    name: "entitlement",
    version: 1,
    schema,
    initial: { entitlement: null },
    actions: () => ({}),
  });
}
