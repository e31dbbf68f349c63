import type { Ink, Surface } from "../types";
import { CHALK, COAL, COBBLE, CREAM, DUSK, GOLD, SLATE, STONE, WHITE } from "./palette";

function slate(fill: string): Ink {
  return { fill, text: WHITE, textDim: COBBLE, accent: GOLD };
}

const DRESSED_STONE: Ink = { ...slate(STONE), textDim: CHALK };

export const INKS: Record<Surface, Ink> = {
  ground: slate(DUSK),
  bar: slate(SLATE),
  panel: slate(SLATE),
  turn: { ...slate(SLATE), textDim: CHALK },
  tab: slate(SLATE),
  row: slate("#3E3E4C"),
  chosen: { fill: "#245A2A", text: WHITE, textDim: "#D5EFC6", accent: "#FFD84D" },
  chip: DRESSED_STONE,
  button: DRESSED_STONE,
  primary: { fill: GOLD, text: COAL, textDim: "#4D2A00", accent: COAL },
  danger: { fill: "#CC3624", text: WHITE, textDim: WHITE, accent: WHITE },
  control: DRESSED_STONE,
  badge: slate("#24232D"),
  notice: { fill: "#6B3E1C", text: WHITE, textDim: CREAM, accent: GOLD },
};
