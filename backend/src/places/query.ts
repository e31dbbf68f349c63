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

export interface Surroundings {
  what: string;
  where: string;
}

const FIT = { exact: 1, synonym: 0.97, variant: 0.9, typo: 0.7 };
const PENALTY = { respaced: 0.3, numberDropped: 1.2, wordDropped: 1.5 };
const MAX_WORDS = 16;
/** A longer text is not worth doubting word by word. */
const MAX_WORDS_TO_DOUBT = 8;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
/** A kind is indexed as one word, and typed as up to three: "fish and chips". */
const KIND_LENGTHS = [2, 3];
/** A British or Canadian postcode, and its district. */
const POSTCODE = /^([a-z]{1,2}\d[a-z\d]?) ?\d[a-z][a-z\d]$/;
const HOUSE_NUMBER = /^\d{1,6}([a-z]\d*)?$/;
const TOWN_LENGTHS = [3, 2, 1];
const NEAR_SOMEWHERE = /^(.+?) (?:near|close to) (.+)$/;
const NEARNESS = /^(nearest|closest) | (near me|nearby)$/g;

function queryWords(text: string): string[] {
  const phrase = toWords(text).join(" ").replace(NEARNESS, "");
  return phrase ? phrase.split(" ", MAX_WORDS) : [];
}

function withRunsJoined(
  words: string[],
  length: number,
  isWord: (joined: string) => boolean,
): string[][] {
  return words.slice(length - 1).flatMap((_, start) => {
    const joined = words.slice(start, start + length).join("");
    return isWord(joined) ? [words.toSpliced(start, length, joined)] : [];
  });
}

/** The space may have been left out, or a letter hit in its place. */
function withWordsSplit(words: string[], vocabulary: Vocabulary): string[][] {
  return words.flatMap((word, index) => {
    if (vocabulary.hasWord(word) || /^\d+$/.test(word)) return [];
    return [...word]
      .flatMap((_, cut) => [cut, cut + 1].map((rest) => [word.slice(0, cut), word.slice(rest)]))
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

/** Few postcodes are mapped. Taken for a typo, a missing one would lead to another part of town. */
function districtOfUnmappedPostcode(words: string[], vocabulary: Vocabulary): string | undefined {
  return vocabulary.hasWord(words.join("")) ? undefined : POSTCODE.exec(words.join(" "))?.[1];
}

export class Query {
  private readonly words: string[];
  private readonly respellings = new Map<string, string[]>();

  constructor(
    private readonly text: string,
    private readonly vocabulary: Vocabulary,
  ) {
    const words = queryWords(text);
    const district = districtOfUnmappedPostcode(words, vocabulary);
    this.words = district ? [district] : words;
  }

  /** The text as typed. Only a word that the region does not have is taken for a typo. */
  plainReadings(words = this.words): Reading[] {
    const isKind = (joined: string): boolean => {
      const singular = FIELDS.kind + joined.replace(/s$/, "");
      return joined.length > 4 && this.vocabulary.placesWithPrefix(singular, 1) > 0;
    };
    const asKinds = KIND_LENGTHS.flatMap((length) => withRunsJoined(words, length, isKind));
    return [
      ...[words, ...asKinds].map((same) => this.read(same, 0)),
      ...withoutHouseNumber(words).map((street) => ({
        ...this.read(street, PENALTY.numberDropped),
        wantsStreet: true,
      })),
    ];
  }

  /** Any word may be misspelt or cut short, and a space may be missing or stray. */
  looseReadings(): Reading[] {
    const { words, vocabulary } = this;
    const respaced = [
      ...withRunsJoined(words, 2, (joined) => /[a-z]/.test(joined) && vocabulary.hasPrefix(joined)),
      ...withWordsSplit(words, vocabulary),
    ];
    return [
      ...(words.length <= MAX_WORDS_TO_DOUBT ? [this.read(words, 0, true)] : []),
      ...respaced.map((other) => this.read(other, PENALTY.respaced)),
    ];
  }

  /** The text as something wanted close to somewhere: "hotels near waterloo station". */
  get statedSurroundings(): Surroundings | undefined {
    const [, what, where] = NEAR_SOMEWHERE.exec(this.words.join(" ")) ?? [];
    return what ? { what, where } : undefined;
  }

  /** The same, with the last words taken for a town, longest first: "tesco st albans". */
  get impliedSurroundings(): Surroundings[] {
    const { words } = this;
    return TOWN_LENGTHS.filter((length) => length < words.length).map((length) => ({
      what: words
        .slice(0, -length)
        .join(" ")
        .replace(/ (in|at)$/, ""),
      where: words.slice(-length).join(" "),
    }));
  }

  /** Leaves out what the map may not know: words new to it, all after a comma, or any one word. */
  partialReadings(): Reading[] {
    const { words, vocabulary } = this;
    const parts = this.text.split(",", MAX_WORDS_TO_DOUBT);
    const shorter = [
      words.filter((word) => vocabulary.hasWord(word)),
      ...parts.map((_, count) => queryWords(parts.slice(0, count).join(" "))),
      queryWords(parts.slice(1).join(" ")),
      ...(words.length <= MAX_WORDS_TO_DOUBT ? words.map((_, i) => words.toSpliced(i, 1)) : []),
    ];
    return [...new Map(shorter.map((kept) => [kept.join(" "), kept])).values()]
      .filter((kept) => kept.length < words.length && kept.some((word) => /[a-z]{3}/.test(word)))
      .flatMap((kept) =>
        this.plainReadings(kept).map((reading) => ({
          ...reading,
          penalty: reading.penalty + PENALTY.wordDropped * (1 - kept.length / words.length),
        })),
      );
  }

  private read(typedWords: string[], penalty: number, loosely = false): Reading {
    const hasSubstance = !typedWords.every(isFiller);
    const words = typedWords.map((typed, index) => {
      const isLast = index === typedWords.length - 1;
      const isOptional = hasSubstance && isFiller(typed) && (!isLast || loosely);
      return { ...this.readWord(typed, isLast, loosely), isOptional };
    });
    return { words, penalty };
  }

  private readWord(
    typed: string,
    isLast: boolean,
    loosely: boolean,
  ): Omit<QueryWord, "isOptional"> {
    const isNumber = /^\d+$/.test(typed);
    const meanings = new Map<string, number>();
    this.offer(meanings, [typed], FIT.exact);
    this.offer(meanings, synonymsOf(typed), FIT.synonym);
    if (!(isNumber && isLast)) this.offer(meanings, variantsOf(typed), FIT.variant);

    const isUnknown = meanings.size === 0;
    const isDoubted = !isNumber && (isUnknown || (loosely && typed.length > 1));
    const isStillBeingTyped = isLast && !loosely && this.vocabulary.hasPrefix(typed);
    const isLongEnough = typed.length >= (this.words.length > 1 ? 2 : 3);
    if (isDoubted && isLongEnough && !isStillBeingTyped && !HOUSE_NUMBER.test(typed)) {
      const edits = loosely && isUnknown && typed.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
      const mended = this.respell(typed, edits);
      // Nearly every place has an "of" or an "in", so two stray letters would match it.
      this.offer(meanings, isLast ? mended.filter((word) => !isFiller(word)) : mended, FIT.typo);
    }
    return { typed, meanings, isUnfinished: isLast || isDoubted };
  }

  private offer(meanings: QueryWord["meanings"], words: string[], fit: number): void {
    for (const word of words) {
      if (!meanings.has(word) && this.vocabulary.hasWord(word)) meanings.set(word, fit);
    }
  }

  private respell(word: string, edits: number): string[] {
    const key = `${edits} ${word}`;
    if (!this.respellings.has(key))
      this.respellings.set(key, this.vocabulary.wordsLike(word, edits));
    return this.respellings.get(key)!;
  }
}
