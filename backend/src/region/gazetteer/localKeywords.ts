import { toWords } from "../../places/words";
import { commonest, groupBy } from "../groups";
import type { Entry } from "./entry";

const MIN_PLACES = 8;
const MIN_WORD_LENGTH = 4;
const MIN_SHARE_OF_ONE_SORT = 0.75;

function sortOf({ category, kind }: Entry): string | undefined {
  return category === "other" ? kind : category;
}

/**
 * A word in the names of many places, nearly all of one sort, says what they are: "farmácia" in
 * Portugal, or a chain. As a keyword it finds the nearest of them, whatever else is in its name.
 */
export function withLocalKeywords(pois: Entry[]): Entry[] {
  const uses = pois
    .filter(({ isUnnamed, keywords }) => !isUnnamed && keywords?.length)
    .flatMap((poi) => [...new Set(toWords(poi.name))].map((word) => ({ word, poi })))
    .filter(({ word }) => word.length >= MIN_WORD_LENGTH);

  const telling = [...groupBy(uses, ({ word }) => word).values()].flatMap((same) => {
    const sort = commonest(same.map(({ poi }) => sortOf(poi)));
    const alike = same.filter(({ poi }) => sortOf(poi) === sort);
    // Stops share the name of the street that they stand along.
    const isTelling =
      alike.length >= Math.max(MIN_PLACES, same.length * MIN_SHARE_OF_ONE_SORT) &&
      !sort?.endsWith(" stop");
    return isTelling ? alike : [];
  });

  const byPoi = groupBy(telling, ({ poi }) => poi);
  return pois.map((poi) => {
    const words = byPoi.get(poi)?.map(({ word }) => word);
    return words ? { ...poi, keywords: [...poi.keywords!, ...words] } : poi;
  });
}
