import { memo, useId, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SvgXml } from "react-native-svg";
import { scopeIds, svgDocument } from "@/worlds/svg";
import type { SvgMarkup } from "@/worlds/types";

interface DrawingProps {
  markup: SvgMarkup;
  /** The box that the markup is drawn in. */
  width: number;
  height: number;
  /** Room round the box for a glow, which takes no space in the layout. */
  bleed?: number;
  scale?: number;
  style?: StyleProp<ViewStyle>;
}

/** A piece of a world's artwork. It is decoration, so touches and screen readers pass it by. */
export const Drawing = memo(function Drawing({
  markup,
  width,
  height,
  bleed = 0,
  scale = 1,
  style,
}: DrawingProps): ReactNode {
  const scope = useId().replace(/\W/g, "");
  const outer = { width: (width + 2 * bleed) * scale, height: (height + 2 * bleed) * scale };
  return (
    <View aria-hidden style={[styles.box, outer, { margin: -bleed * scale }, style]}>
      <SvgXml xml={svgDocument(scopeIds(markup, scope), width, height, bleed)} {...outer} />
    </View>
  );
});

const styles = StyleSheet.create({ box: { pointerEvents: "none" } });
