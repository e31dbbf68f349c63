import { useMemo } from "react";
import { shallow } from "zustand/shallow";
import type { Feed, MapPuck } from "@/services/map/types";
import type { Stores } from "@/store/stores";
import { useRuntime } from "./useRuntime";

function currentPuck({ guidance, device }: Stores): MapPuck | null {
  const { progress } = guidance.getState();
  if (progress) {
    const { position, heading, onRoute, alongMeters } = progress;
    return {
      lat: position.lat,
      lng: position.lng,
      heading,
      alongMeters: onRoute ? alongMeters : null,
    };
  }
  const { fix } = device.getState();
  if (!fix) return null;
  const heading = fix.heading !== null && fix.heading >= 0 ? fix.heading : null;
  return { lat: fix.lat, lng: fix.lng, heading, alongMeters: null };
}

/** The puck for a map: on the route during a trip, and at the latest fix otherwise. */
export function usePuck(): Feed<MapPuck | null> {
  const { stores } = useRuntime();
  return useMemo(() => {
    let puck: MapPuck | null = null;
    const get = (): MapPuck | null => {
      const next = currentPuck(stores);
      if (!shallow(puck, next)) puck = next;
      return puck;
    };
    return {
      get,
      subscribe(listener) {
        let told = get();
        const check = (): void => {
          if (get() === told) return;
          told = puck;
          listener();
        };
        const stops = [stores.guidance.subscribe(check), stores.device.subscribe(check)];
        return () => stops.forEach((stop) => stop());
      },
    };
  }, [stores]);
}
