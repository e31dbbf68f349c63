import type { Place } from "@elseway/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { StoreContact } from "@/lib/entitlement";
import type { Fix, LocationAccess } from "@/lib/fix";
import type { StorageProblem } from "./pagedStorage";

/** What is true of this run of the app. None of it is stored. */
export interface DeviceState {
  /** Stored state has loaded, and an interrupted trip has resumed. */
  ready: boolean;
  /** Subscribed, or in the middle of a trip. */
  entitled: boolean;
  storeContact: StoreContact;
  fix: Fix | null;
  /** Null until the system has answered. */
  locationAccess: LocationAccess | null;
  online: boolean;
  storageProblem: StorageProblem | null;
  /** Places opened from a search or the map, by id, so that links carry no name or position. */
  openedPlaces: Record<string, Place>;
  /** The finished trip whose summary has been dismissed. */
  reviewedTripId: string | null;
}

export function createDeviceStore(): StoreApi<DeviceState> {
  return createStore<DeviceState>(() => ({
    ready: false,
    entitled: false,
    storeContact: "pending",
    fix: null,
    locationAccess: null,
    online: true,
    storageProblem: null,
    openedPlaces: {},
    reviewedTripId: null,
  }));
}
