import type { Place } from "@elseway/shared";
import { useMemo } from "react";
import type { MapCamera } from "@/services/map/types";
import { useSelect } from "./useRuntime";

/** Tilted, so that the worlds with solid buildings show their walls. */
const PLACE_VIEW = { zoom: 16.5, pitch: 45 };

/** The stored places, by id. */
export function useStoredPlaces(): ReadonlyMap<string | null, Place> {
  const places = useSelect("places", (state) => state.places);
  return useMemo(() => new Map(places.map((place) => [place.id, place])), [places]);
}

/** A place that was opened in this run or is stored on the phone. */
export function usePlace(id: string | undefined): Place | undefined {
  const opened = useSelect("device", ({ openedPlaces }) =>
    id && Object.hasOwn(openedPlaces, id) ? openedPlaces[id] : undefined,
  );
  const stored = useSelect("places", ({ places }) => places.find((place) => place.id === id));
  return opened ?? stored;
}

export function usePlaceCamera(center: Place | undefined): MapCamera {
  return useMemo(
    () => (center ? { kind: "point", center, ...PLACE_VIEW } : { kind: "free" }),
    [center],
  );
}
