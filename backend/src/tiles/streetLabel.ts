const COMPASS: Record<string, string> = {
  North: "N",
  South: "S",
  East: "E",
  West: "W",
  Northeast: "NE",
  Northwest: "NW",
  Southeast: "SE",
  Southwest: "SW",
};

/** Russian puts the kind of street at either end of its name. */
const RUSSIAN = {
  улица: "ул.",
  переулок: "пер.",
  проспект: "просп.",
  набережная: "наб.",
  площадь: "пл.",
  бульвар: "бул.",
  шоссе: "ш.",
  проезд: "пр-д",
};

const LAST_WORDS: Record<string, string> = {
  Street: "St",
  Avenue: "Ave",
  Road: "Rd",
  Boulevard: "Blvd",
  Drive: "Dr",
  Lane: "Ln",
  Place: "Pl",
  Court: "Ct",
  Crescent: "Cres",
  Terrace: "Ter",
  Square: "Sq",
  Close: "Cl",
  Circle: "Cir",
  Gardens: "Gdns",
  Highway: "Hwy",
  Freeway: "Fwy",
  Parkway: "Pkwy",
  Expressway: "Expy",
  Straße: "Str.",
  ...RUSSIAN,
};

const FIRST_WORDS: Record<string, string> = {
  Avenida: "Av.",
  Rua: "R.",
  Travessa: "Tv.",
  Estrada: "Estr.",
  Calle: "C.",
  ...RUSSIAN,
};

/** Shortens the word at `index` if the table has it, and says whether it did. */
function shorten(words: string[], index: number, table: Record<string, string>): boolean {
  if (!Object.hasOwn(table, words[index])) return false;
  words[index] = table[words[index]];
  return true;
}

/**
 * A street's name as a map writes it: "W Georgia St". The part that tells it from other streets
 * stays whole, as in "West St" and "The Avenue".
 */
export function shortStreetLabel(name: string): string {
  const words = name.trim().split(/\s+/);
  let first = words[0] === "The" ? 1 : 0;
  let last = words.length - 1;
  if (last - first >= 2 && shorten(words, last, COMPASS)) last--;
  if (last > first && shorten(words, last, LAST_WORDS)) last--;
  else if (last > first && shorten(words, first, FIRST_WORDS)) first++;
  // Without a known kind of street, a second word may be one: "North Parade".
  const wordsToSpare = last === words.length - 1 ? 2 : 1;
  if (last - first >= wordsToSpare) shorten(words, first, COMPASS);
  return words.join(" ").replace(/(?<=\p{L})straße$/u, "str.");
}
