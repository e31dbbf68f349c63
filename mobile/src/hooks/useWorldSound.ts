import { useCallback } from "react";
import { useRuntime } from "./useRuntime";

/** Plays a sound of the chosen world, never over speech. A sample is asked for, so it always plays. */
export function useWorldSound(): (name: "sample" | "reward") => void {
  const { services, stores } = useRuntime();
  return useCallback(
    (name) => {
      const { worldId, worldSounds, volume } = stores.settings.getState();
      if (stores.guidance.getState().speaking || (name === "reward" && !worldSounds)) return;
      void services.sounds.play(worldId, name, volume);
    },
    [services, stores],
  );
}
