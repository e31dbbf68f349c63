// Written by `npm run art`.
/* eslint-disable @typescript-eslint/no-require-imports */
import type { BundledFile } from "../../src/worlds/assetTypes";

export const FONT_FILES: Record<string, BundledFile> = {
  "Alegreya_700Bold": require("./Alegreya_700Bold.ttf"),
  "Baloo2_700Bold": require("./Baloo2_700Bold.ttf"),
  "ChakraPetch_600SemiBold": require("./ChakraPetch_600SemiBold.ttf"),
  "ChakraPetch_700Bold": require("./ChakraPetch_700Bold.ttf"),
  "Cinzel_800ExtraBold": require("./Cinzel_800ExtraBold.ttf"),
  "Fredoka_600SemiBold": require("./Fredoka_600SemiBold.ttf"),
  "Fredoka_700Bold": require("./Fredoka_700Bold.ttf"),
  "Jersey15_400Regular": require("./Jersey15_400Regular.ttf"),
  "NotoSans_600SemiBold": require("./NotoSans_600SemiBold.ttf"),
  "Orbitron_700Bold": require("./Orbitron_700Bold.ttf"),
  "Rye_400Regular": require("./Rye_400Regular.ttf"),
  "ZillaSlab_700Bold": require("./ZillaSlab_700Bold.ttf"),
};
