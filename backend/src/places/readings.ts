/** The things that typed text could mean, from the literal to the far-fetched. */
import { synonymsOf, variantsOf } from "./synonyms";
import { FIELDS } from "./terms";
import type { Vocabulary } from "./vocabulary";
import { isFiller, toWords } from "./words";

export interface QueryWord {
  typed: string;
  /** The whole words that it can stand for, each with how well it does, up to 1. */
  meanings: Map<string, number>;
  /** It may be only the start of a word. */
  isUnfinished: boolean;
  /** A place need not have it. */
  isOptional: boolean;
}

export interface Reading {
  words: QueryWord[];
  /** Taken off the score of what it finds, for the liberty taken with the text. */
  penalty: number;
  /** It has dropped a house number, so only a street can answer. */
  wantsStreet?: boolean;
}

const FIT = { exact: 1, synonym: 0.97, variant: 0.9, typo: 0.7 };
const PENALTY = { respaced: 0.3, numberDropped: 1.2, wordDropped: 1.5 };
const MAX_WORDS = 16;
/** A longer text is not worth trying again word by word. */
const MAX_WORDS_TO_DROP_FROM = 8;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
const HOUSE_NUMBER = /^\d{1,6}([a-z]\d*)?$/;
const NEARNESS = /^(nearest|closest) | (near me|nearby)$/g;

export function queryWords(text: string): string[] {
  const phrase = toWords(text).join(" ").replace(NEARNESS, "");
  return phrase ? phrase.split(" ", MAX_WORDS) : [];
}

function readWords(typedWords: string[], vocabulary: Vocabulary, loosely = false): QueryWord[] {
  const hasSubstance = !typedWords.every(isFiller);
  return typedWords.map((typed, index) => {
    const isLast = index === typedWords.length - 1;
    const isNumber = /^\d+$/.test(typed);
    const meanings = new Map<string, number>();
    const offer = (words: string[], fit: number): void => {
      for (const word of words) {
        if (!meanings.has(word) && vocabulary.hasWord(word)) meanings.set(word, fit);
      }
    };
    offer([typed], FIT.exact);
    offer(synonymsOf(typed), FIT.synonym);
    if (!(isNumber && isLast)) offer(variantsOf(typed), FIT.variant);

    const isUnknown = meanings.size === 0;
    const isDoubted = !isNumber && (loosely || isUnknown);
    if (isDoubted && (loosely || !isLast || !vocabulary.hasPrefix(typed))) {
      const edits = loosely && isUnknown && typed.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
      const isTooShort = typed.length < (typedWords.length > 1 ? 2 : 3);
      if (!isTooShort && !HOUSE_NUMBER.test(typed)) {
        offer(vocabulary.wordsLike(typed, edits), FIT.typo);
      }
    }
    return {
      typed,
      meanings,
      isUnfinished: isLast || isDoubted,
      isOptional: hasSubstance && isFiller(typed) && (!isLast || loosely),
    };
  });
}

function withPairsJoined(words: string[], isWord: (joined: string) => boolean): string[][] {
  return words.slice(1).flatMap((word, i) => {
    const joined = words[i] + word;
    return isWord(joined) ? [words.toSpliced(i, 2, joined)] : [];
  });
}

function withWordsSplit(words: string[], vocabulary: Vocabulary): string[][] {
  return words.flatMap((word, index) => {
    if (vocabulary.hasWord(word) || /^\d+$/.test(word)) return [];
    return [...word]
      .map((_, cut) => [word.slice(0, cut), word.slice(cut)])
      .filter((halves) => halves.every((half) => vocabulary.hasWord(half)))
      .map((halves) => words.toSpliced(index, 1, ...halves));
  });
}

function withoutHouseNumber(words: string[]): string[][] {
  const ends = [
    words.findIndex((word) => HOUSE_NUMBER.test(word)),
    words.findLastIndex((word) => HOUSE_NUMBER.test(word)),
  ];
  if (words.length < 2 || ends[0] < 0) return [];
  return [...new Set(ends)].map((index) => words.toSpliced(index, 1));
}

/** The text as typed. Only a word that the region does not have is taken for a typo. */
export function plainReadings(words: string[], vocabulary: Vocabulary): Reading[] {
  const isKind = (joined: string): boolean => {
    const singular = FIELDS.kind + joined.replace(/s$/, "");
    return joined.length > 4 && vocabulary.placesWithPrefix(singular, 1) > 0;
  };
  return [
    ...[words, ...withPairsJoined(words, isKind)].map((same) => ({
      words: readWords(same, vocabulary),
      penalty: 0,
    })),
    ...withoutHouseNumber(words).map((street) => ({
      words: readWords(street, vocabulary),
      penalty: PENALTY.numberDropped,
      wantsStreet: true,
    })),
  ];
}

/** Any word may be misspelt or cut short, and a space may be missing or stray. */
export function looseReadings(words: string[], vocabulary: Vocabulary): Reading[] {
  const respaced = [
    ...withPairsJoined(words, (joined) => /[a-z]/.test(joined) && vocabulary.hasPrefix(joined)),
    ...withWordsSplit(words, vocabulary),
  ];
  return [
    { words: readWords(words, vocabulary, true), penalty: 0 },
    ...respaced.map((other) => ({
      words: readWords(other, vocabulary),
      penalty: PENALTY.respaced,
    })),
  ];
}

/** Leaves out what the map may not know: words new to it, any one word, or all after a comma. */
export function partialReadings(text: string, vocabulary: Vocabulary): Reading[] {
  const words = queryWords(text);
  const parts = text.split(",", MAX_WORDS_TO_DROP_FROM);
  const shorter = [
    ...parts.map((_, count) => queryWords(parts.slice(0, count).join(" "))),
    words.filter((word) => vocabulary.hasWord(word)),
    ...(words.length <= MAX_WORDS_TO_DROP_FROM ? words.map((_, i) => words.toSpliced(i, 1)) : []),
  ];
  return shorter
    .filter((kept) => kept.length < words.length && kept.some((word) => /[a-z]{3}/.test(word)))
    .flatMap((kept) =>
      plainReadings(kept, vocabulary).map((reading) => ({
        ...reading,
        penalty: reading.penalty + PENALTY.wordDropped * (1 - kept.length / words.length),
      })),
    );
}
