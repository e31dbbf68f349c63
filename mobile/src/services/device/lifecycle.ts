import { AutoPlayModules, HybridAutoPlay } from "@iternio/react-native-auto-play";
import { createEmitter } from "@/lib/emitter";
import type { Lifecycle } from "../types";

/** Follows the phone's own scene, because AppState stays "active" while CarPlay shows the app. */
export function createLifecycle(): Lifecycle {
  const returns = createEmitter();
  HybridAutoPlay.addListenerRenderState(AutoPlayModules.App, (state) => {
    if (state === "didAppear") returns.emit();
  });
  return { onForeground: returns.on };
}
