import type { Place, RouteOption } from "@elseway/shared";
import { failureOf, type ApiFailure } from "@/lib/apiError";
import type { Fix } from "@/lib/fix";
import { keepChoice, ROUTE_REFRESH_MS } from "@/lib/routeChoice";
import type { Runtime } from "../runtime";

export type RouteSearchState =
  | { kind: "locating" | "searching" }
  | { kind: "failed"; failure: ApiFailure }
  | { kind: "found"; routes: RouteOption[]; chosen: RouteOption };

export interface RouteSearch {
  destination: Place;
  state(): RouteSearchState;
  choose(routeId: string): void;
  close(): void;
}

/** Keeps the driving routes to one place fresh. The last good answer outlives a failed refresh. */
export function searchRoutes(
  { services: { clock }, stores, directions }: Runtime,
  destination: Place,
  onChange: () => void,
): RouteSearch {
  const closing = new AbortController();
  let state: RouteSearchState = { kind: "locating" };
  let askedAtMs = -Infinity;

  async function ask(origin: Fix): Promise<void> {
    if (state.kind === "locating") state = { kind: "searching" };
    try {
      const routes = await directions.find(origin, destination, "drive", closing.signal);
      const chosen = keepChoice(routes, state.kind === "found" ? state.chosen : null);
      state = { kind: "found", routes, chosen };
    } catch (error) {
      if (state.kind !== "found") state = { kind: "failed", failure: failureOf(error) };
    }
    if (!closing.signal.aborted) onChange();
  }

  function askIfDue(): boolean {
    const { fix } = stores.device.getState();
    if (!fix || clock.nowMs() - askedAtMs < ROUTE_REFRESH_MS) return false;
    askedAtMs = clock.nowMs();
    void ask(fix);
    return true;
  }

  // Fixes keep the time too, since timers stop on a locked phone.
  const stops = [clock.onTick, stores.device.subscribe].map((subscribe) =>
    subscribe(() => {
      if (askIfDue()) onChange();
    }),
  );
  askIfDue();

  return {
    destination,
    state: () => state,
    choose(routeId) {
      if (state.kind !== "found") return;
      state = { ...state, chosen: state.routes.find(({ id }) => id === routeId) ?? state.chosen };
    },
    close() {
      closing.abort();
      stops.forEach((stop) => stop());
    },
  };
}
