/** The colourist's washes, which only the map uses. */

export const PINE_BOARD = "#D3A262";
export const SHINGLE = "#86582E";
export const DUSTY_BLUE = "#93AEA2";
export const PRAIRIE = "#CFC088";
export const SHALLOWS = "#8CB3A9";
export const OPEN_WATER = "#CBD5BB";
export const FADED_INK = "#9A7442";
export const WATER_INK = "#33443F";
