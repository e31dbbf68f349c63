import type { Lettering } from "./design";
import { byZoom, type Expression, GUIDANCE_ZOOM, HOME_ZOOM } from "./expressions";
import type { SymbolLook } from "./layers";

const HALO_WIDTH = 2;
/** A halo wider than this share of the text's size shows the edges of each glyph's box. */
const WIDEST_HALO = 0.17;

/** Text in a world's hand. It grows by a fifth from the home map to guidance. */
export function lettered(style: Lettering, text: Expression): SymbolLook {
  const scaled = (share: number): number => Math.round(style.size * share * 10) / 10;
  return {
    layout: {
      "text-field": text,
      "text-font": [style.font],
      "text-size": byZoom([12, scaled(0.9)], [HOME_ZOOM, scaled(1)], [GUIDANCE_ZOOM, scaled(1.2)]),
      "text-transform": style.uppercase ? "uppercase" : undefined,
      "text-letter-spacing": style.tracking,
      "text-max-width": style.plate ? 12 : 7,
      ...(style.plate && { "icon-image": style.plate, "icon-text-fit": "both" }),
    },
    paint: {
      "text-color": style.color,
      ...(style.halo && {
        "text-halo-color": style.halo,
        "text-halo-width": style.haloWidth ?? Math.min(HALO_WIDTH, scaled(WIDEST_HALO)),
      }),
    },
  };
}
