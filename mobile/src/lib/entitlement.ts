import type { Entitlement } from "./records";

const GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** How the latest question to the app store went. */
export type StoreContact = "pending" | "answered" | "unreachable";

/**
 * Whether the app is open to this user. The store's own answer stands as given; without one, the
 * cached entitlement holds until its expiry plus the grace period.
 */
export function hasAccess(
  entitlement: Entitlement | null,
  contact: StoreContact,
  nowMs: number,
): boolean {
  if (!entitlement?.active) return false;
  if (contact === "answered") return true;
  return nowMs <= Date.parse(entitlement.expiresAt ?? entitlement.lastCheckedAt) + GRACE_MS;
}
