import type { Ink, Surface } from "../types";
import { BUFF, CREAM, GILT, INK, LEATHER, RED, SEPIA, SIGN_GREEN, WOOD } from "./palette";

function onPaper(fill: string, accent = INK): Ink {
  return { fill, text: INK, textDim: SEPIA, accent };
}

function onPaint(fill: string): Ink {
  return { fill, text: CREAM, textDim: BUFF, accent: GILT };
}

/** Rye's inlaid letters look dimmer than they are, so main actions get a whiter paint. */
const WHITEWASH = "#FFFBEE";
const RED_INK = "#9E1C14";
const DEEP = { textDim: "#5A3A1B", accent: "#86160F" };

export const INKS: Record<Surface, Ink> = {
  ground: { ...onPaper("#EAD19D"), ...DEEP },
  bar: onPaper(CREAM),
  panel: onPaper(CREAM, RED_INK),
  turn: onPaint(WOOD),
  tab: onPaper(CREAM, RED_INK),
  row: onPaper("#F5E5BD", RED_INK),
  chosen: onPaint(LEATHER),
  chip: onPaper(CREAM),
  button: onPaper(BUFF),
  primary: { ...onPaint(SIGN_GREEN), text: WHITEWASH },
  danger: { fill: RED, text: WHITEWASH, textDim: CREAM, accent: CREAM },
  control: onPaper(CREAM),
  badge: onPaper(BUFF),
  notice: { ...onPaper("#F4CE72"), ...DEEP },
};
