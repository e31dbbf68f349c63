import { type Cue, echoed, filtered, inRoom, mix, shaped } from "../../../../art/sound/effects";
import {
  glide,
  hertz,
  hiss,
  plucked,
  type Sound,
  struck,
  type Timbre,
  tone,
  valueAt,
} from "../../../../art/sound/voices";
import type { WorldArt } from "../../../../art/types";

const SEMITONE = 2 ** (1 / 12);

/** A steel string picked close to the bridge. */
const steel: Timbre = (n) => Math.sin(n * Math.PI * 0.13) / n;
/** A free reed, whose odd harmonics are the stronger. */
const reed: Timbre = (n) => (n % 2 ? 0.5 : 0.3) / n ** 0.9;

/** One note bent up a whole tone, with a slap of echo. */
function twang(note: string, seconds: number): Sound {
  const pitch = hertz(note);
  const string = tone(steel, glide(pitch / SEMITONE ** 2, pitch, 0.09), seconds);
  const dulling = filtered(string, "low", glide(5200, 900, seconds), 1.6);
  return echoed(
    shaped(dulling, { attack: 0.002, halfLife: seconds / 3.5, release: 0.12 }),
    0.1,
    0.25,
    1,
  );
}

function picked(notes: string, gapSeconds: number, ringSeconds: number): Sound {
  const strings = notes.split(" ").map((note) => plucked(hertz(note), ringSeconds, 0.85));
  return mix(...strings.map((string, index): Cue => [index * gapSeconds, string, 0.6]));
}

function hoof(pitchHertz: number): Sound {
  // prettier-ignore
  const hollow = struck(pitchHertz, [[1, 1, 0.2], [1.58, 0.5, 0.11], [2.7, 0.25, 0.05]]);
  const grit = shaped(filtered(hiss(0.05), "band", 1800), { attack: 0.001, halfLife: 0.008 });
  return mix([0, hollow], [0, grit, 0.5]);
}

function clipClop(): Sound {
  return mix([0, hoof(700)], [0.15, hoof(520)]);
}

/** A chord that scoops up to pitch and wavers as the hands open round it. */
function harmonica(notes: string, seconds: number): Sound {
  const scoop = glide(1 / SEMITONE, 1, 0.1);
  const waver = (time: number): number =>
    Math.sin(2 * Math.PI * 5.5 * time) * Math.min(1, time * 2);
  const reeds = notes
    .split(" ")
    .map(hertz)
    .map((pitch): Cue => [
      0,
      tone(reed, (time) => pitch * valueAt(scoop, time) * (1 + 0.003 * waver(time)), seconds),
    ]);
  const blown = mix(...reeds, [0, filtered(hiss(seconds), "band", 2600), 0.08]);
  const cupped = filtered(blown, "low", (time) => 2300 + 800 * waver(time), 1.4);
  return shaped(cupped, { attack: 0.05, release: seconds * 0.45 });
}

function coin(pitchHertz: number): Sound {
  // prettier-ignore
  return struck(pitchHertz, [[1, 1, 0.45], [1.73, 0.5, 0.3], [2.33, 0.3, 0.2]]);
}

function onPorch(...cues: Cue[]): Sound {
  return inRoom(mix(...cues), 0.2, 0.14);
}

export const SOUNDS: WorldArt["sounds"] = {
  sample: () =>
    onPorch(
      [0, picked("G3 B3 D4 E4", 0.15, 0.6)],
      [0, clipClop(), 0.35],
      [0.6, clipClop(), 0.35],
      [0.6, twang("G4", 0.6)],
      [0.95, harmonica("B4 D5 G5", 0.85), 0.4],
    ),
  start: () =>
    onPorch([0, picked("D3 A3 D4 F#4", 0.018, 0.35)], [0.22, picked("G3 B3 D4 G4 B4", 0.024, 0.9)]),
  turn: () => onPorch([0, twang("E4", 0.55)]),
  reroute: () => onPorch([0, clipClop()]),
  arrival: () =>
    onPorch(
      [0, harmonica("A4 D5 F#5", 0.3), 0.8],
      [0.28, harmonica("G4 B4 D5 G5", 1.35)],
      [0.28, picked("G2 D3 G3 B3", 0.03, 1.3), 0.8],
    ),
  reward: () =>
    onPorch(
      [0, picked("D4 G4 B4 D5", 0.07, 0.6)],
      [0.28, coin(hertz("D7")), 0.35],
      [0.38, coin(hertz("G7")), 0.35],
    ),
};
