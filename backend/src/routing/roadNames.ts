import type { OsrmStep } from "./osrm";

/** What a direction sign says. */
export interface Signpost {
  exitNumber?: string;
  roadNumber?: string;
  places: string[];
}

const ROAD_NUMBER = /^(\p{Lu}{1,3}[ -]?)?\d+\p{Lu}?(\(M\))?( (North|South|East|West))?$/u;

export function isRoadNumber(name: string): boolean {
  return ROAD_NUMBER.test(name);
}

function firstOf(list: string | undefined): string {
  return list?.split(";")[0].trim() ?? "";
}

/** A road number as it is signed and said: "A43", "I-280 South", "Route 1". */
function signedNumber(ref: string): string {
  return ref
    .replace(/^I (?=\d)/, "I-")
    .replace(/^(\p{Lu}) (?=\d)/u, "$1")
    .replace(/^\d/, "Route $&");
}

/** Motorways go by their number, and other roads by their name if they have one. */
export function roadNameOf({ name, ref }: OsrmStep, isMotorway: boolean): string {
  const number = signedNumber(firstOf(ref));
  const plainName = firstOf(name.replace(` (${ref})`, ""));
  return isMotorway || name === ref ? number || plainName : plainName || number;
}

export function signpostOf({ destinations = "", exits }: OsrmStep): Signpost {
  const entries = destinations.split(/\s*[:,;]\s+/).filter(Boolean);
  const roadNumber = entries.find(isRoadNumber);
  return {
    exitNumber: firstOf(exits) || undefined,
    roadNumber: roadNumber && signedNumber(roadNumber),
    places: [...new Set(entries.filter((entry) => !isRoadNumber(entry)))],
  };
}

/** A road's name within a sentence: "the M4", but "I-280" and "High Street". */
export function inSentence(roadName: string): string {
  return /^\p{Lu}\d/u.test(roadName) && isRoadNumber(roadName) ? `the ${roadName}` : roadName;
}
