import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { spriteBoxes, WORLD_ASSETS } from "../assets";
import type { Driver } from "./driver";

/** The world's puck, cut from its sprite sheet, while the camera rides with it. */
export function PinnedPuck({
  driver,
  worldId,
}: {
  driver: Driver;
  worldId: string;
}): ReactElement | null {
  const pinned = useStore(
    driver.drawn,
    useShallow(({ pinnedPuck }) => pinnedPuck),
  );
  if (!pinned) return null;

  const { spriteSheet } = WORLD_ASSETS[worldId];
  const sheet = Image.resolveAssetSource(spriteSheet);
  const { x, y, width, height, pixelRatio } = spriteBoxes(worldId).puck;
  const window = {
    width,
    height,
    left: pinned.x - width / 2,
    top: pinned.y - height / 2,
    transform: [{ scale: pinned.scale / pixelRatio }],
  };
  const picture = {
    left: -x,
    top: -y,
    width: sheet.width * sheet.scale,
    height: sheet.height * sheet.scale,
  };
  return (
    <View testID="puck" style={[styles.window, window]}>
      <Image source={spriteSheet} fadeDuration={0} style={picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
});
