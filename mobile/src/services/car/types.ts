import type { CarIntent, CarView } from "@/lib/car/screen";
import type { Unsubscribe } from "../types";

/** The dashboard of a connected car. It draws what it is given and decides nothing. */
export interface CarDisplay {
  /** Also fires for a car that was connected before the app started. */
  onConnection(listener: (connected: boolean) => void): Unsubscribe;
  onIntent(listener: (intent: CarIntent) => void): Unsubscribe;
  /** Called while connected, with every change. */
  show(view: CarView): void;
}
