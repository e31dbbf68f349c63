export const GRASS = "#A6E8A0";
export const SAND = "#FFEDB8";
export const SHALLOWS = "#9AEBF7";
export const LAGOON = "#58C8F6";
export const SEA = "#3AAAF2";
export const TRAIL = "#FFF6D6";
export const TRAIL_EDGE = "#BC9250";
export const LEDGE = "#52B96F";
