import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { quantityText, type Quantity } from "@/lib/units";
import type { TypeVariant } from "@/theme";
import { Label } from "./Label";

const UNIT_TYPE = { hero: "street", figure: "control", count: "caption" } satisfies Partial<
  Record<TypeVariant, TypeVariant>
>;

interface FigureProps {
  parts: Quantity[];
  variant?: keyof typeof UNIT_TYPE;
  /** Set under the figure, and read out before it. */
  caption?: string;
}

/** Large numerals with small units. */
export function Figure({ parts, variant = "figure", caption }: FigureProps): ReactNode {
  const figure = (
    <View style={styles.line}>
      {parts.map(({ value, unit }) => (
        <Fragment key={unit}>
          <Label variant={variant} style={styles.whole}>
            {value}
          </Label>
          {unit !== "" && (
            <Label variant={UNIT_TYPE[variant]} style={styles.whole}>
              {unit}
            </Label>
          )}
        </Fragment>
      ))}
    </View>
  );
  if (!caption) return figure;
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption} ${quantityText(...parts)}`}
      style={styles.captioned}
    >
      {figure}
      <Label variant="kicker" tone="textDim">
        {caption}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "baseline", gap: 3 },
  whole: { flexShrink: 0 },
  captioned: { flexGrow: 1, alignItems: "center" },
});
