import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FAILURE_TEXT, failureOf } from "@/lib/apiError";
import { space } from "@/theme";
import type { IconName } from "@/worlds/types";
import { ActionButton, type Action } from "./ActionButton";
import { Icon } from "./Icon";
import { Label } from "./Label";
import { Spinner } from "./Spinner";

interface StateMessageProps {
  icon: IconName | "loading";
  title: string;
  advice?: string;
  action?: Action;
  /** For a sheet, where the map needs the room. */
  compact?: boolean;
}

/** Stands in for content that is empty, loading or failed, and says what to do next. */
export function StateMessage({
  icon,
  title,
  advice,
  action,
  compact,
}: StateMessageProps): ReactNode {
  return (
    <View role="status" aria-live="polite" style={[styles.box, !compact && styles.roomy]}>
      {icon === "loading" ? <Spinner large /> : <Icon name={icon} size={compact ? 36 : 64} />}
      <Label variant="headline" centered>
        {title}
      </Label>
      {!!advice && (
        <Label tone="textDim" centered>
          {advice}
        </Label>
      )}
      {action && <ActionButton kind="primary" {...action} style={styles.action} />}
    </View>
  );
}

interface FailureMessageProps {
  error: unknown;
  onRetry(): void;
  compact?: boolean;
}

/** A failed call to the backend. Retry is offered only where it can help. */
export function FailureMessage({ error, onRetry, compact }: FailureMessageProps): ReactNode {
  const failure = failureOf(error);
  const unreachable = failure === "unreachable";
  return (
    <StateMessage
      icon={unreachable ? "offline" : "warning"}
      {...FAILURE_TEXT[failure]}
      action={unreachable ? { label: "Retry", icon: "retry", onPress: onRetry } : undefined}
      compact={compact}
    />
  );
}

const styles = StyleSheet.create({
  box: { alignItems: "center", gap: space.sm, padding: space.sm },
  roomy: { gap: space.md, paddingHorizontal: space.xxl, paddingVertical: 48 },
  action: { minWidth: 160, marginTop: space.xs },
});
