import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { BRAND_BACKGROUND } from "@/data/appIcons";
import mark from "../../../assets/brand/splash.png";

/** Carries on the system's launch screen until the stored state has loaded. */
export function Splash(): ReactNode {
  return (
    <View style={styles.screen}>
      <Image source={mark} aria-label="Elseway" resizeMode="contain" style={styles.mark} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: BRAND_BACKGROUND,
  },
  mark: { width: 160, height: 160 },
});
