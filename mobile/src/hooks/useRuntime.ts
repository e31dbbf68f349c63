import { createContext, useContext } from "react";
import { useStore, type ExtractState } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Runtime } from "@/services/runtime";
import type { Stores } from "@/store/stores";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error("This component must be inside a RuntimeContext.");
  return runtime;
}

type StoreName = Exclude<keyof Stores, "loaded">;

/** Part of a store. The component re-renders only when that part changes, compared shallowly. */
export function useSelect<Name extends StoreName, Value>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useRuntime().stores[name], useShallow(select));
}
