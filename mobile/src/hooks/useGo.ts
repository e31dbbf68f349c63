import type { Place } from "@elseway/shared";
import { router } from "expo-router";
import { useMemo } from "react";
import { Keyboard } from "react-native";
import type { Phase } from "@/lib/phase";
import { usePhase } from "./usePhase";
import { useRuntime } from "./useRuntime";

export const FIRST_SCREEN: Record<Phase, string> = {
  locked: "/paywall",
  browsing: "/",
  guiding: "/guidance",
  finished: "/summary",
};

interface Go {
  /** To the screen below, or to the first screen after a reload or a deep link. */
  back(): void;
  toPlace(place: Place): void;
  toRoutes(place: Place): void;
}

export function useGo(): Go {
  const { device } = useRuntime().stores;
  const phase = usePhase();
  return useMemo(() => {
    const open = (screen: string, place: Place): void => {
      device.setState(({ openedPlaces }) => ({
        openedPlaces: { ...openedPlaces, [place.id]: place },
      }));
      Keyboard.dismiss();
      router.navigate(`/${screen}/${place.id}`);
    };
    return {
      back: () => (router.canGoBack() ? router.back() : router.replace(FIRST_SCREEN[phase])),
      toPlace: (place) => open("place", place),
      toRoutes: (place) => open("routes", place),
    };
  }, [device, phase]);
}
