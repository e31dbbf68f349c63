import { boxPath, circlePath, filled, noise, repeat, stroked, verticalGradient } from "../svg";
import type { SvgMarkup } from "../types";
import { CYAN, LILAC, MAGENTA, NIGHT, VIOLET } from "./palette";

const TOWER_WIDTH = 22;

function stars(width: number, height: number): SvgMarkup {
  const dots = repeat(36, (star) =>
    circlePath(noise(star, 1) * width, noise(star, 2) * height, 0.5 + noise(star, 3) * 0.5),
  );
  return filled(dots, LILAC, { "fill-opacity": 0.22 });
}

function skyline(width: number, horizon: number): SvgMarkup {
  const count = width / TOWER_WIDTH + 1;
  const heightOf = (tower: number): number => 14 + Math.round(noise(tower, 7) ** 2 * 78);
  const towers = repeat(count, (tower) =>
    boxPath(tower * TOWER_WIDTH, horizon - heightOf(tower), TOWER_WIDTH - 2, heightOf(tower)),
  );
  const windows = repeat(count, (tower) =>
    repeat(heightOf(tower) / 9 - 1, (floor) => {
      const column = Math.floor(noise(tower, floor + 20) * 3);
      return boxPath(tower * TOWER_WIDTH + 3 + column * 5.5, horizon - 10 - floor * 9, 3, 1.5);
    }),
  );
  return filled(towers, NIGHT) + filled(windows, CYAN, { "fill-opacity": 0.16 });
}

/** A grid that runs away to the horizon. */
function floor(width: number, height: number, horizon: number): SvgMarkup {
  const depth = height - horizon;
  const rays = repeat(25, (ray) => {
    const spread = (ray - 12) / 24;
    return `M${Math.round(width * (0.5 + spread))} ${horizon}L${Math.round(width * (0.5 + spread * 5))} ${height}`;
  });
  const rungs = repeat(8, (rung) => `M0 ${Math.round(horizon + depth * (rung / 7) ** 2)}H${width}`);
  return (
    stroked(rays + rungs, VIOLET, 1, { "stroke-opacity": 0.17 }) +
    stroked(`M0 ${horizon}H${width}`, MAGENTA, 1, { "stroke-opacity": 0.24 })
  );
}

/** A far city at dusk, dim enough for text to lie on it. */
export function backdrop(width: number, height: number): SvgMarkup {
  const horizon = Math.round(height * 0.82);
  return [
    verticalGradient("dusk", NIGHT, NIGHT, NIGHT, "#0C0626", "#130830", "#2A0B3E"),
    filled(boxPath(0, 0, width, height), NIGHT),
    filled(boxPath(0, 0, width, horizon), "url(#dusk)"),
    stars(width, horizon * 0.8),
    skyline(width, horizon),
    floor(width, height, horizon),
  ].join("");
}
