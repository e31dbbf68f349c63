import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useRuntime } from "@/hooks/useRuntime";
import { Page } from "../Page";
import { StateMessage } from "../StateMessage";

/** Replaces a screen that threw. A trip under way goes on, since it lives outside the screens. */
export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReports } = useRuntime().services;
  useEffect(() => crashReports.report(error), [crashReports, error]);
  return (
    <Page>
      <StateMessage
        icon="warning"
        title="This screen hit a problem"
        advice="Your places, trips and mileage are safe."
        action={{ label: "Try again", onPress: retry }}
      />
    </Page>
  );
}
