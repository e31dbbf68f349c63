import { Resvg } from "@resvg/resvg-js";
import { svgDocument } from "@/worlds/svg";
import type { SvgMarkup } from "@/worlds/types";

/** A PNG of the box from 0,0 to width,height, at `scale` pixels to the point. */
export function rasterise(markup: SvgMarkup, width: number, height: number, scale: number): Buffer {
  const picture = new Resvg(svgDocument(markup, width, height), {
    fitTo: { mode: "width", value: Math.round(width * scale) },
    font: { loadSystemFonts: false },
  });
  return picture.render().asPng();
}
