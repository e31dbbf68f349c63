import type { Place, RouteOption, TravelMode } from "@elseway/shared";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { GuidanceNotice, GuidanceProgress, LastLeg } from "@/lib/guidance/view";

export interface ActiveTrip {
  id: string;
  destination: Place;
  mode: TravelMode;
  plannedMeters: number;
  route: RouteOption;
}

/** Written by the guidance service alone; the phone and the car are two views of it. */
export interface GuidanceState {
  /** A new object only at Start and on a reroute. Set and cleared together with `progress`. */
  trip: ActiveTrip | null;
  progress: GuidanceProgress | null;
  /** The most pressing one. */
  notice: GuidanceNotice | null;
  muted: boolean;
  speaking: boolean;
  /** The trip that closed last, set in the update that clears `trip`. */
  finishedTripId: string | null;
  /** Set with `finishedTripId` if that trip arrived at the end of the road, short of its pin. */
  lastLeg: LastLeg | null;
}

export function createGuidanceStore(): StoreApi<GuidanceState> {
  return createStore<GuidanceState>(() => ({
    trip: null,
    progress: null,
    notice: null,
    muted: false,
    speaking: false,
    finishedTripId: null,
    lastLeg: null,
  }));
}
