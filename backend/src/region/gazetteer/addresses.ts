import type { XY } from "../../db/mercator";
import { toWords } from "../../places/words";
import { clusters, commonest, groupBy } from "../groups";
import { boxAround, middlemost } from "../shapes";
import { completeAddress, streetLine, type Address, type Entry } from "./entry";

/** Anything with a house number or a postcode. */
export interface Door {
  providerId: string;
  address: Address;
  point: XY;
  entrance?: XY;
}

const ADDRESS_RANK = 60;
const POSTCODE_RANK = 50;
const SAME_ADDRESS_METERS = 100;
const MAX_NUMBERS_IN_RANGE = 25;
const POSTCODE = /^(?=.*\d)[A-Z\d][A-Z\d -]{1,9}$/;

/** The numbers that find a house: 12 and 12a for "12A"; 10, 12 and 14 for "10-14". */
export function numberWords(number: string): string[] {
  const words = toWords(number);
  const found = [...words, ...words.flatMap((word) => /^\d+/.exec(word) ?? [])];
  if (words.length === 2 && /^[a-z]/.test(words[1])) found.push(words.join(""));
  const [, from, to] = /^(\d{1,6}) ?[-–] ?(\d{1,6})$/.exec(number)?.map(Number) ?? [];
  const step = (to - from) % 2 === 0 ? 2 : 1;
  if ((to - from) / step <= MAX_NUMBERS_IN_RANGE) {
    for (let between = from + step; between < to; between += step) found.push(String(between));
  }
  return found;
}

/** One entry for each address, though a building and its shops may all carry it. */
export function* distinctAddresses(doors: Door[], numberFirst: boolean): Generator<Entry> {
  const numbered = doors.filter(({ address }) => address.number && address.street);
  const lineOf = ({ address }: Door): string => streetLine(address, numberFirst)!;
  for (const alike of groupBy(numbered, (door) => lineOf(door).toLowerCase()).values()) {
    for (const same of clusters(alike, ({ point }) => boxAround(point, SAME_ADDRESS_METERS))) {
      const { number, street } = same[0].address;
      const otherNumbers = numberWords(number!).filter((other) => other !== number);
      yield {
        type: "address",
        providerId: same[0].providerId,
        name: lineOf(same[0]),
        otherNames: otherNumbers.map((other) =>
          streetLine({ number: other, street }, numberFirst)!,
        ),
        kind: "Address",
        rank: ADDRESS_RANK,
        point: same[0].point,
        entrance: same.find((door) => door.entrance)?.entrance,
        address: same.map((door) => door.address).reduce(completeAddress),
      };
    }
  }
}

/** Each postcode, and each district such as "NP20", at the middle of its addresses. */
export function* postcodes(doors: Door[]): Generator<Entry> {
  const coded = doors.flatMap(({ address: { postcode = "" }, point }) => {
    const codes = new Set([postcode, postcode.split(/[ -]/)[0]]);
    return [...codes].filter((code) => POSTCODE.test(code)).map((code) => ({ code, point }));
  });
  for (const same of groupBy(coded, ({ code }) => code.replace(/[ -]/g, "")).values()) {
    yield {
      type: "postcode",
      name: commonest(same.map(({ code }) => code))!,
      kind: "Postcode",
      rank: POSTCODE_RANK,
      point: middlemost(same.map(({ point }) => point)),
      address: {},
    };
  }
}
