import { type Cue, filtered, inRoom, mix, shaped } from "../../../../art/sound/effects";
import {
  glide,
  hertz,
  hiss,
  type Mode,
  plucked,
  type Sound,
  struck,
  type Timbre,
  tone,
} from "../../../../art/sound/voices";
import type { WorldArt } from "../../../../art/types";

/** A handbell: a soft hum below the note, a strong twelfth, and a brief clang. */
// prettier-ignore
const BELL: Mode[] = [[0.5, 0.2, 1], [1, 1, 1], [1.004, 0.3, 1], [2, 0.3, 0.6], [3, 0.35, 0.45], [4.2, 0.14, 0.2], [5.43, 0.08, 0.12]];
/** A round skin. Its upper modes are strong, since a phone can't sound the lowest. */
// prettier-ignore
const DRUM: Mode[] = [[1, 1, 0.42], [1.59, 0.8, 0.32], [2.14, 0.65, 0.26], [2.65, 0.45, 0.2], [3.5, 0.3, 0.14]];

const mellowBrass: Timbre = (n) => 0.7 / n ** 1.3;

/** Gut strings, each left to ring under the next. */
function harp(notes: string, gapSeconds: number, ringSeconds: number): Sound {
  const pluck = (note: string, index: number): Cue => [
    index * gapSeconds,
    plucked(hertz(note), ringSeconds, 0.35),
  ];
  return mix(...notes.split(" ").map(pluck));
}

function bell(note: string, seconds: number): Sound {
  return struck(
    hertz(note),
    BELL.map(([ratio, level, share]) => [ratio, level, share * seconds]),
  );
}

function frameDrum(note: string): Sound {
  const palm = shaped(filtered(hiss(0.08), "band", 900), { attack: 0.002, halfLife: 0.014 });
  return mix([0, struck(hertz(note), DRUM)], [0, palm, 0.7]);
}

/** It is lipped up to its pitch, and brightens as the breath builds. */
function horn(note: string, seconds: number): Sound {
  const pitch = hertz(note);
  const lips = tone(mellowBrass, glide(pitch * 0.975, pitch, 0.06), seconds);
  return shaped(filtered(lips, "low", glide(pitch * 1.5, pitch * 4, 0.15)), {
    attack: 0.05,
    release: seconds * 0.5,
  });
}

function inHall(ringSeconds: number, ...cues: Cue[]): Sound {
  return inRoom(mix(...cues), ringSeconds, 0.3);
}

export const SOUNDS: WorldArt["sounds"] = {
  sample: () =>
    inHall(
      0.9,
      [0, frameDrum("D3"), 0.25],
      [0, harp("D4 A4 D5 E5 F5 B4 E5", 0.115, 0.9)],
      [0.8, bell("A5", 1.1), 0.45],
      [0.7, horn("D4", 0.8), 0.3],
    ),
  start: () => inHall(0.6, [0, harp("D4 F4 A4 C5 D5", 0.055, 0.7)], [0.28, bell("D5", 0.7), 0.35]),
  turn: () => inHall(0.35, [0, harp("D5 A5", 0.15, 0.6)], [0.15, bell("A5", 0.55), 0.2]),
  reroute: () => inHall(0.35, [0, frameDrum("F3"), 0.75], [0.2, frameDrum("D3")]),
  arrival: () =>
    inHall(
      0.9,
      [0, horn("A3", 0.26)],
      [0.22, horn("D4", 0.26)],
      [0.44, horn("A4", 0.85), 0.8],
      [0.44, horn("F#4", 0.85), 0.5],
      [0.7, bell("D6", 1.2), 0.6],
    ),
  reward: () =>
    inHall(
      0.5,
      [0, harp("A4 D5 F#5", 0.06, 0.5)],
      [0.18, bell("A5", 0.5), 0.4],
      [0.3, bell("D6", 0.7), 0.5],
    ),
};
