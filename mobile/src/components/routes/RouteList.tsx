import type { RouteOption } from "@elseway/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { layout } from "../layout";
import { RouteCard } from "./RouteCard";

interface RouteListProps {
  routes: readonly RouteOption[];
  chosen: RouteOption | undefined;
  onChoose(routeId: string): void;
}

export function RouteList({ routes, chosen, onChoose }: RouteListProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Routes" style={layout.stack}>
      {routes.map((route) => (
        <RouteCard
          key={route.id}
          route={route}
          chosen={route === chosen}
          onPress={() => onChoose(route.id)}
        />
      ))}
    </View>
  );
}
