import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { WorldContext } from "@/hooks/useWorld";
import { motion, space } from "@/theme";
import type { World } from "@/worlds/types";
import { Frame } from "../Frame";
import { Label } from "../Label";
import { TapSurface } from "../TapSurface";
import { WorldPicture } from "./WorldPicture";

const CARD_WIDTH = 212;
const CARD_PADDING = 13;
const CAPTION_HEIGHT = 52;
const STRIDE = 204;
/** How far ahead a flick is projected, in seconds. */
const FLICK = 0.15;

interface CardProps {
  world: World;
  index: number;
  position: SharedValue<number>;
  pictureHeight: number;
  onTap(): void;
}

/** Each card wears its own world, whichever one the app is in. */
function WorldCard({ world, index, position, pictureHeight, onTap }: CardProps): ReactNode {
  const placed = useAnimatedStyle(() => {
    const offset = index - position.get();
    return {
      transform: [
        { translateX: offset * STRIDE },
        { scale: 1 - 0.2 * Math.min(1, Math.abs(offset)) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.slot, placed]}>
      <WorldContext value={world}>
        <Frame kind="panel" style={styles.card}>
          <WorldPicture
            world={world}
            width={CARD_WIDTH - 2 * CARD_PADDING}
            height={pictureHeight}
          />
          <View style={styles.caption}>
            <Label variant="title" centered numberOfLines={1} maxFontSizeMultiplier={1}>
              {world.name}
            </Label>
            <Label
              variant="caption"
              tone="textDim"
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {world.tagline}
            </Label>
          </View>
        </Frame>
      </WorldContext>
      <TapSurface onTap={onTap} />
    </Animated.View>
  );
}

interface WorldCarouselProps {
  worlds: readonly World[];
  chosenIndex: number;
  pictureHeight: number;
  onChoose(index: number): void;
}

/** Swipe to a world or tap one. Screen readers use the row of buttons under it. */
export function WorldCarousel({
  worlds,
  chosenIndex,
  pictureHeight,
  onChoose,
}: WorldCarouselProps): ReactNode {
  const position = useSharedValue(chosenIndex);
  /** A browser ends a drag with a click on the card that was dragged. */
  const dragged = useSharedValue(false);
  const last = worlds.length - 1;
  useEffect(() => position.set(withSpring(chosenIndex, motion.settle)), [chosenIndex, position]);

  const pan = Gesture.Pan()
    .activeOffsetX([-8, 8])
    .onBegin(() => dragged.set(false))
    .onStart(() => dragged.set(true))
    .onChange(({ changeX }) =>
      position.set(clamp(position.get() - changeX / STRIDE, -0.3, last + 0.3)),
    )
    .onEnd(({ velocityX }) => {
      const index = clamp(Math.round(position.get() - (velocityX * FLICK) / STRIDE), 0, last);
      position.set(withSpring(index, motion.settle));
      scheduleOnRN(onChoose, index);
    });
  const height = pictureHeight + CAPTION_HEIGHT + 2 * (CARD_PADDING + space.sm);

  return (
    <View aria-hidden testID="world-carousel" style={styles.window}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={[styles.track, { height }]}>
          {worlds.map((world, index) => (
            <WorldCard
              key={world.id}
              world={world}
              index={index}
              position={position}
              pictureHeight={pictureHeight}
              onTap={() => !dragged.get() && onChoose(index)}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: "hidden" },
  track: { alignItems: "center", justifyContent: "center" },
  slot: { position: "absolute", width: CARD_WIDTH },
  card: { padding: CARD_PADDING },
  caption: { height: CAPTION_HEIGHT, justifyContent: "center" },
});
