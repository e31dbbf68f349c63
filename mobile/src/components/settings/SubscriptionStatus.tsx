import type { ReactNode } from "react";
import { View } from "react-native";
import { PLAN_WORDS } from "@/data/wording";
import { useCheckout } from "@/hooks/useCheckout";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { openLink, SUBSCRIPTIONS_URL } from "@/services/links";
import { ActionButton } from "../ActionButton";
import { Banner } from "../Banner";
import { Frame } from "../Frame";
import { Label } from "../Label";
import { layout } from "../layout";
import { Tag } from "../Tag";

export function SubscriptionStatus(): ReactNode {
  const { clockText } = useRuntime();
  const entitlement = useSelect("entitlement", (state) => state.entitlement);
  const { entitled, storeContact } = useSelect("device", ({ entitled, storeContact }) => ({
    entitled,
    storeContact,
  }));
  const { run, busy, outcome } = useCheckout();
  const current = entitled && entitlement?.active ? entitlement : null;
  const planName = current?.plan ? `${PLAN_WORDS[current.plan].name} plan` : "Subscribed";
  const expiry = entitlement?.expiresAt && clockText.formatDate(Date.parse(entitlement.expiresAt));
  const detail = [
    expiry
      ? `${current ? "Runs until" : "Ended on"} ${expiry}.`
      : !current && "Choose a plan to start exploring.",
    storeContact === "unreachable" && "The store can't be reached.",
  ];

  return (
    <>
      <Frame kind="row" style={layout.panel}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Label variant="headline">{current ? planName : "Not subscribed"}</Label>
            <Label variant="caption" tone="textDim">
              {detail.filter(Boolean).join(" ")}
            </Label>
          </View>
          {current?.inTrial && <Tag text="Free trial" />}
        </View>
        <View style={layout.row}>
          <ActionButton
            compact
            label="Manage"
            onPress={() => openLink(SUBSCRIPTIONS_URL)}
            style={layout.fill}
          />
          <ActionButton
            compact
            label="Restore"
            busy={busy}
            onPress={() => run("restore")}
            style={layout.fill}
          />
        </View>
      </Frame>
      {outcome && <Banner {...outcome} />}
    </>
  );
}
