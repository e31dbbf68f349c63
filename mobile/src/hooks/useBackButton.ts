import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button while enabled. */
export function useBackButton(enabled: boolean, onBack: () => void): void {
  const press = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      press();
      return true;
    });
    return () => listener.remove();
  }, [enabled]);
}
