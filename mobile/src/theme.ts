import type { FontRole } from "@/worlds/types";

/** The tokens that every world shares. Colours, fonts and frames come from the world. */

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const size = {
  /** The smallest thing to tap. */
  target: 44,
  action: 48,
  bar: 52,
  row: 64,
  /** Cards stop growing here, and sit beside the map in landscape. */
  column: 390,
  page: 560,
} as const;

export const motion = {
  press: { damping: 18, stiffness: 420, mass: 0.6 },
  settle: { damping: 24, stiffness: 220, mass: 0.9 },
  enterMs: 220,
  staggerMs: 90,
  countMs: 900,
} as const;

export const SCRIM = "rgba(6, 4, 16, 0.66)";

export interface TypeStyle {
  font: FontRole;
  size: number;
  lineHeight: number;
  /** How far the system's text size may enlarge it. Text that starts large needs less. */
  maxScale: number;
  caps?: boolean;
}

export const typeScale = {
  brand: { font: "display", size: 34, lineHeight: 42, maxScale: 1.1 },
  title: { font: "display", size: 19, lineHeight: 26, maxScale: 1.3 },
  action: { font: "display", size: 16, lineHeight: 22, maxScale: 1.3 },
  hero: { font: "numerals", size: 52, lineHeight: 56, maxScale: 1.15 },
  figure: { font: "numerals", size: 25, lineHeight: 30, maxScale: 1.2 },
  count: { font: "numerals", size: 17, lineHeight: 22, maxScale: 1.3 },
  street: { font: "names", size: 25, lineHeight: 30, maxScale: 1.25 },
  headline: { font: "names", size: 20, lineHeight: 25, maxScale: 1.4 },
  name: { font: "names", size: 17, lineHeight: 22, maxScale: 1.6 },
  address: { font: "names", size: 13.5, lineHeight: 18, maxScale: 1.6 },
  body: { font: "text", size: 15, lineHeight: 21, maxScale: 1.8 },
  control: { font: "text", size: 14.5, lineHeight: 20, maxScale: 1.3 },
  caption: { font: "text", size: 13, lineHeight: 18, maxScale: 1.6 },
  kicker: { font: "text", size: 11.5, lineHeight: 15, maxScale: 1.4, caps: true },
} as const satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof typeScale;
