import wavefile from "wavefile";
import { SAMPLE_RATE } from "../types";
import { filtered, mix, shaped } from "./effects";
import type { Sound } from "./voices";

const TARGET_DECIBELS = -16;
const CEILING = 0.89;
const SILENCE = 0.004;
const WINDOW_SAMPLES = 0.2 * SAMPLE_RATE;
const LEVELLING_PASSES = 4;

/** The loudest fifth of a second, with the bass cut and the treble lifted as the ear does. */
export function loudnessDecibels(sound: Sound): number {
  const heard = mix([0, filtered(sound, "high", 100)], [0, filtered(sound, "band", 3500), 0.6]);
  let [energy, most] = [0, 0];
  heard.forEach((sample, index) => {
    energy += sample ** 2 - (index < WINDOW_SAMPLES ? 0 : heard[index - WINDOW_SAMPLES] ** 2);
    most = Math.max(most, energy);
  });
  return 10 * Math.log10(most / WINDOW_SAMPLES);
}

/** Rounding off peaks takes some loudness away, so the gain is found in a few passes. */
function levelled(sound: Sound): Sound {
  let [gain, result] = [1, sound];
  for (let pass = 0; pass < LEVELLING_PASSES; pass++) {
    gain *= 10 ** ((TARGET_DECIBELS - loudnessDecibels(result)) / 20);
    result = sound.map((sample) => CEILING * Math.tanh((sample * gain) / CEILING));
  }
  return result;
}

/** A 16-bit WAV file at the common loudness, with no offset, no click and no silent tail. */
export function masteredWav(sound: Sound): Uint8Array {
  const even = levelled(filtered(sound, "high", 30));
  const end = even.findLastIndex((sample) => Math.abs(sample) > SILENCE) + 1;
  const trimmed = shaped(even.subarray(0, end), { attack: 0.001 });
  const file = new wavefile.WaveFile();
  const samples = Int16Array.from(trimmed, (sample) => Math.round(sample * 32767));
  file.fromScratch(1, SAMPLE_RATE, "16", samples);
  return file.toBuffer();
}
