/** Turns a reading into full-text queries. Terms hold only letters, digits and "/", so none needs quoting. */
import { WORLD_WIDTH, type XY } from "../db/mercator";
import type { QueryWord, Reading } from "./query";
import { CELL_ZOOM, cellTerm, FIELDS, LANDMARK_TERM, nameLengthTerm, type Field } from "./terms";
import type { Vocabulary } from "./vocabulary";

export interface Plan {
  reading: Reading;
  /** What a place must match. */
  filter: string;
  /** The parts of `filter` that are rare enough to be worth looking up in the index. */
  lookup: string;
  /** Matches a place whose name is the typed words and no more. */
  wholeName: string | undefined;
  /** The same, with each word just as it was typed. */
  exactName: string;
  /** Matches a place of a kind that was asked for. */
  kind: string | undefined;
  /** Too many places may match to weigh them all. */
  isCommon: boolean;
}

/** Terms of which a place needs one, and at most how many places have one. */
interface Choice {
  query: string;
  places: number;
}

interface Term extends Choice {
  field: Field;
}

const EVERY_FIELD = Object.keys(FIELDS) as Field[];
/** One or two characters, unless they are the likes of "N1" or "M4". */
const BARELY_BEGUN = /^(?![a-z]\d).{1,2}$/;
const MAX_PLACES_WEIGHED = 900;
/** A guess at the share of matches that each further word leaves. */
const SHARE_LEFT_BY_WORD = 0.3;
/** Checking a row costs about as much as reading this many index entries. */
const INDEX_ENTRIES_PER_ROW = 25;
/** How much of a word must be typed before it counts as the start of one in each field. */
export const MIN_PREFIX: Record<Field, number> = { name: 1, address: 1, kind: 3, number: Infinity };

/** The region's terms that a typed word can stand for. */
function termsOf({ typed, meanings, isUnfinished }: QueryWord, vocabulary: Vocabulary): Term[] {
  const terms: Term[] = [];
  for (const field of EVERY_FIELD) {
    const mark = FIELDS[field];
    const asPrefix = isUnfinished && typed.length >= MIN_PREFIX[field];
    if (asPrefix) {
      terms.push({
        field,
        query: `${mark}${typed}:*`,
        places: vocabulary.placesWithPrefix(mark + typed),
      });
    }
    for (const word of meanings.keys()) {
      if (asPrefix && word.startsWith(typed)) continue;
      terms.push({ field, query: mark + word, places: vocabulary.placesWith(mark + word) });
    }
  }
  return terms.filter(({ places }) => places > 0);
}

function choiceOf(terms: Term[], fields: Field[]): Choice {
  const distinct = new Map(
    terms.filter(({ field }) => fields.includes(field)).map(({ query, places }) => [query, places]),
  );
  return {
    query: `(${[...distinct.keys()].join("|")})`,
    places: [...distinct.values()].reduce((sum, places) => sum + places, 0),
  };
}

function allOf(choices: Choice[]): string {
  return choices.map(({ query }) => query).join("&");
}

/** Undefined if the vocabulary already shows that nothing can match. */
export function planFor(reading: Reading, vocabulary: Vocabulary): Plan | undefined {
  const needed = reading.words.filter((word) => !word.isOptional);
  const subjectFields: Field[] = reading.wantsStreet ? ["name"] : ["name", "kind", "number"];
  const termsByWord = needed.map((word) => termsOf(word, vocabulary));
  const each = termsByWord.map((terms) => choiceOf(terms, [...subjectFields, "address"]));
  // Some word must say what the place is, or a town's name would find everything in the town.
  const subject = choiceOf(termsByWord.flat(), subjectFields);
  const choices = needed.length > 1 ? [...each, subject] : [subject];
  const fewest = Math.min(...choices.map(({ places }) => places));
  if (fewest === 0) return undefined;

  const inName = termsByWord.map((terms) => choiceOf(terms, ["name"]));
  const kind = choiceOf(termsByWord.flat(), ["kind"]);
  const length = nameLengthTerm(needed.map(({ typed }) => typed));
  return {
    reading,
    filter: allOf(choices),
    lookup: allOf(choices.filter(({ places }) => places <= fewest * INDEX_ENTRIES_PER_ROW)),
    wholeName: inName.every(({ places }) => places > 0) ? `${allOf(inName)}&${length}` : undefined,
    exactName: [...needed.map(({ typed }) => FIELDS.name + typed), length].join("&"),
    kind: kind.places > 0 ? kind.query : undefined,
    isCommon: fewest * SHARE_LEFT_BY_WORD ** (needed.length - 1) > MAX_PLACES_WEIGHED,
  };
}

export function cellWidth(zoom: number): number {
  return WORLD_WIDTH / 2 ** zoom;
}

/** Narrows a common lookup to whole names, landmarks and the nine cells round a point. */
export function lookupAround(
  { lookup, wholeName, reading }: Plan,
  [x, y]: XY,
  zoom: number,
): string {
  const offsets = [-cellWidth(zoom), 0, cellWidth(zoom)];
  const cells = offsets.flatMap((dx) => offsets.map((dy) => cellTerm([x + dx, y + dy], zoom)));
  const isBarelyBegun = reading.words.every(({ typed }) => BARELY_BEGUN.test(typed));
  const ways = [
    isBarelyBegun ? undefined : wholeName,
    LANDMARK_TERM,
    ...cells.map((cell) => (zoom < CELL_ZOOM ? `${cell}:*` : cell)),
  ];
  return `${lookup}&(${ways.filter(Boolean).join("|")})`;
}
