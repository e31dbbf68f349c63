import type { Ink, Surface } from "../types";
import { COBALT, CREAM, JAM, MIST, NAVY, SUN, WHITE } from "./palette";

function pale(fill: string, accent = "#0D7A48"): Ink {
  return { fill, text: NAVY, textDim: "#53638F", accent };
}

function sunny(fill: string, accent: string): Ink {
  return { fill, text: NAVY, textDim: "#414E7A", accent };
}

function deep(fill: string): Ink {
  return { fill, text: WHITE, textDim: CREAM, accent: WHITE };
}

export const INKS: Record<Surface, Ink> = {
  ground: { fill: "#E0FAEC", text: NAVY, textDim: "#43537F", accent: "#0B623C" },
  bar: pale(WHITE),
  panel: pale(WHITE),
  turn: pale(WHITE, "#CE0F46"),
  tab: sunny(SUN, NAVY),
  row: pale(WHITE),
  chosen: sunny("#FFE585", JAM),
  chip: pale(WHITE),
  button: pale(MIST),
  primary: deep(COBALT),
  danger: deep("#DC124B"),
  control: pale(WHITE),
  badge: pale(MIST),
  notice: sunny("#FFE6D2", JAM),
};
