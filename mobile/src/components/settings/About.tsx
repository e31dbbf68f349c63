import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAP_CREDIT, MAP_CREDIT_URL, SAFETY_NOTICE } from "@/data/wording";
import { useRuntime } from "@/hooks/useRuntime";
import { openLink } from "@/services/links";
import { space } from "@/theme";
import { Label } from "../Label";
import { ListRow } from "../ListRow";

const SMALL_PRINT = [
  SAFETY_NOTICE,
  "Arrival times come from map data and don't include live traffic. The worlds are original artwork, with no link to any game publisher. The world overview is from Natural Earth.",
  `Elseway ${Constants.expoConfig?.version ?? ""}`,
];

export function About(): ReactNode {
  const { termsUrl } = useRuntime().services.api;
  return (
    <>
      <ListRow
        icon="overview"
        title="Map data"
        detail={MAP_CREDIT}
        onPress={() => openLink(MAP_CREDIT_URL)}
      />
      <ListRow icon="edit" title="Font licences" onPress={() => router.navigate("/licences")} />
      <ListRow icon="lock" title="Terms and privacy" onPress={() => openLink(termsUrl)} />
      <View style={styles.smallPrint}>
        {SMALL_PRINT.map((text) => (
          <Label key={text} variant="caption" tone="textDim">
            {text}
          </Label>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ smallPrint: { gap: space.sm, padding: space.xs } });
