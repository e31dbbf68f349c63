import { ICON_LINES } from "../iconLines";
import { circlePath, stroked } from "../svg";
import type { IconName, Ink, SvgMarkup } from "../types";
import { INKS } from "./inks";
import { tube } from "./neon";
import { CATEGORY_COLORS, CYAN, LIME, MAGENTA, ORANGE } from "./palette";

/** The bends of every tube sign. */
export const SIGNS: Record<IconName, string> = {
  ...ICON_LINES,
  food: "M3 12h18c0 4-2.2 6.3-5 7.2V21H8v-1.8c-2.8-.9-5-3.2-5-7.2ZM4 5.5l17-3M4 8l17-1.5M8 5v7M11.5 4.4V12",
  coffee:
    "M4 10h12v7l-3 3H7l-3-3ZM16 11.5h4.5v3.5l-1.5 1.5h-3M8.5 3 7.5 4.8l1 1.7M12.5 3l-1 1.8 1 1.7",
  bar: "M3.5 6h16l-8 8.5ZM11.5 14.5V21M7.5 21h8M12.5 9.5 17 2.5h3.5",
  place: `M12 2.5l6.5 3.7v7.4L12 17.3l-6.5-3.7V6.2ZM12 17.3v4.5${circlePath(12, 9.9, 2)}`,
  mileage: "M14 2.5 5 13.5h6l-1 8 9-11.5h-6Z",
};

const OWN_COLORS: Partial<Record<IconName, string>> = {
  ...CATEGORY_COLORS,
  home: CYAN,
  work: MAGENTA,
  favourite: MAGENTA,
  mileage: LIME,
  warning: ORANGE,
};

export function icon(name: IconName, ink: Ink): SvgMarkup {
  const onLitFace = ink.fill === INKS.primary.fill || ink.fill === INKS.danger.fill;
  if (onLitFace) return stroked(SIGNS[name], ink.accent, 2.2);
  return tube(SIGNS[name], OWN_COLORS[name] ?? ink.accent, 1.8, 2.3);
}
