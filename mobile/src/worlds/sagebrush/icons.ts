import { ICON_LINES } from "../iconLines";
import { boxPath, circlePath, cogPath, filled, spokesPath, starPath, stroked } from "../svg";
import type { IconName, Ink, SvgMarkup } from "../types";
import { BRASS, INK, RED, STAIN } from "./palette";

/** A two-colour print, laid down in this order. */
interface Woodcut {
  /** Solid ink. */
  block?: string;
  /** Areas and lines cut out of the block, which show the surface. */
  hollows?: string;
  cuts?: string;
  /** The second colour. */
  spot?: string;
  lines?: string;
  hairlines?: string;
}

const HORN = "M2 9h4l6.5-5v16L6 15H2Z";

const WOODCUTS: Partial<Record<IconName, Woodcut>> = {
  food: {
    block: `${circlePath(9.5, 14.5, 8.5)}M14 7.6l6-6a1.7 1.7 0 0 1 2.4 2.4l-6 6Z`,
    hollows: "M9 9.2q2.6-.4 3.4 2t2.2 4q.4 2.6-2.4 3.2t-4.4 1.2Q5.6 19.4 5 17t.2-4.4T9 9.2Z",
    spot: circlePath(9.3, 14.5, 2.2),
  },
  coffee: {
    block: "M8 7.5q.8-3.3 4.2-3.3t4.2 3.3L19 22H5.4l.9-5.5Q3 14.5 1 8h2.8q1 3 3.3 4Z",
    cuts: "M7.5 8.2H17M5 19h15M10 11l-.8 5.5",
    spot: circlePath(12.2, 2.8, 1.7),
    lines: "M17.5 10.2q4.7-.6 4.5 3t-3.8 3.6",
  },
  bar: {
    block: "M7.2 3.2h3.6v4q3.4 1.6 3.4 4.5V22.5H3.8V11.7q0-2.9 3.4-4.5Z",
    hollows: boxPath(5.4, 12.7, 7.2, 7),
    spot: `${starPath([9, 16.4], 3)}${boxPath(7.5, 0.6, 3, 2.2)}M16.9 18h4.8l-.6 4h-3.6Z`,
    hairlines: "M16.3 15h6l-1 7h-4Z",
  },
  grocery: {
    block: "M6.2 1.5h11.6q5.4 10.5 0 21H6.2q-5.4-10.5 0-21Z",
    hollows: boxPath(3, 4.4, 18, 3.6) + boxPath(3, 16, 18, 3.6),
    cuts: "M7.8 9.8v4.4M12 9.8v4.4M16.2 9.8v4.4",
    spot: boxPath(3.8, 5.2, 16.4, 2, 0.8) + boxPath(3.8, 16.8, 16.4, 2, 0.8),
  },
  place: {
    block: "M12 23 5.6 14.3a8 8 0 1 1 12.8 0Z",
    cuts: circlePath(12, 9.5, 4.6) + circlePath(12, 9.5, 3.6),
    spot: circlePath(12, 9.5, 3.1),
  },
  home: {
    block: "M.8 12.5 12 2.5l4.5 4V3.5h3v5.7l3.7 3.3H20V21.5H4V12.5Z",
    cuts: "M3.5 13h17M3.5 15.9h17M3.5 18.8h17M9.2 21.5v-8h5.6v8M11.5 8.2h1v1h-1Z",
    spot: boxPath(9.7, 14, 4.6, 7.5),
  },
  work: {
    block:
      "M.6 9H7V7.8h16v3.4q-6 .6-6 4.3 0 2.5 3.5 3.5v2.5h-4q-3-2.2-6 0h-4V19q3.8-1 3.8-3.3 0-1.7-3.3-2.2Q2.5 13 .6 9Z",
    cuts: "M9 10.2h9",
    spot: "M13.5 6.6 12.3 1h2.4ZM10.8 6.6 6 3.9l1.7-1.6ZM16.2 6.6 21 3.9l-1.7-1.6Z",
  },
  favourite: {
    block:
      "M2.5 2h6v2.6Q6.4 8 6.4 12a5.6 5.8 0 0 0 11.2 0q0-4-2.1-7.4V2h6v2.4h-1.2Q22.2 8 22.2 12a10.2 10.5 0 0 1-20.4 0q0-4 1.9-7.6H2.5Z",
    cuts: "M4.6 8.5v.4M4.3 13.5v.4M7 18v.4M12 20v.4M17 18v.4M19.7 13.5v.4M19.4 8.5v.4",
    spot: "M12 15.5q-4.2-3-4.2-5.4A2.2 2.2 0 0 1 12 9a2.2 2.2 0 0 1 4.2 1.1q0 2.4-4.2 5.4Z",
  },
  drive: {
    block: "M3.2 11.5Q.4 7 1.5 2.5 5 4.5 8.5 3.2q3.5 1.3 7 0 3.5 1.3 7-.7 1.1 4.5-1.7 9Z",
    cuts: "M8.4 3l.5 9M15.6 3l-.5 9",
    spot: "M2 12.3h20l-.8 3H2.8Z",
    lines: circlePath(6.3, 18.3, 3.7) + circlePath(17.7, 18.3, 3.7),
    hairlines: spokesPath([6.3, 18.3], 0, 3.5, 6) + spokesPath([17.7, 18.3], 0, 3.5, 6),
  },
  cycle: {
    spot: "M6.5 3.5h5.5l-.8 2.3H7.6Z" + circlePath(15, 14.5, 1.9),
    lines: `${circlePath(15, 14.5, 7.5)}${circlePath(3.6, 19.5, 2.5)}M3.6 19Q3.6 6 14 5.5M15 14.5 13.8 2.2h3.7`,
    hairlines: spokesPath([15, 14.5], 2.2, 7.5, 8),
  },
  walk: {
    block:
      "M5 1.5q4.7 3 9.5 0l-.8 11q1.3 3.7 6.3 4.5 3 .3 3 2.5-1 2-5 2-4 0-7.5-1.7V22H6l-1-5q1.3-4 0-15.5Z",
    cuts: "M7.7 6l2 2.2 2-2.2M7.9 9.3l1.8 2 1.8-2M5 16.6q5 0 9-3.6",
    spot: starPath([2.7, 17], 3, 1.4),
  },
  flag: {
    spot: "M6 4q4-2 8 0t8.5 0L19 9l3.5 4.5q-4.5 2-8.5 0t-8 0Z",
    block: `${circlePath(5, 2.5, 1.8)}M1 22.5q4-4.5 8 0Z`,
    lines: "M5 3v18",
  },
  search: {
    block: "M14.8 17.2l2.4-2.4 5.3 4.7q-.3 2.7-3 3Z",
    lines: `${circlePath(10, 10, 7)}M15 15l2 2`,
    hairlines: "M6 10a4 4 0 0 1 4-4",
  },
  worlds: {
    block: "M12 2.5l10.5 5.8L12 14 1.5 8.3Z",
    cuts: "M7 8.5q2.5 1.7 5-.2t5-.2",
    lines: "M2.5 12.3l9.5 5.2 9.5-5.2M2.5 16.3l9.5 5.2 9.5-5.2",
  },
  locate: { spot: "M20.5 3.5 13.5 21l-2.7-7.8Z", lines: ICON_LINES.locate },
  overview: { block: "M9 4l6 2.5V20l-6-2.5Z", lines: ICON_LINES.overview },
  directions: {
    block: "M10.6 1h2.8v20H17v1.8H7V21h3.6V17H5l-3.2-2.8L5 11.4h5.6ZM13 11.4h5V17h-5Z",
    cuts: "M7 14.2h8",
    spot: "M5 3.4h14l3.6 3.2L19 9.8H5Z",
  },
  sound: { block: HORN, cuts: "M6 8.5v7", lines: "M16 9q2 3 0 6M19 6q4.5 6 0 12" },
  muted: { block: HORN, cuts: "M6 8.5v7", lines: "M16 9.2l5.6 5.6m0-5.6L16 14.8" },
  history: {
    spot: boxPath(9.3, 1, 5.4, 3, 1),
    lines: `${circlePath(12, 14, 8.2)}M12 4.7v1M12 10.5V14l2.6 1.8`,
    hairlines: spokesPath([12, 14], 5.8, 7.5, 12),
  },
  settings: {
    block: cogPath([12, 12], 8, [8.2, 14], [11.2, 9]),
    cuts: circlePath(12, 12, 5.6) + circlePath(12, 12, 3),
    spot: circlePath(12, 12, 2.5),
  },
  lock: {
    block: "M4 10h16v5q0 7.5-8 7.5T4 15Z",
    cuts: `${circlePath(12, 14.6, 1.1)}M12 14.5v4.5`,
    lines: "M7.5 10V7a4.5 4.5 0 0 1 9 0v3",
  },
  warning: {
    spot: `M10.6 9h2.8l-.7 6h-1.4Z${circlePath(12, 17.3, 1.3)}`,
    lines: "M12 2.5 22.5 20.7h-21Z",
  },
  edit: {
    block: "M6 17Q6.5 3.5 22 1.5q-1 6-4 8.5l-3 .6 1.7 1.2Q13 16.5 6 17Z",
    cuts: "M8 15q3-6 8.5-9.5",
    lines: "M7 16l-3.5 5.5",
    hairlines: "M8 22q2.5-2 5-.5t6-.5",
  },
};

function print({ block, hollows, cuts, spot, lines, hairlines }: Woodcut, ink: Ink): SvgMarkup {
  const isOnPaper = ink.text === INK;
  return [
    block && filled(block, ink.text),
    hollows && filled(hollows, ink.fill),
    cuts && stroked(cuts, ink.fill, 1.1),
    spot && filled(spot, isOnPaper ? RED : ink.accent),
    lines && stroked(lines, ink.text, 1.8),
    hairlines && stroked(hairlines, ink.text, 0.9),
  ].join("");
}

const BRASS_TOKEN = [
  filled(circlePath(12, 12, 10.5), BRASS, { stroke: INK, "stroke-width": 1.4 }),
  stroked(circlePath(12, 12, 8.3), STAIN, 0.9, { "stroke-dasharray": ".1 2.07" }),
  filled(starPath([12, 12.2], 6.6), INK),
].join("");

/** Icons with no woodcut are ruled with a square nib, like the slabs of the lettering. */
export function icon(name: IconName, ink: Ink): SvgMarkup {
  if (name === "mileage") return BRASS_TOKEN;
  const woodcut = WOODCUTS[name];
  if (woodcut) return print(woodcut, ink);
  return stroked(ICON_LINES[name], ink.text, 2.1, { "stroke-linecap": "square" });
}
