import { FlashList } from "@shopify/flash-list";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { APP_ICONS } from "@/data/appIcons";
import { useRuntime, useSelect } from "@/hooks/useRuntime";
import { useViewport } from "@/hooks/useViewport";
import { useWorldSound } from "@/hooks/useWorldSound";
import { shopIcons, type AppIcon } from "@/lib/iconShop";
import { MILEAGE_PER_KM } from "@/lib/mileage";
import { haptics } from "@/services/haptics";
import { space } from "@/theme";
import { Banner } from "../Banner";
import { Label } from "../Label";
import { MileageBadge } from "../MileageBadge";
import { Page } from "../Page";
import { TitleBar } from "../TitleBar";
import { IconTile } from "./IconTile";

const { drive, cycle, walk } = MILEAGE_PER_KM;
const HOW_TO_EARN = `Finish trips to earn mileage: ${drive} for each kilometre you drive, ${cycle} cycling and ${walk} on foot.`;

export function IconShop(): ReactNode {
  const { appIcons } = useRuntime().services;
  const { wallet, ownedIconIds, activeIconId, unlockIcon, setActiveIcon } = useSelect(
    "trips",
    (state) => state,
  );
  const play = useWorldSound();
  const apply = useMutation({
    async mutationFn({ id, cost }: AppIcon) {
      const iconId = cost === 0 ? null : id;
      await appIcons.apply(iconId);
      setActiveIcon(iconId);
    },
  });
  const failure = appIcons.supported
    ? "The icon couldn't be changed. Close and reopen Elseway, then try again."
    : "This device can't change its home-screen icon.";

  function unlock(icon: AppIcon): void {
    if (!unlockIcon(icon)) return;
    haptics.reward();
    play("reward");
  }

  return (
    <Page
      header={
        <>
          <TitleBar title="Icon Shop">
            <View accessible role="group" aria-label={`Balance: ${wallet.balance} mileage`}>
              <MileageBadge balance={wallet.balance} />
            </View>
          </TitleBar>
          {apply.isError && <Banner icon="warning" text={failure} onDismiss={apply.reset} />}
        </>
      }
    >
      <FlashList
        data={shopIcons(APP_ICONS, ownedIconIds, activeIconId)}
        keyExtractor={({ id }) => id}
        numColumns={useViewport().landscape ? 3 : 2}
        renderItem={({ item }) => (
          <IconTile
            icon={item}
            balance={wallet.balance}
            onUnlock={() => unlock(item)}
            onApply={() => apply.mutate(item)}
          />
        )}
        ListHeaderComponent={
          <Label variant="caption" tone="textDim" centered style={styles.hint}>
            {HOW_TO_EARN}
          </Label>
        }
        contentContainerStyle={styles.grid}
        showsVerticalScrollIndicator={false}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 10, paddingBottom: space.sm },
  hint: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
