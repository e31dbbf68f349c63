import { filled, noise, repeat } from "../svg";
import type { SvgMarkup } from "../types";
import { CHALK, DUSK } from "./palette";
import { block } from "./pixels";

const STEP = 12;
const TERRACE = 3 * STEP;
const SKY_BANDS = ["#1F2236", "#22273E", "#262C47", "#2B3150"];

function snapped(value: number): number {
  return Math.round(value / STEP) * STEP;
}

/** Bands that lighten toward the horizon, each dithered into the one above. */
function sky(width: number, height: number): SvgMarkup {
  const half = STEP / 2;
  const bands = SKY_BANDS.map((color, band) => {
    const top = snapped(height * (0.3 + band * 0.14));
    const dither = repeat(
      width / STEP + 1,
      (tooth) =>
        block(tooth * STEP, top - half, half) + block(tooth * STEP + half, top - STEP, half),
    );
    return filled(block(0, top, width, height - top) + dither, color);
  });
  const stars = repeat(26, (star) =>
    block(snapped(noise(star, 1) * width), snapped(noise(star, 2) * height * 0.6), 2),
  );
  const clouds = repeat(5, (cloud) => {
    const x = snapped(((cloud * 0.62 + 0.7) % 1) * width) - TERRACE;
    const y = snapped(height * (0.14 + cloud * 0.125));
    return (
      block(x, y, 9 * STEP, STEP) + block(x + (1 + (cloud % 3)) * STEP, y - STEP, 5 * STEP, STEP)
    );
  });
  return [
    filled(block(0, 0, width, height), DUSK),
    ...bands,
    filled(stars, CHALK, { "fill-opacity": 0.22 }),
    filled(clouds, CHALK, { "fill-opacity": 0.05 }),
  ].join("");
}

/** Stepped ground, from each terrace's top down to the foot of the screen. */
function terraces(width: number, height: number, topOf: (terrace: number) => number): string {
  return repeat(width / TERRACE + 1, (terrace) =>
    block(terrace * TERRACE, topOf(terrace), TERRACE, height - topOf(terrace)),
  );
}

function hillside(width: number, height: number): SvgMarkup {
  const ridge = (terrace: number): number => height - snapped(150 + 44 * Math.sin(terrace * 0.7));
  const turf = (terrace: number): number => height - snapped(60 + 22 * Math.cos(terrace * 0.55));
  const onEvery = (nth: number, first: number, draw: (x: number, y: number) => string): string =>
    repeat(width / TERRACE + 1, (terrace) =>
      terrace % nth === first ? draw(terrace * TERRACE, turf(terrace)) : "",
    );
  const trunks = onEvery(3, 1, (x, y) => block(x + 14, y - 14, 8, 14));
  const crowns = onEvery(3, 1, (x, y) => block(x, y - 38, 36, 24) + block(x + 8, y - 50, 20, 12));
  const walls = onEvery(6, 2, (x, y) => block(x + 3, y - 22, 30, 22));
  const windows = onEvery(6, 2, (x, y) => block(x + 9, y - 16, 6) + block(x + 21, y - 16, 6, 16));
  const roofs = onEvery(6, 2, (x, y) =>
    repeat(3, (course) => block(x + course * 6, y - 28 - course * 6, 36 - course * 12, 6)),
  );
  const grass = onEvery(1, 0, (x, y) => block(x, y, TERRACE, 8) + block(x + (x % 24), y + 8, 8, 4));
  return [
    filled(terraces(width, height, ridge), "#212A3C"),
    filled(terraces(width, height, turf), "#292226"),
    filled(trunks, "#3D2E28"),
    filled(crowns + grass, "#233B2D"),
    filled(walls, "#3F3F4E"),
    filled(roofs, "#55302F"),
    filled(windows, "#6B5A26"),
  ].join("");
}

/** A block-built hillside at dusk, dim enough for text to lie on it. */
export function backdrop(exactWidth: number, exactHeight: number): SvgMarkup {
  const [width, height] = [Math.ceil(exactWidth), Math.ceil(exactHeight)];
  return sky(width, height) + hillside(width, height);
}
