import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAP_CREDIT, PLAN_WORDS } from "@/data/wording";
import { useCheckout } from "@/hooks/useCheckout";
import { OFFERED_WORLDS } from "@/hooks/useChooseWorld";
import { useRuntime } from "@/hooks/useRuntime";
import { useViewport } from "@/hooks/useViewport";
import type { PlanId } from "@/lib/records";
import { openLink } from "@/services/links";
import type { Plan } from "@/services/types";
import { space } from "@/theme";
import { ActionButton } from "../ActionButton";
import { Banner } from "../Banner";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Label } from "../Label";
import { layout } from "../layout";
import { Page } from "../Page";
import { StateMessage } from "../StateMessage";
import { TextLink } from "../TextLink";
import { PlanCard } from "./PlanCard";
import { WorldFan } from "./WorldFan";

const BENEFITS = [
  { icon: "directions", text: "Spoken turns to drive, cycle or walk" },
  { icon: "mileage", text: "Earn mileage and unlock app icons" },
  { icon: "lock", text: "No account. Your places stay with you" },
] as const;

function Benefits(): ReactNode {
  return (
    <View style={styles.benefits}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={layout.row}>
          <Icon name={icon} size={20} />
          <Label>{text}</Label>
        </View>
      ))}
    </View>
  );
}

function renewalTerms({ id, price, trialDays }: Plan): string {
  const charge = `${price} a ${PLAN_WORDS[id].period}`;
  return `${trialDays ? `Free for ${trialDays} days, then ${charge}` : charge} until you cancel.`;
}

export function Offer(): ReactNode {
  const { api, billing } = useRuntime().services;
  const plans = useQuery({ queryKey: ["plans"], queryFn: () => billing.getPlans() });
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const { run, busy, outcome } = useCheckout();
  const chosen = plans.data?.find(({ id }) => id === planId) ?? plans.data?.[0];

  // On a short screen the prices come before the benefits, so that they are in view.
  const tall = useViewport().height > 780;

  const header = (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Label role="heading" variant="brand">
          Elseway
        </Label>
        <Label tone="textDim">Your real streets, as {OFFERED_WORLDS.length} game worlds.</Label>
      </View>
      <IconButton
        framed
        icon="settings"
        label="Settings"
        onPress={() => router.navigate("/settings")}
      />
    </View>
  );
  const footer = (
    <>
      {outcome && <Banner {...outcome} />}
      {chosen && (
        <>
          <ActionButton
            kind="primary"
            label="Subscribe"
            busy={busy}
            onPress={() => run(chosen.id)}
          />
          <Label variant="caption" tone="textDim" centered>
            {renewalTerms(chosen)}
          </Label>
        </>
      )}
    </>
  );

  return (
    <Page scroll header={header} footer={footer}>
      <WorldFan />
      {tall && <Benefits />}
      <View>
        {chosen ? (
          <View role="radiogroup" aria-label="Plan" style={layout.stack}>
            {plans.data?.map((plan) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                chosen={plan === chosen}
                onPress={() => setPlanId(plan.id)}
              />
            ))}
          </View>
        ) : plans.isFetching ? (
          <StateMessage compact icon="loading" title="Getting prices" />
        ) : (
          <StateMessage
            compact
            icon="offline"
            title="The store isn't available right now"
            action={{ label: "Retry", icon: "retry", onPress: () => plans.refetch() }}
          />
        )}
        <View style={styles.links}>
          <TextLink label="Restore" disabled={busy} onPress={() => run("restore")} />
          <TextLink label="Terms and privacy" onPress={() => openLink(api.termsUrl)} />
        </View>
        <Label variant="caption" tone="textDim" centered>
          Map data {MAP_CREDIT}
        </Label>
      </View>
      {!tall && <Benefits />}
    </Page>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 6, paddingHorizontal: space.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.lg },
});
