import { useCallback, useSyncExternalStore } from "react";
import { useRuntime } from "./useRuntime";

const MINUTE_MS = 60_000;

/** The time in milliseconds, to the nearest minute, so it changes once a minute. */
export function useMinute(): number {
  const { clock } = useRuntime().services;
  const subscribe = useCallback((notify: () => void) => clock.onTick(notify), [clock]);
  return useSyncExternalStore(subscribe, () => Math.round(clock.nowMs() / MINUTE_MS) * MINUTE_MS);
}
