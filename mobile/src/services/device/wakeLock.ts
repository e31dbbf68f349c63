import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { Lifecycle, WakeLock } from "../types";
import { createQueue } from "./queue";

const TAG = "guidance";

/** The lock is refused or dropped while the app has no screen, so each return takes it again. */
export function createWakeLock(lifecycle: Lifecycle): WakeLock {
  const inTurn = createQueue();
  let held = false;

  function set(hold: boolean): void {
    held = hold;
    void inTurn(() => (hold ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)));
  }

  lifecycle.onForeground(() => {
    if (held) set(true);
  });
  return { hold: () => set(true), release: () => set(false) };
}
