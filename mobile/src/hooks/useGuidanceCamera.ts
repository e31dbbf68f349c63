import { boundsOf, toLngLat } from "@elseway/shared";
import { useMemo, useState } from "react";
import { lineOf, sliceLine } from "@/lib/guidance/line";
import type { MapCamera } from "@/services/map/types";
import { useSelect } from "./useRuntime";

/** The overview tightens each time that another twentieth of the route is behind. */
const OVERVIEW_STEPS = 20;

export type CameraMode = "follow" | "overview" | "free";

interface GuidanceCamera {
  mode: CameraMode;
  setMode(mode: CameraMode): void;
  /** Null while following. */
  camera: MapCamera | null;
}

/** The trip's camera in a given mode, on the phone or in the car. Null while following. */
export function useCameraFor(mode: CameraMode): MapCamera | null {
  const trip = useSelect("guidance", (state) => state.trip);
  const fromMeters = useSelect("guidance", ({ trip, progress }) => {
    if (mode !== "overview" || !trip || !progress) return 0;
    const stride = Math.max(1, trip.route.meters / OVERVIEW_STEPS);
    return Math.floor(progress.alongMeters / stride) * stride;
  });

  return useMemo((): MapCamera | null => {
    if (mode === "free") return { kind: "free" };
    if (mode === "follow" || !trip) return null;
    const line = lineOf(trip.route);
    const ahead = sliceLine(line, fromMeters, line.lengthMeters);
    return { kind: "bounds", bounds: boundsOf([...ahead, toLngLat(trip.destination)]) };
  }, [mode, trip, fromMeters]);
}

export function useGuidanceCamera(): GuidanceCamera {
  const [mode, setMode] = useState<CameraMode>("follow");
  return { mode, setMode, camera: useCameraFor(mode) };
}
