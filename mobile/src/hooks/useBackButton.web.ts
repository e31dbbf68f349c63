import { useEffect, useEffectEvent } from "react";

/** In a browser, Escape does the job of Android's back button. */
export function useBackButton(enabled: boolean, onBack: () => void): void {
  const press = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled) return;
    const listener = ({ key, repeat }: KeyboardEvent): void => {
      if (key === "Escape" && !repeat) press();
    };
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, [enabled]);
}
