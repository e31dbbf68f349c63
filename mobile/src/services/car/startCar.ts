import type { Runtime } from "../runtime";
import type { Unsubscribe } from "../types";
import { presentCar } from "./presenter";

/**
 * Presents the app on the car whenever one is connected. An entry point calls this outside React,
 * because a car can launch the app with no phone screen.
 */
export function startCar(runtime: Runtime): void {
  const { car, location } = runtime.services;
  let stopPresenting: Unsubscribe | null = null;

  car?.onConnection((connected) => {
    stopPresenting?.();
    stopPresenting = connected ? presentCar(runtime, car) : null;
    // Not before a killed process has resumed its trip, or this could stop that trip's fixes.
    void runtime.started.then(() => location.setCarConnected?.(connected));
  });
}
