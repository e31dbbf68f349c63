import { createStore, type StoreApi } from "zustand/vanilla";
import type { CarIntent, CarView } from "@/lib/car/screen";
import { createEmitter } from "@/lib/emitter";
import type { CarDisplay } from "@/services/car/types";

interface CarState {
  connected: boolean;
  view: CarView | null;
}

export interface StandInCar extends CarDisplay {
  store: StoreApi<CarState>;
  connect(): void;
  disconnect(): void;
  /** A tap on the dashboard. */
  send(intent: CarIntent): void;
}

/** A car that keeps what the presenter shows, for `Dashboard` to draw. */
export function createStandInCar(): StandInCar {
  const store = createStore<CarState>(() => ({ connected: false, view: null }));
  const intents = createEmitter<[CarIntent]>();
  return {
    store,
    connect: () => store.setState({ connected: true }),
    disconnect: () => store.setState({ connected: false, view: null }),
    send: intents.emit,
    onIntent: intents.on,
    show: (view) => store.setState({ view }),
    onConnection(listener) {
      if (store.getState().connected) listener(true);
      return store.subscribe((now, before) => {
        if (now.connected !== before.connected) listener(now.connected);
      });
    },
  };
}
