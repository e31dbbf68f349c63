import type { ArrowShape, Point } from "../arrowShapes";
import { filled, group } from "../svg";
import type { ArrowVariant, Ink, SvgMarkup } from "../types";
import { inBlocks } from "./arrowBlocks";
import { BRONZE, CREAM, GOLD, OLD_GOLD } from "./palette";

/** Marks on one block, from its top left corner. */
const FACE = "h1v1h-1Z";
const GLINT = "h.88v.2h-.72v.68h-.16Z";
const JOINT = "m1 0v1h-1v-.12h.88v-.88Z";

function onEach(blocks: Point[], mark: string): string {
  return blocks.map(([x, y]) => `M${x} ${y}${mark}`).join("");
}

function gilded(blocks: Point[]): SvgMarkup {
  const faces = onEach(blocks, FACE);
  return filled(faces, BRONZE, { transform: "translate(.45 .55)" }) + filled(faces, GOLD);
}

function bevels(blocks: Point[]): SvgMarkup {
  return (
    filled(onEach(blocks, GLINT), CREAM, { "fill-opacity": 0.7 }) +
    filled(onEach(blocks, JOINT), OLD_GOLD, { "fill-opacity": 0.8 })
  );
}

/** Built of gold blocks. Their joints would only blur a small arrow, so it has none. */
export function arrow(shape: ArrowShape, variant: ArrowVariant, ink: Ink): SvgMarkup {
  const { size, solid, ghost } = inBlocks(shape);
  const dim = (blocks: Point[], opacity: number): SvgMarkup =>
    blocks.length > 0 ? filled(onEach(blocks, FACE), ink.textDim, { "fill-opacity": opacity }) : "";
  return group(
    { transform: `translate(50 50) scale(${size.toFixed(2)}) translate(-.5 -.5)` },
    dim(ghost, 0.3),
    variant === "faint" ? dim(solid, 0.55) : gilded(solid),
    variant === "hero" ? bevels(solid) : "",
  );
}
