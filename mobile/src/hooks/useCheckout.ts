import { useMutation } from "@tanstack/react-query";
import type { PlanId } from "@/lib/records";
import type { PurchaseResult, RestoreResult } from "@/services/subscription";
import type { IconName } from "@/worlds/types";
import { useRuntime } from "./useRuntime";

interface Outcome {
  icon: IconName;
  text: string;
}

const OUTCOMES: Record<PurchaseResult | RestoreResult, Outcome> = {
  subscribed: { icon: "check", text: "You're subscribed." },
  restored: { icon: "check", text: "Your subscription is restored." },
  cancelled: { icon: "close", text: "Purchase cancelled. You haven't been charged." },
  nothing: {
    icon: "search",
    text: "There is no active subscription to restore on this store account.",
  },
  failed: {
    icon: "warning",
    text: "The store couldn't finish that. Check your connection, then try again.",
  },
};

interface Checkout {
  /** Buys a plan, or restores an earlier purchase. */
  run(order: PlanId | "restore"): void;
  busy: boolean;
  outcome: Outcome | undefined;
}

export function useCheckout(): Checkout {
  const { subscription } = useRuntime();
  const { mutate, isPending, data } = useMutation({
    mutationFn: (order: PlanId | "restore"): Promise<PurchaseResult | RestoreResult> =>
      order === "restore" ? subscription.restore() : subscription.purchase(order),
  });
  return { run: mutate, busy: isPending, outcome: data && OUTCOMES[data] };
}
