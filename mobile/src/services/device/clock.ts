import type { Clock } from "../types";

const TICK_MS = 1000;

export const clock: Clock = {
  nowMs: () => Date.now(),
  onTick(listener) {
    const timer = setInterval(() => listener(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  },
};
