import { metersBetween, type LatLng } from "@elseway/shared";
import { useRef } from "react";
import { useSelect } from "./useRuntime";

/** Where the user is or last was. It changes only after a move of the given size. */
export function usePosition(stepMeters: number): LatLng | null {
  const held = useRef<LatLng | null>(null);
  const lastPosition = useSelect("region", (region) => region.lastPosition);
  const live = useSelect("device", ({ fix }) => {
    if (fix && (!held.current || metersBetween(held.current, fix) > stepMeters)) {
      held.current = { lat: fix.lat, lng: fix.lng };
    }
    return held.current;
  });
  return live ?? lastPosition;
}
