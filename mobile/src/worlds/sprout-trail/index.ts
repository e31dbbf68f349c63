import type { World } from "../types";
import { arrow } from "./arrows";
import { backdrop } from "./backdrop";
import { frame } from "./frames";
import { icon } from "./icons";
import { INKS } from "./inks";

/** A bright, tidy toy town with no sharp corners. */
export const sproutTrail: World = {
  id: "sprout-trail",
  name: "Sprout Trail",
  tagline: "Pocket trainer’s route map",
  available: true,
  lightMap: true,
  statusBar: "dark",
  inks: INKS,
  fonts: {
    display: { family: "Fredoka_700Bold" },
    text: { family: "Fredoka_600SemiBold" },
    // Fredoka lacks most accented letters.
    names: { family: "Baloo2_700Bold", scale: 1.05 },
    numerals: { family: "Fredoka_700Bold" },
  },
  cornerRadius: 16,
  appIcons: [
    { id: "sprout-trail-seedling", name: "Seedling", cost: 75 },
    { id: "sprout-trail-cottage", name: "Hilltop Home", cost: 340 },
  ],
  frame,
  backdrop,
  icon,
  arrow,
};
