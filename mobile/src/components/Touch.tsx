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
import { oncePerTap } from "./oncePerTap";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchProps extends Pick<PressableProps, "role" | "aria-checked" | "aria-busy"> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** Every one of a run of quick taps counts, as on a stepper. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Everything that can be tapped: it has a label, a thumb-sized target and a springy press. */
export function Touch({
  label,
  onPress,
  repeats,
  role = "button",
  style,
  ...rest
}: TouchProps): ReactNode {
  const pressed = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressed.get(),
    transform: [{ scale: 1 - 0.035 * pressed.get() }],
  }));
  const press = (): void => {
    haptics.touch();
    onPress();
  };
  return (
    <AnimatedPressable
      {...rest}
      role={role}
      aria-label={label}
      onPressIn={() => pressed.set(withSpring(1, motion.press))}
      onPressOut={() => pressed.set(withSpring(0, motion.press))}
      onPress={repeats ? press : oncePerTap(press)}
      style={[styles.target, style, pressStyle]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target, justifyContent: "center" },
});
