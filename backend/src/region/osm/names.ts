import anyAscii from "any-ascii";
import type { Tags } from "./extract";

const MAX_NAME_LENGTH = 255;
const UNDRAWN_LETTER = /(?![\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}])\p{L}/u;
const LATIN_NAME_KEY = /^name:\w+(-Latn|_rm|_pinyin)/;
const OTHER_NAME_KEY =
  /^((alt|short|official|old|loc|int|nat|reg)_)?name(:[a-z]{2,3}([-_]\w+)*)?$|^(brand|iata)$/;

/** One line of composed text, or undefined if nothing is left. */
export function tidy(text: string | undefined): string | undefined {
  const line = text?.slice(0, MAX_NAME_LENGTH).replace(/[\s\p{Cc}]+/gu, " ");
  return line?.trim().normalize() || undefined;
}

export function nameOf(tags: Tags): string | undefined {
  return tidy(tags.name) ?? tidy(tags["name:en"]);
}

/** Translations, short, former and official names, and the brand. */
export function otherNamesOf(tags: Tags): string[] {
  const keys = Object.keys(tags).filter((key) => OTHER_NAME_KEY.test(key));
  return keys.flatMap((key) => tags[key]!.split(";")).flatMap((name) => tidy(name) ?? []);
}

/**
 * The map's fonts have Latin, Greek and Cyrillic. A name in another script is drawn in English, or
 * failing that in Latin letters.
 */
export function labelOf(name: string, tags: Tags = {}): string {
  if (!UNDRAWN_LETTER.test(name)) return name;
  const latinKeys = Object.keys(tags).filter((key) => LATIN_NAME_KEY.test(key));
  const choices = ["name:en", "int_name", ...latinKeys].map((key) => tidy(tags[key]));
  return choices.find((choice) => choice && !UNDRAWN_LETTER.test(choice)) ?? anyAscii(name);
}
