import type { World } from "../types";
import { arrow } from "./arrows";
import { backdrop } from "./backdrop";
import { frame } from "./frames";
import { icon } from "./icons";
import { INKS } from "./inks";

const family = "Jersey15_400Regular";

/** The land is made of cubes, and the roads run true across it. */
export const cobblestack: World = {
  id: "cobblestack",
  name: "Cobblestack",
  tagline: "Block-built world",
  available: true,
  lightMap: true,
  statusBar: "light",
  inks: INKS,
  fonts: {
    display: { family, scale: 1.45 },
    text: { family, scale: 1.36 },
    names: { family, scale: 1.36 },
    numerals: { family, scale: 1.45 },
  },
  textShadow: { color: "#14131AB3", x: 1.5, y: 1.5, blur: 0 },
  cornerRadius: 0,
  appIcons: [
    { id: "cobblestack-turn", name: "Gold Turn", cost: 50 },
    { id: "cobblestack-island", name: "Sky Island", cost: 260 },
  ],
  frame,
  backdrop,
  icon,
  arrow,
};
