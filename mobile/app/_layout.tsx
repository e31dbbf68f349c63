import { Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useDeferredValue, type ReactNode } from "react";
import { usePhase } from "@/hooks/usePhase";
import { useWorld } from "@/hooks/useWorld";

export { Crashed as ErrorBoundary } from "@/components/shell/Crashed";

const BROWSING = [
  "index",
  "search",
  "nearby/[category]",
  "place/[id]",
  "routes/[id]",
  "saved",
  "edit/[id]",
  "history",
  "trip/[id]",
  "icons",
];

/**
 * The phase decides which screens exist, for deep links too. When it changes, as when a trip starts
 * in the car, the stack drops its screens and opens the new phase's first one.
 */
export default function RootLayout(): ReactNode {
  const phase = usePhase();
  // False for one render after a change, which also drops the screens that two phases share.
  const steady = useDeferredValue(phase) === phase;
  const { statusBar, inks } = useWorld();
  return (
    <>
      <StatusBar style={statusBar} />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: inks.ground.fill } }}
      >
        <Stack.Protected guard={phase === "browsing"}>
          {BROWSING.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={phase === "locked"}>
          <Stack.Screen name="paywall" />
        </Stack.Protected>
        <Stack.Protected guard={phase === "guiding"}>
          <Stack.Screen name="guidance" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={phase === "finished"}>
          <Stack.Screen name="summary" options={{ animation: "fade" }} />
        </Stack.Protected>
        <Stack.Protected guard={steady && (phase === "browsing" || phase === "guiding")}>
          <Stack.Screen
            name="worlds"
            options={{
              presentation: "transparentModal",
              animation: "none",
              contentStyle: { backgroundColor: "transparent" },
            }}
          />
        </Stack.Protected>
        <Stack.Protected guard={steady && phase !== "finished"}>
          <Stack.Screen name="settings" />
          <Stack.Screen name="licences" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
