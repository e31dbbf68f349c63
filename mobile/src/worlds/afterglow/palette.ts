import type { Category } from "@elseway/shared";

export const NIGHT = "#08051C";
export const CARD = "#0C0828";
export const RAISED = "#171046";
export const GRID = "#1A1447";
export const WHITE = "#FFFFFF";
export const TEXT = "#F1EDFF";
export const TEXT_DIM = "#A79FE0";
export const CYAN = "#22E4FF";
export const ICE = "#B9F6FF";
export const VIOLET = "#6D5BFF";
export const LILAC = "#B4B0FF";
export const MAGENTA = "#FF2E9A";
export const BLUSH = "#FFB8E0";
export const LIME = "#E9FF3B";
export const ORANGE = "#FF8A3D";
export const MINT = "#19F0B0";

export const CATEGORY_COLORS: Record<Category, string> = {
  food: ORANGE,
  coffee: CYAN,
  bar: MAGENTA,
  grocery: MINT,
  other: LILAC,
};
