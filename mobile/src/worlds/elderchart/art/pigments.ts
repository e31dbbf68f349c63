/** The colours that only the map uses. */

export const UMBER = "#5B4030";
export const SIENNA = "#8A6440";
export const MARGIN = "#FBF4DE";
export const PLASTER = "#FBF3DE";
export const STONE = "#E6D8B8";
export const TIMBER = "#6E4529";
export const SHOALS = "#1F6A80";
export const DEEP = "#0E2C57";
export const WAVE = "#6FB5BC";
export const FOAM = "#DDF1EC";
export const VERMILION = "#CC4438";
export const VIOLET = "#7029EA";

/** A pigment as it is laid in the light, plain, and in the shade. */
export type Tones = [light: string, plain: string, shade: string];

export const TILE: Tones = ["#DE7F58", "#C4553A", "#8F3626"];
export const SLATE: Tones = ["#6C8FC6", "#3F66A6", "#294577"];
export const VERDIGRIS: Tones = ["#79B8A4", "#45907F", "#2B665C"];
export const THATCH: Tones = ["#F3D37A", "#DDAA45", "#AC7A2A"];
