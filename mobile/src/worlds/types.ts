import type { ArrowShape } from "./arrowShapes";

/**
 * The inside of an `<svg>` element. It is drawn by react-native-svg on the phone and by resvg in
 * the art build, so it keeps to shapes, groups, gradients and clip paths: no filters, masks, text,
 * CSS or pictures. Ids need only be unique within one piece of markup.
 */
export type SvgMarkup = string;

export const FRAME_KINDS = [
  /** The search bar, text fields and screen headers: 358 × 52. */
  "bar",
  /** Bottom cards, sheets and dialogs: 358 × 84 up to 358 × 600, with 14 of padding. */
  "panel",
  /** The turn card: 358 × 132, and taller with large text. */
  "turn",
  /** The Then tab and the lanes: 44 high. */
  "tab",
  /** A quiet list row or grid card, on the backdrop or in a panel: 358 × 64, or 170 × 200. */
  "row",
  /** The chosen row, card or segment, at the sizes of "row" and "button". */
  "chosen",
  /** A category chip over the map: 38 high. */
  "chip",
  /** A secondary button or a shortcut, mostly in a panel: 44 to 56 high. */
  "button",
  /** The main action, with a glow or ledge: 44 to 56 high. */
  "primary",
  /** End and Delete. */
  "danger",
  /** A floating map button: 44 × 44. */
  "control",
  /** The mileage badge (36 high) and small tags (22 high). */
  "badge",
  /** A banner that must be noticed: 358 × 44 to 80. */
  "notice",
] as const;

/** How far a frame's glow, shadow or crest may reach outside its box. */
export const FRAME_BLEED = 12;

/** Draws the letters that a world's own faces lack. */
export const FALLBACK_FONT = "NotoSans_600SemiBold";

export const SOUND_NAMES = ["sample", "start", "turn", "reroute", "arrival", "reward"] as const;

// prettier-ignore
export const ICON_NAMES = [
  "food", "coffee", "bar", "grocery", "place", "home", "work", "favourite", "mileage",
  "drive", "cycle", "walk", "search", "menu", "worlds", "locate", "overview", "directions",
  "sound", "muted", "history", "settings", "lock", "flag", "warning", "offline", "signal", "toll",
  "highway", "edit", "delete", "back", "forward", "close", "check", "retry", "plus", "minus",
] as const;

export type FrameKind = (typeof FRAME_KINDS)[number];
export type SoundName = (typeof SOUND_NAMES)[number];
export type IconName = (typeof ICON_NAMES)[number];
/** A frame, or the backdrop of a screen with no map. */
export type Surface = FrameKind | "ground";

/** Opaque #RRGGBB colours. The other three keep 4.5:1 on `fill`; the turn card's text keeps 7:1. */
export interface Ink {
  fill: string;
  text: string;
  textDim: string;
  /** Kickers, links and line icons. */
  accent: string;
}

export interface FontChoice {
  /** A font's name in `@expo-google-fonts`, such as "ChakraPetch_600SemiBold". */
  family: string;
  /** Multiplies the size, for a face that runs small. Line heights don't change. */
  scale?: number;
}

/** Titles and main actions; body text; street and place names; distances and times. */
export type FontRole = "display" | "text" | "names" | "numerals";

/** The turn card's arrow (92), the Then tab's or a lane's (30), and a lane to keep out of. */
export type ArrowVariant = "hero" | "small" | "faint";

/** A home-screen icon in the Icon Shop. `cost` is in mileage. */
export interface AppIconOffer {
  id: string;
  name: string;
  cost: number;
}

/** The spec's World record, with the chrome that skins every screen. All of it is pure. */
export interface World {
  id: string;
  name: string;
  /** The genre in a few words: "Neon night city". */
  tagline: string;
  available: boolean;
  /** A light map dims after sunset during guidance. */
  lightMap: boolean;
  /** The status bar's clock and icons, over the backdrop and the veil on the map. */
  statusBar: "light" | "dark";
  inks: Record<Surface, Ink>;
  fonts: Record<FontRole, FontChoice>;
  /** Set on light text only. */
  textShadow?: { color: string; x: number; y: number; blur: number };
  /** For pictures inside frames, such as map previews. */
  cornerRadius: number;
  /** Pictured by the world's art, in the same order. */
  appIcons: [AppIconOffer, AppIconOffer];
  /** Drawn from 0,0 to width,height. */
  frame(kind: FrameKind, width: number, height: number): SvgMarkup;
  /** Fills a screen that has no map. It stays close to `inks.ground.fill`, so text reads on it. */
  backdrop(width: number, height: number): SvgMarkup;
  /** In a 24 × 24 box, shown at 16 to 64, for the surface that has this ink. */
  icon(name: IconName, ink: Ink): SvgMarkup;
  /** In a 100 × 100 box. */
  arrow(shape: ArrowShape, variant: ArrowVariant, ink: Ink): SvgMarkup;
}
