import { useSyncExternalStore, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { layout } from "@/components/layout";
import { Dashboard } from "../car/Dashboard";
import type { Rig } from "../rig";
import { Captions } from "./Captions";
import { Drawer } from "./Drawer";
import { shellColors } from "./parts";
import { PhoneFrame } from "./PhoneFrame";
import { ServiceControls } from "./ServiceControls";
import { DriveControls, LocationControls } from "./SimulatorControls";
import { Welcome } from "./Welcome";

const PHONE = { width: 390, height: 844 };
const SMALLEST_DESKTOP = { width: 860, height: 560 };
const COLUMN = 372;
const GAP = 12;
/** The phone's bezel and the space round it. */
const MARGINS = 98;

/** The app with its dev controls: beside it on a desktop, and in a drawer on a phone. */
export function Workbench({ rig }: { rig: Rig }): ReactNode {
  const { runtime, panel, simulator, car } = rig;
  const { width, height } = useWindowDimensions();
  const desktop =
    simulator !== null && width >= SMALLEST_DESKTOP.width && height >= SMALLEST_DESKTOP.height;
  const sideWidth = Math.min(2 * COLUMN + GAP, width - PHONE.width - MARGINS);
  const carConnected = useSyncExternalStore(
    (notify) => car?.store.subscribe(notify) ?? (() => undefined),
    () => car?.store.getState().connected,
  );

  const controls = (
    <View style={styles.columns}>
      <View style={styles.column}>
        <Welcome runtime={runtime} simulated={simulator !== null} />
        <Captions panel={panel} />
        {simulator && <DriveControls rig={rig} simulator={simulator} />}
      </View>
      <View style={styles.column}>
        {simulator && <LocationControls rig={rig} simulator={simulator} />}
        <ServiceControls rig={rig} />
      </View>
    </View>
  );

  return (
    <View style={desktop ? styles.desk : layout.fill}>
      <PhoneFrame
        runtime={runtime}
        size={desktop ? { ...PHONE, height: Math.min(PHONE.height, height - 42) } : null}
      />
      {desktop ? (
        <ScrollView
          style={[styles.side, { width: sideWidth }]}
          contentContainerStyle={styles.sideContent}
          showsVerticalScrollIndicator={false}
        >
          {car && carConnected && <Dashboard car={car} runtime={runtime} width={sideWidth} />}
          {controls}
        </ScrollView>
      ) : (
        <Drawer>{controls}</Drawer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    gap: 40,
    backgroundColor: shellColors.page,
  },
  side: { flexGrow: 0 },
  sideContent: { flexGrow: 1, justifyContent: "center", gap: 20, paddingVertical: 20 },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: COLUMN - 40,
    justifyContent: "space-between",
    gap: GAP,
  },
});
