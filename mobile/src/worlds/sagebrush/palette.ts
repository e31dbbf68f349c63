export const PAPER = "#E6C98F";
export const CREAM = "#F8ECCB";
export const BUFF = "#EFD8A4";
export const TAN = "#CDA569";
export const STAIN = "#7A4515";
export const SEPIA = "#74502B";
export const WOOD = "#5B351A";
export const LEATHER = "#66351A";
export const INK = "#3A2312";
export const SOOT = "#241308";
export const BRASS = "#D9A43B";
export const GILT = "#F2C566";
export const SAGE = "#A6A168";
export const SIGN_GREEN = "#234B40";
/** On land, red belongs to the journey and its markers. Buildings make do with rust. */
export const RED = "#B8231A";
export const RUST = "#B06A40";
export const OXBLOOD = "#6E120C";
