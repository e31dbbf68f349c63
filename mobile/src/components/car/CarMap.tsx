import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCameraFor } from "@/hooks/useGuidanceCamera";
import { useHomeCamera } from "@/hooks/useHomeCamera";
import { useMinute } from "@/hooks/useMinute";
import { usePosition } from "@/hooks/usePosition";
import { usePreviewScene } from "@/hooks/usePreviewScene";
import { useSelect } from "@/hooks/useRuntime";
import { useTripScene } from "@/hooks/useTripScene";
import { useWorld } from "@/hooks/useWorld";
import type { CarScreen } from "@/lib/car/screen";
import { isAfterSunset } from "@/lib/night";
import type { MapCamera, MapPadding } from "@/services/map/types";
import { WorldMap } from "../map/WorldMap";
import { MapCredit } from "../map/MapCredit";

const CRUISING: MapCamera = { kind: "follow", zoom: 16.2 };
/** Sunset comes under a minute apart over this distance. */
const SAME_SKY_METERS = 10_000;

interface CarMapProps {
  screen: CarScreen;
  /** The edges that the car's own controls cover. */
  padding: MapPadding;
}

/** The world under a car's controls, with its credit. A light world dims at night, trip or not. */
export function CarMap({ screen, padding }: CarMapProps): ReactNode {
  const { lightMap, inks } = useWorld();
  const nowMs = useMinute();
  const position = usePosition(SAME_SKY_METERS);
  const hasFix = useSelect("device", ({ fix }) => fix !== null);
  const lastKnown = useHomeCamera().camera;

  const trip = useTripScene();
  const overview = useCameraFor(
    screen.kind === "guidance" && screen.overview ? "overview" : "follow",
  );
  const offer = screen.kind === "preview" ? screen : null;
  const preview = usePreviewScene(offer ?? {});

  return (
    <View style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: inks.ground.fill }]}>
      <WorldMap
        display="car"
        active
        routes={preview.routes}
        destination={offer?.destination}
        {...trip}
        turnPlate={overview ? null : trip?.turnPlate}
        camera={overview ?? trip?.camera ?? preview.camera ?? (hasFix ? CRUISING : lastKnown)}
        dimmed={lightMap && position !== null && isAfterSunset(position, nowMs)}
        padding={padding}
      />
      <View style={[styles.credit, { right: padding.right, bottom: padding.bottom }]}>
        <MapCredit />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { pointerEvents: "none" },
  credit: { position: "absolute" },
});
