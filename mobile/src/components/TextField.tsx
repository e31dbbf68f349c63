import { useRef, type ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { useTextStyle } from "@/hooks/useTextStyle";
import { useInk, useWorld } from "@/hooks/useWorld";
import { size, space, typeScale } from "@/theme";
import { Frame } from "./Frame";
import { IconButton } from "./IconButton";

interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  leading?: ReactNode;
}

function Input({ label, ...input }: Omit<TextFieldProps, "leading">): ReactNode {
  const field = useRef<TextInput>(null);
  const ink = useInk();
  // A line height moves the text of a one-line field off centre on iOS.
  const { lineHeight, ...textStyle } = useTextStyle("name", "text", input.value);
  const clear = (): void => {
    input.onChangeText("");
    field.current?.focus();
  };
  return (
    <>
      <TextInput
        ref={field}
        aria-label={label}
        placeholderTextColor={ink.textDim}
        selectionColor={ink.accent}
        keyboardAppearance={useWorld().statusBar === "light" ? "dark" : "light"}
        maxFontSizeMultiplier={typeScale.name.maxScale}
        style={[textStyle, styles.input]}
        {...input}
      />
      {input.value !== "" && (
        <IconButton icon="close" label={`Clear ${label.toLowerCase()}`} onPress={clear} />
      )}
    </>
  );
}

export function TextField({ leading, ...input }: TextFieldProps): ReactNode {
  return (
    <Frame kind="bar" style={[styles.bar, !leading && styles.padded]}>
      {leading}
      <Input {...input} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.bar, flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
  padded: { paddingLeft: space.lg + 2 },
  input: {
    position: "relative",
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
