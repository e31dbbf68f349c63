import type { ApiFailure } from "../apiError";
import type { Fix } from "../fix";
import { arrivalOf, hasSetOut, isArriving, limitBeforeSettingOut } from "./arrival";
import { afterGap } from "./cadence";
import { paceFor } from "./camera";
import { stepOnCard, type Course } from "./course";
import type { GuidanceEvent } from "./events";
import { admit, secondsBetween } from "./fixGate";
import { readMotion, steadied, type Motion } from "./motion";
import { afterArrival, afterJump, count, metersSinceMark, type Odometer } from "./odometer";
import { positionAt } from "./position";
import { departurePrompt, duePrompt } from "./prompts";
import { askIfAllowed, settleRequest, watchEpisode } from "./reroute";
import { isGood } from "./rules";
import { initialState, type EngineState, type Transition } from "./state";
import { follow, trackFrom, type Track } from "./track";
import { freshVoice } from "./voice";

/**
 * The guidance engine: pure steps from a state and an input to a state and events. All time in it
 * comes from the fixes, so it behaves the same on a locked phone, in a simulator and in a replay.
 */

const TRUSTED_SECONDS = 10;

export interface Conditions {
  online: boolean;
}

export function begin(course: Course, startMs: number): Transition {
  const { voice, prompt } = departurePrompt(course, startMs);
  const state = { ...initialState(course, startMs), voice };
  return { state, events: [{ kind: "prompt", prompt }] };
}

/** A move that is not counted yet is enough, or a gap just after Start would shut off the end. */
function isUnderWay(course: Course, odometer: Odometer, motion: Motion): boolean {
  return hasSetOut(course, odometer.meters + metersSinceMark(odometer, motion));
}

function locate({ course, odometer, track }: EngineState, motion: Motion, mayLeap: boolean): Track {
  const limitMeters = isUnderWay(course, odometer, motion)
    ? Infinity
    : limitBeforeSettingOut(course, track);
  return follow(track, motion, course, { limitMeters, mayLeap });
}

function hasTurned(course: Course, before: Track, after: Track): boolean {
  const stepBefore = stepOnCard(course, before.position.alongMeters);
  return after.fit === "sure" && stepOnCard(course, after.position.alongMeters) > stepBefore;
}

/** Takes in one accepted fix. */
function observe(before: EngineState, fix: Fix, { online }: Conditions): Transition {
  const { course, trusted } = before;
  const motion = readMotion(before.motion, fix, course.rules);
  const track = locate(before, motion, !online || before.reroute.failure !== null);
  const odometer = count(before.odometer, before.track, track, motion);

  if (isUnderWay(course, odometer, motion) && isArriving(course, track, before.motion, motion)) {
    const final = afterArrival(odometer, course.line.lengthMeters, motion);
    return {
      state: { ...before, motion, track, odometer: final, arrived: true },
      events: [{ kind: "arrived", arrival: arrivalOf(course, track, motion) }],
    };
  }

  const { reroute, events } = watchEpisode(before.reroute, track, motion.timeMs);
  const keepsTrust = trusted && !isGood(fix) && secondsBetween(trusted, fix) < TRUSTED_SECONDS;
  // Someone who comes back to the route needs its prompts afresh.
  const isBack = before.track.status === "off" && track.status === "on";
  const state = {
    ...before,
    motion,
    trusted: keepsTrust ? trusted : steadied(trusted, motion),
    track,
    odometer,
    reroute,
    voice: isBack ? { ...before.voice, spent: [] } : before.voice,
    pace: paceFor(before.pace, motion.speedMps, course.rules),
  };
  return { state, events: hasTurned(course, before.track, track) ? [{ kind: "turned" }] : events };
}

/** Decides what to ask for and what to say, now that the position is up to date. */
function respond(state: EngineState, { online }: Conditions, isFresh: boolean): Transition {
  const { course, track, motion, trusted } = state;
  if (!motion || !trusted) return { state, events: [] };

  const wantsRoute = online && track.status !== "on";
  const { timeMs, speedMps } = motion;
  const { reroute, events } = askIfAllowed(state.reroute, wantsRoute, trusted, { timeMs, isFresh });
  const travel = { timeMs, speedMps, intervalSeconds: state.cadence.intervalSeconds };
  const due = duePrompt(state.voice, course, track, travel);
  return {
    state: { ...state, reroute, voice: due?.voice ?? state.voice },
    events: due ? [...events, { kind: "prompt", prompt: due.prompt }] : events,
  };
}

/**
 * Takes in the fixes of one delivery, in any order. Prompts and requests are decided after the
 * latest, so a batch yields nothing stale. With no fixes, it responds to changed conditions.
 */
export function advance(
  before: EngineState,
  fixes: readonly Fix[],
  conditions: Conditions,
): Transition {
  if (before.arrived) return { state: before, events: [] };
  let state = before;
  const events: GuidanceEvent[] = [];

  for (const given of [...fixes].sort((a, b) => a.timeMs - b.timeMs)) {
    const { gate, accepted, jumped } = admit(state.gate, given);
    state = { ...state, gate, poorFixes: isGood(given) ? 0 : state.poorFixes + 1 };
    if (jumped) state = { ...state, motion: null, odometer: afterJump(state.odometer) };
    for (const fix of accepted) {
      const observed = observe(state, fix, conditions);
      state = observed.state;
      events.push(...observed.events);
      if (state.arrived) return { state, events };
    }
  }

  const isFresh = state.motion !== before.motion;
  if (isFresh && before.motion && state.motion) {
    const cadence = afterGap(state.cadence, secondsBetween(before.motion, state.motion));
    state = { ...state, cadence };
  }

  // What must be said or asked comes first, so that nothing less urgent holds it up.
  const response = respond(state, conditions, isFresh);
  return { state: response.state, events: [...response.events, ...events] };
}

/** Swaps in the route that the request in flight brought, and finds the user on it at once. */
export function takeRoute(before: EngineState, course: Course): Transition {
  const { motion, trusted, reroute } = before;
  if (!motion || !reroute.pendingFrom || before.arrived) return { state: before, events: [] };

  const askedAtMs = reroute.askedAtMs ?? motion.timeMs;
  const swapped: EngineState = {
    ...before,
    course,
    track: trackFrom(positionAt(0, motion.speedMps, askedAtMs), "approaching"),
    reroute: settleRequest(reroute, null),
    voice: freshVoice(askedAtMs),
  };
  const user = trusted?.timeMs === motion.timeMs ? trusted : motion;
  const track = locate(swapped, user, false);
  const odometer = count(before.odometer, swapped.track, track, user);
  return respond({ ...swapped, track, odometer }, { online: true }, false);
}

export function failRequest(state: EngineState, failure: ApiFailure): Transition {
  const reroute = state.reroute.pendingFrom ? settleRequest(state.reroute, failure) : state.reroute;
  return { state: { ...state, reroute }, events: [] };
}
