import type { Prompt } from "./events";
import { secondsToSay } from "./speechText";

/** The time left to speech that is not a prompt, such as "Rerouting". */
const NEWS_SECONDS = 3;
const BREATH_SECONDS = 1;

/** A maneuver's stages are numbered from its furthest prompt to the one at the maneuver. */
export interface Cue {
  stepIndex: number;
  stage: number;
}

/** What has been said about this route. Saying a stage spends the ones before it too. */
export interface Voice {
  spent: Cue[];
  latest: { atMs: number; seconds: number; prompt: Prompt | null };
}

export function freshVoice(atMs: number): Voice {
  return { spent: [], latest: { atMs, seconds: NEWS_SECONDS, prompt: null } };
}

export function isSpent({ spent }: Voice, { stepIndex, stage }: Cue): boolean {
  return spent.some((cue) => cue.stepIndex === stepIndex && cue.stage >= stage);
}

/** Start is dated by the phone's clock, which the fixes can be behind as well as ahead of. */
export function isSpeaking({ latest }: Voice, timeMs: number): boolean {
  return Math.abs(timeMs - latest.atMs) < latest.seconds * 1000;
}

/** The step before is remembered too, since a poor fix can carry the position past it and back. */
export function afterSaying({ spent }: Voice, prompt: Prompt, cue: Cue, atMs: number): Voice {
  const recent = spent.filter(({ stepIndex }) => stepIndex >= cue.stepIndex - 1);
  const seconds = secondsToSay(prompt) + BREATH_SECONDS;
  return { spent: [...recent, cue], latest: { atMs, seconds, prompt } };
}
