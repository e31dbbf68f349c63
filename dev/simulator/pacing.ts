import type { StoreApi } from "zustand/vanilla";
import type { Unsubscribe } from "@/services/types";
import type { Stores } from "@/store/stores";
import type { SimulatorControls } from "./controls";

/**
 * Ties virtual time to real time. The server answers in real time whatever the multiplier, so while
 * the app waits for a route a virtual second takes a real one.
 */

const FRAME_MS = 50;
/** A hidden tab's timers are held back; it doesn't race to catch up when it is shown again. */
const LONGEST_FRAME_MS = 2000;

interface Pacing {
  controls: StoreApi<SimulatorControls>;
  stores: Stores;
  passSecond(): void;
  afterSeconds(): void;
}

function rateOf({ controls, stores }: Pacing): number {
  const { paused, multiplier, useDevice, wrongTurn } = controls.getState();
  const { progress } = stores.guidance.getState();
  if (useDevice) return 1;
  if (paused || wrongTurn === "searching") return 0;
  const mayBeRerouting = !progress?.onRoute && stores.device.getState().online;
  return progress && !mayBeRerouting ? multiplier : 1;
}

export function runInRealTime(pacing: Pacing): Unsubscribe {
  let frameAtMs = Date.now();
  let owedSeconds = 0;

  const timer = setInterval(() => {
    const rate = rateOf(pacing);
    const nowMs = Date.now();
    owedSeconds += (rate * Math.min(nowMs - frameAtMs, LONGEST_FRAME_MS)) / 1000;
    frameAtMs = nowMs;
    if (owedSeconds < 1) return;
    for (; owedSeconds >= 1 && rateOf(pacing) === rate; owedSeconds--) pacing.passSecond();
    owedSeconds %= 1;
    pacing.afterSeconds();
  }, FRAME_MS);
  return () => clearInterval(timer);
}

/** Waits for the reroute in flight, if there is one, for a second at most. */
export async function settleReroute({ guidance }: Stores): Promise<void> {
  if (guidance.getState().notice !== "rerouting") return;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finish, 1000);
    const unsubscribe = guidance.subscribe(({ notice }) => notice !== "rerouting" && finish());
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
