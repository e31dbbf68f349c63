import { latLngSchema } from "@elseway/shared";
import { z } from "zod";
import type { Course } from "./course";
import { openGate } from "./fixGate";
import { readMotion } from "./motion";
import { positionAt } from "./position";
import { NO_REROUTE } from "./reroute";
import { initialState, type EngineState } from "./state";
import { trackFrom } from "./track";

const meters = z.number().nonnegative();
const markSchema = latLngSchema.extend({ accuracyMeters: meters });

/** The little that must be kept, beside the route, for a trip to go on in another process. */
export const bookmarkSchema = z.object({
  status: z.enum(["on", "off", "approaching"]),
  alongMeters: meters,
  placedAtMs: z.number(),
  odometer: z.object({ meters, countedMeters: meters.nullable(), mark: markSchema.nullable() }),
  lastFix: markSchema.extend({ timeMs: z.number() }).nullable(),
  spent: z.array(z.object({ stepIndex: z.int(), stage: z.int() })),
  reroute: z.object({
    episode: z.object({ announced: z.boolean(), lastOffMs: z.number() }).nullable(),
    askedAtMs: z.number().nullable(),
    isUndated: z.boolean(),
  }),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

export function bookmarkOf(state: EngineState): Bookmark {
  const { track, odometer, voice } = state;
  const { episode, askedAtMs, isUndated } = state.reroute;
  const motion = state.motion ?? state.trusted;
  return {
    status: track.status,
    alongMeters: track.position.alongMeters,
    placedAtMs: track.position.placedAtMs,
    odometer,
    lastFix: motion && {
      lat: motion.lat,
      lng: motion.lng,
      accuracyMeters: motion.accuracyMeters,
      timeMs: motion.timeMs,
    },
    spent: voice.spent,
    reroute: { episode, askedAtMs, isUndated },
  };
}

/** What still holds of a bookmark that was made on another route of the same trip. */
export function offItsRoute(bookmark: Bookmark): Bookmark {
  const odometer = { ...bookmark.odometer, countedMeters: null };
  return { ...bookmark, status: "approaching", alongMeters: 0, odometer, spent: [] };
}

export function resume(course: Course, bookmark: Bookmark): EngineState {
  const { status, alongMeters, placedAtMs, odometer, lastFix, spent, reroute } = bookmark;
  const fresh = initialState(course, placedAtMs);
  const fix = lastFix && { ...lastFix, speedMps: null, heading: null };
  return {
    ...fresh,
    gate: fix ? openGate(fix, true) : fresh.gate,
    // The old fix can be shown, but nothing is asked or said until a new one comes.
    trusted: fix && readMotion(null, fix, course.rules),
    track: trackFrom(positionAt(alongMeters, 0, placedAtMs), status),
    odometer,
    reroute: { ...NO_REROUTE, ...reroute },
    voice: { ...fresh.voice, spent },
  };
}
