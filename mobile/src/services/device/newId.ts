import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Built from random bytes, because a browser has `randomUUID` only on HTTPS and localhost. */
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
