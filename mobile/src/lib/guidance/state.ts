import { EVERY_SECOND, type Cadence } from "./cadence";
import type { Course } from "./course";
import type { GuidanceEvent } from "./events";
import { openGate, type FixGate } from "./fixGate";
import { pointAt } from "./line";
import type { Motion } from "./motion";
import { NEW_ODOMETER, type Odometer } from "./odometer";
import { positionAt } from "./position";
import { NO_REROUTE, type Reroute } from "./reroute";
import type { Pace } from "./rules";
import { trackFrom, type Track } from "./track";
import { freshVoice, type Voice } from "./voice";

/** All that the engine knows of a trip. Its size doesn't grow with the trip. */
export interface EngineState {
  course: Course;
  gate: FixGate;
  cadence: Cadence;
  /** The latest accepted fix. */
  motion: Motion | null;
  /** The latest good fix, or a poor one once that is too old, with its jitter steadied. */
  trusted: Motion | null;
  /** Fixes in a row that were not good. */
  poorFixes: number;
  track: Track;
  odometer: Odometer;
  reroute: Reroute;
  voice: Voice;
  pace: Pace;
  arrived: boolean;
}

export interface Transition {
  state: EngineState;
  events: GuidanceEvent[];
}

export function initialState(course: Course, startMs: number): EngineState {
  return {
    course,
    gate: openGate({ ...pointAt(course.line, 0), timeMs: startMs }, false),
    cadence: EVERY_SECOND,
    motion: null,
    trusted: null,
    poorFixes: 0,
    track: trackFrom(positionAt(0, 0, startMs), "on"),
    odometer: NEW_ODOMETER,
    reroute: NO_REROUTE,
    voice: freshVoice(startMs),
    pace: course.rules.paces[0],
    arrived: false,
  };
}
