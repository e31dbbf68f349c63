import type { Category } from "@elseway/shared";
import type { Tags } from "../osm/extract";
import {
  CATEGORY_KEYWORDS,
  HOUSES_OF_WORSHIP,
  KINDS_BY_CATEGORY,
  METRO_KEYWORDS,
  NOT_DESTINATIONS,
  RANK_BY_KEY,
} from "./kindTable";

export interface Kind {
  kind: string;
  category: Category;
  rank: number;
  /** What people type to find any such place. */
  keywords: string[];
  /** Only a named building or plot, which may be the outline of a place mapped inside it. */
  isOutline?: boolean;
}

const METRO_NETWORK = /\b(underground|subway|u-bahn)\b/i;

const LISTED = Object.entries(KINDS_BY_CATEGORY).flatMap(([name, rows]) =>
  rows.map(([tag, kind, rank, alsoCalled]) => {
    const category = name as Category;
    const [key, values] = tag.split("=");
    const keywords = [kind, ...(alsoCalled?.split(", ") ?? []), ...CATEGORY_KEYWORDS[category]];
    return { key, values: values.split("|"), kind: { kind, category, rank, keywords } };
  }),
);

function inWords(value: string): string {
  return value[0].toUpperCase() + value.slice(1).replaceAll("_", " ");
}

function nounFor(key: string, value: string): string {
  if (value === "yes" || key === "building") return key;
  if (/^(residential|commercial|retail|industrial)$/.test(value)) return `${value} area`;
  // "Florist" and "Laundry" stand alone, but "Gift" and "Insurance" do not.
  const standsAlone = /(ist|ian|[eo]rs?|ent|ing|ry|cy|shop|store|kiosk|company)$/.test(value);
  return (key === "shop" || key === "office") && !standsAlone ? `${value} ${key}` : value;
}

function unlistedKindOf(tags: Tags): Kind | undefined {
  const found = Object.entries(RANK_BY_KEY).find(([key]) => tags[key]);
  if (!found) return undefined;
  const [key, rank] = found;
  const value = /^[a-z_]{2,40}/i.exec(tags[key]!)?.[0] ?? "yes";
  if (NOT_DESTINATIONS.has(value)) return undefined;
  const isOutline = key === "building" || key === "landuse";
  const kind = inWords(nounFor(key, value));
  return {
    kind,
    category: "other",
    rank,
    keywords: isOutline || value === "yes" ? [] : [kind, value],
    isOutline,
  };
}

/** The tags, corrected where people would not call the place what its main tag does. */
function asPeopleSay(tags: Tags, cuisines: string[]): Tags {
  if (tags.amenity === "fast_food" && cuisines.includes("coffee_shop")) {
    return { ...tags, amenity: "cafe" };
  }
  if (tags.aeroway === "aerodrome" && !tags.iata) return { ...tags, aeroway: "airstrip" };
  return tags;
}

/** A station is asked for by its network, and a main station can be on the metro too. */
function networkKeywords({ railway, network = "", station, subway }: Tags): string[] {
  if (!railway) return [];
  const isOnMetro = station === "subway" || subway === "yes" || METRO_NETWORK.test(network);
  return [...network.split(";", 8), ...(isOnMetro ? METRO_KEYWORDS : [])];
}

/** What a place is, or undefined if it is not somewhere to go. */
export function kindOf(mapped: Tags): Kind | undefined {
  const cuisines = mapped.cuisine?.split(/[;,]/, 8) ?? [];
  const tags = asPeopleSay(mapped, cuisines);

  const fitting = LISTED.filter(({ key, values }) =>
    values.includes(tags[key]?.split(";", 1)[0] ?? ""),
  );
  if (fitting.length === 0) return unlistedKindOf(tags);
  // A filling station with a shop is still a filling station.
  const main = fitting.find(({ values }) => values.includes("fuel")) ?? fitting[0];
  const worship = main.values.includes("place_of_worship") && HOUSES_OF_WORSHIP.get(tags.religion);
  const kind = worship || main.kind.kind;
  const keywords = [
    kind,
    ...fitting.flatMap((row) => row.kind.keywords),
    ...cuisines,
    ...networkKeywords(tags),
  ];
  return { ...main.kind, kind, keywords };
}
