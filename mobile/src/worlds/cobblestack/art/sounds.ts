import { type Cue, filtered, inRoom, mix, shaped } from "../../../../art/sound/effects";
import { glide, hertz, hiss, type Mode, type Sound, struck } from "../../../../art/sound/voices";
import type { WorldArt } from "../../../../art/types";
import { noise } from "../../svg";

/** Small stones and wooden mallets. */

// prettier-ignore
const PEBBLE: Mode[] = [[1, 1, 0.2], [1.58, 0.5, 0.1], [2.42, 0.35, 0.06], [3.7, 0.2, 0.03]];

/** The instant of contact, before anything rings. */
function tick(pitchHertz: number): Sound {
  const burst = filtered(hiss(0.03, Math.round(pitchHertz)), "band", pitchHertz * 3, 1.5);
  return shaped(burst, { attack: 0.001, halfLife: 0.005, release: 0.01 });
}

function clack(pitchHertz: number): Sound {
  return mix([0, struck(pitchHertz, PEBBLE)], [0, tick(pitchHertz), 0.7]);
}

/** A marimba's bar is carved so that it also rings two octaves up, and faintly a tenth above that. */
function bar(note: string, seconds: number): Sound {
  const pitch = hertz(note);
  // prettier-ignore
  const modes: Mode[] = [[1, 1, seconds], [4, 0.32, seconds / 4], [9.9, 0.08, seconds / 12]];
  return mix([0, struck(pitch, modes)], [0, tick(pitch), 0.25]);
}

/** Single strokes, evenly spaced, that land on a ringing chord. */
function phrase(notes: string, gapSeconds: number, chord: string, ringSeconds: number): Sound {
  const steps = notes.split(" ").map((note, beat): Cue => [beat * gapSeconds, bar(note, 0.45)]);
  const landing = chord
    .split(" ")
    .map((note, mallet): Cue => [
      steps.length * gapSeconds + mallet * 0.014,
      bar(note, ringSeconds),
      0.6,
    ]);
  return inRoom(mix(...steps, ...landing), 0.35, 0.18);
}

/** Stones that fall in pitch and come further apart as the heap settles. */
function tumble(): Sound {
  const stones = Array.from({ length: 11 }, (_, stone): Cue => {
    const startSeconds = 0.026 * stone + 0.0018 * stone ** 2 + noise(stone, 1) * 0.014;
    const pitch = 1250 * 0.89 ** stone * (0.9 + noise(stone, 2) * 0.2);
    return [startSeconds, clack(pitch), 0.55 + noise(stone, 3) * 0.45];
  });
  const grit = filtered(hiss(0.5), "band", glide(3000, 700, 0.5));
  return mix(...stones, [0, shaped(grit, { attack: 0.04, release: 0.3 }), 0.25]);
}

const TWO_CLACKS = mix([0, clack(hertz("G5"))], [0.12, clack(hertz("C6"))]);

export const SOUNDS: WorldArt["sounds"] = {
  sample: () => mix([0, TWO_CLACKS], [0.28, phrase("E4 G4 D5 A4 C5", 0.12, "C4 G4 E5", 0.9)]),
  start: () => mix([0, clack(hertz("C5"))], [0.1, phrase("G4 D5", 0.1, "G4 G5", 0.6)]),
  turn: () => inRoom(TWO_CLACKS, 0.25, 0.3),
  reroute: () => inRoom(tumble(), 0.2, 0.15),
  arrival: () => phrase("C4 E4 G4 A4 D5 C5 E5 G5", 0.085, "C4 G4 E5 C6", 1.2),
  reward: () => mix([0, clack(hertz("E6")), 0.6], [0.06, phrase("A5 G5 D6", 0.07, "C5 E6", 0.65)]),
};
