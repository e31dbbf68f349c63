import { createClockText, type ClockText } from "@/lib/clockText";
import { createStores, type Stores } from "@/store/stores";
import { createDirectionsService, type DirectionsService } from "./directions";
import { createGuidanceService } from "./guidance";
import type { GuidanceService } from "./guidance/types";
import { createPositionService, type PositionService } from "./position";
import { syncRegion } from "./regionSync";
import { createSubscriptionService, type SubscriptionService } from "./subscription";
import type { Services } from "./types";

/** The running app without its screens. The phone and the car both draw from it. */
export interface Runtime {
  services: Services;
  stores: Stores;
  clockText: ClockText;
  directions: DirectionsService;
  guidance: GuidanceService;
  position: PositionService;
  subscription: SubscriptionService;
  /** Settles when `device.ready` turns true. */
  started: Promise<void>;
}

/** Settings that could not be read may have held an opt-out, so reports then stay off. */
function followAnalyticsSetting({ crashReports }: Services, { settings }: Stores): void {
  if (!settings.wasRead()) settings.getState().change({ analyticsOn: false });
  crashReports.setEnabled(settings.getState().analyticsOn);
  settings.subscribe(({ analyticsOn }, before) => {
    if (analyticsOn !== before.analyticsOn) crashReports.setEnabled(analyticsOn);
  });
}

export function createRuntime(services: Services): Runtime {
  const stores = createStores(services);
  const guidance = createGuidanceService(services, stores);
  const position = createPositionService(services, stores);
  const subscription = createSubscriptionService(services, stores);
  services.network.onChange((online) => stores.device.setState({ online }));

  async function start(): Promise<void> {
    await stores.loaded;
    followAnalyticsSetting(services, stores);
    syncRegion(services, stores);
    await position.start();
    await guidance.restore().catch(services.crashReports.report);
    await subscription.start();
    stores.device.setState({ ready: true });
  }

  return {
    services,
    stores,
    clockText: createClockText(services.locale),
    directions: createDirectionsService(services, stores),
    guidance,
    position,
    subscription,
    started: start(),
  };
}
