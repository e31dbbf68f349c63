import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

/** A phone with no motor rejects the call, and nothing depends on it. */
function buzz(play: () => Promise<void>): void {
  if (Platform.OS !== "web") play().catch(() => undefined);
}

export const haptics = {
  touch: (): void => buzz(Haptics.selectionAsync),
  reward: (): void =>
    buzz(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
