import { type Cue, echoed, filtered, inRoom, mix, shaped } from "../../../../art/sound/effects";
import {
  type Curve,
  glide,
  hertz,
  saw,
  sine,
  type Sound,
  tone,
  valueAt,
} from "../../../../art/sound/voices";
import type { WorldArt } from "../../../../art/types";

/** Two saws a hair apart over a sine an octave down: the warmth of an analogue synthesiser. */
function oscillators(pitch: Curve, seconds: number): Sound {
  const times =
    (ratio: number): Curve =>
    (time) =>
      valueAt(pitch, time) * ratio;
  return mix(
    [0, tone(saw, times(0.997), seconds)],
    [0, tone(saw, times(1.003), seconds), 0.7],
    [0, tone(sine, times(0.5), seconds), 0.3],
  );
}

function key(note: string, seconds: number): Sound {
  const pitch = hertz(note);
  const closing = glide(pitch * 6, pitch * 1.5, seconds * 0.8);
  const voice = filtered(oscillators(pitch, seconds), "low", closing, 1.3);
  return shaped(voice, { attack: 0.008, halfLife: seconds / 2.5, release: 0.06 });
}

function pad(notes: string, seconds: number): Sound {
  const chord = mix(...notes.split(" ").map((note): Cue => [0, oscillators(hertz(note), seconds)]));
  const opening = filtered(chord, "low", glide(400, 2200, seconds * 0.5));
  return shaped(opening, { attack: seconds * 0.25, release: seconds * 0.6 });
}

/** The last note rings on. */
function run(notes: string, gapSeconds: number, lastSeconds: number): Sound {
  const keys = notes.split(" ").map((note, index, all): Cue => {
    const seconds = index === all.length - 1 ? lastSeconds : gapSeconds * 1.8;
    return [index * gapSeconds, key(note, seconds)];
  });
  return mix(...keys);
}

function overPad(notes: Sound, chord: string, seconds: number): Sound {
  return inRoom(mix([0, echoed(notes, 0.165, 0.28)], [0, pad(chord, seconds), 0.25]), 0.5, 0.25);
}

export const SOUNDS: WorldArt["sounds"] = {
  sample: () => overPad(run("F#4 C#5 E5 A5 G#5 E5 B5", 0.11, 0.55), "F#3 C#4 A4", 1.4),
  start: () => overPad(run("A4 E5 A5", 0.1, 0.4), "A3 E4", 0.7),
  turn: () => inRoom(run("C#5 F#5", 0.13, 0.3), 0.25, 0.2),
  reroute: () => {
    const falling = filtered(
      oscillators(glide(440, 330, 0.5), 0.55),
      "low",
      glide(3600, 300, 0.5),
      3,
    );
    return inRoom(shaped(falling, { attack: 0.02, release: 0.18 }), 0.25, 0.2);
  },
  arrival: () => overPad(run("D4 A4 E5 F#5 A5 C#6", 0.11, 0.75), "D3 A3 F#4 C#5", 1.6),
  reward: () => inRoom(echoed(run("E5 A5 B5 E6", 0.07, 0.35), 0.14, 0.3), 0.4, 0.2),
};
