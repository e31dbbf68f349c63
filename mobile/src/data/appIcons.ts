import { WORLDS } from "@/worlds/catalogue";
import type { AppIconOffer } from "@/worlds/types";

/** Behind the app's own mark, on its icon and its splash. */
export const BRAND_BACKGROUND = "#14103A";

export const BRAND_ICON: AppIconOffer = { id: "default", name: "Elseway", cost: 0 };

/** The Icon Shop's stock, cheapest first. */
export const APP_ICONS: readonly AppIconOffer[] = [
  BRAND_ICON,
  ...WORLDS.flatMap((world) => world.appIcons).sort((a, b) => a.cost - b.cost),
];
