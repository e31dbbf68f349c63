import { useState, type ReactNode } from "react";
import { Image, StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import type { Runtime } from "@/services/runtime";
import { APP_ICON_PICTURES } from "../../mobile/assets/icons";
import { SAMPLE_TOWN_NAME } from "../town/name";
import { Pill, shellText } from "./parts";

const SHORTEST_DRIVE_METERS = 800;

/** Starts a drive to a library that is far enough away to be worth it. Returns what went wrong. */
async function startTestDrive({
  services,
  stores,
  directions,
  guidance,
  position,
}: Runtime): Promise<string | null> {
  const { fix, entitled } = stores.device.getState();
  if (!entitled) return "Subscribe first. The store is a stand-in and charges nothing.";
  if (!fix) return "Allow location first.";
  try {
    const found = [
      ...(await services.api.search("central library", fix)),
      ...(await services.api.search("library", fix)),
    ];
    const destination =
      found.find((place) => (place.distanceMeters ?? 0) > SHORTEST_DRIVE_METERS) ?? found[0];
    if (!destination) return "This region has no library. Search for any place instead.";
    const [route] = await directions.find(fix, destination, "drive");
    await position.ask("always");
    guidance.start({ destination, mode: "drive", route });
    return null;
  } catch (error) {
    return `${(error as Error).message}.`;
  }
}

export function Welcome({
  runtime,
  simulated,
}: {
  runtime: Runtime;
  simulated: boolean;
}): ReactNode {
  const region = useStore(runtime.stores.region, ({ tiles }) => tiles?.name);
  const onTrip = useStore(runtime.stores.guidance, ({ trip }) => trip !== null);
  const [problem, setProblem] = useState<string | null>(null);
  return (
    <View style={styles.welcome}>
      <View style={styles.brand}>
        <Image source={APP_ICON_PICTURES.default} aria-hidden style={styles.icon} />
        <View>
          <Text style={shellText.heading}>Elseway</Text>
          <Text style={shellText.kicker}>Dev controls</Text>
        </View>
      </View>
      {region === SAMPLE_TOWN_NAME ? (
        <Text style={shellText.dim}>
          You are in {region}, a fictional town. For real streets, run{"\n"}
          <Text style={shellText.body}>npm run dev -- --region city.osm.pbf</Text>
        </Text>
      ) : (
        <Text style={shellText.dim}>
          {region ? `The loaded region is ${region}.` : "Waiting for the API."}
        </Text>
      )}
      {simulated && (
        <Pill
          main
          label="Take a test drive"
          disabled={onTrip}
          onPress={() => startTestDrive(runtime).then(setProblem)}
        />
      )}
      {problem && <Text style={shellText.body}>{problem}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: 14, paddingBottom: 4 },
  brand: { flexDirection: "row", alignItems: "center", gap: 14 },
  icon: { width: 54, height: 54, borderRadius: 13 },
});
