import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CarMap } from "@/components/car/CarMap";
import { WorldScope } from "@/components/WorldScope";
import type { CarScreen } from "@/lib/car/screen";
import type { Runtime } from "@/services/runtime";
import { space } from "@/theme";
import { DestinationsPanel, MessagePanel, PreviewPanel, type Sender } from "./Panels";
import type { StandInCar } from "./standInCar";
import { TripCards, TripOverMap } from "./TripPanels";

/** The size of the commonest head units, in points. */
const SCREEN = { width: 800, height: 480 };
const COLUMN_WIDTH = 340;
const MAP_PADDING = {
  top: space.lg,
  right: space.md,
  bottom: space.md,
  left: COLUMN_WIDTH + space.lg,
};

function Column({ screen, send }: Sender & { screen: CarScreen }): ReactNode {
  switch (screen.kind) {
    case "message":
      return <MessagePanel message={screen.message} send={send} />;
    case "destinations":
      return <DestinationsPanel sections={screen.sections} send={send} />;
    case "preview":
      return <PreviewPanel {...screen} send={send} />;
    case "guidance":
      return <TripCards {...screen} send={send} />;
  }
}

interface DashboardProps {
  car: StandInCar;
  runtime: Runtime;
  /** It scales to this, and is 0.6 times as high. */
  width: number;
}

/** A head unit for the stand-in car: the app's own car map, with the world's cards for controls. */
export function Dashboard({ car, runtime, width }: DashboardProps): ReactNode {
  const { view, heard } = useStore(car.store);
  const screen = view?.screen;
  const scale = width / SCREEN.width;
  return (
    <View
      role="region"
      aria-label="Car display"
      testID="car"
      style={[styles.glass, { width, height: SCREEN.height * scale }]}
    >
      {screen && (
        <WorldScope runtime={runtime}>
          <View style={[styles.screen, { transform: [{ scale }] }]}>
            <CarMap screen={screen} padding={MAP_PADDING} />
            <View style={styles.column}>
              <Column screen={screen} send={car.send} />
            </View>
            {screen.kind === "guidance" && (
              <TripOverMap {...screen} heard={heard} send={car.send} />
            )}
          </View>
        </WorldScope>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glass: { overflow: "hidden", borderRadius: space.md, backgroundColor: "#000000" },
  screen: {
    ...SCREEN,
    position: "absolute",
    transformOrigin: "top left",
    flexDirection: "row",
    gap: space.lg,
    padding: space.lg,
  },
  column: { width: COLUMN_WIDTH, justifyContent: "space-between", gap: space.sm },
});
