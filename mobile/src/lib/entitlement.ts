import type { Entitlement } from "./records";

const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** How the latest question to the app store went. */
export type StoreContact = "pending" | "answered" | "unreachable";

export function expiryMs(entitlement: Entitlement): number {
  return Date.parse(entitlement.expiresAt ?? entitlement.lastCheckedAt);
}

/**
 * Whether the app is open to this user. The store's answer stands as given. A cached answer holds
 * until it expires, and for the grace period beyond that only if the store can't be reached.
 */
export function hasAccess(
  entitlement: Entitlement | null,
  contact: StoreContact,
  nowMs: number,
): boolean {
  if (!entitlement?.active) return false;
  if (contact === "answered") return true;
  return nowMs <= expiryMs(entitlement) + (contact === "unreachable" ? GRACE_MS : 0);
}
