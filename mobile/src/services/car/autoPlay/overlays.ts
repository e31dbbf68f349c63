import {
  HybridAutoPlay,
  ListTemplate,
  MessageTemplate,
  type MapTemplate,
  type TextButton,
} from "@iternio/react-native-auto-play";
import type { CarIntent, CarMessage, CarPreview, CarSection, CarView } from "@/lib/car/screen";
import { createChangeCheck } from "./changeCheck";
import { carImage } from "./images";
import { routeChoice } from "./trips";

interface OverlayEvents {
  send(intent: CarIntent): void;
  /** The driver wants the bare map, and the app's state stays as it is. */
  onHide(): void;
  onGo(routeId: string): void;
}

/** What decides whether an overlay must be built again. The car keeps the chosen route itself. */
function contentOf({ screen, worldId, units }: CarView): unknown {
  switch (screen.kind) {
    case "destinations":
      return [worldId, screen.sections];
    case "message":
      return screen.message;
    case "preview":
      return [units, screen.routes.map(({ id, seconds }) => [id, seconds])];
    case "guidance":
      return null;
  }
}

/** Keeps at most one of the list, a message and the route preview over the map. */
export function createOverlays(
  map: MapTemplate,
  { send, onHide, onGo }: OverlayEvents,
): (view: CarView, hidden: boolean) => Promise<void> {
  const changed = createChangeCheck();
  let close: (() => void | Promise<void>) | null = null;

  function list(sections: CarSection[], worldId: string): ListTemplate {
    const back = { type: "back", onPress: onHide } as const;
    return new ListTemplate({
      title: { text: "Where to?" },
      headerActions: { android: { startHeaderAction: back }, ios: { backButton: back } },
      mapConfig: {},
      sections: sections.map(({ title, rows }) => ({
        type: "default",
        title,
        items: rows.map((row) => ({
          type: "default",
          title: { text: row.title },
          detailedText: row.detail ? { text: row.detail } : undefined,
          image: carImage(worldId, `icon-${row.icon}`),
          onPress: () => send({ kind: "choose-place", place: row.place }),
        })),
      })),
    });
  }

  function message({ title, advice, action, backLabel }: CarMessage): MessageTemplate {
    const leave: TextButton = backLabel
      ? { type: "text", title: backLabel, onPress: () => send({ kind: "back" }) }
      : { type: "text", title: "Show map", onPress: onHide };
    const buttons: [TextButton] | [TextButton, TextButton] = action
      ? [{ type: "text", title: action.label, onPress: () => send(action.intent) }, leave]
      : [leave];
    return new MessageTemplate({
      title: { text: "Elseway" },
      // CarPlay shows only this text.
      message: { text: `${title}\n${advice}` },
      headerActions: { startHeaderAction: { type: "back", onPress: leave.onPress } },
      actions: { android: buttons, ios: buttons },
      mapConfig: {},
    });
  }

  function showPreview({ routes, chosen, destination }: CarPreview, { units }: CarView): void {
    map.showTripSelector({
      // A trip for each route, because CarPlay reports a change of trip but not of route within one.
      trips: routes.map((route) => ({
        id: route.id,
        routeChoices: [routeChoice(route, destination, units)],
      })),
      selectedTripId: chosen.id,
      textConfig: {
        startButtonTitle: "Go",
        additionalRoutesButtonTitle: "Routes",
        overviewButtonTitle: "Overview",
        travelEstimatesTitle: "Arrive",
      },
      onTripSelected: (_, routeId) => send({ kind: "choose-route", routeId }),
      onTripStarted: (_, routeId) => onGo(routeId),
      onBackPressed: () => send({ kind: "back" }),
    });
    close = () => map.hideTripSelector();
  }

  async function push(template: ListTemplate | MessageTemplate): Promise<void> {
    close = () => HybridAutoPlay.popToRootTemplate(false);
    await template.push();
  }

  return async (view, hidden) => {
    if (!changed(hidden || JSON.stringify(contentOf(view)))) return;
    await close?.();
    close = null;
    const { screen, worldId } = view;
    if (hidden) return;
    if (screen.kind === "destinations") await push(list(screen.sections, worldId));
    if (screen.kind === "message") await push(message(screen.message));
    if (screen.kind === "preview") showPreview(screen, view);
  };
}
