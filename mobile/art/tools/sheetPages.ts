import type { ArrowShape } from "@/worlds/arrowShapes";
import { boxPath, filled, moved, scopeIds, svgDocument } from "@/worlds/svg";
import {
  type ArrowVariant,
  type FontChoice,
  type FrameKind,
  ICON_NAMES,
  type Surface,
  type SvgMarkup,
  type World,
} from "@/worlds/types";
import { openFont } from "../typefaces";
import type { WorldArt } from "../types";
import { FRAME_SIZES, LANE_SHAPES, MANEUVER_SHAPES } from "./specimens";

export interface Piece {
  width: number;
  height: number;
  markup: SvgMarkup;
}

type Ground = (width: number, height: number) => SvgMarkup;

const PAGE_WIDTH = 1200;

function flat(color: string): Ground {
  return (width, height) => filled(boxPath(0, 0, width, height), color);
}

/** Lays pieces out in rows, like words on a page. */
function flow(pieces: Piece[], gap: number, ground: Ground = () => ""): Piece {
  let [x, y, height] = [gap, gap, 0];
  const drawn = pieces.map((piece, index) => {
    if (x + piece.width > PAGE_WIDTH) [x, y] = [gap, height];
    const markup = moved([x, y], 1, scopeIds(piece.markup, `p${index}`));
    x += piece.width + gap;
    height = Math.max(height, Math.ceil(y + piece.height + gap));
    return markup;
  });
  return { width: PAGE_WIDTH, height, markup: ground(PAGE_WIDTH, height) + drawn.join("") };
}

function square(markup: SvgMarkup, box: number, size: number): Piece {
  return { width: size, height: size, markup: moved([0, 0], size / box, markup) };
}

function words(
  text: string,
  { family, scale = 1 }: FontChoice,
  size: number,
  color: string,
): SvgMarkup {
  const font = openFont(family);
  let pen = 0;
  const letters = font.layout(text).glyphs.map((glyph) => {
    const outline = glyph.path.translate(pen, 0).scale(1, -1).toSVG();
    pen += glyph.advanceWidth;
    return outline;
  });
  return moved([0, 0], (size * scale) / font.unitsPerEm, filled(letters.join(""), color));
}

function turnCardContent({ arrow, fonts, inks: { turn: ink } }: World): SvgMarkup {
  return [
    moved([20, 20], 0.92, arrow(MANEUVER_SHAPES[4], "hero", ink)),
    moved([130, 30], 1, words("TURN RIGHT", fonts.text, 12, ink.accent)),
    moved([130, 78], 1, words("120 m", fonts.numerals, 52, ink.text)),
    moved([130, 111], 1, words("Harbour Street", fonts.names, 25, ink.text)),
  ].join("");
}

function frameContent(world: World, kind: FrameKind, width: number, height: number): SvgMarkup {
  if (kind === "turn") return turnCardContent(world);
  const [ink, middle] = [world.inks[kind], height / 2];
  if (height < 30)
    return moved([11, middle + 4], 1, words("Fastest", world.fonts.text, 12, ink.accent));
  return [
    moved([11, middle - 11], 22 / 24, world.icon(kind === "control" ? "worlds" : "coffee", ink)),
    width > 60 ? moved([42, middle + 6], 1, words("Cafe", world.fonts.display, 16, ink.text)) : "",
    width > 200
      ? moved([104, middle + 6], 1, words("12 Quay Road", world.fonts.text, 14, ink.textDim))
      : "",
  ].join("");
}

/** Every frame at a size that the app uses, then every icon on four surfaces. */
export function framePage(world: World): Piece {
  const frames = FRAME_SIZES.map(([kind, width, height]) => {
    const content = scopeIds(frameContent(world, kind, width, height), "content");
    return { width, height, markup: world.frame(kind, width, height) + content };
  });
  const icons = (surface: Surface, size: number): Piece => {
    const ink = world.inks[surface];
    const pieces = ICON_NAMES.map((name) => square(world.icon(name, ink), 24, size));
    return flow(pieces, Math.round(size * 0.3), flat(ink.fill));
  };
  const strips = [icons("panel", 48), icons("row", 24), icons("button", 24), icons("primary", 24)];
  return flow([flow(frames, 18, world.backdrop), ...strips], 0);
}

/** Every maneuver for the turn card and the Then tab, then lanes to use and to keep out of. */
export function arrowPage(world: World): Piece {
  const strip = (shapes: ArrowShape[], variant: ArrowVariant): Piece => {
    const [ink, size] = variant === "hero" ? [world.inks.turn, 92] : [world.inks.tab, 30];
    const pieces = shapes.map((shape) => square(world.arrow(shape, variant, ink), 100, size));
    return flow(pieces, Math.round(size * 0.28), flat(ink.fill));
  };
  const maneuvers = [strip(MANEUVER_SHAPES, "hero"), strip(MANEUVER_SHAPES, "small")];
  return flow([...maneuvers, strip(LANE_SHAPES, "small"), strip(LANE_SHAPES, "faint")], 0);
}

/** The app icons, then the map's sprites at one and a half times their size, cut to their boxes. */
export function spritePage({ appIcons, sprites, map }: WorldArt): Piece {
  const icons = appIcons.map((markup) => ({ width: 100, height: 100, markup }));
  const pieces = [...icons, ...Object.values(sprites)].map(({ markup, width, height }) => ({
    width: width * 1.5,
    height: height * 1.5,
    markup: moved([0, 0], 1.5, svgDocument(markup, width, height)),
  }));
  return flow(pieces, 10, flat(map.overview.land.color));
}
