import type { ReactNode } from "react";
import { Page } from "@/components/Page";
import { Section } from "@/components/Section";
import { About } from "@/components/settings/About";
import { Preferences } from "@/components/settings/Preferences";
import { SubscriptionStatus } from "@/components/settings/SubscriptionStatus";
import { TitleBar } from "@/components/TitleBar";

export default function SettingsScreen(): ReactNode {
  return (
    <Page scroll header={<TitleBar title="Settings" />}>
      <Preferences />
      <Section title="Subscription">
        <SubscriptionStatus />
      </Section>
      <Section title="About">
        <About />
      </Section>
    </Page>
  );
}
