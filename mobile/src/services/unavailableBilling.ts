import type { Billing } from "./types";

function unavailable(): Promise<never> {
  return Promise.reject(new Error("The app store is unavailable."));
}

/** Billing with no store behind it. It never grants access. docs/billing.md says what replaces it. */
export const unavailableBilling: Billing = {
  getPlans: unavailable,
  purchase: unavailable,
  restore: unavailable,
  getEntitlement: unavailable,
};
