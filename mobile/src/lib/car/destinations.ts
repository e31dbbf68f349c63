import type { Place } from "@elseway/shared";
import type { SavedKind, SavedPlace, SearchEntry, Trip } from "../records";
import type { CarRow, CarSection } from "./screen";

/** Cars cut a list to as few as 12 rows while driving, so recents leave room for saved places. */
const MAX_RECENTS = 4;
const MAX_SAVED = 18;

interface Records {
  places: readonly Place[];
  saved: readonly SavedPlace[];
  searches: readonly SearchEntry[];
  trips: readonly Trip[];
}

/** Home and Work, then recent places, then saved ones, newest first. No section is empty. */
export function destinationSections({ places, saved, searches, trips }: Records): CarSection[] {
  const byId = new Map<string | null, Place>(places.map((place) => [place.id, place]));

  function row(icon: CarRow["icon"], placeId: string | null, label?: string): CarRow[] {
    const place = byId.get(placeId);
    if (!place) return [];
    const title = label ?? place.name;
    return [{ icon, title, detail: title === place.name ? place.address : place.name, place }];
  }

  function savedRows(kind: SavedKind): CarRow[] {
    return saved.flatMap((one) => (one.kind === kind ? row(kind, one.placeId, one.label) : []));
  }

  const visits = [
    ...trips.map((trip) => ({ placeId: trip.destPlaceId, atMs: Date.parse(trip.startedAt) })),
    ...searches.map((entry) => ({ placeId: entry.placeId, atMs: Date.parse(entry.createdAt) })),
  ].sort((a, b) => a.atMs - b.atMs);
  const recentIds = new Set(visits.map(({ placeId }) => placeId).reverse());
  saved.forEach(({ placeId }) => recentIds.delete(placeId));
  const recents = [...recentIds].flatMap((placeId) => row("history", placeId));

  return [
    { title: "Shortcuts", rows: [...savedRows("home"), ...savedRows("work")] },
    { title: "Recent", rows: recents.slice(0, MAX_RECENTS) },
    { title: "Saved", rows: savedRows("favourite").reverse().slice(0, MAX_SAVED) },
  ].filter(({ rows }) => rows.length > 0);
}
