import { SAMPLE_RATE } from "../types";
import { type Curve, type Sound, valueAt } from "./voices";

/** Things that shape and combine sounds. None changes its input. */

export type Cue = [startSeconds: number, sound: Sound, gain?: number];

export function mix(...cues: Cue[]): Sound {
  const offset = (seconds: number): number => Math.round(seconds * SAMPLE_RATE);
  const out = new Float32Array(Math.max(...cues.map(([at, sound]) => offset(at) + sound.length)));
  for (const [at, sound, gain = 1] of cues) {
    const start = offset(at);
    sound.forEach((sample, index) => (out[start + index] += sample * gain));
  }
  return out;
}

/** In seconds. Without `halfLife` the sound holds its level until the release. */
interface Envelope {
  attack?: number;
  halfLife?: number;
  release?: number;
}

export function shaped(sound: Sound, envelope: Envelope = {}): Sound {
  const { attack = 0.005, halfLife = Infinity, release = 0.03 } = envelope;
  return sound.map((sample, index) => {
    const time = index / SAMPLE_RATE;
    const left = (sound.length - 1 - index) / SAMPLE_RATE;
    const rise = time < attack ? time / attack : 1;
    const fall = left < release ? left / release : 1;
    return sample * rise * fall * 0.5 ** (time / halfLife);
  });
}

/** A state-variable filter, which stays stable while its cutoff sweeps. */
export function filtered(
  sound: Sound,
  pass: "low" | "band" | "high",
  cutoff: Curve,
  resonance = Math.SQRT1_2,
): Sound {
  let [bandState, lowState] = [0, 0];
  return sound.map((sample, index) => {
    const share = Math.min(0.49, valueAt(cutoff, index / SAMPLE_RATE) / SAMPLE_RATE);
    const gain = Math.tan(Math.PI * share);
    const damping = 1 / resonance + gain;
    const high = (sample - damping * bandState - lowState) / (1 + gain * damping);
    const band = gain * high + bandState;
    const low = gain * band + lowState;
    bandState = gain * high + band;
    lowState = gain * band + low;
    return { low, band, high }[pass];
  });
}

export function echoed(sound: Sound, gapSeconds: number, level: number, repeats = 2): Sound {
  const copies = Array.from({ length: repeats + 1 }, (_, copy): Cue => [
    copy * gapSeconds,
    sound,
    level ** copy,
  ]);
  return mix(...copies);
}

const WALL_DELAYS_SECONDS = [0.0253, 0.0297, 0.0331, 0.0371, 0.0411, 0.0437];

/** The sound in a room whose ring takes `seconds` to die away. */
export function inRoom(sound: Sound, seconds: number, wet: number): Sound {
  const reflections = WALL_DELAYS_SECONDS.map((delaySeconds): Cue => {
    const delay = Math.round(delaySeconds * SAMPLE_RATE);
    const feedback = 0.001 ** (delaySeconds / seconds);
    const ring = new Float32Array(sound.length + Math.round(seconds * SAMPLE_RATE));
    let softened = 0;
    for (let index = delay; index < ring.length; index++) {
      softened += 0.6 * (ring[index - delay] - softened);
      ring[index] = (sound[index - delay] ?? 0) + softened * feedback;
    }
    return [0, ring, wet / 3];
  });
  return mix([0, sound], ...reflections);
}
