import { NEARBY_CATEGORIES } from "@elseway/shared";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { CATEGORIES } from "@/data/wording";
import { space } from "@/theme";
import { Frame } from "../Frame";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { Touch } from "../Touch";

export function CategoryChips(): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {NEARBY_CATEGORIES.map((category) => {
        const { label, icon } = CATEGORIES[category];
        return (
          <Touch
            key={category}
            label={label}
            onPress={() => router.navigate(`/nearby/${category}`)}
            style={styles.slot}
          >
            <Frame kind="chip" style={styles.chip}>
              <Icon name={icon} size={19} />
              <Label variant="caption">{label}</Label>
            </Frame>
          </Touch>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.lg },
  row: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  slot: { flexGrow: 1 },
  chip: {
    minHeight: 38,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: space.sm,
  },
});
