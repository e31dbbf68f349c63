import type { ReactNode } from "react";
import { View } from "react-native";
import { PLAN_WORDS } from "@/data/wording";
import type { Plan } from "@/services/types";
import { ChoiceCard } from "../ChoiceCard";
import { Figure } from "../Figure";
import { Icon } from "../Icon";
import { Label } from "../Label";
import { layout } from "../layout";
import { Tag } from "../Tag";

interface PlanCardProps {
  plan: Plan;
  chosen: boolean;
  onPress(): void;
}

export function PlanCard({ plan, chosen, onPress }: PlanCardProps): ReactNode {
  const { name, period } = PLAN_WORDS[plan.id];
  const trial = plan.trialDays ? `${plan.trialDays} days free` : null;
  const label = [name, `${plan.price} a ${period}`, trial].filter(Boolean).join(", ");
  return (
    <ChoiceCard label={label} chosen={chosen} onPress={onPress}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <Label variant="kicker" tone="textDim">
            {name}
          </Label>
          <Figure variant="count" parts={[{ value: plan.price, unit: `a ${period}` }]} />
        </View>
        {trial && <Tag text={trial} />}
        {chosen && <Icon name="check" size={20} />}
      </View>
    </ChoiceCard>
  );
}
