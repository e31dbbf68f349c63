import { metersBetween, type LatLng, type Place } from "@elseway/shared";
import type { PlaceType } from "../db/schema";
import { MIN_PREFIX } from "./plan";
import type { QueryWord, Reading } from "./readings";
import { FIELDS, type Field } from "./terms";
import { isFiller } from "./words";

export interface Candidate extends Place {
  type: PlaceType;
  rank: number;
  searchNames: string;
  terms: string[];
}

/** The most that each thing adds to a score. */
export const WEIGHT = {
  /** How well the typed words are found in the place. */
  fit: 4,
  /** How much of the place's name was typed. */
  share: 2,
  wholeName: 0.5,
  order: 0.3,
  importance: 1.5,
  /** Taken off for each step of ln(1 + km): 0.3 at 1 km, 1.5 at 18 km. */
  distance: 0.5,
  /** The same, from the region's centre, for someone who gave no position. */
  distanceFromCenter: 0.15,
};
/** A word found only in a place's address is worth this share of one in its name. */
const ADDRESS_WORTH = 0.8;
const FILLER_WEIGHT = 0.1;

export interface Viewpoint {
  position: LatLng;
  distanceWeight: number;
}

export interface Match {
  score: number;
  /** The text is the place's whole name, or says what kind of place it is. */
  isWhole: boolean;
}

function fitOf({ typed, meanings, isUnfinished }: QueryWord, word: string, field: Field): number {
  const isStart = isUnfinished && typed.length >= MIN_PREFIX[field] && word.startsWith(typed);
  return Math.max(meanings.get(word) ?? 0, isStart ? 0.8 + (0.15 * typed.length) / word.length : 0);
}

/** How well each typed word is found in one field. */
function fitsIn(field: Field, words: QueryWord[], { terms }: Candidate): number[] {
  const mark = FIELDS[field];
  const present = terms.filter((term) => term.startsWith(mark)).map((t) => t.slice(mark.length));
  return words.map((word) => Math.max(0, ...present.map((other) => fitOf(word, other, field))));
}

function meanFit(words: QueryWord[], fits: number[]): number {
  const counted = fits.filter((_, i) => !words[i].isOptional);
  return counted.includes(0) ? 0 : counted.reduce((sum, fit) => sum + fit) / counted.length;
}

function weightOf(words: string[]): number {
  return words.reduce((sum, word) => sum + (isFiller(word) ? FILLER_WEIGHT : 1), 0);
}

function matchName(words: QueryWord[], name: string[], elsewhere: number[]): Match {
  const taken: number[] = [];
  const fits = words.map((word, i) => {
    const offers = name.map((other, at) => (taken.includes(at) ? 0 : fitOf(word, other, "name")));
    const best = Math.max(...offers);
    if (best > 0) taken.push(offers.indexOf(best));
    return Math.max(best, elsewhere[i]);
  });
  const isWhole =
    taken.length > 0 && name.every((word, at) => taken.includes(at) || isFiller(word));
  const isInOrder = taken.length > 0 && taken.every((at, i) => i === 0 || at > taken[i - 1]);
  const startsName = name.slice(0, taken[0]).every(isFiller);
  return {
    isWhole,
    score:
      WEIGHT.fit * meanFit(words, fits) +
      (WEIGHT.share * weightOf(taken.map((at) => name[at]))) / weightOf(name) +
      (isWhole ? WEIGHT.wholeName : 0) +
      (isInOrder ? WEIGHT.order / (startsName ? 1 : 2) : 0),
  };
}

/** How well the text describes a place, by its best name or by its kind. */
export function matchOf(candidate: Candidate, { words, penalty }: Reading): Match {
  const [kind, number, address] = (["kind", "number", "address"] as const).map((field) =>
    fitsIn(field, words, candidate),
  );
  const elsewhere = kind.map((fit, i) =>
    Math.max(fit, ADDRESS_WORTH * number[i], ADDRESS_WORTH * address[i]),
  );
  const names = candidate.searchNames.split("|");
  const matches = names.map((name) => matchName(words, name.split(" "), elsewhere));

  const fitAsKind = kind.some((fit) => fit > 0) ? meanFit(words, elsewhere) : 0;
  if (fitAsKind > 0) {
    const score = WEIGHT.fit * fitAsKind + WEIGHT.share + WEIGHT.wholeName;
    matches.push({ isWhole: true, score });
  }
  const best = matches.reduce((a, b) => (b.score > a.score ? b : a));
  return { ...best, score: best.score - penalty };
}

/** How likely a place is to be wanted, whatever was typed. */
export function standingOf(candidate: Candidate, from: Viewpoint): number {
  const km = metersBetween(from.position, candidate) / 1000;
  return WEIGHT.importance * (1 - candidate.rank / 100) - from.distanceWeight * Math.log1p(km);
}
