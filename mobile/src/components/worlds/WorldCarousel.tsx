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
import { useSize } from "@/hooks/useSize";
import { WorldContext } from "@/hooks/useWorld";
import { motion, space } from "@/theme";
import type { World } from "@/worlds/types";
import { Frame } from "../Frame";
import { Label } from "../Label";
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
}

/** Each card wears its own world, whichever one the app is in. */
function WorldCard({ world, index, position, pictureHeight }: CardProps): ReactNode {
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
  const [size, measuring] = useSize();
  const middle = (size?.width ?? 0) / 2;
  const last = worlds.length - 1;
  useEffect(() => position.set(withSpring(chosenIndex, motion.settle)), [chosenIndex, position]);

  function settleNear(target: number): void {
    "worklet";
    const index = clamp(Math.round(target), 0, last);
    position.set(withSpring(index, motion.settle));
    scheduleOnRN(onChoose, index);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-8, 8])
    .onChange(({ changeX }) =>
      position.set(clamp(position.get() - changeX / STRIDE, -0.3, last + 0.3)),
    )
    .onEnd(({ velocityX }) => settleNear(position.get() - (velocityX * FLICK) / STRIDE));
  const tap = Gesture.Tap().onEnd(({ x }) => settleNear(position.get() + (x - middle) / STRIDE));
  const height = pictureHeight + CAPTION_HEIGHT + 2 * (CARD_PADDING + space.sm);

  return (
    <View aria-hidden testID="world-carousel" {...measuring} style={styles.window}>
      <GestureDetector gesture={Gesture.Exclusive(pan, tap)}>
        <View collapsable={false} style={[styles.track, { height }]}>
          {worlds.map((world, index) => (
            <WorldCard
              key={world.id}
              world={world}
              index={index}
              position={position}
              pictureHeight={pictureHeight}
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
  slot: { position: "absolute", width: CARD_WIDTH, pointerEvents: "none" },
  card: { padding: CARD_PADDING },
  caption: { height: CAPTION_HEIGHT, justifyContent: "center" },
});
