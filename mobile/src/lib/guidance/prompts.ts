import type { Step } from "@elseway/shared";
import { stepAhead, stepOnCard, stretchAt, type Course } from "./course";
import type { Prompt } from "./events";
import { isStanding } from "./motion";
import type { ModeRules } from "./rules";
import { secondsToSay } from "./speechText";
import type { Track } from "./track";
import { afterSaying, freshVoice, isSpeaking, isSpent, type Cue, type Voice } from "./voice";

const LEAD_SECONDS = 3;
const LATE_METERS = 40;
/** A late prompt is worth saying only if this much silence follows it. */
const PAUSE_SECONDS = 2;
/** Under half of the 50 m that distances are rounded to, so "800" is never said as "850". */
const MOST_EARLY_METERS = 24;
/** A shorter distance can't be rounded to 50 m and stay true. */
const LEAST_SPOKEN_METERS = 35;
/** Any earlier than this, a bare "Turn left" could be taken to mean another street. */
const MOST_EARLY_SECONDS = 3;
/** A new route may start this far from where the user truly is. */
const ORIGIN_ERROR_METERS = 10;
const CHAIN_SECONDS = 6;
/** A turn this soon after a chained one may come before the next fix does. */
const NO_FIX_SECONDS = 2;
const LONGEST_CHAIN = 3;
/** A receiver coasts through a tunnel shorter than this. */
const UNDERPASS_METERS = 100;
const TUNNEL_STAGE = -1;
/** A turn that was named this recently needs no reminder at a tunnel. */
const REMEMBERED_MS = 10_000;

export interface VoiceStep {
  voice: Voice;
  prompt: Prompt;
}

interface DuePrompt {
  cue: Cue;
  prompt: Prompt;
}

export interface Travel {
  timeMs: number;
  speedMps: number;
  /** Until the next chance to speak. */
  intervalSeconds: number;
}

const DEPARTURE: Cue = { stepIndex: 0, stage: 0 };
const FIRST_TURN: Cue = { stepIndex: 1, stage: 0 };

/**
 * How far from a maneuver each stage falls due: the early ones, the last chance to speak before it,
 * and the maneuver itself. The last two differ only when fixes come far apart.
 */
function stageMeters(rules: ModeRules, { speedMps, intervalSeconds }: Travel): number[] {
  const strideMeters = speedMps * intervalSeconds;
  const leadMeters = Math.max(rules.lastPromptMeters, speedMps * LEAD_SECONDS);
  const bareMeters = Math.max(LEAST_SPOKEN_METERS, leadMeters + speedMps * MOST_EARLY_SECONDS);
  return [
    ...rules.earlyPromptMeters.map((at) => at + Math.min(strideMeters / 2, MOST_EARLY_METERS)),
    leadMeters + strideMeters,
    Math.min(leadMeters + strideMeters, bareMeters),
  ];
}

function chainFrom(course: Course, stepIndex: number, travel: Travel, longest: number): Step[] {
  const { route, rules, turnMeters, exitMeters } = course;
  const metersIn = (seconds: number): number =>
    travel.speedMps * Math.max(seconds, travel.intervalSeconds);
  let closeMeters = Math.max(rules.chainMeters, metersIn(CHAIN_SECONDS));
  let last = stepIndex;
  while (last - stepIndex + 1 < longest && turnMeters[last + 1] - exitMeters[last] <= closeMeters) {
    closeMeters = Math.max(rules.lastPromptMeters, metersIn(NO_FIX_SECONDS));
    last++;
  }
  return route.steps.slice(stepIndex, last + 1);
}

/** A prompt ahead of a maneuver, fitted to the time before the next. Null if it adds nothing. */
function earlyPrompt(course: Course, cue: Cue, meters: number, travel: Travel): Prompt | null {
  const { rules, route } = course;
  const { stepIndex, stage } = cue;
  const isLate = meters < rules.earlyPromptMeters[stage] - LATE_METERS;
  const nextSaysTheSame = meters < 2 * (rules.earlyPromptMeters[stage + 1] ?? 0);
  if (meters < LEAST_SPOKEN_METERS || nextSaysTheSame) return null;

  // Someone who has just turned or set off is about to go faster.
  const step = route.steps[stepIndex - 1];
  const speedMps = Math.max(travel.speedMps, step.meters / Math.max(1, step.seconds));
  const nextMeters = stageMeters(rules, { ...travel, speedMps })[stage + 1];
  const freeSeconds = Math.max(travel.intervalSeconds, (meters - nextMeters) / speedMps);
  const prompt = { turns: chainFrom(course, stepIndex, travel, 2), meters };
  const spareSeconds = freeSeconds - secondsToSay(prompt);
  if (isLate) return spareSeconds < PAUSE_SECONDS ? null : prompt;
  return { ...prompt, isBrief: spareSeconds < 0 };
}

function turnPrompt(
  voice: Voice,
  course: Course,
  alongMeters: number,
  travel: Travel,
  isFacingAway: boolean,
): DuePrompt | null {
  const { rules, route, turnMeters } = course;
  // A route can start on top of its first turn, which must still be spoken.
  const isAtStart = alongMeters < rules.cardHoldMeters && !isSpent(voice, FIRST_TURN);
  const stepIndex = isAtStart ? FIRST_TURN.stepIndex : stepAhead(course, alongMeters);
  const meters = turnMeters[stepIndex] - alongMeters;
  const isJustRerouted = isAtStart && voice.spent.length === 0;
  const leastMeters = meters - (isJustRerouted ? ORIGIN_ERROR_METERS : 0);
  const stages = stageMeters(rules, travel);
  const cue = { stepIndex, stage: stages.findLastIndex((due) => leastMeters <= due) };
  if (cue.stage < 0 || isSpent(voice, cue)) return null;

  if (cue.stage < rules.earlyPromptMeters.length) {
    const mustWait = isFacingAway || isSpeaking(voice, travel.timeMs);
    if (mustWait || stepOnCard(course, alongMeters) !== stepIndex) return null;
    const prompt = earlyPrompt(course, cue, meters, travel);
    return prompt && { cue, prompt };
  }

  const step = route.steps[stepIndex];
  // Arriving has an announcement of its own.
  if (step.maneuver === "arrive") return null;
  if (voice.latest.prompt?.turns.includes(step)) {
    const canWait = meters > travel.speedMps * (LEAD_SECONDS + travel.intervalSeconds);
    const isMissingTurnBefore =
      isFacingAway && stepAhead(course, alongMeters - rules.cardHoldMeters) < stepIndex;
    if (isMissingTurnBefore || (canWait && isSpeaking(voice, travel.timeMs))) return null;
  }

  const turns = chainFrom(course, stepIndex, travel, LONGEST_CHAIN);
  return { cue, prompt: { turns, meters: cue.stage === stages.length - 1 ? null : meters } };
}

/** No fix may come in a tunnel, so a maneuver whose prompt falls in one is announced at its mouth. */
function tunnelPrompt(
  voice: Voice,
  course: Course,
  alongMeters: number,
  travel: Travel,
): DuePrompt | null {
  const stepIndex = stepOnCard(course, alongMeters);
  const turnMeters = course.turnMeters[stepIndex];
  const leadMeters = stageMeters(course.rules, travel)[course.rules.earlyPromptMeters.length];
  const tunnel = stretchAt(course.tunnels, turnMeters - leadMeters);
  if (!tunnel || tunnel.toMeters - tunnel.fromMeters < UNDERPASS_METERS) return null;

  const step = course.route.steps[stepIndex];
  const meters = turnMeters - alongMeters;
  const mouthMeters = Math.abs(tunnel.fromMeters - alongMeters);
  // Other speech is cut short only at the last chance.
  const dueMeters = isSpeaking(voice, travel.timeMs)
    ? travel.speedMps * travel.intervalSeconds
    : leadMeters;
  const { spent, latest } = voice;
  const wasSaid =
    spent.some((cue) => cue.stepIndex === stepIndex && cue.stage === TUNNEL_STAGE) ||
    (latest.prompt?.turns.includes(step) && travel.timeMs - latest.atMs < REMEMBERED_MS);
  if (mouthMeters >= dueMeters || wasSaid || meters < LEAST_SPOKEN_METERS) return null;
  const prompt = { turns: chainFrom(course, stepIndex, travel, LONGEST_CHAIN), meters };
  return { cue: { stepIndex, stage: TUNNEL_STAGE }, prompt };
}

/** The way to set off, with the first turn if that is already due. */
export function departurePrompt(course: Course, timeMs: number): VoiceStep {
  const silent = { ...freshVoice(-Infinity), spent: [DEPARTURE] };
  const atRest = { timeMs, speedMps: 0, intervalSeconds: 1 };
  const due = turnPrompt(silent, course, 0, atRest, false) ?? {
    cue: DEPARTURE,
    prompt: { turns: chainFrom(course, 0, atRest, LONGEST_CHAIN).slice(1), meters: null },
  };
  const prompt = { ...due.prompt, departure: course.route.steps[0] };
  return { voice: afterSaying(silent, prompt, due.cue, timeMs), prompt };
}

/** The one prompt that this fix calls for, if any. */
export function duePrompt(
  voice: Voice,
  course: Course,
  { fit, strikes, position: { alongMeters } }: Track,
  travel: Travel,
): VoiceStep | null {
  if (fit === "none" || strikes > 0) return null;
  const { timeMs } = travel;
  const isFacingAway = fit === "doubtful";
  const due =
    turnPrompt(voice, course, alongMeters, travel, isFacingAway) ??
    (isFacingAway ? null : tunnelPrompt(voice, course, alongMeters, travel));
  // On a new route, left and right mean nothing until the user is going its way.
  const isNewRoute = voice.spent.length === 0 && alongMeters < ORIGIN_ERROR_METERS;
  const needsDeparture = isNewRoute && (isFacingAway || isStanding(travel));
  if (needsDeparture && (due || !isSpeaking(voice, timeMs))) return departurePrompt(course, timeMs);
  return due && { voice: afterSaying(voice, due.prompt, due.cue, timeMs), prompt: due.prompt };
}
