export const NAVY = "#27386B";
export const WHITE = "#FFFFFF";
export const CREAM = "#FFF9EA";
export const MIST = "#EAF5FF";
export const SKY = "#9ADCFA";
export const BLUE = "#4C9BFF";
export const COBALT = "#1C62E3";
export const SUN = "#FFD23F";
export const APRICOT = "#FFB067";
export const CORAL = "#FF8A5C";
export const APPLE = "#FF6B6B";
export const LILAC = "#C79BFF";
export const TEAL = "#2EC4B6";
export const LEAF = "#6FDC86";
export const PINE = "#17694F";
/** The route's colour, kept for the route, its arrow and its flag. */
export const BERRY = "#FF2F66";
export const JAM = "#8E1240";
