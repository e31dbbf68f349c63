import { type Cue, echoed, filtered, mix, shaped } from "../../../../art/sound/effects";
import {
  type Curve,
  glide,
  hertz,
  type Sound,
  type Timbre,
  tone,
} from "../../../../art/sound/voices";
import type { WorldArt } from "../../../../art/types";

/** A pocket console's three voices: two pulse waves and a triangle bass. */

function pulse(duty: number): Timbre {
  return (n) => Math.sin(Math.PI * n * duty) / n;
}

const LEAD = pulse(0.25);
const SECOND = pulse(0.5);
const BASS: Timbre = (n) => Math.sin((Math.PI * n) / 2) / n ** 2;

/** The filter takes the fizz off, which would be harsh on a car's speakers. */
function blip(timbre: Timbre, pitch: Curve, seconds: number): Sound {
  const softened = filtered(tone(timbre, pitch, seconds), "low", 3800);
  return shaped(softened, { attack: 0.004, halfLife: seconds * 0.7, release: seconds * 0.25 });
}

/** A note begins steady, and wavers if it is held. */
function wavering(note: string): Curve {
  const pitch = hertz(note);
  return (time) => pitch * (1 + Math.min(0.008, time * 0.03) * Math.sin(2 * Math.PI * 6.5 * time));
}

/** One note to a step. Each "-" after a note holds it for one step more. */
function play(timbre: Timbre, score: string, stepSeconds: number): Sound {
  const cues: Cue[] = [];
  let start = 0;
  for (const word of score.split(" ")) {
    const [note, ...holds] = word.split("-");
    const seconds = (1 + holds.length) * stepSeconds;
    cues.push([start, blip(timbre, wavering(note), seconds)]);
    start += seconds;
  }
  return mix(...cues);
}

function trio(stepSeconds: number, lead: string, second: string, bass: string): Sound {
  return mix(
    [0, echoed(play(LEAD, lead, stepSeconds), stepSeconds, 0.18, 1)],
    [0, play(SECOND, second, stepSeconds), 0.32],
    [0, play(BASS, bass, stepSeconds), 0.6],
  );
}

export const SOUNDS: WorldArt["sounds"] = {
  sample: () =>
    trio(
      0.095,
      "A5 F5 G5 A5- D6- C6 A5 G5 C6----",
      "F5- C5- F5 Bb5- A5- E5 A5----",
      "F3-- D4- Bb3- C4-- F3----",
    ),
  start: () => trio(0.085, "C5 F5 G5 D6 C6---", "A4- E5- A5---", "F3- C4- F3---"),
  turn: () => echoed(play(LEAD, "A5 C6", 0.11), 0.11, 0.15, 1),
  reroute: () =>
    mix(
      [0, blip(SECOND, glide(hertz("D5"), hertz("A4"), 0.14), 0.16)],
      [0.19, blip(SECOND, glide(hertz("Bb4"), hertz("G5"), 0.22), 0.3)],
    ),
  arrival: () =>
    trio(
      0.09,
      "F5 A5 D6- C6- G5 Bb5 E6- D6 E6 F6------",
      "C5 F5 Bb5- A5- E5 G5 C6- Bb5 G5 A5------",
      "F3- Bb3- F3- C4- G3- C4- F3------",
    ),
  reward: () => echoed(play(SECOND, "F5 C6 A5 D6 C6 F6---", 0.055), 0.12, 0.25),
};
