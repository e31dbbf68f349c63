import { noise } from "@/worlds/svg";
import { SAMPLE_RATE } from "../types";

/** Things that make a sound. The same call always gives the same samples. */

export type Sound = Float32Array;
/** A constant, or a value that changes with the time in seconds. */
export type Curve = number | ((seconds: number) => number);
/** The strength of each harmonic, counting from 1. */
export type Timbre = (harmonic: number) => number;

const SEMITONES: Record<string, number> = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };
const MAX_HARMONICS = 32;

export const sine: Timbre = (n) => (n === 1 ? 1 : 0);
export const saw: Timbre = (n) => 0.6 / n;

/** The pitch of a note such as "A4", "F#5" or "Bb3". */
export function hertz(note: string): number {
  const match = /^([A-G])([#b]?)(\d)$/.exec(note);
  if (!match) throw new Error(`"${note}" is not a note. Write one like A4, F#5 or Bb3.`);
  const [, letter, accidental, octave] = match;
  const semitones = SEMITONES[letter] + ({ "#": 1, b: -1 }[accidental] ?? 0);
  return 440 * 2 ** (semitones / 12 + Number(octave) - 4);
}

export function valueAt(curve: Curve, seconds: number): number {
  return typeof curve === "number" ? curve : curve(seconds);
}

/** Slides evenly in pitch from one frequency to another, then stays there. */
export function glide(fromHertz: number, toHertz: number, seconds: number): Curve {
  return (time) => fromHertz * (toHertz / fromHertz) ** Math.min(1, time / seconds);
}

function record(seconds: number, sample: (time: number, index: number) => number): Sound {
  const length = Math.round(seconds * SAMPLE_RATE);
  return Float32Array.from({ length }, (_, index) => sample(index / SAMPLE_RATE, index));
}

/** An oscillator, summed from harmonics so that high notes don't alias. */
export function tone(timbre: Timbre, pitch: Curve, seconds: number): Sound {
  const levels = Array.from({ length: MAX_HARMONICS }, (_, index) => timbre(index + 1));
  let phase = 0;
  return record(seconds, (time) => {
    const frequency = valueAt(pitch, time);
    phase += (2 * Math.PI * frequency) / SAMPLE_RATE;
    let sum = 0;
    for (let n = 1; n <= MAX_HARMONICS && n * frequency < SAMPLE_RATE / 2; n++) {
      if (levels[n - 1] !== 0) sum += levels[n - 1] * Math.sin(n * phase);
    }
    return sum;
  });
}

/** White noise. */
export function hiss(seconds: number, seed = 0): Sound {
  return record(seconds, (_, index) => noise(index, seed) * 2 - 1);
}

/** One way that a struck thing rings: a multiple of its pitch, how loud, and for how long. */
export type Mode = [ratio: number, level: number, seconds: number];

/** A bell, a bar, a block or a drum. */
export function struck(pitchHertz: number, modes: Mode[]): Sound {
  const heard = modes.filter(([ratio]) => ratio * pitchHertz < SAMPLE_RATE / 2);
  return record(Math.max(...modes.map(([, , seconds]) => seconds)), (time) => {
    const turn = 2 * Math.PI * pitchHertz * time;
    const ring = heard.reduce(
      (sum, [ratio, level, seconds]) =>
        sum + level * Math.sin(ratio * turn) * Math.exp((-6 * time) / seconds),
      0,
    );
    return ring * Math.min(1, time / 0.002);
  });
}

/** A plucked string, from soft gut at `brightness` 0 to steel at 1. */
export function plucked(pitchHertz: number, seconds: number, brightness = 0.5): Sound {
  const modes = Array.from({ length: 20 }, (_, index): Mode => {
    const n = index + 1;
    const level = Math.sin(n * Math.PI * 0.18) / n ** (2.2 - 1.4 * brightness);
    return [n, level, seconds / (1 + index * (0.5 - 0.38 * brightness))];
  });
  return struck(pitchHertz, modes);
}
