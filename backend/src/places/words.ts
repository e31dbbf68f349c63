/** Names and queries become words here, in one way, so that case, accents and script never matter. */
import anyAscii from "any-ascii";

const MAX_WORD_LENGTH = 40;
const UMLAUTS: Record<string, string> = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };
/** Written without spaces, so each character is searched as a word. */
const IDEOGRAPH = /[\p{sc=Han}\p{sc=Hangul}]/gu;
const INNER_PUNCTUATION = /(?<=[\p{L}\p{N}])[-.&+/](?=[\p{L}\p{N}])/gu;
const FILLER_WORDS = new Set("the and of in at on near de del des di du da das do dos".split(" "));

/** Lower-case ASCII words: "McDonald’s Кремль" gives `mcdonalds` and `kreml`. */
export function toWords(text: string): string[] {
  const plain = anyAscii(text.normalize().replace(IDEOGRAPH, " $& ")).toLowerCase();
  const spelled = plain.replace(/['`]/g, "").replaceAll("&", " and ");
  return (spelled.match(/[a-z0-9]+/g) ?? []).map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** The ways to type a name: "Münster" as munster or muenster, "Co-op" as co op or coop. */
export function phrasesOf(name: string): string[] {
  const spellings = new Set([
    name,
    name.replace(/[äöüøå]/gi, (letter) => UMLAUTS[letter.toLowerCase()]),
    name.replace(INNER_PUNCTUATION, ""),
  ]);
  return [...spellings].map((spelling) => toWords(spelling).join(" ")).filter(Boolean);
}

/** Drops the words that people put in or leave out freely, unless there are no others. */
export function withoutFillers(words: string[]): string[] {
  const kept = words.filter((word) => !FILLER_WORDS.has(word));
  return kept.length > 0 ? kept : words;
}

export function isFiller(word: string): boolean {
  return FILLER_WORDS.has(word);
}
