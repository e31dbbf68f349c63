import { eq } from "drizzle-orm";
import SearchableMap from "minisearch/SearchableMap";
import type { Database } from "../db/client";
import { searchTerms } from "../db/schema";
import { FIELDS } from "./terms";

/** Counting stops here. No search plans differently for a word that is commoner still. */
const COUNT_CEILING = 50_000;
const MARKS = Object.values(FIELDS);

/**
 * Every term in a region's search index, with the number of places that have it. It lets a search
 * mend spelling and choose its plan before it asks the database anything.
 */
export class Vocabulary {
  private readonly counts: SearchableMap<number>;

  constructor(counts: Iterable<[term: string, places: number]>) {
    this.counts = SearchableMap.from(counts);
  }

  placesWith(term: string): number {
    return this.counts.get(term) ?? 0;
  }

  placesWithPrefix(prefix: string, ceiling = COUNT_CEILING): number {
    let total = 0;
    for (const count of this.counts.atPrefix(prefix).values()) {
      total += count;
      if (total >= ceiling) break;
    }
    return total;
  }

  hasWord(word: string): boolean {
    return MARKS.some((mark) => this.counts.has(mark + word));
  }

  hasPrefix(prefix: string): boolean {
    return MARKS.some((mark) => this.placesWithPrefix(mark + prefix, 1) > 0);
  }

  /** The words that are `edits` wrong, missing or extra letters away, or one swapped pair. */
  wordsLike(word: string, edits: number): string[] {
    const edited = MARKS.flatMap((mark) => {
      const terms = this.counts.fuzzyGet(mark + word, edits).keys();
      return [...terms].map((term) => term.slice(mark.length));
    });
    const swapped = Array.from(
      { length: word.length - 1 },
      (_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
    );
    return [...new Set([...edited, ...swapped.filter((other) => this.hasWord(other))])];
  }
}

export async function loadVocabulary(db: Database, regionId: number): Promise<Vocabulary> {
  const rows = await db.select().from(searchTerms).where(eq(searchTerms.regionId, regionId));
  return new Vocabulary(rows.map(({ term, places }) => [term, places]));
}
