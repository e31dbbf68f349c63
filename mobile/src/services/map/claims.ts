import { useId, useLayoutEffect } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import type { MapViewProps } from "./types";

/** For each display, its mounted views in the order that they last became active. */
export type Claims = StoreApi<Record<MapViewProps["display"], string[]>>;

export function createClaims(): Claims {
  return createStore(() => ({ phone: [] as string[], car: [] as string[] }));
}

/** Whether this view owns its display. When the owner unmounts, the one before it takes over. */
export function useClaim(claims: Claims, { display, active }: MapViewProps): boolean {
  const view = useId();
  useLayoutEffect(() => {
    if (active) reorder(claims, display, view, [view]);
  }, [claims, display, view, active]);
  useLayoutEffect(() => () => reorder(claims, display, view, []), [claims, display, view]);
  return useStore(claims, (views) => views[display].at(-1) === view);
}

function reorder(
  claims: Claims,
  display: MapViewProps["display"],
  view: string,
  last: string[],
): void {
  claims.setState((views) => ({
    [display]: [...views[display].filter((other) => other !== view), ...last],
  }));
}
