import { metersBetween, type LatLng, type Place } from "@elseway/shared";
import type { PlaceType } from "../db/schema";
import { SERVING_KINDS } from "../region/gazetteer/kindTable";
import { MIN_PREFIX } from "./plan";
import type { QueryWord, Reading } from "./query";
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
  /** The same, from the place that the text asks to be near. */
  distanceFromNamedPlace: 1.5,
};
/** A word found only in a place's address is worth this share of one in its name. */
const ADDRESS_WORTH = 0.8;
const FILLER_WEIGHT = 0.1;
const OTHER_NAME_PENALTY = 0.25;
const BORROWED_NAME_PENALTY = 1;
const MIN_FIT_OF_WHOLE_KIND = 0.9;
const PART_KIND_SHARE = 0.6;
/** Beyond this rank come the stops and signs that borrow the name of what people really want. */
const NAMESAKE_RANK = 80;
const NAMESAKE_PENALTY_PER_RANK = 0.04;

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
  const fits = words.map(() => 0);
  for (const term of terms) {
    if (!term.startsWith(mark)) continue;
    const present = term.slice(mark.length);
    words.forEach((word, i) => (fits[i] = Math.max(fits[i], fitOf(word, present, field))));
  }
  return fits;
}

function meanFit(words: QueryWord[], fits: number[]): number {
  const counted = fits.filter((_, i) => !words[i].isOptional);
  return counted.includes(0) ? 0 : counted.reduce((sum, fit) => sum + fit) / counted.length;
}

function weightOf(words: string[]): number {
  return words.reduce((sum, word) => sum + (isFiller(word) ? FILLER_WEIGHT : 1), 0);
}

function shareTyped(words: QueryWord[], name: string): number {
  return Math.min(1, words.reduce((sum, { typed }) => sum + typed.length + 1, -1) / name.length);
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
      (isWhole ? WEIGHT.wholeName * shareTyped(words, name.join(" ")) : 0) +
      (isInOrder ? WEIGHT.order / (startsName ? 1 : 2) : 0),
  };
}

/** "Pharmacy" describes a pharmacy as fully as its name does; "pharm" and "pharmacy soho" less so. */
function matchKind(words: QueryWord[], { terms }: Candidate, outsideName: number[]): Match {
  const fit = meanFit(words, outsideName);
  const isWhole = words.every(
    ({ isOptional, meanings }) =>
      isOptional ||
      [...meanings].some(
        ([word, wordFit]) => wordFit >= MIN_FIT_OF_WHOLE_KIND && terms.includes(FIELDS.kind + word),
      ),
  );
  const share = isWhole ? WEIGHT.share + WEIGHT.wholeName : WEIGHT.share * PART_KIND_SHARE;
  return { isWhole, score: fit > 0 ? WEIGHT.fit * fit + share : 0 };
}

/** How well the text describes a place, by its best name or by its kind. */
export function matchOf(candidate: Candidate, { words, penalty }: Reading): Match {
  const [kind, number, address] = (["kind", "number", "address"] as const).map((field) =>
    fitsIn(field, words, candidate),
  );
  const elsewhere = kind.map((fit, i) =>
    Math.max(fit, ADDRESS_WORTH * number[i], ADDRESS_WORTH * address[i]),
  );
  const borrowed = SERVING_KINDS.has(candidate.kind ?? "") ? BORROWED_NAME_PENALTY : 0;
  const matches = candidate.searchNames.split("|").map((name, index) => {
    const match = matchName(words, name.split(" "), elsewhere);
    // A city has a name in every language, so a few letters of one say very little.
    const doubt = index === 0 ? 0 : OTHER_NAME_PENALTY + 2 * (1 - shareTyped(words, name));
    return { ...match, score: match.score - doubt - borrowed };
  });
  if (kind.some((fit) => fit > 0)) matches.push(matchKind(words, candidate, elsewhere));

  const best = matches.reduce((a, b) => (b.score > a.score ? b : a));
  return { ...best, score: best.score - penalty };
}

/** How likely a place is to be wanted, whatever was typed. */
export function standingOf(candidate: Candidate, from: Viewpoint): number {
  const km = metersBetween(from.position, candidate) / 1000;
  const namesake = NAMESAKE_PENALTY_PER_RANK * Math.max(0, candidate.rank - NAMESAKE_RANK);
  return (
    WEIGHT.importance * (1 - candidate.rank / 100) - namesake - from.distanceWeight * Math.log1p(km)
  );
}
