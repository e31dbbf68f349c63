import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Entitlement, PlanId } from "@/lib/records";
import type { Billing, Plan, Services } from "@/services/types";

const DAY_MS = 24 * 60 * 60 * 1000;
const TRIAL_DAYS = 7;
const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export const TEST_ACCOUNTS = ["new", "trial", "monthly", "expired"] as const;
export const STORE_BEHAVIOURS = ["works", "cancels", "fails"] as const;

export type TestAccount = (typeof TEST_ACCOUNTS)[number];

export interface FakeStoreState {
  purchase: { plan: PlanId; inTrial: boolean; expiresAtMs: number } | null;
  /** The account has a valid purchase that this phone learns of only through Restore. */
  restorable: boolean;
  behaviour: (typeof STORE_BEHAVIOURS)[number];
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeStoreState>;
  signIn(account: TestAccount): void;
}

/** An app store with test accounts. It starts subscribed, so that a newcomer lands on the map. */
export function createFakeBilling(
  { clock, storage }: Pick<Services, "clock" | "storage">,
  isOnline: () => boolean,
): FakeBilling {
  const bought = (plan: PlanId, days: number, inTrial = false): FakeStoreState["purchase"] => ({
    plan,
    inTrial,
    expiresAtMs: clock.nowMs() + days * DAY_MS,
  });
  const accounts: Record<TestAccount, () => FakeStoreState["purchase"]> = {
    new: () => null,
    trial: () => bought("yearly", TRIAL_DAYS, true),
    monthly: () => bought("monthly", PLAN_DAYS.monthly),
    expired: () => bought("monthly", -1),
  };
  const store = createStore<FakeStoreState>()(
    persist(
      (): FakeStoreState => ({
        purchase: accounts.monthly(),
        restorable: false,
        behaviour: "works",
      }),
      {
        name: "elseway-dev.store",
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
  const loaded = store.persist.rehydrate();

  async function reach(): Promise<FakeStoreState> {
    await loaded;
    const state = store.getState();
    if (!isOnline() || state.behaviour === "fails") throw new Error("The store can't be reached.");
    return state;
  }

  function entitlement(): Entitlement {
    const { purchase } = store.getState();
    const active = purchase !== null && purchase.expiresAtMs > clock.nowMs();
    return {
      active,
      plan: purchase?.plan ?? null,
      inTrial: active && purchase.inTrial,
      expiresAt: purchase && new Date(purchase.expiresAtMs).toISOString(),
      lastCheckedAt: new Date(clock.nowMs()).toISOString(),
    };
  }

  return {
    store,
    signIn: (account) => store.setState({ purchase: accounts[account]() }),
    async getPlans(): Promise<Plan[]> {
      const { purchase } = await reach();
      return [
        { id: "yearly", price: "$29.99", trialDays: purchase ? null : TRIAL_DAYS },
        { id: "monthly", price: "$4.99", trialDays: null },
      ];
    },
    async purchase(planId) {
      const { purchase, behaviour } = await reach();
      if (behaviour === "cancels") return { cancelled: true };
      const trial = planId === "yearly" && !purchase;
      store.setState({ purchase: trial ? accounts.trial() : bought(planId, PLAN_DAYS[planId]) });
      return entitlement();
    },
    async restore() {
      const { restorable } = await reach();
      if (restorable) store.setState({ purchase: accounts.monthly(), restorable: false });
      return entitlement();
    },
    getEntitlement: () => reach().then(entitlement),
  };
}
