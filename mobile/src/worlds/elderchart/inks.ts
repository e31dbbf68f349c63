import type { Ink, Surface } from "../types";
import { CRIMSON, GOLD, INK, IVORY, LAPIS, MIDNIGHT, PALE_GOLD, VELLUM, WINE } from "./palette";

function binding(fill: string): Ink {
  return { fill, text: IVORY, textDim: "#D4BE86", accent: GOLD };
}

export const INKS: Record<Surface, Ink> = {
  ground: binding(MIDNIGHT),
  bar: binding(LAPIS),
  panel: binding(LAPIS),
  turn: binding(LAPIS),
  tab: binding(LAPIS),
  // Silver, so that a switch that is off differs from a gold one that is on.
  row: { ...binding("#152850"), textDim: "#B4C0DC" },
  chosen: { fill: VELLUM, text: INK, textDim: "#5B4030", accent: WINE },
  chip: binding(LAPIS),
  button: binding(MIDNIGHT),
  primary: { fill: GOLD, text: MIDNIGHT, textDim: INK, accent: MIDNIGHT },
  danger: { fill: CRIMSON, text: IVORY, textDim: PALE_GOLD, accent: PALE_GOLD },
  control: binding(LAPIS),
  badge: binding(MIDNIGHT),
  notice: { fill: "#5E1426", text: IVORY, textDim: "#EBD3A4", accent: PALE_GOLD },
};
