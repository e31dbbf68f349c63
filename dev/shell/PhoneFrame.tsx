import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { AppRoot } from "@/AppRoot";
import { Drawing } from "@/components/Drawing";
import { WorldScope } from "@/components/WorldScope";
import { useMinute } from "@/hooks/useMinute";
import { useRuntime } from "@/hooks/useRuntime";
import type { Size } from "@/hooks/useSize";
import { useInk } from "@/hooks/useWorld";
import type { Runtime } from "@/services/runtime";
import { boxPath, filled, repeat, stroked } from "@/worlds/svg";
import { shellText } from "./parts";

const INSETS = { top: 44, right: 0, bottom: 24, left: 0 };

function StatusBar(): ReactNode {
  const { text: color } = useInk();
  const time = useRuntime().clockText.timeOf(useMinute()).value;
  const markup =
    repeat(4, (bar) => filled(boxPath(bar * 5, 9 - bar * 2.6, 3.4, 4 + bar * 2.6, 1), color)) +
    stroked(boxPath(27, 1.5, 23, 11, 3), color, 1.1) +
    filled(boxPath(29, 3.5, 16, 7, 1.5), color);
  return (
    <View aria-hidden style={styles.status}>
      <Text style={[shellText.body, styles.time, { color }]}>{time}</Text>
      <Drawing markup={markup} width={52} height={14} />
    </View>
  );
}

/** The app in a phone of the given size, or on the whole screen without one. */
export function PhoneFrame({ runtime, size }: { runtime: Runtime; size: Size | null }): ReactNode {
  return (
    <View style={size ? styles.bezel : styles.whole}>
      <View testID="phone" style={size ? [styles.screen, size] : styles.whole}>
        <AppRoot runtime={runtime} insets={size ? INSETS : undefined} />
        {size && (
          <WorldScope runtime={runtime}>
            <StatusBar />
          </WorldScope>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flex: 1, overflow: "hidden" },
  bezel: {
    alignSelf: "center",
    padding: 9,
    borderRadius: 47,
    backgroundColor: "#030208",
    boxShadow: "0 0 0 1.5px #3A3558, 0 0 90px rgba(109, 91, 255, 0.22)",
  },
  screen: { borderRadius: 38, overflow: "hidden" },
  status: {
    position: "absolute",
    top: 0,
    left: 34,
    right: 28,
    height: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  time: { fontSize: 15 },
});
