import { BRAND_BACKGROUND } from "@/data/appIcons";
import { boxPath, circlePath, element, filled, group, verticalGradient } from "@/worlds/svg";
import type { SvgMarkup } from "@/worlds/types";

const CREAM = "#FFF6E3";
const PIN = "M50 90.5C42 80 18.5 64 18.5 42a31.5 31.5 0 0 1 63 0C81.5 64 58 80 50 90.5Z";
const DOORWAY = circlePath(50, 42, 25.5);
const ROAD =
  "M37 69C38 60 54 58.5 54 55.2S43.5 52 49.6 46h1.6C48 50.5 61 50 61.5 55.5S55 62 61 69Z";

function star(x: number, y: number, size: number, color: string): SvgMarkup {
  const points = "M0-1Q.15-.15 1 0Q.15.15 0 1Q-.15.15-1 0Q-.15-.15 0-1Z";
  return filled(points, color, { transform: `translate(${x} ${y}) scale(${size})` });
}

function farLand(): SvgMarkup {
  return [
    verticalGradient("sky", "#4A2BD8", "#B53BD0", "#FF4F93", "#FFA94D"),
    filled(boxPath(20, 15, 60, 33), "url(#sky)"),
    filled(circlePath(50.4, 42, 9.5), "#FFE66B"),
    filled("M22 48V43l9-10 6 6.5 3-2.5 10 11ZM51 48l11-12 3 3 5-6.5L79 44v4Z", "#35208F"),
    filled(boxPath(20, 46, 60, 26), "#1FD1A5"),
    filled("M20 54q14-6 30 1t30-3v20H20Z", "#0FA394"),
    star(39, 26, 2.8, CREAM),
    star(61.5, 24.5, 1.7, CREAM),
  ].join("");
}

/** Elseway's mark, in a 100 × 100 box: a map pin with a road that runs into another world. */
export function brandMark(scale = 1): SvgMarkup {
  return group(
    { transform: `translate(50 50) scale(${scale}) translate(-50 -50.5)` },
    element("clipPath", { id: "doorway" }, element("path", { d: DOORWAY })),
    filled(PIN, CREAM),
    group({ "clip-path": "url(#doorway)" }, farLand()),
    filled(ROAD, CREAM),
  );
}

export function brandIcon(): SvgMarkup {
  return [
    verticalGradient("ground", "#2A1C74", BRAND_BACKGROUND),
    filled(boxPath(0, 0, 100, 100), "url(#ground)"),
    brandMark(),
  ].join("");
}
