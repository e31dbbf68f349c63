import { setImmediate } from "node:timers/promises";
import { parse as uuidBytes, v5 as uuidFrom } from "uuid";
import { unproject, type XY } from "../../db/mercator";
import { houseNumbers, places, searchTerms } from "../../db/schema";
import { cellTerm, FIELDS, LANDMARK_RANK, LANDMARK_TERM, nameLengthTerm } from "../../places/terms";
import { phrasesOf, toWords } from "../../places/words";
import type { RowLoader, RowOf } from "../copy";
import { pointEwkb } from "../ewkb";
import { groupBy } from "../groups";
import { labelOf } from "../osm/names";
import { numberWords } from "./addresses";
import { streetLine, type Entry } from "./entry";

/** Changing this changes every place's id, and so unlinks the places saved on phones. */
const PLACE_ID_NAMESPACE = uuidBytes("0d9d3c6e-6f0b-4b0e-9a57-3c1f5e7a2b84");
const ENTRIES_PER_TURN = 500;
const MAX_DRAWN_NUMBER_LENGTH = 9;

function remembering(compute: (text: string) => string[]): (text: string) => string[] {
  const known = new Map<string, string[]>();
  return (text) => known.get(text) ?? known.set(text, compute(text)).get(text)!;
}

function searchPhrases(entry: Entry): string[] {
  if (entry.isUnnamed) return [];
  const names = new Set([entry.name, ...(entry.otherNames ?? [])]);
  if (entry.type === "postcode") names.add(entry.name.replaceAll(" ", ""));
  return [...new Set([...names].flatMap(phrasesOf))];
}

/** Makes the function that lists an entry's words, each marked with its field. */
function wordTermLister(entries: Entry[]): (entry: Entry, names: string[][]) => Set<string> {
  const inEnglish = new Map(entries.flatMap((e) => (e.english ? [[e.name, e.english]] : [])));
  const lineTerms = remembering((line) =>
    [line, inEnglish.get(line) ?? ""]
      .flatMap(phrasesOf)
      .flatMap((phrase) => phrase.split(" ").map((word) => FIELDS.address + word)),
  );
  // "Car park" is one word, so that "park" does not find it.
  const kindTerms = remembering((keyword) =>
    phrasesOf(keyword).map((phrase) => FIELDS.kind + phrase.replaceAll(" ", "")),
  );

  return ({ address, keywords = [] }, names) => {
    const { number, street = "", district = "", town = "", postcode = "" } = address;
    return new Set([
      ...names.flat().map((word) => FIELDS.name + word),
      ...keywords.flatMap(kindTerms),
      ...(number ? numberWords(number).map((word) => FIELDS.number + word) : []),
      ...[street, district, town, postcode, postcode.replaceAll(" ", "")].flatMap(lineTerms),
    ]);
  };
}

function addressText({ type, name, address }: Entry, numberFirst: boolean): string {
  const street = type === "poi" ? streetLine(address, numberFirst) : undefined;
  const lines = new Set([street, address.district, address.town, address.postcode]);
  if (type === "locality") lines.delete(name);
  return [...lines].filter(Boolean).join(", ");
}

function shownColumns(
  entry: Entry,
  numberFirst: boolean,
): Omit<RowOf<typeof places>, "terms" | "searchNames"> {
  const { type, name, label, kind, rank, providerId, category = "other" } = entry;
  const { lat, lng } = unproject(entry.entrance ?? entry.point);
  return {
    id: uuidFrom(`${type} ${providerId ?? toWords(name).join("")}`, PLACE_ID_NAMESPACE),
    type,
    name,
    label,
    kind,
    category,
    rank,
    providerId,
    address: addressText(entry, numberFirst),
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    geom: pointEwkb(entry.point),
  };
}

/** Fills `places`, `house_numbers` and `search_terms`. */
export async function loadPlaces(
  loader: RowLoader,
  listed: Iterable<Entry>,
  isCovered: (point: XY) => boolean,
  numberFirst: boolean,
): Promise<void> {
  const entries: Entry[] = [];
  for (const entry of listed) {
    if (!isCovered(entry.point)) continue;
    // The queries that shape the map run meanwhile, and need turns to follow one another.
    if (entries.push(entry) % ENTRIES_PER_TURN === 1) await setImmediate();
  }

  const wordTermsOf = wordTermLister(entries);
  const placesByTerm = new Map<string, number>();
  // Neighbours are stored together, so a search near one spot reads few pages.
  for (const [cell, neighbours] of groupBy(entries, ({ point }) => cellTerm(point))) {
    for (const entry of neighbours) {
      const phrases = searchPhrases(entry);
      // An address is found by its number; by name, every house would answer for its street.
      const names = entry.type === "address" ? [] : phrases.map((phrase) => phrase.split(" "));
      const words = wordTermsOf(entry, names);
      for (const term of words) placesByTerm.set(term, (placesByTerm.get(term) ?? 0) + 1);

      // Without its space a postcode is one word, but its district alone is not its whole name.
      const wholeNames = entry.type === "postcode" ? names.slice(0, 1) : names;
      const terms = [...words, cell, ...wholeNames.map(nameLengthTerm)];
      if (entry.rank <= LANDMARK_RANK) terms.push(LANDMARK_TERM);
      const shown = shownColumns(entry, numberFirst);
      loader.add(places, { terms: terms.join(" "), searchNames: phrases.join("|"), ...shown });

      const { number = "" } = entry.address;
      if (entry.type === "address" && number.length <= MAX_DRAWN_NUMBER_LENGTH) {
        loader.add(houseNumbers, { number: labelOf(number), geom: shown.geom });
      }
    }
    await setImmediate();
    await loader.keepPace();
  }
  for (const [term, count] of placesByTerm) loader.add(searchTerms, { term, places: count });
  await loader.flush();
}
