import type { Place } from "@elseway/shared";
import type { Trip } from "@/lib/records";
import { fakeId, START_MS } from "./fakeServices";

export function aPlace(change: Partial<Place> = {}): Place {
  return {
    id: fakeId(),
    name: "Central Library",
    address: "4 Market Street, Larkmouth",
    lat: 50.01,
    lng: 4.02,
    category: "other",
    providerId: "way/1",
    ...change,
  };
}

export function aTrip(change: Partial<Trip> = {}): Trip {
  return {
    id: fakeId(),
    destPlaceId: fakeId(),
    mode: "drive",
    worldId: "afterglow",
    startedAt: new Date(START_MS).toISOString(),
    endedAt: null,
    plannedMeters: 10_000,
    drivenMeters: 0,
    state: "planned",
    mileageEarned: 0,
    ...change,
  };
}

export function aPastTrip(change: Partial<Trip> = {}): Trip {
  const endedAt = new Date(START_MS + 17 * 60_000).toISOString();
  return aTrip({ state: "arrived", drivenMeters: 12_400, mileageEarned: 12, endedAt, ...change });
}
