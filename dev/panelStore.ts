import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStorage } from "@/services/types";

interface PanelState {
  /** Survives a reload, so that a cold start with no signal can be tried. */
  offline: boolean;
  /** The next tap on the map moves the simulated position there. */
  placing: boolean;
  /** What was spoken, oldest first. */
  captions: string[];
}

export type PanelStore = StoreApi<PanelState>;

export function createPanelStore(storage: KeyValueStorage): PanelStore {
  return createStore<PanelState>()(
    persist((): PanelState => ({ offline: false, placing: false, captions: [] }), {
      name: "elseway-dev.panel",
      storage: createJSONStorage(() => storage),
      partialize: ({ offline }) => ({ offline }),
    }),
  );
}
