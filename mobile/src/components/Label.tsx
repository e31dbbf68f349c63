import { Children, type ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { useTextStyle, type Tone } from "@/hooks/useTextStyle";
import { typeScale, type TypeVariant } from "@/theme";

interface LabelProps extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
}

/** All of the app's text: in the world's font, and in a colour that reads on its frame. */
export function Label({ variant = "body", tone, centered, style, ...text }: LabelProps): ReactNode {
  const worldStyle = useTextStyle(variant, tone, Children.toArray(text.children).join(""));
  return (
    <Text
      maxFontSizeMultiplier={typeScale[variant].maxScale}
      style={[styles.base, worldStyle, centered && styles.centered, style]}
      {...text}
    />
  );
}

const styles = StyleSheet.create({ base: { flexShrink: 1 }, centered: { textAlign: "center" } });
