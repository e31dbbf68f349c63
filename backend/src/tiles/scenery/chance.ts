import type { TileAddress } from "../tileGrid";

/** The number of values that a `variant` field takes. */
export const VARIANTS = 840;

function mix(state: number, value: number): number {
  let bits = Math.imul(state ^ value, 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return bits ^ (bits >>> 16);
}

/** Each call gives the next number from 0 up to 1. */
export type Dice = () => number;

/** Dice that always roll the same for one spot of one tile, on every server and after any import. */
export function diceAt(tile: TileAddress, column: number, row: number): Dice {
  let state = mix(mix(mix(mix(mix(1, tile.z), tile.x), tile.y), column), row);
  return () => {
    state = mix(state, 0x2545f491);
    return (state >>> 0) / 2 ** 32;
  };
}

export function rollVariant(roll: Dice): number {
  return Math.floor(roll() * VARIANTS);
}
