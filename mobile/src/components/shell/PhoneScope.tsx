import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type EdgeInsets,
} from "react-native-safe-area-context";
import type { Runtime } from "@/services/runtime";
import { layout } from "../layout";
import { WorldScope } from "../WorldScope";
import { PaperScope } from "./PaperScope";
import { Splash } from "./Splash";
import { ViewportScope } from "./ViewportScope";

export interface PhoneProps {
  runtime: Runtime;
  /** The edges to keep clear, where the app is drawn in a frame and not on the whole screen. */
  insets?: EdgeInsets;
}

/** A failure is shown at once with Retry, and no answer outlives the screen that asked for it. */
function createQueryClient(): QueryClient {
  const always = { networkMode: "always", retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...always, refetchOnWindowFocus: false }, mutations: always },
  });
}

/** Everything that the phone's screens need round them. */
export function PhoneScope({
  runtime,
  insets,
  children,
}: PhoneProps & { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ViewportScope insets={insets}>
          <WorldScope runtime={runtime} splash={<Splash />}>
            <QueryClientProvider client={queryClient}>
              <PaperScope>{children}</PaperScope>
            </QueryClientProvider>
          </WorldScope>
        </ViewportScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
