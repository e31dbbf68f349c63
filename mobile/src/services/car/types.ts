import type { Unsubscribe } from "../types";

/** The dashboard of a connected car. */
export interface CarDisplay {
  onConnection(listener: (connected: boolean) => void): Unsubscribe;
}
