import { ICON_LINES } from "../iconLines";
import { boxPath, circlePath, cogPath, filled, group, starPath, stroked } from "../svg";
import type { IconName, Ink, SvgMarkup } from "../types";
import {
  APPLE,
  APRICOT,
  BERRY,
  BLUE,
  CORAL,
  CREAM,
  LEAF,
  LILAC,
  PINE,
  SKY,
  SUN,
  TEAL,
  WHITE,
} from "./palette";
import { gloss, ROUND } from "./shapes";

/** Outlined patches of colour, bottom first, then bare lines, then a shine. */
interface Sticker {
  patches: [d: string, color: string][];
  lines?: string;
  shine?: string;
}

const SPEAKER = "M4 9h3l4.5-4v14L7 15H4a1.5 1.5 0 0 1-1.5-1.5v-3A1.5 1.5 0 0 1 4 9Z";

const STICKERS: Partial<Record<IconName, Sticker>> = {
  food: {
    patches: [
      ["M8.8 5q3.2-4.4 6.4 0 3.8 5 6 10.5Q23 21 17.5 21h-11Q1 21 2.8 15.5 5 10 8.8 5Z", WHITE],
      ["M8.5 21v-6.5q0-1 1-1h5q1 0 1 1V21Z", PINE],
    ],
    lines: "M10.5 9.5v.1M13.5 9.5v.1M12 7v.1",
  },
  coffee: {
    patches: [["M3.5 9h13.5v7.5a4.5 4.5 0 0 1-4.5 4.5H8a4.5 4.5 0 0 1-4.5-4.5Z", APRICOT]],
    lines: "M17 11h1.5a3 3 0 0 1 0 6H17M8.3 2.5q-1.6 1.7 0 3.5M12.8 2.5q-1.6 1.7 0 3.5",
    shine: "M6.5 12v4",
  },
  bar: {
    patches: [
      ["M6.5 7.5H19l-1.4 12.7q-.2 1.6-1.8 1.6H9.7q-1.6 0-1.8-1.6Z", LILAC],
      [circlePath(6.3, 7.3, 3.4), SUN],
    ],
    lines: "M13.3 15 15.2 3l4.3-.8",
    shine: "M10 13.5l.5 5",
  },
  grocery: {
    patches: [
      ["M12 8C7 5 3 8 3 13c0 5 4 10 9 8 5 2 9-3 9-8 0-5-4-8-9-5Z", APPLE],
      ["M12.3 6.5C12.5 3 15 1.7 18 2c0 3-2.3 4.8-5.7 4.5Z", LEAF],
    ],
    lines: "M12 8q0-3-2-4.5",
    shine: "M6.3 14q-.3-2.7 1.7-3.5",
  },
  place: {
    patches: [
      ["M12 22C7.5 17.5 4.2 14 4.2 9.8a7.8 7.8 0 0 1 15.6 0c0 4.2-3.3 7.7-7.8 12.2Z", TEAL],
      [circlePath(12, 9.8, 3), WHITE],
    ],
  },
  home: {
    patches: [
      [boxPath(4.8, 10, 14.4, 11, 2), CREAM],
      ["M3 10.3 10.7 3.2q1.3-1.1 2.6 0L21 10.3q1.3 2-1 2H4q-2.3 0-1-2Z", CORAL],
      ["M9.7 21v-3.5a2.3 2.3 0 0 1 4.6 0V21Z", BLUE],
    ],
    shine: "M8 9.3l3-2.8",
  },
  work: {
    patches: [
      [boxPath(2.5, 7.5, 19, 13, 3.5), BLUE],
      [boxPath(9.6, 11.5, 4.8, 4.5, 1.2), SUN],
    ],
    lines: "M8.5 7.5v-2q0-2 2-2h3q2 0 2 2v2M2.5 13.5h7M14.5 13.5h7",
  },
  favourite: {
    patches: [
      [
        "M12 21C6 17 2.3 13.5 2.3 9a5.2 5.2 0 0 1 9.7-2.5A5.2 5.2 0 0 1 21.7 9c0 4.5-3.7 8-9.7 12Z",
        APPLE,
      ],
    ],
    shine: "M5.4 9.7q0-2.5 2.2-2.7",
  },
  mileage: { patches: [[starPath([12, 12.8], 10.6, 5.6), SUN]], shine: "M9 11.5l1.5-.4 1-2" },
  drive: {
    patches: [
      [
        "M2 16v-2q0-2.5 3-3l1.6-4q.7-1.7 2.6-1.7h4.3q1.7 0 2.6 1.6L18.3 11q3.7.5 3.7 3.3V16q0 1.5-1.5 1.5h-17Q2 17.5 2 16Z",
        CORAL,
      ],
      ["M5 11l1.6-4q.7-1.7 2.6-1.7h4.3q1.7 0 2.6 1.6L18.3 11Z", SKY],
      [circlePath(7, 17.5, 2.6) + circlePath(17, 17.5, 2.6), WHITE],
    ],
    lines: "M11.5 5.5V11",
  },
  cycle: {
    patches: [
      [circlePath(5.6, 16.2, 4.2) + circlePath(18.4, 16.2, 4.2), SKY],
      ["M9 9.5h7L12 16Z", SUN],
    ],
    lines: "M5.6 16.2 9 9.5 8.2 7M6.5 6.7H10M18.4 16.2 14.7 5h3",
  },
  walk: {
    patches: [
      ["M3 17V7q0-1.5 1.5-1.2Q8 7.5 10 4.8q1-.8 1.6.5C13 9.5 15 11 18.5 12q3.5 1 3.5 5Z", TEAL],
      [boxPath(2, 16.2, 20.4, 4, 2), WHITE],
    ],
    lines: "M12.7 8.5l-2 1.4M15 10.8l-1.7 1.8",
    shine: "M5.8 10v3",
  },
  search: {
    patches: [[circlePath(10.3, 10.3, 7), SKY]],
    lines: "M15.6 15.6 21 21",
    shine: "M6.7 10q.3-2.9 3.2-3.3",
  },
  worlds: {
    patches: [
      [circlePath(12, 12, 9.7), SKY],
      ["M4 6.5A9.7 9.7 0 0 1 12 2.3c2 3 0 4.2-2 5s1 3.7-1.5 4.5S5.5 8 4 6.5Z", LEAF],
      ["M21.6 11a9.7 9.7 0 0 1-7.6 10.5c-2-2 .5-3-1-5s.5-4.5 3-4 3-2.5 5.6-1.5Z", LEAF],
    ],
  },
  locate: { patches: [[ICON_LINES.locate, SKY]] },
  overview: {
    patches: [
      ["M2.5 6.5 9 4l6 2.5L21.5 4v13.5L15 20l-6-2.5L2.5 20Z", LEAF],
      ["M9 4l6 2.5V20l-6-2.5Z", CREAM],
    ],
  },
  sound: {
    patches: [[SPEAKER, SUN]],
    lines: "M15.3 9.2a4.2 4.2 0 0 1 0 5.6M18.3 6a8.5 8.5 0 0 1 0 12",
  },
  muted: { patches: [[SPEAKER, WHITE]], lines: "M15.7 9.5l5 5M20.7 9.5l-5 5" },
  history: {
    patches: [
      [circlePath(5.5, 5.5, 3) + circlePath(18.5, 5.5, 3), CORAL],
      [circlePath(12, 13, 8.3), CREAM],
    ],
    lines: "M12 8.5V13l3 2M6.5 19.5 5 21.5M17.5 19.5l1.5 2",
  },
  settings: {
    patches: [
      [cogPath([12, 12], 6, [7.3, 21], [10.2, 12]), LILAC],
      [circlePath(12, 12, 3.2), WHITE],
    ],
  },
  lock: {
    patches: [[boxPath(4.5, 10, 15, 11.5, 3.5), SUN]],
    lines: "M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2.5",
  },
  flag: {
    patches: [["M5.5 4.5c5-3 9 2.5 15 0v10c-6 2.5-10-3-15 0Z", BERRY]],
    lines: "M5.5 2.5v19",
    shine: "M8.5 6.7q1.7-.3 3.5.3",
  },
  warning: {
    patches: [["M10 4.2q2-3 4 0L21.6 17.5q1.4 3-2 3H4.4q-3.4 0-2-3Z", SUN]],
    lines: "M12 9v4.5M12 16.8v.2",
  },
  signal: { patches: [[circlePath(12, 12, 6.5), SKY]], lines: ICON_LINES.signal },
  toll: {
    patches: [
      ["M8 11.5 20 4.5l2 3.5L9 15.5Z", WHITE],
      ["M12.5 8.9 16.3 6.7l2 3.4-3.8 2.2Z", APPLE],
      ["M3.5 20.5v-9a3 3 0 0 1 6 0v9Z", SUN],
    ],
    lines: "M2 20.5h9",
  },
  highway: {
    patches: [["M8.5 3.5h7L21 20.5H3Z", SUN]],
    lines: "M12 6.5v1M12 10.8v1.7M12 15.7v2",
  },
  edit: {
    patches: [
      ["M3.5 20.5l1.2-5.7L15.5 4q1.5-1.4 3 0L20 5.5q1.4 1.5 0 3L9.2 19.3Z", SUN],
      ["M13.5 6l2-2q1.5-1.4 3 0L20 5.5q1.4 1.5 0 3l-2 2Z", APPLE],
    ],
  },
  delete: {
    patches: [["M5.5 7h13l-.9 12q-.2 2-2.2 2H8.6q-2 0-2.2-2Z", SKY]],
    lines: "M3.5 7h17M9 7V5q0-1.5 1.5-1.5h3Q15 3.5 15 5v2M10 11v6M14 11v6",
  },
};

/** On a deep face, where the ink is white, a sticker keeps its lines and drops its colours. */
export function icon(name: IconName, ink: Ink): SvgMarkup {
  const sticker = STICKERS[name];
  if (!sticker) return stroked(ICON_LINES[name], ink.text, name === "offline" ? 2 : 2.8);
  const { patches, lines, shine } = sticker;
  const isPlain = ink.text === WHITE;
  return group(
    { ...ROUND, stroke: ink.text, "stroke-width": isPlain ? 2 : 1.7 },
    ...patches.map(([d, color]) => filled(d, isPlain ? ink.fill : color)),
    lines ? filled(lines, "none") : "",
    shine && !isPlain ? gloss(shine, 1.4, 0.8) : "",
  );
}
