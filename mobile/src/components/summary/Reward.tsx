import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useSelect } from "@/hooks/useRuntime";
import { useWorldSound } from "@/hooks/useWorldSound";
import { whyNoMileage } from "@/lib/mileage";
import type { Trip } from "@/lib/records";
import { haptics } from "@/services/haptics";
import { motion, space } from "@/theme";
import { Frame } from "../Frame";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { layout } from "../layout";

/** Leaves room for the world's arrival sound, which follows the speech. */
const REWARD_SOUND_DELAY_MS = 1800;

function useCount(target: number, animated: boolean): number {
  const running = useSharedValue(0);
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (animated) running.set(withTiming(target, { duration: motion.countMs }));
  }, [animated, running, target]);
  useAnimatedReaction(
    () => Math.round(running.get()),
    (now, before) => {
      if (now !== before) scheduleOnRN(setCount, now);
    },
  );
  return animated ? count : target;
}

/** The mileage that a trip earned, or why it earned none. A fresh one counts up. */
export function Reward({ trip, fresh }: { trip: Trip; fresh: boolean }): ReactNode {
  const balance = useSelect("trips", ({ wallet }) => wallet.balance);
  const speaking = useSelect("guidance", (state) => state.speaking);
  const play = useWorldSound();
  const celebrated = fresh && trip.mileageEarned > 0;
  const shown = useCount(trip.mileageEarned, !useReducedMotion() && celebrated);
  const note = whyNoMileage(trip) ?? `Your balance is ${balance}.`;

  useEffect(() => {
    if (celebrated) haptics.reward();
  }, [celebrated]);
  useEffect(() => {
    if (!celebrated || speaking) return;
    const timer = setTimeout(
      () => play("reward"),
      trip.state === "arrived" ? REWARD_SOUND_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [celebrated, speaking, trip.state, play]);

  return (
    <Frame
      kind={trip.mileageEarned > 0 ? "chosen" : "row"}
      accessible
      role="group"
      aria-label={`${trip.mileageEarned} mileage earned. ${note}`}
      style={styles.card}
    >
      <Icon name="mileage" size={36} />
      <Label variant="hero" style={styles.amount}>
        {trip.mileageEarned > 0 ? `+${shown}` : "0"}
      </Label>
      <View style={layout.fill}>
        <Label variant="kicker" tone="accent">
          Mileage
        </Label>
        <Label variant="caption">{note}</Label>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  amount: { flexShrink: 0 },
});
