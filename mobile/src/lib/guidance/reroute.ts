import { metersBetween, type LatLng } from "@elseway/shared";
import type { ApiFailure } from "../apiError";
import type { GuidanceEvent } from "./events";
import type { Motion } from "./motion";
import type { Track } from "./track";

const REQUEST_GAP_MS = 10_000;
/** Just over the API client's own timeout, which can't fire while timers are frozen. */
const REQUEST_EXPIRY_MS = 12_000;
const ASK_AGAIN_METERS = 50;
const EPISODE_END_MS = 15_000;

/** One spell off the route, however many requests and new routes it takes. */
interface Episode {
  announced: boolean;
  lastOffMs: number;
}

export interface Reroute {
  episode: Episode | null;
  /** Where the request in flight was made. */
  pendingFrom: LatLng | null;
  askedAtMs: number | null;
  /** The request was made some unknown time after `askedAtMs`, so the next fix will date it. */
  isUndated: boolean;
  /** The server has had its say about this place, so asking near it again is no use. */
  answeredFrom: LatLng | null;
  /** Why the last request brought no route. Cleared on a route. */
  failure: ApiFailure | null;
}

export interface RerouteStep {
  reroute: Reroute;
  events: GuidanceEvent[];
}

interface LatestFix {
  timeMs: number;
  /** False when something else has happened since, such as the network coming back. */
  isFresh: boolean;
}

export const NO_REROUTE: Reroute = {
  episode: null,
  pendingFrom: null,
  askedAtMs: null,
  isUndated: false,
  answeredFrom: null,
  failure: null,
};

/** Opens and closes episodes. Coming back to the route withdraws a request in flight. */
export function watchEpisode(before: Reroute, track: Track, timeMs: number): RerouteStep {
  const reroute = before.isUndated ? { ...before, askedAtMs: timeMs, isUndated: false } : before;
  const { episode } = reroute;
  if (track.status !== "on") {
    const announced = episode?.announced ?? false;
    return {
      reroute: { ...reroute, episode: { announced, lastOffMs: timeMs } },
      events: episode ? [] : [{ kind: "left-route" }],
    };
  }
  if (!episode) return { reroute, events: [] };

  const isOver = track.strikes === 0 && timeMs - episode.lastOffMs >= EPISODE_END_MS;
  return {
    reroute: { ...reroute, episode: isOver ? null : episode, pendingFrom: null, failure: null },
    events: [],
  };
}

/** Closes the request in flight. A null failure means that a route came. */
export function settleRequest(reroute: Reroute, failure: ApiFailure | null): Reroute {
  const answeredFrom = failure === "unreachable" ? null : reroute.pendingFrom;
  return { ...reroute, pendingFrom: null, answeredFrom, failure };
}

function dropStale(before: Reroute, here: LatLng, timeMs: number): Reroute {
  const isHung = before.pendingFrom && timeMs - (before.askedAtMs ?? timeMs) >= REQUEST_EXPIRY_MS;
  const reroute = isHung ? settleRequest(before, "unreachable") : before;
  const hasMovedOn =
    reroute.answeredFrom && metersBetween(reroute.answeredFrom, here) >= ASK_AGAIN_METERS;
  return hasMovedOn ? { ...reroute, answeredFrom: null } : reroute;
}

/** Asks for a route from `here` if one is wanted and every limit allows it. */
export function askIfAllowed(
  before: Reroute,
  isWanted: boolean,
  here: Motion,
  { timeMs, isFresh }: LatestFix,
): RerouteStep {
  const reroute = dropStale(before, here, timeMs);
  const { episode, pendingFrom, answeredFrom, askedAtMs } = reroute;
  const isTooSoon = askedAtMs !== null && timeMs - askedAtMs < REQUEST_GAP_MS;
  if (!isWanted || !episode || pendingFrom || answeredFrom || isTooSoon) {
    return { reroute, events: [] };
  }

  const from = { lat: here.lat, lng: here.lng };
  const origin = here.heading === null ? from : { ...from, heading: here.heading };
  const request: GuidanceEvent = { kind: "request-route", origin };
  return {
    reroute: {
      ...reroute,
      episode: { ...episode, announced: true },
      pendingFrom: from,
      askedAtMs: timeMs,
      isUndated: !isFresh,
    },
    events: episode.announced ? [request] : [request, { kind: "rerouting" }],
  };
}
