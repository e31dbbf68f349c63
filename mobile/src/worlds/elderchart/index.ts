import type { World } from "../types";
import { arrow } from "./arrows";
import { backdrop } from "./backdrop";
import { frame } from "./frames";
import { icon } from "./icons";
import { INKS } from "./inks";

/** A painted manuscript in a lapis binding: dark sea, gold leaf and a town of tiny towers. */
export const elderchart: World = {
  id: "elderchart",
  name: "Elderchart",
  tagline: "Ancient fantasy atlas",
  available: true,
  lightMap: true,
  statusBar: "light",
  inks: INKS,
  fonts: {
    display: { family: "Cinzel_800ExtraBold" },
    text: { family: "Alegreya_700Bold", scale: 1.06 },
    names: { family: "Alegreya_700Bold", scale: 1.08 },
    numerals: { family: "Cinzel_800ExtraBold" },
  },
  cornerRadius: 8,
  appIcons: [
    { id: "elderchart-rose", name: "Gilded Rose", cost: 100 },
    { id: "elderchart-serpent", name: "Sea Serpent", cost: 450 },
  ],
  frame,
  backdrop,
  icon,
  arrow,
};
