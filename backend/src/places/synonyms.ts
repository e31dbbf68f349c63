/** Words that stand for each other. A word in two groups, such as "st", has both meanings. */
const GROUPS = `
  street st str, saint st, sainte ste, road rd, avenue ave av, boulevard blvd bd, drive dr,
  doctor dr, lane ln, place pl, square sq, court ct, crescent cres cr, close cl, terrace ter terr tce,
  highway hwy, freeway fwy, parkway pkwy, expressway expy, circle cir, gardens gdns, grove gr, way wy,
  alley aly, parade pde, plaza plz pl, trail trl, heights hts, park pk, mount mt, fort ft, point pt,
  junction jct, station stn, building bldg, university univ uni, hospital hosp, junior jr,
  international intl, north n, south s, east e, west w, northeast ne, northwest nw, southeast se,
  southwest sw, upper upr, lower lwr, great gt, cross x,

  centre center ctr, theatre theater, harbour harbor,

  first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th,
  ninth 9th, tenth 10th, eleventh 11th, twelfth 12th,
  one 1, two 2, three 3, four 4, five 5, six 6, seven 7, eight 8, nine 9, ten 10, eleven 11, twelve 12,

  rua r, rue r, avenida av ave avda, travessa tv trav, praca pc pr, largo lg, estrada estr, doutor dr,
  sao s, san s, santo sto, santa sta, calle c, piazza pza, viale vle, chemin ch, strasse str,
  platz pl, sankt st,

  ulitsa ul, ulica ul, prospekt pr prosp, pereulok per, ploshchad pl, naberezhnaya nab, bulvar bul,
  shosse sh, proezd pr, bolshaya b, bolshoy b, malaya m, malyy m`
  .split(",")
  .map((group) => group.trim().split(" "));

/** Endings that are shortened where the kind of street is part of one long word. */
const ENDINGS: [short: RegExp, full: string][] = [
  [/(?<=...)str$/, "strasse"],
  [/(?<=...)str$/, "straat"],
  [/(?<=...)pl$/, "platz"],
];

export function synonymsOf(word: string): string[] {
  return [
    ...GROUPS.filter((group) => group.includes(word)).flat(),
    ...ENDINGS.map(([short, full]) => word.replace(short, full)),
  ];
}

/** Near enough to be what was meant: a singular, a possessive, or "5th" for "5". */
export function variantsOf(word: string): string[] {
  if (/^\d+$/.test(word)) return ["st", "nd", "rd", "th"].map((ending) => word + ending);
  if (word.length < 4) return [];
  return [`${word}s`, word.replace(/s$/, ""), word.replace(/es$/, ""), word.replace(/ies$/, "y")];
}
