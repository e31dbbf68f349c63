import { tile, withDoubles } from "../../../../art/patterns";
import type { Sprite } from "../../../../art/types";
import { boxPath, circlePath, filled, noise, repeat, stroked } from "../../svg";
import { BLUSH, CYAN, GRID, ICE, MAGENTA, NIGHT, VIOLET } from "../palette";

export const WATER = "#04122F";
export const GREEN = "#04191F";

function scanlines(): Sprite {
  const lines = repeat(32, (row) => `M0 ${row * 4 + 2}H128`);
  const glints = repeat(6, (glint) => {
    const length = 9 + noise(glint, 4) * 18;
    const x = 2 + ((glint * 0.382 + noise(glint, 5) * 0.15) % 1) * (124 - length);
    const y = Math.floor(glint * 5 + noise(glint, 6) * 4) * 4 + 2;
    const strength = { "stroke-opacity": 0.4 + noise(glint, 7) * 0.4 };
    return stroked(`M${x} ${y}h${length}`, glint % 2 ? MAGENTA : CYAN, 0.9, strength);
  });
  return tile(128, WATER, stroked(lines, "#0B2C5E", 0.8), glints);
}

function wall(ground: string, lights: string[], seed: number): Sprite {
  const windows = repeat(80, (pane) => {
    const luck = noise(pane, seed);
    const box = boxPath((pane % 8) * 8 + 1.5, Math.floor(pane / 8) * 6.4 + 2, 5, 2.6);
    const color = lights[Math.floor(noise(pane, seed + 1) * lights.length)];
    return filled(box, color, { "fill-opacity": luck > 0.45 ? 0.3 + luck * 0.7 : 0.16 });
  });
  return tile(64, ground, windows);
}

const grid = tile(32, NIGHT, stroked("M0 .5H32M.5 0V32", GRID, 0.8));
const mesh = tile(16, GREEN, stroked("M0 0l16 16M16 0 0 16", "#0A4444", 0.55));
const furrows = tile(16, "#07111F", stroked("M0 4h16M0 12h16", "#12303F", 0.8));
const grains = repeat(16, (grain) =>
  circlePath(
    (grain % 4) * 8 + 1 + noise(grain, 8) * 6,
    (grain >> 2) * 8 + 1 + noise(grain, 9) * 6,
    0.6,
  ),
);
const sand = tile(32, "#1F0F33", filled(grains, "#E0569F", { "fill-opacity": 0.7 }));
const water = scanlines();

export const PATTERNS: Record<string, Sprite> = {
  ...withDoubles({ grid, mesh, furrows, sand, water }),
  uncharted: tile(32, "#060414", stroked("M13 16h6M16 13v6", "#2B2270", 0.8)),
  "city-lights": tile(8, "#120A34", filled(circlePath(4, 4, 0.7), "#3B2A94")),
  "wall-violet": wall("#140F42", [VIOLET, VIOLET, "#9F94FF", "#FFC46B"], 11),
  "wall-cyan": wall("#0E1440", [CYAN, "#1796C4", ICE], 23),
  "wall-magenta": wall("#1D0C38", [MAGENTA, MAGENTA, BLUSH], 37),
};
