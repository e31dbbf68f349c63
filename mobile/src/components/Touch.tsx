import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { haptics } from "@/services/haptics";
import { motion, size } from "@/theme";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchProps extends Pick<PressableProps, "role" | "aria-checked" | "aria-busy"> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it has a label, a thumb-sized target and a springy press. */
export function Touch({ label, onPress, role = "button", style, ...rest }: TouchProps): ReactNode {
  const pressed = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressed.get(),
    transform: [{ scale: 1 - 0.035 * pressed.get() }],
  }));
  return (
    <AnimatedPressable
      {...rest}
      role={role}
      aria-label={label}
      onPressIn={() => pressed.set(withSpring(1, motion.press))}
      onPressOut={() => pressed.set(withSpring(0, motion.press))}
      onPress={() => {
        haptics.touch();
        onPress();
      }}
      style={[styles.target, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: "center" },
});
