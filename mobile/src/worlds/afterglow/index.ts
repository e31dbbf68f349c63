import type { World } from "../types";
import { arrow } from "./arrows";
import { backdrop } from "./backdrop";
import { frame } from "./frames";
import { icon } from "./icons";
import { INKS } from "./inks";

/** Everything is a line of light on black. */
export const afterglow: World = {
  id: "afterglow",
  name: "Afterglow",
  tagline: "Neon night city",
  available: true,
  lightMap: false,
  statusBar: "light",
  inks: INKS,
  fonts: {
    display: { family: "Orbitron_700Bold", scale: 0.94 },
    text: { family: "ChakraPetch_600SemiBold" },
    names: { family: "ChakraPetch_600SemiBold" },
    numerals: { family: "ChakraPetch_700Bold" },
  },
  textShadow: { color: "#22E4FF55", x: 0, y: 0, blur: 8 },
  cornerRadius: 2,
  appIcons: [
    { id: "afterglow-dart", name: "Night Dart", cost: 20 },
    { id: "afterglow-sundown", name: "Sundown Drive", cost: 150 },
  ],
  frame,
  backdrop,
  icon,
  arrow,
};
