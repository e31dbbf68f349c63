import type { Step } from "@elseway/shared";
import { stepAhead, stepOnCard, type Course } from "./course";
import type { Prompt } from "./events";
import type { Motion } from "./motion";
import type { Track } from "./track";

const LEAD_SECONDS = 3;
/** An early prompt lets the speech before it run this long. */
const BREATH_MS = 3000;
/** A prompt that is already late is dropped if the next would cut it off within this time. */
const CROWDED_SECONDS = 5;
const LATE_METERS = 40;
/** Under half of the 50 m that distances are rounded to, so "800" is never said as "850". */
const MOST_EARLY_METERS = 24;
/** A shorter distance can't be rounded to 50 m and stay true. */
const LEAST_SPOKEN_METERS = 35;
/** A new route starts from a single fix, so its first turn may be this much nearer than it seems. */
const ORIGIN_ERROR_METERS = 10;
const CHAIN_SECONDS = 6;
/** A turn this soon after a chained one may come before the next fix does. */
const NO_FIX_SECONDS = 2;
const LONGEST_CHAIN = 3;

/** A maneuver's stages are numbered from its furthest prompt to the one at the maneuver. */
export interface Cue {
  stepIndex: number;
  stage: number;
}

/** What has been said about this route. Saying a stage spends the ones before it too. */
export interface Voice {
  spent: Cue[];
  spokeAtMs: number;
}

export interface VoiceStep {
  voice: Voice;
  prompt: Prompt;
}

type Travel = Pick<Motion, "speedMps" | "intervalSeconds" | "timeMs">;

const DEPARTURE: Cue = { stepIndex: 0, stage: 0 };
const FIRST_TURN: Cue = { stepIndex: 1, stage: 0 };

/** The nearest stage that is due at this distance from a maneuver, or null. */
function dueStage({ rules }: Course, meters: number, travel: Travel): number | null {
  const strideMeters = travel.speedMps * travel.intervalSeconds;
  const dueMeters = [
    ...rules.earlyPromptMeters.map((at) => at + Math.min(strideMeters / 2, MOST_EARLY_METERS)),
    Math.max(rules.lastPromptMeters, travel.speedMps * LEAD_SECONDS) + strideMeters,
  ];
  const stage = dueMeters.findLastIndex((due) => meters <= due);
  if (stage < 0) return null;
  if (stage === dueMeters.length - 1) return stage;

  const isLate = meters < rules.earlyPromptMeters[stage] - LATE_METERS;
  const isCrowded = meters - dueMeters[stage + 1] < travel.speedMps * CROWDED_SECONDS;
  return meters < LEAST_SPOKEN_METERS || (isLate && isCrowded) ? null : stage;
}

function chainFrom(course: Course, stepIndex: number, speedMps: number, longest: number): Step[] {
  const { route, rules, turnMeters, exitMeters } = course;
  let closeMeters = Math.max(rules.chainMeters, speedMps * CHAIN_SECONDS);
  let last = stepIndex;
  while (last - stepIndex + 1 < longest && turnMeters[last + 1] - exitMeters[last] <= closeMeters) {
    closeMeters = Math.max(rules.lastPromptMeters, speedMps * NO_FIX_SECONDS);
    last++;
  }
  return route.steps.slice(stepIndex, last + 1);
}

function isSpent({ spent }: Voice, { stepIndex, stage }: Cue): boolean {
  return spent.some((cue) => cue.stepIndex === stepIndex && cue.stage >= stage);
}

/** The step before is remembered too, since a poor fix can carry the position past it and back. */
function spend({ spent }: Voice, cue: Cue, timeMs: number): Voice {
  const recent = spent.filter(({ stepIndex }) => stepIndex >= cue.stepIndex - 1);
  return { spent: [...recent, cue], spokeAtMs: timeMs };
}

function turnPrompt(
  voice: Voice,
  course: Course,
  alongMeters: number,
  travel: Travel,
  mayBeEarly: boolean,
): VoiceStep | null {
  // A route can start on top of its first turn, which must still be spoken.
  const isAtStart = alongMeters < course.rules.cardHoldMeters && !isSpent(voice, FIRST_TURN);
  const stepIndex = isAtStart ? FIRST_TURN.stepIndex : stepAhead(course, alongMeters);
  const meters = course.turnMeters[stepIndex] - alongMeters;
  const isJustRerouted = isAtStart && voice.spent.length === 0;
  const stage = dueStage(course, meters - (isJustRerouted ? ORIGIN_ERROR_METERS : 0), travel);
  if (stage === null || isSpent(voice, { stepIndex, stage })) return null;

  const isEarly = stage < course.rules.earlyPromptMeters.length;
  if (isEarly && !(mayBeEarly && stepOnCard(course, alongMeters) === stepIndex)) return null;
  // Arriving has an announcement of its own.
  if (!isEarly && course.route.steps[stepIndex].maneuver === "arrive") return null;

  const turns = chainFrom(course, stepIndex, travel.speedMps, isEarly ? 2 : LONGEST_CHAIN);
  return {
    voice: spend(voice, { stepIndex, stage }, travel.timeMs),
    prompt: { departure: null, turns, meters: isEarly ? meters : null },
  };
}

/** The way to set off, with the first turn if that is already due. */
export function departurePrompt(course: Course, timeMs: number): VoiceStep {
  const voice = { spent: [DEPARTURE], spokeAtMs: timeMs };
  const departure = course.route.steps[0];
  const due = turnPrompt(voice, course, 0, { speedMps: 0, intervalSeconds: 1, timeMs }, true);
  if (due) return { voice: due.voice, prompt: { ...due.prompt, departure } };
  return { voice, prompt: { departure, turns: chainFrom(course, 0, 0, 2).slice(1), meters: null } };
}

/** The one prompt that this fix calls for, if any. */
export function duePrompt(
  voice: Voice,
  course: Course,
  { fit, strikes, position: { alongMeters } }: Track,
  motion: Motion,
): VoiceStep | null {
  if (fit === "none" || strikes > 0) return null;
  const hasBreathed = Math.abs(motion.timeMs - voice.spokeAtMs) >= BREATH_MS;
  const isFacingAway = fit === "doubtful";
  // A new route that starts another way than the user faces needs its first instruction.
  if (isFacingAway && hasBreathed && voice.spent.length === 0 && alongMeters < LATE_METERS) {
    return departurePrompt(course, motion.timeMs);
  }
  return turnPrompt(voice, course, alongMeters, motion, hasBreathed && !isFacingAway);
}
