import { boxPath, circlePath } from "./svg";
import type { IconName } from "./types";

const SPEAKER = "M3 9.5h3.5L11 5.5v13L6.5 14.5H3Z";

/**
 * The centre lines of every icon, in a 24 × 24 box. A world strokes these in its own hand, and
 * draws its own picture for the icons that carry its character.
 */
export const ICON_LINES: Record<IconName, string> = {
  food: "M5 3v6a3 3 0 0 0 6 0V3M8 3v18M18 21V3c-2.5 2-3.5 6-3.5 10H18",
  coffee: "M4 9h12v6a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4ZM16 10h2a2.5 2.5 0 0 1 0 5h-2M8 3v3M12 3v3",
  bar: "M4 4h16l-8 9ZM12 13v7M8 20h8",
  grocery: `M2.5 4h3l2.5 11h10l2.5-8H6.5${circlePath(9, 19.5, 1)}${circlePath(17, 19.5, 1)}`,
  place: `M12 21.5C7 16 5 13 5 9.5a7 7 0 0 1 14 0c0 3.5-2 6.5-7 12Z${circlePath(12, 9.5, 2.3)}`,
  home: "M3 11.5 12 3.5l9 8M5.5 10v10.5h13V10M10 20.5v-6h4v6",
  work: `${boxPath(3, 7.5, 18, 12.5, 1.5)}M9 7.5V4h6v3.5M3 13h18M12 12v3`,
  favourite: "M12 20.5C6 16 3 12.7 3 9a4.7 4.7 0 0 1 9-2 4.7 4.7 0 0 1 9 2c0 3.7-3 7-9 11.5Z",
  mileage: `${circlePath(12, 12, 9)}M12 7l3.5 5-3.5 5-3.5-5Z`,
  drive: "M3.5 17v-5l2.5-6.5h12l2.5 6.5v5ZM3.5 11.5h17M6 17v2.5M18 17v2.5M7 14.3h1M16 14.3h1",
  cycle: `${circlePath(5.5, 16, 3.8)}${circlePath(18.5, 16, 3.8)}M5.5 16l4-7h6.5l-4 7ZM18.5 16 15 5.5h2.5M8 6.5h3`,
  walk: `${circlePath(13, 4, 1.7)}M12.3 8.5 11 14l3.5 3 .5 4.5M11 14l-3 7.5M7 12.5l1.5-3 3.8-1 2 3.5 3 1`,
  search: `${circlePath(10.5, 10.5, 6.5)}M15.5 15.5 21 21`,
  menu: "M4 6h16M4 12h16M4 18h16",
  worlds: "M12 4l9 5-9 5-9-5ZM3 14.5l9 5 9-5",
  locate: "M20.5 3.5 13.5 21l-2.7-7.8L3 10.5Z",
  overview: "M3 6.5l6-2.5 6 2.5 6-2.5v13.5l-6 2.5-6-2.5-6 2.5ZM9 4v13.5M15 6.5V20",
  directions: "M5 21v-8a4 4 0 0 1 4-4h11M15 4l5 5-5 5",
  sound: `${SPEAKER}M15 9a4.5 4.5 0 0 1 0 6M18 6a8.5 8.5 0 0 1 0 12`,
  muted: `${SPEAKER}M15.5 9.5l5 5M20.5 9.5l-5 5`,
  history: `${circlePath(12, 12, 9)}M12 7v5.5l3.5 2`,
  settings: `M3 7h9.5M17.5 7H21M3 17h3.5M11.5 17H21${circlePath(15, 7, 2.5)}${circlePath(9, 17, 2.5)}`,
  lock: `${boxPath(5, 10.5, 14, 10, 1.5)}M8 10.5v-3a4 4 0 0 1 8 0v3M12 14.5v2`,
  flag: "M5.5 21.5v-18M5.5 4.5h14l-3 4.5 3 4.5h-14",
  warning: "M12 3.5 21.5 20h-19ZM12 10v4M12 17v.2",
  offline:
    "M2.5 9a14 14 0 0 1 19 0M6 13a9 9 0 0 1 12 0M9.5 16.5a4 4 0 0 1 5 0M12 20v.2M4 3.5l16 17",
  signal: `${circlePath(12, 12, 6.5)}${circlePath(12, 12, 1.5)}M12 2v3.5M12 18.5V22M2 12h3.5M18.5 12H22`,
  toll: "M4 20.5V9h5v11.5M2.5 20.5h8M9 12.5 21 6l1 2.5-13 7M14 10l1 2.3M18 8l1 2.2",
  highway: "M8.5 3.5 4 20.5M15.5 3.5l4.5 17M12 4v2.5M12 10.5v3M12 17.5v3",
  edit: "M4 20l1-4.5L16.5 4 20 7.5 8.5 19ZM14 6.5l3.5 3.5",
  delete: "M4 6.5h16M9.5 6.5v-3h5v3M6 6.5l1 14h10l1-14M10 10.5v6M14 10.5v6",
  back: "M20 12H4.5M11 5l-7 7 7 7",
  forward: "M9 5l7 7-7 7",
  close: "M5.5 5.5l13 13M18.5 5.5l-13 13",
  check: "M4.5 12.5l5 5.5 10-11.5",
  retry: "M19.5 14.5a8 8 0 1 1-1.5-7.7L20 9M20.5 3.5V9H15",
  plus: "M12 5v14M5 12h14",
  minus: "M5 12h14",
};
