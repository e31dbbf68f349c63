import type { StoreApi } from "zustand/vanilla";
import { createDeviceStore, type DeviceState } from "./deviceStore";
import { createEntitlementStore, type EntitlementState } from "./entitlementStore";
import { createGuidanceStore, type GuidanceState } from "./guidanceStore";
import type { PersistedStore, StoreContext } from "./persisted";
import { createPlaceStore, type PlaceState } from "./placeStore";
import { createRegionStore, type RegionState } from "./regionStore";
import { createSettingsStore, type SettingsState } from "./settingsStore";
import { createTripStore, type TripState } from "./tripStore";

export interface Stores {
  device: StoreApi<DeviceState>;
  guidance: StoreApi<GuidanceState>;
  entitlement: PersistedStore<EntitlementState>;
  places: PersistedStore<PlaceState>;
  region: PersistedStore<RegionState>;
  settings: PersistedStore<SettingsState>;
  trips: PersistedStore<TripState>;
  loaded: Promise<unknown>;
}

export function createStores({ storage, clock, newId }: Omit<StoreContext, "onProblem">): Stores {
  const device = createDeviceStore();
  const context: StoreContext = {
    storage,
    clock,
    newId,
    onProblem: (storageProblem) => device.setState({ storageProblem }),
  };

  const trips = createTripStore(context);
  const persisted = {
    trips,
    entitlement: createEntitlementStore(context),
    places: createPlaceStore(context, () =>
      trips.wasRead() ? trips.getState().trips.map((trip) => trip.destPlaceId) : null,
    ),
    region: createRegionStore(context),
    settings: createSettingsStore(context),
  };

  return {
    ...persisted,
    device,
    guidance: createGuidanceStore(),
    loaded: Promise.all(Object.values(persisted).map((store) => store.loaded)),
  };
}
