import * as Sentry from "@sentry/react-native";
import type { CrashReports } from "../types";
import { createQueue } from "./queue";
import { scrubReport } from "./scrubReport";

/** Sentry runs only while it is enabled, in a build that has a DSN. */
export function createCrashReports(dsn: string | undefined): CrashReports {
  const inTurn = createQueue();
  let enabled = false;

  async function start(): Promise<void> {
    Sentry.init({
      dsn,
      beforeSend: (event) => (enabled ? scrubReport(event) : null),
      sendDefaultPii: false,
      // The native SDKs take this too. Their breadcrumbs hold search and tile addresses.
      maxBreadcrumbs: 0,
      // The native SDKs would send these themselves, without passing through beforeSend.
      enableNativeCrashHandling: false,
      enableAppHangTracking: false,
      enableWatchdogTerminationTracking: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
    });
  }

  return {
    setEnabled(wanted) {
      if (!dsn || wanted === enabled) return;
      enabled = wanted;
      void inTurn(wanted ? start : Sentry.close);
    },
    report(error) {
      if (enabled) void inTurn(async () => Sentry.captureException(error));
    },
  };
}
