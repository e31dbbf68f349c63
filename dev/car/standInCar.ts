import { createStore, type StoreApi } from "zustand/vanilla";
import type { CarIntent, CarView } from "@/lib/car/screen";
import { createEmitter } from "@/lib/emitter";
import type { CarDisplay } from "@/services/car/types";

/** A prompt, and how far into the trip it came. */
export interface Heard {
  text: string;
  atMeters: number;
}

interface CarState {
  connected: boolean;
  view: CarView | null;
  heard: Heard | null;
}

export interface StandInCar extends CarDisplay {
  store: StoreApi<CarState>;
  connect(): void;
  disconnect(): void;
  /** A tap on the dashboard. */
  send(intent: CarIntent): void;
  /** The phone's voice, through the car's speakers. */
  hear(text: string): void;
}

const UNPLUGGED: CarState = { connected: false, view: null, heard: null };

/** A car that keeps what the presenter shows, for `Dashboard` to draw. */
export function createStandInCar(): StandInCar {
  const store = createStore<CarState>(() => UNPLUGGED);
  const intents = createEmitter<[CarIntent]>();
  return {
    store,
    connect: () => store.setState({ connected: true }),
    disconnect: () => store.setState(UNPLUGGED),
    send: intents.emit,
    hear(text) {
      const screen = store.getState().view?.screen;
      const atMeters = screen?.kind === "guidance" ? screen.progress.drivenMeters : 0;
      if (screen) store.setState({ heard: { text, atMeters } });
    },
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
