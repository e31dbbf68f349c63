import type { Ink, Surface } from "../types";
import { CARD, CYAN, ICE, LIME, NIGHT, RAISED, TEXT, TEXT_DIM, WHITE } from "./palette";

function dark(fill: string, accent = CYAN): Ink {
  return { fill, text: TEXT, textDim: TEXT_DIM, accent };
}

export const INKS: Record<Surface, Ink> = {
  ground: dark(NIGHT),
  bar: dark(CARD),
  panel: dark(CARD),
  turn: { ...dark(CARD, LIME), text: WHITE },
  tab: dark(CARD, LIME),
  row: dark("#120C36"),
  chosen: { fill: "#0D2450", text: WHITE, textDim: ICE, accent: LIME },
  chip: dark(CARD),
  button: dark(RAISED),
  primary: { fill: LIME, text: NIGHT, textDim: "#343A08", accent: NIGHT },
  danger: { fill: "#D40F76", text: WHITE, textDim: WHITE, accent: WHITE },
  control: dark(CARD),
  badge: dark(RAISED, LIME),
  notice: { fill: "#2A1020", text: "#FFF1E6", textDim: "#F0C3A6", accent: "#FFA868" },
};
