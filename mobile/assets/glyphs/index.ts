// Written by `npm run art`.
/* eslint-disable @typescript-eslint/no-require-imports */
import type { GlyphFiles } from "../../src/worlds/assetTypes";

export const GLYPH_FILES: GlyphFiles = {
  "ChakraPetch_600SemiBold": {
    "0-255": require("./ChakraPetch_600SemiBold/0-255.pbf"),
    "256-511": require("./ChakraPetch_600SemiBold/256-511.pbf"),
    "512-767": require("./NotoSans_600SemiBold/512-767.pbf"),
    "768-1023": require("./NotoSans_600SemiBold/768-1023.pbf"),
    "1024-1279": require("./NotoSans_600SemiBold/1024-1279.pbf"),
    "7680-7935": require("./NotoSans_600SemiBold/7680-7935.pbf"),
    "8192-8447": require("./ChakraPetch_600SemiBold/8192-8447.pbf"),
    "8448-8703": require("./NotoSans_600SemiBold/8448-8703.pbf"),
  },
  "Jersey15_400Regular": {
    "0-255": require("./Jersey15_400Regular/0-255.pbf"),
    "256-511": require("./Jersey15_400Regular/256-511.pbf"),
    "512-767": require("./NotoSans_600SemiBold/512-767.pbf"),
    "768-1023": require("./NotoSans_600SemiBold/768-1023.pbf"),
    "1024-1279": require("./NotoSans_600SemiBold/1024-1279.pbf"),
    "7680-7935": require("./NotoSans_600SemiBold/7680-7935.pbf"),
    "8192-8447": require("./Jersey15_400Regular/8192-8447.pbf"),
    "8448-8703": require("./NotoSans_600SemiBold/8448-8703.pbf"),
  },
  "NotoSans_600SemiBold": {
    "0-255": require("./NotoSans_600SemiBold/0-255.pbf"),
    "256-511": require("./NotoSans_600SemiBold/256-511.pbf"),
    "512-767": require("./NotoSans_600SemiBold/512-767.pbf"),
    "768-1023": require("./NotoSans_600SemiBold/768-1023.pbf"),
    "1024-1279": require("./NotoSans_600SemiBold/1024-1279.pbf"),
    "7680-7935": require("./NotoSans_600SemiBold/7680-7935.pbf"),
    "8192-8447": require("./NotoSans_600SemiBold/8192-8447.pbf"),
    "8448-8703": require("./NotoSans_600SemiBold/8448-8703.pbf"),
  },
  "Orbitron_700Bold": {
    "0-255": require("./Orbitron_700Bold/0-255.pbf"),
    "256-511": require("./Orbitron_700Bold/256-511.pbf"),
    "512-767": require("./NotoSans_600SemiBold/512-767.pbf"),
    "768-1023": require("./NotoSans_600SemiBold/768-1023.pbf"),
    "1024-1279": require("./NotoSans_600SemiBold/1024-1279.pbf"),
    "7680-7935": require("./NotoSans_600SemiBold/7680-7935.pbf"),
    "8192-8447": require("./Orbitron_700Bold/8192-8447.pbf"),
    "8448-8703": require("./NotoSans_600SemiBold/8448-8703.pbf"),
  },
};
