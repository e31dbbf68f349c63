import type { Category } from "@elseway/shared";
import type { XY } from "../../db/mercator";
import type { PlaceType } from "../../db/schema";
import type { Tags } from "../osm/extract";
import type { Feature } from "../osm/features";
import { tidy } from "../osm/names";

export interface Address {
  number?: string;
  street?: string;
  district?: string;
  town?: string;
  postcode?: string;
}

/** Something that can be searched for. */
export interface Entry {
  type: PlaceType;
  /** The OpenStreetMap object, such as "way/42". The place's id is made from it. */
  providerId?: string;
  name: string;
  /** Its `name` only says what it is, as with most car parks. */
  isUnnamed?: boolean;
  otherNames?: string[];
  /** The English name of a street or locality, which also finds the places in it. */
  english?: string;
  /** Set if the map draws it. */
  label?: string;
  kind: string;
  keywords?: string[];
  category?: Category;
  rank: number;
  point: XY;
  entrance?: XY;
  address: Address;
}

export function providerIdOf({ type, id }: Feature): string {
  return `${type}/${id}`;
}

export function addressOf(tags: Tags): Address {
  const street = tidy(tags["addr:street"] ?? tags["addr:place"]);
  return {
    number: tidy(tags["addr:housenumber"])?.replace(/\s*[;,]\s*/g, ", "),
    street,
    district: tidy(tags["addr:suburb"]),
    town: tidy(tags["addr:city"]),
    postcode: tidy(tags["addr:postcode"])?.toUpperCase(),
  };
}

/** Fills the gaps in an address from another. */
export function completeAddress(address: Address, from: Address): Address {
  return {
    number: address.number ?? from.number,
    street: address.street ?? from.street,
    district: address.district ?? from.district,
    town: address.town ?? from.town,
    postcode: address.postcode ?? from.postcode,
  };
}

export function streetLine({ number, street }: Address, numberFirst: boolean): string | undefined {
  if (!number || !street) return street;
  return numberFirst ? `${number} ${street}` : `${street} ${number}`;
}
