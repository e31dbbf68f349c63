import { ICON_LINES } from "../iconLines";
import { boxPath, circlePath, filled, group, repeat, spokesPath, starPath, stroked } from "../svg";
import type { IconName, Ink, SvgMarkup } from "../types";
import { GOLD, INK, IVORY, RUBY } from "./palette";
import { facetsPath, lozengePath, sparkPath } from "./tooling";

/** Path data for each paint, in the order they are laid. */
interface Miniature {
  /** Stems, handles and steam, in the surface's accent. */
  lines?: string;
  gold?: string;
  ivory?: string;
  ruby?: string;
  /** Fine dark lines over the paint. */
  engraved?: string;
}

const HORN = { gold: "M5.5 10q4.5-.5 6.5-5.5v15Q10 14.5 5.5 14Z", ivory: boxPath(2, 9, 3.8, 6, 1) };
const QUILL = "M22 1.5C14 2 9 6.5 8.5 14c3.5 0 6-1 7.7-2.7l-2-.8 4-1.3C20 7 21 4.5 22 1.5Z";

const MINIATURES: Partial<Record<IconName, Miniature>> = {
  food: {
    lines:
      "M7.5 19.5 6.3 22M16.5 19.5l1.2 2.5M8 6.5c-1.3-1.4 1.3-2 0-3.5M12 6.5c-1.5-2 1.5-3 0-5M16 6.5c-1.3-1.4 1.3-2 0-3.5",
    gold: "M5 11.5h14c3.4 4.6 0 9.3-7 9.3s-10.4-4.7-7-9.3Z",
    ivory: boxPath(3, 9, 18, 2.8, 1.4),
    engraved: "M6.6 14.5q.2 2.8 3.2 3.7",
  },
  coffee: {
    lines:
      "M17 11h1.8a2.6 2.6 0 0 1 0 5.2H16M8 6.5c-1.5-1.6 1.5-2.4 0-4M12.5 6.5c-1.5-1.6 1.5-2.4 0-4",
    gold: "M2 19.5h16.5q-1 2.5-4 2.5H6q-3 0-4-2.5Z",
    ivory: "M3.5 9h13.5v4a6.750 6.2 0 0 1-13.5 0Z",
    ruby: lozengePath([10.2, 13.7], 2.1),
  },
  bar: {
    gold: "M5.5 3h13c.3 5.5-2 9-5.3 10v4.5q.5 2 4.3 3V22h-11v-1.5q3.8-1 4.3-3V13C7.5 12 5.2 8.5 5.5 3Z",
    ivory: boxPath(4.6, 1.8, 14.8, 2.3, 1) + boxPath(9.4, 14.4, 5.2, 2, 1),
    ruby: lozengePath([12, 8.2], 2.2),
  },
  grocery: {
    lines: "M12 8v14.5",
    gold: repeat(
      3,
      (ear) => `M12 ${11.5 + ear * 4.6}q-6.5 0-7-5.5 6 0 7 5.5q6.5 0 7-5.5-6 0-7 5.5Z`,
    ),
    ivory: "M12 .8q4.4 4.2 0 8.4-4.4-4.2 0-8.4Z",
  },
  place: {
    gold: "M4 4q5 0 8-2.5Q15 4 20 4v8c0 5-4 8.3-8 10.5C8 20.3 4 17 4 12Z",
    ruby: "M6 5.8q3.5-.2 6-1.9 2.5 1.7 6 1.9V12c0 3.7-2.8 6.3-6 8.2C8.8 18.3 6 15.7 6 12ZM12 7l-1.3 3.4-3.2 1.3 3.2 1.3 1.3 3.5 1.3-3.5 3.2-1.3-3.2-1.3Z",
  },
  home: {
    lines: "M12 8V1.8",
    gold: "M4.5 7h3.4v2.2h2.4V7h3.4v2.2h2.4V7h3.4v5L18 13.2l.8 8.8H5.2l.8-8.8L4.5 12Z",
    ruby: "M12.7 1l6 2-6 2.2ZM9.5 22v-4a2.5 2.5 0 0 1 5 0v4Z",
    engraved: "M6.5 12.7h11",
  },
  work: {
    lines: "M9.5 12.5 7.5 16.5",
    gold: "M4.5 15.5h6v2q3 1 3 5h-12q0-4 3-5Z",
    ivory: QUILL,
    ruby: lozengePath([7.5, 19.7], 1.5),
    engraved: "M9.5 12.7Q13 7.5 18 4.5",
  },
  edit: {
    lines: "M9.5 12.5 5 20M8.5 21c3-3 4 2 7 0s3.5-.5 5 0",
    ivory: QUILL,
    engraved: "M9.5 12.7Q13 7.5 18 4.5",
  },
  favourite: {
    lines: ICON_LINES.favourite,
    ruby: "M12 19.4C6.6 15.3 3.9 12.3 3.9 9a3.9 3.9 0 0 1 7.4-1.5L12 9l.7-1.5A3.9 3.9 0 0 1 20.1 9c0 3.3-2.7 6.3-8.1 10.4Z",
  },
  mileage: { gold: starPath([12, 12], 11.5, 4.6, 4), ivory: facetsPath([12, 12], 11.5, 4.6, 4) },
  drive: {
    lines: `${circlePath(5.5, 18.3, 3.4)}${circlePath(18.5, 18.3, 3.4)}M5.5 18.3h13M12 4V2`,
    gold: "M3.5 5.5q8.5-3.6 17 0v1.3h-1.3c.8 5.5-2 9.7-7.2 9.7S4 12.3 4.8 6.8H3.5Z",
    ruby: "M9.8 14V8.8a2.2 2.2 0 0 1 4.4 0V14ZM6.4 8h2v3.5H7ZM17.6 8h-2v3.5H17Z",
  },
  cycle: {
    lines: `${circlePath(15, 14.5, 7.2)}${circlePath(4, 19, 2.6)}M4 19C4 11 7 6 14 5M15 14.5 14 2.5h3.5`,
    ivory: starPath([15, 14.5], 6.4, 1.5, 8),
    ruby: boxPath(6, 3, 5.5, 2.4, 1.2),
  },
  walk: {
    gold: "M6 7h8.5l-.7 6.5c1.7 2.7 5 3.5 8 2.5.3 4-2.3 5.5-6.3 5.5L10 20v1.5H5c-.5-3 .3-5 1.5-7Z",
    ivory: "M4.3 2.5h12l-.8 6-2.7-1.5-2.5 1.5L7.7 7 5 8.5Z",
    ruby: lozengePath([10, 14], 1.9),
  },
  flag: {
    lines: "M5 22V3",
    gold: sparkPath([5, 3], 2.9),
    ruby: "M5.9 5.5c5-2.5 8 2.5 16.1 0L17.5 10l4.5 3.5c-8 3-11-2-16.1.5Z",
  },
  worlds: {
    lines: "M18.2 2.8A9.8 9.8 0 0 1 4.3 16.7M11.5 19.7V22M7.5 22.2h8",
    ivory: circlePath(11.2, 9.8, 7.1),
    ruby: "M6 5.8 9.5 3.8l1.5 2.4-2.2 2.2 2.2 2.2-1.4 4.4-2-2.4.2-2.6-2.6-1.6ZM13.2 5l3 1 1.2 3.6-2 4.2-1.2-3.4-2-1.6Z",
  },
  locate: { gold: "M20 4 13.2 21l-2.6-7.6Z", ivory: "M20 4 3 10.8l7.6 2.6Z" },
  overview: {
    gold: "M9 3.5l6 2.5v14.5L9 18Z",
    ivory: "M2.5 6 9 3.5V18l-6.5 2.5ZM15 6l6.5-2.5V18L15 20.5Z",
    ruby: circlePath(18.2, 9, 1.8),
    engraved: "M5 16c1-6 5-5 7-3.5s4 1 5-1.5",
  },
  history: {
    gold: boxPath(4.5, 1.8, 15, 2.6, 1) + boxPath(4.5, 19.6, 15, 2.6, 1),
    ivory: "M6.5 4.4h11q0 5-4.2 7.6 4.2 2.6 4.2 7.6h-11q0-5 4.2-7.6Q6.5 9.4 6.5 4.4Z",
    ruby: "M9 7.5h6L12 11ZM8 19.3l4-4 4 4Z",
  },
  settings: {
    lines: circlePath(12, 12, 7) + spokesPath([12, 12], 2, 10.3, 8),
    gold: circlePath(12, 12, 3.5),
    ruby: circlePath(12, 12, 1.9),
  },
  lock: {
    lines: "M8 10.5v-3.5a4 4 0 0 1 8 0v3.5",
    gold: "M4.5 10h15v5c0 4-4 6-7.5 7.5C8.5 21 4.5 19 4.5 15Z",
    engraved: `${circlePath(12, 14.3, 1.1)}M12 15.5v3`,
  },
  warning: {
    gold: "M12 2 23 21H1Z",
    ruby: `M10.4 8.5h3.2l-.8 6.7h-1.6Z${circlePath(12, 17.8, 1.5)}`,
  },
  sound: { ...HORN, lines: "M15.5 9a4.5 4.5 0 0 1 0 6M18.5 6a8.5 8.5 0 0 1 0 12" },
  muted: { ...HORN, lines: "M16 9.5l5 5M21 9.5l-5 5" },
  menu: {
    lines: "M9.5 6H21M9.5 12H21M9.5 18H21",
    gold: repeat(3, (line) => lozengePath([4.5, 6 + line * 6], 2)),
  },
  search: { lines: `${ICON_LINES.search}M7.3 10.5a3.2 3.2 0 0 1 3.2-3.2` },
};

/** Two fine strokes side by side swell and thin like one from a broad nib. */
function penned(d: string, color: string): SvgMarkup {
  return [-0.35, 0.35]
    .map((shift) => stroked(d, color, 1.3, { transform: `translate(${shift} ${-shift})` }))
    .join("");
}

/** Gold and ivory would vanish on gold leaf or vellum, so there each paint is outlined. */
export function icon(name: IconName, ink: Ink): SvgMarkup {
  const miniature = MINIATURES[name];
  if (!miniature) return penned(ICON_LINES[name], ink.accent);
  const { lines, gold, ivory, ruby, engraved } = miniature;
  const outline =
    ink.text === IVORY ? {} : { stroke: ink.text, "stroke-width": 1.1, "stroke-linejoin": "round" };
  const paints = [
    lines && stroked(lines, ink.accent, 1.6),
    gold && filled(gold, GOLD),
    ivory && filled(ivory, IVORY),
    ruby && filled(ruby, RUBY),
    engraved && stroked(engraved, INK, 0.9),
  ];
  return group(outline, paints.join(""));
}
