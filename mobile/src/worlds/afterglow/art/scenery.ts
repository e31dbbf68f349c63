import type { Sprite } from "../../../../art/types";
import { filled, group, stroked } from "../../svg";
import { halo, tube } from "../neon";
import { CYAN, ICE, MAGENTA, ORANGE } from "../palette";
import { GREEN, WATER } from "./patterns";

interface Wireframe {
  outline: string;
  ribs: string;
  color: string;
}

/** In a box 20 wide and 28 high. */
const TREES: Record<string, Wireframe> = {
  pine: {
    outline: "M10 2l7 17.5-7 2.5-7-2.5Z",
    ribs: "M10 2v25M6 12l4 1.5 4-1.5",
    color: "#17D3A2",
  },
  gem: {
    outline: "M10 7l7 4v8l-7 4-7-4v-8Z",
    ribs: "M10 7l7 12H3ZM10 23v4",
    color: "#12AABD",
  },
  poplar: {
    outline: "M10 3l5 12-5 8-5-8Z",
    ribs: "M10 3v24M5 15l5 2 5-2",
    color: "#2FC4C0",
  },
};

function tree({ outline, ribs, color }: Wireframe, scale: number, pen: number): Sprite {
  const width = pen / scale;
  const markup = group(
    { transform: `scale(${scale})` },
    halo(outline, color, width * 1.8),
    filled(outline, GREEN),
    filled(outline, color, { "fill-opacity": 0.1 }),
    stroked(ribs, color, width * 0.75),
    stroked(outline, color, width),
  );
  return { width: 20 * scale, height: 28 * scale, markup };
}

function wake(color: string): string {
  const ripples = "M14 53h44M22 57h16M42 57h10M29 61h14";
  return stroked(ripples, color, 1.2, { "stroke-opacity": 0.55 });
}

function yacht(): Sprite {
  const [sails, hull] = ["M38 5l19 32H38ZM33 12v25H16Z", "M11 41h51l-8 7H18Z"];
  const markup = [
    filled(sails + hull, WATER),
    stroked("M38 29h14M38 21h9M33 29H21", MAGENTA, 0.8),
    tube(sails, MAGENTA, 1.5, 4),
    tube(hull, ICE, 1.5, 3),
    wake(MAGENTA),
  ];
  return { width: 72, height: 64, markup: markup.join("") };
}

function hydrofoil(): Sprite {
  const [hull, cabin] = ["M6 35h61l-11 8H11Z", "M16 35l5-10h22l11 10Z"];
  const markup = [
    filled(hull + cabin, WATER),
    tube(`${cabin}M28 25l-3-7h7M18 43l-2 6M50 43l3 6`, CYAN, 1.3, 3),
    stroked("M24 30h20", ORANGE, 2.2, { "stroke-dasharray": "3 2.5", "stroke-linecap": "butt" }),
    tube(hull, ICE, 1.5, 3),
    wake(CYAN),
  ];
  return { width: 72, height: 64, markup: markup.join("") };
}

export const SCENERY: Record<string, Sprite> = {
  yacht: yacht(),
  hydrofoil: hydrofoil(),
  ...Object.fromEntries(
    Object.entries(TREES).flatMap(([name, frame]) => [
      [name, tree(frame, 0.75, 0.95)],
      [`${name}-near`, tree(frame, 1.5, 1.4)],
    ]),
  ),
};
