import { placeSchema, type Place } from "@elseway/shared";
import { z } from "zod";
import {
  savedPlaceSchema,
  searchEntrySchema,
  type SavedKind,
  type SearchEntry,
} from "@/lib/records";
import { createPersistedStore, type PersistedStore, type StoreContext } from "./persisted";

const schema = z.object({
  places: z.array(placeSchema),
  saved: z.array(savedPlaceSchema),
  /** Oldest first. */
  searches: z.array(searchEntrySchema),
});

export type PlaceData = z.infer<typeof schema>;

interface PlaceActions {
  /** Keeps a place for a trip to refer to. */
  remember(place: Place): void;
  /** There is one Home and one Work, and a place is a favourite once. */
  save(place: Place, kind: SavedKind, label: string): void;
  relabel(savedId: string, label: string): void;
  unsave(savedId: string): void;
  /** A repeated search moves to the top. */
  recordSearch(query: string, place: Place | null): void;
  forgetSearches(matches: (entry: SearchEntry) => boolean): void;
}

export type PlaceState = PlaceData & PlaceActions;

function withPlace(places: Place[], found: Place): Place[] {
  const place = placeSchema.parse(found);
  return places.some(({ id }) => id === place.id)
    ? places.map((known) => (known.id === place.id ? place : known))
    : [...places, place];
}

/** A place is kept for as long as a saved place, a search or a trip refers to it. */
export function createPlaceStore(
  context: StoreContext,
  tripPlaceIds: () => string[] | null,
): PersistedStore<PlaceState> {
  const stamp = (): { id: string; createdAt: string } => ({
    id: context.newId(),
    createdAt: new Date(context.clock.nowMs()).toISOString(),
  });

  return createPersistedStore<PlaceData, PlaceActions>(context, {
    name: "places",
    version: 1,
    schema,
    initial: { places: [], saved: [], searches: [] },
    actions(set, get) {
      function setAndPrune(change: Partial<PlaceData>): void {
        const { places, saved, searches } = { ...get(), ...change };
        const ofTrips = tripPlaceIds();
        // Trips that could not be read may still refer to any of them.
        if (!ofTrips) return set(change);
        const used = new Set([...ofTrips, ...[...saved, ...searches].map((one) => one.placeId)]);
        set({ saved, searches, places: places.filter(({ id }) => used.has(id)) });
      }

      return {
        remember: (place) => set({ places: withPlace(get().places, place) }),
        save(place, kind, label) {
          const others = get().saved.filter(
            (entry) => entry.kind !== kind || (kind === "favourite" && entry.placeId !== place.id),
          );
          setAndPrune({
            places: withPlace(get().places, place),
            saved: [...others, { ...stamp(), placeId: place.id, kind, label }],
          });
        },
        relabel: (savedId, label) =>
          set({ saved: get().saved.map((one) => (one.id === savedId ? { ...one, label } : one)) }),
        unsave: (savedId) => setAndPrune({ saved: get().saved.filter(({ id }) => id !== savedId) }),
        recordSearch(query, place) {
          const { places, searches } = get();
          const placeId = place?.id ?? null;
          const isRepeat = (entry: SearchEntry): boolean =>
            entry.placeId
              ? entry.placeId === placeId
              : entry.query.toLowerCase() === query.toLowerCase();
          setAndPrune({
            places: place ? withPlace(places, place) : places,
            searches: [...searches.filter((one) => !isRepeat(one)), { ...stamp(), query, placeId }],
          });
        },
        forgetSearches: (matches) =>
          setAndPrune({ searches: get().searches.filter((entry) => !matches(entry)) }),
      };
    },
  });
}
