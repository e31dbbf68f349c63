import type { RouteOption, RouteRequest } from "@elseway/shared";
import { failureOf, type ApiFailure } from "@/lib/apiError";
import { routeRequest } from "@/lib/routeRequest";
import type { ActiveTrip } from "@/store/guidanceStore";
import type { Stores } from "@/store/stores";
import type { Services } from "../types";

/** Has one request in flight at most. A withdrawn request's reply is never delivered. */
export interface RouteRequester {
  ask(trip: ActiveTrip, origin: RouteRequest["origin"]): void;
  withdraw(): void;
}

interface Replies {
  onRoute(route: RouteOption): void;
  onFailure(failure: ApiFailure): void;
}

export function createRouteRequester(
  { api, locale }: Pick<Services, "api" | "locale">,
  { settings }: Pick<Stores, "settings">,
  { onRoute, onFailure }: Replies,
): RouteRequester {
  let inFlight: AbortController | null = null;

  function withdraw(): void {
    inFlight?.abort();
    inFlight = null;
  }

  function deliver(request: AbortController, reply: () => void): void {
    if (inFlight !== request) return;
    inFlight = null;
    reply();
  }

  return {
    withdraw,
    ask({ destination, mode }, origin) {
      withdraw();
      const request = new AbortController();
      inFlight = request;
      const body = routeRequest({ origin, destination, mode }, settings.getState(), locale);
      api.routes({ ...body, alternatives: false }, request.signal).then(
        ([route]) => deliver(request, () => onRoute(route)),
        (error: unknown) => deliver(request, () => onFailure(failureOf(error))),
      );
    },
  };
}
