import { router } from "expo-router";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ActionButton";
import { NextTab } from "@/components/guidance/NextTab";
import { NoticeBanner } from "@/components/guidance/NoticeBanner";
import { SpeedLimit } from "@/components/guidance/SpeedLimit";
import { TripControls } from "@/components/guidance/TripControls";
import { TurnPanel } from "@/components/guidance/TurnPanel";
import { IconButton } from "@/components/IconButton";
import { MapScreen } from "@/components/map/MapScreen";
import { useGuidanceCamera } from "@/hooks/useGuidanceCamera";
import { useTripScene } from "@/hooks/useTripScene";

export default function GuidanceScreen(): ReactNode {
  const scene = useTripScene();
  const { mode, setMode, camera } = useGuidanceCamera();
  if (!scene) return null;
  return (
    <MapScreen
      map={{ ...scene, camera: camera ?? scene.camera, onUserMove: () => setMode("free") }}
      top={<TurnPanel />}
      underTop={<NextTab />}
      banner={<NoticeBanner />}
      corner={<SpeedLimit />}
      controls={
        mode === "free" ? (
          <ActionButton
            kind="primary"
            icon="locate"
            label="Re-centre"
            onPress={() => setMode("follow")}
          />
        ) : (
          <>
            <IconButton
              framed
              icon="settings"
              label="Settings"
              onPress={() => router.navigate("/settings")}
            />
            <IconButton
              framed
              icon="worlds"
              label="Worlds"
              onPress={() => router.navigate("/worlds")}
            />
          </>
        )
      }
    >
      <TripControls
        overview={mode === "overview"}
        onToggleOverview={() => setMode(mode === "overview" ? "follow" : "overview")}
      />
    </MapScreen>
  );
}
