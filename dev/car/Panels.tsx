import type { ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Frame } from "@/components/Frame";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Label } from "@/components/Label";
import { layout } from "@/components/layout";
import { ListRow } from "@/components/ListRow";
import { RouteList } from "@/components/routes/RouteList";
import { Section } from "@/components/Section";
import { Spinner } from "@/components/Spinner";
import type { CarIntent, CarMessage, CarPreview, CarSection } from "@/lib/car/screen";
import { PanelScroll } from "@/components/PanelScroll";

export interface Sender {
  send(intent: CarIntent): void;
}

export function MessagePanel({ message, send }: Sender & { message: CarMessage }): ReactNode {
  const { icon, title, advice, action, backLabel } = message;
  return (
    <Frame kind="panel" role="status" style={layout.panel}>
      <View style={layout.row}>
        {icon === "loading" ? <Spinner /> : <Icon name={icon} size={32} />}
        <Label variant="headline">{title}</Label>
      </View>
      <Label>{advice}</Label>
      {(action || backLabel) && (
        <View style={layout.row}>
          {backLabel && (
            <ActionButton
              label={backLabel}
              onPress={() => send({ kind: "back" })}
              style={layout.grow}
            />
          )}
          {action && (
            <ActionButton
              kind={action.intent.kind === "end" ? "danger" : "primary"}
              label={action.label}
              onPress={() => send(action.intent)}
              style={layout.grow}
            />
          )}
        </View>
      )}
    </Frame>
  );
}

export function DestinationsPanel({
  sections,
  send,
}: Sender & { sections: CarSection[] }): ReactNode {
  return (
    <Frame kind="panel" style={layout.panel}>
      <Label role="heading" variant="title" centered>
        Where to?
      </Label>
      <PanelScroll>
        {sections.map(({ title, rows }) => (
          <Section key={title} title={title}>
            {rows.map(({ place, ...row }) => (
              <ListRow
                key={row.icon + place.id}
                {...row}
                onPress={() => send({ kind: "choose-place", place })}
              />
            ))}
          </Section>
        ))}
      </PanelScroll>
    </Frame>
  );
}

export function PreviewPanel({
  destination,
  routes,
  chosen,
  send,
}: Sender & CarPreview): ReactNode {
  return (
    <Frame kind="panel" style={layout.panel}>
      <View style={layout.row}>
        <IconButton icon="back" label="Back" onPress={() => send({ kind: "back" })} />
        <Label role="heading" variant="headline" numberOfLines={2}>
          {destination.name}
        </Label>
      </View>
      <RouteList
        routes={routes}
        chosen={chosen}
        onChoose={(routeId) => send({ kind: "choose-route", routeId })}
      />
      <ActionButton
        kind="primary"
        icon="directions"
        label="Go"
        onPress={() => send({ kind: "go", routeId: chosen.id })}
      />
    </Frame>
  );
}
