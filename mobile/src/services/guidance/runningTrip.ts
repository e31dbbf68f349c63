import { turnBetween, type RouteOption, type Units } from "@elseway/shared";
import type { Fix } from "@/lib/fix";
import { bookmarkOf, resume } from "@/lib/guidance/bookmark";
import { planCourse, type Course } from "@/lib/guidance/course";
import { advance, begin, failRequest, takeRoute } from "@/lib/guidance/engine";
import type { GuidanceEvent } from "@/lib/guidance/events";
import { doubtClock } from "@/lib/guidance/fixGate";
import { noticeOf } from "@/lib/guidance/notice";
import { followsCompass, progressOf, SILENCE_SECONDS } from "@/lib/guidance/progress";
import { arrivalText, promptText, REROUTING_TEXT } from "@/lib/guidance/speechText";
import type { Transition } from "@/lib/guidance/state";
import type { LastLeg } from "@/lib/guidance/view";
import { resolveUnits } from "@/lib/units";
import type { ActiveTrip } from "@/store/guidanceStore";
import type { Stores } from "@/store/stores";
import type { Services } from "../types";
import type { Announcer } from "./announcer";
import { createRouteRequester } from "./routeRequester";
import type { SavedTrip, Standing } from "./savedTrip";
import type { TripHolds } from "./tripHolds";

const SAVE_EVERY_MS = 5000;
/** A compass trembles, and each published heading moves the camera. */
const COMPASS_STEP_DEGREES = 4;

export interface TripContext {
  services: Services;
  stores: Stores;
  announcer: Announcer;
  holds: TripHolds;
  saved: SavedTrip;
  onArrival(lastLeg: LastLeg | null): void;
}

/** One trip under way: feeds the engine, carries out its events and publishes its state. */
export interface RunningTrip {
  id: string;
  /** Publishes the trip, and announces it unless it is being resumed. */
  open(): void;
  /** With no fixes, it responds to a change in the network or in location access. */
  update(fixes: readonly Fix[]): void;
  tick(): void;
  turnCompass(heading: number): void;
  save(): void;
  drivenMeters(): number;
  movedAtMs(): number;
  /** Drops the request in flight. */
  stop(): void;
}

function courseOf({ route, mode, destination }: ActiveTrip): Course {
  return planCourse(route, mode, destination);
}

export function createRunningTrip(
  { services, stores, announcer, holds, saved, onArrival }: TripContext,
  firstTrip: ActiveTrip,
  standing: Standing | null,
): RunningTrip {
  const { clock } = services;
  const openedAtMs = clock.nowMs();
  const opening: Transition = standing
    ? { state: resume(courseOf(firstTrip), standing.bookmark), events: [] }
    : begin(courseOf(firstTrip), openedAtMs);

  let trip = firstTrip;
  let state = opening.state;
  let compass: number | null = null;
  let savedMeters = 0;
  /** The clock has been set back if it reads earlier than this. */
  let latestMs = standing?.bookmark.lastFix?.timeMs ?? openedAtMs;
  /** By the clock, when each thing last happened. */
  const lastMs = {
    heard: openedAtMs,
    placed: openedAtMs,
    moved: standing?.movedAtMs ?? openedAtMs,
    saved: openedAtMs,
  };

  const requester = createRouteRequester(services, stores, {
    onRoute: swapRoute,
    onFailure: (failure) => apply(failRequest(state, failure)),
  });

  const units = (): Units => resolveUnits(stores.settings.getState().units, services.locale);
  const secondsSince = (timeMs: number): number => (clock.nowMs() - timeMs) / 1000;

  function publish(): void {
    const { online, locationAccess: access } = stores.device.getState();
    const silentSeconds = secondsSince(lastMs.heard);
    const unplacedSeconds = secondsSince(lastMs.placed);
    const moment = { nowMs: clock.nowMs(), silentSeconds, unplacedSeconds, compass };
    const circumstances = { access, online, silentSeconds, inBackground: holds.inBackground() };
    stores.guidance.setState({
      trip,
      progress: progressOf(state, moment),
      notice: noticeOf(state, circumstances),
    });
  }

  function save(): void {
    lastMs.saved = clock.nowMs();
    savedMeters = state.odometer.meters;
    const { muted } = stores.guidance.getState();
    saved.saveStanding(trip.id, { bookmark: bookmarkOf(state), muted, movedAtMs: lastMs.moved });
  }

  function carryOut(event: GuidanceEvent): void {
    switch (event.kind) {
      case "prompt":
        return announcer.say(promptText(event.prompt, units()), "direction");
      case "turned":
        return announcer.play("turn");
      case "request-route":
        return requester.ask(trip, event.origin);
      case "rerouting":
        announcer.say(REROUTING_TEXT, "news");
        return announcer.play("reroute");
      case "arrived":
        // Speech starts first: it is what keeps a locked phone awake once location updates stop.
        announcer.say(arrivalText(trip.destination.name, event.arrival, units()), "news");
        announcer.play("arrival");
        return onArrival(event.arrival.lastLeg);
    }
  }

  function apply({ state: next, events }: Transition): void {
    const nowMs = clock.nowMs();
    if (next.track.position !== state.track.position) lastMs.placed = nowMs;
    if (next.odometer.meters > state.odometer.meters) lastMs.moved = nowMs;
    state = next;
    if (!state.reroute.pendingFrom) requester.withdraw();

    const isSaveDue =
      state.odometer.meters > savedMeters && Math.abs(nowMs - lastMs.saved) >= SAVE_EVERY_MS;
    if (!state.arrived && (events.length > 0 || isSaveDue)) save();
    events.forEach(carryOut);
    if (state.arrived) return;
    publish();
    holds.reach(state.track.position.alongMeters);
  }

  function swapRoute(route: RouteOption): void {
    trip = { ...trip, route: { ...route, tripId: trip.id } };
    announcer.dropDirection();
    saved.saveRoute(trip);
    apply(takeRoute(state, courseOf(trip)));
    save();
    holds.holdFor(trip);
  }

  return {
    id: trip.id,
    save,
    stop: requester.withdraw,
    drivenMeters: () => state.odometer.meters,
    movedAtMs: () => lastMs.moved,
    open() {
      const muted = standing?.muted ?? !stores.settings.getState().voiceOn;
      stores.guidance.setState({ muted });
      holds.holdFor(trip);
      if (!standing) saved.saveRoute(trip);
      apply(opening);
      if (!standing) announcer.play("start");
    },
    update(fixes) {
      const nowMs = clock.nowMs();
      if (nowMs < latestMs) state = { ...state, gate: doubtClock(state.gate) };
      latestMs = nowMs;
      if (fixes.length > 0) lastMs.heard = nowMs;
      apply(advance(state, fixes, { online: stores.device.getState().online }));
    },
    tick() {
      if (secondsSince(lastMs.placed) >= SILENCE_SECONDS) publish();
    },
    turnCompass(heading) {
      const isTremble =
        compass !== null && Math.abs(turnBetween(compass, heading)) < COMPASS_STEP_DEGREES;
      if (isTremble || !(heading >= 0)) return;
      compass = heading;
      if (followsCompass(state)) publish();
    },
  };
}
