import { useEffect, type ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { motion } from "@/theme";

interface EntranceProps extends ViewProps {
  /** Its place in a staggered group. */
  order?: number;
}

/** Rises into place. Reanimated skips the move for users who ask for reduced motion. */
export function Entrance({ order = 0, style, ...view }: EntranceProps): ReactNode {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withDelay(order * motion.staggerMs, withTiming(1, { duration: motion.enterMs })));
  }, [order, shown]);
  const moving = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: 14 * (1 - shown.get()) }],
  }));
  return <Animated.View {...view} style={[style, moving]} />;
}
