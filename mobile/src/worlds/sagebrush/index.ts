import type { World } from "../types";
import { arrow } from "./arrows";
import { backdrop } from "./backdrop";
import { frame } from "./frames";
import { icon } from "./icons";
import { INKS } from "./inks";

/** A surveyor's folded sheet in brown ink, with the journey marked in red. */
export const sagebrush: World = {
  id: "sagebrush",
  name: "Sagebrush",
  tagline: "Frontier paper map",
  available: true,
  lightMap: true,
  statusBar: "dark",
  inks: INKS,
  fonts: {
    display: { family: "Rye_400Regular", scale: 1.08 },
    text: { family: "ZillaSlab_700Bold", scale: 1.03 },
    names: { family: "ZillaSlab_700Bold", scale: 1.05 },
    numerals: { family: "ZillaSlab_700Bold", scale: 1.05 },
  },
  textShadow: { color: "#241308AA", x: 0, y: 1, blur: 0 },
  cornerRadius: 0,
  appIcons: [
    { id: "sagebrush-compass", name: "Brass Compass", cost: 35 },
    { id: "sagebrush-mesa", name: "Mesa Trail", cost: 200 },
  ],
  frame,
  backdrop,
  icon,
  arrow,
};
