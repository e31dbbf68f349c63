import { expiryMs, hasAccess } from "@/lib/entitlement";
import type { Entitlement, PlanId } from "@/lib/records";
import type { Stores } from "@/store/stores";
import type { Services } from "./types";

const STORE_TIMEOUT_MS = 5000;
const RECHECK_EXPIRED_MS = 60_000;

export type PurchaseResult = "subscribed" | "cancelled" | "failed";
export type RestoreResult = "restored" | "nothing" | "failed";

/** Keeps `device.entitled` in line with the app store. It never turns false during a trip. */
export interface SubscriptionService {
  /** Settles once access is decided: at once for a current subscriber, else on the store's answer. */
  start(): Promise<void>;
  refresh(): Promise<void>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
}

export function createSubscriptionService(services: Services, stores: Stores): SubscriptionService {
  const { billing, clock, lifecycle, network } = services;
  const { device, entitlement: cache, guidance } = stores;
  let askedAtMs = -Infinity;
  /** Checks and purchases are numbered, so that a slow old answer never replaces a newer one. */
  let asked = 0;
  let answered = 0;

  function decide(storeContact = device.getState().storeContact): void {
    const { trip, finishedTripId } = guidance.getState();
    const entitled =
      trip !== null || hasAccess(cache.getState().entitlement, storeContact, clock.nowMs());
    // The paywall takes the place of a summary that is due, so a purchase leads to the map.
    device.setState({
      storeContact,
      entitled,
      ...(!entitled && { reviewedTripId: finishedTripId }),
    });
  }

  function accept(entitlement: Entitlement, question = ++asked): boolean {
    answered = question;
    cache.setState({ entitlement });
    decide("answered");
    return entitlement.active;
  }

  function refresh(): Promise<void> {
    const question = ++asked;
    askedAtMs = clock.nowMs();
    return new Promise((resolve) => {
      const settle = (answer?: Entitlement): void => {
        clearTimeout(timer);
        if (question > answered && answer) accept(answer, question);
        else if (question > answered) decide("unreachable");
        resolve();
      };
      const timer = setTimeout(() => settle(), STORE_TIMEOUT_MS);
      billing.getEntitlement().then(settle, () => settle());
    });
  }

  function recheckIfExpired(nowMs: number): void {
    const { entitlement } = cache.getState();
    const expired = entitlement?.active && nowMs > expiryMs(entitlement);
    if (expired && nowMs - askedAtMs > RECHECK_EXPIRED_MS) void refresh();
  }

  return {
    async start() {
      lifecycle.onForeground(refresh);
      network.onChange((online) => online && refresh());
      clock.onTick(recheckIfExpired);
      guidance.subscribe((now, before) => {
        if (!before.trip || now.trip) return;
        if (device.getState().storeContact !== "pending") decide();
        void refresh();
      });
      decide();
      const checked = refresh();
      if (!device.getState().entitled) await checked;
    },
    refresh,
    async purchase(planId) {
      try {
        const result = await billing.purchase(planId);
        if ("cancelled" in result) return "cancelled";
        return accept(result) ? "subscribed" : "failed";
      } catch {
        return "failed";
      }
    },
    async restore() {
      try {
        return accept(await billing.restore()) ? "restored" : "nothing";
      } catch {
        return "failed";
      }
    },
  };
}
