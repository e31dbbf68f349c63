import { router } from "expo-router";
import type { ReactNode } from "react";
import { Banner } from "@/components/Banner";
import { CategoryChips } from "@/components/home/CategoryChips";
import { SearchBar } from "@/components/home/SearchBar";
import { Shortcuts } from "@/components/home/Shortcuts";
import { IconButton } from "@/components/IconButton";
import { LocationBanner } from "@/components/map/LocationBanner";
import { MapScreen } from "@/components/map/MapScreen";
import { useGo } from "@/hooks/useGo";
import { useHomeCamera } from "@/hooks/useHomeCamera";
import { useRuntime } from "@/hooks/useRuntime";
import { locationNeed } from "@/lib/locationNeed";

export default function HomeScreen(): ReactNode {
  const { camera, missedRegion, hold, follow } = useHomeCamera();
  const { position, stores } = useRuntime();

  function showPosition(): void {
    const { fix, locationAccess } = stores.device.getState();
    if (!fix && locationNeed(locationAccess)) void position.repair("while-in-use");
    follow();
  }

  return (
    <MapScreen
      map={{ camera, onPressPlace: useGo().toPlace, onUserMove: () => hold({ kind: "free" }) }}
      top={
        <>
          <SearchBar />
          <CategoryChips />
        </>
      }
      banner={
        <LocationBanner>
          {missedRegion && (
            <Banner
              icon="overview"
              text={`You're outside the mapped region, ${missedRegion.name}.`}
              action={{
                label: "Show",
                onPress: () => hold({ kind: "bounds", bounds: missedRegion.bounds }),
              }}
            />
          )}
        </LocationBanner>
      }
      controls={
        <>
          <IconButton
            framed
            icon="worlds"
            label="Worlds"
            onPress={() => router.navigate("/worlds")}
          />
          <IconButton framed icon="locate" label="Show my position" onPress={showPosition} />
        </>
      }
    >
      <Shortcuts />
    </MapScreen>
  );
}
