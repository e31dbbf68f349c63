import type { Place, RouteOption, TravelMode } from "@elseway/shared";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useMemo, useState } from "react";
import { ApiError } from "@/lib/apiError";
import { avoidanceWarning, keepChoice, ROUTE_REFRESH_MS } from "@/lib/routeChoice";
import { usePosition } from "./usePosition";
import { useRuntime, useSelect } from "./useRuntime";

/** Routes are found again after a move this long, as when a fresh fix replaces an old one. */
const STALE_AFTER_METERS = 500;

export interface RoutePreview {
  hasFix: boolean;
  /** The last good answer, which stays when a refresh fails. */
  routes: RouteOption[] | undefined;
  chosen: RouteOption | undefined;
  warning: string | null;
  error: unknown;
  choose(routeId: string): void;
  retry(): void;
}

export function useRoutePreview(destination: Place, mode: TravelMode): RoutePreview {
  const { directions, stores } = useRuntime();
  const hasFix = useSelect("device", ({ fix }) => fix !== null);
  const avoid = useSelect("settings", ({ avoidTolls, avoidHighways }) => ({
    avoidTolls,
    avoidHighways,
  }));
  const origin = usePosition(STALE_AFTER_METERS);
  const focused = useIsFocused();
  const [choice, setChoice] = useState<{ mode: TravelMode; route: RouteOption } | null>(null);

  const {
    data: routes,
    error,
    refetch,
  } = useQuery<RouteOption[]>({
    queryKey: ["routes", mode, destination.id, avoid, origin],
    placeholderData: (before, asked) => (asked?.queryKey[1] === mode ? before : undefined),
    queryFn({ signal }) {
      const { fix } = stores.device.getState();
      if (!fix) throw new ApiError("unreachable");
      return directions.find(fix, destination, mode, signal);
    },
    enabled: hasFix && focused,
    refetchInterval: ROUTE_REFRESH_MS,
  });

  const chosen = useMemo(
    () => routes && keepChoice(routes, choice?.mode === mode ? choice.route : null),
    [routes, choice, mode],
  );
  return {
    hasFix,
    routes,
    chosen,
    error,
    warning: chosen && mode === "drive" ? avoidanceWarning(chosen, avoid) : null,
    choose(routeId) {
      const route = routes?.find(({ id }) => id === routeId);
      if (route) setChoice({ mode, route });
    },
    retry: () => refetch(),
  };
}
