import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { RuntimeContext } from "@/hooks/useRuntime";
import { WorldContext } from "@/hooks/useWorld";
import type { Runtime } from "@/services/runtime";
import { worldById } from "@/worlds/catalogue";
import { FONT_FILES } from "../../assets/fonts";

interface WorldScopeProps {
  runtime: Runtime;
  /** Shown until the stored state and the fonts have loaded. */
  splash?: ReactNode;
  children: ReactNode;
}

/** The root of any display: gives its components the runtime and the chosen world. */
export function WorldScope({ runtime, splash, children }: WorldScopeProps): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = useStore(runtime.stores.device, (device) => device.ready);
  const world = useStore(runtime.stores.settings, ({ worldId }) => worldById(worldId));
  if (!ready || !(fontsLoaded || fontError)) return splash;
  return (
    <RuntimeContext value={runtime}>
      <WorldContext value={world}>{children}</WorldContext>
    </RuntimeContext>
  );
}
